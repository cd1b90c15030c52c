import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { DocumentOf, TransferReceipt } from '../domain';
import { listLatestVersionIds, listVersionIds } from './documentVersions';
import { loadDocuments, loadDocumentsByIds, loadRowsWithDocuments } from './postedDocuments';
import { toSqlList, type Db } from './queryBuilder';

export type StockTransfer = DocumentOf<'stockTransfer'>;

/** The stored versions of the transfer `id`, and the one that counts. */
export async function loadTransferVersions(
  db: Db,
  id: string,
): Promise<{ versions: StockTransfer[]; effectiveVersion: StockTransfer | null }> {
  const versionIds = toSqlList(await listVersionIds(db, id));
  const query = db.selectFrom('documents').select('status').where('id', 'in', versionIds).orderBy('id');
  const rows = await loadRowsWithDocuments(query, ['stockTransfer']);
  return {
    versions: rows.map(({ document }) => document),
    effectiveVersion: rows.find(({ status }) => status === 'effective')?.document ?? null,
  };
}

/** The transfers that are in transit, oldest first. */
export async function loadOpenTransfers(db: Db): Promise<StockTransfer[]> {
  const rows = await db.selectFrom('open_transfers').select('transferId').where('documentCount', '>', 0).execute();
  if (rows.length === 0) return [];
  const latestIds = await listLatestVersionIds(
    db,
    rows.map(({ transferId }) => transferId),
  );
  return sortBy(await loadDocumentsByIds(db, latestIds, ['stockTransfer']), ['businessDate', 'hlc']);
}

/** The effective receipts of the transfer whose first version is `transferId`. Normally there is at most one. */
export function loadTransferReceipts(db: Db, transferId: string): Promise<TransferReceipt[]> {
  const query = db
    .selectFrom('documents')
    .where('referenceId', '=', transferId)
    .where('type', '=', sql.lit('transferReceipt'))
    .where('status', '=', sql.lit('effective'));
  return loadDocuments(query, ['transferReceipt']);
}
