import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import Big from 'big.js';
import { findStandardUnit } from '../../domain/units';
import { findCurrencyCode, isCurrencyName } from './currencyNames';

export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export interface NumberText {
  /** The signed decimal under each decimal separator, or null where the text is invalid in it. */
  valueBySeparator: Record<DecimalSeparator, string | null>;
  currency: string | null;
  unit: string | null;
}

const MAX_TEXT_LENGTH = 60;
const NUMBER_WITH_AFFIXES = /^(\D*?)((?:(?<!\p{L})[.,٫])?\d(?:[\d.,٫٬' ]*\d)?(?:e[+-]?\d{1,2})?)(\D*)$/iu;
const DIGIT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[,٬' ]\d{3})+)(?:[.٫](\d+))?(e.+)?$/i,
  comma: /^(\d*|[1-9]\d{0,2}(?:[.٬' ]\d{3})+(?!e))(?:[,٫](\d+))?(e.+)?$/i,
};

function parseDigits(digits: string, separator: DecimalSeparator, sign: 1 | -1): string | null {
  const match = DIGIT_PATTERNS[separator].exec(digits);
  if (!match) return null;
  const [, integer = '', fraction = '0', exponent = ''] = match;
  const value = new Big(`0${integer.replace(/\D/g, '')}.${fraction}${exponent}`);
  return value.eq(0) ? '0' : value.times(sign).toFixed();
}

/** Accepts a currency or a unit beside the number. Any other word, such as "thousand", could change its value. */
export function parseNumberText(cellText: string): NumberText | null {
  if (cellText.length > MAX_TEXT_LENGTH) return null;
  if (/^(0|[1-9]\d*)$/.test(cellText))
    return { valueBySeparator: { point: cellText, comma: cellText }, currency: null, unit: null };
  const text = normalizeDigits(removeDirectionMarks(cellText).normalize('NFKC'))
    .replace(/،/g, ',')
    .replace(/[−–]/g, '-');
  const [, prefix = '', digits, suffix = ''] = NUMBER_WITH_AFFIXES.exec(text) ?? [];
  if (digits === undefined) return null;

  const isNegative =
    prefix.includes('-') || suffix.trim().startsWith('-') || (prefix.includes('(') && suffix.includes(')'));
  const sign = isNegative ? -1 : 1;
  const words = [prefix, ...suffix.split('/')]
    .map((affix) => affix.replace(/[-+()']|\.\s*$/g, '').trim())
    .filter(Boolean);
  const unit = words.find((word) => findStandardUnit(word)) ?? null;
  const currencyNames = words.filter((word) => word !== unit);
  if (!currencyNames.every(isCurrencyName)) return null;
  return {
    valueBySeparator: { point: parseDigits(digits, 'point', sign), comma: parseDigits(digits, 'comma', sign) },
    currency: currencyNames.map(findCurrencyCode).find(Boolean) ?? null,
    unit,
  };
}
