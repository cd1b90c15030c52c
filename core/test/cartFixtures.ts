import type { Currency, Item } from '../src/domain';
import { addCartLine, createCart, type CartAddition, type CartSettings } from '../src/domain/sales';

export const IQD = {
  id: 'IQD',
  decimals: 0,
  exchangeRate: { foreign: '1', base: '1' },
  cashIncrement: 250,
} as Currency;
export const USD = {
  id: 'USD',
  decimals: 2,
  exchangeRate: { foreign: '1', base: '1500' },
  cashIncrement: 1,
} as Currency;

export const WATER = {
  id: 'water',
  name: 'Water',
  priceCurrency: 'IQD',
  taxClass: 'standard',
  units: [
    { id: 'base', name: 'piece', factor: '1', retailPrice: '1000', wholesalePrice: '800' },
    { id: 'carton', name: 'carton', factor: '12', retailPrice: '11000', wholesalePrice: null },
  ],
} as Item;

export const CART_SETTINGS: CartSettings = {
  baseCurrency: 'IQD',
  vatRate: '0',
  pricesIncludeVat: false,
  getCurrency: (code) => (code === 'USD' ? USD : IQD),
};

/** A cart in IQD. Each addition defaults to one piece of water. */
export function buildCart(...additions: Partial<CartAddition>[]) {
  return additions.reduce(
    (cart, addition) => addCartLine(cart, { item: WATER, unitId: 'base', ...addition }),
    createCart('cart', 'IQD'),
  );
}
