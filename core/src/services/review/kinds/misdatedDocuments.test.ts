import { beforeEach, describe, expect, it } from 'vitest';
import { addRecurringExpense, readMoneyBalance } from '../../../../test/accountFixtures';
import {
  addBankAccount,
  addItem,
  addParty,
  addPurchase,
  addSale,
  addVoid,
  readAccountTotals,
  readBatches,
} from '../../../../test/fixtures';
import { addReturn } from '../../../../test/returnFixtures';
import { addDevice, copyMissingData, readCollection } from '../../../../test/secondDevice';
import { openTestShift, closeTestShift } from '../../../../test/shiftFixtures';
import { createTestSession } from '../../../../test/testShop';
import { verifyLedger } from '../../../database';
import { checkDeviceDate, confirmDeviceDate } from '../../deviceDate';
import { listRecurringExpenses, postDueRecurringExpenses, postRecurringExpense } from '../../expenses';
import { getFiscalYearOverview } from '../../fiscalYears';
import { runWrite } from '../../framework';
import { listReviewEntries, redateDocuments, repairReviewEntry } from '..';

const DAY = { from: '2027-04-15', to: '2027-04-15' };

let owner;
beforeEach(async () => {
  owner = await createTestSession();
});

async function confirmJump(date: string, session = owner) {
  session.platform.clock.jumpTo(`${date}T10:00`);
  await confirmDeviceDate(session, { date });
}

async function repairFirstEntry(session = owner) {
  const [entry] = await listReviewEntries(session);
  await repairReviewEntry(session, entry);
}

describe('an item with 20, created while the date is six days ahead', () => {
  const addRice = () => addItem(owner, { cost: '600', openingQuantity: '20' });

  async function buyAndSell(itemId: string) {
    await addPurchase(owner, [{ itemId, quantity: '100', unitPrice: '600' }]);
    await addSale(owner, [{ itemId, quantity: '15' }]);
  }

  async function createOnConfirmedDate() {
    await confirmJump('2027-04-21');
    const { id } = await addRice();
    await confirmJump('2027-04-15');
    await buyAndSell(id);
    return id;
  }

  it('is refused', async () => {
    owner.platform.clock.jumpTo('2027-04-21T10:00');

    await expect(addRice()).rejects.toMatchObject({ code: 'deviceDateImplausible' });
  });

  it('is listed if that date was confirmed', async () => {
    await createOnConfirmedDate();

    expect(await listReviewEntries(owner)).toMatchObject([
      { kind: 'misdatedDocuments', documentCount: 1, wrongDate: '2027-04-21', suggestedDate: '2027-04-15' },
    ]);
  });

  it('has 105 after 100 are bought, 15 sold and the entry repaired', async () => {
    const itemId = await createOnConfirmedDate();

    await repairFirstEntry();

    expect(await readBatches(owner, itemId)).toMatchObject([{ quantityThousandths: 105_000 }]);
    expect(await readAccountTotals(owner)).toMatchObject({ inventory: 63_000, openingEquity: -12_000 });
    expect(await listReviewEntries(owner)).toEqual([]);
    expect(await verifyLedger(owner.database)).toEqual([]);
  });

  it('can still be repaired after the wrong date has passed', async () => {
    const itemId = await createOnConfirmedDate();
    owner.platform.clock.setLocalTime('2027-05-01T09:00');
    await checkDeviceDate(owner);

    await repairFirstEntry();

    expect(await readBatches(owner, itemId)).toMatchObject([{ quantityThousandths: 105_000 }]);
  });

  it('has 105 after two offline devices both repair it', async () => {
    const itemId = await createOnConfirmedDate();
    const second = await addDevice(owner);

    await repairFirstEntry();
    await repairFirstEntry(second);
    await copyMissingData(second, owner);

    expect(await readBatches(owner, itemId)).toMatchObject([{ quantityThousandths: 105_000 }]);
  });
});

