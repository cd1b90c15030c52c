import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { runImport } from '.';
import { addCurrency, addItem, addSale, addUser, readAccountTotals, readBatches } from '../../../test/fixtures';
import { createActivatedSession, encodeLines, importFile, previewFile } from '../../../test/spreadsheetFixtures';
import { createTestSession } from '../../../test/testShop';
import { listMasterRecords } from '../framework';

const STOCK_FILE = encodeLines('Name,Price,Cost,Quantity', 'Water,500,300,10');
let session;

beforeEach(async () => {
  session = await createActivatedSession();
});

function importLines(...lines) {
  return importFile(session, 'items', encodeLines(...lines));
}

function listItems() {
  return listMasterRecords(session.database.reader, 'item');
}

const PACK_LINES = ['الصنف,المجموعة,سعر المفرد,التعبئة,سعر الكرتون', 'ماء,مشروبات,500,12,5000'];

it('creates the group of an item', async () => {
  await importLines(...PACK_LINES);

  const [group] = await listMasterRecords(session.database.reader, 'itemGroup');
  expect(await listItems()).toMatchObject([{ groupId: group.id }]);
});

it('creates a base unit and a pack from one row', async () => {
  await importLines(...PACK_LINES);

  expect(await listItems()).toMatchObject([
    {
      units: [
        { name: 'piece', retailPrice: '500' },
        { name: 'carton', factor: '12', retailPrice: '5000' },
      ],
    },
  ]);
});

const LOT_LINES = [
  'Name,Unit,Factor,Price,Cost,Qty,Lot,Expiry',
  'Water,piece,,500,300,12,A,05/2028',
  'Water,carton,12,5000,2400,1,B,06/2028',
];

it('posts the lots of several rows in base units', async () => {
  await importLines(...LOT_LINES);

  const [item] = await listItems();
  expect(await readBatches(session, item.id)).toEqual([
    { lotNumber: 'A', expiryDate: '2028-05-31', quantityThousandths: 12_000 },
    { lotNumber: 'B', expiryDate: '2028-06-30', quantityThousandths: 12_000 },
  ]);
});

it('values each lot at the cost of its row', async () => {
  await importLines(...LOT_LINES);

  expect((await readAccountTotals(session)).inventory).toBe(6000);
});

it('converts a cost in another currency', async () => {
  await addCurrency(session);

  await importLines('Name,Price,Cost,Qty', 'Charger,$5,$2,3');

  expect(await listItems()).toMatchObject([{ priceCurrency: 'USD', cost: '3000' }]);
});

it('refuses a cost without a currency beside a price in another currency', async () => {
  await addCurrency(session);

  expect((await importLines('Name,Price,Cost', 'Charger,$5,2')).errors).toMatchObject([
    { code: 'rowCostCurrencyAmbiguous' },
  ]);
});

it('skips the opening stock of an item that has sold since the first import', async () => {
  await importFile(session, 'items', STOCK_FILE);
  const [item] = await listItems();
  await addSale(session, [{ itemId: item.id, quantity: '10' }]);

  const { changes } = await importFile(session, 'items', STOCK_FILE);

  expect(changes).toMatchObject([{ action: 'none', notice: 'stockHasHistory' }]);
  expect(await readBatches(session, item.id)).toEqual([]);
});

it('reports a quantity that has no cost', async () => {
  const { changes } = await importLines('Name,Price,Quantity', 'Water,500,10');

  expect(changes).toMatchObject([{ action: 'create', notice: 'costMissing' }]);
});

it('adds the quantity once a later file has its cost', async () => {
  await importLines('Name,Price,Quantity', 'Water,500,10');

  await importFile(session, 'items', STOCK_FILE);

  expect((await readAccountTotals(session)).inventory).toBe(3000);
});

