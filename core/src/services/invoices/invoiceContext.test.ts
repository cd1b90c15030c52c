import { beforeEach, expect, it } from 'vitest';
import { addItem, addParty, addPurchase, addSale } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';

let session;
let lines;
let creditInput;

beforeEach(async () => {
  session = await createTestSession();
  lines = [{ itemId: (await addItem(session)).id, quantity: '1', unitPrice: '1000' }];
  creditInput = { partyId: (await addParty(session, { paymentTermDays: '٣٠' })).id, payments: [{ method: 'credit' }] };
});

it("dates a credit sale by the customer's payment terms", async () => {
  expect((await addSale(session, lines, creditInput)).dueDate).toBe('2027-05-15');
});

it("counts a supplier's payment terms from the date of a back-dated purchase", async () => {
  const purchase = await addPurchase(session, lines, { ...creditInput, businessDate: '2027-04-01' });

  expect(purchase.dueDate).toBe('2027-05-01');
});

it('prefers an entered due date to the payment terms', async () => {
  expect((await addSale(session, lines, { ...creditInput, dueDate: '2027-04-20' })).dueDate).toBe('2027-04-20');
});

it('gives a cash sale no due date', async () => {
  expect((await addSale(session, lines, { partyId: creditInput.partyId })).dueDate).toBeUndefined();
});

it('gives no due date once the payment terms are cleared', async () => {
  await addParty(session, { id: creditInput.partyId, paymentTermDays: '' });

  expect((await addSale(session, lines, creditInput)).dueDate).toBeUndefined();
});

it.each(['1.5', '366'])('refuses payment terms of %s days', async (paymentTermDays) => {
  await expect(addParty(session, { paymentTermDays })).rejects.toMatchObject({
    issues: [{ field: 'paymentTermDays', code: 'invalidPaymentTerm' }],
  });
});
