import { describe, expect, it } from 'vitest';
import { correctPurchase, correctSale, correctWith, editFirstLine } from '../../../test/correctionFixtures';
import {
  addItem,
  addParty,
  addPurchase,
  addSale,
  addVoid,
  readAccountTotals,
  readBatches,
  runApproved,
} from '../../../test/fixtures';
import { addItemMerge, addPartyMerge, addUndo, exchangeData } from '../../../test/mergeFixtures';
import { readCells } from '../../../test/reportFixtures';
import { addReturn } from '../../../test/returnFixtures';
import { editDraft, linkLines, openReview } from '../../../test/reviewFixtures';
import { addDevice } from '../../../test/secondDevice';
import { addCount, addCountDraft, buildEntry, buildOutboundInput } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { MAIN_WAREHOUSE_ID } from '../../domain';
import { saveLockDate } from '../fiscalYears';
import { createId, runWrite, type Session } from '../framework';
import { autosaveInvoiceReview, getReviewProgress } from '../invoiceReading';
import { findItemLinks, saveItemLinks } from '../invoiceReading/itemLinks';
import { addSmallerUnit, getItemDetails, listItemMovements, searchItems, type ItemInput } from '../items';
import { findLastPurchase, openPurchase, savePurchaseDraft } from '../purchases';
import { holdSale, listHeldSales } from '../sales';
import {
  getOutboundDefaults,
  getStockDocumentChanges,
  postOpeningStock,
  postWriteOff,
  saveCountLine,
  setLotStopped,
} from '../stock';
import { previewItemMerge } from '.';

const BARCODE = '6291041500213';

/** Water has 20 pieces at 600. Its duplicate Aqua has 10 units at 900, of which it sells 2 at 1,000. */
async function createShop(duplicateInput: Partial<ItemInput> = {}) {
  const session = await createTestSession();
  const { id: keptId } = await addItem(session, { name: 'Water' });
  const { id: duplicateId } = await addItem(session, { name: 'Aqua', barcodes: [BARCODE], ...duplicateInput });
  await addPurchase(session, [{ itemId: keptId, quantity: '20', unitPrice: '600' }]);
  const purchase = await addPurchase(session, [{ itemId: duplicateId, quantity: '10', unitPrice: '900' }]);
  const sale = await addSale(session, [{ itemId: duplicateId, quantity: '2' }]);
  const merge = (factor?: string) => addItemMerge(session, duplicateId, keptId, factor);
  return { session, keptId, duplicateId, purchase, sale, merge };
}

async function readStock(session: Session, searchText = '') {
  const { rows } = await searchItems(session, { searchText });
  return Object.fromEntries(rows.map(({ item, quantityThousandths }) => [item.name, quantityThousandths / 1000]));
}

