import { describe, expect, it } from 'vitest';
import {
  addBankAccount,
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
import { addReturn, buildReturnInput, buildUnlinkedReturnInput } from '../../../test/returnFixtures';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { getShopSettings, runWrite, saveMasterRecord } from '../framework';
import {
  findInvoicesToReturn,
  getInvoiceActivity,
  getReturnDraft,
  postSaleReturn,
  postUnlinkedSaleReturn,
  previewReturn,
} from '.';

const ROUNDED_IQD = { id: 'IQD', decimals: 0, exchangeRate: { foreign: '1', base: '1' }, cashIncrement: 250 };
const CREDIT = { payments: [{ method: 'credit' }] };

function changeSettings(session, changes) {
  return runWrite(session, async (context) =>
    saveMasterRecord(context, 'shopSettings', { ...(await getShopSettings(context.db)), ...changes }),
  );
}

/** Sells one new item to a new customer. */
async function sellItem(session, lines, input = {}) {
  const item = await addItem(session, { cost: '600', otherUnits: [{ id: 'carton', name: 'carton', factor: '12' }] });
  const party = await addParty(session);
  return addSale(
    session,
    lines.map((line) => ({ itemId: item.id, quantity: '1', ...line })),
    { partyId: party.id, ...input },
  );
}

async function sellTwoBatches(session) {
  const { id: itemId } = await addItem(session);
  await addPurchase(session, [
    { itemId, quantity: '2', unitPrice: '500', lotNumber: 'A', expiryDate: '2027-05-31' },
    { itemId, quantity: '2', unitPrice: '500', lotNumber: 'B', expiryDate: '2027-06-30' },
  ]);
  return { itemId, sale: await addSale(session, [{ itemId, quantity: '4' }]) };
}

describe('amounts', () => {
  it('refunds each line less its share of the invoice discount', async () => {
    const session = await createTestSession();
    const sale = await sellItem(session, [{ unitPrice: '30000' }, { unitPrice: '20000' }], {
      discount: { kind: 'amount', value: '5000' },
    });

    const returns = [await addReturn(session, sale, ['', '1']), await addReturn(session, sale, ['1', ''])];

    expect(returns).toMatchObject([
      { number: 'M-R-1', total: 18_000 },
      { number: 'M-R-2', total: 27_000 },
    ]);
  });

  it('gives the remainder to the last unit', async () => {
    const session = await createTestSession();
    const sale = await sellItem(session, [
      { quantity: '3', unitPrice: '40', discount: { kind: 'amount', value: '20' } },
    ]);

    const returns = [
      await addReturn(session, sale, ['1']),
      await addReturn(session, sale, ['1']),
      await addReturn(session, sale, ['1']),
    ];

    expect(returns).toMatchObject([{ total: 33 }, { total: 33 }, { total: 34 }]);
  });

  it('refunds exactly the VAT-inclusive price of one unit', async () => {
    const session = await createTestSession({ baseCurrency: 'SAR', vatRate: '15' });
    await changeSettings(session, { pricesIncludeVat: true });
    const sale = await sellItem(session, [{ quantity: '2', unitPrice: '10' }]);

    const returns = [await addReturn(session, sale, ['1']), await addReturn(session, sale, ['1'])];

    expect(returns).toMatchObject([
      { total: 1000, vat: 131 },
      { total: 1000, vat: 130 },
    ]);
  });

  it('refunds VAT at the rate of the sale', async () => {
    const session = await createTestSession({ vatRate: '5' });
    const sale = await sellItem(session, [{ unitPrice: '1000' }]);
    await changeSettings(session, { vatRate: '15' });

    expect(await addReturn(session, sale, ['1'])).toMatchObject({ vat: 50, lines: [{ vatRate: '5' }] });
  });

  it('refunds at the exchange rate of the sale', async () => {
    const session = await createTestSession();
    await addCurrency(session);
    const sale = await sellItem(session, [{ unitPrice: '10' }], { currency: 'USD' });
    await addCurrency(session, { exchangeRate: { foreign: '1', base: '1300' } });

    const saleReturn = await addReturn(session, sale, ['1'], { refund: { method: 'cash', currency: 'IQD' } });

    expect(saleReturn).toMatchObject({
      total: 1000,
      baseTotal: 15_000,
      payments: [{ currency: 'IQD', amount: 15_000 }],
    });
  });

  it('returns a part of a carton in base units', async () => {
    const session = await createTestSession();
    const sale = await sellItem(session, [{ unitId: 'carton', unitPrice: '9000' }]);

    const { lines } = await addReturn(session, sale, [], {
      lines: [{ sourceLineIndex: 0, quantity: '٥', usesBaseUnit: true }],
    });

    expect(lines).toMatchObject([{ quantity: '5', unitName: 'piece', unitPrice: '750', net: 3750 }]);
  });
});

describe('limit', () => {
  it('counts earlier returns', async () => {
    const session = await createTestSession();
    const sale = await sellItem(session, [{ quantity: '2' }]);
    await addReturn(session, sale, ['1']);

    await expect(addReturn(session, sale, ['2'])).rejects.toMatchObject({
      code: 'returnQuantityExceeded',
      parameters: { returnableQuantity: '1' },
      field: 'lines.0.quantity',
    });
  });

  it('does not count a voided return', async () => {
    const session = await createTestSession();
    const sale = await sellItem(session, [{ quantity: '2' }]);
    await addVoid(session, (await addReturn(session, sale, ['1'])).id);

    expect(await addReturn(session, sale, ['2'])).toMatchObject({ total: 2000 });
  });

  it('sums a line that the input names twice', async () => {
    const session = await createTestSession();
    const sale = await sellItem(session, [{ quantity: '3' }]);
    const line = { sourceLineIndex: 0, quantity: '2' };

    await expect(addReturn(session, sale, [], { lines: [line, line] })).rejects.toMatchObject({
      field: 'lines.1.quantity',
    });
  });

  it.each([
    { code: 'returnQuantityRequired', quantity: '0' },
    { code: 'returnDateTooEarly', quantity: '1', businessDate: '2027-04-14' },
  ])('refuses with $code', async ({ code, quantity, businessDate }) => {
    const session = await createTestSession();
    const sale = await sellItem(session, [{}]);

    await expect(addReturn(session, sale, [quantity], { businessDate })).rejects.toMatchObject({ code });
  });

  it('refuses a voided sale', async () => {
    const session = await createTestSession();
    const sale = await sellItem(session, [{}]);
    await addVoid(session, sale.id);

    await expect(addReturn(session, sale, ['1'])).rejects.toMatchObject({ code: 'returnOfVoidedInvoice' });
  });
});

describe('stock', () => {
  it('recreates the original batches in their order', async () => {
    const session = await createTestSession();
    const { itemId, sale } = await sellTwoBatches(session);

    await addReturn(session, sale, ['3']);

    expect(await readBatches(session, itemId)).toMatchObject([
      { lotNumber: 'A', quantityThousandths: 2000 },
      { lotNumber: 'B', quantityThousandths: 1000 },
    ]);
  });

  it('refuses more of a chosen batch than was sold of it', async () => {
    const session = await createTestSession();
    const { sale } = await sellTwoBatches(session);

    const lines = [{ sourceLineIndex: 0, quantity: '3', batchKey: '2027-06-30|B' }];

    await expect(addReturn(session, sale, [], { lines })).rejects.toMatchObject({
      code: 'returnBatchExceeded',
      parameters: { returnableQuantity: '2' },
      field: 'lines.0.quantity',
    });
  });

  it('is restored at the cost of its sale', async () => {
    const session = await createTestSession();
    const { itemId, sale } = await sellTwoBatches(session);
    await addPurchase(session, [{ itemId, quantity: '1', unitPrice: '900' }]);

    await addReturn(session, sale, ['1']);

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 1400, costOfGoodsSold: 1500 });
  });
});

