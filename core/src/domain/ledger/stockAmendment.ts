import type { BatchIdentity } from '../batches';
import type { IsoDate, UnitCost } from '../values';
import type { RecordMerge } from './recordMerge';

interface AmendmentHeader {
  itemId: string;
  /** The `hlc` of the amending document. */
  hlc: number;
}

/** `oldBatch` was a mistake for `newBatch` in every move before `hlc`. */
export interface BatchAmendment extends AmendmentHeader {
  kind: 'batch';
  oldBatch: BatchIdentity;
  newBatch: BatchIdentity;
}

/** Replaces the cost that a user entered, or left out, in the moves that are not purchases. */
export interface CostAmendment extends AmendmentHeader {
  kind: 'cost';
  unitCost: UnitCost;
  unitScale: number | undefined;
  /** A missing cost is always replaced, also after `hlc`. If this is true, so is an entered cost before `hlc`. */
  replacesEnteredCost: boolean;
  /** Moves on or before this date are unchanged. */
  lockedThrough: IsoDate | null;
}

/** Sets the `unitScale` in which the item's stock is kept. */
export interface UnitAmendment extends AmendmentHeader {
  kind: 'unit';
  unitScale: number;
}

/** The item `sourceId` is part of the item `itemId`. Its moves, and its batch and cost amendments, are among those. */
export interface MergeAmendment extends AmendmentHeader, RecordMerge {
  kind: 'merge';
}

/** Changes how an item's moves are read, whenever they arrive. The documents of those moves stay as they are. */
export type StockAmendment = BatchAmendment | CostAmendment | UnitAmendment | MergeAmendment;
