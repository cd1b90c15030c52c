import { base64 } from '@scure/base';
import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import { countDaysBetween, getLocalDateTime, toMajorUnits, type CurrencyScale, type Invoice } from '../../domain';
import type { Clock } from '../../platform';
import { concatenateBytes } from './concatenateBytes';

const MAX_VALUE_BYTES = 255;
const DAY_MS = 24 * 60 * 60 * 1000;

export interface SaudiQrFields {
  businessName: string;
  taxNumber: string;
  timestamp: string;
  total: string;
  vat: string;
}

/** Truncates `value` at a character boundary to `MAX_VALUE_BYTES`, since the length field is one byte. */
function encodeTagLengthValue(tag: number, value: string): Uint8Array {
  const bytes = new TextEncoder().encode(value);
  if (bytes.length > MAX_VALUE_BYTES) return encodeTagLengthValue(tag, [...value].slice(0, -1).join(''));
  return Uint8Array.of(tag, bytes.length, ...bytes);
}

/** The text of the Saudi phase-1 QR code. */
export function encodeSaudiQr({ businessName, taxNumber, timestamp, total, vat }: SaudiQrFields): string {
  const values = [businessName, taxNumber, timestamp, total, vat];
  return base64.encode(concatenateBytes(values.map((value, index) => encodeTagLengthValue(index + 1, value))));
}

/** `total` and `vat` are in the base currency. `timestamp` is `postedAt` shifted to the printed `businessDate`. */
export function getSaudiQrInvoiceFields(
  invoice: Invoice,
  baseCurrency: CurrencyScale,
  clock: Clock,
): Pick<SaudiQrFields, 'timestamp' | 'total' | 'vat'> {
  const formatValue = (amount: number) => new Big(toMajorUnits(amount, baseCurrency)).toFixed(baseCurrency.decimals);
  const backdatedDayCount = countDaysBetween(invoice.businessDate, getLocalDateTime(clock, invoice.postedAt).date);
  return {
    timestamp: `${new Date(invoice.postedAt - backdatedDayCount * DAY_MS).toISOString().slice(0, 19)}Z`,
    total: formatValue(invoice.baseTotal),
    vat: formatValue(sumBy(invoice.lines, (line) => line.baseVat)),
  };
}
