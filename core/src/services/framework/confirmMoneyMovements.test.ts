import { describe, expect, it } from 'vitest';
import {
  addAccountOpening,
  addRecurringExpense,
  getCashRegisterId,
  readMoneyBalance,
} from '../../../test/accountFixtures';
import { addDebtParty, CHEQUE_INPUT } from '../../../test/debtFixtures';
import { addBankAccount, addCurrency, addUser } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { postAccountOpening, postMoneyTransfer, postOwnerBoxEntry } from '../accounts';
import { clearCheque } from '../cheques';
import { postPayment } from '../debts';
import { postDueRecurringExpenses, postExpense } from '../expenses';
import { postPurchase } from '../purchases';

const CONFIRMATION_ERROR = { name: 'ConfirmationRequiredError', code: 'insufficientCash' };

/** The cash register holds 1,000 IQD. */
async function createShop() {
  const shop = await addDebtParty(await createTestSession());
  await addAccountOpening(shop.session);
  return shop;
}

describe('requires a confirmation to take the cash register below zero', () => {
  it('for a payment voucher', async () => {
    const { session, buildInput } = await createShop();

    await expect(postPayment(session, buildInput('1001', {}))).rejects.toMatchObject(CONFIRMATION_ERROR);
  });

  it('for an expense', async () => {
    const { session } = await createShop();
    const input = { id: 'rent', accountId: await getCashRegisterId(session), currency: 'IQD', amount: '1001' };

    await expect(postExpense(session, input)).rejects.toMatchObject(CONFIRMATION_ERROR);
  });

  it('for a purchase', async () => {
    const { session, itemId } = await createShop();
    const lines = [{ itemId, quantity: '1', unitPrice: '2000' }];

    await expect(postPurchase(session, { id: 'goods', lines, payments: [{ method: 'cash' }] })).rejects.toMatchObject(
      CONFIRMATION_ERROR,
    );
  });

  it('in a currency that it does not hold', async () => {
    const { session, buildInput } = await createShop();
    await addCurrency(session);

    await expect(postPayment(session, buildInput('0.01', { currency: 'USD' }))).rejects.toMatchObject(
      CONFIRMATION_ERROR,
    );
  });
});

it('pays out the whole balance without a confirmation', async () => {
  const { session, buildInput } = await createShop();

  await postPayment(session, buildInput('1000', {}));

  expect(await readMoneyBalance(session)).toBe(0);
});

it('posts a recurring expense that exceeds the balance', async () => {
  const { session } = await createShop();
  await addRecurringExpense(session, { amount: '1500', nextDate: '2027-04-16' });
  session.platform.clock.setLocalTime('2027-04-16T08:00');

  await postDueRecurringExpenses(session);

  expect(await readMoneyBalance(session)).toBe(-500);
});

describe('a bank account that holds 1,000 IQD', () => {
  const OVERDRAFT_ERROR = {
    name: 'ConfirmationRequiredError',
    code: 'bankOverdrawn',
    parameters: { accountName: 'Rafidain' },
    figures: [{ label: 'balance', before: '1,000', value: '-500', currency: 'IQD' }],
  };

  async function createBankShop() {
    const shop = await createShop();
    const { id: accountId } = await addBankAccount(shop.session);
    await addAccountOpening(shop.session, { accountId });
    return { ...shop, accountId, expense: { id: 'rent', accountId, currency: 'IQD', amount: '1500' } };
  }

  it('requires a confirmation of an expense of 1,500', async () => {
    const { session, expense } = await createBankShop();

    await expect(postExpense(session, expense)).rejects.toMatchObject(OVERDRAFT_ERROR);
  });

  it('requires a confirmation of a payment voucher of 1,500', async () => {
    const { session, accountId, buildInput } = await createBankShop();

    const payment = postPayment(session, buildInput('1500', { method: 'bank' as const, accountId }));

    await expect(payment).rejects.toMatchObject(OVERDRAFT_ERROR);
  });

  it('requires a confirmation to clear an issued cheque of 1,500', async () => {
    const { session, accountId, addPayment } = await createBankShop();
    const { id: chequeId } = await addPayment('1500', { ...CHEQUE_INPUT, accountId });

    await expect(clearCheque(session, { id: 'clearance', chequeId })).rejects.toMatchObject(OVERDRAFT_ERROR);
  });

  it('hides its balance from a user who cannot open accounts', async () => {
    const { session, expense } = await createBankShop();
    const cashier = await addUser(session, 'cashier', { permissions: ['expenses.manage'] });

    await expect(postExpense(cashier, expense)).rejects.toMatchObject({ code: 'bankOverdrawn', figures: [] });
  });
});

it('posts an overdrawn opening balance without a confirmation', async () => {
  const session = await createTestSession();
  const { id: accountId } = await addBankAccount(session);

  await postAccountOpening(session, { id: 'opening', accountId, currency: 'IQD', amount: '700', isOverdrawn: true });

  expect(await readMoneyBalance(session, accountId)).toBe(-700);
});

it('requires a confirmation to spend more than the owner box holds', async () => {
  const session = await createTestSession();

  const spending = postOwnerBoxEntry(session, { id: 'lunch', kind: 'spending', currency: 'IQD', amount: '1' });

  await expect(spending).rejects.toMatchObject({ code: 'ownerBoxOverdrawn', figures: [{ value: '-1' }] });
});

describe('dinars transferred into a dollar account', () => {
  async function createDollarShop() {
    const { session } = await createShop();
    await addCurrency(session);
    const { id: accountId } = await addBankAccount(session, { defaultCurrency: 'USD' });
    const sourceAccountId = await getCashRegisterId(session);
    const transfer = {
      id: 'deposit',
      sourceAccountId,
      destinationAccountId: accountId,
      currency: 'IQD',
      amount: '400',
    };
    return { session, accountId, transfer };
  }

  it('require a confirmation', async () => {
    const { session, transfer } = await createDollarShop();

    await expect(postMoneyTransfer(session, transfer)).rejects.toMatchObject({
      code: 'accountCurrencyDiffers',
      parameters: { accountName: 'Rafidain', accountCurrency: 'USD', currency: 'IQD' },
    });
  });

  it('need none once the account holds dinars', async () => {
    const { session, accountId, transfer } = await createDollarShop();
    await addAccountOpening(session, { accountId });

    await postMoneyTransfer(session, transfer);

    expect(await readMoneyBalance(session, accountId)).toBe(1400);
  });
});
