import { describe, expect, it } from 'vitest';
import { addAccountOpening, setUsdRate } from '../../../test/accountFixtures';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT } from '../../../test/debtFixtures';
import { addBankAccount, addPurchase, addSale, addVoid, readAccountTotals, runApproved } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { clearCheque } from '../cheques';
import { postUnlinkedSaleReturn } from '../invoices';
import { createId } from '../framework';

/** A register and a bank account that each hold 100 USD at 1,500, while the rate is 1,450. */
async function createShop() {
  const shop = await addDebtParty(await createTestSession());
  const { id: accountId } = await addBankAccount(shop.session);
  await setUsdRate(shop.session, '1500');
  await addAccountOpening(shop.session, { currency: 'USD', amount: '100' });
  await addAccountOpening(shop.session, { accountId, currency: 'USD', amount: '100' });
  await setUsdRate(shop.session, '1450');
  return { ...shop, accountId, lines: [{ itemId: shop.itemId, quantity: '1', unitPrice: '100' }] };
}

describe('a foreign balance of zero has no base value', () => {
  it('after a cash purchase', async () => {
    const { session, lines } = await createShop();

    await addPurchase(session, lines, { currency: 'USD' });

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 0, exchangeDifferences: 5_000 });
  });

  it('after a refund', async () => {
    const { session, lines } = await createShop();
    const id = createId(session.platform);

    await runApproved(postUnlinkedSaleReturn, session, { id, lines, currency: 'USD', refund: { method: 'cash' } });

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 0, exchangeDifferences: 5_000 });
  });

  it('after a payment voucher', async () => {
    const { session, addPayment } = await createShop();

    await addPayment('100', { currency: 'USD' });

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 0, exchangeDifferences: 5_000 });
  });

  it('after an issued cheque clears', async () => {
    const { session, accountId, addPayment } = await createShop();
    const cheque = await addPayment('100', { ...CHEQUE_INPUT, accountId, currency: 'USD' });

    await addChequeEvent(session, clearCheque, cheque.id);

    expect(await readAccountTotals(session)).toMatchObject({ bank: 0, chequesPayable: 0, exchangeDifferences: 5_000 });
  });

  it('after a sale repays an overdraft', async () => {
    const { session, lines, addPayment } = await createShop();
    await addPayment('200', { currency: 'USD' });
    await setUsdRate(session, '1400');

    await addSale(session, lines, { currency: 'USD' });

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 0, exchangeDifferences: 0 });
  });
});

it('restores the carrying value when a payment is voided', async () => {
  const { session, addPayment } = await createShop();
  const payment = await addPayment('100', { currency: 'USD' });

  await addVoid(session, payment.id);

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 150_000, exchangeDifferences: 0 });
});
