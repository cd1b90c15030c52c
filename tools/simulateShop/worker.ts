import { serveSeeds } from '../seededRuns';
import { runSimulation } from './runSimulation';

serveSeeds(runSimulation);
