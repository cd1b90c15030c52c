import Big from 'big.js';
import { convertDateSerial } from './dates';
import { createTextCell, type Cell } from './sheet';

/** Excel keeps 15 digits. Further ones are floating-point noise, as in `0.1 + 0.2`. */
export const SIGNIFICANT_DIGIT_COUNT = 15;
const DAYS_FROM_1900_TO_1904 = 1462;
/** Colours, locales, quoted text and escaped characters of a number format. */
const FORMAT_LITERALS = /\[[^\]]*\]|"[^"]*"|[\\_*]./g;

/** A workbook stores a date as a number, so `format` decides whether `value` is a date. */
export function createNumberCell(value: number, format: string, uses1904Dates: boolean): Cell | null {
  if (!Number.isFinite(value)) return createTextCell(String(value));
  const tokens = format.replace(FORMAT_LITERALS, '');
  const isDate = /yy|mmm|d[-/. ]m|m[-/. ]d/i.test(tokens);
  const date = isDate ? convertDateSerial(value + (uses1904Dates ? DAYS_FROM_1900_TO_1904 : 0)) : null;
  // Excel stores a typed month, such as 03/2028, as its first day. If `format` shows no day, `text` is `YYYY-MM`.
  if (date) return { type: 'date', text: /d/i.test(tokens) || !date.endsWith('-01') ? date : date.slice(0, 7) };
  const isExact = Number.isInteger(value) && Math.abs(value) < 10 ** SIGNIFICANT_DIGIT_COUNT;
  const text = isExact ? String(value) : new Big(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)).toFixed();
  // A `format` such as `000000` pads a code with leading zeros that `value` lacks.
  return { type: 'number', text: /^0+$/.test(format) && /^\d+$/.test(text) ? text.padStart(format.length, '0') : text };
}
