import { z } from 'zod';
import { decimalSchema } from './fields';

// Every number in a document or an item has one of these schemas, which declares whether it is a cost.

/** `redactedValue` replaces a cost for a user without `costs.view`. */
type NumberMetadata = { isCost: false } | { isCost: true; redactedValue: number | string | null };

export const numberRegistry = z.registry<NumberMetadata>();

/** Money in minor units. */
export const amountSchema = z.int().register(numberRegistry, { isCost: false });

/** The price of one unit, in major units. */
export const priceSchema = decimalSchema.clone().register(numberRegistry, { isCost: false });

/** A quantity in the unit that is stored with it. */
export const quantitySchema = decimalSchema.clone().register(numberRegistry, { isCost: false });

/** A quantity in thousandths of the item's base unit. */
export const thousandthsSchema = z.int().register(numberRegistry, { isCost: false });

/** A percentage, a unit factor, or one side of an exchange rate. */
export const rateSchema = decimalSchema.clone().register(numberRegistry, { isCost: false });

/** A count, an index, a version or a logical clock. */
export const counterSchema = z.int().register(numberRegistry, { isCost: false });

/** A UTC instant in milliseconds. */
export const timestampSchema = z.int().register(numberRegistry, { isCost: false });

/** The cost of a quantity of goods, or a profit on it, in minor units. */
export const costAmountSchema = z.int().register(numberRegistry, { isCost: true, redactedValue: 0 });

/** The cost of one base unit in minor units of the base currency, with up to three decimals. */
export const unitCostSchema = decimalSchema.clone().register(numberRegistry, { isCost: true, redactedValue: '0' });

/** A cost as the user entered it, in major units. Null if they entered none. */
export const enteredCostSchema = decimalSchema
  .nullable()
  .register(numberRegistry, { isCost: true, redactedValue: null });
