// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Every workspace that imports this file needs it.
/// <reference path="./gs1BarcodeParser.d.ts" />
import { attempt, compact, trimStart, uniqBy } from 'es-toolkit';
import { parseBarcode } from 'gs1-barcode-parser-mod';
import { getBatchKey, normalizeBarcode, parseDateText, type BatchIdentity, type IsoDate } from '../../domain';
import { hasValidCheckDigit } from './checkDigit';
import { splitGs1Elements, type Gs1Elements } from './splitGs1Elements';

const GROUP_SEPARATOR = '\x1d';
/** An optional symbology identifier, and the GTIN element. */
const GTIN_PREFIX = /^(\]\w\d)?01\d{14}/;
const APPLICATION_IDENTIFIERS = {
  gtin: '01',
  lotNumber: '10',
  bestBeforeDate: '15',
  expiryDate: '17',
  serialNumber: '21',
};

export interface Gs1Barcode {
  /** As EAN-13 where the GTIN-14 is a padded one. */
  gtin: string;
  batch: BatchIdentity | null;
  /** Several when a keyboard scanner may have dropped the separator that ends the lot number. */
  possibleBatches: BatchIdentity[];
}

/** Parses `YYMMDD`, where day 00 means the month's last day. The library would read month 13 as next January. */
function parseGs1Date(digits: string): IsoDate | null {
  const month = `20${digits.slice(0, 2)}-${digits.slice(2, 4)}`;
  return parseDateText(digits.endsWith('00') ? month : `${month}-${digits.slice(4)}`);
}

function readBatch(elements: Gs1Elements): BatchIdentity | null {
  const lotNumber = elements[APPLICATION_IDENTIFIERS.lotNumber] ?? '';
  const dateDigits = elements[APPLICATION_IDENTIFIERS.expiryDate] ?? elements[APPLICATION_IDENTIFIERS.bestBeforeDate];
  const expiryDate = dateDigits ? parseGs1Date(dateDigits) : null;
  return lotNumber || expiryDate ? { lotNumber, expiryDate } : null;
}

function listBatches(readings: Gs1Elements[]): BatchIdentity[] {
  return uniqBy(compact(readings.map(readBatch)), getBatchKey);
}

/** A medicine pack carries a lot number, an expiry date and a serial number, so the likeliest readings find most of them. */
function selectLikeliestReadings(readings: Gs1Elements[]): Gs1Elements[] {
  const { lotNumber, expiryDate, serialNumber } = APPLICATION_IDENTIFIERS;
  const countElements = (elements: Gs1Elements): number =>
    [lotNumber, expiryDate, serialNumber].filter((identifier) => identifier in elements).length;
  const maxCount = Math.max(...readings.map(countElements));
  return readings.filter((elements) => countElements(elements) === maxCount);
}

/** Keeps only what all of `batches` agree on, so a guessed lot is never recorded. */
function findCommonBatch([batch, ...otherBatches]: BatchIdentity[]): BatchIdentity | null {
  if (!batch || otherBatches.some(({ expiryDate }) => expiryDate !== batch.expiryDate)) return null;
  return otherBatches.length === 0 ? batch : { lotNumber: '', expiryDate: batch.expiryDate };
}

/** Reads GS1 DataMatrix or GS1-128, as scanned or as printed in parentheses. Returns null without a valid GTIN. */
export function parseGs1Barcode(text: string): Gs1Barcode | null {
  // The library throws on the leading group separator that cameras report.
  const barcode = trimStart(normalizeBarcode(text), GROUP_SEPARATOR);
  const [, parsed] = attempt(() => parseBarcode(barcode));
  const elements: Gs1Elements = Object.fromEntries(parsed?.parsedCodeItems.map(({ ai, raw }) => [ai, raw]) ?? []);
  const gtin = elements[APPLICATION_IDENTIFIERS.gtin];
  if (!gtin || !hasValidCheckDigit(gtin)) return null;

  // Any serial number can contain `10`, so a reading that assumes a dropped separator must also find a date.
  const unseparatedReadings = splitGs1Elements(barcode.replace(GTIN_PREFIX, '')).filter(
    (reading) => APPLICATION_IDENTIFIERS.expiryDate in reading,
  );
  const readings = [elements, ...unseparatedReadings];
  return {
    gtin: gtin.replace(/^0/, ''),
    batch: findCommonBatch(listBatches(selectLikeliestReadings(readings))),
    possibleBatches: listBatches(readings),
  };
}

/** The part of a scan that is the same on every pack of an item. */
export function extractItemBarcode(text: string): string {
  return parseGs1Barcode(text)?.gtin ?? normalizeBarcode(text);
}
