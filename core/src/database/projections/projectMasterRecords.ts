import { normalizeSearchText } from '@retail/common/text';
import { expandUpcE, getBarcodeKey, type Item, type MasterRecord, type Party } from '../../domain';
import { clearMasterDataCache } from '../masterDataCache';
import { toSqlList, type Db } from '../queryBuilder';
import { replaceRows } from '../rowBatches';
import type { Tables } from '../tables';
import { raiseHighWaterMarks } from './highWaterMarks';
import { updateItemShortages } from './itemShortages';

function buildItemRow(item: Item): Tables['items'] {
  return {
    id: item.id,
    name: item.name,
    searchText: normalizeSearchText(item.name),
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

function buildPartyRow({ id, name, phone, type, isDeleted }: Party): Tables['parties'] {
  return { id, name, searchText: normalizeSearchText(`${name} ${phone}`), type, isDeleted: Number(isDeleted) };
}

async function projectItems(db: Db, items: readonly Item[]): Promise<void> {
  if (items.length === 0) return;
  const itemIds = items.map((item) => item.id);
  await replaceRows(db, 'items', items.map(buildItemRow));
  await db.deleteFrom('item_barcodes').where('itemId', 'in', toSqlList(itemIds)).execute();
  await replaceRows(db, 'item_barcodes', items.flatMap(buildBarcodeRows));
  await updateItemShortages(db, itemIds);
}

/** Updates the search tables for newly stored versions of master records. */
export async function projectMasterRecords(db: Db, records: MasterRecord[]): Promise<void> {
  clearMasterDataCache(db);
  await projectItems(
    db,
    records.filter((record) => record.kind === 'item'),
  );
  await replaceRows(db, 'parties', records.filter((record) => record.kind === 'party').map(buildPartyRow));
  // Passes only `hlc`: a `number` field of a master record would be taken for a document number.
  await raiseHighWaterMarks(
    db,
    records.map(({ hlc }) => ({ hlc })),
  );
}
