import { describe, expect, it } from 'vitest';
import {
  bounceCheque,
  clearCheque,
  countChequesDueSoon,
  depositCheque,
  getChequeState,
  isChequeReminderDue,
  listCheques,
  recordChequeReminder,
} from '.';
import { getCashRegisterId } from '../../../test/accountFixtures';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT } from '../../../test/debtFixtures';
import { addBankAccount, addCurrency, addUser, addVoid, readAccountTotals } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { deleteBankAccount, listUnclearedEntries } from '../accounts';
import { postReceipt } from '../debts';

async function createShop() {
  const shop = await addDebtParty(await createTestSession());
  const { id: accountId } = await addBankAccount(shop.session);
  return {
    ...shop,
    accountId,
    receiveCheque: (amount, input = {}) => shop.addReceipt(amount, { ...CHEQUE_INPUT, ...input }),
    issueCheque: (amount, input = {}) => shop.addPayment(amount, { ...CHEQUE_INPUT, accountId, ...input }),
    addEvent: (command, cheque, input = {}) =>
      addChequeEvent(shop.session, command, cheque.id, { accountId, ...input }),
    readTotals: () => readAccountTotals(shop.session),
  };
}

describe('a received cheque', () => {
  it('moves the debt to cheques receivable', async () => {
    const shop = await createShop();
    await shop.addCreditSale('500');

    await shop.receiveCheque('500');

    expect(await shop.readTotals()).toMatchObject({ receivable: 0, chequesReceivable: 500, bank: 0 });
  });

  it('stays in cheques receivable when it is deposited', async () => {
    const shop = await createShop();
    await shop.addCreditSale('500');
    const cheque = await shop.receiveCheque('500');

    await shop.addEvent(depositCheque, cheque);

    expect(await shop.readTotals()).toMatchObject({ receivable: 0, chequesReceivable: 500, bank: 0 });
  });

  it('clears into the account of its deposit', async () => {
    const shop = await createShop();
    const cheque = await shop.receiveCheque('500');
    await shop.addEvent(depositCheque, cheque);

    await shop.addEvent(clearCheque, cheque, { accountId: null });

    expect(await shop.readTotals()).toMatchObject({ chequesReceivable: 0, bank: 500 });
  });

  it('can be cashed into the register', async () => {
    const shop = await createShop();
    const accountId = await getCashRegisterId(shop.session);

    await shop.addEvent(clearCheque, await shop.receiveCheque('500'), { accountId });

    expect(await shop.readTotals()).toMatchObject({ chequesReceivable: 0, cashRegister: 500, bank: 0 });
  });

  it('needs a number, a bank and a due date', async () => {
    const shop = await createShop();

    await expect(shop.addReceipt('500', { method: 'cheque' })).rejects.toMatchObject({
      issues: [{ field: 'chequeNumber' }, { field: 'dueDate' }, { field: 'bankName' }],
    });
  });

  it('asks for confirmation of a repeated number', async () => {
    const shop = await createShop();
    await shop.receiveCheque('500');

    await expect(
      postReceipt(shop.session, shop.buildInput('500', { ...CHEQUE_INPUT, chequeNumber: '٤٤٧١' })),
    ).rejects.toMatchObject({ code: 'chequeNumberRepeated' });
  });
});

describe('an issued cheque', () => {
  it('moves the debt to cheques payable', async () => {
    const shop = await createShop();
    await shop.addCreditPurchase('500');

    await shop.issueCheque('500');

    expect(await shop.readTotals()).toMatchObject({ payable: 0, chequesPayable: -500, bank: 0 });
  });

  it('credits the account on which it is drawn when it clears', async () => {
    const shop = await createShop();

    await shop.addEvent(clearCheque, await shop.issueCheque('500'), { accountId: null });

    expect(await shop.readTotals()).toMatchObject({ chequesPayable: 0, bank: -500 });
  });

  it('blocks the deletion of its bank account', async () => {
    const shop = await createShop();
    await shop.issueCheque('500');

    await expect(deleteBankAccount(shop.session, shop.accountId)).rejects.toMatchObject({ code: 'accountHasCheques' });
  });

  it('reopens the purchase when it bounces', async () => {
    const shop = await createShop();
    await shop.addCreditPurchase('500');

    await shop.addEvent(bounceCheque, await shop.issueCheque('500'));

    expect(await shop.readOpenAmounts()).toEqual({ 'M-P-1': -500 });
  });
});

