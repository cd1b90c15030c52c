import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { addBankAccount, addCurrency, addItem, addSale, addUser } from '../../../test/fixtures';
import { createTradingShop, readCells } from '../../../test/reportFixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';

/** Sixty cash sales of 1,000, which is more than a page, and then one by bank. */
async function createShopWithTwoPagesOfSales() {
  const owner = await createTestSession();
  const lines = [{ itemId: (await addItem(owner, { isService: true })).id, quantity: '1' }];
  await Promise.all(range(60).map(() => addSale(owner, lines)));
  await addSale(owner, lines, { payments: [{ method: 'bank', accountId: (await addBankAccount(owner)).id }] });
  return owner;
}

it('summarizes each currency of a cash register on its own row', async () => {
  const { owner, water } = await createTradingShop();
  await addCurrency(owner);
  await addSale(owner, [{ itemId: water.id, quantity: '1', unitPrice: '10' }], { currency: 'USD' });

  expect(
    await readCells(owner, 'cash-and-bank', ['account', 'currency', 'openingBalance', 'received', 'paid', 'balance']),
  ).toEqual([
    ['Cash register M', 'IQD', -22_000, 22_000, 0, 0],
    ['Cash register M', 'USD', 0, 1_100, 0, 1_100],
    ['Total', 'IQD', -22_000, 22_000, 0, 0],
    ['Total', 'USD', 0, 1_100, 0, 1_100],
  ]);
});

it('excludes later entries from the cash book of an earlier period', async () => {
  const { owner } = await createTradingShop();

  expect(
    await readCells(owner, 'cash-book', ['document', 'received', 'paid', 'balance'], {
      range: { from: '2027-03-01', to: '2027-03-31' },
    }),
  ).toEqual([
    ['Previous balance', undefined, undefined, 0],
    ['Purchase', 0, 33_000, -33_000],
    ['Sale', 11_000, 0, -22_000],
    ['Closing balance', undefined, undefined, -22_000],
  ]);
});

it('carries the running balance across pages', async () => {
  const owner = await createShopWithTwoPagesOfSales();

  expect((await readCells(owner, 'cash-book', ['account', 'document', 'balance'])).slice(60, 62)).toEqual([
    ['Cash register M', 'Sale', 60_000],
    ['Cash register M', 'Closing balance', 60_000],
  ]);
});

it('restarts the running balance for the next account', async () => {
  const owner = await createShopWithTwoPagesOfSales();

  expect((await readCells(owner, 'cash-book', ['account', 'document', 'balance'])).slice(62)).toEqual([
    ['Rafidain', 'Previous balance', 0],
    ['Rafidain', 'Sale', 1_000],
    ['Rafidain', 'Closing balance', 1_000],
  ]);
});

it('lists each journal line once across pages', async () => {
  expect(await readCells(await createShopWithTwoPagesOfSales(), 'journal', ['account'])).toHaveLength(122);
});

it('finds journal lines by document number', async () => {
  const { owner } = await createTradingShop();

  expect(
    await readCells(owner, 'journal', ['account', 'subledger', 'debit', 'credit'], { searchText: 'm-s-٣' }),
  ).toEqual([
    ['Cost of goods sold', undefined, 9_000, 0],
    ['Inventory', undefined, 0, 9_000],
    ['Output VAT', undefined, 0, 1_500],
    ['Receivables', 'Ali', 16_500, 0],
    ['Sales', undefined, 0, 15_000],
  ]);
});

it('does not search the documents that the user may not see', async () => {
  const { owner } = await createTradingShop();
  const cashier = await addUser(owner, 'cashier', { permissions: ['reports.view'] });

  expect(await readCells(owner, 'cash-book', ['received'], { searchText: 'M-S' })).toEqual([[22_000]]);
  expect(await readCells(cashier, 'cash-book', ['received'], { searchText: 'M-S' })).toEqual([]);
});

it('omits a currency that the register did not hold during a shift', async () => {
  const owner = await createTestSession();
  await addCurrency(owner);
  await closeTestShift(owner, (await openTestShift(owner, '50')).id, '50');

  expect(await readCells(owner, 'shifts', ['status', 'currency'])).toEqual([
    ['Closed', 'IQD'],
    [undefined, 'IQD'],
  ]);
});

it('lists the sales and the closing difference of each shift', async () => {
  const owner = await createTestSession();
  const item = await addItem(owner, { isService: true, retailPrice: '200' });
  const shift = await openTestShift(owner, '50');
  await addSale(owner, [{ itemId: item.id, quantity: '1' }]);
  await closeTestShift(owner, shift.id, '245');
  await openTestShift(owner, '245');

  expect(await readCells(owner, 'shifts', ['status', 'float', 'sales', 'difference'])).toEqual([
    ['Open', 245, undefined, undefined],
    ['Closed', 50, 200, -5],
    [undefined, undefined, 200, -5],
  ]);
});
