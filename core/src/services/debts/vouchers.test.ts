import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { getVoucherDraft, postReceipt, previewVoucher } from '.';
import { runWithNewId, setUsdRate } from '../../../test/accountFixtures';
import { addDebtParty } from '../../../test/debtFixtures';
import { addBankAccount, addCurrency, addUser, addVoid, readAccountTotals } from '../../../test/fixtures';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { OWNER_BOX_ID } from '../../domain';
import { postRevaluation } from '../accounts';

async function createShop(party = {}) {
  const session = await createTestSession();
  await addCurrency(session);
  return addDebtParty(session, party);
}

describe('allocation', () => {
  it('settles the oldest invoices first', async () => {
    const shop = await createShop();
    await shop.addCreditSale('100');
    await shop.addCreditSale('200');
    await shop.addCreditSale('300');

    await shop.addReceipt('250');

    expect(await shop.readOpenAmounts()).toEqual({ 'M-S-2': 50, 'M-S-3': 300 });
  });

  it('settles a chosen invoice before the oldest one', async () => {
    const shop = await createShop();
    await shop.addCreditSale('100');
    const sale = await shop.addCreditSale('200');

    await shop.addReceipt('250', { chosenItemIds: [sale.id] });

    expect(await shop.readOpenAmounts()).toEqual({ 'M-S-1': 50 });
  });

  it('settles more than a page of debts', async () => {
    const shop = await createShop();
    await Promise.all(range(52).map(() => shop.addOpeningBalance('10')));

    await shop.addReceipt('515');

    expect(await shop.readOpenAmounts()).toEqual({ 'M-OB-52': 5 });
  });

  it('keeps the excess as an advance', async () => {
    const shop = await createShop();
    await shop.addCreditSale('100');

    await shop.addReceipt('250');

    expect(await shop.readOpenAmounts()).toEqual({ 'M-RV-1': -150 });
  });

  it("refunds a customer's advance from the receivable account", async () => {
    const shop = await createShop({ type: 'customer' });
    await shop.addReceipt('250');

    await shop.addPayment('100');

    expect(await readAccountTotals(shop.session)).toMatchObject({ receivable: -150, payable: 0, cashRegister: 150 });
  });

  it('pays a supplier from a bank account', async () => {
    const shop = await createShop();
    const bank = await addBankAccount(shop.session);
    await shop.addCreditPurchase('900');

    await shop.addPayment('400', { method: 'bank', accountId: bank.id });

    expect(await readAccountTotals(shop.session)).toMatchObject({ payable: -500, bank: -400 });
  });

  it('reopens the invoice when its receipt is voided', async () => {
    const shop = await createShop();
    await shop.addCreditSale('100');
    const receipt = await shop.addReceipt('100');

    await addVoid(shop.session, receipt.id);

    expect(await shop.readOpenAmounts()).toEqual({ 'M-S-1': 100 });
  });
});

describe('foreign currencies', () => {
  it('posts an exchange loss when the rate fell', async () => {
    const shop = await createShop();
    await shop.addCreditSale('1000', { currency: 'USD' });
    await setUsdRate(shop.session, '1450');

    await shop.addReceipt('400', { currency: 'USD' });

    expect(await readAccountTotals(shop.session)).toMatchObject({ exchangeDifferences: 20_000, receivable: 900_000 });
  });

  it('reduces the open amount by the foreign amount when the rate fell', async () => {
    const shop = await createShop();
    await shop.addCreditSale('1000', { currency: 'USD' });
    await setUsdRate(shop.session, '1450');

    await shop.addReceipt('400', { currency: 'USD' });

    expect(await shop.readOpenAmounts()).toEqual({ 'M-S-1': 60_000 });
  });

  it('counts the loss once when a revalued sale is received later', async () => {
    const shop = await createShop();
    const fields = { currency: 'USD', exchangeRate: { foreign: '1', base: '1450' } };
    await shop.addCreditSale('1000', { currency: 'USD', businessDate: '2027-03-20' });
    await runWithNewId(postRevaluation, shop.session, { ...fields, businessDate: '2027-03-31' });

    await shop.addReceipt('1000', fields);

    expect(await readAccountTotals(shop.session)).toMatchObject({ receivable: 0, exchangeDifferences: 50_000 });
  });

  it('posts an exchange gain on a payment at an entered lower rate', async () => {
    const shop = await createShop();
    await shop.addCreditPurchase('100', { currency: 'USD' });

    await shop.addPayment('100', { currency: 'USD', exchangeRate: { foreign: '1', base: '1450' } });

    expect(await readAccountTotals(shop.session)).toMatchObject({ exchangeDifferences: -5_000, payable: 0 });
  });

  it('stores both amounts of a settlement in another currency', async () => {
    const shop = await createShop();
    await shop.addCreditSale('100', { currency: 'USD' });

    const receipt = await shop.addReceipt('148000', { currency: 'IQD', debtCurrency: 'USD', settledAmount: '100' });

    expect(receipt).toMatchObject({
      currency: 'IQD',
      amount: 148_000,
      settlement: { currency: 'USD', amount: 10_000, baseExchangeLoss: 2_000 },
    });
  });

  it('leaves no base-currency residue after instalments that round', async () => {
    const shop = await createShop();
    await setUsdRate(shop.session, '1462.5');
    await shop.addCreditSale('0.03', { currency: 'USD' });

    await shop.addReceipt('0.01', { currency: 'USD' });
    await shop.addReceipt('0.01', { currency: 'USD' });
    await shop.addReceipt('0.01', { currency: 'USD' });

    expect(await shop.readOpenAmounts()).toEqual({});
  });

  it('asks for confirmation of a rate far from the current one', async () => {
    const shop = await createShop();
    const input = shop.buildInput('15000', { debtCurrency: 'USD', settledAmount: '100' });

    await expect(postReceipt(shop.session, input)).rejects.toMatchObject({
      name: 'ConfirmationRequiredError',
      parameters: { amount: '100.00', expectedAmount: '10.00' },
    });
  });
});

