import { groupBy } from 'es-toolkit';
import {
  isPartyAccount,
  type DocumentSummary,
  type ItemSale,
  type JournalLine,
  type PostedDocument,
} from '../../domain';
import { loadCorrectionRows, type CorrectionRow } from '../documentVersions';
import type { Db } from '../queryBuilder';
import { replaceRows } from '../rowBatches';

/** A document with the effects that several steps of the projection need, so that each is built once. */
export interface DocumentEntry {
  document: PostedDocument;
  summary: DocumentSummary;
  lines: JournalLine[];
  itemSales: ItemSale[];
}

function buildCorrectionRows({ document, summary, lines }: DocumentEntry): CorrectionRow[] {
  if (!document.correction) return [];
  const debtLine = lines.find(({ account }) => isPartyAccount(account));
  const row = {
    documentId: document.id,
    firstVersionId: document.correction.firstVersionId,
    path: document.correction.path.map((id) => `${id}/`).join(''),
    replacedId: document.replaces?.id ?? null,
    businessDate: document.businessDate,
    partyId: summary.partyId ?? null,
    currency: debtLine?.currency ?? summary.currency ?? document.baseCurrency,
    isOverruled: 0,
  };
  return [row];
}

/** True if `other` leaves the path of `row` with a lower ID. */
function isOverruledBy(row: CorrectionRow, other: CorrectionRow): boolean {
  return other.path < row.path && !row.path.startsWith(other.path);
}

/** Inserts the documents that have a `CorrectionMark`. Returns the IDs of the documents whose status can depend on them. */
export async function insertCorrectionRows(db: Db, entries: readonly DocumentEntry[]): Promise<string[]> {
  const newRows = entries.flatMap(buildCorrectionRows);
  if (newRows.length === 0) return [];
  const firstVersionIds = newRows.map((row) => row.firstVersionId);
  const allRows = [...newRows, ...(await loadCorrectionRows(db, firstVersionIds))];
  const rows = Object.values(groupBy(allRows, (row) => row.firstVersionId)).flatMap((group) =>
    group.map((row) => ({ ...row, isOverruled: Number(group.some((other) => isOverruledBy(row, other))) })),
  );
  await replaceRows(db, 'correction_documents', rows);
  return [...firstVersionIds, ...rows.map((row) => row.documentId)];
}
