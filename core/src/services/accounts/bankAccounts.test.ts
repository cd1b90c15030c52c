import { describe, expect, it } from 'vitest';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT } from '../../../test/debtFixtures';
import { addBankAccount } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { depositCheque } from '../cheques';
import { postPayment } from '../debts';
import { createBankAccount, deleteBankAccount } from '.';

async function createShop() {
  const shop = await addDebtParty(await createTestSession());
  return { ...shop, accountId: (await addBankAccount(shop.session)).id };
}

it('refuses to delete an account in which an uncleared cheque is deposited', async () => {
  const { session, accountId, addReceipt } = await createShop();
  await addChequeEvent(session, depositCheque, (await addReceipt('1000', CHEQUE_INPUT)).id, { accountId });

  await expect(deleteBankAccount(session, accountId)).rejects.toMatchObject({ code: 'accountHasCheques' });
});

it('requires a confirmation of a second account with the same name', async () => {
  const { session } = await createShop();

  const creation = createBankAccount(session, { id: 'second', name: 'rafidain', currency: 'IQD' });

  await expect(creation).rejects.toMatchObject({ code: 'accountNameRepeated' });
});

describe('the number of an issued cheque', () => {
  async function createChequeShop() {
    const { session, accountId, addPayment } = await createShop();
    await addPayment('1000', { ...CHEQUE_INPUT, accountId });
    return { ...(await addDebtParty(session, { name: 'Baghdad Foods' })), accountId };
  }

  it.each(['4471', '004471'])('requires a confirmation when %s goes to another payee', async (chequeNumber) => {
    const { session, accountId, buildInput } = await createChequeShop();

    const payment = postPayment(session, buildInput('500', { ...CHEQUE_INPUT, accountId, chequeNumber }));

    await expect(payment).rejects.toMatchObject({
      code: 'chequeNumberRepeated',
      parameters: { number: 'M-PV-1', partyName: 'Ali' },
    });
  });

  it("can repeat in another account's cheque book", async () => {
    const { session, buildInput } = await createChequeShop();
    const { id: accountId } = await addBankAccount(session, { name: 'Rasheed' });

    expect(await postPayment(session, buildInput('500', { ...CHEQUE_INPUT, accountId }))).toMatchObject({
      number: 'M-PV-2',
    });
  });
});
