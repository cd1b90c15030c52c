import { expect, it } from 'vitest';
import { detectDecimalSeparator, parseNumber } from './numbers';

it.each([
  { text: '1,250', expected: 1250 },
  { text: '1.250', expected: 1.25 },
  { text: '1.250.000', expected: 1_250_000 },
  { text: '1 250,75 €', expected: 1250.75 },
  { text: '1٬250٫5 ر.س', expected: 1250.5 },
  { text: 'KD 0.750', expected: 0.75 },
  { text: '(9.32)', expected: -9.32 },
  { text: '20 pcs', expected: 20 },
])('parses $text as $expected', ({ text, expected }) => {
  expect(parseNumber(text, '.').value).toBe(expected);
});

it.each(['Rice 5kg', 'B2710', '05.03.2027', '2028/02', '-'])('does not parse %s', (text) => {
  expect(parseNumber(text, '.')).toBeNull();
});

it('detects a decimal comma from the unambiguous numbers', () => {
  expect(detectDecimalSeparator(['12,500', '0,750', '05.03.2027'], null)).toBe(',');
});

it.each([
  { currency: 'IQD', expected: 1250 },
  { currency: 'KWD', expected: 1.25 },
])('reads 1.250 $currency as $expected', ({ currency, expected }) => {
  expect(parseNumber('1.250', detectDecimalSeparator(['1.250'], currency)).value).toBe(expected);
});
