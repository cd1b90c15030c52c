import Big from 'big.js';
import { BusinessRuleError } from '../errors';
import { prorate } from './arithmetic';
import { formatDecimal } from './decimalText';

const MAX_QUANTITY_THOUSANDTHS = 10 ** 12;

/** Converts a quantity of a unit that holds `unitFactor` base units, refusing one that would need rounding. */
export function parseQuantity(quantity: string, unitFactor = '1', field?: string): number {
  const thousandths = new Big(quantity).times(unitFactor).times(1000);
  if (thousandths.gt(MAX_QUANTITY_THOUSANDTHS)) throw new BusinessRuleError('quantityTooLarge', {}, field);
  if (!thousandths.round().eq(thousandths)) throw new BusinessRuleError('quantityTooPrecise', {}, field);
  return thousandths.toNumber();
}

/** Converts a quantity between two values of an item's `unitScale`. */
export function rescaleQuantity(quantityThousandths: number, sourceScale = 1, targetScale = 1): number {
  return sourceScale === targetScale ? quantityThousandths : prorate(quantityThousandths, targetScale, sourceScale);
}

/** The plain decimal string of a quantity in base units, as a form field holds it. */
export function toBaseUnits(quantityThousandths: number): string {
  return new Big(quantityThousandths).div(1000).toFixed();
}

export function formatQuantity(quantityThousandths: number): string {
  return formatDecimal(toBaseUnits(quantityThousandths));
}