describe('a bounce', () => {
  it('reopens the debt with its original age', async () => {
    const shop = await createShop();
    await shop.addCreditSale('500', { businessDate: '2027-01-02' });

    await shop.addEvent(bounceCheque, await shop.receiveCheque('700'));

    expect(await shop.readAging()).toMatchObject([{ balance: 500, buckets: { over90Days: 500 } }]);
  });

  it('reverses the discount and the exchange difference', async () => {
    const shop = await createShop();
    await addCurrency(shop.session);
    await shop.addCreditSale('100', { currency: 'USD' });
    const cheque = await shop.receiveCheque('130000', { debtCurrency: 'USD', settledAmount: '90', discount: '10' });

    await shop.addEvent(bounceCheque, cheque);

    expect(await shop.readTotals()).toMatchObject({
      receivable: 150_000,
      chequesReceivable: 0,
      settlementDiscounts: 0,
      exchangeDifferences: 0,
    });
  });

  it("reopens a later invoice that the cheque's advance settled", async () => {
    const shop = await createShop();
    const cheque = await shop.receiveCheque('700');
    await shop.addCreditSale('500');

    await shop.addEvent(bounceCheque, cheque);

    expect(await shop.readOpenAmounts()).toEqual({ 'M-S-1': 500 });
  });
});

describe('an opening cheque', () => {
  it('posts against opening equity', async () => {
    const shop = await createShop();

    await shop.addOpeningCheque('500');

    expect(await shop.readTotals()).toMatchObject({ chequesReceivable: 500, openingEquity: -500, receivable: 0 });
  });

  it('becomes a debt that ages from its due date when it bounces', async () => {
    const shop = await createShop();

    await shop.addEvent(bounceCheque, await shop.addOpeningCheque('500', { dueDate: '2027-03-01' }));

    expect(await shop.readAging()).toMatchObject([{ buckets: { days31To60: 500 } }]);
  });
});

describe('outcomes', () => {
  it('refuses a second outcome', async () => {
    const shop = await createShop();
    const cheque = await shop.receiveCheque('500');
    await shop.addEvent(clearCheque, cheque);

    await expect(shop.addEvent(bounceCheque, cheque)).rejects.toMatchObject({ code: 'chequeStatusChanged' });
  });

  it('counts only the earlier outcome of two offline devices', async () => {
    const shop = await createShop();
    await shop.addCreditSale('500');
    const cheque = await shop.receiveCheque('500');
    const secondDevice = await addDevice(shop.session);
    secondDevice.platform.clock.advanceBy(60_000);
    await shop.addEvent(clearCheque, cheque);
    await addChequeEvent(secondDevice, bounceCheque, cheque.id);

    await copyMissingData(shop.session, secondDevice);

    expect(await readAccountTotals(secondDevice)).toMatchObject({ bank: 500, chequesReceivable: 0, receivable: 0 });
  });

  it('returns to the previous status when an outcome is voided', async () => {
    const shop = await createShop();
    const cheque = await shop.receiveCheque('500');
    await shop.addEvent(depositCheque, cheque);
    const bounce = await shop.addEvent(bounceCheque, cheque);

    await addVoid(shop.session, bounce.id);

    expect((await getChequeState(shop.session, cheque.id)).status).toBe('deposited');
  });

  it('refuses to void the voucher of a cleared cheque', async () => {
    const shop = await createShop();
    const cheque = await shop.receiveCheque('500');
    await shop.addEvent(clearCheque, cheque);

    await expect(addVoid(shop.session, cheque.id)).rejects.toMatchObject({ code: 'voidBlockedByDocument' });
  });

  it('refuses an outcome dated before the cheque was received', async () => {
    const shop = await createShop();
    const cheque = await shop.receiveCheque('500');

    await expect(shop.addEvent(clearCheque, cheque, { businessDate: '2027-04-14' })).rejects.toMatchObject({
      code: 'chequeEventTooEarly',
    });
  });
});

