import { describe, expect, it } from 'vitest';
import { bounceCheque, clearCheque, depositCheque, getChequeState, listCheques } from '.';
import { setUsdRate } from '../../../test/accountFixtures';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT } from '../../../test/debtFixtures';
import { addBankAccount, addUser, addVoid, buildSaleInput, readAccountTotals } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { getUnclearedCheques, getVoucherDraft, postPayment } from '../debts';
import { postSale } from '../sales';

/** A customer paid a January sale of 500 with a cheque that is due on 20 April. The shop owes a supplier 800. */
async function createShop(currency = 'IQD') {
  const session = await createTestSession();
  await setUsdRate(session, '1500');
  const customer = await addDebtParty(session, { type: 'customer', currency, creditLimit: '600' });
  const supplier = await addDebtParty(session, { name: 'Huda', type: 'supplier', currency });
  await customer.addCreditSale('500', { businessDate: '2027-01-02' });
  await supplier.addCreditPurchase('800');
  const { id: chequeId } = await customer.addReceipt('500', { ...CHEQUE_INPUT, dueDate: '2027-04-20' });
  const { id: accountId } = await addBankAccount(session);
  const endorsementInput = { method: 'endorsement', endorsedChequeId: chequeId } as const;
  return {
    session,
    customer,
    supplier,
    chequeId,
    endorsementInput,
    endorseCheque: (amount = '500') => supplier.addPayment(amount, endorsementInput),
    addEvent: (command, device = session) => addChequeEvent(device, command, chequeId, { accountId }),
    readUnclearedCheques: () => getUnclearedCheques(session, customer.partyId),
  };
}

