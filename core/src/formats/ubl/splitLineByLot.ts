import Big from 'big.js';
import {
  distributeAmount,
  toReturnQuantity,
  UNTRACKED_BATCH,
  type BatchIdentity,
  type InvoiceLine,
  type Item,
} from '../../domain';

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
  /** Null when the line is no longer in the unit that was priced. */
  unitPrice: string | null;
}

/** UBL has no quantity per lot, so each lot is a line. A lot that fills no whole number of cartons is in base units. */
export function splitLineByLot(line: InvoiceLine, { units }: Pick<Item, 'units'>): LotLine[] {
  const [baseUnit] = units;
  const barcode = units.find(({ id }) => id === line.unitId)?.barcodes[0];
  const wholeLine = { ...line, ...(line.allocations[0] ?? UNTRACKED_BATCH), baseUnitName: baseUnit.name, barcode };
  if (line.allocations.length <= 1) return [wholeLine];

  const baseUnitFields = { unitName: baseUnit.name, unitFactor: '1', unitPrice: null, barcode: baseUnit.barcodes[0] };
  const nets = distributeAmount(
    line.net,
    line.allocations.map((batch) => batch.quantityThousandths),
  );
  return line.allocations.map((batch, index) => {
    const { quantity, usesBaseUnit } = toReturnQuantity(batch.quantityThousandths, line.unitFactor);
    const changesUnit = usesBaseUnit && !new Big(line.unitFactor).eq(1);
    return { ...wholeLine, ...batch, ...(changesUnit && baseUnitFields), quantity, net: nets[index] ?? 0 };
  });
}
