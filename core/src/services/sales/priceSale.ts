import type { z } from 'zod';
import {
  buildInvoiceAmounts,
  BusinessRuleError,
  convertPrice,
  getItemUnit,
  getSellingPrice,
  getVatRate,
  parseQuantity,
  toStoredCost,
  type BatchIdentity,
  type Invoice,
  type InvoiceAmounts,
  type PriceTier,
  type ResolvedLine,
} from '../../domain';
import { applyHistoricalRates, loadInvoiceContext, loadInvoiceItems, type InvoiceContext } from '../invoices';
import { followItemMerges, type ServiceContext } from '../framework';
import type { quoteInputSchema } from './saleInput';

export interface SaleLine extends ResolvedLine {
  quantityThousandths: number;
  listPrice: string;
  /** The prices at which the converted quote offers this item and unit, in the sale's currency. */
  quotedPrices: string[];
  chosenBatch?: BatchIdentity | null;
}

export interface PricedSale {
  invoiceContext: InvoiceContext;
  priceTier: PriceTier;
  lines: SaleLine[];
  /** The `allocations` of its lines are empty until `allocateSaleLines` has run. */
  amounts: InvoiceAmounts;
}

/**
 * Prices a sale or a quote. A line without a price takes its price in `quote`, or else the list price. In a correction,
 * `quote` is the original, whose prices were approved as a quote's were.
 */
export async function priceSale(
  context: ServiceContext,
  input: z.output<typeof quoteInputSchema>,
  quote: Invoice | null,
): Promise<PricedSale> {
  const currentInvoiceContext = await loadInvoiceContext(context, input);
  const invoiceContext = await applyHistoricalRates(context, currentInvoiceContext);
  // List prices use the current rates, as the cart does.
  const { settings, currency, baseCurrency, getCurrency } = currentInvoiceContext;
  const priceTier = input.priceTier ?? invoiceContext.party?.priceTier ?? 'retail';
  const keptLines = await followItemMerges(context.db, input.lines);
  const getItem = await loadInvoiceItems(context, invoiceContext, [...input.lines, ...keptLines]);
  const quoteCurrency = quote ? getCurrency(quote.currency) : currency;

  const lines = keptLines.map((line, index): SaleLine => {
    const item = getItem(line.itemId);
    if (item.isDeleted || !item.isActive) throw new BusinessRuleError('itemNotForSale', { itemName: item.name });
    const unit = getItemUnit(item, line.unitId);
    // The cart of an item that was merged away while it was open shows that item's price.
    const { itemId: pricedItemId, unitId: pricedUnitId } = input.lines[index] ?? line;
    const pricedItem = getItem(pricedItemId);
    const listPrice = getSellingPrice(pricedItem, getItemUnit(pricedItem, pricedUnitId), {
      priceTier,
      currency,
      getCurrency,
    });
    const quotedPrices = (quote?.lines ?? [])
      .filter((quoted) => quoted.itemId === item.id && quoted.unitFactor === unit.factor)
      .map((quoted) => convertPrice(quoted.unitPrice, quoteCurrency, currency));
    return {
      ...line,
      item,
      unit,
      quantityThousandths: parseQuantity(line.quantity, unit.factor, `lines.${index}.quantity`),
      listPrice,
      quotedPrices,
      unitPrice: line.unitPrice ?? quotedPrices[0] ?? listPrice,
      vatRate: getVatRate(item.taxClass, settings.vatRate),
      fallbackCost: toStoredCost(item.cost, baseCurrency),
      allocations: [],
    };
  });

  const { pricesIncludeVat } = settings;
  const amounts = buildInvoiceAmounts({
    lines,
    discount: input.discount,
    pricesIncludeVat,
    currency: invoiceContext.currency,
    baseCurrency,
  });
  if (input.expectedTotal !== undefined && amounts.total !== input.expectedTotal)
    throw new BusinessRuleError('saleAmountsChanged');
  return { invoiceContext, priceTier, lines, amounts };
}
