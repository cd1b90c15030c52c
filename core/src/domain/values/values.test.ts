import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  convertAmount,
  distributeAmount,
  formatAmount,
  getBarcodeKey,
  IDENTITY_RATE,
  parseAmount,
  parseDecimalText,
  parseDateText,
  parseQuantity,
  prorate,
} from '.';

describe('parseDecimalText', () => {
  it.each([
    { text: '٢٫٥', expected: '2.5' },
    { text: '۱۵۰۰', expected: '1500' },
    { text: '١٬٥٠٠', expected: '1500' },
    { text: '1,500,000', expected: '1500000' },
    { text: '1,500.25', expected: '1500.25' },
    { text: '2,5', expected: '2.5' },
    { text: '0,750', expected: '0.75' },
    { text: ' .5 ', expected: '0.5' },
    { text: '12.', expected: '12' },
  ])('parses "$text" as $expected', ({ text, expected }) => {
    expect(parseDecimalText(text)).toEqual({ value: expected });
  });

  it.each(['-5', '1e3', '1.2.3', 'abc', '.', '1.500,25'])('refuses "%s"', (text) => {
    expect(parseDecimalText(text)).toEqual({ error: 'invalidNumber' });
  });

  it('refuses a comma that could separate thousands or decimals', () => {
    expect(parseDecimalText('1,500')).toEqual({ error: 'ambiguousNumber' });
  });
});

describe('prorate', () => {
  it('rounds a negative half away from zero', () => {
    expect(prorate(-5, 1, 2)).toBe(-3);
  });

  it('is exact when the product exceeds 2^53', () => {
    expect(prorate(99_999_999_999_999, 999_999_999, 999_999_999)).toBe(99_999_999_999_999);
  });
});

describe('distributeAmount', () => {
  it('gives a tied remainder to the earliest part', () => {
    expect(distributeAmount(1000, [1, 1, 1])).toEqual([334, 333, 333]);
  });

  it('uses the fallback weights when every weight is zero', () => {
    expect(distributeAmount(100, [0, 0], [1, 3])).toEqual([25, 75]);
  });

  it('returns parts that sum to the total', () => {
    const weightsArbitrary = fc.array(fc.nat(), { minLength: 1 });
    const property = fc.property(fc.nat(), weightsArbitrary, (total, weights) => {
      expect(sum(distributeAmount(total, weights))).toBe(total);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('money', () => {
  it('converts with a rate typed as foreign units per base unit', () => {
    const iqd = { decimals: 0, exchangeRate: { foreign: '1500', base: '1' } };

    expect(convertAmount(1_500_000, iqd, { decimals: 2, exchangeRate: IDENTITY_RATE })).toBe(100_000);
  });

  it('formats thousands and fixed decimals', () => {
    expect(formatAmount(-1_234_500, { decimals: 3 })).toBe('-1,234.500');
  });

  it('refuses an amount with more decimals than its currency', () => {
    expect(() => parseAmount('1.005', { decimals: 2 })).toThrow('tooManyDecimals');
  });

  it('refuses an amount over 10^14 minor units', () => {
    expect(() => parseAmount('100000000000001', { decimals: 0 })).toThrow('amountTooLarge');
  });
});

describe('parseDateText', () => {
  it.each([
    { text: '2027-06-15', expected: '2027-06-15' },
    { text: '15/6/2027', expected: '2027-06-15' },
    { text: '٠٢/٢٠٢٨', expected: '2028-02-29' },
    { text: '2027.6', expected: '2027-06-30' },
    { text: '31/6/2027', expected: null },
    { text: '6/27', expected: null },
    { text: '2027', expected: null },
  ])('parses "$text" as $expected', ({ text, expected }) => {
    expect(parseDateText(text)).toBe(expected);
  });
});

it('refuses a quantity finer than a thousandth of the base unit', () => {
  expect(() => parseQuantity('0.0005')).toThrow('quantityTooPrecise');
});

it('gives UPC-A the same key with and without a leading zero', () => {
  expect(getBarcodeKey('036000291452')).toBe(getBarcodeKey('0036000291452'));
});
