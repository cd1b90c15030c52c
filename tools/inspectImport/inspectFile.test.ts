import { createTemporaryDirectory } from '@retail/core/test/cleanup';
import { writeFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { SAMPLE_UBL_INVOICE } from '../../common/test/sampleUblInvoice';
import { inspectFile } from './inspectFile';

async function inspectText(text, options?) {
  const path = `${createTemporaryDirectory()}/file`;
  await writeFile(path, text);
  return inspectFile(path, options);
}

it('describes a UBL invoice', async () => {
  expect(await inspectText(SAMPLE_UBL_INVOICE)).toMatchObject({
    number: 'A-S-17',
    issueDate: '2026-05-02',
    currency: 'SAR',
    total: '92',
    lines: [{ name: 'شاش طبي', quantity: '20', netAmount: '90' }],
    errors: [],
  });
});

const ITEM_CSV = 'Name,Barcode,Price,Qty,Expiry\nTea,0123,1.5,4,03/2028\nRice,,free,,';

it('lists the valid rows of an item spreadsheet', async () => {
  expect((await inspectText(ITEM_CSV)).items).toMatchObject([
    { name: 'Tea', barcode: '0123', retailPrice: '1.5', quantity: '4', expiryDate: '2028-03-31' },
  ]);
});

it('reports the row, column and message of an invalid cell', async () => {
  expect((await inspectText(ITEM_CSV)).errors).toMatchObject([
    { row: 3, column: 'C', message: 'Retail price: “free” is not a number. Write the number alone.' },
  ]);
});

it("reports an invoice's error without direction marks", async () => {
  expect((await inspectText(SAMPLE_UBL_INVOICE.replace('A-S-17', ''))).errors).toMatchObject([
    { message: 'The invoice has no ID. Ask the supplier to export it again.' },
  ]);
});

it('names the option that resolves an ambiguity', async () => {
  expect((await inspectText('Name,Price\nTea,1.250')).errors[0].message).toContain('--decimal-separator');
});

it('applies an option to a party spreadsheet', async () => {
  expect(await inspectText('Customer,Phone,Balance\nAli,0770,1.250', { decimalSeparator: 'comma' })).toMatchObject({
    parties: [{ name: 'Ali', balance: '1250' }],
  });
});
