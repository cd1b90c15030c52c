import { describe, expect, it } from 'vitest';
import { addExpense, runWithNewId, setUsdRate } from '../../../test/accountFixtures';
import { addBankAccount, addItem, addParty, addSale, readAccountTotals } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { postReceipt } from '../debts';
import { postOtherIncome } from '../expenses';
import { getVatPosition, postOpeningVat, postRevaluation, postVatSettlement, previewRevaluation } from '.';

describe('revaluation', () => {
  const fields = { currency: 'USD', businessDate: '2027-04-15', exchangeRate: { foreign: '1', base: '1450' } };
  const rangeThroughRevaluation = { from: '2027-01-01', to: '2027-04-15' };

  /** A credit sale of 1,000 USD at 1,500 on 15 April. */
  async function createShopWithDollarDebt() {
    const owner = await createTestSession();
    await setUsdRate(owner, '1500');
    const item = await addItem(owner, { isService: true, retailPrice: '1500000' });
    const { id: partyId } = await addParty(owner);
    await addSale(owner, [{ itemId: item.id, quantity: '1' }], {
      partyId,
      currency: 'USD',
      payments: [{ method: 'credit' }],
    });
    return { owner, partyId };
  }

  async function receiveDebtOnLaterDay(owner, partyId) {
    owner.platform.clock.setLocalTime('2027-04-18T09:00');
    await setUsdRate(owner, '1450');
    await runWithNewId(postReceipt, owner, { partyId, currency: 'USD', amount: '1000' });
  }

  it('shows the loss on its date in the adjustment account', async () => {
    const { owner } = await createShopWithDollarDebt();

    await runWithNewId(postRevaluation, owner, fields);

    expect(await readAccountTotals(owner, rangeThroughRevaluation)).toMatchObject({
      receivable: 1_500_000,
      revaluationAdjustment: -50_000,
      exchangeDifferences: 50_000,
    });
  });

  it('counts the loss once when the debt is later received at the same rate', async () => {
    const { owner, partyId } = await createShopWithDollarDebt();
    await runWithNewId(postRevaluation, owner, fields);

    await receiveDebtOnLaterDay(owner, partyId);

    expect(await readAccountTotals(owner)).toMatchObject({
      receivable: 0,
      revaluationAdjustment: 0,
      exchangeDifferences: 50_000,
    });
  });

  it('uses the balances of its date, not the current ones', async () => {
    const { owner, partyId } = await createShopWithDollarDebt();
    await receiveDebtOnLaterDay(owner, partyId);

    expect(await previewRevaluation(owner, fields)).toEqual([
      { account: 'receivable', amount: 100_000, carryingValue: 1_500_000, marketValue: 1_450_000 },
    ]);
  });

  it('counts once when two devices revalue the same date', async () => {
    const { owner } = await createShopWithDollarDebt();
    const second = await addDevice(owner);
    await runWithNewId(postRevaluation, owner, fields);
    await runWithNewId(postRevaluation, second, fields);

    await copyMissingData(second, owner);

    expect(await readAccountTotals(owner, rangeThroughRevaluation)).toMatchObject({ exchangeDifferences: 50_000 });
  });

  it('refuses a second revaluation of a date', async () => {
    const { owner } = await createShopWithDollarDebt();
    await runWithNewId(postRevaluation, owner, fields);

    await expect(runWithNewId(postRevaluation, owner, fields)).rejects.toMatchObject({ code: 'revaluationExists' });
  });
});

describe('VAT settlement', () => {
  /** March has 6,000 of output VAT and 1,500 of input VAT. April has 150 of input VAT. */
  async function createShopWithVat() {
    const owner = await createTestSession();
    await addExpense(owner, { amount: '46000', vatRate: '15', businessDate: '2027-03-10' }, postOtherIncome);
    await addExpense(owner, { amount: '11500', vatRate: '15', businessDate: '2027-03-31' });
    await addExpense(owner, { amount: '1150', vatRate: '15' });
    return owner;
  }

  async function settleVat(owner, amount, periodEnd = '2027-03-31') {
    return runWithNewId(postVatSettlement, owner, { periodEnd, amount, accountId: (await addBankAccount(owner)).id });
  }

  async function createSettledShopWithOpeningVat() {
    const owner = await createShopWithVat();
    await runWithNewId(postOpeningVat, owner, { direction: 'payable', amount: '500' });
    await settleVat(owner, '5000');
    return owner;
  }

  it('settles the opening VAT and the VAT through periodEnd only', async () => {
    const owner = await createSettledShopWithOpeningVat();

    expect(await readAccountTotals(owner)).toMatchObject({ outputVat: 0, inputVat: 150, bank: -5_000 });
  });

  it("keeps the ledger's invariants", async () => {
    const owner = await createSettledShopWithOpeningVat();

    expect(await verifyLedger(owner.database)).toEqual([]);
  });

  it('keeps the rest of a partial payment due', async () => {
    const owner = await createShopWithVat();

    await settleVat(owner, '4000');

    expect(await getVatPosition(owner, '2027-03-31')).toMatchObject({ settledVat: 4_000, vatDue: 500 });
  });

  it('receives a refund when input VAT is the larger side', async () => {
    const owner = await createShopWithVat();
    await runWithNewId(postOpeningVat, owner, { direction: 'reclaimable', amount: '7000' });

    await settleVat(owner, '2500');

    expect(await readAccountTotals(owner)).toMatchObject({ outputVat: 0, inputVat: 150, bank: 2_500 });
  });

  it('refuses more than is due', async () => {
    const owner = await createShopWithVat();

    await expect(settleVat(owner, '4501')).rejects.toMatchObject({
      code: 'vatSettlementTooLarge',
      parameters: { amount: '4,500' },
    });
  });

  it('refuses the VAT position of a date inside the settled period', async () => {
    const owner = await createShopWithVat();
    await settleVat(owner, '4500');

    await expect(getVatPosition(owner, '2027-02-28')).rejects.toMatchObject({ code: 'vatPeriodTooEarly' });
  });

  it('refuses a period that ends before the last settled one', async () => {
    const owner = await createShopWithVat();
    await settleVat(owner, '4500');

    await expect(settleVat(owner, '1', '2027-02-28')).rejects.toMatchObject({ code: 'vatPeriodTooEarly' });
  });
});
