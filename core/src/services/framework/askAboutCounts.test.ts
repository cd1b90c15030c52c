import { beforeEach, describe, expect, it } from 'vitest';
import { buildSaleCorrection, correctWith, editFirstLine } from '../../../test/correctionFixtures';
import {
  addItem,
  addPurchase,
  addSale,
  buildSaleInput,
  readAccountTotals,
  readBatches,
  runApproved,
} from '../../../test/fixtures';
import { buildReturnInput } from '../../../test/returnFixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { addCount, addCountDraft, addWarehouse, buildEntry, buildOutboundInput } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { CountQuestionError, getToday, OverridableError, sumQuantities } from '../../domain';
import { buildCorrectionInput, correctDocument, previewVoid, voidDocument } from '../corrections';
import { postSaleReturn } from '../invoices';
import { addSmallerUnit } from '../items';
import { openPurchase, postPurchase } from '../purchases';
import { postSale } from '../sales';
import { getCountReview, getStockOutcome, postCount, postStockTransfer, postWriteOff, saveCountLine } from '../stock';
import { createId, getMasterRecord } from '.';

const THREE_DAYS_AGO = '2027-04-12';
const COUNTED = true;
const UNCOUNTED = false;

let session, itemId, askedQuestions;
beforeEach(async () => {
  session = await createTestSession();
  askedQuestions = [];
});

/** Runs `command`, and answers its count questions with `answers` in turn. It fails on a further one. */
async function runAnswered(command, input, answers: boolean[], user = session) {
  const approver = await getMasterRecord(user.database.reader, 'user', user.userId);
  const approvals: object[] = [];
  const remainingAnswers = [...answers];
  for (;;) {
    try {
      return await command(user, input, approvals);
    } catch (error) {
      const questions = error instanceof CountQuestionError ? error.questions : [];
      if (!(error instanceof OverridableError) || questions.length > remainingAnswers.length) throw error;
      askedQuestions.push(...questions);
      const uncountedKeys = questions.filter(() => !remainingAnswers.shift()).map(({ key }) => key);
      approvals.push({ code: error.code, parameters: error.parameters, user: approver, uncountedKeys });
    }
  }
}

function buy(quantity: string, businessDate: string | null, answers: boolean[], batch = {}) {
  const lines = [{ itemId, quantity, unitPrice: '600', ...batch }];
  return runAnswered(
    postPurchase,
    { id: createId(session.platform), lines, payments: [{ method: 'cash' }], businessDate },
    answers,
  );
}

function sell(quantity: string, businessDate: string | null, answers: boolean[]) {
  return runAnswered(postSale, buildSaleInput(session, [{ itemId, quantity }], { businessDate }), answers);
}

function postVoid(documentId: string, answers: boolean[], user = session) {
  return runAnswered(voidDocument, { id: createId(user.platform), documentId, reason: 'Mistake' }, answers, user);
}

async function correctPurchase(documentId: string, lineFields: object, answers: boolean[], fields = {}) {
  const draft = await openPurchase(session, { sourceDocumentId: documentId });
  const input = { ...draft, ...fields, lines: [{ ...draft.lines[0], ...lineFields }] };
  return runAnswered(correctDocument, buildCorrectionInput({ documentId, command: postPurchase, input }), answers);
}

function count(quantity: string) {
  return addCount(session, itemId, [buildEntry(quantity)]);
}

async function readStock(warehouseId?: string) {
  const quantity = sumQuantities(await readBatches(session, itemId, warehouseId)) / 1000;
  return { quantity, loss: (await readAccountTotals(session)).stockLosses };
}

