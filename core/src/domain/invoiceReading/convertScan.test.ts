import { createScanLine, createScanResponse } from '@retail/common/api';
import { expect, it } from 'vitest';
import { convertScan } from '.';

const RICE = createScanLine({ name: 'Rice', qty: 10, unitPrice: 10 });
const TEA = createScanLine({ name: 'Tea', qty: 1, unitPrice: 20 });

function convertValues(values) {
  return convertScan(createScanResponse(values), 'en');
}

it('marks the returned lines of an invoice as reversed', () => {
  expect(convertValues({ lines: [RICE], returnedLines: [TEA] })).toMatchObject({
    isCreditNote: false,
    lines: [{ isReversed: false }, { name: 'Tea', isReversed: true }],
  });
});

it('converts to a credit note when more is returned than purchased', () => {
  expect(convertValues({ lines: [TEA], returnedLines: [RICE] })).toMatchObject({
    isCreditNote: true,
    lines: [{ name: 'Tea', isReversed: true }, { isReversed: false }],
  });
});

it.each([
  { vat: 18, total: 138, expected: '15' },
  { vat: 15, total: 135, expected: null },
])('infers a freight VAT rate of $expected when the printed VAT is $vat', ({ vat, total, expected }) => {
  expect(convertValues({ lines: [RICE], freight: 20, vat, total }).adjustments).toMatchObject([
    { isCharge: true, amount: '20', vatRate: expected },
  ]);
});

it('translates a standard unit code', () => {
  expect(convertValues({ lines: [{ ...RICE, unit: 'KGM' }] }).lines).toMatchObject([{ unitName: 'kg' }]);
});
