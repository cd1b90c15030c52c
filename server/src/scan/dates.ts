import { normalizeSearchText } from '@retail/common/text';
import { inRange, range, uniq } from 'es-toolkit';

/** The order of day and month in a date such as 03/04/2026. */
export type DateOrder = 'dayFirst' | 'monthFirst';

// Egypt, the Levant, Algeria and Morocco each have their own month names.
const MONTH_LOCALES = ['en-US', 'en-GB', 'ar-EG', 'ar-SY', 'ar-DZ', 'ar-MA', 'fr', 'de', 'nl', 'es', 'tr'];
const MONTHS_BY_NAME = new Map(MONTH_LOCALES.flatMap(listMonthNames));
const MONTH_NAME = `(?<!\\p{L})(?<month>${[...MONTHS_BY_NAME.keys()].join('|')})(?!\\p{L})`;

// Requiring 19xx or 20xx excludes Hijri years, such as 1447.
const FULL_YEAR = '(?<year>(?:19|20)\\d\\d)';
const YEAR = '(?<year>(?:19|20)?\\d\\d)';
const MONTH = '(?<month>\\d\\d?)';
const DAY = '(?<day>\\d\\d?)(?:st|nd|rd|th|er)?';
const SEPARATOR = ' ?[-/.] ?';
const GAP = '[-/., ]*';

const UNAMBIGUOUS_PATTERNS = [
  createPattern([FULL_YEAR, MONTH, DAY], SEPARATOR),
  createPattern([MONTH_NAME, DAY, FULL_YEAR], '[-/., ]+'),
  createPattern([DAY, MONTH_NAME, YEAR], GAP),
];
const NUMERIC_PATTERNS = {
  dayFirst: createPattern([DAY, MONTH, YEAR], SEPARATOR),
  monthFirst: createPattern([MONTH, DAY, YEAR], SEPARATOR),
};
/** After Arabic text, 05-01-27 is displayed as 27-01-05. Periods do not reverse a date. */
const SHORT_YEAR_FIRST_PATTERN = createPattern(['(?<year>\\d\\d)', MONTH, DAY], ' ?[-/] ?');
// Relative to the current year.
const ISSUE_YEARS = { first: -2, last: 1 };
const EXPIRY_YEARS = { first: -1, last: 6 };
const MONTH_PATTERNS = [
  createPattern([FULL_YEAR, MONTH], SEPARATOR),
  createPattern([MONTH, YEAR], SEPARATOR),
  createPattern([MONTH_NAME, YEAR], GAP),
];

/** Returns a date in `text` as `YYYY-MM-DD`. */
export function findDate(text: string, dateOrder: DateOrder): string | null {
  return listDateReadings(text, [dateOrder, getOtherOrder(dateOrder)])[0] ?? null;
}

/** Returns every date that `text` can mean in `dateOrders`, the most likely first. */
export function listDateReadings(text: string, dateOrders: DateOrder[], plausibleYears = ISSUE_YEARS): string[] {
  const unambiguousDate = matchDate(text, UNAMBIGUOUS_PATTERNS);
  if (unambiguousDate) return [unambiguousDate];
  const isPlausible = (date: string): boolean =>
    inRange(Number.parseInt(date) - new Date().getFullYear(), plausibleYears.first, plausibleYears.last + 1);
  const dates = dateOrders.flatMap((dateOrder) => matchDate(text, [NUMERIC_PATTERNS[dateOrder]]) ?? []);
  const yearFirstDate = matchDate(text, [SHORT_YEAR_FIRST_PATTERN]);
  if (!yearFirstDate || !isPlausible(yearFirstDate)) return uniq(dates);
  return uniq([...dates.filter(isPlausible), yearFirstDate]);
}

/** An expiry without a day means the last day of the month. */
export function findExpiryDate(text: string, dateOrder: DateOrder): string | null {
  const [date] = listDateReadings(text, [dateOrder, getOtherOrder(dateOrder)], EXPIRY_YEARS);
  return date ?? matchDate(text, MONTH_PATTERNS);
}

export function getOtherOrder(dateOrder: DateOrder): DateOrder {
  return dateOrder === 'dayFirst' ? 'monthFirst' : 'dayFirst';
}

/** Returns the order of the first date in `texts` that is valid in only one order. */
export function detectDateOrder(texts: string[]): DateOrder | null {
  for (const text of texts) {
    const isDayFirst = matchDate(text, [NUMERIC_PATTERNS.dayFirst]) !== null;
    const isMonthFirst = matchDate(text, [NUMERIC_PATTERNS.monthFirst]) !== null;
    if (isDayFirst !== isMonthFirst) return isDayFirst ? 'dayFirst' : 'monthFirst';
  }
  return null;
}

function matchDate(text: string, patterns: RegExp[]): string | null {
  const normalizedText = normalizeSearchText(text);
  for (const pattern of patterns) {
    const { year, month, day } = pattern.exec(normalizedText)?.groups ?? {};
    if (!year || !month) continue;
    const fullYear = Number(year.padStart(4, '20'));
    const monthIndex = (MONTHS_BY_NAME.get(month) ?? Number(month)) - 1;
    const date = new Date(day ? Date.UTC(fullYear, monthIndex, Number(day)) : Date.UTC(fullYear, monthIndex + 1, 0));
    // `Date.UTC` moves an invalid day or month into another month.
    if (date.getUTCMonth() === monthIndex) return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
  }
  return null;
}

/** The lookarounds reject a part of a longer number or date. */
function createPattern(parts: string[], separator: string): RegExp {
  return new RegExp(`(?<!\\d[-/.]?)${parts.join(separator)}(?![-/.]?\\d)`, 'u');
}

function listMonthNames(locale: string): [name: string, month: number][] {
  return (['long', 'short'] as const).flatMap((style) => {
    const formatter = new Intl.DateTimeFormat(locale, { month: style, timeZone: 'UTC' });
    return range(12).map((index): [string, number] => [
      normalizeSearchText(formatter.format(Date.UTC(2000, index))).replace('.', ''),
      index + 1,
    ]);
  });
}
