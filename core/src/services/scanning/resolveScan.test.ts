import { beforeEach, describe, expect, it } from 'vitest';
import { addCurrency, addItem, addUser } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { resolveScan } from './resolveScan';
import { saveScaleLabelLayout } from './scaleLabelLayout';

let session;
beforeEach(async () => {
  session = await createTestSession();
});

async function readSelections(text: string) {
  return (await resolveScan(session, text)).selections;
}

it("selects the unit of a unit's barcode", async () => {
  await addItem(session, { otherUnits: [{ id: 'carton', name: 'carton', factor: '12', barcodes: ['555'] }] });

  expect(await readSelections('٥٥٥')).toMatchObject([{ unitId: 'carton', batch: null, quantity: null }]);
});

it('matches a UPC-A that is reported with a leading zero', async () => {
  await addItem(session, { barcodes: ['036000291452'] });

  expect(await readSelections('0036000291452')).toHaveLength(1);
});

it('names the inactive item of a barcode', async () => {
  await addItem(session, { barcodes: ['555'], isActive: false });

  await expect(readSelections('555')).rejects.toMatchObject({
    code: 'scannedItemInactive',
    parameters: { itemName: 'Water' },
  });
});

it.each([
  { stored: '06543217', scanned: '065100004327' },
  { stored: '065100004327', scanned: '06543217' },
  { stored: '06543217', scanned: '0100065100004327' },
  { stored: 'as12', scanned: 'شس12' },
  { stored: 'شس12', scanned: 'as12' },
  { stored: 'L12', scanned: '/١٢' },
  { stored: '12/3', scanned: '١٢/٣' },
  { stored: '9501101530003', scanned: '10AB10109501101530003' },
  { stored: '9501101530003', scanned: 'https://id.gs1.org/01/09501101530003' },
])('matches $scanned to the barcode $stored', async ({ stored, scanned }) => {
  await addItem(session, { barcodes: [stored] });

  expect(await readSelections(scanned)).toMatchObject([{ item: { name: 'Water' } }]);
});

it('gives an unknown barcode in Latin letters', async () => {
  expect(await resolveScan(session, 'شس١٢٣٤٥')).toMatchObject({ barcode: 'as12345', selections: [] });
});

it('hides the cost from a cashier', async () => {
  await addItem(session, { barcodes: ['555'], cost: '700' });

  const { selections } = await resolveScan(await addUser(session, 'cashier'), '555');

  expect(selections[0].item.cost).toBeNull();
});

describe('GS1 barcode', () => {
  const TEXT = '01095011015300031728061510AB1';
  const STOCKED_ITEM = { barcodes: ['9501101530003'], cost: '700', openingQuantity: '5' };

  it('gives the lot and the expiry date', async () => {
    await addItem(session, STOCKED_ITEM);

    expect(await readSelections(TEXT)).toMatchObject([{ batch: { lotNumber: 'AB1', expiryDate: '2028-06-15' } }]);
  });

  it('selects a batch that was typed in lower case with its month alone', async () => {
    await addItem(session, { ...STOCKED_ITEM, openingLotNumber: 'ab1', openingExpiryDate: '6/2028' });

    expect(await readSelections(TEXT)).toMatchObject([{ batch: { lotNumber: 'AB1', expiryDate: '2028-06-30' } }]);
  });

  it('keeps the scanned date when the stored lot expires in another month', async () => {
    await addItem(session, { ...STOCKED_ITEM, openingLotNumber: 'AB1', openingExpiryDate: '7/2028' });

    expect(await readSelections(TEXT)).toMatchObject([{ batch: { expiryDate: '2028-06-15' } }]);
  });

  it('selects the stored lot when a dropped separator makes the lot ambiguous', async () => {
    await addItem(session, { ...STOCKED_ITEM, openingLotNumber: 'PB2117', openingExpiryDate: '6/2028' });

    expect(await readSelections('01095011015300031728063010PB211721SN98765432')).toMatchObject([
      { batch: { lotNumber: 'PB2117' } },
    ]);
  });

  it('gives the GTIN of an unknown item', async () => {
    expect(await resolveScan(session, TEXT)).toMatchObject({ barcode: '9501101530003', selections: [] });
  });
});

describe('scale label', () => {
  const TEXT = '2100123012503';
  const PRICE_LAYOUT = { isEnabled: true, valueType: 'price', valueDecimals: 0 } as const;

  it('is an unknown barcode until scale labels are enabled', async () => {
    await addItem(session, { barcodes: ['00123'] });

    expect(await readSelections(TEXT)).toEqual([]);
  });

  it.each(['00123', '123', '2100123'])('gives the weight of the item with barcode %s', async (barcode) => {
    await saveScaleLabelLayout(session, { isEnabled: true });
    await addItem(session, { barcodes: [barcode] });

    expect(await readSelections(TEXT)).toMatchObject([{ quantity: '1.25' }]);
  });

  it("has lower precedence than an item's whole barcode", async () => {
    await saveScaleLabelLayout(session, { isEnabled: true });
    await addItem(session, { name: 'Cheese', barcodes: ['123'] });
    await addItem(session, { name: 'Soap', barcodes: [TEXT] });

    expect(await readSelections(TEXT)).toMatchObject([{ item: { name: 'Soap' }, quantity: null }]);
  });

  it('derives the quantity from a price', async () => {
    await saveScaleLabelLayout(session, PRICE_LAYOUT);
    await addItem(session, { barcodes: ['123'], retailPrice: '5000' });

    expect(await readSelections(TEXT)).toMatchObject([{ quantity: '0.25', labelAmount: '1250' }]);
  });

  it('converts a foreign price before deriving the quantity', async () => {
    await saveScaleLabelLayout(session, PRICE_LAYOUT);
    await addCurrency(session);
    await addItem(session, { barcodes: ['123'], retailPrice: '2', priceCurrency: 'USD' });

    expect(await readSelections(TEXT)).toMatchObject([{ quantity: '0.417' }]);
  });

  it('refuses a price label of an item without a price', async () => {
    await saveScaleLabelLayout(session, PRICE_LAYOUT);
    await addItem(session, { barcodes: ['123'], retailPrice: '0' });

    await expect(readSelections(TEXT)).rejects.toMatchObject({ code: 'scaleLabelWithoutQuantity' });
  });
});
