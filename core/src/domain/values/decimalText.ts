import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import Big from 'big.js';

const PLAIN_DECIMAL = /^(\d{1,20}\.?\d{0,20}|\.\d{1,20})$/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([,٬\s]\d{3})+(\.\d*)?$/;

export type DecimalParseResult = { value: string } | { error: 'required' | 'invalidNumber' | 'ambiguousNumber' };

/** Parses a non-negative number as typed. `1,500` is refused: keypads of some locales type a decimal comma. */
export function parseDecimalText(text: string): DecimalParseResult {
  const normalized = normalizeDigits(removeDirectionMarks(text)).trim().replace(/٫/g, '.').replace(/،/g, ',');
  if (normalized === '') return { error: 'required' };
  if (AMBIGUOUS_COMMA.test(normalized)) return { error: 'ambiguousNumber' };
  const plain = GROUPED_THOUSANDS.test(normalized) ? normalized.replace(/[,٬\s]/g, '') : normalized.replace(',', '.');
  return PLAIN_DECIMAL.test(plain) ? { value: new Big(plain).toFixed() } : { error: 'invalidNumber' };
}

/** Adds thousands separators to a decimal string. `Intl` is avoided because it differs between Android and iOS. */
export function formatDecimal(decimal: string): string {
  return decimal.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}
