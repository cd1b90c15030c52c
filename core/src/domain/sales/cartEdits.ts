import Big from 'big.js';
import { z } from 'zod';
import { BusinessRuleError } from '../errors';
import type { Discount } from '../invoices';
import { getItemUnit } from '../masterData';
import {
  allowBlank,
  checkAmountLimit,
  dateField,
  decimalField,
  idSchema,
  noteField,
  parseQuantity,
  positiveDecimalField,
  toMinorUnits,
  type IsoDate,
} from '../values';
import { replaceCartLine, type Cart, type CartLine, type CartSettings } from './cart';
import { calculateCartTotals, getCartListPrice, priceCart } from './priceCart';
import { chosenBatchSchema } from './storedCart';

/** A blank or zero value is no discount. */
const discountFormField = z
  .object({ kind: z.enum(['amount', 'percent']), value: allowBlank(decimalField) })
  .transform(({ kind, value }): Discount | null => (value === null || value === '0' ? null : { kind, value }));

export const lineEditSchema = z.object({
  quantity: positiveDecimalField,
  unitId: idSchema,
  /** Blank is the list price. */
  unitPrice: allowBlank(decimalField),
  discount: discountFormField,
  chosenBatch: chosenBatchSchema.nullable(),
});

export const discountEditSchema = z.object({ discount: discountFormField });

export const detailsEditSchema = z.object({ businessDate: allowBlank(dateField), note: noteField });

/** Validates it as the invoice discount of a one-line cart, so that an error has the form's path, `discount.value`. */
function validateLineDiscount(cart: Cart, line: CartLine, settings: CartSettings): void {
  if (line.discount)
    calculateCartTotals({ ...cart, lines: [{ ...line, discount: null }], discount: line.discount }, settings);
}

export function editCartLine(
  cart: Cart,
  line: CartLine,
  { unitId, unitPrice, ...fields }: z.output<typeof lineEditSchema>,
  settings: CartSettings,
): Cart {
  const unit = getItemUnit(line.item, unitId);
  const listPrice = getCartListPrice(cart, { item: line.item, unit }, settings);
  const price = new Big(unitPrice ?? listPrice);
  const customPrice = price.eq(listPrice) ? null : { value: price.toFixed(), currency: cart.currency };
  const newLine = { ...line, ...fields, unit, customPrice };

  parseQuantity(newLine.quantity, unit.factor, 'quantity');
  checkAmountLimit(toMinorUnits(price.times(newLine.quantity), settings.getCurrency(cart.currency)), 'unitPrice');
  validateLineDiscount(cart, newLine, settings);
  return replaceCartLine(cart, newLine);
}

export function editCartDiscount(
  cart: Cart,
  { discount }: z.output<typeof discountEditSchema>,
  settings: CartSettings,
): Cart {
  const newCart = { ...cart, discount };
  if (discount) calculateCartTotals(newCart, settings);
  return newCart;
}

/** The cart's total with a discount that is still being typed, or null while that is invalid. */
export function previewDiscountedTotal(cart: Cart, values: unknown, settings: CartSettings): number | null {
  const { data: edit } = discountEditSchema.safeParse(values);
  if (!edit) return null;
  const { totals } = priceCart({ ...cart, ...edit }, settings);
  return totals instanceof BusinessRuleError ? null : totals.total;
}

/** Today's date is stored as null, so a cart that stays open past midnight is not back-dated. */
export function editCartDetails(
  cart: Cart,
  { businessDate, note }: z.output<typeof detailsEditSchema>,
  today: IsoDate,
): Cart {
  if (businessDate !== null && businessDate > today) throw new BusinessRuleError('futureDate', {}, 'businessDate');
  // A correction compares its date with its original's, so it needs one even today.
  if (cart.original) return { ...cart, businessDate: businessDate ?? today, note };
  return { ...cart, businessDate: businessDate === today ? null : businessDate, note };
}
