import type { Db } from '../../database';
import {
  CHEQUE_EVENT_TYPES,
  CHEQUE_SOURCE_TYPES,
  getChequeStatus,
  toCheque,
  type Cheque,
  type ChequeEvent,
  type ChequeSource,
  type ChequeStatus,
} from '../../domain/cheques';
import { selectDocumentRows } from '../documents';
import { getDocument } from '../shared';

export interface ChequeState {
  cheque: Cheque;
  status: ChequeStatus;
  source: ChequeSource;
  /** The effective events, oldest first. */
  events: ChequeEvent[];
  /** The shop's account in which the cheque was deposited, or on which it is drawn. */
  bankAccountId: string | null;
}

export async function loadChequeState(db: Db, chequeId: string): Promise<ChequeState> {
  const { document: source, status: sourceStatus } = await getDocument(db, chequeId, CHEQUE_SOURCE_TYPES);
  const rows = await selectDocumentRows(db, 'documents_by_reference')
    .innerJoin('posted_documents', 'posted_documents.id', 'documents.id')
    .select('data')
    .where('referenceId', '=', chequeId)
    .where('type', 'in', CHEQUE_EVENT_TYPES)
    .where('status', '=', 'effective')
    .orderBy('hlc')
    .execute();
  const events = rows.map(({ data }) => JSON.parse(data) as ChequeEvent);
  const cheque = toCheque(source);
  const status = getChequeStatus(
    sourceStatus === 'voided',
    events.map(({ type }) => type),
  );
  const deposit = events.find((event) => event.type === 'chequeDeposit');
  return { cheque, status, source, events, bankAccountId: deposit?.account.id ?? cheque.bankAccountId };
}
