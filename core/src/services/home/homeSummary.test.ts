import { expect, it } from 'vitest';
import { addItem, addSale, addUser, addVoid } from '../../../test/fixtures';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { getHomeSummary } from './homeSummary';

async function createShopWithService() {
  const session = await createTestSession();
  const item = await addItem(session, { isService: true });
  return { session, lines: [{ itemId: item.id, quantity: '1' }] };
}

it('returns the six previous days, including those without sales', async () => {
  const { session, lines } = await createShopWithService();
  await addSale(session, lines);
  session.platform.clock.setLocalTime('2027-04-21T01:15');

  const { previousDays } = await getHomeSummary(session);

  expect(previousDays.map(({ baseTotal }) => baseTotal)).toEqual([1000, 0, 0, 0, 0, 0]);
});

it('omits a voided sale', async () => {
  const { session, lines } = await createShopWithService();
  await addSale(session, lines);
  await addVoid(session, (await addSale(session, lines)).id);

  expect((await getHomeSummary(session)).today).toEqual({ date: '2027-04-15', invoiceCount: 1, baseTotal: 1000 });
});

/** The owner and a cashier have each made one sale of 1,000. */
async function createShopWithTwoSellers() {
  const { session: owner, lines } = await createShopWithService();
  const cashier = await addUser(owner, 'cashier');
  await addSale(owner, lines);
  await openTestShift(cashier, '1000');
  await addSale(cashier, lines);
  return { owner, cashier };
}

it('gives a cashier only their own sales', async () => {
  const { cashier } = await createShopWithTwoSellers();

  expect((await getHomeSummary(cashier)).today.baseTotal).toBe(1000);
});

it("gives the owner every user's sales", async () => {
  const { owner } = await createShopWithTwoSellers();

  expect((await getHomeSummary(owner)).today.baseTotal).toBe(2000);
});
