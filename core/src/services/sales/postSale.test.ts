import { beforeEach, describe, expect, it } from 'vitest';
import {
  addBankAccount,
  addCurrency,
  addItem,
  addParty,
  addPurchase,
  addSale,
  addUser,
  buildSaleInput,
  readAccountTotals,
  readBatches,
} from '../../../test/fixtures';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { IDENTITY_RATE } from '../../domain';
import { getShopSettings, runWrite, saveMasterRecord } from '../framework';
import { postSale } from './postSale';

let session;
let item;

beforeEach(async () => {
  session = await createTestSession();
  item = await addItem(session, { cost: '600', openingQuantity: '100' });
});

/** Posts a one-line sale without any approval. The line defaults to one piece of water. */
function sellLine(seller, line = {}, input = {}) {
  return postSale(seller, buildSaleInput(seller, [{ itemId: item.id, quantity: '1', ...line }], input));
}

async function addCashierOnShift() {
  const cashier = await addUser(session, 'cashier');
  await openTestShift(cashier);
  return cashier;
}

describe('amounts', () => {
  async function sellIncludingVat(lineCount: number, discount) {
    const shop = await createTestSession({ baseCurrency: 'SAR', vatRate: '15' });
    const settings = await getShopSettings(shop.database.reader);
    await runWrite(shop, (context) =>
      saveMasterRecord(context, 'shopSettings', { ...settings, pricesIncludeVat: true }),
    );
    const { id: itemId } = await addItem(shop, { retailPrice: '10', cost: '6', openingQuantity: '5' });
    const sale = await addSale(shop, Array(lineCount).fill({ itemId, quantity: '1' }), { discount });
    return { sale, batches: await readBatches(shop, itemId) };
  }

  it('extracts included VAT after the invoice discount', async () => {
    const { sale } = await sellIncludingVat(3, { kind: 'amount', value: '10' });

    expect(sale).toMatchObject({ total: 2000, net: 1739, vat: 261 });
  });

  it('posts a fully discounted sale without a payment', async () => {
    const { sale } = await sellIncludingVat(1, { kind: 'percent', value: '100' });

    expect(sale).toMatchObject({ total: 0, net: 0, vat: 0, payments: [] });
  });

  it('reduces the stock for a fully discounted sale', async () => {
    const { batches } = await sellIncludingVat(1, { kind: 'percent', value: '100' });

    expect(batches).toMatchObject([{ quantityThousandths: 4000 }]);
  });

  it('books cash rounding as a loss, not as a debt', async () => {
    await addCurrency(session, { id: 'IQD', decimals: 0, exchangeRate: IDENTITY_RATE, cashIncrement: 250 });

    await sellLine(session, { unitPrice: '7350' }, { payments: [{ method: 'cash', amount: '10000' }] });

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 7250, rounding: 100, receivable: 0 });
  });

  it('converts 1,500,000 IQD to 1,000.00 in a USD shop', async () => {
    const shop = await createTestSession({ baseCurrency: 'USD' });
    await addCurrency(shop, { id: 'IQD', decimals: 0, exchangeRate: { foreign: '1500', base: '1' } });
    const { id: itemId } = await addItem(shop, { retailPrice: '1000' });

    const sale = await addSale(shop, [{ itemId, quantity: '1' }], { currency: 'IQD' });

    expect(sale).toMatchObject({ total: 1_500_000, baseTotal: 100_000 });
  });

  it('takes foreign cash, card and credit on one invoice', async () => {
    await addCurrency(session);
    const payments = [
      { method: 'cash', currency: 'USD', amount: '10' },
      { method: 'bank', accountId: (await addBankAccount(session)).id, amount: '20000' },
      { method: 'credit' },
    ];

    await sellLine(session, { quantity: '50' }, { partyId: (await addParty(session)).id, payments });

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 15_000, bank: 20_000, receivable: 15_000 });
  });

  it('refuses a total other than the one shown', async () => {
    await expect(sellLine(session, {}, { expectedTotal: 900 })).rejects.toThrow(/saleAmountsChanged/);
  });

  it('refuses a foreign payment other than the one shown', async () => {
    await addCurrency(session, { exchangeRate: { foreign: '1', base: '1250' } });
    const input = { payments: [{ method: 'cash', currency: 'USD' }], expectedPaymentAmounts: [67] };

    await expect(sellLine(session, {}, input)).rejects.toThrow(/saleAmountsChanged/);
  });

  it('dates a sale at 01:15 on 1 January in the new year', async () => {
    session.platform.clock.setLocalTime('2028-01-01T01:15');

    expect((await addSale(session, [{ itemId: item.id, quantity: '1' }])).businessDate).toBe('2028-01-01');
  });
});

