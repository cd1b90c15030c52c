import { matchPrintedTotal, type ScanResponse } from '@retail/common/api';
import { normalizeDigits } from '@retail/common/text';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { findDate } from '../dates';
import { getScaleForPixelCount, openImage, type GrayImage } from './grayImage';

const MAX_PIXEL_COUNT = 6_000_000;
const DAY_MS = 86_400_000;

// Without `wasmBinary`, the library downloads its module.
const wasmFile = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

const amountSchema = z
  .string()
  .transform((text) =>
    normalizeDigits(text)
      .replace(/,(?=\d{3})/g, '')
      .trim(),
  )
  .pipe(z.string().regex(/^-?\d+(\.\d+)?$/))
  .transform((text) => Math.abs(Number(text)));

const taxQrSchema = z.object({
  // U+FFFD replaces the bytes of a name that is not UTF-8.
  supplierName: z
    .string()
    .trim()
    .regex(/^[^\uFFFD]+$/),
  date: z.iso.date().nullable(),
  total: amountSchema,
  vat: amountSchema,
});

export type TaxQr = z.infer<typeof taxQrSchema>;

export async function findTaxQr(image: GrayImage): Promise<TaxQr | null> {
  const scale = Math.min(1, getScaleForPixelCount(image, MAX_PIXEL_COUNT));
  const png = await openImage(image)
    .resize(Math.ceil(image.width * scale))
    .png({ compressionLevel: 0 })
    .toBuffer();
  const codes = await readBarcodes(png, { formats: ['QRCode'] });
  return codes.map(({ text }) => parseTaxQr(text)).find((taxQr) => taxQr !== null) ?? null;
}

/** Parses the QR code of a Saudi tax invoice: base64 of fields that each have a tag byte, a length byte and a value. */
export function parseTaxQr(text: string): TaxQr | null {
  const bytes = Buffer.from(text, 'base64');
  const valuesByTag = new Map<number, string>();
  let offset = 0;
  while (offset + 2 <= bytes.length) {
    const end = offset + 2 + bytes.readUInt8(offset + 1);
    if (end <= bytes.length) valuesByTag.set(bytes.readUInt8(offset), bytes.toString('utf8', offset + 2, end));
    offset = end;
  }
  const [supplierName, timestamp = '', total, vat] = [1, 3, 4, 5].map((tag) => valuesByTag.get(tag));
  return taxQrSchema.safeParse({ supplierName, date: findDate(timestamp, 'dayFirst'), total, vat }).data ?? null;
}

/** The code has error correction, so its values replace the recognized ones. */
export function applyTaxQr(scan: ScanResponse, { supplierName, date, total, vat }: TaxQr): ScanResponse {
  const candidates = [{ ...scan, total, vat }, { ...scan, total, vat, discount: null, freight: null }, scan];
  const amounts = candidates.find(matchPrintedTotal) ?? { ...scan, total, vat };
  const doubtfulFields = scan.doubtfulFields?.filter((field) => field === 'invoiceNo' || (field === 'date' && !date));
  if (!date) return { ...amounts, supplierName, doubtfulFields };
  // The code's time can be in UTC, where an invoice from the night still has the day before.
  const isPrintedOnNextDay = Date.parse(scan.date ?? '') - Date.parse(date) === DAY_MS;
  return {
    ...amounts,
    supplierName,
    doubtfulFields,
    date: isPrintedOnNextDay ? scan.date : date,
    alternativeDate: undefined,
  };
}