describe('settlement discounts', () => {
  it('settles the invoice with the amount and the discount', async () => {
    const shop = await createShop();
    await shop.addCreditSale('1000');

    await shop.addReceipt('950', { discount: '50' });

    expect(await readAccountTotals(shop.session)).toMatchObject({
      receivable: 0,
      cashRegister: 950,
      settlementDiscounts: 50,
    });
  });

  it("values a supplier's discount at the invoice's rate", async () => {
    const shop = await createShop();
    await shop.addCreditPurchase('100', { currency: 'USD' });
    await setUsdRate(shop.session, '1450');

    await shop.addPayment('90', { currency: 'USD', discount: '10' });

    expect(await readAccountTotals(shop.session)).toMatchObject({
      settlementDiscounts: -15_000,
      exchangeDifferences: -4_500,
    });
  });

  it('writes off a remainder with a zero amount', async () => {
    const shop = await createShop();
    await shop.addCreditSale('100');

    await shop.addReceipt('0', { discount: '100' });

    expect(await shop.readOpenAmounts()).toEqual({});
  });
});

describe('refusals', () => {
  it.each([
    ['0', {}, 'mustBePositive', 'amount'],
    ['10.5', {}, 'wholeAmountRequired', 'amount'],
    ['90', { discount: '20' }, 'settlementDiscountTooLarge', 'discount'],
    ['90', { method: 'bank' }, 'moneyAccountRequired', 'accountId'],
    ['90', { method: 'bank', accountId: OWNER_BOX_ID }, 'moneyAccountRequired', 'accountId'],
  ])('refuses %s with %j', async (amount, input, code, field) => {
    const shop = await createShop();
    await shop.addCreditSale('100');

    await expect(shop.addReceipt(amount, input)).rejects.toMatchObject({ code, field });
  });

  it('needs an open shift for a cashier to take cash', async () => {
    const shop = await createShop();
    const cashier = await addUser(shop.session, 'cashier', { permissions: ['debts.collect'] });

    await expect(postReceipt(cashier, shop.buildInput('100'))).rejects.toMatchObject({ code: 'shiftRequired' });
  });

  it.each([
    [{ discount: '20' }, 'settlementDiscountAboveLimit'],
    [{ debtCurrency: 'USD', settledAmount: '1' }, 'voucherRateChanged'],
  ])("needs a manager's approval of a cashier's %j", async (input, code) => {
    const shop = await createShop();
    await shop.addCreditSale('100');
    const cashier = await addUser(shop.session, 'cashier', { permissions: ['debts.collect', 'shifts.operate'] });
    await openTestShift(cashier);

    await expect(postReceipt(cashier, shop.buildInput('80', input))).rejects.toMatchObject({
      name: 'ApprovalRequiredError',
      code,
    });
  });
});

describe('the form', () => {
  it('starts in the currency of the debt', async () => {
    const { session, partyId, addCreditSale } = await createShop();
    await addCreditSale('100', { currency: 'USD' });

    expect(await getVoucherDraft(session, { direction: 'in', partyId })).toMatchObject({ currency: 'USD', amount: '' });
  });

  it('reissues a voided voucher with the same settlement', async () => {
    const shop = await createShop();
    await shop.addCreditSale('100', { currency: 'USD' });
    const receipt = await shop.addReceipt('74000', { debtCurrency: 'USD', settledAmount: '50', discount: '1.5' });
    await addVoid(shop.session, receipt.id);

    const draft = await getVoucherDraft(shop.session, { direction: 'in', sourceDocumentId: receipt.id });

    expect((await shop.addReceipt('', draft)).settlement).toEqual(receipt.settlement);
  });

  it('deducts the discount from the amount that settles the whole balance', async () => {
    const { session, partyId, addCreditSale } = await createShop();
    await addCreditSale('1000');

    const preview = await previewVoucher(session, {
      direction: 'in',
      partyId,
      debtCurrency: 'IQD',
      amount: '',
      discount: '50',
    });

    expect(preview).toMatchObject({ balance: 1000, amountDue: 950, settlement: null });
  });

  it("converts the whole balance to the payment's currency", async () => {
    const { session, partyId, addCreditSale } = await createShop();
    await addCurrency(session);
    await addCreditSale('100', { currency: 'USD' });

    const preview = await previewVoucher(session, {
      direction: 'in',
      partyId,
      debtCurrency: 'USD',
      currency: 'IQD',
      amount: '',
    });

    expect(preview.amountDue).toBe(150_000);
  });
});

it('counts collected and paid debts in the expected cash', async () => {
  const shop = await createShop();
  await openTestShift(shop.session, '50000');
  await shop.addCreditSale('200000', { payments: [{ method: 'cash' }] });
  await shop.addCreditSale('30000');
  await shop.addCreditPurchase('20000');

  await shop.addReceipt('30000');
  await shop.addPayment('20000');

  expect((await readAccountTotals(shop.session)).cashRegister).toBe(260_000);
});
