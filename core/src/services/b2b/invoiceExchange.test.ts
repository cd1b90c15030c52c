import { pick } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { exportUblInvoice } from '.';
import { addItem, addPurchase, addSale, addVoid, readBatches } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { createActivatedSession } from '../../../test/spreadsheetFixtures';
import { createTestSession } from '../../../test/testShop';
import { importUblFile, postUblFile } from '../../../test/ublFixtures';
import { readUblFile } from '../../formats/ubl';

const SAUDI_SHOP = { baseCurrency: 'SAR', vatRate: '15' };
let seller, buyer, sale, file;

beforeEach(async () => {
  seller = await createActivatedSession(SAUDI_SHOP);
  buyer = await createActivatedSession(SAUDI_SHOP);
  const carton = { id: 'carton', name: 'كرتون', factor: '12', retailPrice: '23.99', barcodes: ['6281000000229'] };
  const milk = await addItem(seller, {
    name: 'حليب <1L> & "more"',
    retailPrice: '2.25',
    barcodes: ['6281000000113'],
    otherUnits: [carton],
  });
  const delivery = await addItem(seller, { name: 'Delivery', retailPrice: '7.5', taxClass: 'exempt', isService: true });
  await addPurchase(seller, [
    { itemId: milk.id, quantity: '5', unitPrice: '1', lotNumber: 'A', expiryDate: '2028-01-31' },
    { itemId: milk.id, quantity: '24', unitPrice: '1', lotNumber: 'B', expiryDate: '2028-06-30' },
    { itemId: milk.id, quantity: '50', unitPrice: '1', lotNumber: 'C', expiryDate: '2028-09-30' },
  ]);
  const lines = [
    { itemId: milk.id, unitId: 'carton', quantity: '3' },
    { itemId: delivery.id, quantity: '1' },
  ];
  sale = await addSale(seller, lines, { discount: { kind: 'amount', value: '3.33' } });
  file = await exportUblInvoice(seller, sale.id);
});

it('posts an exported sale in another shop with equal totals', async () => {
  expect(await postUblFile(buyer, file)).toMatchObject({
    type: 'purchase',
    externalNumber: 'M-S-1',
    ...pick(sale, ['net', 'vat', 'total']),
  });
});

it('receives each lot with its quantity and expiry date, in one item', async () => {
  const { lines } = await postUblFile(buyer, file);

  expect(await readBatches(buyer, lines[0].itemId)).toEqual([
    { lotNumber: 'A', expiryDate: '2028-01-31', quantityThousandths: 5000 },
    { lotNumber: 'B', expiryDate: '2028-06-30', quantityThousandths: 24_000 },
    { lotNumber: 'C', expiryDate: '2028-09-30', quantityThousandths: 7000 },
  ]);
});

it('keeps markup characters in an item name', () => {
  expect(readUblFile(file).lines[0].name).toBe('حليب <1L> & "more"');
});

it("exports an item's barcode", () => {
  expect(readUblFile(file).lines[0].barcode).toBe('6281000000113');
});

it('keeps the total in a shop that charges no VAT', async () => {
  const smallShop = await createActivatedSession({ baseCurrency: 'SAR' });

  expect(await postUblFile(smallShop, file)).toMatchObject({ vat: 0, total: sale.total });
});

it('posts an exported return against its purchase', async () => {
  await postUblFile(buyer, file);
  const saleReturn = await addReturn(seller, sale, ['1']);

  const document = await postUblFile(buyer, await exportUblInvoice(seller, saleReturn.id));

  expect(document).toMatchObject({
    type: 'purchaseReturn',
    source: { number: 'M-P-1' },
    ...pick(saleReturn, ['net', 'vat', 'total']),
  });
});

it('detects a file that is already posted', async () => {
  await postUblFile(buyer, file);

  await expect(importUblFile(buyer, file)).rejects.toMatchObject({
    code: 'ublAlreadyImported',
    parameters: { number: 'M-P-1' },
  });
});

it('detects a credit note that is already posted', async () => {
  const creditNote = await exportUblInvoice(seller, (await addReturn(seller, sale, ['1'])).id);
  await postUblFile(buyer, creditNote);

  await expect(importUblFile(buyer, creditNote)).rejects.toMatchObject({ code: 'ublAlreadyImported' });
});

it('resumes the unfinished review of a file', async () => {
  expect(await importUblFile(buyer, file)).toBe(await importUblFile(buyer, file));
});

it('refuses a currency that the shop lacks', async () => {
  await expect(importUblFile(await createActivatedSession(), file)).rejects.toMatchObject({
    code: 'ublCurrencyMissing',
  });
});

it('refuses to import in the trial version', async () => {
  await expect(importUblFile(await createTestSession(SAUDI_SHOP), file)).rejects.toMatchObject({
    code: 'activationRequired',
  });
});

it('refuses to export a voided sale', async () => {
  await addVoid(seller, sale.id);

  await expect(exportUblInvoice(seller, sale.id)).rejects.toMatchObject({ code: 'ublDocumentVoided' });
});
