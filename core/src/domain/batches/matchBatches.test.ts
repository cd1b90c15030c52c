import { expect, it } from 'vitest';
import { findCountedBatch, listMatchingBatches } from './matchBatches';

const PACK = { lotNumber: 'V31', expiryDate: '2028-06-15' };
const MONTH_END = { lotNumber: 'V31', expiryDate: '2028-06-30' };
const LOT_ONLY = { lotNumber: 'v31', expiryDate: null };
const EXPIRY_ONLY = { lotNumber: '', expiryDate: '2028-06-30' };
const UNTRACKED = { lotNumber: '', expiryDate: null };

it('lists the best match first', () => {
  expect(listMatchingBatches([UNTRACKED, EXPIRY_ONLY, LOT_ONLY, MONTH_END, PACK], PACK)).toEqual([
    PACK,
    MONTH_END,
    LOT_ONLY,
    EXPIRY_ONLY,
    UNTRACKED,
  ]);
});

it.each([
  { name: 'another lot of the same expiry', batch: { lotNumber: 'V32', expiryDate: '2028-06-15' } },
  { name: 'the same lot with another expiry month', batch: { lotNumber: 'V31', expiryDate: '2028-07-31' } },
  { name: 'another lot without an expiry', batch: { lotNumber: 'V32', expiryDate: null } },
  { name: 'another expiry without a lot', batch: { lotNumber: '', expiryDate: '2029-06-30' } },
])('does not match $name', ({ batch }) => {
  expect(listMatchingBatches([batch], PACK)).toEqual([]);
});

it('matches only untracked stock to an untracked pack', () => {
  expect(listMatchingBatches([LOT_ONLY, UNTRACKED], UNTRACKED)).toEqual([UNTRACKED]);
});

it('counts a pack under the batch that has only its expiry', () => {
  expect(findCountedBatch([UNTRACKED, EXPIRY_ONLY], PACK)).toEqual(EXPIRY_ONLY);
});

it('counts a pack of untracked stock under its own lot', () => {
  expect(findCountedBatch([UNTRACKED], PACK)).toEqual(PACK);
});
