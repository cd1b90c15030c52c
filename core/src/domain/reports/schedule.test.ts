import { expect, it } from 'vitest';
import { getNextRunDate, listDuePeriods } from './schedule';

const schedule = { name: 'profit-and-loss', frequency: 'daily', weekStartDay: 'saturday', nextRunDate: '2027-02-01' };

it.each([
  [{ frequency: 'daily' }, '2027-04-16'],
  [{ frequency: 'weekly' }, '2027-04-17'],
  [{ frequency: 'weekly', weekStartDay: 'monday' }, '2027-04-19'],
  [{ frequency: 'monthly' }, '2027-05-01'],
])('first runs %j, created on Thursday 15 April, on %s', (rule, expectedDate) => {
  expect(getNextRunDate({ ...schedule, ...rule }, '2027-04-15')).toBe(expectedDate);
});

it('has nothing due until the period ends', () => {
  expect(listDuePeriods({ ...schedule, frequency: 'monthly' }, '2027-01-31')).toEqual([]);
});

it('catches up on missed months', () => {
  expect(listDuePeriods({ ...schedule, frequency: 'monthly' }, '2027-03-10')).toEqual([
    { from: '2027-01-01', to: '2027-01-31' },
    { from: '2027-02-01', to: '2027-02-28' },
  ]);
});

it('runs a report of the present state once, however many periods were missed', () => {
  expect(listDuePeriods({ ...schedule, name: 'shortages' }, '2027-03-10')).toHaveLength(1);
});
