import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import type { Invoice, InvoiceLine } from '../invoices';
import { roundToInteger, toMinorUnits, type CurrencyScale } from '../values';

/** Extra precision, because the quantity multiplies a unit price's rounding error. */
const EXTRA_PRICE_DECIMALS = 4;

/**
 * Converts the prices and discounts of `invoice` to the VAT basis `pricesIncludeVat`. A copy made after the shop
 * changed that setting then has the same total, except for the rounding of VAT.
 */
export function convertVatBasis<Source extends Invoice>(
  invoice: Source,
  pricesIncludeVat: boolean,
  currency: CurrencyScale,
): Source {
  if (invoice.pricesIncludeVat === pricesIncludeVat) return invoice;

  function convertLine(line: InvoiceLine): InvoiceLine {
    const vatFactor = new Big(line.vatRate).div(100).plus(1);
    const convertValue = (value: Big.BigSource): Big =>
      pricesIncludeVat ? vatFactor.times(value) : new Big(value).div(vatFactor);
    const unitPrice = convertValue(line.unitPrice).round(currency.decimals + EXTRA_PRICE_DECIMALS);
    return { ...line, unitPrice: unitPrice.toFixed(), discount: roundToInteger(convertValue(line.discount)) };
  }

  const lines = invoice.lines.map(convertLine);
  const subtotal = sumBy(
    lines,
    (line) => toMinorUnits(new Big(line.quantity).times(line.unitPrice), currency) - line.discount,
  );
  const discountedAmount = pricesIncludeVat ? invoice.total : invoice.total - invoice.vat;
  const discount = invoice.discount === 0 ? 0 : Math.max(0, subtotal - discountedAmount);
  return { ...invoice, pricesIncludeVat, lines, discount };
}
