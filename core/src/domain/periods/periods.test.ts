import { expect, it } from 'vitest';
import { dateRangeField, getFiscalYearRange, getPresetRanges, getPreviousPeriod } from './periods';

it.each([
  ['yesterday', '2027-01-07', '2027-01-07'],
  ['last7Days', '2027-01-02', '2027-01-08'],
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisQuarter', '2027-01-01', '2027-03-31'],
  ['lastQuarter', '2026-10-01', '2026-12-31'],
  ['thisYear', '2026-07-01', '2027-06-30'],
  ['lastYear', '2025-07-01', '2026-06-30'],
])('resolves %s on 8 January, in a fiscal year from July, to %s – %s', (preset, from, to) => {
  expect(getPresetRanges('2027-01-08', 7)[preset]).toEqual({ from, to });
});

it('starts a fiscal year on the first day of its start month', () => {
  expect(getFiscalYearRange('2027-03-01', 3)).toEqual({ from: '2027-03-01', to: '2028-02-29' });
});

it('gives a range of whole months a previous period with the same month count', () => {
  expect(getPreviousPeriod({ from: '2027-03-01', to: '2027-03-31' })).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

it('gives a range of partial months a previous period with the same day count', () => {
  expect(getPreviousPeriod({ from: '2027-03-01', to: '2027-03-10' })).toEqual({ from: '2027-02-19', to: '2027-02-28' });
});

it('refuses a range that ends before it starts', () => {
  const { error } = dateRangeField.safeParse({ from: '2/3/2027', to: '1/3/2027' });

  expect(error?.issues).toMatchObject([{ path: ['to'], message: 'periodEndTooEarly' }]);
});
