import { inspect } from 'node:util';
import { countBy } from 'es-toolkit';
import { serveSeeds } from '../../../tools/seededRuns';
import { runSimulation } from './runSimulation';

const MAX_FAILURE_LENGTH = 4000;

// A child process of `npm run simulate-sync`.
serveSeeds((seed) =>
  runSimulation(seed).then(
    (documentTypes) => ({ counts: countBy(documentTypes, (type) => type) }),
    (error) => ({ counts: {}, failure: (error.stack ?? inspect(error)).slice(0, MAX_FAILURE_LENGTH) }),
  ),
);
