import { ApiError } from '@retail/common/api';
import type { Semaphore } from 'es-toolkit';
import type { ServerResponse } from 'node:http';

/** Waits for a permit of `semaphore`, and holds it while `task` runs. */
export async function runWithPermit<Result>(semaphore: Semaphore, task: () => Promise<Result>): Promise<Result> {
  await semaphore.acquire();
  try {
    return await task();
  } finally {
    semaphore.release();
  }
}

export function requireAvailablePermit(semaphore: Semaphore): void {
  if (semaphore.available === 0) throw new ApiError('busy');
}

/** Like `runWithPermit`, but throws `busy` instead of waiting. */
export async function runUnlessBusy<Result>(semaphore: Semaphore, task: () => Promise<Result>): Promise<Result> {
  requireAvailablePermit(semaphore);
  return runWithPermit(semaphore, task);
}

/** Aborts `task` after `timeoutMs`, or when the client disconnects. Every failure but a refusal becomes `busy`. */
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
    return await new Promise<Result>((resolve, reject) => {
      controller.signal.addEventListener('abort', () => reject(controller.signal.reason as Error));
      task(controller.signal).then(resolve, reject);
    });
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('busy', {}, { cause: error });
  } finally {
    clearTimeout(timeout);
  }
}
