import { expect, it } from 'vitest';
import { getCashRegisterId } from '../../../test/accountFixtures';
import { addDebtParty, CHEQUE_INPUT } from '../../../test/debtFixtures';
import { buildSaleInput } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { postOpeningBalance, postReceipt } from '../debts';
import { postExpense } from '../expenses';
import { postSale } from '../sales';

// Today is 15 April 2027.
async function createShop() {
  return addDebtParty(await createTestSession());
}

it('requires a confirmation of an expense dated 2007', async () => {
  const session = await createTestSession();
  const expense = { id: 'rent', accountId: await getCashRegisterId(session), currency: 'IQD', amount: '1000' };

  await expect(postExpense(session, { ...expense, businessDate: '2007-04-15' })).rejects.toMatchObject({
    name: 'ConfirmationRequiredError',
    code: 'dateImplausible',
    parameters: { date: '2007-04-15', today: '2027-04-15' },
  });
});

it("requires a confirmation of a sale with last year's number", async () => {
  const { session, itemId } = await createShop();
  const sale = buildSaleInput(session, [{ itemId, quantity: '1' }], { businessDate: '2026-04-15' });

  await expect(postSale(session, sale)).rejects.toMatchObject({ code: 'dateImplausible' });
});

it('posts a receipt that is less than a year old', async () => {
  const { session, buildInput } = await createShop();

  const receipt = await postReceipt(session, buildInput('1000', { businessDate: '2026-04-16' }));

  expect(receipt.businessDate).toBe('2026-04-16');
});

it('posts an opening debt that is three years old', async () => {
  const { session, buildInput } = await createShop();
  const input = buildInput('1000', { direction: 'in' as const, originalDate: '2024-04-15' });

  expect(await postOpeningBalance(session, input)).toMatchObject({ businessDate: '2024-04-15' });
});

it('requires a confirmation of an opening debt dated 2007', async () => {
  const { session, buildInput } = await createShop();
  const input = buildInput('1000', { direction: 'in' as const, originalDate: '2007-04-15' });

  await expect(postOpeningBalance(session, input)).rejects.toMatchObject({ code: 'dateImplausible' });
});

it.each(['2007-05-01', '2072-05-01'])('requires a confirmation of a cheque due on %s', async (dueDate) => {
  const { session, buildInput } = await createShop();

  await expect(postReceipt(session, buildInput('1000', { ...CHEQUE_INPUT, dueDate }))).rejects.toMatchObject({
    code: 'dueDateImplausible',
    parameters: { dueDate, businessDate: '2027-04-15' },
  });
});