describe('refund', () => {
  it("reduces the invoice's debt before it pays cash", async () => {
    const session = await createTestSession();
    const sale = await sellItem(session, [{ quantity: '10' }], {
      payments: [{ method: 'cash', amount: '6000' }, { method: 'credit' }],
    });

    expect(await addReturn(session, sale, ['5'])).toMatchObject({
      credits: [{ amount: 4000, openItemId: sale.id }],
      payments: [{ amount: 1000 }],
    });
  });

  it('leaves the rest of a larger debt open', async () => {
    const session = await createTestSession();
    const sale = await sellItem(session, [{ quantity: '10' }], CREDIT);

    await addReturn(session, sale, ['3']);

    expect(await getInvoiceActivity(session, sale.id)).toMatchObject({
      openAmount: 7000,
      dependents: [{ number: 'M-R-1' }],
      settlements: [],
    });
  });

  it.each([
    { method: 'credit', expectedTotals: { receivable: -1000 } },
    { method: 'bank', expectedTotals: { bank: -1000 } },
  ])('refunds a paid sale by $method', async ({ method, expectedTotals }) => {
    const session = await createTestSession();
    const { id: accountId } = await addBankAccount(session);

    await addReturn(session, await sellItem(session, [{}]), ['1'], { refund: { method, accountId } });

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 1000, ...expectedTotals });
  });

  it('leaves no base-currency residue on a debt that it settles', async () => {
    const session = await createTestSession();
    await addCurrency(session, { exchangeRate: { foreign: '1', base: '1462.5' } });
    const payments = [{ method: 'cash', amount: '1' }, { method: 'credit' }];
    const sale = await sellItem(session, [{ quantity: '2', unitPrice: '1' }], { currency: 'USD', payments });

    await addReturn(session, sale, ['1']);

    expect(await session.database.reader.selectFrom('open_items').selectAll().execute()).toEqual([]);
  });

  it('never refunds more rounded cash than was paid', async () => {
    const session = await createTestSession();
    await addCurrency(session, ROUNDED_IQD);
    const sale = await sellItem(session, [{ quantity: '2', unitPrice: '3675' }]);

    const invoices = [sale, await addReturn(session, sale, ['1']), await addReturn(session, sale, ['1'])];

    expect(invoices.map(({ payments }) => payments[0].amount)).toEqual([7250, 3750, 3500]);
  });

  it('previews the refund', async () => {
    const session = await createTestSession();
    await addCurrency(session, ROUNDED_IQD);
    const input = buildReturnInput(session, await sellItem(session, [{ unitPrice: '7350' }]), ['1']);

    expect(await previewReturn(session, { type: 'saleReturn', input })).toMatchObject({
      total: 7350,
      payments: [{ amount: 7250, rounding: -100 }],
    });
  });
});

