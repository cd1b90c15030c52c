import { describe, expect, it } from 'vitest';
import { addAccountOpening, addMoneyTransfer, addRecurringExpense } from '../../../test/accountFixtures';
import { addDebtParty } from '../../../test/debtFixtures';
import { addUser, readAccountTotals } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { OWNER_BOX_ID } from '../../domain';
import { postReceipt } from '../debts';
import { createCurrency, updateCurrency } from '.';

/** The dollar was 1,500 on 15 April and is 1,450 today, 17 April. */
async function createShop() {
  const session = await createTestSession();
  await createCurrency(session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1500' } });
  session.platform.clock.setLocalTime('2027-04-17T10:00');
  await updateCurrency(session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1450' } });
  return session;
}

const DOLLARS = { currency: 'USD', amount: '100' };

describe('a back-dated document uses the rate of its date', () => {
  it('for an opening balance', async () => {
    const opening = await addAccountOpening(await createShop(), { ...DOLLARS, businessDate: '2027-04-16' });

    expect(opening.movement.baseAmount).toBe(150_000);
  });

  it('for a drawing', async () => {
    const input = { ...DOLLARS, destinationAccountId: OWNER_BOX_ID, businessDate: '2027-04-16' };

    expect(await addMoneyTransfer(await createShop(), input)).toMatchObject({ marketValue: -150_000 });
  });

  it('for a voucher, without an approval of that rate', async () => {
    const { session, buildInput } = await addDebtParty(await createShop());
    const user = await addUser(session, 'accountant', { permissions: ['debts.collect', 'documents.backdate'] });

    const receipt = await postReceipt(user, buildInput('100', { currency: 'USD', businessDate: '2027-04-16' }));

    expect(receipt.baseAmount).toBe(150_000);
  });

  it('for the foreign debt that a voucher settles in the base currency', async () => {
    const { addReceipt } = await addDebtParty(await createShop());

    const receipt = await addReceipt('150000', { debtCurrency: 'USD', businessDate: '2027-04-16' });

    expect(receipt.settlement.amount).toBe(10_000);
  });

  it("for a party's opening balance", async () => {
    const { addOpeningBalance } = await addDebtParty(await createShop());

    const opening = await addOpeningBalance('100', { currency: 'USD', businessDate: '2027-04-16' });

    expect(opening.baseAmount).toBe(150_000);
  });

  it('for a missed recurring expense', async () => {
    const session = await createShop();

    await addRecurringExpense(session, { ...DOLLARS, nextDate: '2027-04-16' });

    expect(await readAccountTotals(session)).toMatchObject({ expenses: 150_000 });
  });
});

it('uses the earliest rate for a date before the history', async () => {
  const opening = await addAccountOpening(await createShop(), { ...DOLLARS, businessDate: '2027-01-01' });

  expect(opening.movement.baseAmount).toBe(150_000);
});
