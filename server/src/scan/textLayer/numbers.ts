import { removeCurrency } from './currencies';
import { KeywordMatcher } from './KeywordMatcher';

export type DecimalSeparator = '.' | ',';

export interface PrintedNumber {
  value: number;
  decimalCount: number;
  isPercent: boolean;
  /** The word beside the number, as in "20 pcs". */
  unit: string | null;
  /** The free units of a quantity such as "10+2". */
  bonus?: number;
}

export type NumberParser = (text: string) => PrintedNumber | null;

const UNIT_KEYWORDS = new KeywordMatcher(
  'pcs?|pieces?|each|ea|units?|box(?:es)?|cartons?|ctn|cases?|packs?|pkt|bags?|bottles?|cans?|rolls?|dozen|kg|ltr',
  'حبة|قطعة|عدد|علبة|كرتون|كرتونة|كارتون|صندوق|باكيت|كيس|شوال|ربطة|شدة|شريط|عبوة|زجاجة|درزن|دستة|كيلو|كجم|كغم|لتر|متر|طن',
);

export const CURRENCIES_PRICED_IN_THOUSANDS = ['IQD', 'SYP', 'LBP', 'YER', 'SDG'];

const DIGITS = /\d{1,3}(?:[ '’]\d{3})+(?:[.,٫]\d+)?(?!\d)|\d+(?:[.,٫٬]\d+)*/g;
const NUMBER_CELL = new RegExp(`^(?<prefix>\\D*)(?<digits>${DIGITS.source})(?<suffix>\\D*)$`);
const SIGNS = /[-−+%٪():*×=@]|\bx\b/gi;
const QUANTITY_WITH_BONUS = /^\d+ ?\+ ?\d+$/;
const INTEGER_PART = /^(\d+|\d{1,3}(\D\d{2,3})*\D\d{3})$/;

/** Parses text that is one number, with at most a currency, a percent sign or a unit. */
export function parseNumber(text: string, defaultSeparator: DecimalSeparator): PrintedNumber | null {
  if (QUANTITY_WITH_BONUS.test(text)) {
    // Right-to-left text can show the two in either order.
    const counts = text.split('+').map(Number);
    return { value: Math.max(...counts), bonus: Math.min(...counts), decimalCount: 0, isPercent: false, unit: null };
  }
  const { prefix = '', digits, suffix = '' } = NUMBER_CELL.exec(removeCurrency(text))?.groups ?? {};
  if (!digits) return null;
  const wordBefore = prefix.replace(SIGNS, '').trim();
  const wordAfter = suffix.replace(SIGNS, '').trim();
  if ((wordBefore && !isUnit(wordBefore)) || !/^[\p{L}./]*$/u.test(wordAfter)) return null;

  const separator = /[٫٬]/.test(digits) ? /[٫.]/ : (inferSeparator(digits) ?? defaultSeparator);
  const [integerPart = '', fraction = '', ...extraParts] = digits.split(separator);
  if (!INTEGER_PART.test(integerPart) || /\D/.test(fraction) || extraParts.length > 0) return null;

  const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
  const isNegative = magnitude > 0 && /[-−(]/.test(prefix + suffix.slice(0, 1));
  return {
    value: isNegative ? -magnitude : magnitude,
    decimalCount: fraction.length,
    isPercent: /[%٪]/.test(text),
    unit: wordBefore || wordAfter || null,
  };
}

/** Returns the separator that most unambiguous numbers in `texts` use. On a tie, `currency` decides. */
export function detectDecimalSeparator(texts: string[], currency: string | null): DecimalSeparator {
  const numbers = texts.filter((text) => parseNumber(text, '.') !== null).flatMap((text) => text.match(DIGITS) ?? []);
  const separators = numbers.map(inferSeparator);
  const countUses = (separator: DecimalSeparator): number => separators.filter((used) => used === separator).length;
  if (countUses(',') !== countUses('.')) return countUses(',') > countUses('.') ? ',' : '.';
  const isPricedInThousands = currency !== null && CURRENCIES_PRICED_IN_THOUSANDS.includes(currency);
  return isPricedInThousands && numbers.some((digits) => digits.includes('.')) ? ',' : '.';
}

function inferSeparator(digits: string): DecimalSeparator | null {
  const separators = (digits.match(/[.,]/g) ?? []) as DecimalSeparator[];
  const last = separators.at(-1);
  if (!last || /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return null;
  const isRepeated = separators.at(-2) === last;
  if (isRepeated) return last === '.' ? ',' : '.';
  return last;
}

export function isUnit(text: string): boolean {
  return UNIT_KEYWORDS.matchesWhole(text);
}
