import { millisecondsInHour } from 'date-fns/constants';

/** Two devices sync only while their clocks are this close. It allows for a phone that is set to the wrong time zone. */
export const MAX_CLOCK_SKEW_MS = 6 * millisecondsInHour;

/** Two clients of one host can differ by this much, so an `hlc` that is further ahead comes from a wrong clock. */
export const MAX_HLC_DRIFT_MS = 2 * MAX_CLOCK_SKEW_MS;

/** An `hlc` is `epoch * EPOCH_LENGTH + time`. No correct time reaches this before the year 2286. */
export const EPOCH_LENGTH = 1e13;

/**
 * An `hlc` above `highestHlc` whose time is at most `MAX_HLC_DRIFT_MS` ahead of `now`. Past that bound it starts the next
 * epoch instead of counting on from the wrong time. Every device that has the wrong `hlc` does the same by itself, so
 * their writes are again in order of time, and after everything that is stored.
 */
export function calculateNextHlc(highestHlc: number, now: number): number {
  const epochStart = highestHlc - (highestHlc % EPOCH_LENGTH);
  const nextEpochHlc = epochStart + EPOCH_LENGTH + now;
  const hasDrifted = highestHlc - epochStart > now + MAX_HLC_DRIFT_MS;
  if (hasDrifted && nextEpochHlc + EPOCH_LENGTH <= Number.MAX_SAFE_INTEGER) return nextEpochHlc;
  return Math.max(epochStart + now, highestHlc + 1);
}
