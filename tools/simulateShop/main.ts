import { InvalidArgumentError, Option } from 'commander';
import { union } from 'es-toolkit';
import { runSeedsFromCommandLine } from '../seededRuns';
import { COUNTED_NAMES } from './runSimulation';

/** A restore opens one more database, and RxDB allows four in a process. */
function parseDeviceCount(text: string): number {
  if (!/^[1-3]$/.test(text)) throw new InvalidArgumentError('Expected 1, 2 or 3.');
  return Number(text);
}

await runSeedsFromCommandLine({
  scriptName: 'simulate-shop',
  description: 'Compares the books with a model of a shop whose staff enter paperwork late and wrongly.',
  options: [new Option('--device-count <count>', 'number of devices, up to 3').argParser(parseDeviceCount).default(1)],
  workerUrl: new URL('worker.ts', import.meta.url),
  onCounts(counts) {
    for (const name of union(COUNTED_NAMES, Object.keys(counts).sort()))
      console.log(`${String(counts[name] ?? 0).padStart(7)}  ${name}`);
  },
});
