import { expect, it } from 'vitest';
import { addItem, addSale, addUser, buildSaleInput, readAccountTotals } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { postSale } from '../sales';

async function createShopWithService() {
  const session = await createTestSession();
  const item = await addItem(session, { isService: true });
  return { session, lines: [{ itemId: item.id, quantity: '1' }] };
}

it('posts once when the same input is submitted twice at the same time', async () => {
  const { session, lines } = await createShopWithService();
  const input = buildSaleInput(session, lines);

  await Promise.all([postSale(session, input), postSale(session, input)]);

  expect((await readAccountTotals(session)).sales).toBe(-1000);
});

it('leaves no gap in the numbers after a refusal', async () => {
  const { session, lines } = await createShopWithService();
  await addSale(session, lines);
  await expect(addSale(session, lines, { businessDate: '2027-04-16' })).rejects.toMatchObject({ code: 'futureDate' });

  expect((await addSale(session, lines)).number).toBe('M-S-2');
});

it('dates a sale at 01:15 on 1 January in UTC+3 in the new year', async () => {
  const { session, lines } = await createShopWithService();
  session.platform.clock.setLocalTime('2028-01-01T01:15');

  expect((await addSale(session, lines)).businessDate).toBe('2028-01-01');
});

it('keeps the hybrid logical clock increasing when the device clock moves back', async () => {
  const { session, lines } = await createShopWithService();
  const firstSale = await addSale(session, lines);
  session.platform.clock.advanceBy(-3_600_000);

  expect((await addSale(session, lines)).hlc).toBeGreaterThan(firstSale.hlc);
});

it('refuses a deactivated user', async () => {
  const { session, lines } = await createShopWithService();
  const manager = await addUser(session, 'manager', { isActive: false });

  await expect(addSale(manager, lines)).rejects.toMatchObject({ code: 'permissionDenied' });
});
