import { getBranchKey, type DocumentSummary, type PostedDocument } from '../../domain';
import type { Db } from '../queryBuilder';
import { replaceRows } from '../rowBatches';
import type { DocumentRow, Tables } from '../tables';

/** The row as it is inserted. Later steps of the projection update `status` and `openAmount`. */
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
    branchKey: getBranchKey(document),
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
    openAmount: 0,
  };
}

/** Inserts the summary of each document, and returns the rows of `documents`. A void removes none of these rows. */
export async function insertDocumentRows(
  db: Db,
  entries: readonly { document: PostedDocument; summary: DocumentSummary }[],
): Promise<DocumentRow[]> {
  const documentRows: DocumentRow[] = [];
  const chequeRows: Tables['document_cheques'][] = [];
  const expenseRows: Tables['expense_entries'][] = [];
  const auditRows: Tables['audit_events'][] = [];
  const companionRows: Tables['document_companions'][] = [];
  for (const { document, summary } of entries) {
    const documentId = document.id;
    documentRows.push(buildDocumentRow(document, summary));
    if (summary.cheque) chequeRows.push({ documentId, ...summary.cheque });
    if (summary.expense) expenseRows.push({ documentId, ...summary.expense });
    if (summary.auditEvent) auditRows.push({ documentId, event: summary.auditEvent });
    for (const companionId of summary.companionIds ?? []) companionRows.push({ documentId, companionId });
  }
  await replaceRows(db, 'documents', documentRows);
  await replaceRows(db, 'document_cheques', chequeRows);
  await replaceRows(db, 'expense_entries', expenseRows);
  await replaceRows(db, 'audit_events', auditRows);
  await replaceRows(db, 'document_companions', companionRows);
  return documentRows;
}
