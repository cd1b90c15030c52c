import { beforeEach, describe, expect, it } from 'vitest';
import { addExpense } from '../../../test/accountFixtures';
import { addCorrection, buildSaleCorrection, correctSale, editFirstLine } from '../../../test/correctionFixtures';
import { addBankAccount, addCurrency, addItem, addSale, addVoid, readAccountTotals } from '../../../test/fixtures';
import { addDevice, copyMissingData, readCollection } from '../../../test/secondDevice';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { postCashReconciliation } from '../accounts';
import { postExpense } from '../expenses';
import { createId, findDocument, getCurrentDevice } from '../framework';
import { getSubledgerBalances } from '../ledger';
import { previewCorrection } from './correctDocument';
import { previewVoid, voidDocument } from './voidDocument';

const DAY_MS = 86_400_000;
const FIRST_DAY = { from: '2027-04-15', to: '2027-04-15' };
const SECOND_DAY = { from: '2027-04-16', to: '2027-04-16' };
const SELL_EIGHT = { editCart: editFirstLine({ quantity: '8' }) };

let session;
let itemId;

async function getRegisterId(device) {
  return (await getCurrentDevice({ ...device, db: device.database.reader })).cashRegisterId;
}

/** The cash of the register of `device`, by currency, in the books of `session`. */
async function readCash(device = session) {
  const balances = await getSubledgerBalances(session.database.reader, ['cashRegister'], await getRegisterId(device));
  return Object.fromEntries(balances.map(({ currency, amount }) => [currency, amount]));
}

beforeEach(async () => {
  session = await createTestSession();
  itemId = (await addItem(session, { cost: '600', openingQuantity: '20' })).id;
});

describe('a card sale of 230 that was saved as cash, in a shift that closed 230 short', () => {
  let sale;
  let editTenders;

  beforeEach(async () => {
    const bank = await addBankAccount(session);
    editTenders = ([tender]) => [{ ...tender, method: 'bank', accountId: bank.id }];
    const shift = await openTestShift(session, '1000');
    sale = await addSale(session, [{ itemId, quantity: '1', unitPrice: '230' }]);
    await closeTestShift(session, shift.id, '1000');
    session.platform.clock.advanceBy(DAY_MS);
    await openTestShift(session, '1000');
  });

  it('leaves the register equal to the drawer', async () => {
    await correctSale(session, sale.id, { editTenders });

    expect(await readCash()).toEqual({ IQD: 1000 });
  });

  it("undoes the shortage on the shift's day", async () => {
    await correctSale(session, sale.id, { editTenders });

    expect(await readAccountTotals(session, FIRST_DAY)).toMatchObject({ cashOverAndShort: 0, bank: 230 });
  });

  it('shows that in the preview', async () => {
    const preview = await previewCorrection(session, await buildSaleCorrection(session, sale.id, { editTenders }));

    expect(preview).toMatchObject({ money: [{ account: { type: 'bank' }, amount: 230 }], cashShortage: -230 });
  });

  it('brings the shortage back if the correction is corrected', async () => {
    const replacement = await correctSale(session, sale.id, { editTenders });

    await correctSale(session, replacement.id, { editTenders: ([tender]) => [{ ...tender, method: 'cash' }] });

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 1000, cashOverAndShort: 230, bank: 0 });
  });

  it('undoes the shortage once if two offline devices correct it', async () => {
    const otherDevice = await addDevice(session);
    otherDevice.platform.clock.advanceBy(DAY_MS);
    await correctSale(session, sale.id, { editTenders });
    await correctSale(otherDevice, sale.id, { editTenders });

    await copyMissingData(otherDevice, session);

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 1000, cashOverAndShort: 0, bank: 230 });
  });
});

