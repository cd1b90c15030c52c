import { expect, it } from 'vitest';
import { buildAgingCalendar, calculateAging } from '.';

const calendar = buildAgingCalendar('2027-04-15');

it.each([
  ['2027-04-16', 'notDue'],
  ['2027-04-15', 'days0To30'],
  ['2027-03-16', 'days0To30'],
  ['2027-03-15', 'days31To60'],
  ['2027-02-14', 'days31To60'],
  ['2027-02-13', 'days61To90'],
  ['2027-01-15', 'days61To90'],
  ['2027-01-14', 'over90Days'],
])('assigns a debt due on %s to %s', (dueDate, bucket) => {
  expect(calculateAging([{ dueDate, hasDueDate: true, amount: 100 }], calendar).buckets[bucket]).toBe(100);
});

it('does not count a debt due today as overdue', () => {
  const items = [
    { dueDate: '2027-04-15', hasDueDate: true, amount: 100 },
    { dueDate: '2027-04-14', hasDueDate: true, amount: 30 },
  ];

  expect(calculateAging(items, calendar).overdue).toBe(30);
});

it('offsets the oldest debt with unallocated credit', () => {
  const items = [
    { dueDate: '2027-04-01', hasDueDate: true, amount: 200 },
    { dueDate: '2026-12-01', hasDueDate: true, amount: 100 },
    { dueDate: '2027-04-10', hasDueDate: true, amount: -130 },
  ];

  expect(calculateAging(items, calendar).buckets).toEqual({
    notDue: 0,
    days0To30: 170,
    days31To60: 0,
    days61To90: 0,
    over90Days: 0,
  });
});

it('ages the purchases when they exceed the sales to the same party', () => {
  const items = [
    { dueDate: '2026-12-01', hasDueDate: true, amount: 100 },
    { dueDate: '2027-03-01', hasDueDate: true, amount: -150 },
    { dueDate: '2027-05-01', hasDueDate: true, amount: -70 },
  ];

  expect(calculateAging(items, calendar)).toEqual({
    balance: -120,
    overdue: -50,
    buckets: { notDue: -70, days0To30: 0, days31To60: -50, days61To90: 0, over90Days: 0 },
  });
});