describe('10 of opening stock at 500', () => {
  beforeEach(async () => {
    itemId = (await addItem(session, { cost: '500', openingQuantity: '10' })).id;
  });

  it('ask about a purchase of 10 dated three days ago, and suggest adding it', async () => {
    await buy('10', THREE_DAYS_AGO, [UNCOUNTED]);

    expect(askedQuestions).toMatchObject([
      {
        itemName: 'Water',
        countKind: 'opening',
        changeThousandths: 10_000,
        stockThousandths: 10_000,
        isUsuallyCounted: false,
      },
    ]);
  });

  it('become 20 if they did not include it', async () => {
    const purchase = await buy('10', THREE_DAYS_AGO, [UNCOUNTED]);

    expect(await readStock()).toEqual({ quantity: 20, loss: 0 });
    expect(await readAccountTotals(session)).toMatchObject({
      inventory: 11_000,
      openingEquity: -5000,
      costOfGoodsSold: 0,
    });
    expect(await getStockOutcome(session, purchase.id)).toEqual({ changesStock: true, hasCountedGoods: false });
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it("keep such a purchase out of its own day's profit", async () => {
    await buy('10', THREE_DAYS_AGO, [UNCOUNTED]);

    const totals = await readAccountTotals(session, { from: THREE_DAYS_AGO, to: THREE_DAYS_AGO });

    expect(totals).toMatchObject({ inventory: 6000, costOfGoodsSold: 0 });
  });

  it("stay 10 at the invoice's price if they included it", async () => {
    const purchase = await buy('10', THREE_DAYS_AGO, [COUNTED]);

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 6000, openingEquity: 0, stockLosses: 0 });
    expect(await getStockOutcome(session, purchase.id)).toEqual({ changesStock: false, hasCountedGoods: true });
  });

  it("stay 10 if they included today's purchase of 4", async () => {
    await buy('4', null, [COUNTED]);

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 5400, openingEquity: -3000 });
  });

  it("cannot have included today's purchase of 11", async () => {
    await buy('11', null, []);

    expect(await readStock()).toEqual({ quantity: 21, loss: 0 });
  });

  it.each([
    { answer: COUNTED, expected: { inventory: 5000, openingEquity: -6500, costOfGoodsSold: 1500 } },
    { answer: UNCOUNTED, expected: { inventory: 3500, openingEquity: -5000, costOfGoodsSold: 1500 } },
  ])(
    'are worth $expected.inventory after an earlier sale of 3 with isCounted=$answer',
    async ({ answer, expected }) => {
      await sell('3', THREE_DAYS_AGO, [answer]);

      expect(await readAccountTotals(session)).toMatchObject(expected);
    },
  );

  it('keep the lot of a purchase that they did not include', async () => {
    await buy('5', THREE_DAYS_AGO, [UNCOUNTED], { lotNumber: 'A' });

    expect(await readBatches(session, itemId)).toMatchObject([
      { lotNumber: '', quantityThousandths: 10_000 },
      { lotNumber: 'A', quantityThousandths: 5000 },
    ]);
  });

  describe('and an earlier purchase of 10 that they did not include', () => {
    let purchase;
    beforeEach(async () => {
      purchase = await buy('10', THREE_DAYS_AGO, [UNCOUNTED]);
    });

    it('return to 10 without a question when it is voided', async () => {
      await postVoid(purchase.id, []);

      expect(await readStock()).toEqual({ quantity: 10, loss: 0 });
    });

    it('become 22 without a question when it is corrected to 12', async () => {
      await correctPurchase(purchase.id, { quantity: '12' }, []);

      expect(await readStock()).toEqual({ quantity: 22, loss: 0 });
    });

    it('stay 20 when its date is corrected to today', async () => {
      await correctPurchase(purchase.id, {}, [], { businessDate: '2027-04-15' });

      expect(await readStock()).toEqual({ quantity: 20, loss: 0 });
    });

    it('become 66 strips of 3 when it is then corrected to 12 boxes', async () => {
      await addSmallerUnit(session, { id: 'unit', itemId, name: 'strip', factor: '3', retailPrice: '400' });

      await correctPurchase(purchase.id, { quantity: '12' }, []);

      expect(await readStock()).toEqual({ quantity: 66, loss: 0 });
    });
  });
});

it("suggests adding an earlier purchase to an item's first count", async () => {
  itemId = (await addItem(session, { cost: '600' })).id;
  await count('10');

  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '600' }], { businessDate: THREE_DAYS_AGO });

  expect((await readStock()).quantity).toBe(20);
});

