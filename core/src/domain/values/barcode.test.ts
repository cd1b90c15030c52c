import { expect, it } from 'vitest';
import { getBarcodeKey } from './barcode';
import { convertArabicKeys } from './keyboardLayout';

it.each([
  { upcE: '06543217', upcA: '065100004327' },
  { upcE: '04252614', upcA: '042100005264' },
  { upcE: '01234531', upcA: '012300000451' },
  { upcE: '01234543', upcA: '012340000053' },
  { upcE: '01234565', upcA: '012345000065' },
])('gives UPC-E $upcE the key of UPC-A $upcA', ({ upcE, upcA }) => {
  expect(getBarcodeKey(upcE)).toBe(`00${upcA}`);
});

it.each([
  { name: 'an EAN-8', barcode: '96385074' },
  { name: 'eight digits with a wrong UPC-E check digit', barcode: '06543218' },
])('does not expand $name', ({ barcode }) => {
  expect(getBarcodeKey(barcode)).toBe(`000000${barcode}`);
});

it.each([
  { typed: 'شس12', expected: 'as12' },
  { typed: 'شس١٢', expected: 'as12' },
  { typed: 'ش\uFEFBؤيثبلهتنمةىخحضقسفعرصءغئا', expected: 'abcdefgijklmnopqrstuvwxyzh' },
  {
    typed: '\u0650\uFEF5}]\u064F[\uFEF7أ÷ـ،/’آ×؛\u064E\u064C\u064D\uFEF9‘{\u064B\u0652إ~',
    expected: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  },
  { typed: 'لا1لآ2لأ3لإ4', expected: 'b1B2G3T4' },
  { typed: '’-\u064D-١', expected: 'M-S-1' },
  { typed: '/١٢٣', expected: 'L123' },
  { typed: '][12', expected: 'DF12' },
  { typed: '١٢ظ٣ز٤', expected: '12/3.4' },
])('converts the keys of an Arabic layout to $expected', ({ typed, expected }) => {
  expect(convertArabicKeys(typed)).toBe(expected);
});

it.each(['12/34', ']C1011234', 'AB/١٢', '(01)123'])('leaves %s unchanged', (text) => {
  expect(convertArabicKeys(text)).toBe(text);
});
