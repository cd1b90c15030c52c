import { serveSeeds } from '../seededRuns';
import { runSimulation } from './runSimulation';

serveSeeds((seed, { deviceCount }) => runSimulation(seed, deviceCount));
