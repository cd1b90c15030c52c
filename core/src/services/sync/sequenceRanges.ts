import { sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

/** The first and the last of consecutive sequences. */
export const sequenceRangeSchema = z.tuple([z.int(), z.int()]);
export type SequenceRange = z.infer<typeof sequenceRangeSchema>;

/** The same sequences as sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges: readonly SequenceRange[]): SequenceRange[] {
  const merged: SequenceRange[] = [];
  for (const [first, last] of sortBy(ranges, [([start]) => start])) {
    const previous = merged.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else merged.push([first, last]);
  }
  return merged;
}

export function findRange(ranges: readonly SequenceRange[], sequence: number): SequenceRange | undefined {
  return ranges.find(([first, last]) => first <= sequence && sequence <= last);
}

export function countSequences(ranges: readonly SequenceRange[]): number {
  return sumBy(ranges, ([first, last]) => last - first + 1);
}
