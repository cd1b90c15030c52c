import { buildDocumentSummary, type DocumentSummary, type PostedDocument } from '../../domain';
import { insertRows } from '../insertRows';
import type { Db } from '../queryBuilder';
import type { DocumentRow, Tables } from '../tables';

function buildDocumentRow(document: PostedDocument, summary: DocumentSummary): DocumentRow {
  const { id, type, number, businessDate, hlc, postedAt, userId, deviceId, shiftId } = document;
  return {
    id,
    type,
    number,
    businessDate,
    hlc,
    postedAt,
    userId,
    deviceId,
    shiftId,
    status: 'effective',
    deduplicationKey: document.deduplicationKey ?? null,
    title: summary.title ?? null,
    partyId: summary.partyId ?? null,
    referenceId: summary.referenceId ?? null,
    externalNumber: summary.externalNumber ?? null,
    dueDate: summary.dueDate ?? null,
    currency: summary.currency ?? document.baseCurrency,
    total: summary.total ?? 0,
    baseTotal: summary.baseTotal ?? 0,
    isPrivate: Number(summary.isPrivate ?? false),
  };
}

/** Inserts each document's summary, as effective. These rows stay when the document is voided. */
export async function insertDocumentRows(db: Db, documents: readonly PostedDocument[]): Promise<void> {
  const documentRows: DocumentRow[] = [];
  const chequeRows: Tables['document_cheques'][] = [];
  const expenseRows: Tables['expense_entries'][] = [];
  const auditRows: Tables['audit_events'][] = [];
  for (const document of documents) {
    const documentId = document.id;
    const summary = buildDocumentSummary(document);
    documentRows.push(buildDocumentRow(document, summary));
    if (summary.cheque) chequeRows.push({ documentId, ...summary.cheque });
    if (summary.expense) expenseRows.push({ documentId, ...summary.expense });
    if (summary.auditEvent) auditRows.push({ documentId, event: summary.auditEvent });
  }
  await insertRows(db, 'documents', documentRows);
  await insertRows(db, 'document_cheques', chequeRows);
  await insertRows(db, 'expense_entries', expenseRows);
  await insertRows(db, 'audit_events', auditRows);
}
