import { describe, expect, it } from 'vitest';
import { addExpense, addExpenseCategory } from '../../../test/accountFixtures';
import { addItem, addSale } from '../../../test/fixtures';
import { createTradingShop, readCells, readReport } from '../../../test/reportFixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { ALL_DATES } from '../../domain';

describe('profit and loss', () => {
  it('is net of VAT, returns and voided sales', async () => {
    const { owner } = await createTradingShop();

    expect(await readCells(owner, 'profit-and-loss', ['line', 'amount'])).toEqual([
      ['Sales', 35_000],
      ['Returns', -5_000],
      ['Cost of goods sold', -18_000],
      ['Gross profit', 12_000],
      ['Expenses', 0],
      ['Other income', 0],
      ['Stock losses', 0],
      ['Exchange differences', 0],
      ['Cash over and short', 0],
      ['Rounding', 0],
      ['Settlement discounts', 0],
      ['Net profit', 12_000],
    ]);
  });

  it('gives a cash shortage its own line', async () => {
    const owner = await createTestSession();
    await closeTestShift(owner, (await openTestShift(owner, '1000')).id, '750');

    expect(
      (await readCells(owner, 'profit-and-loss', ['line', 'amount'])).filter(([, amount]) => amount !== 0),
    ).toEqual([
      ['Cash over and short', -250],
      ['Net profit', -250],
    ]);
  });

  it('has the change on the previous period as its headline', async () => {
    const { owner } = await createTradingShop();
    owner.platform.clock.setLocalTime('2027-05-01T09:00');

    expect((await readReport(owner, 'profit-and-loss')).headline).toEqual({
      label: 'Net profit',
      amount: 12_000,
      change: { percentTenths: 2_000, previousPeriodName: 'March', isFavorable: true },
    });
  });

  it('compares a month in progress with as many days of the month before', async () => {
    const { owner, water } = await createTradingShop();
    for (const date of ['2027-04-21', '2027-05-20']) {
      owner.platform.clock.setLocalTime(`${date}T09:00`);
      await addSale(owner, [{ itemId: water.id, quantity: '15' }]);
    }

    const { headline } = await readReport(owner, 'profit-and-loss', {
      range: { from: '2027-05-01', to: '2027-05-31' },
    });

    expect(headline.change).toEqual({
      percentTenths: -500,
      previousPeriodName: 'same days of April',
      isFavorable: false,
    });
  });

  it('charts six periods', async () => {
    const { owner } = await createTradingShop();

    const { chart } = await readReport(owner, 'profit-and-loss');

    expect(chart.map(({ label, amount }) => `${label} ${amount}`)).toEqual([
      'Nov 0',
      'Dec 0',
      'Jan 0',
      'Feb 0',
      'Mar 4000',
      'Apr 12000',
    ]);
  });

  it('compares each line with the previous period', async () => {
    const { owner } = await createTradingShop();

    const cells = await readCells(owner, 'profit-and-loss', ['line', 'previous', 'changePercent'], {
      includesComparison: true,
    });

    expect(cells.slice(0, 4)).toEqual([
      ['Sales', 10_000, 2_500],
      ['Returns', 0, undefined],
      ['Cost of goods sold', -6_000, 2_000],
      ['Gross profit', 4_000, 2_000],
    ]);
  });

  it('covers all dates without a comparison', async () => {
    const { owner } = await createTradingShop();

    expect((await readReport(owner, 'profit-and-loss', { range: ALL_DATES })).headline).toEqual({
      label: 'Net profit',
      amount: 16_000,
    });
  });
});

it('lists the opening balance, change and closing balance of each account in the trial balance', async () => {
  const { owner } = await createTradingShop();

  expect(
    await readCells(owner, 'trial-balance', ['account', 'openingBalance', 'netChange', 'debit', 'credit']),
  ).toEqual([
    ['Cash registers', -22_000, 22_000, 0, 0],
    ['Receivables', 0, 11_000, 11_000, 0],
    ['Inventory', 84_000, -18_000, 66_000, 0],
    ['Input VAT', 9_000, 0, 9_000, 0],
    ['Payables', -66_000, 0, 0, 66_000],
    ['Output VAT', -1_000, -3_000, 0, 4_000],
    ['Sales', -10_000, -35_000, 0, 45_000],
    ['Returns', 0, 5_000, 5_000, 0],
    ['Cost of goods sold', 6_000, 18_000, 24_000, 0],
    ['Total', 0, 0, 115_000, 115_000],
  ]);
});

