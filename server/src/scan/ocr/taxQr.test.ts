import { createScanLine, createScanResponse } from '@retail/common/api';
import { expect, it } from 'vitest';
import { applyTaxQr, parseTaxQr } from './taxQr';

const FIELDS = ['مؤسسة النخيل', '300000000000003', '2026-03-14T22:00:00Z', '1,150.00', '150.00'];
const TAX_QR = { supplierName: 'مؤسسة النخيل', date: '2026-03-14', total: 1150, vat: 150 };
const LINES = [createScanLine({ name: 'Rice', qty: 10, unitPrice: 100 })];

function encodeFields(fields) {
  const parts = fields.flatMap((value, index) => [
    Buffer.from([index + 1, Buffer.byteLength(value)]),
    Buffer.from(value),
  ]);
  return Buffer.concat(parts).toString('base64');
}

it('parses the fields of a tax QR code', () => {
  expect(parseTaxQr(encodeFields(FIELDS))).toEqual(TAX_QR);
});

it.each([
  { variant: 'a URL', text: 'https://example.com/menu' },
  { variant: 'a truncated code', text: encodeFields(FIELDS).slice(0, -4) },
  { variant: 'a total that is not a number', text: encodeFields(FIELDS.with(3, 'NaN')) },
])('ignores $variant', ({ text }) => {
  expect(parseTaxQr(text)).toBeNull();
});

it('replaces misread values', () => {
  const scan = createScanResponse({
    lines: LINES,
    supplierName: 'النحيل',
    date: '2026-08-14',
    total: 1750,
    discount: 15,
  });

  expect(applyTaxQr(scan, TAX_QR)).toMatchObject({ ...TAX_QR, discount: null });
});

it('keeps a printed date that is the local day of a time in UTC', () => {
  expect(applyTaxQr(createScanResponse({ date: '2026-03-15' }), TAX_QR).date).toBe('2026-03-15');
});
