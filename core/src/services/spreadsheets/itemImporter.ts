import type { Language } from '@retail/common/api';
import { normalizeSearchText } from '@retail/common/text';
import { compact, uniqBy } from 'es-toolkit';
import { toSqlList, type Db } from '../../database';
import { getBarcodeKey, type Item } from '../../domain';
import { getTranslator } from '../../formats/i18n';
import type { ItemRow } from '../../formats/spreadsheets';
import { auditPriceChanges, hasItemHistory } from '../items';
import {
  createId,
  listMasterRecords,
  saveMasterRecords,
  type CommandContext,
  type MasterFields,
  type ServiceContext,
} from '../framework';
import { buildItemChange, listBarcodeKeys, type ItemChange, type ItemImportContext } from './buildItemChange';
import { findFirstValue, type ImportEntry, type Importer, type PreparedBatch } from './importer';
import { findUnit } from './mergeItemUnits';
import { loadStockImportContext, postOpeningLines } from './openingStock';
import { findRecords } from './records';

type Entries = readonly ImportEntry<ItemRow>[];

function loadBarcodeOwners(db: Db, rows: readonly ItemRow[]): Promise<ItemImportContext['barcodeOwners']> {
  const barcodes = rows.flatMap(({ unit, pack }) => [...unit.barcodes, ...(pack?.barcodes ?? [])]);
  return db
    .selectFrom('item_barcodes')
    .innerJoin('items', 'items.id', 'itemId')
    .select(['barcodeKey', 'itemId', 'name'])
    .where('barcodeKey', 'in', toSqlList(barcodes.map(getBarcodeKey)))
    .execute();
}

async function loadIdsWithAverageCost(db: Db, itemIds: readonly string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('item_balances')
    .select('itemId')
    .where('itemId', 'in', toSqlList(itemIds))
    .where('averageThousandths', '<>', 0)
    .execute();
  return new Set(rows.map(({ itemId }) => itemId));
}

/** The items with a history that the file would turn from goods into a service, or back. */
async function loadIdsWithLockedType(db: Db, entries: Entries, itemById: Map<string, Item>): Promise<Set<string>> {
  const itemIds = new Set<string>();
  for (const { id, rows } of entries) {
    const isService = findFirstValue(rows, 'isService');
    const changesType = isService !== undefined && itemById.get(id)?.isService === !isService;
    if (changesType && (await hasItemHistory(db, id))) itemIds.add(id);
  }
  return itemIds;
}

async function writeItemChanges(
  context: CommandContext,
  changes: ItemChange[],
  newGroups: MasterFields<'itemGroup'>[],
): Promise<void> {
  const usedGroups = newGroups.filter(({ id }) => changes.some(({ item }) => item.groupId === id));
  if (usedGroups.length > 0) await saveMasterRecords(context, 'itemGroup', usedGroups);
  const items = await saveMasterRecords(
    context,
    'item',
    changes.map(({ item }) => item),
  );
  for (const [index, item] of items.entries()) {
    const previous = changes[index]?.previous;
    if (previous) await auditPriceChanges(context, previous, item);
  }
  await postOpeningLines(
    context,
    changes.flatMap(({ openingLines }) => openingLines),
  );
}

async function prepareBatch(
  context: ServiceContext,
  entries: Entries,
  language: Language,
): Promise<PreparedBatch<ItemRow, ItemChange>> {
  const { db, platform, user } = context;
  const itemIds = entries.map(({ id }) => id);
  const rows = entries.flatMap((entry) => entry.rows);
  const itemById = await findRecords(db, 'item', itemIds);

  const storedGroups = await listMasterRecords(db, 'itemGroup');
  const groupIdByName = new Map(storedGroups.map(({ id, name }) => [normalizeSearchText(name), id]));
  const newGroups = uniqBy(compact(rows.map(({ group }) => group)), normalizeSearchText)
    .filter((name) => !groupIdByName.has(normalizeSearchText(name)))
    .map((name) => ({ id: createId(platform), name }));
  for (const { id, name } of newGroups) groupIdByName.set(normalizeSearchText(name), id);

  const t = getTranslator(language, 'spreadsheetText');
  const importContext: ItemImportContext = {
    ...(await loadStockImportContext(context, itemIds)),
    user,
    itemById,
    groupIdByName,
    defaultUnitName: t('defaultUnitName'),
    defaultPackName: t('defaultPackName'),
    createUnitId: () => createId(platform),
    barcodeOwners: await loadBarcodeOwners(db, rows),
    itemIdsWithAverageCost: await loadIdsWithAverageCost(db, itemIds),
    itemIdsWithLockedType: await loadIdsWithLockedType(db, entries, itemById),
  };
  return {
    buildChange: (entry) => buildItemChange(entry, importContext),
    writeChanges: (commandContext, changes) => writeItemChanges(commandContext, changes, newGroups),
  };
}

export const itemImporter: Importer<ItemRow, 'item', ItemChange> = {
  recordKind: 'item',
  listKeys: listBarcodeKeys,
  hasOtherKeys: (item, rows) =>
    rows.some(({ unit }) => unit.barcodes.length > 0 && !!findUnit(item.units, unit)?.barcodes.length),
  prepareBatch,
};