it('erases nothing for blank cells and missing columns', async () => {
  await addItem(session, { barcodes: ['111'], wholesalePrice: '900', cost: '700', minimumStock: '5' });

  const { changes } = await importLines('Name,Barcode,Price,Wholesale', 'Water,,1250,');

  expect(changes).toMatchObject([{ action: 'update', changedFields: ['retailPrice'] }]);
  expect(await listItems()).toMatchObject([
    {
      cost: '700',
      minimumStockThousandths: 5000,
      units: [{ barcodes: ['111'], retailPrice: '1250', wholesalePrice: '900' }],
    },
  ]);
});

it('renames the item that has the barcode', async () => {
  await addItem(session, { barcodes: ['111'] });

  expect((await importLines('Name,Barcode', 'Mineral water,111')).changes).toMatchObject([
    { action: 'update', previousName: 'Water' },
  ]);
});

it.each([
  { lines: ['Name,Barcode,Price', 'Water,222,500'], code: 'rowNameInUse' },
  { lines: ['Name,Unit,Price', 'Water,carton,5000'], code: 'rowFactorRequired' },
  { lines: ['Name,Unit,Factor', 'Water,pcs,12'], code: 'rowBaseUnitFactor' },
  { lines: ['Name,Price', 'Water,€5'], code: 'rowCurrencyMissing' },
  { lines: ['Name,Qty,Warehouse', 'Water,5,Basra'], code: 'rowWarehouseMissing' },
  { lines: ['Name,Qty,Cost', 'Water,0.0001,5'], code: 'quantityTooPrecise' },
  { lines: ['Name,Price', 'Tea,'], code: 'cellRequired' },
])('writes nothing for a row with $code', async ({ lines, code }) => {
  const item = await addItem(session, { barcodes: ['111'] });

  expect((await importLines(...lines)).errors).toMatchObject([{ row: 2, code }]);
  expect(await listItems()).toMatchObject([item]);
});

it('rejects every row of an item that has an invalid row', async () => {
  const { errors } = await importLines('Name,Price,Cost,Qty,Lot', 'Water,500,300,4,A', 'Water,,300,many,B');

  expect(errors).toMatchObject([
    { row: 2, code: 'rowSiblingInvalid' },
    { row: 3, code: 'cellNotNumber' },
  ]);
});

/** Imports 150 items, and cancels after the first batch. */
async function runCancelledImport() {
  const file = encodeLines('Name,Price,Cost,Qty', ...range(150).map((index) => `Item ${index},500,100,1`));
  const controller = new AbortController();
  const { plan } = await previewFile(session, 'items', file);
  const result = await runImport(session, { plan, signal: controller.signal, onProgress: () => controller.abort() });
  return { file, result };
}

it('stops a cancelled import after the current batch', async () => {
  expect((await runCancelledImport()).result).toMatchObject({ savedCount: 100, isComplete: false });
});

it('completes a cancelled import without duplicating anything', async () => {
  const { file } = await runCancelledImport();

  await importFile(session, 'items', file);

  expect(await listItems()).toHaveLength(150);
  expect((await readAccountTotals(session)).inventory).toBe(15_000);
});

it('refuses a barcode that was taken after the preview', async () => {
  const { plan } = await previewFile(session, 'items', encodeLines('Name,Barcode,Price', 'Tea,111,500'));
  await addItem(session, { barcodes: ['111'] });

  expect(await runImport(session, { plan })).toMatchObject({ savedCount: 0, errors: [{ code: 'barcodeInUse' }] });
});

it('does not reuse the ID of another kind of record', async () => {
  await importLines('Name,Price,Record ID', `Tea,500,${session.userId}`);

  expect((await listItems())[0].id).not.toBe(session.userId);
});

it('refuses a user who cannot manage items', async () => {
  await expect(previewFile(await addUser(session, 'accountant'), 'items', STOCK_FILE)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

it('refuses the trial version', async () => {
  await expect(previewFile(await createTestSession(), 'items', STOCK_FILE)).rejects.toMatchObject({
    code: 'activationRequired',
  });
});
