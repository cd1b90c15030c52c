import Big from 'big.js';
import { sumBy, uniq } from 'es-toolkit';
import {
  convertAmount,
  formatAmount,
  hasPermission,
  parseQuantity,
  sumQuantities,
  type ErrorCode,
  type Invoice,
} from '../../domain';
import { exceedsDiscountLimit, isDiscountQuoted, isWeightRoundingDifference } from '../../domain/sales';
import { requireApproval, type CommandContext } from '../framework';
import type { InvoiceContext } from '../invoices';
import { getSubledgerBalances } from '../ledger';
import { sumUnclearedCheques } from '../money';
import type { PricedSale, SaleLine } from './priceSale';

/** Requires one approval that names the items of `lines`. Does nothing if `lines` is empty. */
export function requireLineApproval(context: CommandContext, code: ErrorCode, lines: readonly SaleLine[]): void {
  if (lines.length === 0) return;
  requireApproval(context, code, { itemNames: uniq(lines.map((line) => line.item.name)).join(' · ') });
}

/** The lines whose `unitPrice` is neither the list price nor, up to the item's quoted quantity, a quoted price. */
function listOverriddenLines(lines: readonly SaleLine[], quote: Invoice | null): SaleLine[] {
  return lines.filter(({ item, quantity, unitPrice, listPrice, quotedPrices }) => {
    const price = new Big(unitPrice);
    if (price.eq(listPrice) || isWeightRoundingDifference({ quantity, unitPrice, listPrice })) return false;
    if (!quote || !quotedPrices.some((quotedPrice) => price.eq(quotedPrice))) return true;
    const quotedLines = quote.lines.filter((line) => line.itemId === item.id);
    const quotedThousandths = sumBy(quotedLines, (line) => parseQuantity(line.quantity, line.unitFactor));
    return sumQuantities(lines.filter((line) => line.item.id === item.id)) > quotedThousandths;
  });
}

/** Prices and discounts beyond the user's permissions need approval. The ones in `quote` were approved with it. */
export function requirePricingApproval(
  context: CommandContext,
  { invoiceContext, lines, amounts }: PricedSale,
  quote: Invoice | null,
): void {
  const { user } = context;
  if (!hasPermission(user, 'sales.changePrice'))
    requireLineApproval(context, 'priceOverridden', listOverriddenLines(lines, quote));
  if (quote && isDiscountQuoted(amounts, quote)) return;
  if (exceedsDiscountLimit(amounts, invoiceContext.currency, user.maxDiscountPercent))
    requireApproval(context, 'discountAboveLimit', { maxDiscountPercent: user.maxDiscountPercent });
}

/**
 * Compares the limit with the customer's debt and uncleared cheques in every currency, converted at the current rates.
 */
export async function requireCreditApproval(
  context: CommandContext,
  { party, currency, getCurrency, original }: InvoiceContext,
  credits: Invoice['credits'],
): Promise<void> {
  if (credits.length === 0 || !party || party.creditLimit === null) return;
  const sumCredits = (entries: Invoice['credits']): number => sumBy(entries, ({ baseAmount }) => baseAmount);
  if (original?.party?.id === party.id && sumCredits(credits) <= sumCredits(original.credits)) return;
  const limitCurrency = getCurrency(party.currency);
  const debts = [
    ...(await getSubledgerBalances(context.db, ['receivable'], party.id)),
    ...(await sumUnclearedCheques(context, party.id)),
    ...credits.map(({ amount }) => ({ amount, currency: currency.id })),
  ];
  const debt = sumBy(debts, (entry) => convertAmount(entry.amount, getCurrency(entry.currency), limitCurrency));
  if (debt <= party.creditLimit) return;
  requireApproval(context, 'creditLimitExceeded', {
    partyName: party.name,
    currency: limitCurrency.id,
    debt: formatAmount(debt, limitCurrency),
    creditLimit: formatAmount(party.creditLimit, limitCurrency),
  });
}
