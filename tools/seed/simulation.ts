import type { BatchQuantity, IsoDate, Party } from '@retail/core/domain';
import type { Session } from '@retail/core/services/framework';
import type { Random } from './random';
import type { SeededItem } from './seedMasterData';
import type { ShopProfile } from './shopProfiles';
import type { SimulatedClock } from './simulatedClock';

export interface Simulation {
  profile: ShopProfile;
  owner: Session;
  cashiers: Session[];
  clock: SimulatedClock;
  random: Random;
  /** In order of popularity. */
  items: SeededItem[];
  customers: Party[];
  /** False until the first shift puts cash in the register. */
  hasFloat: boolean;
  cashRegisterId: string;
  bankAccountId: string;
  expenseCategoryIds: string[];
  /** Today. Its shift stays open. */
  lastDate: IsoDate;
  /** The current stock, tracked here so that planning a purchase needs no query. */
  batchesByItem: Map<string, BatchQuantity[]>;
}
