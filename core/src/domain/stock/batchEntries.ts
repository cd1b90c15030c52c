import Big from 'big.js';
import { sum, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { expiryDateField, lotNumberField, type BatchQuantity } from '../batches';
import { splitQuantity } from '../items';
import { BASE_UNIT_ID, getItemUnit, type Item } from '../masterData';
import {
  allowBlank,
  decimalField,
  idSchema,
  parseDecimalText,
  parseQuantity,
  roundToInteger,
  toBaseUnits,
} from '../values';

/** One batch as typed, in any mix of the item's units. A blank quantity is zero. */
export const batchEntryField = z.object({
  lotNumber: lotNumberField,
  expiryDate: expiryDateField,
  quantities: z.array(z.object({ unitId: idSchema.default(BASE_UNIT_ID), quantity: allowBlank(decimalField) })),
});
export type BatchEntry = z.input<typeof batchEntryField>;

export function getBatchQuantityPath(
  batchIndex: number,
  unitIndex = 0,
): `batches.${number}.quantities.${number}.quantity` {
  return `batches.${batchIndex}.quantities.${unitIndex}.quantity`;
}

/** Converts the `batches` field of a form to base units. The result has one batch for each entry. */
export function parseBatchEntries(item: Item, entries: readonly z.output<typeof batchEntryField>[]): BatchQuantity[] {
  return entries.map(({ lotNumber, expiryDate, quantities }, batchIndex) => {
    const unitQuantities = quantities.map(({ unitId, quantity }, unitIndex) =>
      parseQuantity(quantity ?? '0', getItemUnit(item, unitId).factor, getBatchQuantityPath(batchIndex, unitIndex)),
    );
    return { lotNumber, expiryDate, quantityThousandths: sum(unitQuantities) };
  });
}

/** The total of unvalidated `quantities`, in thousandths of the base unit. An invalid quantity counts as zero. */
export function previewEntryQuantity(item: Item, quantities: BatchEntry['quantities']): number {
  return sumBy(quantities, ({ unitId = BASE_UNIT_ID, quantity }) => {
    const parsed = parseDecimalText(quantity ?? '');
    return 'value' in parsed
      ? roundToInteger(new Big(parsed.value).times(getItemUnit(item, unitId).factor).times(1000))
      : 0;
  });
}

/** The form value of a batch: one quantity for each unit, filled from the largest. A negative batch is blank. */
export function buildBatchEntry(item: Pick<Item, 'units'>, batch: BatchQuantity): BatchEntry {
  const parts = batch.quantityThousandths > 0 ? splitQuantity(item, batch.quantityThousandths) : [];
  const quantityByUnit = new Map(parts.map((part) => [part.unitId, toBaseUnits(part.quantityThousandths)]));
  return {
    lotNumber: batch.lotNumber,
    expiryDate: batch.expiryDate,
    quantities: item.units.map(({ id }) => ({ unitId: id, quantity: quantityByUnit.get(id) ?? '' })),
  };
}
