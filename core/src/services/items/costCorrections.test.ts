import { beforeEach, describe, expect, it } from 'vitest';
import { correctItemCost, getItemDetails, listMissingCosts, previewCostCorrection, saveItem, toItemInput } from '.';
import {
  addItem,
  addPurchase,
  addSale,
  addUser,
  addVoid,
  readAccountTotals,
  runApproved,
} from '../../../test/fixtures';
import { buildReportRequest } from '../../../test/reportFixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { addCount, addCountDraft, buildEntry } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { saveLockDate } from '../fiscalYears';
import { createId } from '../framework';
import { getReport } from '../reports';
import { getCountReview, postCount, saveCountLine } from '../stock';
import { getUser } from '../users';

const DAY_MS = 24 * 3_600_000;

let session, itemId;
beforeEach(async () => {
  session = await createTestSession();
});

function sell(quantity: string, seller = session) {
  return addSale(seller, [{ itemId, quantity }]);
}

function buy(quantity: string, unitPrice: string) {
  return addPurchase(session, [{ itemId, quantity, unitPrice }]);
}

function correctCost(cost: string, input = {}, user = session) {
  return correctItemCost(user, { id: createId(user.platform), itemId, cost, ...input });
}

async function editCost(cost: string, approvals = []) {
  const { item } = await getItemDetails(session, itemId);
  return saveItem(session, { ...toItemInput(item), cost }, approvals);
}

async function listUncostedNames(filter = {}) {
  return (await listMissingCosts(session, filter)).rows.map((row) => row.itemName);
}

describe('10 of opening stock typed at 6,000, of which 4 are sold', () => {
  beforeEach(async () => {
    itemId = (await addItem(session, { cost: '6000', openingQuantity: '10' })).id;
    await sell('4');
  });

  it('are valued at a corrected cost of 600, sold goods included', async () => {
    await correctCost('600');

    expect(await readAccountTotals(session)).toMatchObject({
      inventory: 3600,
      costOfGoodsSold: 2400,
      openingEquity: -6000,
    });
  });

  it('preview the stock value and the cost of goods sold', async () => {
    expect(await previewCostCorrection(session, { itemId, cost: '600' })).toMatchObject([
      { label: 'stockValue', before: '36,000', value: '3,600' },
      { label: 'costOfSales', before: '24,000', value: '2,400' },
    ]);
  });

  it('ask when the cost is edited to 600 in the item form', async () => {
    await expect(editCost('600')).rejects.toMatchObject({ code: 'enteredCostWrong', usualAnswer: true });
  });

  it.each([
    { answer: true, expected: { inventory: 3600, costOfGoodsSold: 2400 } },
    { answer: false, expected: { inventory: 36_000, costOfGoodsSold: 24_000 } },
  ])('are worth $expected.inventory if the answer is $answer', async ({ answer, expected }) => {
    const user = await getUser(session, session.userId);

    await editCost('600', [{ code: 'enteredCostWrong', parameters: { itemName: 'Water' }, user, answer }]);

    expect(await readAccountTotals(session)).toMatchObject(expected);
  });

  it('keep the price of a later purchase in the average', async () => {
    await buy('6', '800');

    await correctCost('600');

    expect(await getItemDetails(session, itemId)).toMatchObject({ averageCost: '700', item: { cost: '600' } });
  });

  it('take the later of two corrections', async () => {
    await correctCost('600');
    await correctCost('650');

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 3900, costOfGoodsSold: 2600 });
  });

  it('correct the cost of a sale from an offline device', async () => {
    const otherSession = await addDevice(session);
    await sell('1', otherSession);
    await correctCost('600');

    await copyMissingData(otherSession, session);

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 3000, costOfGoodsSold: 3000 });
  });

  it('refuse a user without costs.view', async () => {
    const clerk = await addUser(session, 'cashier', { permissions: ['items.manage'] });

    await expect(correctCost('600', {}, clerk)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  describe('in a locked period, and 1 more after it', () => {
    beforeEach(async () => {
      session.platform.clock.advanceBy(2 * DAY_MS);
      await runApproved(saveLockDate, session, { lockDate: '2027-04-15' });
      await sell('1');
      await correctCost('600');
    });

    it('leave the locked figures', async () => {
      const totals = await readAccountTotals(session, { from: '2027-04-15', to: '2027-04-15' });

      expect(totals).toMatchObject({ inventory: 36_000, costOfGoodsSold: 24_000, openingEquity: -60_000 });
    });

    it('are revalued against opening equity on the first open date', async () => {
      const totals = await readAccountTotals(session, { from: '2027-04-16', to: '2027-04-17' });

      expect(totals).toMatchObject({ inventory: -33_000, costOfGoodsSold: 600, openingEquity: 32_400 });
      expect(await verifyLedger(session.database)).toEqual([]);
    });

    it('take a second correction', async () => {
      await correctCost('650');

      expect(await readAccountTotals(session)).toMatchObject({ inventory: 3250, costOfGoodsSold: 24_650 });
    });
  });
});

it('refuses a correction of an item that only purchases have priced', async () => {
  itemId = (await addItem(session)).id;
  await buy('10', '600');

  await expect(correctCost('500')).rejects.toMatchObject({ code: 'costChangesNothing', field: 'cost' });
});

describe('10 counted without a cost, of which 4 are sold', () => {
  beforeEach(async () => {
    itemId = (await addItem(session)).id;
    await addCount(session, itemId, [buildEntry('10')]);
    await sell('4');
  });

  it('flag the profit of that period', async () => {
    const report = await getReport(session, buildReportRequest('profit-and-loss'));

    expect(report.missingCosts?.warning).toBe('Items sold without a cost: 1. The profit can be too high.');
  });

  it.each([
    { from: '2027-03-01', to: '2027-03-31' },
    { from: '2027-04-16', to: '2027-04-30' },
  ])('are not listed for the sales from $from to $to', async (salesRange) => {
    expect(await listUncostedNames({ salesRange })).toEqual([]);
  });

  it('stay listed after a purchase, whose average they lower', async () => {
    await buy('6', '600');

    expect(await listUncostedNames()).toEqual(['Water']);
  });

  it('take the cost that is entered later', async () => {
    await correctCost('600', { replacesEnteredCost: false });

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 3600, costOfGoodsSold: 2400 });
    expect(await listUncostedNames()).toEqual([]);
  });

  it('take a cost from the item form without a question', async () => {
    await editCost('600');

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 3600, costOfGoodsSold: 2400 });
  });

  it('leave the list if they were free', async () => {
    await correctCost('0', { replacesEnteredCost: false });

    expect(await listUncostedNames()).toEqual([]);
  });
});

