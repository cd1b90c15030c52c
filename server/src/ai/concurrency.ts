import { ApiError } from '@retail/common/api';
import type { Semaphore } from 'async-mutex';
import type { ServerResponse } from 'node:http';

function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal | undefined): Promise<Result> {
  return new Promise((resolve, reject) => {
    promise.then(resolve, reject);
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => reject(signal.reason as Error));
  });
}

/**
 * Waits for a permit of `semaphore`, and holds it while `task` runs. `signal` ends the wait, so that the queue does not
 * keep the uploads of abandoned requests in memory.
 */
export async function runWithPermit<Result>(
  semaphore: Semaphore,
  task: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const acquisition = semaphore.acquire();
  try {
    await rejectOnAbort(acquisition, signal);
    return await task();
  } finally {
    // After an abort the permit arrives later, and is then released unused.
    void acquisition.then(([, release]) => release());
  }
}

export function requireAvailablePermit(semaphore: Semaphore): void {
  if (semaphore.isLocked()) throw new ApiError('busy');
}

/** Like `runWithPermit`, but throws `busy` instead of waiting. */
export async function runUnlessBusy<Result>(semaphore: Semaphore, task: () => Promise<Result>): Promise<Result> {
  requireAvailablePermit(semaphore);
  return runWithPermit(semaphore, task);
}

/** Aborts `task` after `timeoutMs`, or when the client disconnects. Any error but an `ApiError` becomes `busy`. */
export async function runWithTimeout<Result>(
  response: ServerResponse,
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (response.closed) throw new ApiError('busy');
  const controller = new AbortController();
  const timeout = setTimeout(
    () => controller.abort(new DOMException(`timeoutMs=${timeoutMs}`, 'TimeoutError')),
    timeoutMs,
  );
  response.once('close', () => controller.abort());
  try {
    return await rejectOnAbort(task(controller.signal), controller.signal);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('busy', {}, { cause: error });
  } finally {
    clearTimeout(timeout);
  }
}
