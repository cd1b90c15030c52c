import type { ScanLine } from '@retail/common/api';
import { round } from 'es-toolkit';

/** More decimals than any currency has, so that a derived `unitPrice` × `qty` rounds to the line's amount. */
const DECIMAL_PLACES = 6;

export function roundAmount(amount: number): number {
  return round(amount, DECIMAL_PLACES);
}

/** `discount` is the amount deducted from the whole line. */
export function applyLineDiscount(
  quantity: number,
  listPrice: number,
  discount: number,
): Pick<ScanLine, 'qty' | 'unitPrice' | 'listPrice' | 'discount'> {
  const unitPrice = roundAmount(listPrice - discount / quantity);
  if (roundAmount(discount) <= 0 || unitPrice < 0) {
    return { qty: quantity, unitPrice: roundAmount(listPrice), listPrice: null, discount: null };
  }
  return { qty: quantity, unitPrice, listPrice: roundAmount(listPrice), discount: roundAmount(discount) };
}
