import { sql } from 'kysely';
import { loadDocuments, type Db } from '../../database';
import { BusinessRuleError, type IsoDate } from '../../domain';
import {
  CHEQUE_SOURCE_TYPES,
  getChequeStatus,
  toCheque,
  type Cheque,
  type ChequeEvent,
  type ChequeSource,
  type ChequeStatus,
} from '../../domain/cheques';
import type { Voucher } from '../../domain/debts';
import { getDocument } from '../framework';

export interface ChequeState {
  cheque: Cheque;
  status: ChequeStatus;
  source: ChequeSource;
  /** The effective events and endorsement, oldest first. */
  events: (ChequeEvent | Voucher)[];
  /** The payment voucher that endorsed the cheque. */
  endorsement?: Voucher;
  /**
   * True when offline devices disagreed: the voided `source` still has an effective event, or the bounce was recorded
   * for another endorsement than the effective one.
   */
  hasConflict: boolean;
  /** The shop's account in which the cheque was deposited, or on which it is drawn. */
  bankAccountId: string | null;
}

function loadEvents(db: Db, chequeId: string): Promise<ChequeState['events']> {
  const endorsements = db
    .selectFrom('documents')
    .select('id')
    .where('referenceId', '=', chequeId)
    .where('type', '=', sql.lit('payment'));
  // The bounce of an endorsed cheque refers to the endorsement.
  const referenceIds = db.selectNoFrom(sql.val(chequeId).as('id')).unionAll(endorsements);
  const query = db
    .selectFrom('documents')
    .where('referenceId', 'in', referenceIds)
    .where('status', '=', sql.lit('effective'))
    .where('type', '<>', 'void')
    .orderBy('hlc');
  return loadDocuments(query, ['payment', 'chequeDeposit', 'chequeClearance', 'chequeBounce']);
}

export async function loadChequeState(db: Db, chequeId: string): Promise<ChequeState> {
  const { document: source, status: sourceStatus } = await getDocument(db, chequeId, CHEQUE_SOURCE_TYPES);
  const events = await loadEvents(db, chequeId);
  const cheque = toCheque(source);
  const isVoided = sourceStatus === 'voided';
  const deposit = events.find((event) => event.type === 'chequeDeposit');
  const bounce = events.find((event) => event.type === 'chequeBounce');
  const endorsement = events.find((event) => event.type === 'payment');
  return {
    cheque,
    status: getChequeStatus(
      isVoided,
      events.map(({ type }) => type),
    ),
    source,
    events,
    endorsement,
    hasConflict: isVoided ? events.length > 0 : !!bounce && bounce.endorsement?.id !== endorsement?.id,
    bankAccountId: deposit?.account.id ?? cheque.bankAccountId,
  };
}

export function checkEventDate({ source, events }: ChequeState, businessDate: IsoDate): void {
  const earliestDate = (events[events.length - 1] ?? source).businessDate;
  if (businessDate < earliestDate) throw new BusinessRuleError('chequeEventTooEarly', { earliestDate }, 'businessDate');
}
