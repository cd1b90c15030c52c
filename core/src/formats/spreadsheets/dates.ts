import { normalizeSearchText } from '@retail/common/text';
import { parseWrittenDate, type DateOrder, type IsoDate } from '../../domain';
import { fromDateSerial } from '../reports';

// 1954 to 2173. A number outside this range is more likely a year or a quantity.
const MIN_SERIAL = 20_000;
const MAX_SERIAL = 99_999;
const TIME_SUFFIX = /[t ]\d{1,2}:\d\d.*$/;

export function convertDateSerial(serial: number): IsoDate | null {
  return serial < MIN_SERIAL || serial > MAX_SERIAL ? null : fromDateSerial(serial);
}

function parseDate(text: string, order: DateOrder): IsoDate | null {
  const isSerial = /^\d{5}([.,]\d+)?$/.test(text);
  return isSerial ? convertDateSerial(Number(text.replace(',', '.'))) : parseWrittenDate(text, order);
}

/** The date under each order, or null where the text is invalid in it. */
export function parseDateByOrder(cellText: string): Record<DateOrder, IsoDate | null> {
  // م marks a Gregorian year.
  const text = normalizeSearchText(cellText)
    .replace(TIME_SUFFIX, '')
    .replace(/(\d) ?م$/, '$1');
  return { dayFirst: parseDate(text, 'dayFirst'), monthFirst: parseDate(text, 'monthFirst') };
}
