import { expect, it } from 'vitest';
import { calculateCarryingValue } from './moneyMovement';

it('values incoming money at the market rate', () => {
  expect(calculateCarryingValue({ amount: 10, baseAmount: 150 }, 2, 40)).toBe(40);
});

it('values outgoing money at its share of the carrying value', () => {
  expect(calculateCarryingValue({ amount: 10, baseAmount: 150 }, -2, -40)).toBe(-30);
});

it('values only the overdrawn part at the market rate', () => {
  expect(calculateCarryingValue({ amount: 10, baseAmount: 150 }, -12, -240)).toBe(-190);
});

it('repays an overdraft at its carrying value', () => {
  expect(calculateCarryingValue({ amount: -10, baseAmount: -150 }, 10, 200)).toBe(150);
});
