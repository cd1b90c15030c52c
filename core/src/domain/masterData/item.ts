import { z } from 'zod';
import { BusinessRuleError } from '../errors';
import {
  counterSchema,
  currencyCodeSchema,
  enteredCostSchema,
  idSchema,
  priceSchema,
  rateSchema,
  thousandthsSchema,
} from '../values';
import { recordHeaderSchema } from './recordHeader';

export const taxClassSchema = z.enum(['standard', 'zeroRated', 'exempt']);
export type TaxClass = z.infer<typeof taxClassSchema>;

export const priceTierSchema = z.enum(['retail', 'wholesale']);
export type PriceTier = z.infer<typeof priceTierSchema>;

export const BASE_UNIT_ID = 'base';

/**
 * How many base units the unit with which an item was created holds. It is absent, which means 1, until the item gains a
 * smaller unit. A stored quantity has the scale that the item had then.
 */
export const unitScaleSchema = counterSchema.min(1).optional();

const itemUnitSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Base units in one of this unit. */
  factor: rateSchema,
  /** A null price is derived by `getListPrice`. */
  retailPrice: priceSchema.nullable(),
  wholesalePrice: priceSchema.nullable(),
  barcodes: z.array(z.string()),
});
export type ItemUnit = z.infer<typeof itemUnitSchema>;

export const itemSchema = recordHeaderSchema.extend({
  kind: z.literal('item'),
  name: z.string(),
  groupId: idSchema.nullable(),
  /** The first unit is the base unit. */
  units: z.tuple([itemUnitSchema], itemUnitSchema),
  unitScale: unitScaleSchema,
  /** The `hlc` of the `unitConversion` that set `unitScale`. */
  unitConversionHlc: counterSchema.optional(),
  priceCurrency: currencyCodeSchema,
  taxClass: taxClassSchema,
  /** Entered cost of one base unit in the base currency. It applies until the item has an average cost. */
  cost: enteredCostSchema,
  minimumStockThousandths: thousandthsSchema,
  isService: z.boolean(),
  isActive: z.boolean(),
});
export type Item = z.infer<typeof itemSchema>;

export const itemGroupSchema = recordHeaderSchema.extend({ kind: z.literal('itemGroup'), name: z.string() });
export type ItemGroup = z.infer<typeof itemGroupSchema>;

export function getItemUnit(item: Pick<Item, 'units'>, unitId: string): ItemUnit {
  const unit = item.units.find((candidate) => candidate.id === unitId);
  if (!unit) throw new BusinessRuleError('recordNotFound', { id: unitId });
  return unit;
}
