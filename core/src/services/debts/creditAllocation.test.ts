import { expect, it } from 'vitest';
import { listOffsetFigures, offsetPartyDebts } from '.';
import { addDebtParty, createDebtFixtures } from '../../../test/debtFixtures';
import { addCurrency, addVoid, readAccountTotals } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';

async function createShop() {
  return addDebtParty(await createTestSession());
}

it('settles a later sale with an advance', async () => {
  const shop = await createShop();
  await shop.addReceipt('250');

  await shop.addCreditSale('100');

  expect(await shop.readOpenAmounts()).toEqual({ 'M-RV-1': -150 });
});

it('settles a later purchase with an advance to the supplier', async () => {
  const shop = await createShop();
  await shop.addPayment('250');

  await shop.addCreditPurchase('400');

  expect(await shop.readOpenAmounts()).toEqual({ 'M-P-1': -150 });
});

it("settles another invoice with a return's credit", async () => {
  const shop = await createShop();
  const paidSale = await shop.addCreditSale('100', { payments: [{ method: 'cash' }] });
  await shop.addCreditSale('300');

  await addReturn(shop.session, paidSale, ['1'], { refund: { method: 'credit' } });

  expect(await shop.readOpenAmounts()).toEqual({ 'M-S-2': 200 });
});

it('moves the payment of a voided invoice to its reissue', async () => {
  const shop = await createShop();
  const sale = await shop.addCreditSale('100');
  await shop.addReceipt('60');
  await addVoid(shop.session, sale.id);

  await shop.addCreditSale('90');

  expect(await shop.readOpenAmounts()).toEqual({ 'M-S-2': 30 });
});

it('reopens an invoice when the advance that settled it is voided', async () => {
  const shop = await createShop();
  const advance = await shop.addReceipt('60');
  await shop.addReceipt('10');
  await shop.addCreditSale('100');

  await addVoid(shop.session, advance.id);

  expect(await shop.readOpenAmounts()).toEqual({ 'M-S-1': 90 });
});

it('restores an advance when the invoice that it settled is voided', async () => {
  const shop = await createShop();
  await shop.addReceipt('250');
  const sale = await shop.addCreditSale('100');

  await addVoid(shop.session, sale.id);

  expect(await shop.readOpenAmounts()).toEqual({ 'M-RV-1': -250 });
});

it('posts the difference between the rates of an advance and its invoice', async () => {
  const shop = await createShop();
  await addCurrency(shop.session);
  await shop.addReceipt('100', { currency: 'USD', exchangeRate: { foreign: '1', base: '1450' } });

  await shop.addCreditSale('100', { currency: 'USD' });

  expect(await readAccountTotals(shop.session)).toMatchObject({ receivable: 0, exchangeDifferences: 5_000 });
});

it('clears the base-currency residue that two offline receipts leave', async () => {
  const shop = await createShop();
  await addCurrency(shop.session, { exchangeRate: { foreign: '1', base: '1462.5' } });
  await shop.addCreditSale('2', { currency: 'USD' });
  const secondDevice = await addDevice(shop.session);
  await shop.addReceipt('1', { currency: 'USD' });
  await createDebtFixtures(secondDevice, shop.partyId).addReceipt('1', { currency: 'USD' });
  await copyMissingData(secondDevice, shop.session);

  await shop.addCreditSale('100');

  expect(await shop.readOpenAmounts()).toEqual({ 'M-S-2': 100 });
});

it('does not offset a sale against a purchase automatically', async () => {
  const shop = await createShop();

  await shop.addCreditSale('100');
  await shop.addCreditPurchase('60');

  expect(await shop.readOpenAmounts()).toEqual({ 'M-S-1': 100, 'M-P-1': -60 });
});

it('offsets a sale against a purchase on request', async () => {
  const shop = await createShop();
  await shop.addCreditSale('100');
  await shop.addCreditPurchase('60');

  await offsetPartyDebts(shop.session, shop.partyId);

  expect(await readAccountTotals(shop.session)).toMatchObject({ receivable: 40, payable: 0 });
});

it('lists both sides of an offset before and after it', async () => {
  const shop = await createShop();
  await shop.addCreditSale('100');
  await shop.addCreditPurchase('60');

  expect(await listOffsetFigures(shop.session, shop.partyId)).toMatchObject([
    { label: 'debt', before: '100', value: '40' },
    { label: 'owedByShop', before: '60', value: '0' },
  ]);
});

it('refuses an offset when the party has only receivables', async () => {
  const shop = await createShop();
  await shop.addCreditSale('100');

  await expect(offsetPartyDebts(shop.session, shop.partyId)).rejects.toMatchObject({ code: 'nothingToOffset' });
});
