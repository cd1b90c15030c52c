import { sql } from 'kysely';
import { loadCorrectionRows, loadDocuments, loadDocumentsByIds, toSqlList, type Db } from '../../../database';
import { negate, type DocumentOf } from '../../../domain';
import { getDocument } from '../../framework';
import { reissueDuplicate, type RepairContext } from '../repairs';
import { toReviewDocument, type ReviewDocument } from '../reviewDocument';
import type { KeyedEntry, ReviewKind } from '../reviewKind';
import { listDroppedCopies } from '../sharedSubjects';

interface DroppedPayment extends KeyedEntry {
  payment: ReviewDocument;
}

type CorrectionPayment = DocumentOf<'correctionPayment'>;

/** Settlements of schema version 2 have a `deduplicationKey`, which drops the later of two offline ones. */
async function listDroppedSettlementIds(db: Db): Promise<string[]> {
  return (await listDroppedCopies(db)).filter(({ type }) => type === 'vatSettlement').map(({ id }) => id);
}

/** The differences that changed hands for a correction which another device's has overruled. */
async function listOverruledPayments(db: Db): Promise<CorrectionPayment[]> {
  const query = db
    .selectFrom('correction_documents')
    // Fixes the join order: SQLite would otherwise start from `documents`.
    .crossJoin('documents')
    .where('isOverruled', '=', sql.lit(1))
    .whereRef('documents.id', '=', 'documentId')
    .where('type', '=', sql.lit('correctionPayment'))
    .where('status', '=', sql.lit('duplicate'))
    // The copy that both devices' repairs post is the same money.
    .where('replacedId', 'is', null);
  return (await loadDocuments(query, ['correctionPayment'])).filter(({ restorationId }) => restorationId);
}

/** The settlement that counts has already offset the input VAT against the output VAT. */
function removeVatOffset(settlement: DocumentOf<'vatSettlement'>): DocumentOf<'vatSettlement'> {
  const paidAmount = settlement.outputVat - settlement.inputVat;
  return { ...settlement, outputVat: Math.max(paidAmount, 0), inputVat: Math.max(negate(paidAmount), 0) };
}

/** True if the correction that counts has already put the original's money back at its position. */
async function hasCountedPayment(db: Db, { correction }: CorrectionPayment): Promise<boolean> {
  const rows = await loadCorrectionRows(db, correction ? [correction.firstVersionId] : []);
  const payment = await db
    .selectFrom('documents')
    .select('id')
    .where('id', 'in', toSqlList(rows.map(({ documentId }) => documentId)))
    .where(sql`+type`, '=', 'correctionPayment')
    .where('status', '=', sql.lit('effective'))
    .executeTakeFirst();
  return payment !== undefined;
}

/** If both devices handed the difference over, the second payment stays in the account of correction differences. */
async function countCorrectionPayment(context: RepairContext, payment: CorrectionPayment): Promise<void> {
  if (payment.restorationId && !(await hasCountedPayment(context.db, payment)))
    await reissueDuplicate(context, (await getDocument(context.db, payment.restorationId)).document);
  await reissueDuplicate(context, payment);
}

/** A device recorded money that moved, and it has no effect because another device did similar work first. */
export const droppedPayment: ReviewKind<DroppedPayment> = {
  needsSeveralDevices: true,
  async listEntries({ db }) {
    const settlements = await loadDocumentsByIds(db, await listDroppedSettlementIds(db));
    return [...settlements, ...(await listOverruledPayments(db))].map((payment) => ({
      key: payment.id,
      payment: toReviewDocument(payment),
    }));
  },
  async repairEntry(context, { payment }) {
    const { document } = await getDocument(context.db, payment.id, ['vatSettlement', 'correctionPayment']);
    if (document.type === 'vatSettlement') await reissueDuplicate(context, removeVatOffset(document));
    else await countCorrectionPayment(context, document);
  },
};