it("shows earlier fiscal years' profit as retained earnings in the balance sheet", async () => {
  const { owner, water } = await createTradingShop();
  owner.platform.clock.setLocalTime('2028-01-01T01:15');
  await addSale(owner, [{ itemId: water.id, quantity: '10' }]);

  expect(
    await readCells(owner, 'balance-sheet', ['line', 'amount'], { range: { from: '2028-01-01', to: '2028-01-01' } }),
  ).toEqual([
    ['Assets', undefined],
    ['Cash registers', 11_000],
    ['Receivables', 11_000],
    ['Inventory', 60_000],
    ['Input VAT', 9_000],
    ['Total assets', 91_000],
    ['Liabilities', undefined],
    ['Payables', 66_000],
    ['Output VAT', 5_000],
    ['Total liabilities', 71_000],
    ['Equity', undefined],
    ['Retained earnings', 16_000],
    ['Profit for the year', 4_000],
    ['Total equity', 20_000],
    ['Liabilities and equity', 91_000],
  ]);
});

it('gives the share of each expense category', async () => {
  const owner = await createTestSession();
  await addExpense(owner, { amount: '1000' });
  await addExpense(owner, { amount: '3000', categoryId: (await addExpenseCategory(owner, 'Rent')).id });

  expect(await readCells(owner, 'expenses', ['category', 'amount', 'share'])).toEqual([
    ['Rent', 3_000, 750],
    ['No category', 1_000, 250],
    ['Total', 4_000, undefined],
  ]);
});

describe('VAT', () => {
  const range = { from: '2027-03-01', to: '2027-04-30' };

  it('is output VAT less input VAT, by rate', async () => {
    const { owner } = await createTradingShop();

    expect(await readCells(owner, 'tax', ['line', 'taxableAmount', 'vat'], { range })).toEqual([
      ['Sales and income', undefined, undefined],
      ['Standard rate 10%', 40_000, 4_000],
      ['VAT collected', 40_000, 4_000],
      ['Purchases and expenses', undefined, undefined],
      ['Standard rate 10%', 90_000, 9_000],
      ['VAT paid', 90_000, 9_000],
      ['VAT to reclaim', undefined, 5_000],
    ]);
  });

  it('is split by month', async () => {
    const { owner } = await createTradingShop();

    expect(
      await readCells(owner, 'tax-by-month', ['month', 'outputVat', 'inputVat', 'vatDue', 'status'], { range }),
    ).toEqual([
      ['March 2027', 1_000, 9_000, -8_000, 'VAT to reclaim'],
      ['April 2027', 3_000, 0, 3_000, 'VAT due'],
      ['Total', 4_000, 9_000, -5_000, 'VAT to reclaim'],
    ]);
  });
});

it('heads reclaimable VAT with its own name and a positive amount', async () => {
  const { owner } = await createTradingShop();

  const { headline } = await readReport(owner, 'tax', { range: { from: '2027-03-01', to: '2027-03-31' } });

  expect(headline).toEqual({ label: 'VAT to reclaim', amount: 8_000 });
});

it('labels each quarter of a chart with its year', async () => {
  const { chart } = await readReport(await createTestSession(), 'tax', {
    range: { from: '2027-04-01', to: '2027-06-30' },
  });

  expect(chart.map(({ label, caption }) => `${label} ${caption}`)).toEqual([
    'Q1 2026',
    'Q2 2026',
    'Q3 2026',
    'Q4 2026',
    'Q1 2027',
    'Q2 2027',
  ]);
});

it("starts January's trial balance with last year's profit as retained earnings", async () => {
  const owner = await createTestSession();
  const { id: itemId } = await addItem(owner, { isService: true });
  await addSale(owner, [{ itemId, quantity: '9' }], { businessDate: '2026-12-20' });
  await addExpense(owner, { amount: '2000', businessDate: '2026-12-21' });
  await addSale(owner, [{ itemId, quantity: '1' }], { businessDate: '2027-01-05' });

  const range = { from: '2027-01-01', to: '2027-01-31' };

  expect(await readCells(owner, 'trial-balance', ['account', 'openingBalance', 'debit', 'credit'], { range })).toEqual([
    ['Cash registers', 7_000, 8_000, 0],
    ['Retained earnings', -7_000, 0, 7_000],
    ['Sales', 0, 0, 1_000],
    ['Total', 0, 8_000, 8_000],
  ]);
});
