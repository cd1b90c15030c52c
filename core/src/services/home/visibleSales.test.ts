import { expect, it } from 'vitest';
import { addItem, addSale, addUser } from '../../../test/fixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { getOwnVisibleSales } from './visibleSales';

it("excludes a cashier's closed shift", async () => {
  const owner = await createTestSession();
  const { id: itemId } = await addItem(owner, { cost: '600', openingQuantity: '10' });
  const cashier = await addUser(owner, 'cashier');
  const firstShift = await openTestShift(cashier);
  await addSale(cashier, [{ itemId, quantity: '1' }]);
  await closeTestShift(cashier, firstShift.id, '1000');
  await openTestShift(cashier, '1000');
  await addSale(cashier, [{ itemId, quantity: '2' }]);

  expect(await getOwnVisibleSales(cashier)).toMatchObject({ invoiceCount: 1, baseTotal: 2000 });
});
