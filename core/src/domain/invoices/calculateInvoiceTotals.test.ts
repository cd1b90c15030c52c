import { expect, it } from 'vitest';
import { calculateInvoiceTotals } from './calculateInvoiceTotals';

const TEN = { quantity: '1', unitPrice: '10', vatRate: '15' };
const INCLUSIVE = { pricesIncludeVat: true, currency: { decimals: 2 } };
const EXCLUSIVE = { pricesIncludeVat: false, currency: { decimals: 2 } };

it('rounds 5% VAT on 1.250 OMR to 0.063', () => {
  const lines = [{ quantity: '1', unitPrice: '1.25', vatRate: '5' }];

  expect(calculateInvoiceTotals({ ...EXCLUSIVE, currency: { decimals: 3 }, lines }).vat).toBe(63);
});

it('extracts VAT after the invoice discount', () => {
  const totals = calculateInvoiceTotals({
    ...INCLUSIVE,
    lines: [TEN, TEN, TEN],
    discount: { kind: 'amount', value: '10' },
  });

  expect(totals).toMatchObject({ total: 2000, net: 1739, vat: 261 });
});

it('computes VAT once per rate instead of once per line', () => {
  const line = { quantity: '1', unitPrice: '0.03', vatRate: '15' };

  const totals = calculateInvoiceTotals({ ...EXCLUSIVE, lines: [line, line, line] });

  expect(totals.lines.map(({ vat }) => vat)).toEqual([1, 0, 0]);
});

it('charges no VAT on the zero-rated line of a mixed invoice', () => {
  const totals = calculateInvoiceTotals({ ...EXCLUSIVE, lines: [TEN, { ...TEN, vatRate: '0' }] });

  expect(totals.lines.map(({ vat }) => vat)).toEqual([150, 0]);
});

it('makes every amount zero with a 100% discount', () => {
  const totals = calculateInvoiceTotals({ ...INCLUSIVE, lines: [TEN], discount: { kind: 'percent', value: '100' } });

  expect(totals).toMatchObject({ total: 0, net: 0, vat: 0 });
});

it('refuses a line discount above the line amount', () => {
  const lines = [{ ...TEN, discount: { kind: 'amount' as const, value: '10.01' } }];

  expect(() => calculateInvoiceTotals({ ...EXCLUSIVE, lines })).toThrow('discountExceedsAmount');
});
