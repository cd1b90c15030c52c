import { expect, it } from 'vitest';
import { splitQuantity } from './splitQuantity';

const item = {
  units: [
    { id: 'base', factor: '1' },
    { id: 'pack', factor: '6' },
    { id: 'carton', factor: '24' },
    { id: 'half', factor: '0.5' },
  ],
};

it('takes the largest unit first', () => {
  expect(splitQuantity(item, 55_000)).toMatchObject([
    { unitId: 'carton', quantityThousandths: 2_000 },
    { unitId: 'pack', quantityThousandths: 1_000 },
    { unitId: 'base', quantityThousandths: 1_000 },
  ]);
});

it('omits a remainder of zero', () => {
  expect(splitQuantity(item, 48_000)).toMatchObject([{ unitId: 'carton', quantityThousandths: 2_000 }]);
});

it.each([5_500, 0, -30_000])('leaves %i thousandths in the base unit', (quantityThousandths) => {
  expect(splitQuantity(item, quantityThousandths)).toMatchObject([{ unitId: 'base', quantityThousandths }]);
});
