import { ConfirmationRequiredError } from '../errors';
import type { MoveTime } from '../ledger';

/** Asks whether one count of one item saw the goods of a document move. */
export interface CountQuestion {
  key: string;
  itemId: string;
  itemName: string;
  unitName: string;
  warehouseId: string;
  countedAt: MoveTime;
  countKind: 'opening' | 'count';
  /** True if it is about a void's or a correction's difference, and not about the document's goods. */
  isAboutChange: boolean;
  /** What the stock gains if the count did not see it. */
  changeThousandths: number;
  isUsuallyCounted: boolean;
  /** The warehouse's stock afterwards if the count saw it. Null if a later count decides the stock. */
  stockThousandths: number | null;
}

/** The command succeeds, or asks about the next count, when it is repeated with the user's `uncountedKeys`. */
export class CountQuestionError extends ConfirmationRequiredError {
  override name = 'CountQuestionError';

  constructor(readonly questions: CountQuestion[]) {
    super('countMayIncludeGoods', { keys: questions.map(({ key }) => key).join(' ') });
  }
}
