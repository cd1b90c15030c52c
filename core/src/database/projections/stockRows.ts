import type { BatchQuantity, ItemBalance, ValuedStockMove } from '../../domain';
import type { ItemBalanceRow, StockMoveRow } from '../tables';

type MoveDetails = Partial<Pick<ValuedStockMove, 'source' | 'countedBatches' | 'batchChanges'>>;

export function parseBatchRow(row: {
  lotNumber: string;
  expiryDate: string;
  quantityThousandths: number;
}): BatchQuantity {
  return { lotNumber: row.lotNumber, expiryDate: row.expiryDate || null, quantityThousandths: row.quantityThousandths };
}

export function parseItemBalanceRow(row: ItemBalanceRow): ItemBalance {
  const averageCost = { value: row.averageValue, quantityThousandths: row.averageThousandths };
  return {
    quantityThousandths: row.balanceThousandths,
    value: row.balanceValue,
    averageCost: row.averageThousandths === 0 ? null : averageCost,
  };
}

export function buildItemBalanceRow({ itemId, businessDate, hlc, balance }: ValuedStockMove): ItemBalanceRow {
  return {
    itemId,
    businessDate,
    hlc,
    balanceThousandths: balance.quantityThousandths,
    balanceValue: balance.value,
    averageValue: balance.averageCost?.value ?? 0,
    averageThousandths: balance.averageCost?.quantityThousandths ?? 0,
  };
}

export function parseStockMoveRow(row: StockMoveRow): ValuedStockMove {
  const { itemId, businessDate, hlc, documentId, moveIndex, kind, warehouseId, value, costAdjustment } = row;
  const batch = parseBatchRow(row);
  return {
    itemId,
    businessDate,
    hlc,
    documentId,
    moveIndex,
    kind,
    warehouseId,
    value,
    costAdjustment,
    unitCost: { value: row.costValue, quantityThousandths: row.costThousandths },
    balance: parseItemBalanceRow(row),
    batchChanges: [batch],
    ...batch,
    ...(row.details === null ? {} : (JSON.parse(row.details) as MoveDetails)),
  };
}

export function buildStockMoveRow(move: ValuedStockMove): StockMoveRow {
  const { documentId, moveIndex, kind, warehouseId, lotNumber, quantityThousandths, value, costAdjustment } = move;
  const { source, countedBatches, batchChanges } = move;
  const details: MoveDetails | undefined = countedBatches ? { countedBatches, batchChanges } : source && { source };
  return {
    documentId,
    moveIndex,
    kind,
    warehouseId,
    lotNumber,
    quantityThousandths,
    value,
    costAdjustment,
    expiryDate: move.expiryDate ?? '',
    costValue: move.unitCost.value,
    costThousandths: move.unitCost.quantityThousandths,
    details: details ? JSON.stringify(details, DETAIL_KEYS) : null,
    ...buildItemBalanceRow(move),
  };
}

// A fixed key order makes the JSON equal on every device, however the document was parsed.
const DETAIL_KEYS = [
  'source',
  'id',
  'number',
  'businessDate',
  'hlc',
  'countedBatches',
  'batchChanges',
  'lotNumber',
  'expiryDate',
  'quantityThousandths',
];
