import { sortBy, sum } from 'es-toolkit';

const DAY_MS = 86_400_000;

/** `amount × numerator / denominator`, with halves rounded away from zero. */
export function scaleAmount(amount: number, numerator: number, denominator: number): number {
  const product = BigInt(Math.abs(amount)) * BigInt(Math.abs(numerator));
  const divisor = BigInt(Math.abs(denominator));
  const magnitude = Number((2n * product + divisor) / (2n * divisor));
  return amount * numerator * denominator < 0 ? 0 - magnitude : magnitude;
}

export function roundToMultiple(amount: number, increment: number): number {
  return scaleAmount(amount, 1, increment) * increment;
}

/** Splits `total` in proportion to `weights` by largest remainder, with ties to the first weight. */
export function splitAmount(total: number, weights: readonly number[]): number[] {
  if (total === 0) return weights.map(() => 0);
  const weightSum = BigInt(sum(weights));
  const parts = weights.map((weight) => {
    const product = BigInt(total) * BigInt(weight);
    return { share: Number(product / weightSum), remainder: Number(product % weightSum) };
  });
  const unassignedAmount = total - sum(parts.map(({ share }) => share));
  for (const part of sortBy(parts, [({ remainder }) => -remainder]).slice(0, unassignedAmount)) part.share++;
  return parts.map(({ share }) => share);
}

/** The VAT in `amount` if it includes VAT, and otherwise the VAT on top of it. */
export function calculateVat(amount: number, vatPercent: number, includesVat: boolean): number {
  return scaleAmount(amount, vatPercent, includesVat ? 100 + vatPercent : 100);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The last day of the month after that of `date`. */
export function getNextMonthEnd(date: string): string {
  const day = new Date(date);
  return new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 2, 0)).toISOString().slice(0, 10);
}

export function countDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