describe('queries', () => {
  it('lists outstanding cheques by due date', async () => {
    const shop = await createShop();
    await shop.receiveCheque('1', { dueDate: '2027-06-01' });
    await shop.addEvent(depositCheque, await shop.addOpeningCheque('2', { dueDate: '2027-05-01' }));
    await shop.addEvent(clearCheque, await shop.receiveCheque('3'));

    expect((await listCheques(shop.session, { direction: 'in', list: 'outstanding' })).rows).toMatchObject([
      { cheque: { amount: 2 }, status: 'deposited' },
      { cheque: { amount: 1 }, status: 'held' },
    ]);
  });

  it('finds a cleared cheque by its party and number', async () => {
    const shop = await createShop();
    await shop.addEvent(clearCheque, await shop.receiveCheque('1'));
    await shop.addEvent(clearCheque, await shop.receiveCheque('2', { chequeNumber: '9008' }));

    const { rows } = await listCheques(shop.session, { direction: 'in', list: 'cleared', searchText: 'ali ٩٠٠' });

    expect(rows).toMatchObject([{ cheque: { amount: 2 } }]);
  });

  it("finds a cleared cheque by its number among the bank's entries", async () => {
    const { session, accountId, addEvent, receiveCheque } = await createShop();
    await addEvent(clearCheque, await receiveCheque('1'));
    await addEvent(clearCheque, await receiveCheque('2', { chequeNumber: '9008' }));

    const { rows } = await listUnclearedEntries(session, { accountId, currency: 'IQD', searchText: '9008' });

    expect(rows).toMatchObject([{ amount: 2 }]);
  });

  it('counts the cheques that are overdue or due within seven days', async () => {
    const shop = await createShop();
    await shop.receiveCheque('1', { dueDate: '2027-04-01' });
    await shop.receiveCheque('1', { dueDate: '2027-04-22' });
    await shop.receiveCheque('1', { dueDate: '2027-04-23' });
    await shop.issueCheque('1');

    expect(await countChequesDueSoon(shop.session)).toEqual({ in: 2, out: 1 });
  });

  it('has no reminder due after one was recorded today', async () => {
    const { session, receiveCheque } = await createShop();
    await receiveCheque('1', { dueDate: '2027-04-16' });

    await recordChequeReminder(session);

    expect(await isChequeReminderDue(session)).toBe(false);
  });

  it('has a reminder due again on the next day', async () => {
    const { session, receiveCheque } = await createShop();
    await receiveCheque('1', { dueDate: '2027-04-16' });
    await recordChequeReminder(session);

    session.platform.clock.setLocalTime('2027-04-16T08:00');

    expect(await isChequeReminderDue(session)).toBe(true);
  });

  it("hides another user's cheque from a cashier", async () => {
    const shop = await createShop();
    const cheque = await shop.receiveCheque('500');

    await expect(getChequeState(await addUser(shop.session, 'cashier'), cheque.id)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('a cheque that one device voided while another cleared it', () => {
  async function createConflict() {
    const shop = await createShop();
    await shop.addCreditSale('500');
    const cheque = await shop.receiveCheque('500');
    const otherDevice = await addDevice(shop.session);
    const clearance = await addChequeEvent(otherDevice, clearCheque, cheque.id, { accountId: shop.accountId });
    await addVoid(shop.session, cheque.id);
    await copyMissingData(otherDevice, shop.session);
    return { ...shop, clearance };
  }

  it('stays in the outstanding list as voided', async () => {
    const { session } = await createConflict();

    const { rows } = await listCheques(session, { direction: 'in', list: 'outstanding' });

    expect(rows).toMatchObject([{ status: 'voided' }]);
  });

  it('leaves only the debt once the clearance is voided too', async () => {
    const shop = await createConflict();

    await addVoid(shop.session, shop.clearance.id);

    expect(await shop.readTotals()).toMatchObject({ receivable: 500, chequesReceivable: 0, bank: 0 });
  });
});
