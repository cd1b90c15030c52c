import { createHash } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  OPERATION_NAMES,
  type ChildTask,
  type CrashOutcome,
  type CrashRun,
  type OperationName,
} from '@retail/core/test/crash/protocol';
import { range } from 'es-toolkit';
import { bundleChild, runChild } from './childProcess';

export interface CrashResult extends CrashOutcome {
  seed: number;
  failure: string | null;
}

interface Workspace {
  bundlePath: string;
  /** Returns the directory of a new copy. */
  copyTemplate: (name: string) => string;
}

async function createWorkspace(rootDirectory: string): Promise<Workspace> {
  const bundlePath = path.join(rootDirectory, 'child.cjs');
  const templateDirectory = path.join(rootDirectory, 'template');
  await bundleChild(bundlePath);
  await runChild(bundlePath, [{ type: 'createTemplate', directory: templateDirectory }]);
  return {
    bundlePath,
    copyTemplate(name) {
      const directory = path.join(rootDirectory, name);
      cpSync(templateDirectory, directory, { recursive: true });
      return directory;
    },
  };
}

/** Runs each operation to its end. Its write count is the range of its kill points. */
async function countWrites({ bundlePath, copyTemplate }: Workspace): Promise<Map<OperationName, number | null>> {
  const writeCounts = new Map<OperationName, number | null>();
  for (const operationName of OPERATION_NAMES) {
    const run = { operationName, directory: copyTemplate(operationName), killPoint: null, pausesAtKillPoint: false };
    writeCounts.set(operationName, (await runChild(bundlePath, [{ type: 'run', run }])).writeCount);
  }
  return writeCounts;
}

/** Consecutive seeds cycle through `OPERATION_NAMES`. */
function planRun(seed: number, writeCounts: Map<OperationName, number | null>): Omit<CrashRun, 'directory'> {
  const operationName = OPERATION_NAMES[seed % OPERATION_NAMES.length];
  const writeCount = operationName && writeCounts.get(operationName);
  if (!writeCount) throw new Error(`Operation wrote nothing: operationName=${operationName}`);
  const digest = createHash('sha256').update(String(seed)).digest();
  return {
    operationName,
    killPoint: (digest.readUInt32BE(0) % writeCount) + 1,
    pausesAtKillPoint: digest.readUInt8(4) % 2 === 0,
  };
}

/** Kills one process for each seed. Each first verifies the previous run's data, which halves the process count. */
export async function* runCrashTest(firstSeed: number, runCount: number): AsyncGenerator<CrashResult> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'retail-crash-'));
  try {
    const workspace = await createWorkspace(rootDirectory);
    const writeCounts = await countWrites(workspace);
    let unverified: Omit<CrashResult, 'failure'> | null = null;
    // The last process only verifies.
    for (const seed of [...range(firstSeed, firstSeed + runCount), null]) {
      const run =
        seed === null ? null : { seed, ...planRun(seed, writeCounts), directory: workspace.copyTemplate(`${seed}`) };
      const tasks: ChildTask[] = [];
      if (unverified) tasks.push({ type: 'verify', outcome: unverified });
      if (run) tasks.push({ type: 'run', run });
      const { failure, acknowledgedIds, writeCount } = await runChild(workspace.bundlePath, tasks);
      if (unverified) {
        rmSync(unverified.directory, { recursive: true });
        yield { ...unverified, failure };
      }
      unverified = run && { ...run, acknowledgedIds, isFinished: writeCount !== null };
    }
  } finally {
    rmSync(rootDirectory, { recursive: true, force: true });
  }
}
