import { expect, it } from 'vitest';
import { splitQuantity } from './splitQuantity';

const units = [
  { name: 'piece', factor: '1' },
  { name: 'pack', factor: '6' },
  { name: 'carton', factor: '24' },
  { name: 'half', factor: '0.5' },
];

it.each([
  [
    55_000,
    [
      ['carton', 2_000],
      ['pack', 1_000],
      ['piece', 1_000],
    ],
  ],
  [48_000, [['carton', 2_000]]],
  [5_500, [['piece', 5_500]]],
  [0, [['piece', 0]]],
  [-30_000, [['piece', -30_000]]],
])('splits %i thousandths', (quantityThousandths, expectedParts) => {
  expect(splitQuantity({ units }, quantityThousandths).map(Object.values)).toEqual(expectedParts);
});
