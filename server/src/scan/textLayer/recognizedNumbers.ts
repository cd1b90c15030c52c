import { CURRENCIES_PRICED_IN_THOUSANDS, parseNumber, type NumberParser } from './numbers';

const CURRENCIES_WITH_THREE_DECIMALS = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

const SEPARATED_DIGITS = /\d+(?:[.,]\d+)+/g;
/** A faint decimal point is read as a space, or with one. */
const SPACE_AS_SEPARATOR = /(?<=\d)(?: ?[.,] | [.,])(?=\d)|(?<=^\d[\d,]*) (?=\d{2,3}$)/g;
/** A price such as 0.750, 1250.500 or 1,250.500, in which the last three digits cannot be thousands. */
const PROVEN_THREE_DECIMALS = /^(?:0[.,]|\d{4,}[.,]|[\d,]+,\d{3}\.|[\d.]+\.\d{3},)\d{3}$/;
const PROVEN_THOUSANDS = /^\d{1,3}([.,])\d{3}\1\d{3}$/;

/**
 * Returns a parser for the numbers of an image. There a period, a comma, ٫ and ٬ look alike, so the number of digits
 * after a separator decides what it is. Three digits are ambiguous, and `texts` and `currency` decide for all of them.
 */
export function createRecognizedNumberParser(texts: string[], currency: string | null): NumberParser {
  const hasThreeDecimals = detectThreeDecimals(texts, currency);
  const unifySeparators = (digits: string): string => {
    const groups = digits.split(/[.,]/);
    const lastLength = groups.at(-1)?.length;
    // Six digits are two groups that have lost their separator.
    if (lastLength === 6 && groups[0] !== '0' && !hasThreeDecimals) return groups.join('');
    const isFraction = hasThreeDecimals || lastLength !== 3 || groups[0] === '0';
    return isFraction ? `${groups.slice(0, -1).join('٬')}٫${groups.at(-1)}` : groups.join('٬');
  };
  return (text) => parseNumber(text.replace(SPACE_AS_SEPARATOR, '.').replace(SEPARATED_DIGITS, unifySeparators), '.');
}

function detectThreeDecimals(texts: string[], currency: string | null): boolean {
  const numbers = texts.flatMap((text) => text.match(SEPARATED_DIGITS) ?? []);
  const countMatches = (pattern: RegExp): number => numbers.filter((digits) => pattern.test(digits)).length;
  if (countMatches(/[.,]\d\d$/) > 2 * countMatches(/[.,]\d{3}$/) && countMatches(/\d\.\d{3}$/) === 0) return false;
  if (CURRENCIES_WITH_THREE_DECIMALS.includes(currency ?? '')) return true;
  if (countMatches(PROVEN_THREE_DECIMALS) > countMatches(PROVEN_THOUSANDS) + 1) return true;
  if (CURRENCIES_PRICED_IN_THOUSANDS.includes(currency ?? '')) return false;
  const hasDecimalCommas = countMatches(/,\d\d$/) > countMatches(/\.\d\d$/);
  return !hasDecimalCommas && countMatches(/\.\d{3}$/) > countMatches(/,\d{3}$/) + countMatches(PROVEN_THOUSANDS);
}
