import { describe, expect, it } from 'vitest';
import {
  addAccountOpening,
  addRecurringExpense,
  getCashRegisterId,
  readMoneyBalance,
} from '../../../test/accountFixtures';
import { addDebtParty } from '../../../test/debtFixtures';
import { addCurrency } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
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
