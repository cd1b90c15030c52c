import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { addItem, addPurchase, addSale, addVoid, readAccountTotals, readBatches } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { addCount, buildEntry } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { createId } from '../../services/framework';
import { MOVE_PAGE_SIZE } from './stockHistory';

async function createShopWithItem(itemInput = {}) {
  const session = await createTestSession();
  return { session, itemId: (await addItem(session, itemInput)).id };
}

it('costs a sale at the average at its own time', async () => {
  const { session, itemId } = await createShopWithItem();
  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '100' }]);
  await addSale(session, [{ itemId, quantity: '10' }]);
  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '200' }]);

  expect(await readAccountTotals(session)).toMatchObject({ costOfGoodsSold: 1000, inventory: 2000 });
});

it('revalues negative stock at the cost of the next purchase', async () => {
  const { session, itemId } = await createShopWithItem({ cost: '2000' });
  await addSale(session, [{ itemId, quantity: '9' }]);
  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '1000' }]);

  expect(await readAccountTotals(session)).toMatchObject({ costOfGoodsSold: 9000, inventory: 1000 });
});

it('revalues later sales after a back-dated purchase', async () => {
  const { session, itemId } = await createShopWithItem();
  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '100' }]);
  await addSale(session, [{ itemId, quantity: '10' }]);
  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '200' }], { businessDate: '2027-03-15' });

  expect(await readAccountTotals(session)).toMatchObject({ costOfGoodsSold: 1500, inventory: 1500 });
});

it('revalues later sales after a purchase is voided', async () => {
  const { session, itemId } = await createShopWithItem();
  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '100' }]);
  const purchase = await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '200' }]);
  await addSale(session, [{ itemId, quantity: '4' }]);
  await addVoid(session, purchase.id);

  expect(await readAccountTotals(session)).toMatchObject({ costOfGoodsSold: 400, inventory: 600 });
});

it('posts opening stock against opening equity', async () => {
  const { session } = await createShopWithItem({ cost: '750', openingQuantity: '4' });

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 3000, openingEquity: -3000 });
});

it('shows the same stock on two devices that sold offline', async () => {
  const { session, itemId } = await createShopWithItem({ cost: '500', openingQuantity: '10' });
  const otherSession = await addDevice(session);
  await addSale(session, [{ itemId, quantity: '3' }]);
  await addSale(otherSession, [{ itemId, quantity: '4' }]);

  await copyMissingData(session, otherSession);
  await copyMissingData(otherSession, session);

  expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 3000 }]);
  expect(await readBatches(otherSession, itemId)).toMatchObject([{ quantityThousandths: 3000 }]);
});

/** Posts `MOVE_PAGE_SIZE + 100` sales of one unit. */
async function addPageOfSales(session, itemId) {
  const sale = await addSale(session, [{ itemId, quantity: '1' }]);
  const copies = range(1, MOVE_PAGE_SIZE + 100).map((offset) => ({
    ...sale,
    id: createId(session.platform),
    hlc: sale.hlc + offset,
  }));
  await session.database.runTransaction((transaction) => transaction.write('posted_documents', copies));
}

it('revalues more later sales than one page holds', async () => {
  const { session, itemId } = await createShopWithItem();
  await addPurchase(session, [{ itemId, quantity: '1000', unitPrice: '100' }]);
  await addPageOfSales(session, itemId);
  await addPurchase(session, [{ itemId, quantity: '1000', unitPrice: '200' }], { businessDate: '2027-03-15' });

  expect(await readAccountTotals(session)).toMatchObject({ costOfGoodsSold: 90_000, inventory: 210_000 });
});

it('recalculates the differences of counts that are on different pages', async () => {
  const { session, itemId } = await createShopWithItem();
  await addPurchase(session, [{ itemId, quantity: '1000', unitPrice: '100' }]);
  const otherDevice = await addDevice(session);
  await addCount(session, itemId, [buildEntry('900')]);
  await addPageOfSales(session, itemId);
  await addCount(session, itemId, [buildEntry('250')]);
  await addPurchase(otherDevice, [{ itemId, quantity: '1000', unitPrice: '100' }], { businessDate: '2027-03-15' });

  await copyMissingData(otherDevice, session);

  expect(await readAccountTotals(session)).toMatchObject({ stockLosses: 115_000, inventory: 25_000 });
});