describe('stock', () => {
  const EXPIRED = { lotNumber: 'A', expiryDate: '2027-04-14' };
  const VALID = { lotNumber: 'B', expiryDate: '2027-06-30' };
  const LATER = { lotNumber: 'C', expiryDate: '2027-12-31' };

  async function addMilk(...batches) {
    const { id: itemId } = await addItem(session, { name: 'Milk' });
    const lines = batches.map((batch) => ({ ...batch, itemId, unitPrice: '500' }));
    await addPurchase(session, lines, { partyId: (await addParty(session)).id, payments: [{ method: 'credit' }] });
    return itemId;
  }

  it('skips an expired batch', async () => {
    const itemId = await addMilk({ ...EXPIRED, quantity: '5' }, { ...VALID, quantity: '8' });

    await sellLine(session, { itemId, quantity: '3' });

    expect(await readBatches(session, itemId)).toEqual([
      { ...EXPIRED, quantityThousandths: 5000 },
      { ...VALID, quantityThousandths: 5000 },
    ]);
  });

  it('does not let a cashier approve expired stock', async () => {
    const itemId = await addMilk({ ...EXPIRED, quantity: '5' }, { ...VALID, quantity: '5' });

    await expect(addSale(await addCashierOnShift(), [{ itemId, quantity: '6' }])).rejects.toThrow(/expiredStock/);
  });

  it('takes a chosen lot before one that expires sooner', async () => {
    const itemId = await addMilk({ ...VALID, quantity: '8' }, { ...LATER, quantity: '1' });

    await sellLine(session, { itemId, chosenBatch: LATER });

    expect(await readBatches(session, itemId)).toEqual([{ ...VALID, quantityThousandths: 8000 }]);
  });

  it('checks the stock of the chosen warehouse', async () => {
    await runWrite(session, (context) => saveMasterRecord(context, 'warehouse', { id: 'van', name: 'Van' }));

    await expect(sellLine(session, {}, { warehouseId: 'van' })).rejects.toThrow(/insufficientStock/);
  });

  it('refuses a deactivated item', async () => {
    await runWrite(session, (context) => saveMasterRecord(context, 'item', { ...item, isActive: false }));

    await expect(sellLine(session)).rejects.toThrow(/itemNotForSale/);
  });
});

describe('a cashier', () => {
  const TEN_PERCENT = { kind: 'percent', value: '10' };

  it('needs a shift to take cash', async () => {
    await expect(sellLine(await addUser(session, 'cashier'))).rejects.toThrow(/shiftRequired/);
  });

  it('needs approval for another price', async () => {
    await expect(sellLine(await addCashierOnShift(), { unitPrice: '900' })).rejects.toMatchObject({
      name: 'ApprovalRequiredError',
      code: 'priceOverridden',
    });
  });

  it('gives the maximum discount without approval', async () => {
    expect((await sellLine(await addCashierOnShift(), { discount: TEN_PERCENT })).total).toBe(900);
  });

  it('needs approval when line and invoice discounts together exceed the maximum', async () => {
    const sale = sellLine(await addCashierOnShift(), { discount: TEN_PERCENT }, { discount: TEN_PERCENT });

    await expect(sale).rejects.toThrow(/discountAboveLimit/);
  });

  it('needs approval for one free line in a large sale', async () => {
    const lines = [
      { itemId: item.id, quantity: '50' },
      { itemId: item.id, quantity: '1', discount: { kind: 'amount', value: '1000' } },
    ];

    await expect(addSale(await addCashierOnShift(), lines)).rejects.toThrow(/discountAboveLimit/);
  });
});

describe('credit limit', () => {
  async function buildCreditInput() {
    const party = await addParty(session, { creditLimit: '20000' });
    await addCurrency(session);
    const input = { partyId: party.id, payments: [{ method: 'credit' }] };
    await sellLine(session, { unitPrice: '10' }, { ...input, currency: 'USD' });
    return input;
  }

  it('allows a debt equal to the limit', async () => {
    const sale = await sellLine(session, { quantity: '5' }, await buildCreditInput());

    expect(sale.credits).toMatchObject([{ amount: 5000 }]);
  });

  it('counts the debt in every currency', async () => {
    await expect(sellLine(session, { quantity: '6' }, await buildCreditInput())).rejects.toMatchObject({
      name: 'ApprovalRequiredError',
      code: 'creditLimitExceeded',
      parameters: { debt: '21,000', creditLimit: '20,000' },
    });
  });
});
