import { describe, expect, it } from 'vitest';
import { createShopWithBatches } from '../../../test/batchShopFixtures';
import { addItem, addParty, addPurchase, addSale } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { openPurchase } from '../purchases';
import { runWrite, saveMasterRecords } from '../framework';
import { createReorderDraft, listReorderLines, listReorderSuggestions } from '.';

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
