import { AbortError, delay } from 'es-toolkit';

/** React Native runs timers once per frame, so a slice takes most of one. */
const SLICE_DURATION_MS = 12;

/** Lets the caller of a long job follow and cancel it. */
export interface JobControl {
  signal?: Pick<AbortSignal, 'aborted'>;
  /** `fraction` is between 0 and 1. */
  onProgress?: (fraction: number) => void;
}

/** Throws `AbortError` if the job is cancelled. */
export function reportProgress({ signal, onProgress }: JobControl, fraction: number): void {
  if (signal?.aborted) throw new AbortError();
  onProgress?.(fraction);
}

/** Maps a step's progress onto the part of the whole from `start` to `end`. */
export function scaleProgress(
  onProgress: JobControl['onProgress'],
  start: number,
  end: number,
): (fraction: number) => void {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

/** The `JobControl` of a stage that covers the job's progress from `startFraction` to `endFraction`. */
export function createStageControl(control: JobControl, startFraction: number, endFraction: number): JobControl {
  return { signal: control.signal, onProgress: scaleProgress(control.onProgress, startFraction, endFraction) };
}

/**
 * Visits `values` in order, and lets the event loop run between slices of time, so that the screen stays responsive.
 * Android suspends timers while the app is in the background, so never call it inside a write transaction.
 */
export async function visitInSlices<Value>(
  values: Iterable<Value>,
  visitValue: (value: Value, index: number) => Promise<void> | void,
): Promise<void> {
  let index = 0;
  let sliceEnd = performance.now() + SLICE_DURATION_MS;
  for (const value of values) {
    const pendingVisit = visitValue(value, index);
    if (pendingVisit) await pendingVisit;
    index += 1;
    if (performance.now() < sliceEnd) continue;
    await delay(0);
    sliceEnd = performance.now() + SLICE_DURATION_MS;
  }
}
