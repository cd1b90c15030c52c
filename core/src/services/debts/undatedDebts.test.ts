import { expect, it } from 'vitest';
import { addDebtParty } from '../../../test/debtFixtures';
import { createTestSession } from '../../../test/testShop';
import { listInvoices } from '../invoices';
import { getDebtTotals, loadPastAging } from '.';

/** On 15 April 2027, Ali owes 5,000 from 1 February without a due date, and 2,000 that was due on 1 April. */
async function createShop() {
  const shop = await addDebtParty(await createTestSession());
  await shop.addCreditSale('5000', { businessDate: '2027-02-01' });
  await shop.addCreditSale('2000', { businessDate: '2027-03-01', dueDate: '2027-04-01' });
  return shop;
}

it('lists only the invoice with a due date as overdue', async () => {
  const { session } = await createShop();

  expect((await listInvoices(session, { status: 'overdue' })).rows).toMatchObject([{ number: 'M-S-2' }]);
});

it('leaves a debt without a due date out of the overdue total', async () => {
  const { session } = await createShop();

  expect(await getDebtTotals(session, 'in')).toEqual([{ currency: 'IQD', amount: 7000, overdue: 2000 }]);
});

it('keeps the overdue total when the undated debt is partly paid', async () => {
  const { session, addReceipt } = await createShop();

  await addReceipt('4000');

  expect(await getDebtTotals(session, 'in')).toEqual([{ currency: 'IQD', amount: 3000, overdue: 2000 }]);
});

it("ages a debt without a due date from its invoice's date", async () => {
  const { readAging } = await createShop();

  expect(await readAging()).toMatchObject([{ overdue: 2000, buckets: { days0To30: 2000, days61To90: 5000 } }]);
});

it('was not overdue on an earlier date either', async () => {
  const { session } = await createShop();

  expect(await loadPastAging(session.database.reader, '2027-03-15')).toMatchObject([{ balance: 7000, overdue: 0 }]);
});

it('does not make an opening debt without a date overdue the next day', async () => {
  const { session, addOpeningBalance } = await addDebtParty(await createTestSession());
  await addOpeningBalance('5000');

  session.platform.clock.setLocalTime('2027-04-16T09:00');

  expect(await getDebtTotals(session, 'in')).toEqual([{ currency: 'IQD', amount: 5000, overdue: 0 }]);
});
