import { expect, it } from 'vitest';
import { applyPeriodLock } from './periodLock';

const CLOSED = { closedThrough: '2027-12-31', lockDate: '2027-06-30' };

it('does not reopen a year by closing an earlier one', () => {
  const document = { closedThrough: '2026-12-31', lockDate: null, change: 'closeYear' };

  expect(applyPeriodLock(CLOSED, document)).toEqual(CLOSED);
});

it('reopens a year by a document of schema version 2', () => {
  const document = { closedThrough: null, lockDate: '2027-06-30' };

  expect(applyPeriodLock(CLOSED, document)).toEqual(document);
});

it('keeps a year closed after an offline lock date of schema version 2', () => {
  expect(applyPeriodLock(CLOSED, { closedThrough: null, lockDate: '2027-09-30' })).toEqual({
    closedThrough: '2027-12-31',
    lockDate: '2027-09-30',
  });
});