describe("yesterday's cash sale of 10,000", () => {
  let sale;

  beforeEach(async () => {
    const shift = await openTestShift(session);
    sale = await addSale(session, [{ itemId, quantity: '10' }]);
    await closeTestShift(session, shift.id, '10000');
    session.platform.clock.advanceBy(DAY_MS);
  });

  it('takes a difference that is handed back from today', async () => {
    await correctSale(session, sale.id, { ...SELL_EIGHT, moneyAnswer: 'settledNow' });

    expect(await readAccountTotals(session, FIRST_DAY)).toMatchObject({ cashRegister: 10_000, sales: -8000 });
    expect(await readAccountTotals(session, SECOND_DAY)).toMatchObject({ cashRegister: -2000, sales: 0 });
    expect(await readAccountTotals(session)).toMatchObject({ correctionDifferences: 0, cashOverAndShort: 0 });
  });

  it('adds a difference that is collected to today', async () => {
    await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '11' }), moneyAnswer: 'settledNow' });

    expect(await readAccountTotals(session, SECOND_DAY)).toMatchObject({ cashRegister: 1000 });
  });

  it('books the difference in the open shift', async () => {
    const shift = await openTestShift(session, '10000');

    await correctSale(session, sale.id, { ...SELL_EIGHT, moneyAnswer: 'settledNow' });

    expect(await readCollection(session, 'posted_documents')).toContainEqual(
      expect.objectContaining({ type: 'correctionPayment', shiftId: shift.id, businessDate: '2027-04-16' }),
    );
  });

  it('takes the difference from the register of the device that hands it back', async () => {
    const otherDevice = await addDevice(session);
    otherDevice.platform.clock.advanceBy(DAY_MS);

    await correctSale(otherDevice, sale.id, { ...SELL_EIGHT, moneyAnswer: 'settledNow' });
    await copyMissingData(otherDevice, session);

    expect([await readCash(), await readCash(otherDevice)]).toEqual([{ IQD: 10_000 }, { IQD: -2000 }]);
  });

  it('turns a difference that was never received into a surplus of the count', async () => {
    await correctSale(session, sale.id, { ...SELL_EIGHT, moneyAnswer: 'recordedWrongly' });

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 10_000, cashOverAndShort: -2000 });
  });

  it('counts the difference as never received once its payment is voided', async () => {
    await correctSale(session, sale.id, { ...SELL_EIGHT, moneyAnswer: 'settledNow' });
    const payment = (await readCollection(session, 'posted_documents')).find(({ restorationId }) => restorationId);

    await addVoid(session, payment.id);

    const expected = { cashRegister: 10_000, cashOverAndShort: -2000, correctionDifferences: 0 };
    expect(await readAccountTotals(session)).toMatchObject(expected);
  });

  it('is refunded today by a void that hands the money back', async () => {
    const input = { id: createId(session.platform), documentId: sale.id, reason: 'Wrong goods' };

    await voidDocument(session, { ...input, moneyAnswer: 'settledNow' });

    expect(await readAccountTotals(session, SECOND_DAY)).toMatchObject({ cashRegister: -10_000 });
  });

  it('suggests collecting the money again if it is reissued after a void that handed it back', async () => {
    const input = { id: createId(session.platform), documentId: sale.id, reason: 'Wrong invoice' };
    await voidDocument(session, { ...input, moneyAnswer: 'settledNow' });

    const preview = await previewCorrection(session, await buildSaleCorrection(session, sale.id));

    expect(preview.moneyQuestion).toEqual({ kind: 'collect', usualAnswer: 'settledNow' });
  });

  it('suggests that the money was received if it is reissued after a void that said otherwise', async () => {
    await addVoid(session, sale.id);

    const preview = await previewCorrection(session, await buildSaleCorrection(session, sale.id));

    expect(preview.moneyQuestion).toEqual({ kind: 'collect', usualAnswer: 'recordedWrongly' });
  });

  it('is corrected once by two offline devices that each correct their own replacement again', async () => {
    const devices = [session, await addDevice(session)];
    devices[1].platform.clock.advanceBy(2 * DAY_MS);
    const replacements = [];
    for (const device of devices) {
      const first = await correctSale(device, sale.id, { ...SELL_EIGHT, moneyAnswer: 'settledNow' });
      replacements.push(await correctSale(device, first.id));
    }

    await copyMissingData(devices[1], session);

    expect(await findDocument(session.database.reader, replacements[1].id)).toMatchObject({ status: 'duplicate' });
    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 8000, sales: -8000 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });
});

it.each([
  { counted: '10000', usualAnswer: 'recordedWrongly' },
  { counted: '20000', usualAnswer: 'settledNow' },
])('suggests $usualAnswer for one of two sales of 10,000 in a shift that closed with $counted', async (example) => {
  const shift = await openTestShift(session);
  await addSale(session, [{ itemId, quantity: '10' }]);
  const sale = await addSale(session, [{ itemId, quantity: '10' }]);
  await closeTestShift(session, shift.id, example.counted);

  const preview = await previewVoid(session, { documentId: sale.id });

  expect(preview.moneyQuestion).toEqual({ kind: 'refund', usualAnswer: example.usualAnswer });
});

it("restates the count that saw a late expense once the payment of its correction's difference is voided", async () => {
  const shift = await openTestShift(session, '10000');
  await closeTestShift(session, shift.id, '5200');
  session.platform.clock.advanceBy(DAY_MS);
  const input = { accountId: await getRegisterId(session), currency: 'IQD', businessDate: '2027-04-15' };
  const expense = await addExpense(session, { ...input, amount: '6000' });
  await addCorrection(session, {
    documentId: expense.id,
    command: postExpense,
    input: { ...input, id: createId(session.platform), amount: '4800' },
    moneyAnswer: 'settledNow',
  });
  const payment = (await readCollection(session, 'posted_documents')).find(({ restorationId }) => restorationId);

  await addVoid(session, payment.id);

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 5200, cashOverAndShort: 0, expenses: 4800 });
});

it('asks nothing about a sale of the open shift', async () => {
  await openTestShift(session);
  const sale = await addSale(session, [{ itemId, quantity: '10' }]);

  expect(await previewVoid(session, { documentId: sale.id })).toMatchObject({
    moneyDifference: { changes: [{ amount: -10_000 }], needsAnswer: false },
  });
});

describe('a sale in dollars that was entered twice before a cash count', () => {
  let count;

  beforeEach(async () => {
    await addCurrency(session);
    const lines = [{ itemId, quantity: '1', unitPrice: '10' }];
    await addSale(session, lines, { currency: 'USD' });
    const duplicate = await addSale(session, lines, { currency: 'USD' });
    const input = { accountId: await getRegisterId(session), currency: 'USD', counted: '10' };
    count = await postCashReconciliation(session, { id: createId(session.platform), ...input });
    await addVoid(session, duplicate.id);
  });

  it('leaves no shortage after its void', async () => {
    expect([await readCash(), (await readAccountTotals(session)).cashOverAndShort]).toEqual([{ USD: 1000 }, 0]);
  });

  it('leaves none after the void of the count either', async () => {
    await addVoid(session, count.id);

    expect([await readCash(), (await readAccountTotals(session)).cashOverAndShort]).toEqual([{ USD: 1000 }, 0]);
  });
});
