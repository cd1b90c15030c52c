import { normalizeSearchText } from '@retail/common/text';
import { parseDateText, type IsoDate } from '../../domain';
import { fromDateSerial } from '../reports';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// 1954 to 2173. A number outside this range is more likely a year or a quantity.
const MIN_SERIAL = 20_000;
const MAX_SERIAL = 99_999;
const MAX_TEXT_LENGTH = 60;
const TIME_SUFFIX = /[t ]\d{1,2}:\d\d.*$/;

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

export function convertDateSerial(serial: number): IsoDate | null {
  return serial < MIN_SERIAL || serial > MAX_SERIAL ? null : fromDateSerial(serial);
}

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

function parseUndelimitedDate(text: string): IsoDate | null {
  return /^\d{8}$/.test(text)
    ? buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6))
    : convertDateSerial(Number(text));
}

function parseDate(text: string, order: DateOrder): IsoDate | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (/^(\d{8}|\d{5}([.,]\d+)?)$/.test(text)) return parseUndelimitedDate(text.replace(',', '.'));
  if (/\p{L}/u.test(text)) return parseNamedMonth(text);
  const [first = '', second, third, ...rest] = text.split(/[-/.\\ ]+/);
  if (second === undefined || rest.length > 0) return null;
  if (first.length === 4) return buildDate(first, second, third);
  // With two numbers, `second` is taken as a year only above 12: `03/04` could also be a day and a month.
  if (third === undefined) return Number(second) > 12 ? buildDate(second, first) : null;
  return order === 'dayFirst' ? buildDate(third, second, first) : buildDate(third, first, second);
}

/** The date under each order, or null where the text is invalid in it. A two-digit year is the last number. */
export function parseDateByOrder(cellText: string): Record<DateOrder, IsoDate | null> {
  // م marks a Gregorian year.
  const text = normalizeSearchText(cellText)
    .replace(TIME_SUFFIX, '')
    .replace(/(\d) ?م$/, '$1');
  return { dayFirst: parseDate(text, 'dayFirst'), monthFirst: parseDate(text, 'monthFirst') };
}
