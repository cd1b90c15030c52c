import { DOCUMENT_TYPES } from '@retail/core/domain';
import { runSeedsFromCommandLine } from '../seededRuns';

await runSeedsFromCommandLine({
  scriptName: 'simulate-sync',
  description: 'Runs the production sync code on three or four devices with random documents and faults.',
  workerUrl: new URL('../../core/test/syncSimulation/worker.ts', import.meta.url),
  onCounts(counts) {
    const unpostedTypes = DOCUMENT_TYPES.filter((type) => !counts[type]);
    console.log(`Document types that no run posted: ${unpostedTypes.join(', ') || 'none'}.`);
  },
});
