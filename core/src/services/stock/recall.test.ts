import { beforeEach, expect, it } from 'vitest';
import { addItem, addPurchase, addSale, readBatches } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { getItemDetails } from '../items';
import { resolveScan } from '../scanning';
import { setLotStopped } from './recall';

const RECALLED = { lotNumber: 'AB1', expiryDate: '2027-06-15' };
const LATER = { lotNumber: 'CD2', expiryDate: '2028-01-31' };
const REFUSAL = { code: 'lotStopped', parameters: { itemName: 'Syrup', lotNumber: 'AB1' } };

let session;
let itemId;
let purchase;

beforeEach(async () => {
  session = await createTestSession();
  ({ id: itemId } = await addItem(session, { name: 'Syrup', barcodes: ['9501101530003'] }));
  purchase = await addPurchase(session, [
    { ...RECALLED, itemId, quantity: '5', unitPrice: '500' },
    { ...LATER, itemId, quantity: '3', unitPrice: '500' },
  ]);
  await setLotStopped(session, { itemId, lotNumber: 'Ab1', isStopped: true });
});

it('skips a stopped lot that expires first', async () => {
  const sale = await addSale(session, [{ itemId, quantity: '3' }]);

  expect(sale.lines[0].allocations).toEqual([{ ...LATER, quantityThousandths: 3000 }]);
});

it('refuses a quantity that only the stopped lot can supply, even with approval', async () => {
  await expect(addSale(session, [{ itemId, quantity: '4' }])).rejects.toMatchObject(REFUSAL);
});

it('refuses a line that chooses the stopped lot', async () => {
  await expect(addSale(session, [{ itemId, quantity: '1', chosenBatch: RECALLED }])).rejects.toMatchObject(REFUSAL);
});

it('marks a scanned pack of the stopped lot', async () => {
  const { selections } = await resolveScan(session, '01095011015300031727061510AB1');

  expect(selections).toMatchObject([{ stoppedLotNumber: 'AB1' }]);
});

it('excludes the stopped lot from the sellable quantity', async () => {
  expect((await getItemDetails(session, itemId)).sellableThousandths).toBe(3000);
});

it("sells another item's lot of the same number", async () => {
  const water = await addItem(session, { cost: '100', openingQuantity: '1', openingLotNumber: 'AB1' });

  const sale = await addSale(session, [{ itemId: water.id, quantity: '1' }]);

  expect(sale.lines[0].allocations).toMatchObject([{ lotNumber: 'AB1' }]);
});

it('returns the stopped lot to its supplier', async () => {
  await addReturn(session, purchase, ['5']);

  expect(await readBatches(session, itemId)).toEqual([{ ...LATER, quantityThousandths: 3000 }]);
});

it('sells the lot again once it is resumed', async () => {
  await setLotStopped(session, { itemId, lotNumber: 'AB1', isStopped: false });

  const sale = await addSale(session, [{ itemId, quantity: '1' }]);

  expect(sale.lines[0].allocations).toMatchObject([RECALLED]);
});

it('adds a lot that another device stopped', async () => {
  const device = await addDevice(session);
  await setLotStopped(device, { itemId, lotNumber: 'CD2', isStopped: true });

  await copyMissingData(device, session);

  expect((await getItemDetails(session, itemId)).sellableThousandths).toBe(0);
});
