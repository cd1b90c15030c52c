import { expect, it } from 'vitest';
import { addUser } from '../../../test/fixtures';
import { createTradingShop, readReport } from '../../../test/reportFixtures';
import { createTestSession } from '../../../test/testShop';
import { REPORT_CATALOG, REPORT_NAMES } from '../../domain/reports';
import { REPORT_DEFINITIONS } from './definitions';

it.each(['profit-and-loss', 'purchases', 'stock-valuation', 'trial-balance', 'balance-sheet', 'journal'] as const)(
  'refuses %s without the permission to see costs',
  async (name) => {
    const cashier = await addUser(await createTestSession(), 'cashier', { permissions: ['reports.view'] });

    await expect(readReport(cashier, name)).rejects.toMatchObject({ code: 'permissionDenied' });
  },
);

it('omits cost and profit without the permission to see costs', async () => {
  const cashier = await addUser((await createTradingShop()).owner, 'cashier', { permissions: ['reports.view'] });

  const { columns, rows } = await readReport(cashier, 'sales-by-group');

  expect(columns.map(({ key }) => key)).toEqual(['group', 'netSales']);
  expect(rows.map(({ cells }) => cells)).toEqual([
    { group: 'Drinks', netSales: 20_000 },
    { group: 'No group', netSales: 10_000 },
    { group: 'Total', netSales: 30_000 },
  ]);
});

it('refuses a period that ends before it starts', async () => {
  const request = { range: { from: '2027-04-02', to: '2027-04-01' } };

  await expect(readReport(await createTestSession(), 'tax', request)).rejects.toMatchObject({
    issues: [{ field: 'to', code: 'periodEndTooEarly' }],
  });
});

it('defines loadPage for exactly the reports that the catalog marks as paged', () => {
  expect(REPORT_NAMES.filter((name) => REPORT_DEFINITIONS[name].loadPage)).toEqual(
    REPORT_NAMES.filter((name) => REPORT_CATALOG[name].isPaged),
  );
});
