import { sortBy } from 'es-toolkit';
import { getBatchKey, isTrackedBatch, listMatchingBatches, type BatchIdentity } from '../batches';
import {
  buildReturnLine,
  checkReturnLimit,
  deriveUnitPrice,
  getLineThousandths,
  getReturnableThousandths,
  listReturnableBatches,
  toReturnQuantity,
  type InvoiceLine,
  type LineUnit,
  type SourceLine,
} from '../invoices';
import { distributeAmount, type CurrencyScale } from '../values';

type PurchaseLine = SourceLine & { baseUnit: LineUnit };

interface CreditedLine {
  /** The line as priced on the credit note. */
  line: InvoiceLine;
  /** An empty `lotNumber` or a null `expiryDate` matches any batch. */
  batch: BatchIdentity;
  /** The path of the quantity's input field. */
  field: string;
}

interface Pricing {
  pricesIncludeVat: boolean;
  currency: CurrencyScale;
}

function findBatchKey(source: SourceLine, creditedBatch: BatchIdentity): string | null {
  const batches = listReturnableBatches(source);
  const [batch] = isTrackedBatch(creditedBatch) ? listMatchingBatches(batches, creditedBatch) : batches;
  return batch ? getBatchKey(batch) : null;
}

/** Copies `purchaseLines`, with each of `returnLines` added to the `returnedLines` of its source. */
export function addReturnedLines(
  purchaseLines: readonly PurchaseLine[],
  returnLines: readonly InvoiceLine[],
): PurchaseLine[] {
  return purchaseLines.map((source, index) => {
    const addedLines = returnLines.filter(({ sourceLineIndex }) => sourceLineIndex === index);
    return addedLines.length === 0 ? source : { ...source, returnedLines: [...source.returnedLines, ...addedLines] };
  });
}

/** Builds the return lines for a credited line, at the purchase's amounts. Empty if the purchase lacks the item. */
export function matchCreditedLine(
  purchaseLines: readonly PurchaseLine[],
  { line, batch, field }: CreditedLine,
  pricing: Pricing,
): InvoiceLine[] {
  const candidates = [...purchaseLines.entries()]
    .filter(([, source]) => source.line.itemId === line.itemId)
    .map(([sourceLineIndex, source]) => ({ sourceLineIndex, source, batchKey: findBatchKey(source, batch) }));
  const baseUnit = candidates[0]?.source.baseUnit;
  if (!baseUnit) return [];

  const { itemName, unitId, unitName, unitFactor } = line;
  let remainingThousandths = getLineThousandths(line);
  const sources = candidates.map(({ source }) => source);
  checkReturnLimit(sources, remainingThousandths, { itemName, unitName: baseUnit.unitName, field });

  const returnLines: InvoiceLine[] = [];
  for (const { source, ...request } of sortBy(candidates, [({ batchKey }) => Number(batchKey === null)])) {
    const quantityThousandths = Math.min(remainingThousandths, getReturnableThousandths(source));
    if (quantityThousandths === 0) continue;
    const { quantity, usesBaseUnit } = toReturnQuantity(quantityThousandths, unitFactor);
    const unit = usesBaseUnit ? baseUnit : { unitId, unitName, unitFactor };
    const returnLine = buildReturnLine(
      source,
      { ...request, quantity, unit, baseUnitName: baseUnit.unitName, field },
      pricing,
    );
    returnLines.push(returnLine);
    remainingThousandths -= quantityThousandths;
  }
  return returnLines;
}

/** Distributes the supplier's amounts of `creditedLine` over `returnLines`, which keep their purchase cost. */
export function applyCreditedAmounts(
  returnLines: readonly InvoiceLine[],
  creditedLine: InvoiceLine,
  { pricesIncludeVat, currency }: Pricing,
): InvoiceLine[] {
  const weights = returnLines.map(getLineThousandths);
  return returnLines.map((line, index) => {
    const getShare = (amount: number): number => distributeAmount(amount, weights)[index] ?? 0;
    const [net, vat] = [getShare(creditedLine.net), getShare(creditedLine.vat)];
    return {
      ...line,
      hasOwnPrice: true,
      vatRate: creditedLine.vatRate,
      unitPrice: deriveUnitPrice(net + (pricesIncludeVat ? vat : 0), line.quantity, currency),
      net,
      vat,
      baseNet: getShare(creditedLine.baseNet),
      baseVat: getShare(creditedLine.baseVat),
    };
  });
}
