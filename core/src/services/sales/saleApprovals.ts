import Big from 'big.js';
import { sumBy, uniq } from 'es-toolkit';
import { convertAmount, formatAmount, hasPermission, type ErrorCode, type Invoice } from '../../domain';
import { exceedsDiscountLimit, isDiscountQuoted } from '../../domain/sales';
import type { InvoiceTerms } from '../invoices';
import { getSubledgerBalances, requireApproval, type CommandContext } from '../shared';
import type { PricedSale, SaleLine } from './priceSale';

/** Needs one approval that names the items of `lines`, unless there are none. */
export function requireLineApproval(context: CommandContext, code: ErrorCode, lines: readonly SaleLine[]): void {
  if (lines.length === 0) return;
  requireApproval(context, code, { itemNames: uniq(lines.map((line) => line.item.name)).join(' · ') });
}

function isPriceOverridden({ unitPrice, listPrice, quotedPrices }: SaleLine): boolean {
  return ![listPrice, ...quotedPrices].some((price) => new Big(price).eq(unitPrice));
}

/** Prices and discounts beyond the user's permissions need approval. Those of `quote` were checked when it was posted. */
export function requirePricingApproval(
  context: CommandContext,
  { terms, lines, amounts }: PricedSale,
  quote: Invoice | null,
): void {
  const { user } = context;
  if (!hasPermission(user, 'sales.changePrice'))
    requireLineApproval(context, 'priceOverridden', lines.filter(isPriceOverridden));
  if (quote && isDiscountQuoted(amounts, quote)) return;
  if (exceedsDiscountLimit(amounts, terms.currency, user.maxDiscountPercent))
    requireApproval(context, 'discountAboveLimit', { maxDiscountPercent: user.maxDiscountPercent });
}

/** Compares the limit with the customer's debt in every currency, converted at the current rates. */
export async function requireCreditApproval(
  context: CommandContext,
  { party, currency, getCurrency }: InvoiceTerms,
  credits: Invoice['credits'],
): Promise<void> {
  if (credits.length === 0 || !party || party.creditLimit === null) return;
  const limitCurrency = getCurrency(party.currency);
  const debts = [
    ...(await getSubledgerBalances(context.db, ['receivable'], party.id)),
    ...credits.map(({ amount }) => ({ amount, currency: currency.id })),
  ];
  const debt = sumBy(debts, (entry) => convertAmount(entry.amount, getCurrency(entry.currency), limitCurrency));
  if (debt <= party.creditLimit) return;
  requireApproval(context, 'creditLimitExceeded', {
    partyName: party.name,
    debt: formatAmount(debt, limitCurrency),
    creditLimit: formatAmount(party.creditLimit, limitCurrency),
  });
}