describe('an endorsement', () => {
  it('pays the supplier out of cheques receivable', async () => {
    const shop = await createShop();

    await shop.endorseCheque();

    expect(await readAccountTotals(shop.session)).toMatchObject({
      payable: -300,
      chequesReceivable: 0,
      chequesPayable: 0,
    });
  });

  it('credits a foreign cheque at the value at which it was received', async () => {
    const shop = await createShop('USD');
    await setUsdRate(shop.session, '1450');

    await shop.endorseCheque();

    expect(await readAccountTotals(shop.session)).toMatchObject({
      payable: -450_000,
      chequesReceivable: 0,
      exchangeDifferences: 0,
    });
  });

  it('moves the cheque to the endorsed list', async () => {
    const shop = await createShop();

    await shop.endorseCheque();

    const { rows } = await listCheques(shop.session, { direction: 'in', list: 'endorsed', searchText: 'ali 4471' });
    expect(rows).toMatchObject([{ cheque: { party: { name: 'Ali' } }, endorseeName: 'Huda' }]);
  });

  it('refuses a part of the amount', async () => {
    const shop = await createShop();

    await expect(shop.endorseCheque('400')).rejects.toMatchObject({ code: 'endorsedAmountDiffers' });
  });

  it('refuses a cheque that is already endorsed', async () => {
    const shop = await createShop();
    await shop.endorseCheque();

    await expect(shop.endorseCheque()).rejects.toMatchObject({ code: 'chequeNotInHand' });
  });

  it('omits a deposited cheque from the list of held cheques', async () => {
    const shop = await createShop();
    await shop.customer.addReceipt('70', { ...CHEQUE_INPUT, chequeNumber: '9' });
    await shop.addEvent(depositCheque);

    const { rows } = await listCheques(shop.session, { direction: 'in', list: 'held' });

    expect(rows).toMatchObject([{ cheque: { number: '9' } }]);
  });

  it('needs the permission to manage cheques', async () => {
    const { session, supplier, endorsementInput } = await createShop();
    const user = await addUser(session, 'accountant', { permissions: ['debts.pay'] });

    await expect(postPayment(user, supplier.buildInput('500', endorsementInput))).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('returns the cheque to the shop when it is voided', async () => {
    const shop = await createShop();

    await addVoid(shop.session, (await shop.endorseCheque()).id);

    expect((await getChequeState(shop.session, shop.chequeId)).status).toBe('held');
  });

  it('is reissued with the same cheque', async () => {
    const shop = await createShop();
    const { id: sourceDocumentId } = await shop.endorseCheque();

    expect(await getVoucherDraft(shop.session, { direction: 'out', sourceDocumentId })).toMatchObject(
      shop.endorsementInput,
    );
  });

  it("blocks the void of the cheque's receipt", async () => {
    const shop = await createShop();
    await shop.endorseCheque();

    await expect(addVoid(shop.session, shop.chequeId)).rejects.toMatchObject({ code: 'voidBlockedByDocument' });
  });

  it('has no effect if another device cleared the cheque earlier', async () => {
    const shop = await createShop();
    const otherDevice = await addDevice(shop.session);
    await shop.addEvent(clearCheque, otherDevice);
    shop.session.platform.clock.advanceBy(60_000);
    await shop.endorseCheque();

    await copyMissingData(otherDevice, shop.session);

    expect(await readAccountTotals(shop.session)).toMatchObject({ bank: 500, chequesReceivable: 0, payable: -800 });
  });
});

describe('the bounce of an endorsed cheque', () => {
  it("reopens the customer's debt with its original age", async () => {
    const shop = await createShop();
    await shop.endorseCheque();

    await shop.addEvent(bounceCheque);

    expect(await shop.customer.readAging()).toMatchObject([{ buckets: { over90Days: 500 } }]);
  });

  it("reopens the supplier's invoice", async () => {
    const shop = await createShop();
    await shop.endorseCheque();

    await shop.addEvent(bounceCheque);

    expect(await shop.supplier.readOpenAmounts()).toEqual({ 'M-P-1': -800 });
  });

  /** The cheque is endorsed as an advance at a rate of 1,450, and that advance then settles a purchase of 100 USD. */
  async function createEndorsedAdvance() {
    const shop = await createShop('USD');
    const newSupplier = await addDebtParty(shop.session, { type: 'supplier', currency: 'USD' });
    await setUsdRate(shop.session, '1450');
    await newSupplier.addPayment('500', shop.endorsementInput);
    await newSupplier.addCreditPurchase('100');
    return { shop, newSupplier };
  }

  it('reopens a purchase that the advance of the endorsement settled', async () => {
    const { shop, newSupplier } = await createEndorsedAdvance();

    await shop.addEvent(bounceCheque);

    expect(await newSupplier.readOpenAmounts()).toEqual({ 'M-P-2': -10_000 });
  });

  it('reverses the exchange difference of the endorsement', async () => {
    const { shop } = await createEndorsedAdvance();

    await shop.addEvent(bounceCheque);

    expect(await readAccountTotals(shop.session)).toMatchObject({ exchangeDifferences: 0, chequesReceivable: 0 });
  });

  it('blocks the void of the endorsement', async () => {
    const shop = await createShop();
    const endorsement = await shop.endorseCheque();
    await shop.addEvent(bounceCheque);

    await expect(addVoid(shop.session, endorsement.id)).rejects.toMatchObject({ code: 'voidBlockedByDocument' });
  });

  it('leaves the cheque endorsed when it is voided', async () => {
    const shop = await createShop();
    await shop.endorseCheque();

    await addVoid(shop.session, (await shop.addEvent(bounceCheque)).id);

    expect(await getChequeState(shop.session, shop.chequeId)).toMatchObject({ status: 'endorsed', hasConflict: false });
  });

  it('is a conflict after another device has voided the endorsement', async () => {
    const shop = await createShop();
    const endorsement = await shop.endorseCheque();
    const otherDevice = await addDevice(shop.session);
    await addVoid(otherDevice, endorsement.id);
    await shop.addEvent(bounceCheque);

    await copyMissingData(otherDevice, shop.session);

    expect((await getChequeState(shop.session, shop.chequeId)).hasConflict).toBe(true);
  });
});

describe("a customer's uncleared cheques", () => {
  it('count against their credit limit', async () => {
    const { session, customer } = await createShop();
    const lines = [{ itemId: customer.itemId, quantity: '1', unitPrice: '101' }];
    const input = buildSaleInput(session, lines, { partyId: customer.partyId, payments: [{ method: 'credit' }] });

    await expect(postSale(session, input)).rejects.toMatchObject({
      code: 'creditLimitExceeded',
      parameters: { debt: '601' },
    });
  });

  it('include a deposited cheque', async () => {
    const shop = await createShop();
    await shop.addEvent(depositCheque);

    expect(await shop.readUnclearedCheques()).toEqual([{ currency: 'IQD', amount: 500 }]);
  });

  it('omit a cleared cheque', async () => {
    const shop = await createShop();
    await shop.addEvent(clearCheque);

    expect(await shop.readUnclearedCheques()).toEqual([]);
  });

  it.each([
    { time: '2027-04-20T10:00', expected: [{ currency: 'IQD', amount: 500 }] },
    { time: '2027-04-21T10:00', expected: [] },
  ])('include an endorsed cheque only through its due date: $time', async ({ time, expected }) => {
    const shop = await createShop();
    await shop.endorseCheque();

    shop.session.platform.clock.setLocalTime(time);

    expect(await shop.readUnclearedCheques()).toEqual(expected);
  });

  it('omit an endorsed cheque that bounced, which is a debt again', async () => {
    const shop = await createShop();
    await shop.endorseCheque();
    await shop.addEvent(bounceCheque);

    expect(await shop.readUnclearedCheques()).toEqual([]);
  });
});
