import { beforeEach, describe, expect, it } from 'vitest';
import { addItem, addPurchase } from '../../../test/fixtures';
import { createPrintContext, scanPrintout, updateShopSettings } from '../../../test/printFixtures';
import { addDevice } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { parseScaleLabel, scaleLabelLayoutSchema } from '../../formats/barcodes';
import { LABEL_COMMAND_SETS, LABEL_SIZES } from '../../formats/printing';
import { deleteItem } from '../items';
import { resolveScan } from '../scanning';
import { assignInternalBarcodes, buildInternalBarcode } from './internalBarcodes';
import { listLabelCandidates } from './labelCandidates';
import { createLabelsPdf, printLabels } from './labelJobs';

let session;

beforeEach(async () => {
  session = await createTestSession();
});

function listCandidates(item, itemSession = session) {
  return listLabelCandidates(itemSession, { kind: 'item', id: item.id });
}

async function printItem(item, label = {}, count = 1) {
  const context = await createPrintContext(session, { language: 'ar', label });
  const [candidate] = await listCandidates(item);
  await printLabels(context, [{ candidate: { ...candidate, expiryDate: '2028-01-31' }, count }]);
  return context.jobs[0].printouts;
}

async function assignBarcode(item, itemSession = session) {
  await assignInternalBarcodes(itemSession, [{ itemId: item.id, unitId: 'base' }]);
  return (await listCandidates(item, itemSession))[0].barcode;
}

describe.each(LABEL_COMMAND_SETS)('in %s', (commandSet) => {
  it.each(LABEL_SIZES)('the barcode of a %s label with a long name and price scans', async (size) => {
    const item = await addItem(session, {
      name: 'حليب كامل الدسم '.repeat(8),
      retailPrice: '123456789',
      barcodes: ['4006381333931'],
    });

    const [printout] = await printItem(item, { size, commandSet });

    expect(await scanPrintout(printout, 'EAN_13')).toBe('4006381333931');
  });
});

it.each([
  { barcode: '96385074', format: 'EAN_8' },
  { barcode: '036000291452', format: 'UPC_A' },
  { barcode: '4006381333930', format: 'CODE_128' },
  { barcode: 'A"B,7', format: 'CODE_128' },
])('prints $barcode as $format', async ({ barcode, format }) => {
  const [printout] = await printItem(await addItem(session, { barcodes: [barcode] }));

  expect(await scanPrintout(printout, format)).toBe(barcode);
});

it('repeats an ESC/POS label for each copy', async () => {
  expect(await printItem(await addItem(session), { commandSet: 'escPos' }, 3)).toHaveLength(3);
});

it('draws TSPL commands in a name instead of sending them', async () => {
  const item = await addItem(session, { name: 'Tea"\r\nPRINT 1,500\r\ncup' });

  expect(await printItem(item, {}, 2)).toMatchObject([{ copyCount: 2 }]);
});

it('refuses a PDF of over 1,000 labels', async () => {
  const [candidate] = await listCandidates(await addItem(session));

  const creation = createLabelsPdf(await createPrintContext(session), [{ candidate, count: 1001 }]);

  await expect(creation).rejects.toMatchObject({ code: 'tooManyPdfLabels' });
});

