import { addCalendarDays, getToday, IDENTITY_RATE, type Role } from '@retail/core/domain';
import { createNodePlatform } from '@retail/core/node';
import { systemClock } from '@retail/core/platform';
import { createBankAccount } from '@retail/core/services/accounts';
import { createCurrency, updateCurrency } from '@retail/core/services/currencies';
import { saveExpenseCategory } from '@retail/core/services/expenses';
import { saveItemGroup } from '@retail/core/services/items';
import { storeLicense } from '@retail/core/services/licensing';
import { createId, type Session } from '@retail/core/services/framework';
import { getSessionState, openShop, setUpShop } from '@retail/core/services/startup';
import { createUser } from '@retail/core/services/users';
import { chunk, range, uniq } from 'es-toolkit';
import { EXPENSE_CATEGORY_NAMES, PRODUCTS } from './groceryCatalog';
import { groupCommits } from './groupCommits';
import { createRandom } from './random';
import { seedItems, seedParties, type SeededItem } from './seedMasterData';
import { seedPurchases } from './seedPurchases';
import { planSale, seedShift } from './seedSales';
import { SHOP_PROFILES, type ShopProfile } from './shopProfiles';
import { createSimulatedClock, type SimulatedClock } from './simulatedClock';
import type { Simulation } from './simulation';

export const SEED_PIN = '1234';
const RANDOM_SEED = 20270108;
const PURCHASE_INTERVAL_DAYS = 7;

export interface SeedOptions {
  dataDirectory: string;
  /** Defaults to the grocery. */
  profile?: ShopProfile;
  /** The number of sales. It excludes purchases, returns and payments. */
  invoiceCount: number;
  itemCount: number;
  partyCount: number;
  /** The last day is today. */
  dayCount: number;
  onProgress?: (fraction: number) => void;
}

async function seedUser(owner: Session, name: string, role: Role): Promise<Session> {
  const user = await createUser(owner, {
    id: createId(owner.platform),
    name,
    role,
    newPin: SEED_PIN,
    pinConfirmation: SEED_PIN,
  });
  return { ...owner, userId: user.id };
}

async function createSimulation(
  owner: Session,
  clock: SimulatedClock,
  profile: ShopProfile,
  options: SeedOptions,
): Promise<Simulation> {
  const random = createRandom(RANDOM_SEED);
  const groupIdByName = new Map<string, string>();
  for (const name of uniq(PRODUCTS.map((product) => product.groupName))) {
    groupIdByName.set(name, (await saveItemGroup(owner, { id: createId(owner.platform), name })).id);
  }
  const expenseCategoryIds: string[] = [];
  for (const name of EXPENSE_CATEGORY_NAMES) {
    expenseCategoryIds.push((await saveExpenseCategory(owner, { id: createId(owner.platform), name })).id);
  }
  await updateCurrency(owner, { id: 'IQD', decimals: 0, exchangeRate: IDENTITY_RATE, cashIncrement: '250' });
  if (profile.hasForeignCustomers)
    await createCurrency(owner, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1500' } });
  const parties = await seedParties(owner, random, profile, options.partyCount);
  const suppliers = parties.filter((party) => party.type === 'supplier');
  return {
    profile,
    owner,
    cashiers: [await seedUser(owner, 'حسن', 'cashier'), await seedUser(owner, 'زهراء', 'cashier')],
    clock,
    random,
    items: await seedItems(owner, random, { itemCount: options.itemCount, suppliers, groupIdByName }),
    customers: parties.filter((party) => party.type === 'customer'),
    bankAccountId: (
      await createBankAccount(owner, { id: createId(owner.platform), name: 'مصرف الرافدين', currency: 'IQD' })
    ).id,
    cashRegisterId: (await getSessionState(owner)).device.cashRegisterId,
    expenseCategoryIds,
    hasFloat: false,
    lastDate: getToday(systemClock),
    batchesByItem: new Map(),
  };
}

async function seedTrading(simulation: Simulation, { invoiceCount, dayCount, onProgress }: SeedOptions): Promise<void> {
  const countSalesBefore = (dayIndex: number): number => {
    // The sine makes some days of the week busier than others.
    const variation = dayIndex % dayCount === 0 ? 0 : 0.3 * Math.sin((2 * Math.PI * dayIndex) / 7);
    return Math.floor((invoiceCount * (dayIndex + variation)) / dayCount);
  };

  for (const dayIndexes of chunk(range(dayCount), PURCHASE_INTERVAL_DAYS)) {
    const days = dayIndexes.map((dayIndex) => ({
      dayIndex,
      date: addCalendarDays(simulation.lastDate, dayIndex + 1 - dayCount),
      sales: range(countSalesBefore(dayIndex), countSalesBefore(dayIndex + 1)).map(() => planSale(simulation)),
    }));
    const demand = new Map<SeededItem, number>(dayIndexes[0] === 0 ? simulation.items.map((item) => [item, 6]) : []);
    for (const [item, quantity] of days.flatMap((day) => day.sales.flatMap((sale) => [...sale])))
      demand.set(item, (demand.get(item) ?? 0) + quantity);

    for (const { dayIndex, date, sales } of days) {
      if (dayIndex === dayIndexes[0]) {
        simulation.clock.moveTo(date, 7);
        await seedPurchases(simulation, demand, {
          date,
          coveredThrough: addCalendarDays(date, PURCHASE_INTERVAL_DAYS),
        });
      }
      await seedShift(simulation, date, sales);
      onProgress?.((dayIndex + 1) / dayCount);
    }
  }
}

/** Builds an Arabic shop through the real services. Equal options give equal amounts. */
export async function seedShop(options: SeedOptions): Promise<void> {
  const { profile = SHOP_PROFILES.grocery } = options;
  const clock = createSimulatedClock();
  clock.moveTo(addCalendarDays(getToday(systemClock), 1 - options.dayCount), 6);
  const platform = createNodePlatform(options.dataDirectory);
  const shop = await openShop({ ...platform, clock, sql: groupCommits(platform.sql) });
  try {
    const owner = await setUpShop(shop, {
      businessName: profile.businessName,
      baseCurrency: 'IQD',
      vatRate: profile.vatRate,
      deviceCode: 'M',
      ownerName: 'أبو علي',
      pin: SEED_PIN,
      pinConfirmation: SEED_PIN,
    });
    await storeLicense(shop, {
      accountId: createId(platform),
      state: 'active',
      activatedAt: null,
      expiresAt: null,
      verifiedAt: Date.now(),
    });
    await seedTrading(await createSimulation({ ...shop, userId: owner.id }, clock, profile, options), options);
  } finally {
    await shop.database.close();
  }
}
