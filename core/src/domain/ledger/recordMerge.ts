import type { IsoDate } from '../values';

/** How many units of the kept item one unit of a merged item holds, both at a `unitScale` of 1. */
export interface UnitRatio {
  numerator: number;
  denominator: number;
}

/** What the effective merge documents say about a party or an item that was merged away. */
export interface RecordMerge extends UnitRatio {
  sourceId: string;
  /** The record that it joined at `hlc`. */
  targetId: string;
  /** `targetId`, or the record into which that was merged later. */
  keptId: string;
  recordKind: 'party' | 'item';
  documentId: string;
  businessDate: IsoDate;
  hlc: number;
}

/** Returns the ID of the record that the one with `id` was merged into, or `id` itself. */
export type KeptIdLookup = (id: string) => string;

/** The source and target scale that convert a quantity of a merged item to the kept item. */
export function getMergedScales(
  statedScale = 1,
  keptScale = 1,
  ratio?: UnitRatio,
): [sourceScale: number, targetScale: number] {
  return [statedScale * (ratio?.denominator ?? 1), keptScale * (ratio?.numerator ?? 1)];
}
