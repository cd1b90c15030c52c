import { describe, expect, it } from 'vitest';
import { addItem, addPurchase, addSale } from '../../../test/fixtures';
import { createTradingShop, readCells, readReport } from '../../../test/reportFixtures';
import { addReturn } from '../../../test/returnFixtures';
import { ALL_DATES } from '../../domain';
import { listDocuments } from '../documents';
import { deleteItemGroup } from '../items';

const SALES_REPORTS = [
  'sales-by-day',
  'sales-by-item',
  'sales-by-group',
  'sales-by-customer',
  'sales-by-cashier',
] as const;

describe('sales', () => {
  it('shows the quantity, profit and margin of each item', async () => {
    const { owner } = await createTradingShop();

    expect(
      await readCells(owner, 'sales-by-item', ['item', 'quantity', 'netSales', 'cost', 'profit', 'margin']),
    ).toEqual([
      ['Water', 20_000, 20_000, 12_000, 8_000, 400],
      ['Rice', 2_000, 10_000, 6_000, 4_000, 400],
      ['Total', undefined, 30_000, 18_000, 12_000, 400],
    ]);
  });

  it('sums the sales without a customer in one row', async () => {
    const { owner } = await createTradingShop();

    expect(
      await readCells(owner, 'sales-by-customer', ['customer', 'invoiceCount', 'returns', 'netSales', 'profit']),
    ).toEqual([
      ['Walk-in customers', 1, 0, 20_000, 8_000],
      ['Ali', 1, 5_000, 10_000, 4_000],
      ['Total', 2, 5_000, 30_000, 12_000],
    ]);
  });

  it('drills down from the walk-in row to the sales without a customer', async () => {
    const { owner } = await createTradingShop();
    const [{ target }] = (await readReport(owner, 'sales-by-customer')).rows;

    const { rows } = await listDocuments(owner, target.filter);

    expect(rows.map((row) => row.number)).toEqual(['M-S-4', 'M-S-2']);
  });

  it("drills down from an item to the period's invoices that contain it", async () => {
    const { owner, rice } = await createTradingShop();
    const { target } = (await readReport(owner, 'sales-by-item')).rows.find(({ id }) => id === rice.id);

    const { rows } = await listDocuments(owner, target.filter);

    expect(rows.map((row) => row.number)).toEqual(['M-R-1', 'M-S-3']);
  });

  it('limits the items to one group', async () => {
    const { owner, drinks } = await createTradingShop();

    expect(await readCells(owner, 'sales-by-item', ['item', 'profit'], { groupId: drinks.id })).toEqual([
      ['Water', 8_000],
      ['Total', 8_000],
    ]);
  });

  it("adds a deleted group's sales to the row without a group", async () => {
    const { owner, drinks } = await createTradingShop();
    await deleteItemGroup(owner, drinks.id);

    expect(await readCells(owner, 'sales-by-group', ['netSales'])).toEqual([[30_000], [30_000]]);
  });

  it("lists a deleted group's items as ungrouped", async () => {
    const { owner, drinks } = await createTradingShop();
    await deleteItemGroup(owner, drinks.id);

    expect(await readCells(owner, 'sales-by-item', ['item'], { groupId: '' })).toEqual([
      ['Water'],
      ['Rice'],
      ['Total'],
    ]);
  });

  it('keeps an item that sold only in the previous period in the comparison', async () => {
    const { owner, water } = await createTradingShop();
    owner.platform.clock.setLocalTime('2027-05-20T09:00');
    await addSale(owner, [{ itemId: water.id, quantity: '5' }]);
    const request = { range: { from: '2027-05-01', to: '2027-05-31' }, includesComparison: true };

    expect(await readCells(owner, 'sales-by-item', ['item', 'netSales', 'previous', 'changePercent'], request)).toEqual(
      [
        ['Water', 5_000, 20_000, -750],
        ['Rice', 0, 10_000, -1_000],
        ['Total', 5_000, 30_000, -833],
      ],
    );
  });

  it.each(SALES_REPORTS)('totals %s to the gross profit, including a cost that belongs to no sale', async (name) => {
    const { owner } = await createTradingShop();
    const oil = await addItem(owner, { name: 'Oil' });
    await addPurchase(owner, [{ itemId: oil.id, quantity: '1', unitPrice: '100' }]);
    const purchase = await addPurchase(owner, [{ itemId: oil.id, quantity: '1', unitPrice: '900' }]);
    await addSale(owner, [{ itemId: oil.id, quantity: '1' }]);
    await addReturn(owner, purchase, ['1']);

    expect(await readCells(owner, 'profit-and-loss', ['line', 'amount'])).toContainEqual(['Gross profit', 12_900]);
    expect((await readCells(owner, name, ['netSales', 'profit'])).at(-1)).toEqual([31_000, 12_900]);
  });
});