describe('a count of 10 in its review', () => {
  let draft;
  beforeEach(async () => {
    itemId = (await addItem(session)).id;
    draft = await addCountDraft(session);
    await saveCountLine(session, { itemId, batches: [buildEntry('10')] });
  });

  it('names the item that has no cost', async () => {
    expect((await getCountReview(session)).uncostedItems).toEqual([{ itemId, itemName: 'Water', unitName: 'piece' }]);
  });

  it('shows and posts the cost that is entered before it is posted', async () => {
    await correctCost('600', { replacesEnteredCost: false });

    expect(await getCountReview(session)).toMatchObject({ uncostedItems: [], values: { surplus: 6000 } });
    await postCount(session, draft);
    expect(await readAccountTotals(session)).toMatchObject({ inventory: 6000 });
  });
});

describe('3 sold before the item had stock or a cost', () => {
  let sale;
  beforeEach(async () => {
    itemId = (await addItem(session)).id;
    sale = await sell('3');
  });

  it('are listed', async () => {
    expect(await listUncostedNames()).toEqual(['Water']);
  });

  it('leave the list when their purchase is entered', async () => {
    await buy('10', '600');

    expect(await listUncostedNames()).toEqual([]);
  });

  it('return at the cost of that purchase', async () => {
    await buy('10', '600');

    await addReturn(session, sale, ['1']);

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 4800, costOfGoodsSold: 1200 });
  });
});

describe('a voided purchase of 24 for 8,000, of which 15 were sold', () => {
  beforeEach(async () => {
    itemId = (await addItem(session)).id;
    const purchase = await addPurchase(session, [
      { itemId, quantity: '24', unitPrice: '375', discount: { kind: 'amount', value: '1000' } },
    ]);
    await sell('15');
    await addVoid(session, purchase.id);
  });

  it('leaves the cost of goods sold at 5,000', async () => {
    expect(await readAccountTotals(session)).toMatchObject({ costOfGoodsSold: 5000, inventory: -5000 });
  });

  it('gives way to the price of the purchase that is entered next', async () => {
    await buy('24', '300');

    expect(await readAccountTotals(session)).toMatchObject({ costOfGoodsSold: 4500, inventory: 2700 });
  });
});
