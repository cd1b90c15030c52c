import { beforeEach, expect, it } from 'vitest';
import { addCurrency, addItem, addSale, addVoid } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { getCartFromDocument } from './cartQueries';

let session;
let itemId;

beforeEach(async () => {
  session = await createTestSession();
  itemId = (await addItem(session, { cost: '600', openingQuantity: '10' })).id;
});

it("gives the copy of a voided sale that sale's date", async () => {
  const sale = await addSale(session, [{ itemId, quantity: '1' }], { businessDate: '2027-01-02' });
  await addVoid(session, sale.id);

  expect((await getCartFromDocument(session, sale.id)).businessDate).toBe('2027-01-02');
});

it('gives the copy of a voided sale the lot that was sold', async () => {
  const item = await addItem(session, { name: 'Milk', cost: '600', openingQuantity: '5', openingLotNumber: 'L7' });
  const sale = await addSale(session, [{ itemId: item.id, quantity: '1' }]);
  await addVoid(session, sale.id);

  expect((await getCartFromDocument(session, sale.id)).lines).toMatchObject([{ chosenBatch: { lotNumber: 'L7' } }]);
});

it('posts the copy of a voided sale at the original exchange rate', async () => {
  const lines = [{ itemId, quantity: '1', unitPrice: '10' }];
  await addCurrency(session);
  const sale = await addSale(session, lines, { currency: 'USD' });
  await addVoid(session, sale.id);
  await addCurrency(session, { exchangeRate: { foreign: '1', base: '1450' } });

  const copy = await addSale(session, lines, { currency: 'USD', reissuedSaleId: sale.id });

  expect(copy).toMatchObject({ baseTotal: 15_000, baseRounding: 0 });
});
