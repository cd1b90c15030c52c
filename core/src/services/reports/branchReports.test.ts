import { describe, expect, it } from 'vitest';
import { addAccountOpening, addExpense, addRecurringExpense } from '../../../test/accountFixtures';
import { assignBranch, createBranchShop, exchangeDocuments } from '../../../test/branchFixtures';
import { correctSale, editFirstLine } from '../../../test/correctionFixtures';
import {
  addBankAccount,
  addItem,
  addPurchase,
  addSale,
  addUser,
  readBatches,
  runApproved,
} from '../../../test/fixtures';
import { APRIL, readCells, readReport } from '../../../test/reportFixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addDevice } from '../../../test/secondDevice';
import { openTestShift } from '../../../test/shiftFixtures';
import { addWarehouse, buildOutboundInput } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { listDocuments } from '../documents';
import { postDueRecurringExpenses } from '../expenses';
import { createId, type Session } from '../framework';
import { getBranchCash, getHomeSummary } from '../home';
import { getSessionState } from '../startup';
import { getStockAlertCounts, postWriteOff } from '../stock';
import { assignDeviceBranch, setDefaultWarehouse } from '../warehouses';

const MAIN = { branchId: 'main' };
const CREDIT = { payments: [{ method: 'credit' as const }] };

/** The van has bought 20 Water at 600. The main branch sells 10 at 1,000, and the van sells 4 and spends 500. */
async function createTradingBranches() {
  const shop = await createBranchShop();
  const { owner, van, itemId, purchase } = shop;
  await addPurchase(van, [{ itemId, quantity: '20', unitPrice: '600' }], { ...CREDIT, partyId: purchase.party?.id });
  await exchangeDocuments(owner, van);
  const mainSale = await addSale(owner, [{ itemId, quantity: '10' }]);
  const vanSale = await addSale(van, [{ itemId, quantity: '4' }]);
  await addExpense(van, { amount: '500' });
  await exchangeDocuments(owner, van);
  return { ...shop, mainSale, vanSale, inVan: { branchId: shop.vanId } };
}

async function readNetProfit(session: Session, selection: { branchId?: string } = {}) {
  return (await readReport(session, 'profit-and-loss', selection)).headline?.amount;
}

describe('sales and profit of a branch', () => {
  it('splits the net profit between the branches', async () => {
    const { owner, inVan } = await createTradingBranches();

    expect(await readNetProfit(owner, MAIN)).toBe(4000);
    expect(await readNetProfit(owner, inVan)).toBe(1100);
    expect(await readNetProfit(owner)).toBe(5100);
    expect(await verifyLedger(owner.database)).toEqual([]);
  });

  it.each(['sales-by-day', 'sales-by-item', 'sales-by-group', 'sales-by-customer', 'sales-by-cashier'] as const)(
    'limits %s',
    async (name) => {
      const { owner, inVan } = await createTradingBranches();

      expect(await readCells(owner, name, ['netSales', 'cost'], inVan)).toEqual([
        [4000, 2400],
        [4000, 2400],
      ]);
      expect(await readCells(owner, name, ['netSales', 'cost'], MAIN)).toEqual([
        [10_000, 6000],
        [10_000, 6000],
      ]);
    },
  );

  it('limits expenses and purchases', async () => {
    const { owner, inVan } = await createTradingBranches();

    expect(await readCells(owner, 'expenses', ['amount'], inVan)).toEqual([[500], [500]]);
    expect(await readCells(owner, 'expenses', ['amount'], MAIN)).toEqual([]);
    expect(await readCells(owner, 'purchases', ['total'], inVan)).toEqual([[12_000], [12_000]]);
  });

  it("opens only the branch's documents behind a figure", async () => {
    const { owner, inVan } = await createTradingBranches();
    const { rows, branchName } = await readReport(owner, 'profit-and-loss', inVan);
    const filter = { account: 'sales', range: APRIL, ...inVan } as const;

    expect([branchName, rows[0].target]).toEqual(['Van', { kind: 'documents', filter }]);
    expect((await listDocuments(owner, filter)).rows).toMatchObject([{ number: 'B-S-1', accountAmount: 4000 }]);
  });

  it("charges a revalued cost to the sale's branch", async () => {
    const { owner, itemId, inVan } = await createTradingBranches();

    await addPurchase(owner, [{ itemId, quantity: '120', unitPrice: '800' }], { businessDate: '2027-04-01' });

    expect(await readCells(owner, 'sales-by-item', ['cost'], inVan)).toEqual([[2800], [2800]]);
    expect(await verifyLedger(owner.database)).toEqual([]);
  });

  it('keeps a sale in its branch when another branch corrects it', async () => {
    const { owner, vanSale, inVan } = await createTradingBranches();

    await correctSale(owner, vanSale.id, { editCart: editFirstLine({ quantity: '4' }) });

    expect(await readNetProfit(owner, inVan)).toBe(1100);
  });

  it('charges a write-off to the branch of its warehouse', async () => {
    const { owner, itemId, vanId, inVan } = await createTradingBranches();
    const input = { ...buildOutboundInput(owner, itemId, 1000), warehouseId: vanId, reason: 'damaged' as const };

    await runApproved(postWriteOff, owner, input);

    expect(await readNetProfit(owner, inVan)).toBe(500);
  });

  it("takes another branch's sale back into the branch that the customer came to", async () => {
    const { van, vanId, itemId, mainSale } = await createTradingBranches();

    await addReturn(van, mainSale, ['1']);

    expect(await readBatches(van, itemId, vanId)).toMatchObject([{ quantityThousandths: 17_000 }]);
  });

  it('charges a recurring bank expense to the branch that set it up, whichever device posts it', async () => {
    const { owner, van, inVan } = await createTradingBranches();
    const { id: accountId } = await addBankAccount(van);
    await addRecurringExpense(van, { accountId, amount: '300', nextDate: '2027-04-16' });
    await exchangeDocuments(owner, van);
    owner.platform.clock.setLocalTime('2027-04-16T09:00');

    await postDueRecurringExpenses(owner);

    expect(await readNetProfit(owner, inVan)).toBe(800);
  });

  it("limits Home's sales and cash", async () => {
    const { owner, inVan } = await createTradingBranches();

    expect((await getHomeSummary(owner, inVan)).today).toMatchObject({ invoiceCount: 1, baseTotal: 4000 });
    expect(await getBranchCash(owner, inVan)).toEqual([{ currency: 'IQD', amount: 3500 }]);
    expect(await getBranchCash(owner)).toEqual([{ currency: 'IQD', amount: 13_500 }]);
  });
});

