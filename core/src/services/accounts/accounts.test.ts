import { describe, expect, it } from 'vitest';
import {
  addAccountOpening,
  addExpense,
  addMoneyTransfer,
  getCashRegisterId,
  readMoneyBalance,
  runWithNewId,
  setUsdRate,
} from '../../../test/accountFixtures';
import { addBankAccount, addItem, addParty, addSale, addVoid, readAccountTotals } from '../../../test/fixtures';
import { addDevice } from '../../../test/secondDevice';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { OWNER_BOX_ID } from '../../domain';
import { postPayment, postReceipt } from '../debts';
import { PAGE_SIZE } from '../framework';
import { getExpectedCash } from '../shifts';
import {
  deleteBankAccount,
  listAccountBalances,
  listBookEntries,
  postAccountOpening,
  postCashReconciliation,
  postMoneyTransfer,
} from '.';

/** A register with 100 USD that cost 1,500 each, while the rate is 1,450. */
async function createShopWithDollars() {
  const owner = await createTestSession();
  await setUsdRate(owner, '1500');
  await addAccountOpening(owner, { currency: 'USD', amount: '100' });
  await setUsdRate(owner, '1450');
  return owner;
}

describe('transfers', () => {
  it('moves foreign money at its carrying value', async () => {
    const owner = await createShopWithDollars();

    await addMoneyTransfer(owner, {
      destinationAccountId: (await addBankAccount(owner)).id,
      currency: 'USD',
      amount: '100',
    });

    expect(await readAccountTotals(owner)).toMatchObject({ cashRegister: 0, bank: 150_000, exchangeDifferences: 0 });
  });

  it('realizes the loss when a currency is sold', async () => {
    const owner = await createShopWithDollars();

    await addMoneyTransfer(owner, {
      currency: 'USD',
      amount: '100',
      receivedCurrency: 'IQD',
      receivedAmount: '146000',
    });

    expect(await readAccountTotals(owner)).toMatchObject({ cashRegister: 146_000, exchangeDifferences: 4_000 });
  });

  it('carries a bought currency at its cost', async () => {
    const owner = await createShopWithDollars();

    const transfer = await addMoneyTransfer(owner, { amount: '14700', receivedCurrency: 'USD', receivedAmount: '10' });

    expect(transfer.destination).toMatchObject({ currency: 'USD', amount: 1_000, baseAmount: 14_700 });
  });

  it("moves cash to another device's register", async () => {
    const owner = await createTestSession();
    const destinationAccountId = await getCashRegisterId(await addDevice(owner));

    await addMoneyTransfer(owner, { destinationAccountId });

    expect(await readMoneyBalance(owner, destinationAccountId)).toBe(1_000);
  });

  it('posts a repeated transfer once', async () => {
    const owner = await createTestSession();
    const input = { id: 'transfer', destinationAccountId: OWNER_BOX_ID };

    await addMoneyTransfer(owner, input);
    await addMoneyTransfer(owner, input);

    expect(await readMoneyBalance(owner, OWNER_BOX_ID)).toBe(1_000);
  });

  it.each([
    { code: 'transferToSameAccount', changes: { receivedCurrency: 'USD' } },
    { code: 'required', changes: { receivedAmount: '' } },
    { code: 'unusualExchange', changes: { receivedAmount: '14500' } },
    { code: 'insufficientCash', changes: { amount: '100.01' } },
    { code: 'ownerTransferCurrency', changes: { destinationAccountId: OWNER_BOX_ID } },
  ])('refuses an exchange with $code', async ({ code, changes }) => {
    const owner = await createShopWithDollars();
    const accountId = await getCashRegisterId(owner);
    const input = {
      id: 'transfer',
      sourceAccountId: accountId,
      destinationAccountId: accountId,
      currency: 'USD',
      amount: '100',
      receivedCurrency: 'IQD',
      receivedAmount: '145000',
    };

    await expect(postMoneyTransfer(owner, { ...input, ...changes })).rejects.toMatchObject({ code });
  });
});

