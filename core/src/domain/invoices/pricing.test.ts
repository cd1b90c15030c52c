import { expect, it } from 'vitest';
import { CART_SETTINGS, IQD, WATER } from '../../../test/cartFixtures';
import { getListPrice, getSellingPrice } from './pricing';

const [piece, carton] = WATER.units;

it("derives a unit's missing price from the base unit", () => {
  expect(getListPrice(WATER, carton, 'wholesale')).toBe('9600');
});

it('uses the retail price of an item without a wholesale price', () => {
  const unit = { ...piece, wholesalePrice: null };

  expect(getListPrice({ units: [unit] }, unit, 'wholesale')).toBe('1000');
});

it("converts a foreign item price to the invoice's currency", () => {
  const unit = { ...piece, retailPrice: '2.5' };
  const item = { ...WATER, priceCurrency: 'USD', units: [unit] };

  expect(getSellingPrice(item, unit, { ...CART_SETTINGS, priceTier: 'retail', currency: IQD })).toBe('3750');
});
