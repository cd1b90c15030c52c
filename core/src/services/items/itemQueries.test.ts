import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { addItem, addParty, addPurchase, addSale, addUser, addVoid } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { getItemDetails, listItemBatches, listItemMovements, searchItems } from '.';

let session;
let itemId;
beforeEach(async () => {
  session = await createTestSession();
  itemId = (await addItem(session, { name: 'أرز بسمتي', barcodes: ['9501101530003', 'rice-1', '06543217'] })).id;
});

it.each(['بسمتى ارز', '9501101530003', '٠٠٠٣', 'RICE-1', 'قهؤث-١', '3217', '06543217', '065100004327'])(
  'finds an item by %s',
  async (searchText) => {
    await addItem(session, { name: 'Milk' });

    expect((await searchItems(session, { searchText })).rows).toMatchObject([{ item: { id: itemId } }]);
  },
);

describe('an item with a valid and an expired batch', () => {
  beforeEach(async () => {
    await addPurchase(session, [
      { itemId, quantity: '8', unitPrice: '1000', lotNumber: 'B', expiryDate: '2027-06-30' },
      { itemId, quantity: '2', unitPrice: '2000', lotNumber: 'A', expiryDate: '2027-04-14' },
    ]);
  });

  it('has only the valid batch as sellable', async () => {
    expect(await getItemDetails(session, itemId)).toMatchObject({
      quantityThousandths: 10_000,
      sellableThousandths: 8_000,
    });
  });

  it('is listed with its expired quantity', async () => {
    expect((await searchItems(session, {})).rows).toMatchObject([{ expiredThousandths: 2_000 }]);
  });

  it('has the average cost of both', async () => {
    expect((await getItemDetails(session, itemId)).averageCost).toBe('1200');
  });

  it('has no average cost for a cashier', async () => {
    expect((await getItemDetails(await addUser(session, 'cashier'), itemId)).averageCost).toBeNull();
  });

  it('lists the nearest expiry first', async () => {
    expect(await listItemBatches(session, { itemId })).toMatchObject([{ lotNumber: 'A' }, { lotNumber: 'B' }]);
  });
});

describe('movements', () => {
  it('include a back-dated purchase in the running balance', async () => {
    await addSale(session, [{ itemId, quantity: '3' }]);
    await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '500' }], { businessDate: '2027-04-01' });

    expect((await listItemMovements(session, { itemId })).rows).toMatchObject([
      { document: { number: 'M-S-1' }, quantityThousandths: -3_000, balanceThousandths: 7_000 },
      { document: { number: 'M-P-1' }, quantityThousandths: 10_000, balanceThousandths: 10_000 },
    ]);
  });

  it.each(['m-p-1', 'ab١', 'دجله'])('are found by %s', async (searchText) => {
    const line = { itemId, quantity: '1', unitPrice: '500' };
    const { id: partyId } = await addParty(session, { name: 'مذخر دجلة' });
    await addPurchase(session, [{ ...line, lotNumber: 'AB1' }], { partyId });
    await addPurchase(session, [line]);

    expect((await listItemMovements(session, { itemId, searchText })).rows).toMatchObject([{ lotNumber: 'AB1' }]);
  });

  it('are not found by the number of a hidden document', async () => {
    await addSale(session, [{ itemId, quantity: '3' }]);
    const clerk = await addUser(session, 'cashier', { permissions: ['stock.manage'] });

    expect((await listItemMovements(clerk, { itemId, searchText: 'M-S-1' })).rows).toEqual([]);
  });

  it('name no party for a stock document', async () => {
    const { id } = await addItem(session, { cost: '1', openingQuantity: '1' });

    expect((await listItemMovements(session, { itemId: id })).rows).toMatchObject([{ document: { partyName: null } }]);
  });

  it('omit a voided document', async () => {
    const sale = await addSale(session, [{ itemId, quantity: '3' }]);
    await addVoid(session, sale.id);

    expect((await listItemMovements(session, { itemId })).rows).toEqual([]);
  });

  it('continue on the next page within one document', async () => {
    await addPurchase(
      session,
      range(52).map((index) => ({ itemId, quantity: '1', unitPrice: '500', lotNumber: String(index) })),
    );
    const { nextCursor } = await listItemMovements(session, { itemId });

    expect(await listItemMovements(session, { itemId, cursor: nextCursor })).toMatchObject({
      rows: [{ balanceThousandths: 2_000 }, { balanceThousandths: 1_000 }],
      nextCursor: null,
    });
  });

  it('hide a document that the user may not see', async () => {
    await addSale(session, [{ itemId, quantity: '3' }]);
    const clerk = await addUser(session, 'cashier', { permissions: ['stock.manage'] });

    expect((await listItemMovements(clerk, { itemId })).rows).toMatchObject([{ kind: 'sale', document: null }]);
  });
});
