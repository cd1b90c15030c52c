import { describe, expect, it } from 'vitest';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT } from '../../../test/debtFixtures';
import { addBankAccount, addParty } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { clearCheque } from '../cheques';
import { createCustomer } from '../sales';
import { deleteParty, getParty, saveParty } from '.';

describe('a name that another party has', () => {
  const CONFIRMATION_ERROR = {
    name: 'ConfirmationRequiredError',
    code: 'partyNameRepeated',
    parameters: { partyName: 'أحمد علي' },
  };

  async function createShop() {
    const session = await createTestSession();
    return { session, party: await addParty(session, { name: 'أحمد علي', phone: '0770' }) };
  }

  it('requires a confirmation, however it is spelled', async () => {
    const { session } = await createShop();

    const saving = saveParty(session, { id: 'second', name: 'احمد  علي', type: 'customer' });

    await expect(saving).rejects.toMatchObject(CONFIRMATION_ERROR);
  });

  it('requires a confirmation during a sale', async () => {
    const { session } = await createShop();

    await expect(createCustomer(session, { id: 'second', name: 'أحمد علي' })).rejects.toMatchObject(CONFIRMATION_ERROR);
  });

  it('is not a longer name that starts with it', async () => {
    const { session } = await createShop();

    expect(await saveParty(session, { id: 'second', name: 'أحمد', type: 'customer' })).toMatchObject({ name: 'أحمد' });
  });

  it('is not questioned again by an edit of another field', async () => {
    const { session } = await createShop();
    const { id, name, type } = await addParty(session, { name: 'أحمد علي' });

    expect(await saveParty(session, { id, name, type, phone: '0780' })).toMatchObject({ phone: '0780' });
  });
});

describe('deleting a settled party', () => {
  async function createChequeShop() {
    const shop = await addDebtParty(await createTestSession());
    await shop.addCreditSale('1000');
    return { ...shop, cheque: await shop.addReceipt('1000', CHEQUE_INPUT) };
  }

  it('is refused while their cheque has not cleared', async () => {
    const { session, partyId } = await createChequeShop();

    await expect(deleteParty(session, partyId)).rejects.toMatchObject({ code: 'partyHasCheques' });
  });

  it('succeeds after their cheque cleared', async () => {
    const { session, partyId, cheque } = await createChequeShop();
    await addChequeEvent(session, clearCheque, cheque.id, { accountId: (await addBankAccount(session)).id });

    await deleteParty(session, partyId);

    expect((await getParty(session, partyId)).party.isDeleted).toBe(true);
  });

  it('is refused while a cheque issued to them has not cleared', async () => {
    const { session, partyId, addCreditPurchase, addPayment } = await addDebtParty(await createTestSession());
    await addCreditPurchase('1000');
    await addPayment('1000', { ...CHEQUE_INPUT, accountId: (await addBankAccount(session)).id });

    await expect(deleteParty(session, partyId)).rejects.toMatchObject({ code: 'partyHasCheques' });
  });

  it('is refused while a cheque endorsed to them is not past due', async () => {
    const { session, cheque } = await createChequeShop();
    const supplier = await addDebtParty(session, { name: 'Baghdad Foods' });
    await supplier.addCreditPurchase('1000');
    await supplier.addPayment('1000', { method: 'endorsement', endorsedChequeId: cheque.id });

    await expect(deleteParty(session, supplier.partyId)).rejects.toMatchObject({ code: 'partyHasCheques' });
  });
});
