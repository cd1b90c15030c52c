import { normalizeSearchText } from '@retail/common/text';
import { getBarcodeKey, type Item, type MasterRecord, type Party } from '../../domain';
import { insertRows } from '../insertRows';
import { clearMasterDataCache } from '../masterDataCache';
import { toSqlList, type Db } from '../queryBuilder';
import type { Tables } from '../tables';
import { raiseHighWaterMarks } from './highWaterMarks';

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

function buildBarcodeRows(item: Item): Tables['item_barcodes'][] {
  if (item.isDeleted) return [];
  return item.units.flatMap((unit) =>
    unit.barcodes.map((barcode) => ({ barcodeKey: getBarcodeKey(barcode), itemId: item.id, unitId: unit.id })),
  );
}

function buildPartyRow({ id, name, phone, type, isDeleted }: Party): Tables['parties'] {
  return { id, name, searchText: normalizeSearchText(`${name} ${phone}`), type, isDeleted: Number(isDeleted) };
}

/** Updates the search tables for newly stored versions of master records. */
export async function projectMasterRecords(db: Db, records: MasterRecord[]): Promise<void> {
  clearMasterDataCache(db);
  const items = records.filter((record) => record.kind === 'item');
  await db
    .deleteFrom('item_barcodes')
    .where('itemId', 'in', toSqlList(items.map((item) => item.id)))
    .execute();
  await insertRows(db, 'items', items.map(buildItemRow));
  await insertRows(db, 'item_barcodes', items.flatMap(buildBarcodeRows));
  await insertRows(db, 'parties', records.filter((record) => record.kind === 'party').map(buildPartyRow));
  await raiseHighWaterMarks(
    db,
    records.map(({ hlc }) => ({ hlc })),
  );
}