it('nets returns and separates VAT in the purchases of each supplier', async () => {
  const { owner, rice } = await createTradingShop();
  await addReturn(owner, await addPurchase(owner, [{ itemId: rice.id, quantity: '2', unitPrice: '3000' }]), ['1']);

  expect(
    await readCells(owner, 'purchases', ['supplier', 'invoiceCount', 'purchases', 'returns', 'vat', 'total'], {
      range: ALL_DATES,
    }),
  ).toEqual([
    ['Baghdad Foods', 1, 60_000, 0, 6_000, 66_000],
    ['No supplier', 2, 36_000, 3_000, 3_300, 36_300],
    ['Total', 3, 96_000, 3_000, 9_300, 102_300],
  ]);
});

it.each([
  ['receivables-aging', ['Ali', 11_000, 0, 11_000]],
  ['payables-aging', ['Baghdad Foods', 0, 66_000, 66_000]],
] as const)('shows %s as positive amounts in the bucket of their age', async (name, expectedCells) => {
  const { owner } = await createTradingShop();

  expect(await readCells(owner, name, ['party', 'days0To30', 'days31To60', 'balance'])).toEqual([
    expectedCells,
    ['Total', ...expectedCells.slice(1)],
  ]);
});

it('ages debts as of the end of an earlier date', async () => {
  const { owner } = await createTradingShop();
  const range = { from: '2027-03-31', to: '2027-03-31' };

  expect(await readCells(owner, 'payables-aging', ['party', 'days0To30', 'days31To60'], { range })).toEqual([
    ['Baghdad Foods', 66_000, 0],
    ['Total', 66_000, 0],
  ]);
});

it('ages debts no further than today', async () => {
  const { owner } = await createTradingShop();

  expect((await readReport(owner, 'receivables-aging')).range.to).toBe('2027-04-15');
});

it.each([
  ['sales-by-item', { types: ['sale', 'saleReturn'] }],
  ['stock-valuation', { account: 'inventory' }],
] as const)('drills down from the total of %s to its documents', async (name, filter) => {
  const { owner } = await createTradingShop();

  expect((await readReport(owner, name)).rows.at(-1).target).toMatchObject({ kind: 'documents', filter });
});

describe('stock', () => {
  it('is valued at average cost', async () => {
    const { owner } = await createTradingShop();

    expect(await readCells(owner, 'stock-valuation', ['item', 'quantity', 'averageCost', 'stockValue'])).toEqual([
      ['Water', 70_000, 600, 42_000],
      ['Rice', 8_000, 3_000, 24_000],
      ['Total', undefined, undefined, 66_000],
    ]);
  });

  it('is valued at an earlier date', async () => {
    const { owner } = await createTradingShop();

    expect(
      await readCells(owner, 'stock-valuation', ['item', 'stockValue'], {
        range: { from: '2027-03-31', to: '2027-03-31' },
      }),
    ).toEqual([
      ['Water', 54_000],
      ['Rice', 30_000],
      ['Total', 84_000],
    ]);
  });

  it('shows how far each short item is below its minimum', async () => {
    const { owner } = await createTradingShop();
    await addItem(owner, { name: 'Oil', minimumStock: '5', cost: '100', openingQuantity: '2' });

    expect(await readCells(owner, 'shortages', ['item', 'quantity', 'shortfall'])).toEqual([['Oil', 2_000, 3_000]]);
  });

  it('values the items that have not sold for 60 days', async () => {
    const { owner, water } = await createTradingShop();
    owner.platform.clock.setLocalTime('2027-06-20T09:00');
    await addSale(owner, [{ itemId: water.id, quantity: '1' }]);

    expect(await readCells(owner, 'slow-moving-stock', ['item', 'lastSaleDate', 'stockValue'])).toEqual([
      ['Rice', '2027-04-15', 24_000],
      ['Total', undefined, 24_000],
    ]);
  });
});
