import { BusinessRuleError, catchBusinessRuleError } from '../errors';
import {
  applyOriginalVat,
  calculateInvoiceTotals,
  convertPrice,
  getSellingPrice,
  getVatRate,
  type InvoiceTotals,
  type PricedLine,
} from '../invoices';
import type { Cart, CartLine, CartSettings } from './cart';

export interface PricedCartLine {
  line: CartLine;
  unitPrice: string;
  /** Quantity × price less the line's discount, or null when the line is invalid. */
  amount: number | null;
}

export interface PricedCart {
  lines: PricedCartLine[];
  /** An error if the totals cannot be calculated, such as `discountExceedsAmount` after a quantity was reduced. */
  totals: InvoiceTotals<PricedLine> | BusinessRuleError;
}

export function getCartListPrice(
  cart: Cart,
  { item, unit }: Pick<CartLine, 'item' | 'unit'>,
  { getCurrency }: CartSettings,
): string {
  return getSellingPrice(item, unit, { priceTier: cart.priceTier, currency: getCurrency(cart.currency), getCurrency });
}

export function getCartUnitPrice(cart: Cart, line: CartLine, settings: CartSettings): string {
  if (!line.customPrice) return getCartListPrice(cart, line, settings);
  const { value, currency } = line.customPrice;
  return convertPrice(value, settings.getCurrency(currency), settings.getCurrency(cart.currency));
}

export function calculateCartTotals(cart: Cart, settings: CartSettings): InvoiceTotals<PricedLine> {
  const { vatRate, pricesIncludeVat } = applyOriginalVat(settings, cart.original);
  return calculateInvoiceTotals({
    lines: cart.lines.map((line) => ({
      quantity: line.quantity,
      unitPrice: getCartUnitPrice(cart, line, settings),
      vatRate: getVatRate(line.item.taxClass, vatRate),
      discount: line.discount,
    })),
    discount: cart.discount,
    pricesIncludeVat,
    currency: settings.getCurrency(cart.currency),
  });
}

/** The amounts that the sale screen shows. If one line is invalid, the other lines still have an amount. */
export function priceCart(cart: Cart, settings: CartSettings): PricedCart {
  function calculateLineAmount(line: CartLine): number | null {
    const result = catchBusinessRuleError(() =>
      calculateCartTotals({ ...cart, lines: [line], discount: null }, settings),
    );
    return result instanceof BusinessRuleError ? null : result.subtotal;
  }

  const totals = catchBusinessRuleError(() => calculateCartTotals(cart, settings));
  const lines = cart.lines.map((line, index) => {
    const lineTotals = totals instanceof BusinessRuleError ? undefined : totals.lines[index];
    return lineTotals
      ? { line, unitPrice: lineTotals.line.unitPrice, amount: lineTotals.amount }
      : { line, unitPrice: getCartUnitPrice(cart, line, settings), amount: calculateLineAmount(line) };
  });
  return { lines, totals };
}
