import { isEqual, pick } from 'es-toolkit';
import {
  isSameBatch,
  type BatchQuantity,
  type ItemBalance,
  type OrderedStockMove,
  type ValuedStockMove,
} from '../../domain';
import type { ItemBalanceRow, StockMoveRow } from '../tables';

const STATED_KEYS = ['lotNumber', 'expiryDate', 'quantityThousandths', 'unitCost', 'countedBatches'] as const;

/** The `details` of a row of `stock_moves`. A plain sale or purchase has none. */
interface MoveDetails extends Pick<
  OrderedStockMove,
  'source' | 'repricesOversold' | 'unitScale' | 'countedBatches' | 'statedItemId' | 'mergedItemIds'
> {
  ownBalance?: ItemBalance;
  /** Absent if the move changed only the batch in its columns. */
  batchChanges?: BatchQuantity[];
  /** Absent if the columns hold what the document states. */
  stated?: Pick<OrderedStockMove, (typeof STATED_KEYS)[number]>;
}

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
  const unitCost = { value: row.costValue, quantityThousandths: row.costThousandths };
  const move = { itemId, businessDate, hlc, documentId, moveIndex, kind, warehouseId, unitCost, ...batch };
  const { warehouseThousandths } = row;
  const valuation = { value, costAdjustment, balance: parseItemBalanceRow(row), warehouseThousandths };
  if (row.details === null) return { ...move, stated: move, batchChanges: [batch], ...valuation };

  const { batchChanges = [batch], stated, ownBalance, ...details } = JSON.parse(row.details) as MoveDetails;
  const statedMove = { ...move, ...details, ...stated };
  if (statedMove.countedBatches) statedMove.quantityThousandths = 0;
  return { ...move, ...details, stated: statedMove, batchChanges, ...valuation, ownBalance };
}

function differsFromStated(move: ValuedStockMove): boolean {
  const { stated } = move;
  const hasStatedQuantity = stated.countedBatches
    ? isEqual(move.countedBatches, stated.countedBatches)
    : move.quantityThousandths === stated.quantityThousandths;
  return !hasStatedQuantity || !isSameBatch(move, stated) || !isEqual(move.unitCost, stated.unitCost);
}

function buildDetails(move: ValuedStockMove): string | null {
  const { source, repricesOversold, unitScale, countedBatches, batchChanges, statedItemId, mergedItemIds, ownBalance } =
    move;
  const details: MoveDetails = {
    source,
    repricesOversold,
    unitScale,
    countedBatches,
    statedItemId,
    mergedItemIds,
    ownBalance,
    batchChanges: countedBatches || batchChanges.length !== 1 ? batchChanges : undefined,
    stated: differsFromStated(move) ? pick(move.stated, STATED_KEYS) : undefined,
  };
  return Object.values(details).some(Boolean) ? JSON.stringify(details, DETAIL_KEYS) : null;
}

export function buildStockMoveRow(move: ValuedStockMove): StockMoveRow {
  const { documentId, moveIndex, kind, warehouseId, lotNumber, quantityThousandths, value, costAdjustment } = move;
  return {
    documentId,
    moveIndex,
    kind,
    warehouseId,
    lotNumber,
    quantityThousandths,
    value,
    costAdjustment,
    warehouseThousandths: move.warehouseThousandths,
    expiryDate: move.expiryDate ?? '',
    costValue: move.unitCost.value,
    costThousandths: move.unitCost.quantityThousandths,
    details: buildDetails(move),
    ...buildItemBalanceRow(move),
  };
}

// A fixed key order makes the JSON equal on every device, however the document was parsed.
const DETAIL_KEYS = [
  ...['source', 'id', 'number', 'businessDate', 'hlc', 'repricesOversold', 'unitScale'],
  ...['batchChanges', 'stated', 'value', ...STATED_KEYS],
  ...['statedItemId', 'mergedItemIds', 'ownBalance', 'averageCost'],
];
