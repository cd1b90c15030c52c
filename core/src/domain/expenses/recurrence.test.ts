import { expect, it } from 'vitest';
import { findNextOccurrence } from './recurrence';

const monthly = { period: 'monthly', anchorDate: '2027-01-31', endDate: null };

it.each([
  { lastDate: null, expected: '2027-01-31' },
  { lastDate: '2027-01-31', expected: '2027-02-28' },
  { lastDate: '2027-02-28', expected: '2027-03-31' },
  { lastDate: '2048-01-31', expected: '2048-02-29' },
])('returns $expected after $lastDate for a monthly anchor of 31 January', ({ lastDate, expected }) => {
  expect(findNextOccurrence(monthly, lastDate)).toBe(expected);
});

it('keeps the weekday of the anchor', () => {
  expect(findNextOccurrence({ ...monthly, period: 'weekly' }, '2027-02-07')).toBe('2027-02-14');
});

it('has no occurrence after the end date', () => {
  expect(findNextOccurrence({ ...monthly, endDate: '2027-03-30' }, '2027-02-28')).toBeNull();
});
