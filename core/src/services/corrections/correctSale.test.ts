import { beforeEach, describe, expect, it } from 'vitest';
import { buildSaleCorrection, correctSale, editFirstLine, loadCartSettings } from '../../../test/correctionFixtures';
import {
  addCurrency,
  addItem,
  addParty,
  addPurchase,
  addSale,
  addUser,
  addVoid,
  readAccountTotals,
  readBatches,
  runApproved,
} from '../../../test/fixtures';
import { readCollection } from '../../../test/secondDevice';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { addCartLine, calculateCartTotals, removeCartLine } from '../../domain/sales';
import { createId, findDocument, getCurrentDevice, runWrite, saveMasterRecord } from '../framework';
import { getSubledgerBalances } from '../ledger';
import { getQuoteCart, postQuote, restoreCart } from '../sales';
import { saveShopSettings } from '../settings';
import { correctDocument, previewCorrection } from './correctDocument';

const DAY_MS = 86_400_000;
const TEN_PERCENT = { kind: 'percent', value: '10' } as const;

let session;
let item;
let itemId;

async function readCash() {
  const { cashRegisterId } = await getCurrentDevice({ ...session, db: session.database.reader });
  const balances = await getSubledgerBalances(session.database.reader, ['cashRegister'], cashRegisterId);
  return Object.fromEntries(balances.map(({ currency, amount }) => [currency, amount]));
}

async function readStatus(id: string) {
  return (await findDocument(session.database.reader, id))?.status;
}

describe('a percentage discount', () => {
  beforeEach(async () => {
    session = await createTestSession({ baseCurrency: 'SAR', vatRate: '15' });
    itemId = (await addItem(session, { retailPrice: '100', cost: '60', openingQuantity: '10' })).id;
  });

  it.each([
    { name: 'line', line: { discount: TEN_PERCENT }, invoice: {} },
    { name: 'invoice', line: {}, invoice: { discount: TEN_PERCENT } },
  ])('of the $name stays a percentage when the quantity is corrected', async ({ line, invoice }) => {
    const sale = await addSale(session, [{ itemId, quantity: '10', ...line }], invoice);

    const replacement = await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '1' }) });

    expect(replacement).toMatchObject({ total: 10_350 });
  });

  it('stays a percentage when a quote is converted', async () => {
    const lines = [{ itemId, quantity: '10' }];
    const quote = await postQuote(session, { id: createId(session.platform), lines, discount: TEN_PERCENT });

    const cart = editFirstLine({ quantity: '1' })(await getQuoteCart(session, quote.id));

    expect(calculateCartTotals(cart, await loadCartSettings(session)).total).toBe(10_350);
  });

  it('keeps the VAT rate and basis of the original', async () => {
    const sale = await addSale(session, [{ itemId, quantity: '10' }], { discount: TEN_PERCENT });
    const settings = { businessName: 'Al Noor', taxNumber: '', lockTimeoutMinutes: '5' };
    await saveShopSettings(session, { ...settings, vatRate: '5', pricesIncludeVat: true });

    const replacement = await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '1' }) });

    expect(replacement).toMatchObject({ total: 10_350, vat: 1350 });
  });
});