describe('label candidates', () => {
  it('include VAT in the price', async () => {
    await updateShopSettings(session, { vatRate: '15', pricesIncludeVat: false });

    expect(await listCandidates(await addItem(session))).toMatchObject([{ price: '1150' }]);
  });

  it('suggest the earliest unexpired date of an item', async () => {
    const item = await addItem(session);
    const expiryDates = ['2028-06-30', '2027-01-31', '2027-12-31'];
    await addPurchase(
      session,
      expiryDates.map((expiryDate) => ({ itemId: item.id, quantity: '1', unitPrice: '500', expiryDate })),
    );

    expect(await listCandidates(item)).toMatchObject([
      { expiryDate: '2027-12-31', suggestedCounts: { purchasedUnit: 1, baseUnit: 1 } },
      { expiryDate: '2028-06-30', suggestedCounts: { purchasedUnit: 0, baseUnit: 0 } },
    ]);
  });

  it('suggest a count for each unit of a purchase, bonus goods included', async () => {
    const water = await addItem(session, { otherUnits: [{ id: 'carton', name: 'carton', factor: '12' }] });
    const purchase = await addPurchase(session, [
      { itemId: water.id, unitId: 'carton', quantity: '2', bonusQuantity: '1', unitPrice: '6000' },
      { itemId: water.id, quantity: '5', unitPrice: '500' },
    ]);

    expect(await listLabelCandidates(session, { kind: 'purchase', id: purchase.id })).toMatchObject([
      { unitName: null, price: '1000', suggestedCounts: { purchasedUnit: 5, baseUnit: 41 } },
      { unitName: 'carton', price: '12000', suggestedCounts: { purchasedUnit: 3, baseUnit: 0 } },
    ]);
  });

  it('suggest one label for weighed goods', async () => {
    const cheese = await addItem(session, { name: 'Cheese' });
    const purchase = await addPurchase(session, [{ itemId: cheese.id, quantity: '7.5', unitPrice: '600' }]);

    expect(await listLabelCandidates(session, { kind: 'purchase', id: purchase.id })).toMatchObject([
      { suggestedCounts: { purchasedUnit: 1, baseUnit: 1 } },
    ]);
  });
});

describe('an internal barcode', () => {
  it('finds its item when scanned from the smallest label', async () => {
    const item = await addItem(session);
    await assignBarcode(item);

    const [printout] = await printItem(item, { size: '30x20' });

    const { selections } = await resolveScan(session, await scanPrintout(printout, 'CODE_128'));
    expect(selections).toMatchObject([{ item: { id: item.id } }]);
  });

  it('differs between two offline devices', async () => {
    const [water, tea] = [await addItem(session), await addItem(session, { name: 'Tea' })];
    const secondSession = await addDevice(session, 'B');

    expect([await assignBarcode(water), await assignBarcode(tea, secondSession)]).toEqual(['8001300001', '8000200001']);
  });

  it('has ten digits from the first device code to the last', () => {
    expect([buildInternalBarcode('A', 1), buildInternalBarcode('ZZZ', 99_999)]).toEqual(['8000100001', '9827899999']);
  });

  it('is not parsed as a scale label with the same prefix', () => {
    expect(parseScaleLabel(buildInternalBarcode('M', 1), scaleLabelLayoutSchema.parse({ prefix: '80' }))).toBeNull();
  });

  it('skips a number that an item already has', async () => {
    await addItem(session, { name: 'Tea', barcodes: ['8001300001'] });

    expect(await assignBarcode(await addItem(session))).toBe('8001300002');
  });

  it('differs between two units of one item', async () => {
    const item = await addItem(session, { otherUnits: [{ id: 'carton', name: 'carton', factor: '12' }] });

    await assignInternalBarcodes(session, [
      { itemId: item.id, unitId: 'base' },
      { itemId: item.id, unitId: 'carton' },
    ]);

    expect(await listCandidates(item)).toMatchObject([{ barcode: '8001300001' }, { barcode: '8001300002' }]);
  });

  it('is not reused after its item is deleted', async () => {
    const tea = await addItem(session, { name: 'Tea' });
    await assignBarcode(tea);
    await deleteItem(session, tea.id);

    expect(await assignBarcode(await addItem(session))).toBe('8001300002');
  });

  it.each([
    { barcode: '4006381333931', expectedBarcode: '4006381333931' },
    { barcode: 'صنف1', expectedBarcode: '8001300001' },
    { barcode: 'TOO-LONG-FOR-A-SMALL-LABEL', expectedBarcode: '8001300001' },
  ])('is added only if the existing one cannot be printed: $barcode', async ({ barcode, expectedBarcode }) => {
    expect(await assignBarcode(await addItem(session, { barcodes: [barcode] }))).toBe(expectedBarcode);
  });
});
