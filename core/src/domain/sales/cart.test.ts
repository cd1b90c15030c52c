import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildCart, CART_SETTINGS, WATER } from '../../../test/cartFixtures';
import { addCartLine, getCartBaseQuantity, refreshCartItems, removeCartLine, stepCartLine } from './cart';
import { editCartDetails, editCartLine, lineEditSchema } from './cartEdits';
import { setCartCurrency, setCartCustomer, setCartPriceTier } from './cartHeader';
import { calculateCartTotals, priceCart } from './priceCart';

const RICE = { ...WATER, id: 'rice', name: 'Rice' };

function getTotal(cart) {
  return calculateCartTotals(cart, CART_SETTINGS).total;
}

function editFirstLine(cart, values) {
  const defaults = { quantity: '1', unitId: 'base', discount: { kind: 'amount' }, chosenBatch: null };
  return editCartLine(cart, cart.lines[0], lineEditSchema.parse({ ...defaults, ...values }), CART_SETTINGS);
}

describe('lines', () => {
  it('adds a repeated item to its existing line', () => {
    expect(buildCart({}, { quantity: '0.5' }).lines).toMatchObject([{ item: WATER, quantity: '1.5' }]);
  });

  it('moves the line of a repeated item to the end', () => {
    const cart = buildCart({}, { item: RICE }, { quantity: '0.5' });

    expect(cart.lines).toMatchObject([{ item: RICE }, { item: WATER, quantity: '1.5' }]);
  });

  it('creates a separate line for another unit', () => {
    expect(buildCart({}, { unitId: 'carton' }).lines).toHaveLength(2);
  });

  it('creates a separate line for a scanned lot', () => {
    expect(buildCart({}, { batch: { lotNumber: 'A', expiryDate: null } }).lines).toHaveLength(2);
  });

  it("sums an item's lines in base units", () => {
    expect(getCartBaseQuantity(buildCart({}, { unitId: 'carton' }, { item: RICE }), 'water')).toBe('13');
  });

  it('refuses line 2,001', () => {
    const cart = buildCart(...range(2000).map((index) => ({ item: { ...WATER, id: String(index) } })));

    expect(() => addCartLine(cart, { item: RICE, unitId: 'base' })).toThrow(/tooManyLines/);
  });

  it('removes a line that is decremented below zero', () => {
    expect(stepCartLine(buildCart({ quantity: '0.75' }), 0, -1).lines).toEqual([]);
  });

  it('resets the discount and date when the only line is removed', () => {
    const cart = { ...buildCart({}), discount: { kind: 'percent', value: '5' }, businessDate: '2027-01-02' };

    expect(removeCartLine(cart, 0)).toMatchObject({ discount: null, businessDate: null });
  });

  it("keeps the link and the discount when a quote's only line is removed", () => {
    const cart = { ...buildCart({}), discount: { kind: 'percent', value: '5' }, quote: { id: 'q', number: 'M-Q-1' } };

    expect(removeCartLine(cart, 0)).toMatchObject({ discount: { value: '5' }, quote: { id: 'q' } });
  });

  it('uses the new list price after an item changes', () => {
    const item = { ...WATER, units: [{ ...WATER.units[0], retailPrice: '1250' }] };

    expect(getTotal(refreshCartItems(buildCart({}), [item]))).toBe(1250);
  });

  it('converts a line to base units when its unit is removed', () => {
    const cart = refreshCartItems(buildCart({ unitId: 'carton' }), [{ ...WATER, units: [WATER.units[0]] }]);

    expect(cart.lines).toMatchObject([{ unit: { id: 'base' }, quantity: '12' }]);
  });
});

describe('edits', () => {
  it('totals quantity ٢٫٥ at price ١٥٠٠ as 3,750', () => {
    expect(getTotal(editFirstLine(buildCart({}), { quantity: '٢٫٥', unitPrice: '١٥٠٠' }))).toBe(3750);
  });

  it('reports a discount above the line amount at its field', () => {
    expect(() => editFirstLine(buildCart({}), { discount: { kind: 'amount', value: '1001' } })).toThrow(
      /discountExceedsAmount.*field=discount.value/,
    );
  });

  it('reports a quantity with four decimals at its field', () => {
    expect(() => editFirstLine(buildCart({}), { quantity: '0.0005' })).toThrow(/quantityTooPrecise.*field=quantity/);
  });

  it('marks only the line whose discount exceeds its lowered quantity', () => {
    const edit = { quantity: '2', discount: { kind: 'amount', value: '1500' } };
    const cart = stepCartLine(editFirstLine(buildCart({}, { item: RICE }), edit), 0, -1);

    expect(priceCart(cart, CART_SETTINGS)).toMatchObject({
      lines: [{ amount: null }, { amount: 1000 }],
      totals: { code: 'discountExceedsAmount' },
    });
  });

  it("stores today's date as null", () => {
    expect(
      editCartDetails(buildCart(), { businessDate: '2027-04-15', note: '' }, '2027-04-15').businessDate,
    ).toBeNull();
  });
});

describe('header', () => {
  it("applies the customer's price tier and currency", () => {
    const party = { id: 'ali', name: 'Ali', priceTier: 'wholesale', currency: 'USD' };

    expect(getTotal(setCartCustomer(buildCart({ unitId: 'carton' }), party, CART_SETTINGS))).toBe(640);
  });

  it('keeps an entered price when the tier changes', () => {
    const cart = editFirstLine(buildCart({}), { unitPrice: '950' });

    expect(getTotal(setCartPriceTier(cart, 'wholesale', CART_SETTINGS))).toBe(950);
  });

  it('reprices a line whose custom price equals the old list price', () => {
    const line = { ...buildCart({}).lines[0], customPrice: { value: '1000', currency: 'IQD' } };

    expect(getTotal(setCartPriceTier({ ...buildCart(), lines: [line] }, 'wholesale', CART_SETTINGS))).toBe(800);
  });

  it('converts an amount discount with the currency', () => {
    const cart = { ...buildCart({ quantity: '9' }), discount: { kind: 'amount', value: '3000' } };

    expect(setCartCurrency(cart, 'USD', CART_SETTINGS).discount).toEqual({ kind: 'amount', value: '2' });
  });

  it('keeps an entered price exact after a round trip through another currency', () => {
    const cart = setCartCurrency(editFirstLine(buildCart({}), { unitPrice: '950' }), 'USD', CART_SETTINGS);

    expect(getTotal(setCartCurrency(cart, 'IQD', CART_SETTINGS))).toBe(950);
  });
});
