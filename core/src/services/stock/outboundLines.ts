import { groupBy, uniqBy } from 'es-toolkit';
import { loadRecordMerges, parseBatchRow, type Db } from '../../database';
import {
  BusinessRuleError,
  formatQuantity,
  getBatchQuantity,
  getBatchQuantityPath,
  getMergedScales,
  MAX_STOCK_LINE_COUNT,
  mergeBatches,
  parseBatchEntries,
  parseQuantity,
  rescaleBatches,
  toBaseUnits,
  type BatchQuantity,
  type Item,
  type StockLine,
} from '../../domain';
import {
  defineQuery,
  getCurrentDevice,
  getLocationKey,
  getVisibleDocument,
  loadMasterRecords,
  loadShelfCounts,
  type StockLocation,
  parseInput,
  type ServiceContext,
} from '../framework';
import { restateDocument } from '../items';
import { loadBaseUnitNames } from './itemRows';
import { findOutboundDraft, type OutboundDraft, type OutboundLine, type OutboundType } from './outboundDraft';
import { buildExpiryFilter, selectExpiringBatches } from './stockAlerts';
import { itemBatchesInputSchema, loadWarehouseStock, type ItemBatchesInput, type WarehouseStock } from './stockLines';

export interface OutboundDefaults extends Partial<OutboundDraft> {
  warehouseId: string;
  lines: OutboundLine[];
  /** True only if `OutboundSource` has no field set, so that a prefilled form never overwrites the user's draft. */
  isAutosaved?: boolean;
}

export interface OutboundSource {
  /** A document to correct. */
  sourceDocumentId?: string;
  /** Selects the expired batches in this warehouse: those of `itemId`, or all. */
  expiredWarehouseId?: string;
  itemId?: string;
}

/**
 * True if the item was counted after the document that is being corrected. The count has then booked whatever that
 * document missed as a loss, so the present stock does not limit the correction.
 */
export async function isCountedSinceOriginal(
  { db, correction }: ServiceContext,
  location: StockLocation,
): Promise<boolean> {
  if (!correction) return false;
  const { businessDate, hlc } = correction.original;
  const counts = (await loadShelfCounts(db, [location.itemId], businessDate))[getLocationKey(location)] ?? [];
  return counts.some((count) => count.hlc > hlc);
}

export function requireBatchQuantity({ item, batches }: WarehouseStock, batch: BatchQuantity, field?: string): void {
  const available = Math.max(getBatchQuantity(batches, batch), 0);
  if (batch.quantityThousandths <= available) return;
  const parameters = {
    itemName: item.name,
    quantity: formatQuantity(available),
    unitName: item.units[0].name,
  };
  throw new BusinessRuleError('batchQuantityExceeded', parameters, field);
}

/** Validates the entered quantities of one item against its stock, and converts them to a line. */
export const parseOutboundLine = defineQuery({
  permission: 'stock.manage',
  async run(context, input: ItemBatchesInput): Promise<OutboundLine> {
    const { batches: entries, ...location } = parseInput(itemBatchesInputSchema, input);
    const stock = await loadWarehouseStock(context, location);
    const enteredBatches = parseBatchEntries(stock.item, entries);
    if (!(await isCountedSinceOriginal(context, location)))
      enteredBatches.forEach((batch, index) => requireBatchQuantity(stock, batch, getBatchQuantityPath(index)));
    const batches = mergeBatches(enteredBatches);
    if (batches.length === 0) throw new BusinessRuleError('mustBePositive', {}, getBatchQuantityPath(0));
    return { itemId: stock.item.id, itemName: stock.item.name, unitName: stock.item.units[0].name, batches };
  },
});

async function loadExpiredLines(
  context: ServiceContext,
  warehouseId: string,
  onlyItemId?: string,
): Promise<OutboundLine[]> {
  let query = selectExpiringBatches(context.db, await buildExpiryFilter(context, 'expired'))
    .where('warehouseId', '=', warehouseId)
    .orderBy('searchText')
    .orderBy('expiryDate');
  if (onlyItemId) query = query.where('batch_balances.itemId', '=', onlyItemId);
  const rows = await query.execute();
  const rowsByItem = groupBy(rows, (row) => row.itemId);
  return uniqBy(rows, (row) => row.itemId).map(({ itemId, itemName, unitName }) => ({
    itemId,
    itemName,
    unitName,
    batches: (rowsByItem[itemId] ?? []).map(parseBatchRow),
  }));
}

