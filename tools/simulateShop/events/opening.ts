import { OWNER_BOX_ID } from '@retail/core/domain';
import { createBankAccount, postAccountOpening, postOwnerBoxEntry } from '@retail/core/services/accounts';
import { createCurrency, updateCurrency } from '@retail/core/services/currencies';
import { postOpeningBalance } from '@retail/core/services/debts';
import { saveItem, type ItemInput } from '@retail/core/services/items';
import { saveParty } from '@retail/core/services/parties';
import { saveShopSettings } from '@retail/core/services/settings';
import { saveWarehouse } from '@retail/core/services/warehouses';
import { addVan } from '../devices/changeFiles';
import { syncAndReview } from '../devices/review';
import { openingStockForm } from '../forms/openingStockForm';
import { addDays } from '../model/arithmetic';
import { DOLLAR, MAIN_WAREHOUSE, PARTIES, STOREROOM, type Item, type Party } from '../model/catalog';
import { getBankId } from '../model/invoices';
import type { MoneyMove } from '../model/transaction';
import { createClerk, createDocumentId, getAccountId, runCommand, typeAmount, typeDollarRate } from '../staff/clerks';
import type { Clerk, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import { createLot, pickUnitCost } from './purchases';
import { enterLease } from './rent';
import { recordEnteredTransaction } from './shopEvent';

async function enterSettings(clerk: Clerk): Promise<void> {
  const { simulation } = clerk;
  const { currency, decimals, cashIncrement, vatPercent, pricesIncludeVat } = simulation.shop.settings;
  const exchangeRate = typeDollarRate(simulation, simulation.shop.today);
  await runCommand(clerk, saveShopSettings, {
    businessName: 'Al Noor',
    vatRate: String(vatPercent),
    pricesIncludeVat,
    lockTimeoutMinutes: '5',
  });
  const increment = typeAmount(simulation, cashIncrement);
  await runCommand(clerk, updateCurrency, { id: currency, decimals, exchangeRate, cashIncrement: increment });
  await runCommand(clerk, createCurrency, { id: DOLLAR, decimals: 2, exchangeRate });
  await runCommand(clerk, saveWarehouse, { id: STOREROOM, name: STOREROOM });
}

async function enterOpeningMoney(clerk: Clerk, move: MoneyMove): Promise<void> {
  const { simulation } = clerk;
  const { accountId, currency, amount } = move;
  const amounts = { ownerFunding: simulation.shop.getValue(amount, currency) };
  recordEnteredTransaction(simulation, 'opening money', { moneyMoves: [move], amounts });
  await runCommand(clerk, postAccountOpening, {
    id: createDocumentId(clerk),
    accountId: getAccountId(simulation, accountId),
    currency,
    amount: typeAmount(simulation, amount, currency),
  });
}

async function enterAccounts(clerk: Clerk, currency: string, amount: number): Promise<void> {
  const bankId = getBankId(currency);
  await runCommand(clerk, createBankAccount, { id: bankId, name: bankId, currency });
  await enterOpeningMoney(clerk, { accountId: bankId, currency, amount });
  for (const device of clerk.simulation.devices)
    await enterOpeningMoney(createClerk(clerk.simulation, device, clerk.user), {
      accountId: device.drawerId,
      currency,
      amount,
    });
  const savings = { id: createDocumentId(clerk), accountId: OWNER_BOX_ID, currency, amount: '10000000' };
  await runCommand(clerk, postOwnerBoxEntry, { ...savings, kind: 'opening' });
}

function typeItem(simulation: Simulation, item: Item): ItemInput {
  return {
    id: item.id,
    name: item.id,
    baseUnitName: item.isWeighed ? 'kg' : 'piece',
    retailPrice: typeAmount(simulation, item.retailPrice),
    wholesalePrice: typeAmount(simulation, item.wholesalePrice),
    otherUnits: [{ id: 'pack', name: 'pack', factor: String(item.packSize) }],
    taxClass: item.isTaxed ? 'standard' : 'zeroRated',
    isService: item.tracking === 'service',
  };
}

async function enterItem(clerk: Clerk, item: Item): Promise<void> {
  const { simulation, device } = clerk;
  const { random, shop } = simulation;
  await runCommand(clerk, saveItem, typeItem(simulation, item));
  if (item.tracking === 'service' || random.nextBoolean(0.3)) return;

  const quantity = random.nextInteger(3, 15);
  const unitCost = pickUnitCost(simulation, item);
  const stock = { itemId: item.id, lot: createLot(simulation, item), quantityThousandths: quantity * 1000 };
  const cause = { kind: 'opening', cost: quantity * unitCost } as const;
  const transaction = shop.recordTransaction({ stockMoves: [{ ...stock, warehouseId: MAIN_WAREHOUSE, cause }] });
  await submitPaper(simulation, device, openingStockForm, { ...stock, unitCost }, transaction);
}

async function enterParty(clerk: Clerk, { id: partyId, role, paysWholesale, paymentTermDays }: Party): Promise<void> {
  const { simulation } = clerk;
  const { random, shop } = simulation;
  const currency = shop.getPartyCurrency(partyId);
  await runCommand(clerk, saveParty, {
    id: partyId,
    name: partyId,
    type: role,
    currency,
    priceTier: paysWholesale ? 'wholesale' : 'retail',
    paymentTermDays: paymentTermDays?.toString(),
  });
  if (random.nextBoolean(0.6)) return;

  const amount = random.nextInteger(1, 40) * 250;
  const debt = { partyId, currency, amount: role === 'customer' ? amount : -amount };
  const dueDate = addDays(shop.today, -random.nextInteger(0, 100));
  const amounts = { ownerFunding: shop.getValue(debt.amount, currency) };
  recordEnteredTransaction(simulation, 'opening debt', { debtChanges: [{ ...debt, dueDate }], amounts }, dueDate);
  await runCommand(clerk, postOpeningBalance, {
    id: createDocumentId(clerk),
    partyId,
    direction: role === 'customer' ? 'in' : 'out',
    amount: typeAmount(simulation, amount, currency),
    originalDate: dueDate,
  });
}

/** The owner's first hour with the app. */
export async function openShopBooks(clerk: Clerk): Promise<void> {
  const { shop } = clerk.simulation;
  await enterSettings(clerk);
  await syncAndReview(clerk.simulation);
  await enterAccounts(clerk, shop.settings.currency, 120_000);
  await enterAccounts(clerk, DOLLAR, 15_000);
  for (const item of shop.items) await enterItem(clerk, item);
  for (const party of PARTIES) await enterParty(clerk, party);
  await enterLease(clerk);
  await addVan(clerk.simulation);
  await syncAndReview(clerk.simulation);
}
