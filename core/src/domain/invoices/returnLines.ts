import Big from 'big.js';
import { clamp, groupBy, sortBy, sumBy } from 'es-toolkit';
import { getBatchKey, subtractBatches, takeQuantity, type BatchQuantity } from '../batches';
import { BusinessRuleError } from '../errors';
import {
  formatQuantity,
  parseDecimalText,
  parseQuantity,
  prorate,
  roundToInteger,
  toBaseUnits,
  toMajorUnits,
  type CurrencyScale,
} from '../values';
import type { Invoice, InvoiceLine } from './invoice';

export type LineUnit = Pick<InvoiceLine, 'unitId' | 'unitName' | 'unitFactor'>;
type AmountKey = 'net' | 'vat' | 'baseNet' | 'baseVat' | 'baseCost';

/** A line of a sale or purchase, with the lines that have returned parts of it. */
export interface SourceLine {
  line: InvoiceLine;
  returnedLines: InvoiceLine[];
}

export interface ReturnLineRequest {
  sourceLineIndex: number;
  quantity: string;
  unit: LineUnit;
  baseUnitName: string;
  /** The batch that is returned first, when the line moved several. */
  batchKey: string | null;
  /** The path of the quantity's input field. */
  field: string;
}

/** A returned quantity as the form holds it. */
export interface ReturnQuantity {
  quantity: string;
  /** By default `quantity` is in the unit of the invoice's line. */
  usesBaseUnit: boolean;
}

export function listSourceLines(
  source: Pick<Invoice, 'lines'>,
  returns: readonly Pick<Invoice, 'lines'>[],
): SourceLine[] {
  const returnedLinesByIndex = groupBy(
    returns.flatMap(({ lines }) => lines),
    (line) => String(line.sourceLineIndex),
  );
  return source.lines.map((line, index) => ({ line, returnedLines: returnedLinesByIndex[index] ?? [] }));
}

/** Includes `bonusQuantity`, so that a return prorates the line's amounts over paid and free units alike. */
export function getLineThousandths({ quantity, bonusQuantity = '0', unitFactor }: InvoiceLine): number {
  return parseQuantity(quantity, unitFactor) + parseQuantity(bonusQuantity, unitFactor);
}

/** Never negative, although two offline devices can each return the whole line. */
export function getReturnableThousandths({ line, returnedLines }: SourceLine): number {
  return Math.max(0, getLineThousandths(line) - sumBy(returnedLines, getLineThousandths));
}

/** Uses the unit of `unitFactor` if the quantity is a whole number of that unit, and otherwise the base unit. */
export function toReturnQuantity(quantityThousandths: number, unitFactor: string): ReturnQuantity {
  const baseQuantity = new Big(toBaseUnits(quantityThousandths));
  const usesBaseUnit = !baseQuantity.mod(unitFactor).eq(0);
  return { quantity: baseQuantity.div(usesBaseUnit ? 1 : unitFactor).toFixed(), usesBaseUnit };
}

/** In thousandths of the base unit, for a line of `unitFactor`. An invalid `quantity` counts as 0. */
export function parseReturnQuantity({ quantity, usesBaseUnit }: ReturnQuantity, unitFactor: string): number {
  const parsed = parseDecimalText(quantity);
  return 'value' in parsed ? roundToInteger(new Big(parsed.value).times(usesBaseUnit ? 1 : unitFactor).times(1000)) : 0;
}

/** Adds `addition`, which can be negative, and clamps to `returnableThousandths`. */
export function addReturnQuantity(
  value: ReturnQuantity,
  addition: Pick<InvoiceLine, 'quantity' | 'unitFactor'>,
  line: { unitFactor: string; returnableThousandths: number },
): ReturnQuantity {
  const { usesBaseUnit } = value;
  const addedThousandths = roundToInteger(new Big(addition.quantity).times(addition.unitFactor).times(1000));
  const thousandths = clamp(
    parseReturnQuantity(value, line.unitFactor) + addedThousandths,
    0,
    line.returnableThousandths,
  );
  if (thousandths === 0) return { quantity: '', usesBaseUnit };
  return usesBaseUnit
    ? { quantity: toBaseUnits(thousandths), usesBaseUnit }
    : toReturnQuantity(thousandths, line.unitFactor);
}

export function listReturnableBatches({ line, returnedLines }: SourceLine): BatchQuantity[] {
  const returnedBatches = returnedLines.flatMap(({ allocations }) => allocations);
  return subtractBatches(line.allocations, returnedBatches).filter((batch) => batch.quantityThousandths > 0);
}

