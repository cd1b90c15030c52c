import { fork } from 'node:child_process';
import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { DOCUMENT_TYPES } from '@retail/core/domain';
import { program } from 'commander';
import { range } from 'es-toolkit';
import { parseCountOption } from '../parseCountOption';

interface RunResult {
  documentTypes: string[];
  failure?: string;
}

const WORKER_URL = new URL('../../core/test/syncSimulation/worker.ts', import.meta.url);
const MAX_FAILURE_LENGTH = 4000;

const {
  runCount,
  seed: firstSeed,
  processCount,
} = program
  .name('npm run simulate-sync --')
  .description('Runs the production sync code on three or four devices with random documents and faults.')
  .option('--run-count <count>', 'number of runs', parseCountOption, 10)
  .option('--seed <seed>', 'seed of the first run; each further run adds 1', parseCountOption, 1)
  .option('--process-count <count>', 'number of parallel processes', parseCountOption, availableParallelism())
  .parse()
  .opts<{ runCount: number; seed: number; processCount: number }>();

const pendingSeeds = range(firstSeed, firstSeed + runCount);
const unpostedTypes = new Set<string>(DOCUMENT_TYPES);
let passedCount = 0;

async function runWorker(): Promise<void> {
  const worker = fork(WORKER_URL);
  const messages = on(worker, 'message', { close: ['exit'] }) as AsyncIterator<[RunResult], undefined>;
  // The worker's first message signals that it is ready.
  await messages.next();
  for (let seed = pendingSeeds.shift(); seed !== undefined; seed = pendingSeeds.shift()) {
    worker.send(seed);
    const result = (await messages.next()).value?.[0];
    if (!result) throw new Error(`Worker exited: seed=${seed}, exitCode=${worker.exitCode}`);
    for (const type of result.documentTypes) unpostedTypes.delete(type);
    if (result.failure === undefined) passedCount++;
    console.log(
      `Seed ${seed} ${result.failure === undefined ? 'passed' : `FAILED\n${result.failure.slice(0, MAX_FAILURE_LENGTH)}`}`,
    );
  }
  worker.disconnect();
}

await Promise.all(range(Math.min(processCount, runCount)).map(runWorker));
console.log(
  `${passedCount} of ${runCount} runs passed. Document types that no run posted: ${[...unpostedTypes].join(', ') || 'none'}.`,
);
process.exitCode = passedCount === runCount ? 0 : 1;
