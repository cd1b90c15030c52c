import { range, sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { addExpense } from '../../../test/accountFixtures';
import { addItem, addSale, addVoid } from '../../../test/fixtures';
import { readReport } from '../../../test/reportFixtures';
import { addReturn } from '../../../test/returnFixtures';
import { createTestSession } from '../../../test/testShop';
import { listDocuments } from '../documents';
import { collectPages } from './reportRows';

/** A shop with 10% VAT on Soap, and none on Bread. Each costs 1,000. */
async function createShop() {
  const owner = await createTestSession({ vatRate: '10' });
  const soap = { itemId: (await addItem(owner, { name: 'Soap', isService: true })).id, quantity: '1' };
  const breadItem = await addItem(owner, { name: 'Bread', isService: true, taxClass: 'zeroRated' });
  return { owner, soap, bread: { itemId: breadItem.id, quantity: '1' } };
}

/** The number and amount of each document that the tax report's row opens. */
async function openRow(owner, rowId: string) {
  const { target } = (await readReport(owner, 'tax')).rows.find(({ id }) => id === rowId);
  const rows = await collectPages((cursor) => listDocuments(owner, { ...target.filter, cursor }));
  return rows.map(({ number, accountAmount }) => [number, accountAmount]);
}

it('opens only the documents with a zero-rated line, at that amount', async () => {
  const { owner, soap, bread } = await createShop();
  await addSale(owner, [soap]);
  const mixedSale = await addSale(owner, [{ ...bread, quantity: '3' }, soap], { businessDate: '2027-04-02' });
  await addReturn(owner, mixedSale, ['1']);
  await addVoid(owner, (await addSale(owner, [bread])).id);

  expect(await openRow(owner, 'output:zeroRated:0')).toEqual([
    ['M-R-1', -1000],
    ['M-S-2', 3000],
  ]);
});

it('opens only the documents of one rate, at their VAT', async () => {
  const { owner } = await createShop();
  await addExpense(owner, { amount: '1100', vatRate: '10' });
  await addExpense(owner, { amount: '1050', vatRate: '5' });

  expect(await openRow(owner, 'input:standard:5')).toEqual([['M-E-2', 50]]);
});

it('adds up to the row over several pages and days', async () => {
  const { owner, bread } = await createShop();
  for (const index of range(60)) await addSale(owner, [bread], { businessDate: index < 5 ? '2027-04-01' : null });

  expect(sumBy(await openRow(owner, 'output:zeroRated:0'), ([, amount]) => amount)).toBe(60_000);
});
