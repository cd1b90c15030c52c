import type { ScanLine } from '@retail/common/api';
import { applyLineDiscount, roundAmount } from '../linePrices';
import type { PrintedNumber } from './numbers';

export const MAX_VAT_RATE = 30;
/** The largest relative error that a rounded unit price may explain. */
const MAX_PRICE_ROUNDING_ERROR = 0.005;

/** The numbers of one line, by what their columns could mean. */
export interface LineNumbers {
  quantities: PrintedNumber[];
  prices: PrintedNumber[];
  amounts: PrintedNumber[];
  discounts: PrintedNumber[];
  taxes: PrintedNumber[];
}

export type LineAmounts = Pick<
  ScanLine,
  'qty' | 'unit' | 'unitPrice' | 'listPrice' | 'discount' | 'lineTotal' | 'vatRate'
>;

interface Reading {
  quantity: PrintedNumber;
  price: PrintedNumber;
  /** The amount deducted from the whole line. */
  discount: number;
}

export function roundsTo(value: number, printed: PrintedNumber): boolean {
  return roundAmount(Math.abs(value - printed.value)) <= getRoundingError(printed);
}

/**
 * Returns the reading of `numbers` that gives a printed amount, or null. Headings alone cannot tell a rate from an
 * amount, a net price from a gross one, or whether the amount includes the discount and the tax.
 */
export function findConsistentAmounts(numbers: LineNumbers): LineAmounts | null {
  const readings = listReadings(numbers);
  for (const reading of readings) {
    const netAmount = getNetAmount(reading);
    const printedNetAmount = numbers.amounts.find((amount) => roundsTo(netAmount, amount));
    if (printedNetAmount) return buildAmounts(reading, printedNetAmount.value, numbers.taxes);

    const taxAmounts = numbers.taxes.flatMap((tax) => listPossibleAmounts(tax, netAmount));
    const hasGrossAmount = taxAmounts.some((tax) =>
      numbers.amounts.some((amount) => roundsTo(netAmount + tax, amount)),
    );
    if (hasGrossAmount) return buildAmounts(reading, roundAmount(netAmount), numbers.taxes);
  }
  for (const reading of readings) {
    const amount = numbers.amounts.find((candidate) => differsByPriceRounding(reading, candidate));
    if (amount) return buildAmounts(reading, amount.value, numbers.taxes);
  }
  return null;
}

/** For a line that does not add up. The review screen flags it. */
export function takePrintedAmounts({
  quantities: [quantity],
  prices: [price],
  amounts: [amount],
  discounts,
  taxes,
}: LineNumbers): LineAmounts | null {
  if (!quantity) return null;
  if (price) {
    const percentage = discounts.find((discount) => discount.isPercent)?.value ?? 0;
    const discount = (quantity.value * price.value * Math.abs(percentage)) / 100;
    return buildAmounts({ quantity, price, discount }, amount?.value ?? null, taxes);
  }
  if (!amount) return null;
  return buildAmounts(
    { quantity, price: { ...amount, value: amount.value / quantity.value }, discount: 0 },
    amount.value,
    taxes,
  );
}

/** Discounted readings come first, because a table can print the amount both before and after the discount. */
function listReadings({ quantities, prices, discounts }: LineNumbers): Reading[] {
  const readings = quantities.flatMap((quantity) => prices.map((price) => ({ quantity, price, discount: 0 })));
  const discountedReadings = readings.flatMap((reading) =>
    discounts
      .flatMap((discount) => [
        ...listPossibleAmounts(discount, getNetAmount(reading)),
        ...(discount.isPercent ? [] : [Math.abs(discount.value) * reading.quantity.value]),
      ])
      .map((discount) => ({ ...reading, discount })),
  );
  // Several rates apply one after another.
  const remainingFraction = discounts.reduce((fraction, { value }) => fraction * (1 - Math.abs(value) / 100), 1);
  const chainedReadings = readings.map((reading) => ({
    ...reading,
    discount: getNetAmount(reading) * (1 - remainingFraction),
  }));
  return [...discountedReadings, ...(discounts.length > 1 ? chainedReadings : []), ...readings];
}

/** A number without a percent sign can be an amount or a rate. */
function listPossibleAmounts({ value, isPercent }: PrintedNumber, baseAmount: number): number[] {
  const amountAtRate = (baseAmount * Math.abs(value)) / 100;
  return isPercent ? [amountAtRate] : [Math.abs(value), amountAtRate];
}

function differsByPriceRounding(reading: Reading, amount: PrintedNumber): boolean {
  const tolerance = Math.min(
    reading.quantity.value * getRoundingError(reading.price),
    amount.value * MAX_PRICE_ROUNDING_ERROR,
  );
  return Math.abs(getNetAmount(reading) - amount.value) <= tolerance;
}

function buildAmounts(
  { quantity, price, discount }: Reading,
  lineTotal: number | null,
  taxes: PrintedNumber[],
): LineAmounts {
  return {
    ...applyLineDiscount(quantity.value, price.value, discount),
    unit: quantity.unit,
    lineTotal,
    vatRate: findVatRate(taxes, { quantity, price, discount }),
  };
}

function findVatRate(taxes: PrintedNumber[], reading: Reading): number | null {
  const isRate = (value: number): boolean => value >= 0 && value <= MAX_VAT_RATE;
  const percentage = taxes.find((tax) => tax.isPercent && isRate(tax.value));
  if (percentage) return percentage.value;

  const netAmount = getNetAmount(reading);
  for (const tax of taxes) {
    const rate = Math.round((tax.value / netAmount) * 100);
    // A whole number with fewer decimals than the price is a rate, even if it fits as an amount.
    if (
      isRate(rate) &&
      tax.decimalCount >= Math.min(2, reading.price.decimalCount) &&
      roundsTo((netAmount * rate) / 100, tax)
    )
      return rate;
  }
  return taxes.find((tax) => isRate(tax.value) && Number.isInteger(tax.value))?.value ?? null;
}

function getNetAmount({ quantity, price, discount }: Reading): number {
  return quantity.value * price.value - discount;
}

function getRoundingError({ decimalCount }: PrintedNumber): number {
  return 0.5 / 10 ** decimalCount;
}
