import { foldSearchText } from '@retail/common/text';
import { compact, unionBy } from 'es-toolkit';
import {
  expandUpcE,
  findKeptUnit,
  getBarcodeKey,
  getPhoneKey,
  type Item,
  type MasterRecord,
  type Party,
  type RecordMerge,
} from '../../domain';
import { clearMasterDataCache, loadMasterData } from '../masterDataCache';
import { loadRecordMerges } from '../mergedRecords';
import { toSqlList, type Db } from '../queryBuilder';
import { replaceRows } from '../rowBatches';
import type { Tables } from '../tables';
import { raiseHighWaterMarks } from './highWaterMarks';
import { updateItemShortages } from './itemShortages';

const PHONE_SEPARATORS = /[\s()-]/g;

function buildItemRow(item: Item): Tables['items'] {
  return {
    id: item.id,
    name: item.name,
    searchText: foldSearchText(item.name),
    groupId: item.groupId,
    baseUnitName: item.units[0].name,
    minimumStockThousandths: item.minimumStockThousandths,
    isService: Number(item.isService),
    isActive: Number(item.isActive),
    isDeleted: Number(item.isDeleted),
  };
}

/** A UPC-E also gets the key of its own digits, so that a search by its last printed digits finds it. */
function listBarcodeKeys(barcode: string): string[] {
  return expandUpcE(barcode) ? [getBarcodeKey(barcode), barcode.padStart(14, '0')] : [getBarcodeKey(barcode)];
}

function buildBarcodeRows(item: Item): Tables['item_barcodes'][] {
  if (item.isDeleted) return [];
  return item.units.flatMap((unit) =>
    unit.barcodes.flatMap(listBarcodeKeys).map((barcodeKey) => ({ barcodeKey, itemId: item.id, unitId: unit.id })),
  );
}

/** A merge moves the barcodes that its device knew. These are the others, such as one that an offline device added. */
function buildMergedBarcodeRows(items: readonly Item[], merge: RecordMerge): Tables['item_barcodes'][] {
  const [source, kept] = [merge.sourceId, merge.keptId].map((itemId) => items.find(({ id }) => id === itemId));
  if (!source || !kept) return [];
  return source.units.flatMap((unit) => {
    const keptUnit = findKeptUnit(source, unit, kept, merge);
    return keptUnit ? buildBarcodeRows({ ...kept, units: [{ ...keptUnit, barcodes: unit.barcodes }] }) : [];
  });
}

function buildPartyRow({ id, name, phone, type, isDeleted }: Party): Tables['parties'] {
  return {
    id,
    name,
    searchText: foldSearchText(`${name} ${phone.replace(PHONE_SEPARATORS, '')}`),
    type,
    isDeleted: Number(isDeleted),
    nameKey: isDeleted ? null : foldSearchText(name),
    phoneKey: isDeleted ? null : getPhoneKey(phone),
  };
}

async function projectItems(db: Db, items: readonly Item[], merges: readonly RecordMerge[]): Promise<void> {
  if (items.length === 0) return;
  const itemIds = items.map((item) => item.id);
  await replaceRows(db, 'items', items.map(buildItemRow));
  await db.deleteFrom('item_barcodes').where('itemId', 'in', toSqlList(itemIds)).execute();
  // A later row replaces an earlier one, so a kept item's own barcode decides its unit.
  await replaceRows(db, 'item_barcodes', [
    ...merges.flatMap((merge) => buildMergedBarcodeRows(items, merge)),
    ...items.flatMap(buildBarcodeRows),
  ]);
  await updateItemShortages(db, itemIds);
}

async function loadRecords(db: Db, ids: readonly string[]): Promise<MasterRecord[]> {
  return compact([...(await loadMasterData(db, ids)).values()]).map((data) => JSON.parse(data) as MasterRecord);
}

/** Projects the items and parties among `records`, together with those that are merged with them. */
async function projectSearchRows(db: Db, records: readonly MasterRecord[]): Promise<void> {
  const ids = records.filter(({ kind }) => kind === 'item' || kind === 'party').map(({ id }) => id);
  if (ids.length === 0) return;
  const merges = await loadRecordMerges(db, ids);
  const sourceIds = merges.map(({ sourceId }) => sourceId);
  const mergedRecords = await loadRecords(db, [...sourceIds, ...merges.map(({ keptId }) => keptId)]);
  const listedRecords = unionBy(records, mergedRecords, ({ id }) => id).map((record) =>
    sourceIds.includes(record.id) ? { ...record, isDeleted: true } : record,
  );
  await projectItems(
    db,
    listedRecords.filter((record) => record.kind === 'item'),
    merges,
  );
  await replaceRows(db, 'parties', listedRecords.filter((record) => record.kind === 'party').map(buildPartyRow));
}

/** Updates the search tables after the merges of the records `ids` changed. */
export async function reprojectMasterRecords(db: Db, ids: readonly string[]): Promise<void> {
  await projectSearchRows(db, await loadRecords(db, ids));
}

/** Updates the search tables for newly stored versions of master records. */
export async function projectMasterRecords(db: Db, records: MasterRecord[]): Promise<void> {
  clearMasterDataCache(db);
  await projectSearchRows(db, records);
  // Passes only `hlc`: a `number` field of a master record would be taken for a document number.
  await raiseHighWaterMarks(
    db,
    records.map(({ hlc }) => ({ hlc })),
  );
}
