import type { BatchQuantity, Party } from '@retail/core/domain';
import type { Session } from '@retail/core/services/shared';
import type { Random } from './random';
import type { SeededItem } from './seedMasterData';
import type { SimulatedClock } from './simulatedClock';

export interface Simulation {
  owner: Session;
  cashiers: Session[];
  clock: SimulatedClock;
  random: Random;
  /** In order of popularity. */
  items: SeededItem[];
  customers: Party[];
  /** The current stock, tracked here so that planning a purchase needs no query. */
  batchesByItem: Map<string, BatchQuantity[]>;
}
