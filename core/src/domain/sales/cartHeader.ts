import Big from 'big.js';
import { convertPrice, type Discount } from '../invoices';
import type { Party, PriceTier } from '../masterData';
import type { Cart, CartSettings } from './cart';
import { getCartListPrice, getCartUnitPrice } from './priceCart';

/** Converts the discounts that are amounts. Prices are converted when the cart is priced. */
function convertCart(cart: Cart, currency: string, { getCurrency }: CartSettings): Cart {
  function convertDiscount<Target extends { discount: Discount | null }>(target: Target): Target {
    if (target.discount?.kind !== 'amount') return target;
    const value = convertPrice(target.discount.value, getCurrency(cart.currency), getCurrency(currency));
    return { ...target, discount: { kind: 'amount', value } };
  }
  return convertDiscount({ ...cart, currency, lines: cart.lines.map(convertDiscount) });
}

export function setCartCurrency(cart: Cart, currency: string, settings: CartSettings): Cart {
  return { ...convertCart(cart, currency, settings), isCurrencyChosen: true };
}

/** Clears each `customPrice` that equals the old tier's list price, so that the line uses the new tier's price. */
export function setCartPriceTier(cart: Cart, priceTier: PriceTier, settings: CartSettings): Cart {
  if (priceTier === cart.priceTier) return { ...cart, isTierChosen: true };
  const lines = cart.lines.map((line) => {
    const isListPrice = new Big(getCartUnitPrice(cart, line, settings)).eq(getCartListPrice(cart, line, settings));
    return isListPrice ? { ...line, customPrice: null } : line;
  });
  return { ...cart, priceTier, isTierChosen: true, lines };
}

export function setCartParty(cart: Cart, party: Party | null): Cart {
  return { ...cart, party: party && { id: party.id, name: party.name } };
}

/** Sets the party, with its price tier and currency unless the cart's were chosen. It never changes a `customPrice`. */
export function setCartCustomer(cart: Cart, party: Party | null, settings: CartSettings): Cart {
  const priceTier = cart.isTierChosen ? cart.priceTier : (party?.priceTier ?? 'retail');
  const currency = cart.isCurrencyChosen ? cart.currency : (party?.currency ?? settings.baseCurrency);
  return convertCart({ ...setCartParty(cart, party), priceTier }, currency, settings);
}
