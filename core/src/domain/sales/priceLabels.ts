import Big from 'big.js';
import { range } from 'es-toolkit';
import { BusinessRuleError } from '../errors';
import { toMinorUnits } from '../values';
import { addCartLine, appendCartLine, createCartLine, type Cart, type CartAddition, type CartSettings } from './cart';
import { getCartListPrice } from './priceCart';

const MAX_PRICE_DECIMALS = 8;

export interface ScannedAddition extends CartAddition {
  /** The amount printed on a scale label, in major units of the base currency. */
  labelAmount?: string;
  /** The scanned lot, if its sale is stopped. */
  stoppedLotNumber?: string;
}

/**
 * Like `addCartLine`. A label with an amount gets its own line at exactly that amount: its quantity was rounded to a
 * thousandth, so the unit price absorbs the difference. Refuses a pack of a stopped lot.
 */
export function addScannedLine(cart: Cart, addition: ScannedAddition, settings: CartSettings): Cart {
  const { item, labelAmount, quantity, stoppedLotNumber } = addition;
  if (stoppedLotNumber) throw new BusinessRuleError('lotStopped', { itemName: item.name, lotNumber: stoppedLotNumber });
  if (!labelAmount || !quantity) return addCartLine(cart, addition);

  const currency = settings.getCurrency(settings.baseCurrency);
  const line = { ...createCartLine(cart, addition), quantity };
  const matchesLabel = (price: Big): boolean =>
    toMinorUnits(price.times(quantity), currency) === toMinorUnits(labelAmount, currency);
  if (matchesLabel(new Big(getCartListPrice({ ...cart, currency: currency.id }, line, settings))))
    return appendCartLine(cart, line);

  const exactPrice = new Big(labelAmount).div(quantity);
  const roundedPrices = range(currency.decimals, MAX_PRICE_DECIMALS).map((decimals) => exactPrice.round(decimals));
  const value = (roundedPrices.find(matchesLabel) ?? exactPrice).toFixed();
  return appendCartLine(cart, { ...line, customPrice: { value, currency: currency.id } });
}

/** True if `unitPrice` differs from `listPrice` only by what `addScannedLine` adds for a rounded weight. */
export function isWeightRoundingDifference(line: { quantity: string; unitPrice: string; listPrice: string }): boolean {
  const difference = new Big(line.unitPrice).minus(line.listPrice).abs().times(line.quantity);
  return !new Big(line.quantity).mod(1).eq(0) && difference.times(1000).lt(line.listPrice);
}
