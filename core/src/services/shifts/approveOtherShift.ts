import { getCashDifference, hasPermission, type CashCount, type DocumentOf, type RefusalFigure } from '../../domain';
import { buildAmountFigure, getMasterRecord, requireApproval, type CommandContext } from '../framework';

interface ShiftCount {
  opening: DocumentOf<'shiftOpen'>;
  counts: readonly CashCount[];
  /** False until the user's blind count: the approval is shown on their screen. */
  showsExpected: boolean;
}

/** Counting or closing another user's shift needs a manager. Returns that manager's name, if the user is not one. */
export async function approveOtherShift(
  context: CommandContext,
  code: 'countingOtherShift' | 'closingOtherShift',
  { opening, counts, showsExpected }: ShiftCount,
): Promise<string | undefined> {
  const { db, user } = context;
  if (opening.userId === user.id || hasPermission(user, 'overrides.approve')) return undefined;
  const figures: RefusalFigure[] = [];
  for (const count of counts) {
    const before = showsExpected && getCashDifference(count) !== 0 ? count.expected : undefined;
    if (count.currency !== opening.baseCurrency && count.counted === 0 && before === undefined) continue;
    const currency = await getMasterRecord(db, 'currency', count.currency);
    const label = before === undefined ? 'countedCash' : 'registerCash';
    figures.push(buildAmountFigure(label, currency, { before, value: count.counted }));
    if (showsExpected) figures.push(buildAmountFigure('difference', currency, { value: getCashDifference(count) }));
  }
  const parameters = { number: opening.number ?? '', holderName: opening.userName, userName: user.name };
  return requireApproval(context, code, parameters, figures).name;
}
