import { expect, it } from 'vitest';
import { buildCart, CART_SETTINGS, WATER } from '../../../test/cartFixtures';
import { priceCart } from './priceCart';
import { addScannedLine, isWeightRoundingDifference } from './priceLabels';

const CHEESE = { ...WATER, units: [{ ...WATER.units[0], retailPrice: '8800' }] };
const LABEL = { item: CHEESE, unitId: 'base', quantity: '0.143', labelAmount: '1260' };

it('prices each scale label at its printed amount', () => {
  const cart = addScannedLine(addScannedLine(buildCart(), LABEL, CART_SETTINGS), LABEL, CART_SETTINGS);

  expect(priceCart(cart, CART_SETTINGS).lines).toMatchObject([
    { unitPrice: '8811', amount: 1260 },
    { unitPrice: '8811', amount: 1260 },
  ]);
});

it('refuses a pack of a stopped lot', () => {
  const pack = { item: WATER, unitId: 'base', stoppedLotNumber: 'AB1' };

  expect(() => addScannedLine(buildCart(), pack, CART_SETTINGS)).toThrow(/lotStopped/);
});

it.each([
  { quantity: '0.143', unitPrice: '8811', expected: true },
  { quantity: '0.143', unitPrice: '8700', expected: false },
  { quantity: '1', unitPrice: '8795', expected: false },
])('counts $quantity at $unitPrice as weight rounding: $expected', ({ expected, ...line }) => {
  expect(isWeightRoundingDifference({ ...line, listPrice: '8800' })).toBe(expected);
});
