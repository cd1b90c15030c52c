import { describe, expect, it } from 'vitest';
import { postExchangeAdjustments } from '.';
import { addAccountOpening, setUsdRate } from '../../../test/accountFixtures';
import { addDebtParty, createDebtFixtures } from '../../../test/debtFixtures';
import { addBankAccount, addVoid, readAccountTotals } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { getCashRegisterState, getShift } from '../shifts';

const USD_AT_1400 = { currency: 'USD', exchangeRate: { foreign: '1', base: '1400' } };

async function createShop() {
  const shop = await addDebtParty(await createTestSession(), { type: 'customer' });
  await setUsdRate(shop.session, '1500');
  return shop;
}

describe('a void that brings a foreign balance to zero', () => {
  /**
   * In March: receipts of 100 USD at 1,500 and at 1,400, and a payment of 100 USD. The second receipt is then voided.
   */
  async function createResidue() {
    const shop = await createShop();
    await openTestShift(shop.session, [
      { currency: 'IQD', counted: '0' },
      { currency: 'USD', counted: '0' },
    ]);
    const businessDate = '2027-03-10';
    await shop.addReceipt('100', { currency: 'USD', businessDate });
    const otherCustomer = await addDebtParty(shop.session);
    const receipt = await otherCustomer.addReceipt('100', { ...USD_AT_1400, businessDate });
    await shop.addPayment('100', { currency: 'USD', businessDate });
    await addVoid(shop.session, receipt.id);
    return shop.session;
  }

  it('writes off the remaining base value', async () => {
    expect(await readAccountTotals(await createResidue())).toMatchObject({ cashRegister: 0, exchangeDifferences: 0 });
  });

  it("adds no line to the shift's cash movements", async () => {
    const session = await createResidue();

    const { report } = await getShift(session, (await getCashRegisterState(session)).openShift.id);

    expect(report.cashFlows[1].movements).toMatchObject([{ documentType: 'receipt' }, { documentType: 'payment' }]);
  });

  it('posts the write-off in the period of the last entry', async () => {
    const totals = await readAccountTotals(await createResidue(), { from: '2027-03-01', to: '2027-03-31' });

    expect(totals).toMatchObject({ cashRegister: 0, exchangeDifferences: 0 });
  });
});

describe('two offline devices that bring a foreign balance to zero', () => {
  /** Both devices see the residue before either has the other's adjustment. */
  async function adjustOnBothDevices(session, otherDevice) {
    await copyMissingData(session, otherDevice);
    await copyMissingData(otherDevice, session);
    await postExchangeAdjustments(session);
    await postExchangeAdjustments(otherDevice);
    await copyMissingData(otherDevice, session);
  }

  it("write off a bank account's remaining base value once", async () => {
    const { session, partyId, addReceipt, addPayment } = await createShop();
    const bank = { method: 'bank', accountId: (await addBankAccount(session)).id, currency: 'USD' } as const;
    await addAccountOpening(session, { ...bank, amount: '100' });
    const otherDevice = await addDevice(session);
    await createDebtFixtures(otherDevice, partyId).addPayment('100', bank);
    await addReceipt('100', { ...bank, ...USD_AT_1400 });
    await addPayment('100', bank);

    await adjustOnBothDevices(session, otherDevice);

    expect(await readAccountTotals(session)).toMatchObject({ bank: 0 });
  });

  it("write off a customer's remaining base value once", async () => {
    const { session, partyId, addCreditSale } = await createShop();
    const otherDevice = await addDevice(session);
    await addCreditSale('100', { currency: 'USD' });
    await createDebtFixtures(otherDevice, partyId).addReceipt('100', USD_AT_1400);

    await adjustOnBothDevices(session, otherDevice);

    expect(await readAccountTotals(session)).toMatchObject({ receivable: 0, exchangeDifferences: 10_000 });
  });
});