describe('bank accounts', () => {
  it('posts an overdrawn opening balance against opening equity', async () => {
    const owner = await createTestSession();

    await addAccountOpening(owner, { accountId: (await addBankAccount(owner)).id, isOverdrawn: true });

    expect(await readAccountTotals(owner)).toMatchObject({ bank: -1_000, openingEquity: 1_000 });
  });

  it('refuses a second opening balance', async () => {
    const owner = await createTestSession();
    await addAccountOpening(owner);

    await expect(addAccountOpening(owner)).rejects.toMatchObject({ code: 'accountOpeningExists' });
  });

  it('refuses to delete an account with a balance', async () => {
    const owner = await createTestSession();
    const { id: accountId } = await addBankAccount(owner);
    await addAccountOpening(owner, { accountId });

    await expect(deleteBankAccount(owner, accountId)).rejects.toMatchObject({ code: 'accountHasBalance' });
  });

  it('lists a deleted account again when a void gives it a balance', async () => {
    const owner = await createTestSession();
    const { id: accountId } = await addBankAccount(owner);
    await addAccountOpening(owner, { accountId });
    const expense = await addExpense(owner, { accountId });
    await deleteBankAccount(owner, accountId);

    await addVoid(owner, expense.id);

    expect((await listAccountBalances(owner))[1]).toMatchObject({
      account: { id: accountId },
      balances: [{ amount: 1_000 }],
    });
  });
});

describe('the account book', () => {
  it('continues the running balance on the next page', async () => {
    const owner = await createTestSession();
    const book = { accountId: await getCashRegisterId(owner), currency: 'IQD' };
    await addAccountOpening(owner, { amount: '90000' });
    for (let index = 0; index <= PAGE_SIZE; index++) await addExpense(owner);

    const firstPage = await listBookEntries(owner, book);
    const secondPage = await listBookEntries(owner, { ...book, cursor: firstPage.nextCursor });

    expect(firstPage.rows[0]).toMatchObject({ number: 'M-E-51', balance: 39_000 });
    expect(secondPage.rows).toMatchObject([
      { amount: -1_000, balance: 89_000 },
      { amount: 90_000, balance: 90_000 },
    ]);
  });

  it('finds an entry by its title, with the balance after it', async () => {
    const owner = await createTestSession();
    const book = { accountId: await getCashRegisterId(owner), currency: 'IQD' };
    await addAccountOpening(owner, { amount: '9000' });
    await addExpense(owner, { note: 'إيجار' });
    await addExpense(owner);

    const { rows } = await listBookEntries(owner, { ...book, searchText: 'ايجار' });

    expect(rows).toMatchObject([{ number: 'M-E-1', balance: 8_000 }]);
  });

  it('excludes later entries from the balances of an earlier period', async () => {
    const owner = await createTestSession();
    await addExpense(owner);
    await addAccountOpening(owner, { amount: '9000', businessDate: '2027-03-01' });

    const { rows } = await listBookEntries(owner, {
      accountId: await getCashRegisterId(owner),
      currency: 'IQD',
      range: { from: '2027-03-01', to: '2027-03-31' },
    });

    expect(rows).toMatchObject([{ amount: 9_000, balance: 9_000 }]);
  });
});

describe('cash', () => {
  it('reports 75,000 IQD and 20 USD on separate lines', async () => {
    const owner = await createTestSession();
    await setUsdRate(owner, '1500');
    await addAccountOpening(owner, { amount: '75000' });
    await addAccountOpening(owner, { currency: 'USD', amount: '20' });

    const [register] = await listAccountBalances(owner);

    expect(register.balances).toMatchObject([
      { currency: 'IQD', amount: 75_000 },
      { currency: 'USD', amount: 2_000 },
    ]);
  });

  it('asks for confirmation of an opening balance after the first float', async () => {
    const owner = await createTestSession();
    const { cashRegisterId: accountId } = await openTestShift(owner, '5000');

    await expect(
      postAccountOpening(owner, { id: 'opening', accountId, currency: 'IQD', amount: '5000' }),
    ).rejects.toMatchObject({ code: 'openingAfterFloat', figures: [{ before: '5,000', value: '10,000' }] });
  });

  it('posts a foreign cash shortage at its carrying value', async () => {
    const owner = await createShopWithDollars();

    await runWithNewId(postCashReconciliation, owner, {
      accountId: await getCashRegisterId(owner),
      currency: 'USD',
      counted: '90',
    });

    expect(await readAccountTotals(owner)).toMatchObject({ cashRegister: 135_000, cashOverAndShort: 15_000 });
  });

  it('expects 260,000 after a float of 50,000, sales of 200,000, a receipt of 30,000 and a payment of 20,000', async () => {
    const owner = await createTestSession();
    const item = await addItem(owner, { retailPrice: '200000' });
    const shift = await openTestShift(owner, '50000');

    await addSale(owner, [{ itemId: item.id, quantity: '1' }]);
    await runWithNewId(postReceipt, owner, { partyId: (await addParty(owner)).id, currency: 'IQD', amount: '30000' });
    await runWithNewId(postPayment, owner, { partyId: (await addParty(owner)).id, currency: 'IQD', amount: '20000' });

    expect((await getExpectedCash(owner, shift.id)).balances).toMatchObject([{ amount: 260_000 }]);
  });
});