describe('a credit sale of 4 and a return of 1 in 2037', () => {
  let itemId;
  beforeEach(async () => {
    itemId = (await addItem(owner, { cost: '600', openingQuantity: '10' })).id;
    const { id: partyId } = await addParty(owner);
    await confirmJump('2037-04-15');
    const sale = await addSale(owner, [{ itemId, quantity: '4' }], {
      partyId,
      payments: [{ method: 'credit' }],
      dueDate: '2037-05-15',
    });
    await addReturn(owner, sale, ['1']);
    await confirmJump('2027-04-16');
  });

  it('move to the chosen day', async () => {
    await redateDocuments(owner, { deviceId: owner.deviceId, businessDate: '2027-04-15' });

    expect(await readAccountTotals(owner, DAY)).toMatchObject({
      sales: -4000,
      salesReturns: 1000,
      costOfGoodsSold: 1800,
      receivable: 3000,
    });
    expect(await verifyLedger(owner.database)).toEqual([]);
  });

  it('keep the 30 days of credit', async () => {
    await repairFirstEntry();

    const sales = (await readCollection(owner, 'posted_documents')).filter(({ type }) => type === 'sale');
    expect(sales.at(-1)).toMatchObject({ businessDate: '2027-04-16', dueDate: '2027-05-16' });
  });

  it('cannot move to a future day', async () => {
    const input = { deviceId: owner.deviceId, businessDate: '2027-04-17' };

    await expect(redateDocuments(owner, input)).rejects.toMatchObject({ code: 'futureDate', field: 'businessDate' });
  });
});

it('lists nothing after a date that was confirmed too early is corrected', async () => {
  await addItem(owner, { cost: '600', openingQuantity: '10' });
  await confirmJump('2026-04-15');

  await confirmJump('2027-04-15');

  expect(await listReviewEntries(owner)).toEqual([]);
});

describe('a monthly rent of 1,000 from 1 May', () => {
  async function postTenYears(input = {}) {
    const { id } = await addRecurringExpense(owner, input);
    await confirmJump('2037-04-15');
    await postRecurringExpense(owner, { id });
    await confirmJump('2027-04-16');
  }

  it('is not posted by a paired phone that jumps to 2037', async () => {
    await addRecurringExpense(owner, { accountId: (await addBankAccount(owner)).id });
    const phone = await addDevice(owner);
    await checkDeviceDate(phone);
    phone.platform.clock.jumpTo('2037-04-15T09:00');

    await postDueRecurringExpenses(phone);

    expect((await readAccountTotals(phone)).expenses).toBe(0);
  });

  it('is posted once on 1 May after its 120 postings are voided', async () => {
    await postTenYears();
    expect(await listReviewEntries(owner)).toMatchObject([{ documentCount: 120 }]);
    await repairFirstEntry();
    expect(await listRecurringExpenses(owner)).toMatchObject([{ nextDate: '2027-05-01' }]);

    owner.platform.clock.setLocalTime('2027-05-02T09:00');
    await postDueRecurringExpenses(owner);

    expect((await readAccountTotals(owner)).expenses).toBe(1000);
    expect(await listRecurringExpenses(owner)).toMatchObject([{ nextDate: '2027-06-01' }]);
  });

  it('returns to its cycle if the postings were voided before the date was corrected', async () => {
    await addRecurringExpense(owner, { endDate: '2027-06-30' });
    await confirmJump('2037-04-15');
    await postDueRecurringExpenses(owner);
    const expenses = (await readCollection(owner, 'posted_documents')).filter(({ type }) => type === 'expense');
    for (const { id } of expenses) await addVoid(owner, id);

    await confirmJump('2027-04-16');

    expect(await listRecurringExpenses(owner)).toMatchObject([{ nextDate: '2027-05-01' }]);
  });

  it('leaves no surplus in a cash count that followed the postings', async () => {
    const shift = await openTestShift(owner, '5000');
    await postTenYears({ endDate: '2027-06-30' });
    await closeTestShift(owner, shift.id, '5000');

    await repairFirstEntry();

    expect(await readMoneyBalance(owner)).toBe(5000);
    expect((await readAccountTotals(owner)).cashOverAndShort).toBe(0);
  });
});

describe('a released version in 1970', () => {
  /** Stores the last document again as that version wrote it. */
  async function copyLastDocumentTo1970(number: string | null) {
    const document = (await readCollection(owner, 'posted_documents')).at(-1);
    const copy = { ...document, id: 'old', number, businessDate: '1970-01-01', postedAt: 1000, hlc: document.hlc + 1 };
    await runWrite(owner, ({ transaction }) => transaction.write('posted_documents', [copy]));
  }

  it('adds no fiscal year with a price edit', async () => {
    const item = await addItem(owner);
    await addItem(owner, { id: item.id, retailPrice: '1250' });

    await copyLastDocumentTo1970(null);

    expect((await getFiscalYearOverview(owner)).years).toMatchObject([{ name: '2027' }]);
  });

  it('has its sale moved to the present year', async () => {
    await addSale(owner, [{ itemId: (await addItem(owner, { isService: true })).id, quantity: '1' }]);
    await copyLastDocumentTo1970('M-S-2');

    await repairFirstEntry();

    expect((await readAccountTotals(owner, DAY)).sales).toBe(-2000);
    expect((await getFiscalYearOverview(owner)).years).toMatchObject([{ name: '2027' }]);
  });
});
