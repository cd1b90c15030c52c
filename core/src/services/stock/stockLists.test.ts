import { describe, expect, it } from 'vitest';
import { addItem, addParty, addPurchase, addSale, addUser, addVoid, runApproved } from '../../../test/fixtures';
import { addReturn, buildUnlinkedReturnInput } from '../../../test/returnFixtures';
import { addCount, buildEntry } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { postUnlinkedSaleReturn } from '../invoices';
import { openPurchase } from '../purchases';
import { runWrite, saveMasterRecords } from '../framework';
import {
  createReorderDraft,
  getStockAlertCounts,
  listExpiringBatches,
  listReorderLines,
  listReorderSuggestions,
  listShortages,
  listSlowMovingItems,
  saveNearExpiryDays,
  searchLots,
  setLotStopped,
  traceLot,
} from '.';
import { findLotPeriod } from './lotPeriod';

async function createShopWithBatches(batches: { lotNumber?: string; expiryDate?: string }[]) {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session);
  await addPurchase(
    session,
    batches.map((batch) => ({ itemId, quantity: '10', unitPrice: '500', ...batch })),
  );
  return { session, itemId };
}

const SIXTY_LOTS = Array.from({ length: 60 }, (_, index) => ({ lotNumber: `L${index}`, expiryDate: '2027-04-20' }));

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

describe('reorder suggestions', () => {
  /** Two cartons of 12 from each of two suppliers, and 40 pieces sold. */
  async function createShopWithSuppliers() {
    const session = await createTestSession();
    const { id: itemId } = await addItem(session, { otherUnits: [{ id: 'carton', name: 'carton', factor: '12' }] });
    const line = { itemId, unitId: 'carton', quantity: '2', unitPrice: '6000' };
    await addPurchase(session, [line], { partyId: (await addParty(session, { name: 'Earlier' })).id });
    await addPurchase(session, [line], { partyId: (await addParty(session, { id: 'latest', name: 'Latest' })).id });
    await addSale(session, [{ itemId, quantity: '40' }]);
    return session;
  }

  async function createShopWithShortages(itemCount: number) {
    const session = await createTestSession();
    const item = await addItem(session, { minimumStock: '5' });
    const copies = Array.from({ length: itemCount - 1 }, (_, index) => ({ ...item, id: `item-${index}` }));
    await runWrite(session, (context) => saveMasterRecords(context, 'item', copies));
    return session;
  }

  const UNASSIGNED_ORDER = { coverageDays: 14, supplierId: null };

  it('groups an item under its last supplier', async () => {
    expect(await listReorderSuggestions(await createShopWithSuppliers(), { coverageDays: 30 })).toEqual([
      { supplierId: 'latest', supplierName: 'Latest', itemCount: 1, preview: 'Water', searchText: 'latest water' },
    ]);
  });

  it('suggests whole units of the last purchase', async () => {
    const { rows } = await listReorderLines(await createShopWithSuppliers(), {
      coverageDays: 30,
      supplierId: 'latest',
    });

    expect(rows).toMatchObject([{ deficitThousandths: 32_000, order: { unitId: 'carton', quantity: '3' } }]);
  });

  it('suggests one unit for stock that equals its minimum', async () => {
    const session = await createTestSession();
    await addItem(session, { minimumStock: '5', cost: '1', openingQuantity: '5' });

    expect((await listReorderLines(session, UNASSIGNED_ORDER)).rows).toMatchObject([{ order: { quantity: '1' } }]);
  });

  it('pages the lines of an order', async () => {
    const session = await createShopWithShortages(60);
    const { nextCursor } = await listReorderLines(session, UNASSIGNED_ORDER);

    expect((await listReorderLines(session, { ...UNASSIGNED_ORDER, cursor: nextCursor })).rows).toHaveLength(10);
  });

  it('drafts the first 2,000 lines of a longer order', async () => {
    const session = await createShopWithShortages(2001);

    await createReorderDraft(session, { ...UNASSIGNED_ORDER, id: 'draft' });

    expect((await openPurchase(session, { draftId: 'draft' })).lines).toHaveLength(2000);
  });

  it('suggests nothing while the stock covers the period', async () => {
    const { session, itemId } = await createShopWithBatches([{}]);
    await addSale(session, [{ itemId, quantity: '6' }]);

    expect(await listReorderSuggestions(session, { coverageDays: 14 })).toEqual([]);
  });

  it('suggests an item that sold out before the sales period and has no minimum', async () => {
    const { session, itemId } = await createShopWithBatches([{}]);
    await addSale(session, [{ itemId, quantity: '10' }]);
    session.platform.clock.setLocalTime('2027-08-01T09:00');

    expect((await listReorderLines(session, UNASSIGNED_ORDER)).rows).toMatchObject([{ order: { quantity: '1' } }]);
  });

  it('does not suggest an item that never had stock or a minimum', async () => {
    const session = await createTestSession();
    await addItem(session);

    expect(await listReorderSuggestions(session, { coverageDays: 14 })).toEqual([]);
  });

  it('replaces expired stock up to the minimum', async () => {
    const session = await createTestSession();
    await addItem(session, { minimumStock: '5', cost: '1', openingQuantity: '9', openingExpiryDate: '2027-04-14' });

    expect((await listReorderLines(session, UNASSIGNED_ORDER)).rows).toMatchObject([{ order: { quantity: '5' } }]);
  });
});

