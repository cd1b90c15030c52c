import { beforeEach, describe, expect, it } from 'vitest';
import { addSmallerUnit, getItemDetails, previewSmallerUnit, saveItem, toItemInput, undoSmallerUnit } from '.';
import { correctPurchase, correctSale, editFirstLine } from '../../../test/correctionFixtures';
import { addItem, addPurchase, addSale, readAccountTotals, readBatches, runApproved } from '../../../test/fixtures';
import { buildReportRequest } from '../../../test/reportFixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { addCount, addCountDraft, buildEntry, buildOutboundInput } from '../../../test/stockFixtures';
import { createSyncedShop, editRecord, readRecord } from '../../../test/syncedShop';
import { syncDevices } from '../../../test/syncFixtures';
import { createTestSession } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { getListPrice, MAIN_WAREHOUSE_ID } from '../../domain';
import { toStoredCart } from '../../domain/sales';
import { createId, getDocument } from '../framework';
import { getReturnDraft, restoreReturnInput } from '../invoices';
import { findLastPurchase } from '../purchases';
import { getReport } from '../reports';
import { getCorrectionCart, holdSale, listHeldSales, postQuote } from '../sales';
import {
  getOutboundDefaults,
  getStockDocumentChanges,
  listCountedItems,
  postCount,
  postWriteOff,
  saveCountLine,
  saveOutboundDraft,
} from '../stock';
import { listSyncConflicts } from '../sync';

const CARTON = { id: 'carton', name: 'carton', factor: '10' };

let session, item, itemId, purchase, sale;

function addStrip(input = {}, user = session) {
  return addSmallerUnit(user, {
    id: createId(user.platform),
    itemId,
    name: 'strip',
    factor: '3',
    retailPrice: '1250',
    ...input,
  });
}

async function readItem() {
  return (await getItemDetails(session, itemId)).item;
}

async function readQuantity() {
  return (await getItemDetails(session, itemId)).quantityThousandths;
}

async function sellStrips(quantity: string) {
  return addSale(session, [{ itemId, unitId: (await readItem()).units[0].id, quantity }]);
}

