import { expect, it } from 'vitest';
import { buildCart } from '../../../test/cartFixtures';
import { checkLineStock } from './lineStock';

const BATCHES = [
  { lotNumber: 'A', expiryDate: '2027-04-01', quantityThousandths: 5000 },
  { lotNumber: 'B', expiryDate: '2027-06-30', quantityThousandths: 8000 },
];

function checkLastLine({ lines }) {
  return checkLineStock(lines.at(-1), lines, BATCHES, '2027-04-15');
}

it('reports the valid batch while it covers the line', () => {
  expect(checkLastLine(buildCart({ quantity: '8' }))).toEqual({ availableThousandths: null, expiryDate: '2027-06-30' });
});

it('reports the expired batch once the line needs it', () => {
  expect(checkLastLine(buildCart({ quantity: '9' })).expiryDate).toBe('2027-04-01');
});

it('subtracts what other lines of the item take', () => {
  expect(checkLastLine(buildCart({ unitId: 'carton' }, { quantity: '2' })).availableThousandths).toBe(1000);
});
