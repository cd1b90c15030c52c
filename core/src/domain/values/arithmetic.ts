import Big from 'big.js';
import { sum } from 'es-toolkit';

// A separate constructor whose division rounds once, to an integer, half away from zero.
const IntegerBig = Big();
IntegerBig.DP = 0;
IntegerBig.RM = Big.roundHalfUp;

/** Unary minus that never returns -0. */
export function negate(value: number): number {
  return 0 - value;
}

/** `dividend / divisor` for decimals, rounded half away from zero. Adding 0 converts -0 to 0. */
export function divideToInteger(dividend: Big.BigSource, divisor: Big.BigSource): number {
  return Number(new IntegerBig(dividend).div(divisor).toFixed()) + 0;
}

/** Rounds half away from zero. Adding 0 converts -0 to 0. */
export function roundToInteger(value: Big): number {
  return Number(value.toFixed(0, Big.roundHalfUp)) + 0;
}

/** `value × numerator / denominator` for integers, exact past 2^53 and rounded half away from zero. */
export function prorate(value: number, numerator: number, denominator: number): number {
  const product = BigInt(Math.abs(value)) * BigInt(Math.abs(numerator));
  const divisor = BigInt(Math.abs(denominator));
  const magnitude = Number((2n * product + divisor) / (2n * divisor));
  return Math.sign(value) * Math.sign(numerator) * Math.sign(denominator) < 0 ? negate(magnitude) : magnitude;
}

export function calculatePercentage(amount: number, percent: string): number {
  return divideToInteger(new Big(amount).times(percent), 100);
}

/**
 * Splits a non-negative `total` in proportion to `weights` by the largest remainder, so the parts sum to it.
 * Ties go to the lowest index. `fallbackWeights` apply when every weight is zero.
 */
export function distributeAmount(
  total: number,
  weights: readonly number[],
  fallbackWeights: readonly number[] = weights.map(() => 1),
): number[] {
  if (total === 0) return weights.map(() => 0);
  if (total === sum(weights)) return [...weights];

  const effectiveWeights = sum(weights) === 0 ? fallbackWeights : weights;
  const weightSum = BigInt(sum(effectiveWeights));
  const shares = effectiveWeights.map((weight, index) => {
    const product = BigInt(total) * BigInt(weight);
    return { index, amount: Number(product / weightSum), remainder: product % weightSum };
  });
  const undistributed = total - sum(shares.map((share) => share.amount));
  const byRemainder = [...shares].sort((a, b) => Number(b.remainder - a.remainder) || a.index - b.index);
  for (const share of byRemainder.slice(0, undistributed)) share.amount += 1;
  return shares.map((share) => share.amount);
}
