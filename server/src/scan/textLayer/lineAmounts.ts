import type { ScanLine } from '@retail/common/api';
import { applyLineDiscount, roundAmount } from '../linePrices';
import type { PrintedNumber } from './numbers';

export const MAX_VAT_RATE = 30;
/** The largest relative error in an amount that is attributed to a rounded unit price. */
const MAX_PRICE_ROUNDING_ERROR = 0.005;

/** The numbers of one line, by the role of their columns. A role can have several columns. */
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

/** One combination of a line's numbers. */
interface Combination {
  quantity: PrintedNumber;
  price: PrintedNumber;
  /** The amount deducted from the whole line. */
  discount: number;
}

export function equalsWhenRounded(value: number, printed: PrintedNumber): boolean {
  return roundAmount(Math.abs(value - printed.value)) <= getRoundingError(printed);
}

/**
 * Returns the first combination of `numbers` that yields a printed amount, or null. Headings do not distinguish a rate
 * from an amount or a net price from a gross one, nor show whether the amount includes the discount and the tax.
 */
export function findConsistentAmounts(numbers: LineNumbers): LineAmounts | null {
  return findExactAmounts(numbers) ?? findAmountsWithRoundedPrice(numbers);
}

/** Like `findConsistentAmounts`, but does not allow for a rounded unit price. */
export function findExactAmounts(numbers: LineNumbers): LineAmounts | null {
  for (const combination of listCombinations(numbers)) {
    const netAmount = getNetAmount(combination);
    const printedNetAmount = numbers.amounts.find((amount) => equalsWhenRounded(netAmount, amount));
    if (printedNetAmount) return buildAmounts(combination, printedNetAmount.value, numbers.taxes);

    const taxAmounts = numbers.taxes.flatMap((tax) => listPossibleAmounts(tax, netAmount));
    const hasGrossAmount = taxAmounts.some((tax) =>
      numbers.amounts.some((amount) => equalsWhenRounded(netAmount + tax, amount)),
    );
    if (hasGrossAmount) return buildAmounts(combination, roundAmount(netAmount), numbers.taxes);
  }
  return null;
}

function findAmountsWithRoundedPrice(numbers: LineNumbers): LineAmounts | null {
  for (const combination of listCombinations(numbers)) {
    const amount = numbers.amounts.find((candidate) => differsByPriceRounding(combination, candidate));
    if (amount) return buildAmounts(combination, amount.value, numbers.taxes);
  }
  return null;
}

/** Uses the first number of each role, for a line that `findConsistentAmounts` rejects. The review screen flags it. */
export function buildUnverifiedAmounts({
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

/** Discounted combinations come first, because a table can print the amount both before and after the discount. */
function listCombinations({ quantities, prices, discounts }: LineNumbers): Combination[] {
  const combinations = quantities.flatMap((quantity) => prices.map((price) => ({ quantity, price, discount: 0 })));
  const discountedCombinations = combinations.flatMap((combination) =>
    discounts
      .flatMap((discount) => [
        ...listPossibleAmounts(discount, getNetAmount(combination)),
        ...(discount.isPercent ? [] : [Math.abs(discount.value) * combination.quantity.value]),
      ])
      .map((discount) => ({ ...combination, discount })),
  );
  // Several discount rates are compounded: 10% and 5% leave 85.5%.
  const remainingFraction = discounts.reduce((fraction, { value }) => fraction * (1 - Math.abs(value) / 100), 1);
  const compoundedCombinations = combinations.map((combination) => ({
    ...combination,
    discount: getNetAmount(combination) * (1 - remainingFraction),
  }));
  return [...discountedCombinations, ...(discounts.length > 1 ? compoundedCombinations : []), ...combinations];
}

/** A number without a percent sign can be an amount or a rate. */
function listPossibleAmounts({ value, isPercent }: PrintedNumber, baseAmount: number): number[] {
  const amountAtRate = (baseAmount * Math.abs(value)) / 100;
  return isPercent ? [amountAtRate] : [Math.abs(value), amountAtRate];
}

function differsByPriceRounding(combination: Combination, amount: PrintedNumber): boolean {
  const tolerance = Math.min(
    combination.quantity.value * getRoundingError(combination.price),
    amount.value * MAX_PRICE_ROUNDING_ERROR,
  );
  return Math.abs(getNetAmount(combination) - amount.value) <= tolerance;
}

function buildAmounts(
  { quantity, price, discount }: Combination,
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

function findVatRate(taxes: PrintedNumber[], combination: Combination): number | null {
  const isRate = (value: number): boolean => value >= 0 && value <= MAX_VAT_RATE;
  const percentage = taxes.find((tax) => tax.isPercent && isRate(tax.value));
  if (percentage) return percentage.value;

  const netAmount = getNetAmount(combination);
  for (const tax of taxes) {
    const rate = Math.round((tax.value / netAmount) * 100);
    // `tax` is taken as an amount only if it has the price's `decimalCount`, up to two. Otherwise it is a rate.
    if (
      isRate(rate) &&
      tax.decimalCount >= Math.min(2, combination.price.decimalCount) &&
      equalsWhenRounded((netAmount * rate) / 100, tax)
    )
      return rate;
  }
  return taxes.find((tax) => isRate(tax.value) && Number.isInteger(tax.value))?.value ?? null;
}

function getNetAmount({ quantity, price, discount }: Combination): number {
  return quantity.value * price.value - discount;
}

function getRoundingError({ decimalCount }: PrintedNumber): number {
  return 0.5 / 10 ** decimalCount;
}
