import { partition } from 'es-toolkit';
import type { z } from 'zod';
import {
  buildReturnLine,
  BusinessRuleError,
  calculateRefundLimit,
  formatQuantity,
  getBatchKey,
  keepReturnAmounts,
  RETURN_TYPE_BY_SOURCE,
  settleCorrectedReturn,
  sumQuantities,
  sumReturnLines,
  toDocumentReference,
  type Currency,
  type InvoiceLine,
  type InvoiceReturnType,
  type ReturnLineRequest,
} from '../../domain';
import type { ServiceContext } from '../framework';
import { applyHistoricalRates } from './historicalRates';
import { loadInvoiceContext } from './invoiceContext';
import { followLatestSource } from './invoiceHistory';
import type { PreparedReturn, returnInputSchema } from './returnInput';
import { loadReturnSource, type ReturnSource } from './returnSource';

type ParsedReturn = z.output<typeof returnInputSchema>;

/** Refuses a return line that needed more than the batch `request.batchKey` has left on its source line. */
function checkReturnedBatch({ itemName, allocations }: InvoiceLine, request: ReturnLineRequest): void {
  const [chosen, others] = partition(allocations, (batch) => getBatchKey(batch) === request.batchKey);
  if (request.batchKey === null || others.length === 0) return;
  const returnableQuantity = formatQuantity(sumQuantities(chosen));
  const parameters = { itemName, returnableQuantity, unitName: request.baseUnitName };
  throw new BusinessRuleError('returnBatchExceeded', parameters, request.field);
}

function buildLines(
  { source, lines: sourceLines }: ReturnSource,
  input: ParsedReturn,
  currency: Currency,
): InvoiceLine[] {
  const lines: InvoiceLine[] = [];
  // `input.lines` can name a source line twice, in two units or batches. The later one counts the earlier as returned.
  const returnedLinesByIndex = sourceLines.map((sourceLine) => sourceLine.returnedLines);
  for (const [index, { sourceLineIndex, quantity, usesBaseUnit, batchKey }] of input.lines.entries()) {
    if (quantity === null || quantity === '0') continue;
    const sourceLine = sourceLines[sourceLineIndex];
    if (!sourceLine) throw new BusinessRuleError('recordNotFound', { sourceLineIndex });
    const { unitId, unitName, unitFactor } = usesBaseUnit ? sourceLine.baseUnit : sourceLine.line;
    const request = {
      sourceLineIndex,
      quantity,
      batchKey,
      unit: { unitId, unitName, unitFactor },
      baseUnitName: sourceLine.baseUnit.unitName,
      field: `lines.${index}.quantity`,
    };
    const returnedLines = returnedLinesByIndex[sourceLineIndex] ?? [];
    const pricing = { pricesIncludeVat: source.pricesIncludeVat, currency };
    const line = buildReturnLine({ ...sourceLine, returnedLines }, request, pricing);
    checkReturnedBatch(line, request);
    returnedLinesByIndex[sourceLineIndex] = [...returnedLines, line];
    lines.push(line);
  }
  return lines;
}

/** Builds a return against an invoice, in that invoice's currency and at its exchange rate. */
export async function prepareReturn(
  context: ServiceContext,
  type: InvoiceReturnType,
  input: ParsedReturn,
): Promise<PreparedReturn> {
  const returnSource = await loadReturnSource(context, input.sourceId);
  const { source, returns, debt } = returnSource;
  if (RETURN_TYPE_BY_SOURCE[source.type] !== type) throw new BusinessRuleError('recordNotFound', { id: source.id });

  const currentInvoiceContext = await loadInvoiceContext(context, {
    ...input,
    partyId: source.party?.id ?? null,
    currency: source.currency,
    warehouseId: input.warehouseId ?? returnSource.warehouseId,
    dueDate: null,
  });
  const invoiceContext = await applyHistoricalRates(context, currentInvoiceContext);
  if (invoiceContext.fields.businessDate < source.businessDate) {
    throw new BusinessRuleError('returnDateTooEarly', { invoiceDate: source.businessDate }, 'businessDate');
  }

  const original = invoiceContext.original && (await followLatestSource(context.db, invoiceContext.original, source));
  const { exchangeRate, pricesIncludeVat } = original ?? source;
  const currency = { ...invoiceContext.currency, exchangeRate };
  const getCurrency = (code: string): Currency => (code === currency.id ? currency : invoiceContext.getCurrency(code));
  const refundCurrency = getCurrency(input.refund.currency ?? currency.id);
  const lines = buildLines(returnSource, input, currency);
  const amounts = original ? keepReturnAmounts(original, lines, currency) : sumReturnLines(lines);
  if (amounts.lines.length === 0) throw new BusinessRuleError('returnQuantityRequired', {}, 'lines.0.quantity');
  const settlement = settleCorrectedReturn(
    {
      ...amounts,
      currency,
      baseCurrency: invoiceContext.baseCurrency,
      debt,
      method: input.refund.method,
      refundCurrency,
      cashLimit: calculateRefundLimit({ source, returns, openAmount: debt.amount }, refundCurrency, getCurrency),
    },
    original,
  );
  return {
    invoiceContext,
    refund: input.refund,
    fields: {
      ...invoiceContext.fields,
      ...amounts,
      ...settlement,
      currency: currency.id,
      exchangeRate,
      pricesIncludeVat,
      externalNumber: original?.externalNumber,
      source: toDocumentReference(source),
    },
  };
}
