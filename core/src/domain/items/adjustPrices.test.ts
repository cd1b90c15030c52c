import { expect, it } from 'vitest';
import { adjustPrice } from './adjustPrices';

it('rounds half up to the minor unit', () => {
  expect(adjustPrice('1.15', { percent: '10', roundingIncrement: null }, { decimals: 2 })).toBe('1.27');
});

it('keeps the extra decimals of a price', () => {
  expect(adjustPrice('0.125', { percent: '10', roundingIncrement: null }, { decimals: 2 })).toBe('0.138');
});

it('rounds to the nearest increment', () => {
  expect(adjustPrice('1750', { percent: '10', roundingIncrement: '250' }, { decimals: 0 })).toBe('2000');
});

it('lowers a price by a negative percentage', () => {
  expect(adjustPrice('2000', { percent: '-12.5', roundingIncrement: null }, { decimals: 0 })).toBe('1750');
});

it('keeps a price that an increase would round down', () => {
  expect(adjustPrice('300', { percent: '5', roundingIncrement: '250' }, { decimals: 0 })).toBe('300');
});

it('keeps a price that a decrease would round to zero', () => {
  expect(adjustPrice('100', { percent: '-5', roundingIncrement: '250' }, { decimals: 0 })).toBe('100');
});