describe('a corrected sale', () => {
  beforeEach(async () => {
    session = await createTestSession();
    item = await addItem(session, { cost: '600', openingQuantity: '10' });
    itemId = item.id;
  });

  it('is voided, and its replacement names it', async () => {
    const sale = await addSale(session, [{ itemId, quantity: '2' }]);

    const replacement = await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '1' }) });

    expect(replacement).toMatchObject({ number: 'M-S-2', replaces: { id: sale.id, number: 'M-S-1' }, total: 1000 });
    expect(await readStatus(sale.id)).toBe('voided');
  });

  it('stays effective if its replacement is refused', async () => {
    const sale = await addSale(session, [{ itemId, quantity: '2' }]);
    const editCart = (cart) => ({ ...cart, businessDate: '2027-04-16' });

    await expect(correctSale(session, sale.id, { editCart })).rejects.toThrow(/futureDate/);

    expect(await readStatus(sale.id)).toBe('effective');
  });

  it('is replaced once when the command is repeated', async () => {
    const sale = await addSale(session, [{ itemId, quantity: '2' }]);
    const correction = await buildSaleCorrection(session, sale.id);
    await correctDocument(session, correction);

    expect(await correctDocument(session, correction)).toMatchObject({ number: 'M-S-2' });
  });

  it('cannot be corrected a second time', async () => {
    const sale = await addSale(session, [{ itemId, quantity: '2' }]);
    await correctSale(session, sale.id);

    await expect(correctSale(session, sale.id)).rejects.toThrow(/alreadyCorrected/);
  });

  it('keeps its date, credit, discount, due date and quote when its only item is replaced', async () => {
    const partyId = (await addParty(session)).id;
    const tea = await addItem(session, { name: 'Tea', retailPrice: '2000', cost: '900', openingQuantity: '5' });
    const lines = [{ itemId, quantity: '1' }];
    const quote = await postQuote(session, { id: createId(session.platform), lines });
    const fields = { partyId, quoteId: quote.id, discount: TEN_PERCENT, dueDate: '2027-05-01' };
    const sale = await addSale(session, lines, { ...fields, payments: [{ method: 'credit' }] });
    session.platform.clock.advanceBy(DAY_MS);

    const replacement = await correctSale(session, sale.id, {
      editCart: (cart) => addCartLine(removeCartLine(cart, 0), { item: tea, unitId: tea.units[0].id }),
    });

    expect(replacement).toMatchObject({
      businessDate: '2027-04-15',
      dueDate: '2027-05-01',
      source: { id: quote.id },
      payments: [],
      credits: [{ amount: 1800 }],
    });
  });

  describe('that was paid with 10 USD and 5,000 IQD change', () => {
    let sale;

    beforeEach(async () => {
      await addCurrency(session);
      await addSale(session, [{ itemId, quantity: '1', unitPrice: '5000' }]);
      const payments = [{ method: 'cash', currency: 'USD', amount: '10', changeCurrency: 'IQD' }];
      sale = await addSale(session, [{ itemId, quantity: '5', unitPrice: '2000' }], { payments });
      await addCurrency(session, { exchangeRate: { foreign: '1', base: '1400' } });
    });

    it('leaves the register as it was', async () => {
      await correctSale(session, sale.id);

      expect(await readCash()).toEqual({ USD: 1000 });
    });

    it('gives more change in dinars when its total falls', async () => {
      await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '4' }) });

      expect(await readCash()).toEqual({ USD: 1000, IQD: -2000 });
    });
  });

  it('keeps its exchange rate', async () => {
    await addCurrency(session);
    const sale = await addSale(session, [{ itemId, quantity: '1', unitPrice: '10' }], { currency: 'USD' });
    await addCurrency(session, { exchangeRate: { foreign: '1', base: '1450' } });

    const replacement = await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '2' }) });

    expect(replacement).toMatchObject({ baseTotal: 30_000, baseRounding: 0 });
  });

  it('keeps the lots that it took, although an earlier expiry has arrived since', async () => {
    const milkId = (await addItem(session, { name: 'Milk' })).id;
    const buyLot = (lotNumber, expiryDate) =>
      addPurchase(session, [{ itemId: milkId, quantity: '2', unitPrice: '500', lotNumber, expiryDate }]);
    await buyLot('A', '2027-08-01');
    await buyLot('B', '2027-09-01');
    const sale = await addSale(session, [{ itemId: milkId, quantity: '3' }]);
    await buyLot('C', '2027-06-01');

    await correctSale(session, sale.id);

    expect(await readBatches(session, milkId)).toMatchObject([
      { lotNumber: 'B', quantityThousandths: 1000 },
      { lotNumber: 'C', quantityThousandths: 2000 },
    ]);
  });

  it('keeps its cost after a dearer purchase on the same day', async () => {
    const sale = await addSale(session, [{ itemId, quantity: '5' }]);
    await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '900' }]);

    await correctSale(session, sale.id);

    expect(await readAccountTotals(session)).toMatchObject({ costOfGoodsSold: 3000 });
  });

  it('keeps an item that is no longer for sale', async () => {
    const sale = await addSale(session, [{ itemId, quantity: '2' }]);
    await runWrite(session, (context) => saveMasterRecord(context, 'item', { ...item, isActive: false }));

    expect(await correctSale(session, sale.id)).toMatchObject({ total: 2000 });
  });

  it('stays in the totals of its seller and shift', async () => {
    const cashier = await addUser(session, 'cashier');
    const shift = await openTestShift(cashier);
    const sale = await addSale(cashier, [{ itemId, quantity: '2' }]);

    expect(await correctSale(session, sale.id)).toMatchObject({ userId: cashier.userId, shiftId: shift.id });
  });

  it("needs a manager's approval from its seller, but not for the preview", async () => {
    const cashier = await addUser(session, 'cashier');
    await openTestShift(cashier);
    const sale = await addSale(cashier, [{ itemId, quantity: '2' }]);
    const correction = await buildSaleCorrection(cashier, sale.id, { editCart: editFirstLine({ quantity: '1' }) });

    await previewCorrection(cashier, correction);

    await expect(correctDocument(cashier, correction)).rejects.toMatchObject({
      code: 'correctingOwnSale',
      parameters: { number: 'M-S-1', oldTotal: '2,000', newTotal: '1,000' },
    });
  });

  it('can be reissued on its date after a plain void', async () => {
    const sale = await addSale(session, [{ itemId, quantity: '1' }], { businessDate: '2027-01-02' });
    await addVoid(session, sale.id);

    const replacement = await correctSale(session, sale.id);

    expect([replacement.businessDate, await readStatus(replacement.id)]).toEqual(['2027-01-02', 'effective']);
  });

  it('is the original of an autosaved cart that reissues it', async () => {
    const sale = await addSale(session, [{ itemId, quantity: '1' }]);
    await addVoid(session, sale.id);
    const line = { itemId, unitId: 'base', unitFactor: '1', quantity: '1' };
    const autosave = {
      ...{ id: 'cart', party: null, priceTier: 'retail', currency: 'IQD', warehouseId: null, businessDate: null },
      ...{ discount: null, note: '', quote: null },
      lines: [{ ...line, customPrice: null, discount: null, chosenBatch: null }],
      reissue: { saleId: sale.id, currency: 'IQD', exchangeRate: sale.exchangeRate, dueDate: null, tenders: [] },
    };

    expect(await restoreCart(session, autosave)).toMatchObject({ original: { number: 'M-S-1' } });
  });

  describe('in its preview', () => {
    let correction;

    beforeEach(async () => {
      const sale = await addSale(session, [{ itemId, quantity: '10', unitPrice: '10000', discount: TEN_PERCENT }]);
      session.platform.clock.advanceBy(DAY_MS);
      correction = await buildSaleCorrection(session, sale.id, { editCart: editFirstLine({ quantity: '8' }) });
    });

    it('lists what changes', async () => {
      expect((await previewCorrection(session, correction)).changes).toMatchObject([
        { field: 'line', before: { quantity: '10' }, after: { quantity: '8', discount: { percent: '10' } } },
        { field: 'total', before: { amount: 90_000 }, after: { amount: 72_000 } },
      ]);
    });

    it('shows the effect on stock, cash and profit', async () => {
      expect(await previewCorrection(session, correction)).toMatchObject({
        stock: [{ itemName: 'Water', quantityThousandths: 2000 }],
        money: [{ account: { type: 'cashRegister' }, amount: -18_000 }],
        debts: [],
        profit: -16_800,
        moneyDifference: { needsAnswer: true },
      });
    });

    it('hides the profit from a user without costs.view', async () => {
      const permissions = ['sales.create', 'sales.changePrice', 'documents.viewAll', 'documents.void'];
      const manager = await addUser(session, 'manager', { permissions });

      expect(await runApproved(previewCorrection, manager, correction)).toMatchObject({ profit: null });
    });

    it('writes nothing', async () => {
      const documents = await readCollection(session, 'posted_documents');

      await previewCorrection(session, correction);

      expect(await readCollection(session, 'posted_documents')).toEqual(documents);
    });
  });
});
