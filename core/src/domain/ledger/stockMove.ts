import type { BatchQuantity } from '../batches';
import type { IsoDate, UnitCost } from '../values';
import type { LedgerAccount } from './chartOfAccounts';
import type { DocumentReference } from './documentHeader';

/** The account that each kind of move offsets against inventory. The kinds with `inventory` have no value. */
export const STOCK_OFFSET_ACCOUNTS = {
  sale: 'costOfGoodsSold',
  saleReturn: 'costOfGoodsSold',
  purchase: 'costOfGoodsSold',
  purchaseReturn: 'costOfGoodsSold',
  transfer: 'inventory',
  transitLoss: 'stockLosses',
  writeOff: 'stockLosses',
  count: 'stockLosses',
  opening: 'openingEquity',
  batchCorrection: 'inventory',
  // The cost of goods that came in a locked period is an error of that period, not a result of this one.
  costCorrection: 'openingEquity',
  countAdjustment: 'inventory',
  merge: 'costOfGoodsSold',
} as const satisfies Record<string, LedgerAccount>;
export type StockMoveKind = keyof typeof STOCK_OFFSET_ACCOUNTS;

export interface MoveTime {
  businessDate: IsoDate;
  hlc: number;
}

/**
 * A change of one batch, negative when outbound. A count has `countedBatches`, and its quantity is derived. A
 * `countAdjustment` changes no stock itself: its quantity is added to the count that has the same time.
 */
export interface StockMove extends BatchQuantity {
  kind: StockMoveKind;
  itemId: string;
  /** The item that the document names, if it was merged into `itemId`. */
  statedItemId?: string;
  warehouseId: string;
  /** The move's own cost for a purchase, purchase return or opening stock, and the fallback cost otherwise. */
  unitCost: UnitCost;
  /** The `unitScale` of the item when the move was entered. */
  unitScale?: number;
  /** The sale that a sale return reverses. */
  source?: DocumentReference;
  /** What `source` sold beyond the stock returns at the average cost, and not at the estimate with which it left. */
  repricesOversold?: boolean;
  countedBatches?: BatchQuantity[];
  /** The merged items whose stock `countedBatches` include. */
  mergedItemIds?: string[];
  /** Overrides the document's `businessDate` and `hlc` when moves are ordered. */
  countedAt?: MoveTime;
}

/** Precedes every move. */
export const EARLIEST_MOVE_TIME: MoveTime = { businessDate: '', hlc: 0 };

export interface OrderedStockMove extends StockMove, MoveTime {
  documentId: string;
  moveIndex: number;
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function compareMoveTimes(a: MoveTime, b: MoveTime): number {
  return compareText(a.businessDate, b.businessDate) || a.hlc - b.hlc;
}

/** The total order in which every device applies moves. */
export function compareStockMoves(a: OrderedStockMove, b: OrderedStockMove): number {
  return compareMoveTimes(a, b) || compareText(a.documentId, b.documentId) || a.moveIndex - b.moveIndex;
}
