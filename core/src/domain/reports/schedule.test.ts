import { expect, it } from 'vitest';
import { getNextRunDate, listDuePeriods } from './schedule';

const schedule = { name: 'profit-and-loss', frequency: 'daily', weekStartDay: 'saturday', nextRunDate: '2027-02-01' };

it.each([
  [{ frequency: 'daily' }, '2027-04-16'],
  [{ frequency: 'weekly' }, '2027-04-17'],
  [{ frequency: 'weekly', weekStartDay: 'monday' }, '2027-04-19'],
  [{ frequency: 'monthly' }, '2027-05-01'],
])('schedules %j, created on Thursday 15 April, to run on %s', (rule, expectedDate) => {
  expect(getNextRunDate({ ...schedule, ...rule }, '2027-04-15')).toBe(expectedDate);
});

it('lists no period before the first one ends', () => {
  expect(listDuePeriods({ ...schedule, frequency: 'monthly' }, '2027-01-31')).toEqual([]);
});

it('lists every missed month', () => {
  expect(listDuePeriods({ ...schedule, frequency: 'monthly' }, '2027-03-10')).toEqual([
    { from: '2027-01-01', to: '2027-01-31' },
    { from: '2027-02-01', to: '2027-02-28' },
  ]);
});

it('lists one period for a report of the current state, however many were missed', () => {
  expect(listDuePeriods({ ...schedule, name: 'shortages' }, '2027-03-10')).toHaveLength(1);
});
