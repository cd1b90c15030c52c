import { describe, expect, it } from 'vitest';
import { createShopWithBatches, SIXTY_LOTS } from '../../../test/batchShopFixtures';
import { addItem, addPurchase, addSale, addUser } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import {
  getStockAlertCounts,
  listExpiringBatches,
  listShortages,
  listSlowMovingItems,
  saveNearExpiryDays,
  setLotStopped,
} from '.';

describe('alerts', () => {
  it('lists the active stocked items at or below their minimum', async () => {
    const session = await createTestSession();
    await addItem(session, { name: 'At minimum', minimumStock: '5', cost: '1', openingQuantity: '5' });
    await addItem(session, { name: 'Above minimum', minimumStock: '5', cost: '1', openingQuantity: '6' });
    await addItem(session, { name: 'Never stocked' });
    await addItem(session, { name: 'Service', isService: true });
    await addItem(session, { name: 'Inactive', isActive: false });

    const { rows } = await listShortages(session, {});

    expect(rows.map((row) => row.itemName)).toEqual(['At minimum', 'Never stocked']);
  });

  it('lists an item whose whole stock has expired as short', async () => {
    const { session } = await createShopWithBatches([{ expiryDate: '2027-04-15' }]);
    session.platform.clock.setLocalTime('2027-04-16T09:00');

    expect((await listShortages(session, {})).rows).toMatchObject([
      { quantityThousandths: 0, unsellableThousandths: 10_000 },
    ]);
    expect(await getStockAlertCounts(session)).toMatchObject({ shortages: 1 });
  });

  it('lists an item whose only lot is stopped as short', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    await setLotStopped(session, { itemId, lotNumber: 'A', isStopped: true });

    expect((await listShortages(session, {})).rows).toMatchObject([{ quantityThousandths: 0 }]);
  });

  it('lists an item once if its expired stock is below its minimum', async () => {
    const session = await createTestSession();
    await addItem(session, { minimumStock: '5', cost: '1', openingQuantity: '3', openingExpiryDate: '2027-04-14' });

    expect((await listShortages(session, {})).rows).toMatchObject([{ quantityThousandths: 0 }]);
  });

  it('counts a batch as near expiry from 30 days before its date through that date', async () => {
    const dates = ['2027-04-14', '2027-04-15', '2027-05-15', '2027-05-16'];
    const { session } = await createShopWithBatches([{}, ...dates.map((expiryDate) => ({ expiryDate }))]);

    expect(await getStockAlertCounts(await addUser(session, 'cashier'))).toEqual({
      shortages: 0,
      nearExpiry: 2,
      expired: 1,
    });
  });

  it('applies a changed near-expiry period', async () => {
    const { session } = await createShopWithBatches([{ expiryDate: '2027-06-30' }]);

    await saveNearExpiryDays(session, { nearExpiryDays: '٩٠' });

    expect(await getStockAlertCounts(session)).toMatchObject({ nearExpiry: 1 });
  });

  it.each(['0', '1.5', '731'])('refuses a near-expiry period of %s days', async (nearExpiryDays) => {
    const saving = saveNearExpiryDays(await createTestSession(), { nearExpiryDays });

    await expect(saving).rejects.toMatchObject({ issues: [{ field: 'nearExpiryDays', code: 'invalidDayCount' }] });
  });

  it('pages batches that share an expiry date', async () => {
    const { session } = await createShopWithBatches(SIXTY_LOTS);
    const { nextCursor } = await listExpiringBatches(session, { status: 'nearExpiry' });

    const page = await listExpiringBatches(session, { status: 'nearExpiry', cursor: nextCursor });

    expect(page.rows).toHaveLength(10);
  });

  it.each([
    { date: '2027-06-13', expected: [] },
    { date: '2027-06-14', expected: [{ lastSaleDate: '2027-04-15', value: 4500 }] },
  ])('lists an item as slow-moving 60 days after its last sale: $date', async ({ date, expected }) => {
    const { session, itemId } = await createShopWithBatches([{}]);
    await addSale(session, [{ itemId, quantity: '1' }]);
    session.platform.clock.setLocalTime(`${date}T09:00`);

    expect((await listSlowMovingItems(session, {})).rows).toMatchObject(expected);
  });

  /** Water is bought on 2027-04-15, Aspirin on 2027-05-01, and neither is sold until 2027-08-01. */
  async function createIdleShop() {
    const { session, itemId } = await createShopWithBatches([{}]);
    session.platform.clock.setLocalTime('2027-05-01T09:00');
    const aspirin = await addItem(session, { name: 'Aspirin' });
    await addPurchase(session, [{ itemId: aspirin.id, quantity: '1', unitPrice: '500' }]);
    session.platform.clock.setLocalTime('2027-08-01T09:00');
    return { session, itemId };
  }

  it('does not list goods that were bought today as slow-moving', async () => {
    const { session } = await createShopWithBatches([{}]);

    expect((await listSlowMovingItems(session, {})).rows).toEqual([]);
  });

  it('does not list an item as slow-moving that was sold out until today', async () => {
    const { session, itemId } = await createShopWithBatches([{}]);
    await addSale(session, [{ itemId, quantity: '10' }]);
    session.platform.clock.setLocalTime('2027-08-01T09:00');
    await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '500' }]);

    expect((await listSlowMovingItems(session, {})).rows).toEqual([]);
  });

  it('keeps an item slow-moving after more of it is bought', async () => {
    const { session, itemId } = await createIdleShop();
    await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '500' }]);

    expect((await listSlowMovingItems(session, { searchText: 'water' })).rows).toHaveLength(1);
  });

  it('lists the longest idle item first', async () => {
    const { session } = await createIdleShop();

    expect((await listSlowMovingItems(session, {})).rows).toMatchObject([
      { itemName: 'Water' },
      { itemName: 'Aspirin' },
    ]);
  });

  it('searches slow-moving items by name', async () => {
    const { session } = await createIdleShop();

    expect((await listSlowMovingItems(session, { searchText: 'asp' })).rows).toMatchObject([{ itemName: 'Aspirin' }]);
  });

  it('continues slow-moving items after a cursor', async () => {
    const { session, itemId } = await createIdleShop();

    const { rows } = await listSlowMovingItems(session, { cursor: ['2027-04-15', itemId] });

    expect(rows).toMatchObject([{ itemName: 'Aspirin' }]);
  });

  it('hides the value of slow-moving stock without costs.view', async () => {
    const cashier = await addUser((await createIdleShop()).session, 'cashier');

    expect((await listSlowMovingItems(cashier, {})).rows).toMatchObject([{ value: null }, { value: null }]);
  });
});
