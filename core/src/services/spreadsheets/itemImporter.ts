import type { Language } from '@retail/common/api';
import { normalizeSearchText } from '@retail/common/text';
import { compact, uniqBy } from 'es-toolkit';
import { toSqlList, type Db } from '../../database';
import { getBarcodeKey, type Item } from '../../domain';
import { getTranslator } from '../../formats/i18n';
import type { ItemRow } from '../../formats/spreadsheets';
import { auditPriceChanges, hasItemHistory, loadAverageCosts } from '../items';
import {
  createId,
  deriveId,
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
import { findRecords, prepareUnusedIds } from './records';

type Entries = readonly ImportEntry<ItemRow>[];

function loadStoredBarcodes(db: Db, rows: readonly ItemRow[]): Promise<ItemImportContext['storedBarcodes']> {
  const barcodes = rows.flatMap(({ unit, pack }) => [...unit.barcodes, ...(pack?.barcodes ?? [])]);
  return db
    .selectFrom('item_barcodes')
    .innerJoin('items', 'items.id', 'itemId')
    .select(['barcodeKey', 'itemId', 'name'])
    .where('barcodeKey', 'in', toSqlList(barcodes.map(getBarcodeKey)))
    .execute();
}

/** The IDs of the items whose `isService` the file would change although they have a history. */
async function loadIdsWithLockedType(db: Db, entries: Entries, itemById: Map<string, Item>): Promise<Set<string>> {
  const itemIds = new Set<string>();
  for (const { id, rows } of entries) {
    const isService = findFirstValue(rows, 'isService');
    const item = itemById.get(id);
    const isTypeChanged = item !== undefined && isService !== undefined && item.isService !== isService;
    if (isTypeChanged && (await hasItemHistory(db, id))) itemIds.add(id);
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
  const derivedGroups = uniqBy(compact(rows.map(({ group }) => group)), normalizeSearchText)
    .filter((name) => !groupIdByName.has(normalizeSearchText(name)))
    .map((name) => ({ id: deriveId(['itemGroup', name]), name }));
  const getUnusedId = await prepareUnusedIds(
    context,
    derivedGroups.map(({ id }) => id),
  );
  const newGroups = derivedGroups.map(({ id, name }) => ({ id: getUnusedId(id), name }));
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
    storedBarcodes: await loadStoredBarcodes(db, rows),
    itemIdsWithAverageCost: new Set((await loadAverageCosts(db, itemIds)).keys()),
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
  hasConflictingKeys: (item, rows) =>
    rows.some(({ unit }) => unit.barcodes.length > 0 && !!findUnit(item.units, unit)?.barcodes.length),
  prepareBatch,
};
