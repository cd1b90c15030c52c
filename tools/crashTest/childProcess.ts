import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { ChildMessage, ChildTask } from '@retail/core/test/crash/protocol';
import { build } from 'esbuild';

const ENTRY_PATH = fileURLToPath(new URL('../../core/test/crash/child.ts', import.meta.url));
const NATIVE_MODULE_NAME = 'better-sqlite3-multiple-ciphers';
const CHILD_TIMEOUT_MS = 120_000;

export interface ChildReport {
  /** The result of a `verify` task. */
  failure: string | null;
  acknowledgedIds: string[];
  /** Null unless a `run` task finished its operation. */
  writeCount: number | null;
}

/** A bundle starts several times faster than the TypeScript sources. */
export async function bundleChild(bundlePath: string): Promise<void> {
  const nativeModulePath = createRequire(ENTRY_PATH).resolve(NATIVE_MODULE_NAME);
  await build({
    entryPoints: [ENTRY_PATH],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    alias: { [NATIVE_MODULE_NAME]: nativeModulePath },
    // The workbook library is large, and a CSV import never loads it.
    external: [nativeModulePath, '@e965/xlsx'],
  });
}

/** Runs `tasks` in a new process, and sends it SIGKILL when a `run` task reaches its kill point or its end. */
export async function runChild(bundlePath: string, tasks: ChildTask[]): Promise<ChildReport> {
  const child = spawn(process.execPath, [bundlePath, JSON.stringify(tasks)], {
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: CHILD_TIMEOUT_MS,
  });
  const exit = once(child, 'exit');
  const report: ChildReport = { failure: null, acknowledgedIds: [], writeCount: null };
  for await (const line of createInterface(child.stdout)) {
    const message = JSON.parse(line) as ChildMessage;
    if (message.type === 'killPoint' || message.type === 'finished') child.kill('SIGKILL');
    if (message.type === 'finished') report.writeCount = message.writeCount;
    if (message.type === 'acknowledged') report.acknowledgedIds.push(...message.ids);
    if (message.type === 'verified') report.failure = message.failure;
  }
  await exit;

  const { exitCode, signalCode } = child;
  const isExpectedExit = tasks.some(({ type }) => type === 'run') ? signalCode === 'SIGKILL' : exitCode === 0;
  if (!isExpectedExit)
    throw new Error(`Child failed: exitCode=${exitCode}, signal=${signalCode}, tasks=${JSON.stringify(tasks)}`);
  return report;
}
