import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createImagePdf } from '../../../test/testFiles';
import { createInvoiceReader } from '../createInvoiceReader';

const PHOTO = readFileSync(new URL('../../../test/invoices/photo.jpg', import.meta.url));
const SCREENSHOT = readFileSync(new URL('../../../test/invoices/screenshot.png', import.meta.url));
const SCREENSHOT_LINES = [
  { name: 'Rice 5kg', qty: 10, unitPrice: 7500 },
  { name: 'زيت طبخ 1 لتر', qty: 24, unitPrice: 3000 },
  { name: 'حليب مجفف', qty: 6, unitPrice: 12_000 },
];

function readInvoice(source, signal = new AbortController().signal) {
  return createInvoiceReader(null).readInvoice(source, signal);
}

describe('a tilted and shaded photo with Arabic-Indic digits', async () => {
  const scan = await readInvoice({ type: 'images', pages: [PHOTO] });

  it('has its lines', () => {
    expect(scan.lines).toMatchObject([
      { name: 'عصير برتقال طبيعي', packSize: 24, qty: 2, unitPrice: 6.95 },
      { name: 'معجون طماطم', packSize: 12, qty: 30, unitPrice: 38.5 },
      { name: 'مناديل ورقية', packSize: 6, qty: 7, unitPrice: 24.1 },
    ]);
  });

  it('has its number, date and terms', () => {
    expect(scan).toMatchObject({ invoiceNo: '58293', date: '2026-03-14', isUnpaid: true });
  });

  it('is verified by its total', () => {
    expect(scan).toMatchObject({ vat: 200.64, total: 1538.24, isVerified: true });
  });

  it("has the supplier's full name from its QR code", () => {
    expect(scan.supplierName).toBe('مؤسسة النخيل التجارية');
  });

  it('has a straightened crop of each line', async () => {
    const { width, height } = await sharp(Buffer.from(scan.lines[0].cropImage, 'base64')).metadata();

    expect(width / height).toBeGreaterThan(15);
  });
});

it('reads a sideways page and an upside-down page in order', async () => {
  const pages = await Promise.all([90, 180].map((angle) => sharp(SCREENSHOT).rotate(angle).toBuffer()));

  const { lines } = await readInvoice({ type: 'images', pages });

  expect(lines).toMatchObject([0, 1].flatMap((pageIndex) => SCREENSHOT_LINES.map((line) => ({ ...line, pageIndex }))));
});

it('reads a PDF that has only an image', async () => {
  const content = await createImagePdf(SCREENSHOT);

  expect(await readInvoice({ type: 'pdf', content })).toMatchObject({ lines: SCREENSHOT_LINES, isVerified: true });
});

it('refuses a PDF with an image of more than 50 megapixels', async () => {
  const content = await createImagePdf(SCREENSHOT, { width: 10_000, height: 5001 });

  await expect(readInvoice({ type: 'pdf', content })).rejects.toMatchObject({
    code: 'imageTooLarge',
    details: { limit: 50 },
  });
});

it('refuses a truncated photo', async () => {
  const scan = readInvoice({ type: 'images', pages: [PHOTO.subarray(0, 2000)] });

  await expect(scan).rejects.toMatchObject({ code: 'unreadableFile' });
});

it('stops reading when its signal aborts', async () => {
  const scan = readInvoice({ type: 'images', pages: Array(10).fill(PHOTO) }, AbortSignal.timeout(500));

  await expect(scan).rejects.toThrow('aborted');
});