describe('stock of a branch', () => {
  const COLUMNS = ['quantity', 'stockValue'] as const;

  async function readStock(session: Session, selection: Parameters<typeof readReport>[2]) {
    return (await readCells(session, 'stock-valuation', [...COLUMNS], selection))[0];
  }

  it('values the stock of each branch', async () => {
    const { owner, inVan } = await createTradingBranches();

    expect(await readStock(owner, inVan)).toEqual([16_000, 9600]);
    expect(await readStock(owner, MAIN)).toEqual([90_000, 54_000]);
  });

  it('values it on an earlier date', async () => {
    const { owner, itemId, vanId, inVan } = await createTradingBranches();
    owner.platform.clock.setLocalTime('2027-05-02T09:00');

    await addSale(owner, [{ itemId, quantity: '6' }], { warehouseId: vanId });

    expect(await readStock(owner, inVan)).toEqual([16_000, 9600]);
    expect(await readStock(owner, { ...inVan, range: { from: '2027-05-02', to: '2027-05-02' } })).toEqual([
      10_000, 6000,
    ]);
  });

  it('rounds the values so that they add up to the book value', async () => {
    const { owner, vanId } = await createBranchShop();
    const { id: itemId } = await addItem(owner, { name: 'Gum' });
    await addPurchase(owner, [{ itemId, quantity: '1', unitPrice: '100' }]);
    await addPurchase(owner, [{ itemId, quantity: '1', unitPrice: '101' }], { warehouseId: vanId });

    expect(await readStock(owner, { branchId: vanId })).toEqual([1000, 101]);
    expect((await readCells(owner, 'stock-valuation', [...COLUMNS], MAIN))[1]).toEqual([1000, 100]);
  });

  it('counts a warehouse without devices in the main branch', async () => {
    const { owner, itemId } = await createBranchShop();
    const { id: warehouseId } = await addWarehouse(owner);

    await addPurchase(owner, [{ itemId, quantity: '5', unitPrice: '600' }], { warehouseId });

    expect(await readStock(owner, MAIN)).toEqual([105_000, 63_000]);
  });

  it('lists what a branch has sold out of, but not what it never carried', async () => {
    const { van, itemId, inVan } = await createTradingBranches();
    await addItem(van, { name: 'Rice' });

    await addSale(van, [{ itemId, quantity: '16' }]);

    expect(await readCells(van, 'shortages', ['item', 'quantity'], inVan)).toEqual([['Water', 0]]);
    expect(await readCells(van, 'shortages', ['item', 'quantity'], MAIN)).toEqual([['Rice', 0]]);
    expect(await getStockAlertCounts(van, inVan)).toMatchObject({ shortages: 1 });
  });

  it("gives a branch its share of the shop's slow-moving stock", async () => {
    const { owner, inVan } = await createTradingBranches();
    owner.platform.clock.setLocalTime('2027-07-01T09:00');

    expect((await readCells(owner, 'slow-moving-stock', [...COLUMNS], inVan))[0]).toEqual([16_000, 9600]);
  });
});