describe('recall', () => {
  it('finds a sold-out lot by a prefix in another case and other digits', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'AB123' }]);
    await addSale(session, [{ itemId, quantity: '10' }]);

    const { rows } = await searchLots(session, { searchText: 'ab١٢' });

    expect(rows).toMatchObject([{ lotNumber: 'AB123', itemName: 'Water', quantityThousandths: 0 }]);
  });

  it('pages lots', async () => {
    const { session } = await createShopWithBatches(SIXTY_LOTS);
    const { nextCursor } = await searchLots(session, { searchText: 'l' });

    expect((await searchLots(session, { searchText: 'l', cursor: nextCursor })).rows).toHaveLength(10);
  });

  /** Lot A: 10 bought from Baghdad Foods, then 2 and 3 sold to Huda, and 1 sold without a customer. */
  async function traceSoldLot() {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'OTHER' }]);
    const supplier = await addParty(session, { name: 'Baghdad Foods' });
    const customer = await addParty(session, { name: 'Huda', phone: '07701234567' });
    const line = { itemId, quantity: '10', unitPrice: '500', lotNumber: 'A', expiryDate: '2027-06-30' };
    await addPurchase(session, [line], { partyId: supplier.id });
    await addSale(session, [{ itemId, quantity: '2' }], { partyId: customer.id });
    await addSale(session, [{ itemId, quantity: '3' }], { partyId: customer.id });
    await addSale(session, [{ itemId, quantity: '1' }]);
    return traceLot(session, { itemId, lotNumber: 'A' });
  }

  it('traces a lot to its supplier', async () => {
    expect((await traceSoldLot()).suppliers).toMatchObject([{ name: 'Baghdad Foods', quantityThousandths: 10_000 }]);
  });

  it('traces a lot to its customers', async () => {
    expect((await traceSoldLot()).customers).toMatchObject([
      { name: 'Huda', phone: '07701234567', quantityThousandths: 5000 },
      { partyId: null, quantityThousandths: 1000 },
    ]);
  });

  it('traces a lot to its remaining stock', async () => {
    expect((await traceSoldLot()).remainingBatches).toMatchObject([{ quantityThousandths: 4000 }]);
  });

  it('links a customer to their latest invoice, not to a later return', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    const firstSale = await addSale(session, [{ itemId, quantity: '3' }]);
    await addSale(session, [{ itemId, quantity: '2' }], { id: 'latest' });
    await addReturn(session, firstSale, ['1']);

    expect((await traceLot(session, { itemId, lotNumber: 'A' })).customers).toMatchObject([{ documentId: 'latest' }]);
  });

  it('lists a customer who has only a return of the lot', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    const input = buildUnlinkedReturnInput(session, [{ itemId, quantity: '2', unitPrice: '900', lotNumber: 'A' }]);
    await runApproved(postUnlinkedSaleReturn, session, { ...input, id: 'return' });

    expect((await traceLot(session, { itemId, lotNumber: 'A' })).customers).toMatchObject([
      { documentId: 'return', quantityThousandths: 0, returnedThousandths: 2000 },
    ]);
  });

  it('sums the returns of a customer separately from their sales', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    await addReturn(session, await addSale(session, [{ itemId, quantity: '3' }]), ['1']);

    const { customers } = await traceLot(session, { itemId, lotNumber: 'A' });

    expect(customers).toMatchObject([{ quantityThousandths: 3000, returnedThousandths: 1000 }]);
  });

  it('includes a sale two years after the receipt', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    session.platform.clock.setLocalTime('2029-04-15T09:00');
    await addSale(session, [{ itemId, quantity: '3' }]);

    const { customers } = await traceLot(session, { itemId, lotNumber: 'A' });

    expect(customers).toMatchObject([{ quantityThousandths: 3000 }]);
  });

  it('includes a sale that precedes the entry of its purchase', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'OTHER' }]);
    await addSale(session, [{ itemId, quantity: '3', chosenBatch: { lotNumber: 'A', expiryDate: null } }]);
    session.platform.clock.setLocalTime('2027-05-15T09:00');
    await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '500', lotNumber: 'A' }]);

    const { customers } = await traceLot(session, { itemId, lotNumber: 'A' });

    expect(customers).toMatchObject([{ quantityThousandths: 3000 }]);
  });

  it('limits the period of a lot to the first range that contains its sale and its count', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    await addSale(session, [{ itemId, quantity: '3' }]);
    session.platform.clock.setLocalTime('2027-04-21T09:00');
    await addCount(session, itemId, [buildEntry('5', { lotNumber: 'A' })]);

    const period = await findLotPeriod(session.database.reader, { itemId, lotNumber: 'A' }, 5000);

    expect(period).toEqual({ from: '2027-03-30', to: '2027-05-01' });
  });

  it('omits a voided sale', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    await addVoid(session, (await addSale(session, [{ itemId, quantity: '1' }])).id);

    expect(await traceLot(session, { itemId, lotNumber: 'A' })).toMatchObject({ customers: [] });
  });
});
