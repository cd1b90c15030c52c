import type { z } from 'zod';
import type { Db } from '../../database';
import {
  ALL_DATES,
  allocateBatches,
  buildInvoiceAmounts,
  calculateCost,
  getBatchKey,
  getItemUnit,
  getLineThousandths,
  getVatRate,
  isTrackedBatch,
  matchInvoiceLines,
  parseAmount,
  parseQuantity,
  parseStoredCost,
  settleCorrectedReturn,
  subtractBatches,
  sumQuantities,
  toStoredCost,
  type ExchangeRate,
  type InvoiceLine,
  type InvoiceReturnType,
  type ResolvedLine,
} from '../../domain';
import { loadBatchesByItem } from '../batches';
import { followItemMerges, type ServiceContext } from '../framework';
import { loadAverageCosts } from '../items';
import { applyHistoricalRates } from './historicalRates';
import { loadInvoiceContext, loadInvoiceItems, type InvoiceContext } from './invoiceContext';
import type { PreparedReturn, unlinkedReturnInputSchema } from './returnInput';

/** True if a correction's `line` returns what `originalLine` did. A rebate has no `allocations`, and stays one. */
function keepsGoods(originalLine: InvoiceLine, line: InvoiceLine): boolean {
  if (originalLine.allocations.length === 0) return true;
  const chosenBatch = line.allocations.find(isTrackedBatch);
  const isSameBatch =
    !chosenBatch || originalLine.allocations.every((batch) => getBatchKey(batch) === getBatchKey(chosenBatch));
  return isSameBatch && getLineThousandths(originalLine) === getLineThousandths(line);
}

/**
 * Sets the `allocations` of a supplier return's lines, nearest expiry first, and their `baseCost` at the average cost.
 */
async function allocateReturnLines(
  db: Db,
  lines: InvoiceLine[],
  { fields: { warehouseId }, original }: InvoiceContext,
): Promise<InvoiceLine[]> {
  const originalLines = original?.warehouseId === warehouseId ? original.lines : [];
  const originalIndexes = matchInvoiceLines(lines, originalLines);
  const itemIds = lines.map((line) => line.itemId);
  const remainingBatchesByItem = await loadBatchesByItem(db, warehouseId, itemIds);
  const averageCostByItem = await loadAverageCosts(db, itemIds);

  const allocatedLines: InvoiceLine[] = [];
  for (const [index, { fallbackCost = '0', ...line }] of lines.entries()) {
    const batches = remainingBatchesByItem.get(line.itemId) ?? [];
    const originalLine = originalLines[originalIndexes[index] ?? -1];
    if (originalLine && keepsGoods(originalLine, line)) {
      remainingBatchesByItem.set(line.itemId, subtractBatches(batches, originalLine.allocations));
      allocatedLines.push({ ...line, allocations: originalLine.allocations, baseCost: originalLine.baseCost });
      continue;
    }
    const quantityThousandths = sumQuantities(line.allocations);
    const chosenBatch = line.allocations.find(isTrackedBatch);
    // No batch is expired on `ALL_DATES.from`, so expired batches are taken first instead of skipped.
    const { allocations } = allocateBatches(batches, { quantityThousandths, saleDate: ALL_DATES.from, chosenBatch });
    remainingBatchesByItem.set(line.itemId, subtractBatches(batches, allocations));
    const unitCost = averageCostByItem.get(line.itemId) ?? parseStoredCost(fallbackCost);
    allocatedLines.push({ ...line, allocations, baseCost: calculateCost(unitCost, quantityThousandths) });
  }
  return allocatedLines;
}

/** Builds a return without an invoice, at the entered prices. Its exchange rate defaults to that of its date. */
export async function prepareUnlinkedReturn(
  context: ServiceContext,
  type: InvoiceReturnType,
  input: z.output<typeof unlinkedReturnInputSchema> & { exchangeRate?: ExchangeRate | null },
): Promise<PreparedReturn> {
  const invoiceContext = await applyHistoricalRates(
    context,
    await loadInvoiceContext(context, { ...input, dueDate: null }),
  );
  const { settings, baseCurrency } = invoiceContext;
  const exchangeRate = invoiceContext.currency.id === baseCurrency.id ? null : input.exchangeRate;
  const currency = exchangeRate ? { ...invoiceContext.currency, exchangeRate } : invoiceContext.currency;
  const keptLines = await followItemMerges(context.db, input.lines);
  const getItem = await loadInvoiceItems(context, invoiceContext, keptLines);
  const isSaleReturn = type === 'saleReturn';
  const resolvedLines = keptLines.map((line, index): ResolvedLine => {
    const { itemId, unitId, quantity, unitPrice, discount, vatRate, ...batch } = line;
    const item = getItem(itemId);
    const unit = getItemUnit(item, unitId);
    const quantityThousandths = parseQuantity(quantity, unit.factor, `lines.${index}.quantity`);
    return {
      item,
      unit,
      quantity,
      unitPrice,
      discount,
      vatRate: isSaleReturn || vatRate === null ? getVatRate(item.taxClass, settings.vatRate) : vatRate,
      fallbackCost: toStoredCost(item.cost, baseCurrency),
      allocations: item.isService ? [] : [{ ...batch, quantityThousandths }],
    };
  });

  const pricesIncludeVat = isSaleReturn ? settings.pricesIncludeVat : input.pricesIncludeVat;
  const externalNumber = isSaleReturn ? undefined : input.externalNumber || undefined;
  const freight = isSaleReturn || input.freight === null ? undefined : parseAmount(input.freight, currency, 'freight');
  const amounts = buildInvoiceAmounts({
    lines: resolvedLines,
    discount: input.discount,
    freight,
    pricesIncludeVat,
    currency,
    baseCurrency,
  });
  const lines = isSaleReturn ? amounts.lines : await allocateReturnLines(context.db, amounts.lines, invoiceContext);
  const { refund } = input;
  const refundCurrency =
    refund.currency && refund.currency !== currency.id ? invoiceContext.getCurrency(refund.currency) : currency;
  const original = invoiceContext.original?.party?.id === invoiceContext.party?.id ? invoiceContext.original : null;
  const settlement = settleCorrectedReturn(
    { ...amounts, currency, baseCurrency, method: refund.method, refundCurrency },
    original,
  );
  return {
    invoiceContext,
    refund,
    fields: { ...invoiceContext.fields, ...amounts, ...settlement, lines, externalNumber },
  };
}
