import { beforeEach, expect, it } from 'vitest';
import { correctSale, editFirstLine } from '../../../test/correctionFixtures';
import { addItem, addParty, addPurchase, addSale, addUser, addVoid, buildSaleInput } from '../../../test/fixtures';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { postSale } from './postSale';

let owner, cashier, itemId;

beforeEach(async () => {
  owner = await createTestSession();
  cashier = await addUser(owner, 'cashier');
  await openTestShift(cashier);
  itemId = (await addItem(owner, { cost: '600', openingQuantity: '10' })).id;
});

function readFigures(lines, input = {}) {
  return postSale(cashier, buildSaleInput(cashier, lines, input)).catch((error) => error.figures);
}

it("shows an item's stock before and after all of its lines", async () => {
  const lines = [
    { itemId, quantity: '8' },
    { itemId, quantity: '5' },
  ];

  expect(await readFigures(lines)).toMatchObject([{ label: 'stock', name: 'Water', before: '10', value: '-3' }]);
});

it('shows the list price and the entered one', async () => {
  expect(await readFigures([{ itemId, quantity: '2', unitPrice: '750' }])).toMatchObject([
    { label: 'price', name: 'Water', before: '1,000', value: '750', currency: 'IQD' },
  ]);
});

it('shows a discounted line and the sum of all lines before and after the discounts', async () => {
  const lines = [
    { itemId, quantity: '4', discount: { kind: 'amount', value: '1000' } },
    { itemId, quantity: '1' },
  ];

  expect(await readFigures(lines, { discount: { kind: 'amount', value: '500' } })).toMatchObject([
    { label: 'amount', name: 'Water', before: '4,000', value: '3,000' },
    { label: 'subtotal', before: '5,000', value: '3,500' },
  ]);
});

it('shows the expiry date of expired stock', async () => {
  const milk = await addItem(owner, { name: 'Milk' });
  await addPurchase(owner, [{ itemId: milk.id, quantity: '5', unitPrice: '500', expiryDate: '2027-04-01' }]);

  expect(await readFigures([{ itemId: milk.id, quantity: '1' }])).toEqual([
    { label: 'expiryDate', name: 'Milk', value: '2027-04-01' },
  ]);
});

it("shows a customer's debt before and after a sale over the credit limit", async () => {
  const party = await addParty(owner, { name: 'Ali', creditLimit: '4000' });
  const credit = { partyId: party.id, payments: [{ method: 'credit' }] };
  await addSale(owner, [{ itemId, quantity: '3' }], credit);

  expect(await readFigures([{ itemId, quantity: '2' }], credit)).toMatchObject([
    { label: 'debt', name: 'Ali', before: '3,000', value: '5,000' },
  ]);
});

it("shows a back-dated sale's customer, total and date", async () => {
  const party = await addParty(owner, { name: 'Ali' });

  expect(await readFigures([{ itemId, quantity: '2' }], { partyId: party.id, businessDate: '2027-04-12' })).toEqual([
    { label: 'total', name: 'Ali', value: '2,000', currency: 'IQD' },
    { label: 'date', before: '2027-04-15', value: '2027-04-12' },
  ]);
});

it('shows the items of a sale that its cashier voids', async () => {
  const sale = await addSale(cashier, [{ itemId, quantity: '2' }]);

  await expect(addVoid(cashier, sale.id)).rejects.toMatchObject({
    figures: [{ label: 'quantity', name: 'Water', before: '2', value: '0' }],
  });
});

it("shows only what a cashier's correction changes", async () => {
  const milk = await addItem(owner, { name: 'Milk', cost: '600', openingQuantity: '10' });
  const sale = await addSale(cashier, [
    { itemId, quantity: '5' },
    { itemId: milk.id, quantity: '1' },
  ]);

  await expect(correctSale(cashier, sale.id, { editCart: editFirstLine({ quantity: '3' }) })).rejects.toMatchObject({
    figures: [{ label: 'quantity', name: 'Water', before: '5', value: '3' }],
  });
});
