import { inspect } from 'node:util';
import { runSimulation } from './runSimulation';

// A child process of `npm run simulate-sync`. It replies to each seed with that run's result.
process.on('message', (seed: number) => {
  runSimulation(seed).then(
    (documentTypes) => process.send({ documentTypes }),
    (error) => process.send({ documentTypes: [], failure: error.stack ?? inspect(error) }),
  );
});
process.send('ready');
