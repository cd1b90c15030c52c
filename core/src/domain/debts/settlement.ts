import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { BusinessRuleError } from '../errors';
import { PARTY_ACCOUNTS, type PartyAccount } from '../ledger';
import type { PartyType } from '../masterData';
import { amountSchema, convertAmount, currencyCodeSchema, negate, prorate, type RatedCurrency } from '../values';
import { allocateToItems, openItemSchema, sumOpenItems, type OpenItem } from './openItems';

/** Whether the shop receives the money or pays it. */
export const moneyDirectionSchema = z.enum(['in', 'out']);
export type MoneyDirection = z.infer<typeof moneyDirectionSchema>;

/** A voucher's effect on the party's balance in `currency`. */
export const debtSettlementSchema = z.object({
  currency: currencyCodeSchema,
  /** The voucher's amount converted to `currency`, excluding `discount`. */
  amount: amountSchema,
  discount: amountSchema,
  baseDiscount: amountSchema,
  allocations: z.array(openItemSchema),
  /** The part of `amount` that is not allocated. It becomes an open item with the voucher's ID. */
  advance: z.object({ account: z.enum(PARTY_ACCOUNTS), amount: amountSchema, baseAmount: amountSchema }),
  /** Negative for a gain. */
  baseExchangeLoss: amountSchema,
});
export type DebtSettlement = z.infer<typeof debtSettlementSchema>;

export interface DebtSettlementInput extends Pick<DebtSettlement, 'currency' | 'amount' | 'discount'> {
  direction: MoneyDirection;
  partyType: PartyType;
  baseCurrency: string;
  /** The voucher's amount in the base currency, at the voucher's exchange rate. */
  baseAmount: number;
  /** The party's open items in `currency`, oldest first. Includes those of `chosenItemIds`. */
  openItems: readonly OpenItem[];
  /** The documents to settle first, in this order. */
  chosenItemIds: readonly string[];
}

/** Returns `amount` for `in`, and its negation for `out`. */
export function applyDirection(direction: MoneyDirection, amount: number): number {
  return direction === 'in' ? amount : negate(amount);
}

/** A party of type `both` uses `receivable` for money that the shop receives, and `payable` for money that it pays. */
export function getPartyAccount(partyType: PartyType, direction: MoneyDirection): PartyAccount {
  const isCustomer = partyType === 'both' ? direction === 'in' : partyType === 'customer';
  return isCustomer ? 'receivable' : 'payable';
}

/** A receipt (`in`) settles the items with a positive amount, and a payment (`out`) those with a negative one. */
export function filterSettleableItems(items: readonly OpenItem[], direction: MoneyDirection): OpenItem[] {
  return items.filter(({ amount }) => applyDirection(direction, amount) > 0);
}

/**
 * Converts a payment to the currency of its debt. If `amount` is one of `wholeDebts` rounded to the payment's minor
 * unit, it counts as exactly that debt: 6.58 USD at 1,520 settles 10,000 IQD, and not 10,002.
 */
export function convertPayment(
  amount: number,
  currency: RatedCurrency,
  debtCurrency: RatedCurrency,
  wholeDebts: readonly number[],
): number {
  const wholeDebt = wholeDebts.find((debt) => amount > 0 && convertAmount(debt, debtCurrency, currency) === amount);
  return wholeDebt ?? convertAmount(amount, currency, debtCurrency);
}

export function settleDebts(input: DebtSettlementInput): DebtSettlement {
  const { direction, currency, amount, baseAmount, discount, chosenItemIds } = input;
  const getPriority = ({ documentId }: OpenItem): number =>
    chosenItemIds.includes(documentId) ? chosenItemIds.indexOf(documentId) : chosenItemIds.length;
  const items = sortBy(filterSettleableItems(input.openItems, direction), [getPriority]);
  const allocations = allocateToItems(items, amount + discount);
  const allocated = sumOpenItems(allocations);

  const advanceAmount = amount + discount - allocated.amount;
  if (discount > 0 && advanceAmount > 0) throw new BusinessRuleError('settlementDiscountTooLarge', {}, 'discount');
  const isForeignAdvance = currency !== input.baseCurrency && advanceAmount > 0;
  const advance = {
    account: getPartyAccount(input.partyType, direction),
    amount: advanceAmount,
    baseAmount: isForeignAdvance ? prorate(baseAmount, advanceAmount, amount) : advanceAmount,
  };
  const baseDiscount = discount === 0 ? 0 : prorate(allocated.baseAmount, discount, allocated.amount);
  const baseShortfall = allocated.baseAmount + advance.baseAmount - baseDiscount - baseAmount;
  const baseExchangeLoss = applyDirection(direction, baseShortfall);
  return { currency, amount, discount, baseDiscount, allocations, advance, baseExchangeLoss };
}
