import { expect, it } from 'vitest';
import { addAccountOpening } from '../../../test/accountFixtures';
import { addDebtParty } from '../../../test/debtFixtures';
import { addBankAccount } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { postReceipt } from '../debts';
import { postExpense } from '../expenses';

it("requires a confirmation of a receipt before the party's opening debt", async () => {
  const { session, addOpeningBalance, buildInput } = await addDebtParty(await createTestSession());
  await addOpeningBalance('5000');

  await expect(postReceipt(session, buildInput('1000', { businessDate: '2027-04-12' }))).rejects.toMatchObject({
    code: 'dateBeforeOpening',
    parameters: { number: 'M-OB-1', date: '2027-04-15' },
  });
});

it('posts a receipt between two opening debts', async () => {
  const { session, addOpeningBalance, buildInput } = await addDebtParty(await createTestSession());
  await addOpeningBalance('5000', { originalDate: '2027-01-10' });
  await addOpeningBalance('2000');

  expect(await postReceipt(session, buildInput('1000', { businessDate: '2027-04-12' }))).toMatchObject({
    number: 'M-RV-1',
  });
});

it("requires a confirmation of an expense before the bank's opening balance", async () => {
  const session = await createTestSession();
  const { id: accountId } = await addBankAccount(session);
  await addAccountOpening(session, { accountId });
  const expense = { id: 'fee', accountId, currency: 'IQD', amount: '100', businessDate: '2027-04-12' };

  await expect(postExpense(session, expense)).rejects.toMatchObject({ code: 'dateBeforeOpening' });
});
