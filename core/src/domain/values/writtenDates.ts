import { parseDateText, type IsoDate } from './dates';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_TEXT_LENGTH = 60;

const MONTH_PATTERNS = [
  'january|jan|يناير|كانون الثاني|جانفي',
  'february|feb|فبراير|شباط|فيفري',
  'march|mar|مارس|اذار',
  'april|apr|ابريل|نيسان|افريل',
  'may|مايو|ايار|ماي',
  'june|jun|يونيو|حزيران|جوان',
  'july|jul|يوليو|تموز|جويليه',
  'august|aug|اغسطس|اب|اوت',
  'september|sept|sep|سبتمبر|ايلول',
  'october|oct|اكتوبر|تشرين الاول',
  'november|nov|نوفمبر|تشرين الثاني',
  'december|dec|ديسمبر|كانون الاول',
].map((names) => new RegExp(`^(${names})$`));

/** `day` defaults to the last day of the month. */
function buildDate(year: string, month: string, day = ''): IsoDate | null {
  return parseDateText(`${year.length === 2 ? `20${year}` : year} ${month} ${day}`);
}

function parseNamedMonth(text: string): IsoDate | null {
  const monthName = text.replace(/\d+(st|nd|rd|th)?|[-/.,،]/g, '').trim();
  const month = String(MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName)) + 1);
  const [first, second, ...rest] = text.match(/\d+/g) ?? [];
  if (first === undefined || rest.length > 0) return null;
  if (second !== undefined)
    return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
  // Excel writes a month as `Mar-28`, and a day without its year as `28-Mar`.
  return first.length === 4 || text.endsWith(`-${first}`) ? buildDate(first, month) : null;
}

/**
 * Parses a date or a month as other programs and people write it. `text` is the result of `normalizeSearchText`. A
 * two-digit year is the last number, and a month gives its last day.
 */
export function parseWrittenDate(text: string, order: DateOrder): IsoDate | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  if (/\p{L}/u.test(text)) return parseNamedMonth(text);
  const [first = '', second, third, ...rest] = text.split(/[-/.,٫\\ ]+/);
  if (second === undefined || rest.length > 0) return null;
  if (first.length === 4) return buildDate(first, second, third);
  // With two numbers, `second` is taken as a year only above 12: `03/04` could also be a day and a month.
  if (third === undefined) return Number(second) > 12 ? buildDate(second, first) : null;
  return order === 'dayFirst' ? buildDate(third, second, first) : buildDate(third, first, second);
}
