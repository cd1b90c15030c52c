import { expect, it } from 'vitest';
import { runCrashTest } from './runCrashTest';

it('loses nothing when a process is killed during each operation', { timeout: 300_000 }, async () => {
  const failures = {};

  for await (const { operationName, failure } of runCrashTest(1, 7)) failures[operationName] = failure;

  expect(failures).toEqual({
    post: null,
    sync: null,
    import: null,
    restore: null,
    migrate: null,
    rebuild: null,
    closeYear: null,
  });
});
