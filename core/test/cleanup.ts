import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const cleanupCallbacks: (() => unknown)[] = [];

export function registerCleanup(callback: () => unknown) {
  cleanupCallbacks.push(callback);
}

/** Both test runners call this after each test. */
export async function runCleanups() {
  for (const callback of cleanupCallbacks.splice(0).reverse()) await callback();
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'retail-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
