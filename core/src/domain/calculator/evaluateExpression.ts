import Big from 'big.js';
import { MAX_AMOUNT } from '../values';

export type Operator = '+' | '−' | '×' | '÷';

/** A number and the operator before it. The first operand of an expression has `+`. */
export interface Operand {
  operator: Operator;
  /** The number as typed: empty after an operator, and possibly ending in a decimal point. */
  digits: string;
  isPercent: boolean;
  /** The unrounded value of an earlier result, of which `digits` has only the displayed decimals. */
  exactValue?: Fraction;
}

export type Evaluation = { value: string } | { error: 'divisionByZero' | 'resultTooLarge' };

/** Division is deferred to the end, so the result is rounded once. */
interface Fraction {
  numerator: Big;
  denominator: Big;
}

const DEFAULT_DECIMALS = 10;
const ZERO: Fraction = { numerator: new Big(0), denominator: new Big(1) };

function addFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator.times(right.denominator).plus(right.numerator.times(left.denominator)),
    denominator: left.denominator.times(right.denominator),
  };
}

function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return { numerator: left.numerator.times(right.numerator), denominator: left.denominator.times(right.denominator) };
}

/** The operand as a factor of its term: negated after `−`, and inverted after `÷`. */
function toFactor({ operator, digits, isPercent, exactValue }: Operand): Fraction {
  const value = new Big(exactValue?.numerator ?? digits).times(operator === '−' ? -1 : 1);
  const scale = new Big(exactValue?.denominator ?? 1).times(isPercent ? 100 : 1);
  return operator === '÷' ? { numerator: scale, denominator: value } : { numerator: value, denominator: scale };
}

function splitIntoTerms(operands: readonly Operand[]): Operand[][] {
  const terms: Operand[][] = [];
  for (const operand of operands) {
    if (operand.operator === '+' || operand.operator === '−') terms.push([operand]);
    else terms.at(-1)?.push(operand);
  }
  return terms;
}

/**
 * Multiplies and divides before it adds and subtracts, and ignores a trailing operator. A percentage that is added or
 * subtracted on its own applies to the preceding total, so `200 + 15%` is 230.
 */
export function calculateExactValue(operands: readonly Operand[]): Fraction {
  let total = ZERO;
  for (const [index, term] of splitIntoTerms(operands.filter(({ digits }) => digits !== '')).entries()) {
    const product = term.map(toFactor).reduce(multiplyFractions);
    const isPercentOfTotal = index > 0 && term.length === 1 && term[0]?.isPercent;
    total = addFractions(total, isPercentOfTotal ? multiplyFractions(total, product) : product);
  }
  return total;
}

/** The value of `operands`, rounded to `decimals`. */
export function evaluateExpression(operands: readonly Operand[], decimals = DEFAULT_DECIMALS): Evaluation {
  const total = calculateExactValue(operands);
  if (total.denominator.eq(0)) return { error: 'divisionByZero' };

  const RoundingBig = Big();
  RoundingBig.DP = decimals;
  const value = new RoundingBig(total.numerator).div(total.denominator);
  return value.abs().gt(MAX_AMOUNT) ? { error: 'resultTooLarge' } : { value: value.toFixed() };
}