/** The line's amounts in proportion to `quantityThousandths`. */
function calculateShares(line: InvoiceLine, quantityThousandths: number): Record<AmountKey, number> {
  const getShare = (amount: number): number => prorate(amount, quantityThousandths, getLineThousandths(line));
  // `net` is the gross share less the VAT share. Rounding both separately could refund more than was paid.
  return {
    net: getShare(line.net + line.vat) - getShare(line.vat),
    vat: getShare(line.vat),
    baseNet: getShare(line.baseNet + line.baseVat) - getShare(line.baseVat),
    baseVat: getShare(line.baseVat),
    baseCost: getShare(line.baseCost ?? 0),
  };
}

/** Like `calculateShares`, but the return that completes the line takes each amount's unreturned remainder. */
function prorateAmounts(source: SourceLine, quantityThousandths: number): Pick<InvoiceLine, AmountKey> {
  const { line, returnedLines } = source;
  const isLast = quantityThousandths === getReturnableThousandths(source);
  const shares = calculateShares(line, quantityThousandths);
  const returnedShares = returnedLines.map((returned) =>
    returned.hasOwnPrice ? calculateShares(line, getLineThousandths(returned)) : returned,
  );

  function limitShare(key: AmountKey): number {
    const remainder = Math.max(0, (line[key] ?? 0) - sumBy(returnedShares, (returned) => returned[key] ?? 0));
    return isLast ? remainder : clamp(shares[key], remainder);
  }

  return {
    net: limitShare('net'),
    vat: limitShare('vat'),
    baseNet: limitShare('baseNet'),
    baseVat: limitShare('baseVat'),
    baseCost: line.baseCost === undefined ? undefined : limitShare('baseCost'),
  };
}

/** `amount / quantity`, with enough decimals for `quantity` times the result to round to `amount`. */
export function deriveUnitPrice(amount: number, quantity: string, currency: CurrencyScale): string {
  const decimalCount = currency.decimals + new Big(quantity).toFixed(0).length;
  return new Big(toMajorUnits(amount, currency)).div(quantity).round(decimalCount).toFixed();
}

/** Throws if `quantityThousandths` exceeds the returnable quantity of `sources`. `unitName` names the base unit. */
export function checkReturnLimit(
  sources: readonly SourceLine[],
  quantityThousandths: number,
  { itemName, unitName, field }: Record<'itemName' | 'unitName' | 'field', string>,
): void {
  const returnableThousandths = sumBy(sources, getReturnableThousandths);
  if (quantityThousandths <= returnableThousandths) return;
  const returnableQuantity = formatQuantity(returnableThousandths);
  throw new BusinessRuleError('returnQuantityExceeded', { itemName, returnableQuantity, unitName }, field);
}

/** Builds the line that returns a part of `source`. Its unit price is the refund per unit, after every discount. */
export function buildReturnLine(
  source: SourceLine,
  request: ReturnLineRequest,
  { pricesIncludeVat, currency }: { pricesIncludeVat: boolean; currency: CurrencyScale },
): InvoiceLine {
  const { sourceLineIndex, quantity, unit, field } = request;
  const { itemId, itemName, taxClass, vatRate, fallbackCost, unitScale } = source.line;
  const quantityThousandths = parseQuantity(quantity, unit.unitFactor, field);
  checkReturnLimit([source], quantityThousandths, { itemName, unitName: request.baseUnitName, field });

  const amounts = prorateAmounts(source, quantityThousandths);
  const batches = sortBy(listReturnableBatches(source), [(batch) => Number(getBatchKey(batch) !== request.batchKey)]);
  return {
    ...unit,
    ...amounts,
    itemId,
    itemName,
    taxClass,
    vatRate,
    fallbackCost,
    unitScale,
    sourceLineIndex,
    quantity,
    unitPrice: deriveUnitPrice(amounts.net + (pricesIncludeVat ? amounts.vat : 0), quantity, currency),
    discount: 0,
    allocations: takeQuantity(batches, quantityThousandths),
  };
}

export function sumReturnLines(
  lines: InvoiceLine[],
): Pick<Invoice, 'lines' | 'discount' | 'net' | 'vat' | 'total' | 'baseTotal'> {
  const net = sumBy(lines, (line) => line.net);
  const vat = sumBy(lines, (line) => line.vat);
  return {
    lines,
    discount: 0,
    net,
    vat,
    total: net + vat,
    baseTotal: sumBy(lines, (line) => line.baseNet + line.baseVat),
  };
}
