import Big from 'big.js';
import {
  distributeAmount,
  toBaseUnits,
  toReturnQuantity,
  UNTRACKED_BATCH,
  type BatchIdentity,
  type InvoiceLine,
  type Item,
} from '../../domain';
import { rescaleFactor } from '../../domain/items';

/** The names of the `AdditionalItemProperty` elements that carry a unit which has no standard code. */
export const UNIT_PROPERTIES = {
  unitName: 'UnitName',
  unitFactor: 'UnitFactor',
  baseUnitName: 'BaseUnitName',
} as const;

export interface LotLine
  extends
    BatchIdentity,
    Pick<InvoiceLine, 'itemId' | 'itemName' | 'unitName' | 'unitFactor' | 'quantity' | 'net' | 'taxClass' | 'vatRate'> {
  baseUnitName: string;
  barcode: string | undefined;
  /** Null if the line was converted to the base unit, since the invoice has no price for that unit. */
  unitPrice: string | null;
}

/**
 * Returns one line for each allocation, since UBL has no quantity per lot. If an allocation is not a whole number of
 * the line's unit, all the lines are in the base unit.
 */
export function splitLineByLot(line: InvoiceLine, { units, unitScale }: Pick<Item, 'units' | 'unitScale'>): LotLine[] {
  // The item can have gained a smaller base unit since the invoice.
  const baseFactor = rescaleFactor('1', line.unitScale, unitScale);
  const baseUnit = units.find(({ factor }) => factor === baseFactor) ?? units[0];
  const barcode = units.find(({ id }) => id === line.unitId)?.barcodes[0];
  const wholeLine = { ...line, ...(line.allocations[0] ?? UNTRACKED_BATCH), baseUnitName: baseUnit.name, barcode };
  if (line.allocations.length <= 1) return [wholeLine];

  const baseUnitFields = { unitName: baseUnit.name, unitFactor: '1', unitPrice: null, barcode: baseUnit.barcodes[0] };
  const nets = distributeAmount(
    line.net,
    line.allocations.map((batch) => batch.quantityThousandths),
  );
  const usesBaseUnit =
    line.unitFactor !== '1' &&
    line.allocations.some((batch) => toReturnQuantity(batch.quantityThousandths, line.unitFactor).usesBaseUnit);
  const lotLine = usesBaseUnit ? { ...wholeLine, ...baseUnitFields } : wholeLine;
  return line.allocations.map((batch, index) => ({
    ...lotLine,
    ...batch,
    quantity: new Big(toBaseUnits(batch.quantityThousandths)).div(lotLine.unitFactor).toFixed(),
    net: nets[index] ?? 0,
  }));
}
