import { expect, it } from 'vitest';
import { addDebtParty } from '../../../test/debtFixtures';
import { addVoid } from '../../../test/fixtures';
import { addDevice } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';

async function createShopWithParty() {
  return addDebtParty(await createTestSession());
}

function readOldestDebts({ database }) {
  return database.reader.selectFrom('oldest_debts').select(['sign', 'dueDate']).execute();
}

function readOpenItems({ database }) {
  return database.reader.selectFrom('open_items').select(['amount', 'dueDate', 'invoiceSign']).execute();
}

async function readOpenAmount({ database }, id: string) {
  return (await database.reader.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst()).openAmount;
}

function receiveDocument({ database }, document) {
  return database.runTransaction((transaction) => transaction.write('posted_documents', [document]));
}

it('stores the unpaid part of a purchase as a positive openAmount', async () => {
  const { session, addCreditPurchase, addPayment } = await createShopWithParty();
  const purchase = await addCreditPurchase('1000');

  await addPayment('400');

  expect(await readOpenAmount(session, purchase.id)).toBe(600);
});

it('restores openAmount when the receipt is voided', async () => {
  const { session, addCreditSale, addReceipt } = await createShopWithParty();
  const sale = await addCreditSale('1000');
  const receipt = await addReceipt('1000');

  await addVoid(session, receipt.id);

  expect(await readOpenAmount(session, sale.id)).toBe(1000);
});

it('moves the oldest debt to the next invoice when the first is paid', async () => {
  const { session, addCreditSale, addReceipt } = await createShopWithParty();
  await addCreditSale('1000', { dueDate: '2027-05-01' });
  await addCreditSale('1000', { dueDate: '2027-06-01' });

  await addReceipt('1000');

  expect(await readOldestDebts(session)).toEqual([{ sign: 1, dueDate: '2027-06-01' }]);
});

it('deletes the oldest debt when the last invoice is paid', async () => {
  const { session, addCreditSale, addReceipt } = await createShopWithParty();
  await addCreditSale('1000');

  await addReceipt('1000');

  expect(await readOldestDebts(session)).toEqual([]);
});

it('gives no due date to the item of a receipt that arrives before its invoice', async () => {
  const { session, addCreditSale, addReceipt } = await createShopWithParty();
  const replica = await addDevice(session);
  await addCreditSale('1000', { dueDate: '2027-05-01' });

  await receiveDocument(replica, await addReceipt('400'));

  expect(await readOpenItems(replica)).toEqual([{ amount: -400, dueDate: '2999-12-31', invoiceSign: null }]);
});

it('dates the item when its invoice arrives after the receipt', async () => {
  const { session, addCreditSale, addReceipt } = await createShopWithParty();
  const replica = await addDevice(session);
  const sale = await addCreditSale('1000', { dueDate: '2027-05-01' });
  await receiveDocument(replica, await addReceipt('400'));

  await receiveDocument(replica, sale);

  expect(await readOpenItems(replica)).toEqual([{ amount: 600, dueDate: '2027-05-01', invoiceSign: 1 }]);
});
