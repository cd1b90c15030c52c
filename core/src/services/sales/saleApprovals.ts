import Big from 'big.js';
import { sumBy, uniq } from 'es-toolkit';
import {
  convertAmount,
  formatAmount,
  formatPrice,
  hasPermission,
  parseQuantity,
  sumQuantities,
  type Currency,
  type ErrorCode,
  type Invoice,
  type RefusalFigure,
} from '../../domain';
import {
  calculateGrossAmount,
  exceedsDiscountLimit,
  isDiscountQuoted,
  isWeightRoundingDifference,
} from '../../domain/sales';
import { buildAmountFigure, requireApproval, type CommandContext } from '../framework';
import type { InvoiceContext } from '../invoices';
import { getSubledgerBalances } from '../ledger';
import { sumUnclearedCheques } from '../money';
import type { PricedSale, SaleLine } from './priceSale';

/** Requires one approval that names the items of `lines`. Does nothing if `lines` is empty. */
export function requireLineApproval(
  context: CommandContext,
  code: ErrorCode,
  lines: readonly SaleLine[],
  figures: RefusalFigure[],
): void {
  if (lines.length === 0) return;
  requireApproval(context, code, { itemNames: uniq(lines.map((line) => line.item.name)).join(' · ') }, figures);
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

function buildPriceFigure({ item, unit, listPrice, unitPrice }: SaleLine, currency: Currency): RefusalFigure {
  return {
    label: 'price',
    name: item.name,
    before: formatPrice(listPrice, currency),
    value: formatPrice(unitPrice, currency),
    unitName: unit.name,
    currency: currency.id,
  };
}

/** Each discounted line's amount, and the sum of all lines, before and after the discounts. */
function listDiscountFigures({ lines, discount }: PricedSale['amounts'], currency: Currency): RefusalFigure[] {
  const grossAmount = sumBy(lines, (line) => calculateGrossAmount(line, currency));
  const lineFigures = lines
    .filter((line) => line.discount > 0)
    .map((line) => {
      const before = calculateGrossAmount(line, currency);
      return buildAmountFigure('amount', currency, { name: line.itemName, before, value: before - line.discount });
    });
  const value = grossAmount - discount - sumBy(lines, (line) => line.discount);
  return [...lineFigures, buildAmountFigure('subtotal', currency, { before: grossAmount, value })];
}

/** Prices and discounts beyond the user's permissions need approval. The ones in `quote` were approved with it. */
export function requirePricingApproval(
  context: CommandContext,
  { invoiceContext, lines, amounts }: PricedSale,
  quote: Invoice | null,
): void {
  const { user } = context;
  const { currency } = invoiceContext;
  if (!hasPermission(user, 'sales.changePrice')) {
    const overriddenLines = listOverriddenLines(lines, quote);
    const figures = overriddenLines.map((line) => buildPriceFigure(line, currency));
    requireLineApproval(context, 'priceOverridden', overriddenLines, figures);
  }
  if (quote && isDiscountQuoted(amounts, quote)) return;
  const { maxDiscountPercent } = user;
  if (exceedsDiscountLimit(amounts, currency, maxDiscountPercent))
    requireApproval(context, 'discountAboveLimit', { maxDiscountPercent }, listDiscountFigures(amounts, currency));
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
  ];
  const before = sumBy(debts, (entry) => convertAmount(entry.amount, getCurrency(entry.currency), limitCurrency));
  const debt = before + sumBy(credits, ({ amount }) => convertAmount(amount, getCurrency(currency.id), limitCurrency));
  if (debt <= party.creditLimit) return;
  const parameters = {
    partyName: party.name,
    currency: limitCurrency.id,
    debt: formatAmount(debt, limitCurrency),
    creditLimit: formatAmount(party.creditLimit, limitCurrency),
  };
  requireApproval(context, 'creditLimitExceeded', parameters, [
    buildAmountFigure('debt', limitCurrency, { name: party.name, before, value: debt }),
  ]);
}
