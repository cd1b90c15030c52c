import { describe, expect, it } from 'vitest';
import { setUsdRate } from '../../../test/accountFixtures';
import { correctWith } from '../../../test/correctionFixtures';
import { addDebtParty } from '../../../test/debtFixtures';
import { addUser, readAccountTotals } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import type { Session } from '../framework';
import { changeDebtCurrency, getVoucherDraft, postReceipt, previewVoucher, type VoucherInput } from '.';

const DOLLARS_FOR_DINARS = { currency: 'USD', debtCurrency: 'IQD' };

/** Ali owes 10,000 IQD, and a dollar is 1,520. */
async function createShop() {
  const shop = await addDebtParty(await createTestSession());
  await setUsdRate(shop.session, '1520');
  return { ...shop, sale: await shop.addCreditSale('10000') };
}

describe('the whole balance in dollars', () => {
  it('is 6.58', async () => {
    const { session, partyId } = await createShop();

    const preview = await previewVoucher(session, { direction: 'in', partyId, amount: '', ...DOLLARS_FOR_DINARS });

    expect(preview.amountDue).toBe(658);
  });

  it('leaves no balance, and the 2 dinars are an exchange gain', async () => {
    const { session, addReceipt } = await createShop();

    await addReceipt('6.58', DOLLARS_FOR_DINARS);

    expect(await readAccountTotals(session)).toMatchObject({ receivable: 0, exchangeDifferences: -2 });
  });

  it('leaves no balance after a discount', async () => {
    const { addReceipt, readOpenAmounts } = await createShop();

    await addReceipt('5.92', { ...DOLLARS_FOR_DINARS, discount: '1000' });

    expect(await readOpenAmounts()).toEqual({});
  });

  it('needs no approval of the rounding', async () => {
    const { session, buildInput } = await createShop();
    const collector = await addUser(session, 'accountant', { permissions: ['debts.collect'] });

    const receipt = await postReceipt(collector, buildInput('6.58', DOLLARS_FOR_DINARS));

    expect(receipt.settlement.amount).toBe(10_000);
  });
});

it('settles exactly a chosen invoice that is paid in dollars', async () => {
  const { sale, addCreditSale, addReceipt, readOpenAmounts } = await createShop();
  await addCreditSale('7000');

  await addReceipt('6.58', { ...DOLLARS_FOR_DINARS, chosenItemIds: [sale.id] });

  expect(await readOpenAmounts()).toEqual({ 'M-S-2': 7000 });
});

it('converts a payment that is a cent short at the rate', async () => {
  const { addReceipt, readOpenAmounts } = await createShop();

  await addReceipt('6.57', DOLLARS_FOR_DINARS);

  expect(await readOpenAmounts()).toEqual({ 'M-S-1': 14 });
});

describe('a corrected receipt of dollars for dinars', () => {
  async function correctReceipt(session: Session, id: string, changes: Partial<VoucherInput>) {
    const draft = await getVoucherDraft(session, { direction: 'in', sourceDocumentId: id });
    await correctWith(session, id, postReceipt, { ...draft, ...changes });
  }

  it('settles what the corrected amount is worth', async () => {
    const { session, addReceipt } = await createShop();
    const { id } = await addReceipt('6.58', DOLLARS_FOR_DINARS);

    await correctReceipt(session, id, { amount: '6' });

    expect(await readAccountTotals(session)).toMatchObject({ receivable: 880, exchangeDifferences: 0 });
  });

  it('settles what the amount is worth at a corrected rate', async () => {
    const { session, addReceipt } = await createShop();
    const { id } = await addReceipt('5', DOLLARS_FOR_DINARS);

    await correctReceipt(session, id, { exchangeRate: { foreign: '1', base: '1500' } });

    expect(await readAccountTotals(session)).toMatchObject({ receivable: 2500, exchangeDifferences: 0 });
  });

  it('keeps a settled amount that the user entered', async () => {
    const { session, addReceipt } = await createShop();
    const { id } = await addReceipt('7', { ...DOLLARS_FOR_DINARS, settledAmount: '10000' });

    await correctReceipt(session, id, { amount: '6.5' });

    expect(await readAccountTotals(session)).toMatchObject({ receivable: 0, exchangeDifferences: 120 });
  });

  it('keeps the rounding of a whole balance that has grown since', async () => {
    const { session, addReceipt, addCreditSale } = await createShop();
    const { id } = await addReceipt('6.58', DOLLARS_FOR_DINARS);
    await addCreditSale('7000');

    await correctReceipt(session, id, { chosenItemIds: [] });

    expect(await readAccountTotals(session)).toMatchObject({ receivable: 7000, exchangeDifferences: -2 });
  });
});

it('requires a confirmation of a dollar advance while dinars are owed', async () => {
  const { session, buildInput } = await createShop();

  await expect(postReceipt(session, buildInput('5', { currency: 'USD' }))).rejects.toMatchObject({
    code: 'debtInOtherCurrency',
    figures: [
      { label: 'debt', value: '10,000', currency: 'IQD' },
      { label: 'advance', value: '5.00', currency: 'USD' },
    ],
  });
});

describe('changeDebtCurrency', () => {
  const values = { partyId: 'ali', amount: '50000', currency: 'IQD', debtCurrency: 'IQD', discount: '500' };

  it('keeps the currency of an entered amount', () => {
    expect(changeDebtCurrency(values, 'USD')).toMatchObject({ currency: 'IQD', debtCurrency: 'USD' });
  });

  it('clears a discount in the previous currency', () => {
    expect(changeDebtCurrency(values, 'USD')).toMatchObject({ discount: '' });
  });

  it("takes the debt's currency while no amount is entered", () => {
    expect(changeDebtCurrency({ ...values, amount: '' }, 'USD')).toMatchObject({ currency: 'USD' });
  });
});