describe('4 boxes that remain of 6 bought at 2,400', () => {
  beforeEach(async () => {
    session = await createTestSession();
    const input = { baseUnitName: 'box', retailPrice: '3000', cost: '2400', minimumStock: '2', barcodes: ['555'] };
    item = await addItem(session, { ...input, otherUnits: [CARTON] });
    itemId = item.id;
    purchase = await addPurchase(session, [{ itemId, quantity: '6', unitPrice: '2400' }]);
    sale = await addSale(session, [{ itemId, quantity: '2' }]);
  });

  it('become 12 strips at 800, worth the same', async () => {
    await addStrip();

    expect(await getItemDetails(session, itemId)).toMatchObject({ quantityThousandths: 12_000, averageCost: '800' });
    expect(await readAccountTotals(session)).toMatchObject({ inventory: 9600, costOfGoodsSold: 4800 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it('convert the factors, cost and minimum, and keep the barcode on the box', async () => {
    await addStrip();

    expect(await readItem()).toMatchObject({
      cost: '800',
      minimumStockThousandths: 6000,
      units: [
        { name: 'strip', factor: '1', barcodes: [] },
        { id: 'base', name: 'box', factor: '3', barcodes: ['555'] },
        { id: 'carton', factor: '30' },
      ],
    });
  });

  it('keep the prices of the larger units', async () => {
    await addStrip();

    const converted = await readItem();
    expect(converted.units.map((unit) => getListPrice(converted, unit, 'retail'))).toEqual(['1250', '3000', '30000']);
  });

  it('sell by the strip at its cost', async () => {
    await addStrip();

    await sellStrips('1');

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 8800, costOfGoodsSold: 5600 });
  });

  it('report earlier and later sales in strips', async () => {
    await addStrip();
    await sellStrips('1');

    const { rows } = await getReport(session, buildReportRequest('sales-by-item'));

    expect(rows[0].cells).toMatchObject({ quantity: 7000, unit: 'strip', netSales: 7250 });
  });

  it('leave an old invoice as it was', async () => {
    await addStrip();

    expect((await getDocument(session.database.reader, sale.id)).document).toEqual(sale);
  });

  it('show an old count in boxes', async () => {
    const count = await addCount(session, itemId, [buildEntry('3')]);

    await addStrip();

    expect((await getStockDocumentChanges(session, count.id)).lines).toMatchObject([
      { unitName: 'box', recordedThousandths: 4000, batchChanges: [{ quantityThousandths: -1000 }], value: -2400 },
    ]);
  });

  it('take back a box of the old sale as 3 strips', async () => {
    await addStrip();

    const saleReturn = await addReturn(session, sale, ['1']);

    expect(saleReturn.total).toBe(3000);
    expect(await readQuantity()).toBe(15_000);
  });

  it('take back one strip of the old sale at a third of the price', async () => {
    await addStrip();

    const saleReturn = await addReturn(session, sale, [], {
      lines: [{ sourceLineIndex: 0, quantity: '1', usesBaseUnit: true }],
    });

    expect(saleReturn).toMatchObject({ total: 1000, lines: [{ unitName: 'strip' }] });
    expect(await readAccountTotals(session)).toMatchObject({ inventory: 10_400, costOfGoodsSold: 4000 });
  });

  it('count a box that was returned before against the returnable strips', async () => {
    await addReturn(session, sale, ['1']);
    await addStrip();

    await expect(addReturn(session, sale, ['2'])).rejects.toMatchObject({
      code: 'returnQuantityExceeded',
      parameters: { returnableQuantity: '3', unitName: 'strip' },
    });
  });

  it('return a box of the old purchase as 3 strips', async () => {
    await addStrip();

    await addReturn(session, purchase, ['1']);

    expect(await getItemDetails(session, itemId)).toMatchObject({ quantityThousandths: 9000, averageCost: '800' });
  });

  it('restore an autosaved return of 1 box as 3 strips', async () => {
    const { input } = await getReturnDraft(session, { invoiceId: sale.id });
    const autosaved = { ...input, id: 'return', lines: [{ ...input.lines[0], quantity: '1', usesBaseUnit: true }] };
    await addStrip();

    const blank = { ...(await getReturnDraft(session, { invoiceId: sale.id })).input, id: 'return' };

    expect(restoreReturnInput(blank, autosaved).lines).toMatchObject([{ quantity: '3', usesBaseUnit: true }]);
  });

  it('gain 3 strips when the old sale is corrected to 1 box', async () => {
    await addStrip();

    await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '1' }) });

    expect(await getItemDetails(session, itemId)).toMatchObject({ quantityThousandths: 15_000, averageCost: '800' });
  });

  it('stay 12 strips when the price of the old purchase is corrected', async () => {
    await addStrip();

    await correctPurchase(session, purchase.id, (draft) => ({
      ...draft,
      lines: [{ ...draft.lines[0], unitPrice: '2700' }],
    }));

    expect(await getItemDetails(session, itemId)).toMatchObject({ quantityThousandths: 12_000, averageCost: '900' });
  });

  it('give the last purchase price for a box of 3', async () => {
    await addStrip();

    expect(await findLastPurchase(session, itemId)).toMatchObject({
      unitName: 'box',
      unitFactor: '3',
      unitPrice: '2400',
    });
  });

  it('sell a box that an offline device posts later as 3 strips', async () => {
    const otherSession = await addDevice(session);
    otherSession.platform.clock.advanceBy(60_000);
    await addStrip();
    await addSale(otherSession, [{ itemId, quantity: '1' }]);

    await copyMissingData(otherSession, session);

    expect(await readQuantity()).toBe(9000);
  });

  it('are exact on a device that receives a sale of strips before the conversion', async () => {
    const otherSession = await addDevice(session);
    const conversion = await addStrip();
    const stripSale = await sellStrips('1');

    for (const document of [stripSale, conversion])
      await otherSession.database.runTransaction((transaction) => transaction.write('posted_documents', [document]));

    expect(await readBatches(otherSession, itemId)).toMatchObject([{ quantityThousandths: 11_000 }]);
  });

  it('resume a held sale in boxes', async () => {
    await holdSale(session, toStoredCart({ ...(await getCorrectionCart(session, sale.id)), original: undefined }));

    await addStrip();

    const [{ cart }] = await listHeldSales(session);
    expect(cart.lines).toMatchObject([{ quantity: '2', unit: { name: 'box', factor: '3' } }]);
  });

  it('convert an old quote at its price', async () => {
    const lines = [{ itemId, quantity: '1' }];
    const quote = await runApproved(postQuote, session, { id: 'quote', lines: [{ ...lines[0], unitPrice: '2900' }] });
    await addStrip();

    expect((await addSale(session, lines, { quoteId: quote.id })).total).toBe(2900);
  });

  it('post a count that was entered in boxes as strips', async () => {
    const draft = await addCountDraft(session);
    await saveCountLine(session, { itemId, batches: [buildEntry('3')] });
    await addStrip();

    expect((await listCountedItems(session, {})).rows).toMatchObject([
      { quantityThousandths: 9000, unitName: 'strip' },
    ]);
    await postCount(session, draft);
    expect(await readQuantity()).toBe(9000);
  });

  describe('and a write-off form that holds 1 box', () => {
    let draft;
    beforeEach(async () => {
      const input = buildOutboundInput(session, itemId, 1000);
      const lines = [{ ...input.lines[0], itemName: 'Water', unitName: 'box' }];
      draft = { ...input, lines, note: '', reason: 'damaged', targetWarehouseId: MAIN_WAREHOUSE_ID };
      await saveOutboundDraft(session, { type: 'writeOff', draft });
      await addStrip();
    });

    it('reopen it with 3 strips', async () => {
      const { lines } = await getOutboundDefaults(session, { type: 'writeOff' });

      expect(lines).toMatchObject([{ unitName: 'strip', batches: [{ quantityThousandths: 3000 }] }]);
    });

    it('post it as 3 strips if it stayed open', async () => {
      await runApproved(postWriteOff, session, draft);

      expect(await readQuantity()).toBe(9000);
    });
  });

  it('refuse an item form that was opened in boxes', async () => {
    await addStrip();

    await expect(saveItem(session, toItemInput(item))).rejects.toMatchObject({ code: 'itemUnitsConverted' });
  });

  it('keep the stock through an edit in strips', async () => {
    await addStrip();

    await saveItem(session, { ...toItemInput(await readItem()), retailPrice: '1500' });
    await sellStrips('1');

    expect(await readQuantity()).toBe(11_000);
  });

  it('become 120 tablets after a second conversion', async () => {
    await addStrip();

    await addStrip({ name: 'tablet', factor: '10', retailPrice: '150' });

    expect(await getItemDetails(session, itemId)).toMatchObject({ quantityThousandths: 120_000, averageCost: '80' });
  });

  it('return to 4 boxes when a mistyped unit is undone', async () => {
    await addStrip({ factor: '30' });

    await undoSmallerUnit(session, { id: 'undo', itemId });

    expect(await getItemDetails(session, itemId)).toMatchObject({
      quantityThousandths: 4000,
      canUndoSmallerUnit: false,
      item: { cost: '2400', units: [{ name: 'box', factor: '1' }, { factor: '10' }] },
    });
  });

  it('refuse to undo a unit that was sold', async () => {
    await addStrip();
    await sellStrips('1');

    await expect(undoSmallerUnit(session, { id: 'undo', itemId })).rejects.toMatchObject({ code: 'smallerUnitInUse' });
  });

  it.each([
    { input: { factor: '1' }, error: { issues: [{ field: 'factor', code: 'smallerUnitCountInvalid' }] } },
    { input: { factor: '2.5' }, error: { issues: [{ field: 'factor', code: 'smallerUnitCountInvalid' }] } },
    { input: { factor: '62810000' }, error: { field: 'factor', code: 'smallerUnitCountTooLarge' } },
    { input: { name: 'Box' }, error: { field: 'name', code: 'unitNameRepeated' } },
  ])('refuse $input', async ({ input, error }) => {
    await expect(addStrip(input)).rejects.toMatchObject(error);
  });
});

describe('a price that an offline device changes after the conversion', () => {
  let host, client;
  beforeEach(async () => {
    ({ host, client, item } = await createSyncedShop());
    itemId = item.id;
    await addStrip({}, host);
    client.platform.clock.advanceBy(60_000);
    await editRecord(client, item, { units: [{ ...item.units[0], retailPrice: '1100' }] });
    await syncDevices(client, client);
  });

  it('applies to its unit, in the new units', async () => {
    expect((await readRecord(client, item)).units).toMatchObject([
      { name: 'strip' },
      { factor: '3', retailPrice: '1100' },
    ]);
  });

  it('is no conflict', async () => {
    expect((await listSyncConflicts(host, {})).rows).toEqual([]);
  });
});

it('previews the stock and the cost in the smaller unit', () => {
  const preview = previewSmallerUnit({ quantityThousandths: 4000, averageCost: '1000' }, '٣');

  expect(preview).toEqual({ quantityThousandths: 12_000, averageCost: '333.333' });
});