describe('by a cashier', () => {
  it('finds a sale of another user, and no purchase, by its number', async () => {
    const session = await createTestSession();
    await sellTwoBatches(session);

    expect(await findInvoicesToReturn(await addUser(session, 'cashier'), '١')).toMatchObject([{ number: 'M-S-1' }]);
  });

  it('finds an invoice whose number a scanner typed under an Arabic layout', async () => {
    const session = await createTestSession();
    await sellTwoBatches(session);

    expect(await findInvoicesToReturn(session, '’-\u064D-١')).toMatchObject([{ number: 'M-S-1' }]);
  });

  it('needs an open shift to refund cash', async () => {
    const session = await createTestSession();
    const sale = await sellItem(session, [{}]);

    await expect(addReturn(await addUser(session, 'cashier'), sale, ['1'])).rejects.toMatchObject({
      code: 'shiftRequired',
    });
  });

  it('needs a manager for a return without an invoice', async () => {
    const session = await createTestSession();
    const { id: itemId } = await addItem(session);
    const cashier = await addUser(session, 'cashier');
    await openTestShift(cashier, '0');

    const result = runApproved(
      postUnlinkedSaleReturn,
      cashier,
      buildUnlinkedReturnInput(cashier, [{ itemId, quantity: '1', unitPrice: '900' }]),
    );

    await expect(result).rejects.toMatchObject({
      code: 'returnWithoutInvoice',
      parameters: { total: '900' },
      figures: [{ name: expect.stringContaining('Water'), value: '900' }],
    });
  });
});

it('refunds a return without an invoice at the entered price', async () => {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session);
  await addPurchase(session, [{ itemId, quantity: '2', unitPrice: '500' }]);

  await runApproved(
    postUnlinkedSaleReturn,
    session,
    buildUnlinkedReturnInput(session, [{ itemId, quantity: '1', unitPrice: '900' }]),
  );

  expect(await readAccountTotals(session)).toMatchObject({ salesReturns: 900 });
});

it('restocks a return without an invoice at the average cost', async () => {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session);
  await addPurchase(session, [{ itemId, quantity: '2', unitPrice: '500' }]);

  await runApproved(
    postUnlinkedSaleReturn,
    session,
    buildUnlinkedReturnInput(session, [{ itemId, quantity: '1', unitPrice: '900' }]),
  );

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 1500 });
});

it('reissues a voided return from its draft', async () => {
  const session = await createTestSession();
  const sale = await sellItem(session, [{}, { unitId: 'carton' }]);
  const voided = await addReturn(session, sale, ['', '0.5'], { refund: { method: 'credit' }, note: 'Damaged' });
  await addVoid(session, voided.id);

  const { input } = await getReturnDraft(session, { invoiceId: sale.id, reissuedId: voided.id });

  expect(await postSaleReturn(session, { ...input, id: 'copy' })).toMatchObject({
    total: 6000,
    payments: [],
    note: 'Damaged',
  });
});
