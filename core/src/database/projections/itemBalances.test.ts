import { describe, expect, it } from 'vitest';
import { addItem, addPurchase, addSale, addVoid } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';

/** Bought 10 on 1 March, with a minimum of 5. */
async function createShopWithStock() {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session, { minimumStock: '5' });
  const buy = (businessDate: string) =>
    addPurchase(session, [{ itemId, quantity: '10', unitPrice: '100' }], { businessDate });
  const sell = (quantity: string, businessDate?: string) => addSale(session, [{ itemId, quantity }], { businessDate });
  return { session, itemId, buy, sell, purchase: await buy('2027-03-01') };
}

function readShortages({ database }) {
  return database.reader.selectFrom('item_shortages').select('searchText').execute();
}

async function readLastSaleDate({ database }) {
  return (await database.reader.selectFrom('item_balances').selectAll().executeTakeFirstOrThrow()).lastSaleDate;
}

describe('item_shortages', () => {
  it('omits an item above its minimum', async () => {
    const { session, sell } = await createShopWithStock();

    await sell('4');

    expect(await readShortages(session)).toEqual([]);
  });

  it('adds an item that a sale brings to its minimum', async () => {
    const { session, sell } = await createShopWithStock();

    await sell('5');

    expect(await readShortages(session)).toEqual([{ searchText: 'water' }]);
  });

  it('adds an item whose only move is voided', async () => {
    const { session, purchase } = await createShopWithStock();

    await addVoid(session, purchase.id);

    expect(await readShortages(session)).toEqual([{ searchText: 'water' }]);
  });

  it('adds an item whose minimum is raised to its balance', async () => {
    const { session, itemId } = await createShopWithStock();

    await addItem(session, { id: itemId, minimumStock: '10' });

    expect(await readShortages(session)).toEqual([{ searchText: 'water' }]);
  });
});

describe('lastSaleDate', () => {
  it.each(['2027-03-05', '2027-03-20'])('stays after a purchase on %s', async (purchaseDate) => {
    const { session, buy, sell } = await createShopWithStock();
    await sell('1', '2027-03-10');

    await buy(purchaseDate);

    expect(await readLastSaleDate(session)).toBe('2027-03-10');
  });

  it('returns to the previous sale when the last one is voided', async () => {
    const { session, buy, sell } = await createShopWithStock();
    await sell('1', '2027-03-10');
    await buy('2027-03-15');
    const sale = await sell('1', '2027-03-20');

    await addVoid(session, sale.id);

    expect(await readLastSaleDate(session)).toBe('2027-03-10');
  });
});