export function sumItemBatches(lines: readonly StockLine[], itemId: string): BatchQuantity[] {
  return mergeBatches(lines.flatMap((line) => (line.itemId === itemId ? line.batches : [])));
}

async function copyDocument(context: ServiceContext, documentId: string): Promise<OutboundDefaults> {
  const { document } = await getVisibleDocument(context, documentId, ['stockTransfer', 'writeOff']);
  const { warehouseId, lines, note } = await restateDocument(context.db, document);
  const getUnitName = await loadBaseUnitNames(
    context.db,
    lines.map((line) => line.itemId),
  );
  return {
    ...(document.type === 'writeOff' ? { reason: document.reason } : { targetWarehouseId: document.targetWarehouseId }),
    warehouseId,
    note,
    // The form has one line for each item, and the document can name two that have been merged since.
    lines: uniqBy(lines, ({ itemId }) => itemId).map(({ itemId, itemName }) => ({
      itemId,
      itemName,
      batches: sumItemBatches(lines, itemId),
      unitName: getUnitName(itemId),
    })),
  };
}

/** The batches of a form's line in base units. The item can have gained a smaller one since `unitName` was its base unit. */
export function convertLineBatches(
  item: Item,
  { unitName, batches }: { unitName?: string; batches: BatchQuantity[] },
): BatchQuantity[] {
  const factor = item.units.find(({ name }) => name === unitName)?.factor ?? '1';
  return batches.map((batch) => ({
    ...batch,
    quantityThousandths: parseQuantity(toBaseUnits(batch.quantityThousandths), factor),
  }));
}

/** Turns each line of an item that was merged away into one of the kept item, in its base unit. */
export async function followLineMerges<Line extends { itemId: string; unitName?: string; batches: BatchQuantity[] }>(
  db: Db,
  lines: readonly Line[],
): Promise<Line[]> {
  const merges = await loadRecordMerges(
    db,
    lines.map(({ itemId }) => itemId),
  );
  const getItem = await loadMasterRecords(
    db,
    'item',
    merges.flatMap(({ sourceId, keptId }) => [sourceId, keptId]),
  );
  return lines.map((line) => {
    const merge = merges.find(({ sourceId }) => sourceId === line.itemId);
    if (!merge) return line;
    const [source, kept] = [getItem(merge.sourceId), getItem(merge.keptId)];
    const batches = rescaleBatches(
      convertLineBatches(source, line),
      ...getMergedScales(source.unitScale, kept.unitScale, merge),
    );
    return { ...line, itemId: kept.id, itemName: kept.name, unitName: kept.units[0].name, batches };
  });
}

async function convertDraft({ db }: ServiceContext, draft: OutboundDraft): Promise<OutboundDraft> {
  const keptLines = await followLineMerges(db, draft.lines);
  const getItem = await loadMasterRecords(
    db,
    'item',
    keptLines.map((line) => line.itemId),
  );
  const lines = keptLines.map((line) => {
    const item = getItem(line.itemId);
    return { ...line, unitName: item.units[0].name, batches: convertLineBatches(item, line) };
  });
  return { ...draft, lines };
}

/** The initial content of a transfer or write-off form. */
export const getOutboundDefaults = defineQuery({
  permission: 'stock.manage',
  async run(context, source: OutboundSource & { type: OutboundType }): Promise<OutboundDefaults> {
    const { type, sourceDocumentId, expiredWarehouseId, itemId } = source;
    if (sourceDocumentId) return copyDocument(context, sourceDocumentId);
    if (expiredWarehouseId) {
      const lines = await loadExpiredLines(context, expiredWarehouseId, itemId);
      return { warehouseId: expiredWarehouseId, lines: lines.slice(0, MAX_STOCK_LINE_COUNT), reason: 'expired' };
    }
    const emptyDefaults = { warehouseId: (await getCurrentDevice(context)).warehouseId, lines: [] };
    if (itemId) return emptyDefaults;
    const draft = await findOutboundDraft(context.db, type);
    return { ...(draft ? await convertDraft(context, draft) : emptyDefaults), isAutosaved: true };
  },
});
