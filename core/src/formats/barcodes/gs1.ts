// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Every workspace that imports this file needs it.
/// <reference path="./gs1BarcodeParser.d.ts" />
import { attempt, trimStart } from 'es-toolkit';
import { parseBarcode } from 'gs1-barcode-parser-mod';
import { normalizeBarcode, parseDateText, type BatchIdentity, type IsoDate } from '../../domain';
import { hasValidCheckDigit } from './checkDigit';

const GROUP_SEPARATOR = '\x1d';
const APPLICATION_IDENTIFIERS = { gtin: '01', lotNumber: '10', bestBeforeDate: '15', expiryDate: '17' };

export interface Gs1Barcode {
  /** As EAN-13 where the GTIN-14 is a padded one. */
  gtin: string;
  batch: BatchIdentity | null;
}

/** Parses `YYMMDD`, where day 00 means the month's last day. The library would read month 13 as next January. */
function parseGs1Date(digits: string): IsoDate | null {
  const month = `20${digits.slice(0, 2)}-${digits.slice(2, 4)}`;
  return parseDateText(digits.endsWith('00') ? month : `${month}-${digits.slice(4)}`);
}

/** Reads GS1 DataMatrix or GS1-128, as scanned or as printed in parentheses. Returns null without a valid GTIN. */
export function parseGs1Barcode(text: string): Gs1Barcode | null {
  // The library throws on the leading group separator that cameras report.
  const [, parsed] = attempt(() => parseBarcode(trimStart(normalizeBarcode(text), GROUP_SEPARATOR)));
  const values = new Map(parsed?.parsedCodeItems.map(({ ai, raw }) => [ai, raw]));
  const gtin = values.get(APPLICATION_IDENTIFIERS.gtin);
  if (!gtin || !hasValidCheckDigit(gtin)) return null;

  const lotNumber = values.get(APPLICATION_IDENTIFIERS.lotNumber) ?? '';
  const dateDigits =
    values.get(APPLICATION_IDENTIFIERS.expiryDate) ?? values.get(APPLICATION_IDENTIFIERS.bestBeforeDate);
  const expiryDate = dateDigits ? parseGs1Date(dateDigits) : null;
  return { gtin: gtin.replace(/^0/, ''), batch: lotNumber || expiryDate ? { lotNumber, expiryDate } : null };
}

/** The part of a scan that is the same on every pack of an item. */
export function extractItemBarcode(text: string): string {
  return parseGs1Barcode(text)?.gtin ?? normalizeBarcode(text);
}
