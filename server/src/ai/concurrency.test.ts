import { Semaphore } from 'async-mutex';
import { expect, it } from 'vitest';
import { runWithPermit } from './concurrency';

async function abortWaitingTask() {
  const semaphore = new Semaphore(1);
  const controller = new AbortController();
  await semaphore.acquire();
  const outcome = runWithPermit(semaphore, async () => 'completed', controller.signal).catch(({ name }) => name);
  controller.abort();
  return { semaphore, outcome };
}

it('ends the wait for a permit when the signal aborts', async () => {
  expect(await (await abortWaitingTask()).outcome).toBe('AbortError');
});

it('passes the permit of an aborted task to the next one', async () => {
  const { semaphore } = await abortWaitingTask();

  semaphore.release();

  expect(await runWithPermit(semaphore, async () => 'completed')).toBe('completed');
});
