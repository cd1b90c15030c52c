import { beforeEach, expect, it } from 'vitest';
import { buildCart } from '../../../test/cartFixtures';
import { addItem, addSale, addUser } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { toStoredCart } from '../../domain/sales';
import { checkShiftRequired, restoreCart } from './cartQueries';
import { holdSale, listHeldSales, removeHeldSale } from './heldSales';

let session;
let storedCart;

beforeEach(async () => {
  session = await createTestSession();
  storedCart = toStoredCart(buildCart({ item: await addItem(session, { cost: '600' }), quantity: '2' }));
});

it('does not restore a cart that was posted', async () => {
  await addSale(session, storedCart.lines, { id: storedCart.id });

  expect(await restoreCart(session, storedCart)).toBeNull();
});

it('does not restore a cart that was held', async () => {
  await holdSale(session, storedCart);

  expect(await restoreCart(session, storedCart)).toBeNull();
});

it('lists a held sale for a cashier without its costs', async () => {
  await holdSale(session, storedCart);

  expect(await listHeldSales(await addUser(session, 'cashier'))).toMatchObject([
    { userName: 'Omar', cart: { lines: [{ quantity: '2', item: { name: 'Water', cost: null } }] } },
  ]);
});

it('does not list a held sale that was posted', async () => {
  await holdSale(session, storedCart);
  await addSale(session, storedCart.lines, { id: storedCart.id });

  expect(await listHeldSales(session)).toEqual([]);
});

it('holds a resumed sale again', async () => {
  await holdSale(session, storedCart);
  await removeHeldSale(session, storedCart.id);

  await holdSale(session, storedCart);

  expect(await listHeldSales(session)).toHaveLength(1);
});

it('gives a held sale no number', async () => {
  await holdSale(session, storedCart);

  expect((await addSale(session, storedCart.lines)).number).toBe('M-S-1');
});

it('requires a shift of a cashier who has none', async () => {
  expect(await checkShiftRequired(await addUser(session, 'cashier'))).toBe(true);
});

it('requires no shift of the owner', async () => {
  expect(await checkShiftRequired(session)).toBe(false);
});
