import { expect, it } from 'vitest';
import { expiryDateField, lotNumberField, parseExpiryText } from './batchFields';

it.each([
  '06/28',
  '6/28',
  '06-28',
  '06.28',
  '06 28',
  '٠٦/٢٨',
  '06/2028',
  '6,2028',
  '2028-06',
  '2028/6',
  '0628',
  '062028',
  '202806',
  'JUN 28',
  'Jun.28',
  'JUN28',
  'JUN 2028',
  '2028 JUN',
  'حزيران 2028',
  'EXP 06/28',
  'Exp. date: 06/2028',
  'EXP06/28',
])('reads the expiry month %s as its last day', (text) => {
  expect(parseExpiryText(text)).toBe('2028-06-30');
});

it.each(['2028-06-15', '15/06/2028', '15/06/28', '06/15/2028', '15JUN2028', '15 jun 28', '20280615', '15062028'])(
  'reads the expiry day %s',
  (text) => {
    expect(parseExpiryText(text)).toBe('2028-06-15');
  },
);

it('reads the day before the month if both orders are valid', () => {
  expect(parseExpiryText('03/04/28')).toBe('2028-04-03');
});

it.each(['13/28', '28/06', '06/12', 'JUN 05', '2028', '280630', '31/06/28', 'soon', ''])('refuses "%s"', (text) => {
  expect(parseExpiryText(text)).toBeNull();
});

it('reports an invalid expiry with its own code', () => {
  expect(expiryDateField.safeParse('13/28').error?.issues).toMatchObject([{ message: 'invalidExpiryDate' }]);
});

it.each(['v31', 'V٣١', ' \u200Fv۳۱ '])('normalizes the lot number "%s"', (text) => {
  expect(lotNumberField.parse(text)).toBe('V31');
});
