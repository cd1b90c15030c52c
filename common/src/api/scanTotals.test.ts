import { expect, it } from 'vitest';
import { createScanLine, createScanResponse } from './scan';
import { matchPrintedTotal } from './scanTotals';

const lines = [createScanLine({ name: 'Rice', qty: 10, unitPrice: 11.5 })];

it.each([
  { variant: 'added VAT', discount: null, vat: 17.25, total: 132.25, expected: 'pricesExcludeVat' },
  { variant: 'included VAT', discount: null, vat: 15, total: 115, expected: 'pricesIncludeVat' },
  { variant: 'a discount', discount: 15, vat: null, total: 100, expected: 'pricesExcludeVat' },
  { variant: 'freight', freight: 5, total: 120, expected: 'pricesExcludeVat' },
  { variant: 'a credit note', lines: [], returnedLines: lines, total: 115, expected: 'pricesExcludeVat' },
  { variant: 'a rounding difference', discount: null, vat: null, total: 115.01, expected: 'pricesExcludeVat' },
  { variant: 'a missing line', discount: null, vat: null, total: 116, expected: null },
  { variant: 'no printed total', discount: null, vat: null, total: null, expected: null },
])('returns $expected for $variant', ({ expected, ...values }) => {
  expect(matchPrintedTotal(createScanResponse({ lines, ...values }))).toBe(expected);
});
