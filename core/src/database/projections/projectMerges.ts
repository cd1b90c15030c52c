import { chunk, isEqual, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import {
  getStatedItemId,
  listItemIds,
  listPartyIds,
  resolveMerges,
  type KeptIdLookup,
  type MergeAmendment,
  type OrderedStockMove,
  type RecordMerge,
} from '../../domain';
import { createJsonFieldSelector } from '../jsonFields';
import { clearMasterDataCache } from '../masterDataCache';
import { loadEffectiveMerges } from '../mergedRecords';
import { loadStatedDocuments } from '../postedDocuments';
import { toSqlList, type Db } from '../queryBuilder';
import { replaceRows, updateRowsById } from '../rowBatches';
import type { DocumentEntry } from './correctionRows';
import { addDocumentTotals, buildEntry, listOpenItemChanges } from './documentTotals';
import { loadAffectedVersions, moveTotalsToReplacements, redirectOpenItemChanges } from './followReplacements';
import { addSaleTotals, flushTotals } from './ledgerTotals';
import { ProjectionBatch } from './ProjectionBatch';
import { reprojectMasterRecords } from './projectMasterRecords';
import { projectOpenItems } from './projectOpenItems';
import { assignToKeptItem, revalueItems } from './projectStockMoves';
import { loadMovePages } from './stockHistory';
import { replaceMoveTotals } from './stockTotals';

/** Bounds the memory that moving a record's documents takes. */
const DOCUMENT_PAGE_SIZE = 100;

/** The record under which each record was projected, and under which it is projected from now on. */
type KeptIdChange = Record<'before' | 'after', KeptIdLookup>;

const selectMoveField = createJsonFieldSelector<OrderedStockMove>('details');
const STATED_ITEM_ID = sql<string>`coalesce(${selectMoveField('statedItemId')}, itemId)`;

function buildKeptIdLookup(merges: readonly RecordMerge[]): KeptIdLookup {
  const keptIdBySource = new Map(merges.map(({ sourceId, keptId }) => [sourceId, keptId]));
  return (id) => keptIdBySource.get(id) ?? id;
}

/** Replaces `oldMerges` with `newMerges` in `merged_records`, and among the amendments of the kept items. */
async function replaceMerges(db: Db, oldMerges: RecordMerge[], newMerges: RecordMerge[]): Promise<void> {
  const oldSourceIds = toSqlList(oldMerges.map(({ sourceId }) => sourceId));
  await db.deleteFrom('merged_records').where('sourceId', 'in', oldSourceIds).execute();
  await replaceRows(db, 'merged_records', newMerges);
  clearMasterDataCache(db);

  const oldDocumentIds = toSqlList(oldMerges.map(({ documentId }) => documentId));
  await db.deleteFrom('stock_amendments').where('documentId', 'in', oldDocumentIds).execute();
  const amendmentRows = newMerges
    .filter(({ recordKind }) => recordKind === 'item')
    .map((merge) => {
      const amendment: MergeAmendment = { kind: 'merge', itemId: merge.keptId, ...merge };
      const { itemId, hlc, documentId, kind } = amendment;
      return { itemId, hlc, documentId, kind, data: JSON.stringify(amendment) };
    });
  await replaceRows(db, 'stock_amendments', amendmentRows);
}

/** Includes every document whose totals hold one of `movedIds`, which are projected under `oldKeptIds`. */
async function listDocumentIds(db: Db, movedIds: string[], oldKeptIds: string[]): Promise<string[]> {
  const keptIds = toSqlList(oldKeptIds);
  const documents = db.selectFrom('documents').select('id');
  const rows = await documents
    .where('partyId', 'in', keptIds)
    // A bounce has a second party if the cheque was endorsed.
    .union(documents.where('type', '=', sql.lit('chequeBounce')))
    .union(db.selectFrom('unstocked_sales').select('documentId as id').where('itemId', 'in', keptIds))
    .union(
      db
        .selectFrom('stock_moves')
        .select('documentId as id')
        .where('itemId', 'in', keptIds)
        .where(STATED_ITEM_ID, 'in', toSqlList(movedIds)),
    )
    .execute();
  return rows.map(({ id }) => id);
}

/** Updates the party in the rows of `entries`, and moves the cost of their sales, which stock moves have derived. */
async function replaceParties({ db, totals }: ProjectionBatch, entries: readonly DocumentEntry[]): Promise<void> {
  const rows = entries.map(({ document, summary }) => ({ id: document.id, partyId: summary.partyId ?? null }));
  const partyIdById = new Map(rows.map(({ id, partyId }) => [id, partyId]));
  const ids = toSqlList([...partyIdById.keys()]);
  const costRows = await db
    .selectFrom('documents')
    .innerJoin('journal_lines as line', (join) =>
      join
        .onRef('line.businessDate', '=', 'documents.businessDate')
        .onRef('line.hlc', '=', 'documents.hlc')
        .onRef('line.documentId', '=', 'documents.id'),
    )
    .selectAll('documents')
    .select('line.baseAmount as cost')
    .where('id', 'in', ids)
    .where('account', '=', 'costOfGoodsSold')
    .execute();
  for (const { cost, ...row } of costRows) {
    const sums = { invoiceCount: 0, sales: 0, returns: 0, cost };
    addSaleTotals(totals, row, -1, sums);
    addSaleTotals(totals, { ...row, partyId: partyIdById.get(row.id) ?? null }, 1, sums);
  }
  await updateRowsById(db, 'documents', rows);
  await db
    .updateTable('correction_documents')
    .set((builder) => ({
      partyId: builder.selectFrom('documents').select('documents.partyId').whereRef('id', '=', 'documentId'),
    }))
    .where('documentId', 'in', ids)
    .execute();
}

/** Subtracts the effects of the documents `ids` under the old records, and adds them under the new ones. */
async function moveDocuments(batch: ProjectionBatch, ids: string[], keptIds: KeptIdChange): Promise<void> {
  const { db, totals } = batch;
  const documents = (await loadStatedDocuments(db, ids)).filter((document) =>
    [...listPartyIds(document), ...listItemIds(document)].some((id) => keptIds.before(id) !== keptIds.after(id)),
  );
  const movedIds = documents.map(({ id }) => id);
  const rowById = await batch.loadDocumentRows(movedIds);
  const effectiveDocuments = documents.filter(({ id }) => rowById.get(id)?.status === 'effective');
  const removed = effectiveDocuments.map((document) => buildEntry(document, keptIds.before));
  const added = effectiveDocuments.map((document) => buildEntry(document, keptIds.after));

  await replaceParties(
    batch,
    documents.map((document) => buildEntry(document, keptIds.after)),
  );
  const versionsById = await loadAffectedVersions(db, movedIds, added);
  for (const entry of removed) addDocumentTotals(totals, entry, -1);
  for (const entry of added) addDocumentTotals(totals, entry, 1);
  const openItemChanges = listOpenItemChanges({ added, removed });
  await projectOpenItems(batch, await redirectOpenItemChanges(db, versionsById, openItemChanges));
  await flushTotals(batch);
  await moveTotalsToReplacements(batch, versionsById);
}

/** Takes the moves that belong to another item now out of the stock of `itemId`, and returns them. */
async function removeMoves(
  batch: ProjectionBatch,
  itemId: string,
  getKeptId: KeptIdLookup,
): Promise<OrderedStockMove[]> {
  const { db } = batch;
  const statedMoves: OrderedStockMove[] = [];
  for await (const moves of loadMovePages(db, itemId)) {
    const removedMoves = moves.filter((move) => getKeptId(getStatedItemId(move)) !== itemId);
    replaceMoveTotals(batch, removedMoves, []);
    statedMoves.push(...removedMoves.map(({ stated }) => stated));
  }
  const statedItemIds = toSqlList(uniq(statedMoves.map(getStatedItemId)));
  await db.deleteFrom('stock_moves').where('itemId', '=', itemId).where(STATED_ITEM_ID, 'in', statedItemIds).execute();
  return statedMoves;
}

async function moveStock(batch: ProjectionBatch, itemIds: string[], getKeptId: KeptIdLookup): Promise<void> {
  const removedMoves: OrderedStockMove[][] = [];
  for (const itemId of itemIds) removedMoves.push(await removeMoves(batch, itemId, getKeptId));
  await revalueItems(batch, {
    changedMoves: removedMoves.flat().map((move) => assignToKeptItem(move, getKeptId)),
    removedDocumentIds: new Set(),
    amendedItemIds: new Set(itemIds),
  });
  await flushTotals(batch);
}

/** Those of `merges` that `otherMerges` lack. */
function listMissingMerges(merges: readonly RecordMerge[], otherMerges: readonly RecordMerge[]): RecordMerge[] {
  const otherBySource = new Map(otherMerges.map((merge) => [merge.sourceId, { ...merge }]));
  return merges.filter((merge) => !isEqual({ ...merge }, otherBySource.get(merge.sourceId)));
}

function listRecordIds(merges: readonly RecordMerge[]): string[] {
  return uniq(merges.flatMap(({ sourceId, keptId }) => [sourceId, keptId]));
}

/** Call after a merge document became effective or stopped being so. Moves every projection to the records now kept. */
export async function projectMerges(db: Db, baseCurrency: string): Promise<void> {
  const storedMerges = await db.selectFrom('merged_records').selectAll().execute();
  const merges = resolveMerges(await loadEffectiveMerges(db));
  const keptIds = { before: buildKeptIdLookup(storedMerges), after: buildKeptIdLookup(merges) };
  const oldMerges = listMissingMerges(storedMerges, merges);
  const newMerges = listMissingMerges(merges, storedMerges);
  const changedMerges = [...oldMerges, ...newMerges];
  await replaceMerges(db, oldMerges, newMerges);

  const batch = new ProjectionBatch(db, baseCurrency, []);
  const movedIds = listRecordIds(changedMerges).filter((id) => keptIds.before(id) !== keptIds.after(id));
  const documentIds = await listDocumentIds(db, movedIds, movedIds.map(keptIds.before));
  for (const ids of chunk(documentIds, DOCUMENT_PAGE_SIZE)) await moveDocuments(batch, ids, keptIds);
  await moveStock(batch, listRecordIds(changedMerges.filter(({ recordKind }) => recordKind === 'item')), keptIds.after);
  await reprojectMasterRecords(db, listRecordIds(changedMerges));
}
