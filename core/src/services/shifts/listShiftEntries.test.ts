import { beforeEach, describe, expect, it } from 'vitest';
import { correctSale, editFirstLine } from '../../../test/correctionFixtures';
import { addBankAccount, addCurrency, addItem, addParty, addSale, addUser, addVoid } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { listShiftEntries } from './listShiftEntries';
import { getShift } from './shiftQueries';

const CASH_SALES = { kind: 'movement', currency: 'IQD', documentType: 'sale' };

let owner, itemId, earlierSale, shiftId;

/** Each unit costs 1,000. */
function sellUnits(quantity: string, input = {}, session = owner) {
  return addSale(session, [{ itemId, quantity }], input);
}

/** The number and value of each entry, newest first. */
async function readEntries(figure, session = owner) {
  const { rows } = await listShiftEntries(session, { shiftId, figure });
  return rows.map(({ document, value }) => [document?.number, value]);
}

beforeEach(async () => {
  owner = await createTestSession();
  itemId = (await addItem(owner, { cost: '600', openingQuantity: '500' })).id;
  earlierSale = await sellUnits('3');
});

describe("the owner's shift", () => {
  beforeEach(async () => {
    shiftId = (await openTestShift(owner, '50000')).id;
  });

  describe('with a cash sale, a credit sale, and one that is part card and part cash', () => {
    beforeEach(async () => {
      const card = { method: 'bank', accountId: (await addBankAccount(owner)).id, amount: '3000' };
      await sellUnits('1');
      await sellUnits('2', { partyId: (await addParty(owner)).id, payments: [{ method: 'credit' }] });
      await sellUnits('5', { payments: [card, { method: 'cash' }] });
    });

    it("lists each sale's cash for the register's row", async () => {
      expect(await readEntries(CASH_SALES)).toEqual([
        ['M-S-4', 2000],
        ['M-S-2', 1000],
      ]);
    });

    it.each([
      { part: 'card', expected: [['M-S-4', 3000]] },
      { part: 'credit', expected: [['M-S-3', 2000]] },
    ])('lists only the $part part of sales', async ({ part, expected }) => {
      expect(await readEntries({ kind: 'salesPart', part })).toEqual(expected);
    });

    it('ends the expected cash with the float', async () => {
      expect(await readEntries({ kind: 'expected', currency: 'IQD' })).toEqual([
        ['M-S-4', 2000],
        ['M-S-2', 1000],
        ['M-H-1', 50_000],
      ]);
    });
  });

  it('lists a sale paid in dollars with change in dinars under both currencies', async () => {
    await addCurrency(owner);
    await sellUnits('10', { payments: [{ method: 'cash', currency: 'USD', amount: '10', changeCurrency: 'IQD' }] });

    expect(await readEntries({ ...CASH_SALES, currency: 'USD' })).toEqual([['M-S-2', 1000]]);
    expect(await readEntries(CASH_SALES)).toEqual([['M-S-2', -5000]]);
  });

  it('lists a voided sale only among the voids', async () => {
    await addVoid(owner, (await sellUnits('2')).id);

    expect(await readEntries({ kind: 'sales' })).toEqual([]);
    expect(await readEntries({ kind: 'voids' })).toEqual([['M-S-2', 1]]);
  });

  it('lists returns', async () => {
    await addReturn(owner, earlierSale, ['2']);

    expect(await readEntries({ kind: 'returns' })).toEqual([['M-R-1', 2000]]);
  });

  it('fills a page although most documents add nothing to the figure', async () => {
    const credit = { partyId: (await addParty(owner)).id, payments: [{ method: 'credit' }] };
    await sellUnits('2', credit);
    for (let count = 0; count < 50; count++) await sellUnits('1');

    expect(await readEntries({ kind: 'salesPart', part: 'credit' })).toEqual([['M-S-2', 2000]]);
  });

  describe('after it has closed with a sale of 2,000', () => {
    let sale;
    beforeEach(async () => {
      sale = await sellUnits('2');
    });

    it('still lists that sale once it is voided', async () => {
      await closeTestShift(owner, shiftId, '52000');

      await addVoid(owner, sale.id);

      expect(await readEntries(CASH_SALES)).toEqual([['M-S-2', 2000]]);
    });

    it('lists the version of that sale that counted at closing', async () => {
      const replacement = await correctSale(owner, sale.id, { editCart: editFirstLine({ quantity: '4' }) });
      await closeTestShift(owner, shiftId, '53000');

      await correctSale(owner, replacement.id, { editCart: editFirstLine({ quantity: '3' }) });

      expect(await readEntries({ kind: 'expected', currency: 'IQD' })).toEqual([
        ['M-S-3', 4000],
        ['M-H-1', 50_000],
      ]);
    });

    it('still lists that sale if an offline device had voided it before the closing', async () => {
      const secondSession = await addDevice(owner);
      await addVoid(secondSession, sale.id);
      owner.platform.clock.advanceBy(60_000);
      await closeTestShift(owner, shiftId, '52000');

      await copyMissingData(secondSession, owner);

      expect(await readEntries({ kind: 'sales' })).toEqual([['M-S-2', 2000]]);
    });
  });
});

it("lists another device's void that was posted before the shift but arrived during it", async () => {
  const secondSession = await addDevice(owner);
  await addVoid(secondSession, earlierSale.id);
  owner.platform.clock.advanceBy(60_000);
  shiftId = (await openTestShift(owner, '50000')).id;
  await copyMissingData(secondSession, owner);

  await closeTestShift(owner, shiftId, '47000');

  expect(await readEntries({ kind: 'otherDevices', currency: 'IQD' }, owner)).toEqual([['M-S-1', -3000]]);
});

describe("a cashier's shift in which the owner sold too", () => {
  let cashier;
  beforeEach(async () => {
    cashier = await addUser(owner, 'cashier');
    shiftId = (await openTestShift(cashier, '3000')).id;
    await sellUnits('1', {}, cashier);
    await sellUnits('4', { partyId: (await addParty(owner)).id });
  });

  it("reports the owner's sales under their name", async () => {
    expect((await getShift(owner, shiftId)).report.sales).toMatchObject({
      total: 5000,
      otherSellers: [{ userName: 'Omar', count: 1, total: 4000 }],
    });
    expect(await readEntries({ kind: 'sellerSales', userId: owner.userId })).toEqual([['M-S-3', 4000]]);
  });

  it('refuses the cashier its entries before the count', async () => {
    await expect(readEntries(CASH_SALES, cashier)).rejects.toMatchObject({ code: 'shiftNotCounted' });
  });

  it('lists every sale for the cashier after closing, without its customer or a link', async () => {
    await closeTestShift(cashier, shiftId, '8000');

    expect((await listShiftEntries(cashier, { shiftId, figure: CASH_SALES })).rows).toMatchObject([
      { value: 4000, document: { number: 'M-S-3', title: null, canOpen: false } },
      { value: 1000, document: { number: 'M-S-2' } },
    ]);
  });

  it('refuses another cashier its entries', async () => {
    await closeTestShift(cashier, shiftId, '8000');

    await expect(readEntries(CASH_SALES, await addUser(owner, 'cashier'))).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});
