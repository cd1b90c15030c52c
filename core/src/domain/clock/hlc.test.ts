import { expect, it } from 'vitest';
import { calculateNextHlc } from './hlc';

const NOW = 1_800_000_000_000;
const TEN_YEARS_AHEAD = 2_115_000_000_000;

it('is the time when nothing stored is ahead', () => {
  expect(calculateNextHlc(NOW - 5, NOW)).toBe(1_800_000_000_000);
});

it('counts on from an hlc that is 12 hours ahead', () => {
  expect(calculateNextHlc(1_800_043_200_000, NOW)).toBe(1_800_043_200_001);
});

it('starts the next epoch at the present time after an hlc that is further ahead', () => {
  expect(calculateNextHlc(1_800_043_200_001, NOW)).toBe(11_800_000_000_000);
});

it('gives a device that joins the epoch later the same hlc as one that is in it', () => {
  expect([calculateNextHlc(TEN_YEARS_AHEAD, NOW + 60_000), calculateNextHlc(11_800_000_000_000, NOW + 60_000)]).toEqual(
    [11_800_000_060_000, 11_800_000_060_000],
  );
});

it('counts on when no safe integer is left for another epoch', () => {
  expect(calculateNextHlc(8_992_115_000_000_000, NOW)).toBe(8_992_115_000_000_001);
});
