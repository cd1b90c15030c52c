import { union } from 'es-toolkit';
import { runSeedsFromCommandLine } from '../seededRuns';
import { COUNTED_NAMES } from './runSimulation';

await runSeedsFromCommandLine({
  scriptName: 'simulate-shop',
  description: 'Compares the books with a model of a shop whose staff enter paperwork late and wrongly.',
  workerUrl: new URL('worker.ts', import.meta.url),
  onCounts(counts) {
    for (const name of union(COUNTED_NAMES, Object.keys(counts).sort()))
      console.log(`${String(counts[name] ?? 0).padStart(7)}  ${name}`);
  },
});
