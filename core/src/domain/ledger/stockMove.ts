import type { BatchQuantity } from '../batches';
import type { IsoDate, UnitCost } from '../values';
import type { LedgerAccount } from './chartOfAccounts';
import type { DocumentReference } from './documentHeader';

/** The account that each kind of move offsets against inventory. A transfer has no value. */
export const STOCK_OFFSET_ACCOUNTS = {
  sale: 'costOfGoodsSold',
  saleReturn: 'costOfGoodsSold',
  purchase: 'costOfGoodsSold',
  purchaseReturn: 'costOfGoodsSold',
  transfer: 'inventory',
  writeOff: 'stockLosses',
  count: 'stockLosses',
  opening: 'openingEquity',
} as const satisfies Record<string, LedgerAccount>;
export type StockMoveKind = keyof typeof STOCK_OFFSET_ACCOUNTS;

export interface MoveTime {
  businessDate: IsoDate;
  hlc: number;
}

/** A change of one batch, negative when outbound. A count has `countedBatches`, and its quantity is derived. */
export interface StockMove extends BatchQuantity {
  kind: StockMoveKind;
  itemId: string;
  warehouseId: string;
  /** The move's own cost for a purchase, purchase return or opening stock, and the fallback cost otherwise. */
  unitCost: UnitCost;
  /** The sale that a sale return reverses. */
  source?: DocumentReference;
  countedBatches?: BatchQuantity[];
  /** Overrides the document's `businessDate` and `hlc` when moves are ordered. */
  countedAt?: MoveTime;
}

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
