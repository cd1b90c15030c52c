import { beforeEach, expect, it } from 'vitest';
import { addItem, addSale, addUser, readBatches } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { addItemBarcode, deleteItem, getItems, saveItem, searchItems, setItemActive, toItemInput } from '.';

const CARTON = { id: 'carton', name: 'carton', factor: '12' };

let session;
beforeEach(async () => {
  session = await createTestSession();
});

it('posts the opening quantity with its lot and expiry date', async () => {
  const item = await addItem(session, {
    cost: '700',
    openingQuantity: '٢٫٥',
    openingLotNumber: '١٢٣',
    openingExpiryDate: '6/2028',
  });

  expect(await readBatches(session, item.id)).toEqual([
    { lotNumber: '123', expiryDate: '2028-06-30', quantityThousandths: 2_500 },
  ]);
});

it('stores one barcode for a GTIN and its GS1 barcode', async () => {
  const item = await addItem(session, { barcodes: ['01095011015300031728061510AB1', '9501101530003', ''] });

  expect(item.units[0].barcodes).toEqual(['9501101530003']);
});

it('keeps every field of an item that is saved unchanged', async () => {
  const item = await addItem(session, {
    cost: '700',
    wholesalePrice: '900',
    minimumStock: '1.5',
    taxClass: 'exempt',
    barcodes: ['555'],
    otherUnits: [CARTON],
  });

  expect(await saveItem(session, toItemInput(item))).toEqual({ ...item, hlc: expect.any(Number) });
});

async function saveItemWithoutCostsView() {
  const { id } = await addItem(session, { cost: '700' });
  const clerk = await addUser(session, 'cashier', { permissions: ['items.manage'] });
  const [redactedItem] = await getItems(clerk, [id]);
  return saveItem(clerk, toItemInput(redactedItem));
}

it('keeps the cost when a user without costs.view edits the item', async () => {
  const { id } = await saveItemWithoutCostsView();

  expect(await getItems(session, [id])).toMatchObject([{ cost: '700' }]);
});

it('returns no cost to a user without costs.view', async () => {
  expect((await saveItemWithoutCostsView()).cost).toBeNull();
});

it.each([
  { input: { otherUnits: [{ ...CARTON, factor: '1' }] }, code: 'unitFactorIsOne', field: 'otherUnits.0.factor' },
  {
    input: { otherUnits: [{ ...CARTON, factor: '1.0005' }] },
    code: 'quantityTooPrecise',
    field: 'otherUnits.0.factor',
  },
  { input: { otherUnits: [{ ...CARTON, name: 'Piece' }] }, code: 'unitNameRepeated', field: 'otherUnits.0.name' },
  {
    input: { barcodes: ['5'], otherUnits: [{ ...CARTON, barcodes: ['5'] }] },
    code: 'barcodeRepeated',
    field: 'otherUnits.0.barcodes',
  },
  { input: { retailPrice: '1000000000000000' }, code: 'amountTooLarge', field: 'retailPrice' },
  { input: { openingQuantity: '5' }, code: 'openingCostRequired', field: 'cost' },
])('refuses with $code at $field and writes nothing', async ({ input, code, field }) => {
  await expect(addItem(session, input)).rejects.toMatchObject({ code, field });

  expect((await searchItems(session, {})).rows).toEqual([]);
});

it('adds a barcode to one unit', async () => {
  const { id: itemId } = await addItem(session, { barcodes: ['555'], otherUnits: [CARTON] });

  const { units } = await addItemBarcode(session, { itemId, unitId: 'carton', barcode: '777' });

  expect(units).toMatchObject([{ barcodes: ['555'] }, { barcodes: ['777'] }]);
});

it("refuses another item's barcode", async () => {
  await addItem(session, { name: 'Milk', barcodes: ['555'] });

  await expect(addItem(session, { barcodes: ['555'] })).rejects.toMatchObject({
    code: 'barcodeInUse',
    parameters: { itemName: 'Milk' },
  });
});

it.each([true, false])('refuses to change isService=%s of an item that was sold', async (isService) => {
  const item = await addItem(session, { isService });
  await addSale(session, [{ itemId: item.id, quantity: '1' }]);

  await expect(saveItem(session, { ...toItemInput(item), isService: !isService })).rejects.toMatchObject({
    code: 'serviceTypeLocked',
  });
});

it('refuses to swap the base unit of a stocked item with another unit', async () => {
  const item = await addItem(session, { baseUnitName: 'carton', cost: '700', openingQuantity: '4' });

  const saving = saveItem(session, { ...toItemInput(item), baseUnitName: 'piece', otherUnits: [CARTON] });

  await expect(saving).rejects.toMatchObject({ code: 'baseUnitSwapped', field: 'baseUnitName' });
});

it('needs confirmation to rename the base unit of a stocked item', async () => {
  const item = await addItem(session, { baseUnitName: 'carton', cost: '700', openingQuantity: '5' });

  await expect(saveItem(session, { ...toItemInput(item), baseUnitName: 'piece' })).rejects.toMatchObject({
    code: 'baseUnitChanged',
    parameters: { quantity: '5', oldUnitName: 'carton', newUnitName: 'piece' },
  });
});

it.each([
  { isActive: true, code: 'itemNameRepeated' },
  { isActive: false, code: 'inactiveItemNameRepeated' },
])('asks $code before a second item takes the same name in another spelling', async ({ isActive, code }) => {
  const item = await addItem(session, { name: 'أرز بسمتي', isActive });

  const saving = saveItem(session, { ...toItemInput(item), id: 'second', name: 'ارز  بسمتي' });

  await expect(saving).rejects.toMatchObject({ name: 'ConfirmationRequiredError', code });
});

it('does not ask again when an item with a repeated name is edited', async () => {
  await addItem(session, { name: 'Rice' });
  const item = await addItem(session, { name: 'Rice' });

  expect(await saveItem(session, { ...toItemInput(item), minimumStock: '2' })).toMatchObject({ name: 'Rice' });
});

it('refuses to delete an item with moves', async () => {
  const item = await addItem(session, { cost: '700', openingQuantity: '5' });

  await expect(deleteItem(session, item.id)).rejects.toMatchObject({ code: 'itemHasHistory' });
});

it('frees the barcode of a deleted item', async () => {
  const item = await addItem(session, { barcodes: ['555'] });
  await deleteItem(session, item.id);

  await addItem(session, { name: 'Milk', barcodes: ['555'] });

  expect((await searchItems(session, { includeInactive: true })).rows).toMatchObject([{ item: { name: 'Milk' } }]);
});

it('omits a deactivated item from a search', async () => {
  const item = await addItem(session);

  await setItemActive(session, { itemId: item.id, isActive: false });

  expect((await searchItems(session, {})).rows).toEqual([]);
});