describe('10 bought at 600 on 1 April', () => {
  let purchase;
  beforeEach(async () => {
    itemId = (await addItem(session)).id;
    purchase = await buy('10', '2027-04-01', []);
  });

  it.each([
    { found: '10', isUsuallyCounted: false },
    { found: '20', isUsuallyCounted: true },
  ])(
    'suggest isCounted=$isUsuallyCounted for a late purchase after a count of $found',
    async ({ found, isUsuallyCounted }) => {
      await count(found);

      await buy('10', THREE_DAYS_AGO, [isUsuallyCounted]);

      expect(askedQuestions).toMatchObject([{ isUsuallyCounted }]);
      expect(await readStock()).toEqual({ quantity: 20, loss: 0 });
    },
  );

  it("explain today's surplus by a purchase that is entered after the count", async () => {
    await count('20');
    await sell('2', null, []);

    await buy('10', null, [COUNTED]);

    expect(await readStock()).toEqual({ quantity: 18, loss: 0 });
  });

  it("do not ask about today's purchase after a count that found no difference", async () => {
    await count('10');

    await buy('10', null, []);

    expect(await readStock()).toEqual({ quantity: 20, loss: 0 });
  });

  it("ask about yesterday's purchase although yesterday's count found no difference", async () => {
    await count('10');
    const countDate = getToday(session.platform.clock);
    session.platform.clock.advanceBy(86_400_000);

    await buy('4', countDate, [COUNTED]);

    expect(await readStock()).toEqual({ quantity: 10, loss: 2400 });
  });

  it('keep the other lots of a purchase when the count found less of one lot', async () => {
    const lots = [{ lotNumber: 'A' }, { lotNumber: 'B' }];
    await addCount(session, itemId, [buildEntry('9', lots[0]), buildEntry('8', lots[1])]);
    const lines = [
      { itemId, quantity: '12', unitPrice: '600', ...lots[0] },
      { itemId, quantity: '8', unitPrice: '600', ...lots[1] },
    ];

    await runAnswered(postPurchase, { id: createId(session.platform), lines, payments: [{ method: 'cash' }] }, [
      COUNTED,
    ]);

    expect(await readBatches(session, itemId)).toMatchObject([
      { lotNumber: 'A', quantityThousandths: 9000 },
      { lotNumber: 'B', quantityThousandths: 8000 },
    ]);
  });

  it("ask about today's purchase of 15 after an item's first count found 12", async () => {
    itemId = (await addItem(session, { name: 'Milk' })).id;
    await count('12');

    await buy('15', null, [COUNTED]);

    expect(await readStock()).toMatchObject({ quantity: 12 });
  });

  it("ask when the item of a late sale of the count's day is corrected to the counted one", async () => {
    const tea = await addItem(session, { name: 'Tea', cost: '600', openingQuantity: '5' });
    await count('9');
    const businessDate = getToday(session.platform.clock);
    session.platform.clock.advanceBy(86_400_000);
    const sale = await addSale(session, [{ itemId: tea.id, quantity: '1' }], { businessDate });

    await correctWith(session, sale.id, postSale, {
      lines: [{ itemId, quantity: '1' }],
      payments: [{ method: 'cash' }],
      businessDate,
    });

    expect(await readStock()).toEqual({ quantity: 9, loss: 0 });
  });

  it('do not ask about a sale or a return at the till', async () => {
    await count('7');

    const sale = await sell('3', null, []);
    await runAnswered(postSaleReturn, buildReturnInput(session, sale, ['1']), []);

    expect(await readStock()).toEqual({ quantity: 5, loss: 1800 });
  });

  it("explain yesterday's shortage by a sale that is back-dated to the count's day", async () => {
    await count('7');
    session.platform.clock.advanceBy(24 * 3_600_000);

    await sell('3', '2027-04-15', [COUNTED]);

    expect(await readStock()).toEqual({ quantity: 7, loss: 0 });
    expect((await readAccountTotals(session)).costOfGoodsSold).toBe(1800);
  });

  it('lose damaged goods once if the count had missed them', async () => {
    await count('8');

    await runAnswered(postWriteOff, { ...buildOutboundInput(session, itemId, 2000), reason: 'damaged' }, [COUNTED]);

    expect(await readStock()).toEqual({ quantity: 8, loss: 1200 });
  });

  it('explain a shortage by a transfer, which still reaches the other warehouse', async () => {
    const { id: targetWarehouseId } = await addWarehouse(session);
    await count('6');

    await runAnswered(postStockTransfer, { ...buildOutboundInput(session, itemId, 4000), targetWarehouseId }, [
      COUNTED,
    ]);

    expect([await readStock(), await readStock(targetWarehouseId)]).toEqual([
      { quantity: 6, loss: 0 },
      { quantity: 4, loss: 0 },
    ]);
  });

  it('ask about the second count only if the first missed the goods', async () => {
    await count('10');
    await count('15');

    await buy('5', THREE_DAYS_AGO, [UNCOUNTED, COUNTED]);

    expect(askedQuestions).toMatchObject([{ stockThousandths: null }, { stockThousandths: 15_000 }]);
    expect(await readStock()).toEqual({ quantity: 15, loss: 0 });
  });

  it("adjust both of today's counts if the first saw the goods", async () => {
    await count('15');
    await count('14');

    await buy('5', null, [COUNTED]);

    expect(await readStock()).toEqual({ quantity: 14, loss: 600 });
  });

  it('answer each item of a purchase separately', async () => {
    const otherItem = await addItem(session, { name: 'Rice', cost: '600', openingQuantity: '1' });
    await count('15');
    const lines = [itemId, otherItem.id].map((id) => ({ itemId: id, quantity: '5', unitPrice: '600' }));
    const input = { id: 'late', lines, payments: [{ method: 'cash' }], businessDate: THREE_DAYS_AGO };

    await runApproved(postPurchase, session, input);

    expect(await readStock()).toEqual({ quantity: 15, loss: 0 });
    expect(await readBatches(session, otherItem.id)).toMatchObject([{ quantityThousandths: 6000 }]);
    expect(await getStockOutcome(session, 'late')).toEqual({ changesStock: true, hasCountedGoods: true });
  });

  it('ask about a count that is still in progress', async () => {
    const draft = await addCountDraft(session);
    await saveCountLine(session, { itemId, batches: [buildEntry('9')] });

    await buy('5', THREE_DAYS_AGO, [UNCOUNTED]);

    expect(askedQuestions).toMatchObject([{ stockThousandths: 9000 }]);
    expect((await getCountReview(session)).values).toEqual({ shortage: 600, surplus: 0 });
    await postCount(session, draft);
    expect(await readStock()).toEqual({ quantity: 14, loss: 600 });
  });

  it('lose the false shortage when a purchase that was entered twice is voided', async () => {
    const copy = await buy('10', '2027-04-01', []);
    await count('10');

    await postVoid(copy.id, [COUNTED]);

    expect(askedQuestions).toMatchObject([{ isAboutChange: true, changeThousandths: -10_000, isUsuallyCounted: true }]);
    expect(await readStock()).toEqual({ quantity: 10, loss: 0 });
  });

  it('do not ask when only the price of a counted purchase is corrected', async () => {
    await count('9');

    await correctPurchase(purchase.id, { unitPrice: '700' }, []);

    expect(await readStock()).toEqual({ quantity: 9, loss: 700 });
  });

  it('ask only about the difference when its quantity is corrected', async () => {
    await count('12');

    await correctPurchase(purchase.id, { quantity: '12' }, [COUNTED]);

    expect(askedQuestions).toMatchObject([
      { changeThousandths: 2000, stockThousandths: 12_000, isUsuallyCounted: true },
    ]);
    expect(await readStock()).toEqual({ quantity: 12, loss: 0 });
  });

  describe('of which 3 were sold before a count of 7', () => {
    let sale;
    beforeEach(async () => {
      sale = await sell('3', null, []);
      await count('7');
    });

    it('take back the goods of a sale that is cancelled after the count', async () => {
      await postVoid(sale.id, [UNCOUNTED]);

      expect(askedQuestions).toMatchObject([
        { stockThousandths: 7000, changeThousandths: 3000, isUsuallyCounted: false },
      ]);
      expect(await readStock()).toEqual({ quantity: 10, loss: 0 });
    });

    it('take them back once if two offline devices cancel it', async () => {
      const otherSession = await addDevice(session);
      await postVoid(sale.id, [UNCOUNTED]);
      await postVoid(sale.id, [UNCOUNTED], otherSession);

      await copyMissingData(otherSession, session);

      expect(await readStock()).toEqual({ quantity: 10, loss: 0 });
    });

    it('preview that void with the usual answer', async () => {
      expect((await previewVoid(session, { documentId: sale.id })).stock).toMatchObject([
        { quantityThousandths: 3000 },
      ]);
    });

    it('give 2 more to a customer who came back for them, and keep that through the next correction', async () => {
      const correction = await buildSaleCorrection(session, sale.id, { editCart: editFirstLine({ quantity: '5' }) });
      const replacement = await runAnswered(correctDocument, correction, [UNCOUNTED]);

      await runAnswered(correctDocument, await buildSaleCorrection(session, replacement.id), []);

      expect(await readStock()).toEqual({ quantity: 5, loss: 0 });
    });

    it('do not ask about the correction of a sale that followed the count', async () => {
      const laterSale = await addSale(session, [{ itemId, quantity: '1' }]);
      const correction = await buildSaleCorrection(session, laterSale.id, {
        editCart: editFirstLine({ quantity: '2' }),
      });

      await runAnswered(correctDocument, correction, []);

      expect(await readStock()).toEqual({ quantity: 5, loss: 0 });
    });
  });
});
