import Big from 'big.js';
import { prorate, roundToInteger } from './arithmetic';
import type { CurrencyScale } from './money';

/** An exact ratio: `quantityThousandths` of an item cost `value` minor units of the base currency. */
export interface UnitCost {
  value: number;
  quantityThousandths: number;
}

/** For a move that has no cost of its own. */
export const ZERO_COST: UnitCost = { value: 0, quantityThousandths: 1000 };

export function calculateCost(unitCost: UnitCost, quantityThousandths: number): number {
  return prorate(unitCost.value, quantityThousandths, unitCost.quantityThousandths);
}

/** Converts an entered cost in major units to the form that documents store: minor units per base unit. */
export function toStoredCost(cost: string | null, baseCurrency: CurrencyScale): string {
  return new Big(cost ?? 0)
    .times(10 ** baseCurrency.decimals)
    .round(3)
    .toFixed();
}

export function fromStoredCost(storedCost: string, baseCurrency: CurrencyScale): string {
  return new Big(storedCost).div(10 ** baseCurrency.decimals).toFixed();
}

/** A stored cost has three decimals, so the cost of 1,000 base units (1,000,000 thousandths) is an exact integer. */
export function parseStoredCost(storedCost: string): UnitCost {
  return { value: roundToInteger(new Big(storedCost).times(1000)), quantityThousandths: 1_000_000 };
}

/** The inverse of `parseStoredCost`. */
export function formatStoredCost(unitCost: UnitCost): string {
  return new Big(calculateCost(unitCost, 1_000_000)).div(1000).toFixed();
}