describe('mergeItems', () => {
  it('previews the sum of both stocks', async () => {
    const { session, keptId, duplicateId } = await createShop();

    const { merged } = await previewItemMerge(session, { sourceId: duplicateId, targetId: keptId });

    expect(merged).toMatchObject({ quantityThousandths: 28_000, value: 19_200 });
  });

  it('adds the stocks, and changes no earlier cost', async () => {
    const { session, merge } = await createShop();

    await merge();

    expect(await readStock(session)).toEqual({ Water: 28 });
    expect(await readAccountTotals(session)).toMatchObject({ inventory: 19_200, costOfGoodsSold: 1_800 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it('values later sales at the average of both', async () => {
    const { session, keptId, merge } = await createShop();
    await merge();

    await addSale(session, [{ itemId: keptId, quantity: '14' }]);

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 9_600, costOfGoodsSold: 11_400 });
  });

  it('shows one history with one running balance', async () => {
    const { session, keptId, merge } = await createShop();

    await merge();

    const { rows } = await listItemMovements(session, { itemId: keptId });
    expect(rows.map(({ kind, balanceThousandths }) => [kind, balanceThousandths])).toEqual([
      ['merge', 28_000],
      ['sale', 28_000],
      ['purchase', 30_000],
      ['purchase', 20_000],
    ]);
  });

  it('reports the sales of the duplicate under the kept item', async () => {
    const { session, merge } = await createShop();

    await merge();

    const [row] = await readCells(session, 'sales-by-item', ['item', 'netSales', 'profit']);
    expect(row).toEqual(['Water', 2_000, 200]);
  });

  it('merges the sales of two services', async () => {
    const session = await createTestSession();
    const kept = await addItem(session, { name: 'Delivery', isService: true });
    const duplicate = await addItem(session, { name: 'Transport', isService: true });
    await addSale(session, [{ itemId: duplicate.id, quantity: '3' }]);

    await addItemMerge(session, duplicate.id, kept.id);

    expect((await readCells(session, 'sales-by-item', ['item', 'netSales']))[0]).toEqual(['Delivery', 3_000]);
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it.each(['aqua', BARCODE])('finds the kept item by %s', async (searchText) => {
    const { session, merge } = await createShop();

    await merge();

    expect(await readStock(session, searchText)).toEqual({ Water: 28 });
  });

  it('takes what the duplicate sold without stock from the lots of the other, at their cost', async () => {
    const session = await createTestSession();
    const kept = await addItem(session, { name: 'Water' });
    const duplicate = await addItem(session, { name: 'Aqua' });
    await addPurchase(session, [{ itemId: kept.id, quantity: '20', unitPrice: '600', lotNumber: 'A' }]);
    await addSale(session, [{ itemId: duplicate.id, quantity: '5' }]);

    await addItemMerge(session, duplicate.id, kept.id);

    expect(await readBatches(session, kept.id)).toEqual([
      { lotNumber: 'A', expiryDate: null, quantityThousandths: 15_000 },
    ]);
    expect(await readAccountTotals(session)).toMatchObject({ inventory: 9_000, costOfGoodsSold: 3_000 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it('keeps a lot of the duplicate stopped', async () => {
    const { session, keptId, duplicateId, merge } = await createShop();
    await addPurchase(session, [{ itemId: duplicateId, quantity: '5', unitPrice: '900', lotNumber: 'X1' }]);
    await runApproved(setLotStopped, session, { itemId: duplicateId, lotNumber: 'X1', isStopped: true });

    await merge();

    expect(await getItemDetails(session, keptId)).toMatchObject({
      quantityThousandths: 33_000,
      sellableThousandths: 28_000,
    });
  });

  it('refuses to undo a merge in a locked period', async () => {
    const { session, merge } = await createShop();
    const { id: mergeId } = await merge();
    session.platform.clock.advanceBy(86_400_000);
    await runApproved(saveLockDate, session, { lockDate: '2027-04-15' });

    await expect(addUndo(session, mergeId)).rejects.toMatchObject({ code: 'periodLocked' });
  });

  it('refuses a service and goods', async () => {
    const { session, keptId } = await createShop();
    const service = await addItem(session, { name: 'Delivery', isService: true });

    await expect(addItemMerge(session, service.id, keptId)).rejects.toMatchObject({ code: 'mergeServiceWithGoods' });
  });
});

describe('counts', () => {
  it('applies an earlier count only to the item that it counted', async () => {
    const { session, keptId, duplicateId, merge } = await createShop();
    await addCount(session, keptId, [buildEntry('19')]);
    const count = await addCount(session, duplicateId, [buildEntry('7')]);

    await merge();

    expect(await readStock(session)).toEqual({ Water: 26 });
    expect(await getStockDocumentChanges(session, count.id)).toMatchObject({ value: -900 });
  });

  it('refuses an item that the open count has counted', async () => {
    const { session, duplicateId, merge } = await createShop();
    await addCountDraft(session);
    await saveCountLine(session, { itemId: duplicateId, batches: [buildEntry('8')] });

    await expect(merge()).rejects.toMatchObject({ code: 'mergeDuringCount' });
  });

  it('adds up two opening stocks, also after one is corrected', async () => {
    const session = await createTestSession();
    const kept = await addItem(session, { name: 'Water', cost: '600', openingQuantity: '20' });
    const { id: itemId } = await addItem(session, { name: 'Aqua' });
    const fields = { itemId, warehouseId: MAIN_WAREHOUSE_ID, cost: '900' };
    const input = { ...fields, id: createId(session.platform), batches: [buildEntry('10')] };
    const opening = await runApproved(postOpeningStock, session, input);
    await addItemMerge(session, itemId, kept.id);

    await correctWith(session, opening.id, postOpeningStock, { ...fields, batches: [buildEntry('12')] });

    expect(await readStock(session)).toEqual({ Water: 32 });
    expect(await readAccountTotals(session)).toMatchObject({ inventory: 22_800 });
  });

  it('applies a later count to both', async () => {
    const { session, keptId, merge } = await createShop();
    await merge();

    await addCount(session, keptId, [buildEntry('25')]);

    expect(await readStock(session)).toEqual({ Water: 25 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it.each([
    ['keptId', '19'],
    ['duplicateId', '7'],
  ] as const)('applies an offline count of %s only to its part', async (idName, quantity) => {
    const shop = await createShop();
    const offline = await addDevice(shop.session);
    await shop.merge();
    offline.platform.clock.advanceBy(60_000);
    await addCount(offline, shop[idName], [buildEntry(quantity)]);

    await exchangeData(shop.session, offline);

    expect([await readStock(shop.session), await readStock(offline)]).toEqual([{ Water: 27 }, { Water: 27 }]);
    expect(await verifyLedger(shop.session.database)).toEqual([]);
  });

  it('changes no stock when the price of a sale before a count is corrected', async () => {
    const { session, keptId, duplicateId, sale, merge } = await createShop();
    await addCount(session, duplicateId, [buildEntry('8')]);
    await addCount(session, keptId, [buildEntry('20')]);
    await merge();

    await correctSale(session, sale.id, {
      editCart: editFirstLine({ customPrice: { value: '950', currency: 'IQD' } }),
    });

    expect(await readStock(session)).toEqual({ Water: 28 });
    expect(await readAccountTotals(session)).toMatchObject({ stockLosses: 0, costOfGoodsSold: 1_800 });
  });
});

describe('a duplicate that is kept in packs of 6', () => {
  const createPackShop = () => createShop({ baseUnitName: 'pack' });

  it.each([
    ['', 'mergeFactorRequired'],
    ['0.5', 'mergeFactorInvalid'],
  ])('refuses the factor "%s"', async (factor, code) => {
    const { merge } = await createPackShop();

    await expect(merge(factor)).rejects.toMatchObject({ code, field: 'factor' });
  });

  it('converts its stock, and adds its unit with its barcode', async () => {
    const { session, keptId, merge } = await createPackShop();

    await merge('6');

    expect(await getItemDetails(session, keptId)).toMatchObject({
      quantityThousandths: 68_000,
      item: { units: [{ name: 'piece' }, { name: 'pack', factor: '6', barcodes: [BARCODE] }] },
    });
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it('converts it again when the kept item gains a smaller unit', async () => {
    const { session, keptId, merge } = await createPackShop();
    await merge('6');

    const unit = { name: 'cup', factor: '2', retailPrice: '500' };
    await addSmallerUnit(session, { id: createId(session.platform), itemId: keptId, ...unit });

    expect(await readStock(session)).toEqual({ Water: 136 });
  });

  it('returns a pack of an old sale at its cost', async () => {
    const { session, sale, merge } = await createPackShop();
    await merge('6');

    await addReturn(session, sale, ['1']);

    expect(await readStock(session)).toEqual({ Water: 74 });
    expect(await readAccountTotals(session)).toMatchObject({ costOfGoodsSold: 900 });
  });

  it('returns packs of an old purchase', async () => {
    const { session, purchase, merge } = await createPackShop();
    await merge('6');

    await addReturn(session, purchase, ['3']);

    expect(await readStock(session)).toEqual({ Water: 50 });
  });

  it('corrects an old sale', async () => {
    const { session, sale, merge } = await createPackShop();
    await merge('6');

    await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '3' }) });

    expect(await readStock(session)).toEqual({ Water: 62 });
    expect(await readAccountTotals(session)).toMatchObject({ sales: -3_000, costOfGoodsSold: 2_700 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it('corrects an old purchase', async () => {
    const { session, purchase, merge } = await createPackShop();
    await merge('6');

    await correctPurchase(session, purchase.id, (draft) => ({
      ...draft,
      lines: draft.lines.map((line) => ({ ...line, unitPrice: '1200' })),
    }));

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 21_600, costOfGoodsSold: 2_400 });
  });

  it('voids an old sale', async () => {
    const { session, sale, merge } = await createPackShop();
    await merge('6');

    await addVoid(session, sale.id);

    expect(await readStock(session)).toEqual({ Water: 80 });
  });

  it('knows its last purchase', async () => {
    const { session, keptId, merge } = await createPackShop();

    await merge('6');

    expect(await findLastPurchase(session, keptId)).toMatchObject({ unitPrice: '900', unitFactor: '6' });
  });

  it('resumes a held sale with the kept item', async () => {
    const { session, duplicateId, merge } = await createPackShop();
    const line = { itemId: duplicateId, unitId: 'base', unitFactor: '1', quantity: '2' };
    await holdSale(session, {
      id: createId(session.platform),
      lines: [{ ...line, customPrice: null, discount: null, chosenBatch: null }],
      priceTier: 'retail',
      currency: 'IQD',
      note: '',
      ...{ party: null, warehouseId: null, businessDate: null, discount: null, quote: null },
    });

    await merge('6');

    expect((await listHeldSales(session))[0]?.cart.lines).toMatchObject([
      { item: { name: 'Water' }, unit: { name: 'pack' }, quantity: '2' },
    ]);
  });

  it('opens the review of a scanned invoice with the kept item', async () => {
    const { session, keptId, duplicateId, merge } = await createPackShop();
    const review = linkLines(await openReview(session), [{ itemId: duplicateId, unitId: 'base' }]);
    await autosaveInvoiceReview(session, review);

    await merge('6');

    expect((await getReviewProgress(session, review.draft.id)).review?.draft.lines).toMatchObject([{ itemId: keptId }]);
  });

  it('opens a purchase draft with the kept item', async () => {
    const { session, keptId, duplicateId, merge } = await createPackShop();
    const draftId = createId(session.platform);
    await savePurchaseDraft(session, { id: draftId, lines: [{ itemId: duplicateId, quantity: '2' }] });

    const { addedUnitIds } = await merge('6');

    expect((await openPurchase(session, { draftId })).lines).toMatchObject([
      { itemId: keptId, unitId: addedUnitIds[0] },
    ]);
  });

  it('posts a sale and a write-off that still name it', async () => {
    const { session, duplicateId, merge } = await createPackShop();
    await merge('6');

    await addSale(session, [{ itemId: duplicateId, quantity: '1' }], { expectedTotal: 1_000 });
    await postWriteOff(session, { ...buildOutboundInput(session, duplicateId, 2_000), reason: 'damaged' });

    expect(await readStock(session)).toEqual({ Water: 50 });
  });

  it('is one line with the kept item in the correction of a write-off that names both', async () => {
    const { session, keptId, duplicateId, merge } = await createPackShop();
    const input = buildOutboundInput(session, keptId, 3_000);
    const lines = [...input.lines, ...buildOutboundInput(session, duplicateId, 2_000).lines];
    const { id } = await postWriteOff(session, { ...input, lines, reason: 'damaged' });
    await merge('6');

    const defaults = await getOutboundDefaults(session, { type: 'writeOff', sourceDocumentId: id });

    expect(defaults.lines).toMatchObject([{ itemId: keptId, batches: [{ quantityThousandths: 15_000 }] }]);
  });

  it('counts what an offline device sells and buys of it', async () => {
    const { session, duplicateId, merge } = await createPackShop();
    const offline = await addDevice(session);
    await merge('6');
    offline.platform.clock.advanceBy(60_000);
    await addSale(offline, [{ itemId: duplicateId, quantity: '3' }]);
    await addPurchase(offline, [{ itemId: duplicateId, quantity: '1', unitPrice: '900' }]);

    await exchangeData(session, offline);

    expect([await readStock(session), await readStock(offline)]).toEqual([{ Water: 56 }, { Water: 56 }]);
    expect([await verifyLedger(session.database), await verifyLedger(offline.database)]).toEqual([[], []]);
  });

  it('can be merged again with another factor after an undo', async () => {
    const { session, keptId, merge } = await createPackShop();
    await addUndo(session, (await merge('4')).id);

    await merge('6');

    expect(await getItemDetails(session, keptId)).toMatchObject({
      quantityThousandths: 68_000,
      item: { units: [{ name: 'piece' }, { name: 'pack', factor: '6', barcodes: [BARCODE] }] },
    });
  });

  it('links the line of a merged supplier to its unit in the kept item', async () => {
    const { session, keptId, duplicateId, merge } = await createPackShop();
    const [supplier, oldSupplier] = [
      await addParty(session, { name: 'Dijla' }),
      await addParty(session, { name: 'Dijla Co' }),
    ];
    const review = linkLines(await openReview(session), [{ itemId: duplicateId, unitId: 'base' }]);
    await runWrite(session, (context) => saveItemLinks(context, editDraft(review, { partyId: oldSupplier.id })));

    await addPartyMerge(session, oldSupplier.id, supplier.id);
    const { addedUnitIds } = await merge('6');

    const { links } = await findItemLinks(session, { partyId: supplier.id, sourceLines: review.sourceLines });
    expect(links).toEqual([{ itemId: keptId, unitId: addedUnitIds[0] }]);
  });

  it('multiplies the factors of a chain', async () => {
    const { session, keptId, merge } = await createPackShop();
    const cups = await addItem(session, { name: 'Cups', baseUnitName: 'cup' });
    const offline = await addDevice(session);
    await merge('6');
    await addItemMerge(offline, keptId, cups.id, '2');

    await exchangeData(session, offline);

    expect(await readStock(offline)).toEqual({ Cups: 136 });
    expect(await verifyLedger(offline.database)).toEqual([]);
  });

  it('gets its stock, its barcode and the return of its sale back when the merge is undone', async () => {
    const { session, keptId, sale, merge } = await createPackShop();
    const { id: mergeId } = await merge('6');
    await addReturn(session, sale, ['1']);
    await addSale(session, [{ itemId: keptId, quantity: '4' }]);

    await addUndo(session, mergeId);

    expect(await readStock(session)).toEqual({ Aqua: 9, Water: 16 });
    expect(await readStock(session, BARCODE)).toEqual({ Aqua: 9 });
    expect(await readAccountTotals(session)).toMatchObject({ inventory: 17_700 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });
});

it('keeps one item when two devices merge two items into each other', async () => {
  const { session, keptId, duplicateId, merge } = await createShop();
  const offline = await addDevice(session);
  await merge();
  offline.platform.clock.advanceBy(60_000);
  await addItemMerge(offline, keptId, duplicateId);

  await exchangeData(session, offline);

  expect([await readStock(session, BARCODE), await readStock(offline, BARCODE)]).toEqual([
    { Water: 28 },
    { Water: 28 },
  ]);
  expect(await verifyLedger(offline.database)).toEqual([]);
});
