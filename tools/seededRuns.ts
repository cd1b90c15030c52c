import { fork } from 'node:child_process';
import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { program, type Option } from 'commander';
import { range } from 'es-toolkit';
import { parseCountOption } from './parseCountOption';

/** How often each thing happened, by name. */
export type Counts = Record<string, number>;

export interface SeedResult {
  counts: Counts;
  failure?: string;
}

/** The values of a simulation's own `options`, by name. */
type OptionValues = Partial<Record<string, number>>;

interface SimulationProgram {
  scriptName: string;
  description: string;
  /** Further command-line options, whose values each run receives. */
  options?: Option[];
  /** A module that calls `serveSeeds`. */
  workerUrl: URL;
  /** Receives the sums of all runs, before the number of passed runs is printed. */
  onCounts: (counts: Counts) => void;
}

/** The worker's side: replies to each seed with that run's result. */
export function serveSeeds(runSeed: (seed: number, options: OptionValues) => Promise<SeedResult>): void {
  process.on(
    'message',
    ([seed, options]: [number, OptionValues]) => void runSeed(seed, options).then((result) => process.send?.(result)),
  );
  process.send?.('ready');
}

/** Runs the seeds that the command line selects in parallel processes, and sets the exit code. */
export async function runSeedsFromCommandLine(simulation: SimulationProgram): Promise<void> {
  for (const option of simulation.options ?? []) program.addOption(option);
  const {
    runCount,
    seed: firstSeed,
    processCount,
    ...options
  } = program
    .name(`npm run ${simulation.scriptName} --`)
    .description(simulation.description)
    .option('--run-count <count>', 'number of runs', parseCountOption, 10)
    .option('--seed <seed>', 'seed of the first run; each further run adds 1', parseCountOption, 1)
    .option('--process-count <count>', 'number of parallel processes', parseCountOption, availableParallelism())
    .parse()
    .opts<{ runCount: number; seed: number; processCount: number } & OptionValues>();

  const pendingSeeds = range(firstSeed, firstSeed + runCount);
  const failedSeeds: number[] = [];
  const counts: Counts = {};

  async function runWorker(): Promise<void> {
    const worker = fork(simulation.workerUrl);
    const messages = on(worker, 'message', { close: ['exit'] }) as AsyncIterator<[SeedResult], undefined>;
    // The worker's first message signals that it is ready.
    await messages.next();
    for (let seed = pendingSeeds.shift(); seed !== undefined; seed = pendingSeeds.shift()) {
      worker.send([seed, options]);
      const result = (await messages.next()).value?.[0];
      if (!result) throw new Error(`Worker exited: seed=${seed}, exitCode=${worker.exitCode}`);
      for (const [name, count] of Object.entries(result.counts)) counts[name] = (counts[name] ?? 0) + count;
      if (result.failure !== undefined) failedSeeds.push(seed);
      console.log(`Seed ${seed} ${result.failure === undefined ? 'passed' : `FAILED\n${result.failure}`}`);
    }
    worker.disconnect();
  }

  await Promise.all(range(Math.min(processCount, runCount)).map(runWorker));
  simulation.onCounts(counts);
  console.log(`${runCount - failedSeeds.length} of ${runCount} runs passed.`);
  if (failedSeeds.length > 0) console.log(`Failed seeds: ${failedSeeds.sort((a, b) => a - b).join(', ')}`);
  process.exitCode = failedSeeds.length === 0 ? 0 : 1;
}