describe('cash of a branch', () => {
  it('lists only its own shifts', async () => {
    const { owner, van, inVan } = await createTradingBranches();
    await openTestShift(owner, '10000');
    await openTestShift(van, '3500');
    await exchangeDocuments(owner, van);

    expect(await readCells(owner, 'shifts', ['documentNumber'], inVan)).toEqual([['B-H-1'], [undefined]]);
  });

  it('gives each branch its registers, and the main branch the banks', async () => {
    const { owner, inVan } = await createTradingBranches();
    await addAccountOpening(owner, { accountId: (await addBankAccount(owner)).id, amount: '7000' });

    expect(await readCells(owner, 'cash-and-bank', ['account', 'balance'], inVan)).toEqual([
      ['Cash register B', 3500],
      ['Total', 3500],
    ]);
    expect((await readCells(owner, 'cash-and-bank', ['balance'], MAIN)).flat()).toEqual([10_000, 7000, 17_000]);
  });
});

describe('a device that moves to another branch', () => {
  /** The van's device moves to the main branch an hour later, and sells 1 there. */
  async function createMovedDevice() {
    const shop = await createTradingBranches();
    const { owner, van, itemId } = shop;
    for (const { platform } of [owner, van]) platform.clock.advanceBy(3_600_000);
    await assignBranch(owner, van, 'main');
    await addSale(van, [{ itemId, quantity: '1' }]);
    await exchangeDocuments(owner, van);
    return shop;
  }

  it('leaves its earlier sales behind', async () => {
    const { owner, inVan } = await createMovedDevice();

    expect(await readNetProfit(owner, inVan)).toBe(1100);
    expect(await readNetProfit(owner, MAIN)).toBe(4400);
  });

  it('takes its cash along', async () => {
    const { owner, inVan } = await createMovedDevice();
    const readTotal = async (selection: { branchId: string }) =>
      (await readCells(owner, 'cash-and-bank', ['received', 'paid', 'movedWithDevice', 'balance'], selection)).at(-1);

    expect(await readTotal(inVan)).toEqual([4000, 500, -3500, 0]);
    expect(await readTotal(MAIN)).toEqual([11_000, 0, 3500, 14_500]);
  });

  it("ends the former branch's cash book", async () => {
    const { owner, inVan } = await createMovedDevice();

    expect(await readCells(owner, 'cash-book', ['document', 'balance'], inVan)).toEqual([
      ['Came with the device', 0],
      ['Sale', 4000],
      ['Expense', 3500],
      ['Left with the device', 3500],
    ]);
  });

  it('is moved only by the owner', async () => {
    const { owner, van, vanId } = await createBranchShop();
    const manager = await addUser(owner, 'manager');
    const refusal = { code: 'permissionDenied' };

    await expect(assignDeviceBranch(manager, { deviceId: van.deviceId, warehouseId: 'main' })).rejects.toMatchObject(
      refusal,
    );
    await expect(setDefaultWarehouse(manager, vanId)).rejects.toMatchObject(refusal);
  });
});

it("counts a released document in its device's first branch", async () => {
  const owner = await createTestSession();
  const { id: vanId } = await addWarehouse(owner, 'Van');
  const van = await addDevice(owner);
  const device = { ...(await getSessionState(van)).device, warehouseId: vanId };
  const expense = { ...(await addExpense(van)), id: createId(van.platform), schemaVersion: 2 };
  await owner.database.runTransaction(async (transaction) => {
    await transaction.write('master_data', [device]);
    await transaction.write('posted_documents', [expense]);
  });

  await assignDeviceBranch(owner, { deviceId: van.deviceId, warehouseId: 'main' });

  expect(await readNetProfit(owner, { branchId: vanId })).toBe(-1000);
  expect(await readNetProfit(owner, MAIN)).toBe(0);
});

describe('a shop with one branch', () => {
  it('has no branches while its devices share a warehouse', async () => {
    const owner = await createTestSession();
    await addWarehouse(owner);
    await addDevice(owner);

    expect((await getSessionState(owner)).branches).toEqual([]);
  });

  it('has no branches when its only device changes warehouse', async () => {
    const owner = await createTestSession();

    await setDefaultWarehouse(owner, (await addWarehouse(owner)).id);

    expect((await getSessionState(owner)).branches).toEqual([]);
  });
});
