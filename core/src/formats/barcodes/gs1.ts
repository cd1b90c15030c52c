// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Every workspace that imports this file needs it.
/// <reference path="./gs1BarcodeParser.d.ts" />
import { attempt, compact, trimStart, uniqBy } from 'es-toolkit';
import { parseBarcode } from 'gs1-barcode-parser-mod';
import {
  convertArabicKeys,
  getBatchKey,
  hasValidCheckDigit,
  isGtin,
  normalizeBarcode,
  normalizeLotNumber,
  parseDateText,
  type BatchIdentity,
  type IsoDate,
} from '../../domain';
import { parseDigitalLink } from './digitalLink';
import { splitGs1Elements, type Gs1Elements } from './splitGs1Elements';

const GROUP_SEPARATOR = '\x1d';
const SYMBOLOGY_IDENTIFIER = /^\]\w\d/;
const APPLICATION_IDENTIFIERS = {
  gtin: '01',
  lotNumber: '10',
  bestBeforeDate: '15',
  expiryDate: '17',
  serialNumber: '21',
};

export interface Gs1Barcode {
  /** The GTIN-14 without its leading zero, if it has one, which gives the EAN-13. */
  gtin: string;
  batch: BatchIdentity | null;
  /** The batch of each valid parse. There can be several, since keyboard scanners drop the separator after the lot. */
  possibleBatches: BatchIdentity[];
}

/** Parses `YYMMDD`, where day 00 means the month's last day. The library would read month 13 as next January. */
function parseGs1Date(digits: string): IsoDate | null {
  if (!/^\d{6}$/.test(digits)) return null;
  const month = `20${digits.slice(0, 2)}-${digits.slice(2, 4)}`;
  return parseDateText(digits.endsWith('00') ? month : `${month}-${digits.slice(4)}`);
}

function readBatch(elements: Gs1Elements): BatchIdentity | null {
  const lotNumber = normalizeLotNumber(elements[APPLICATION_IDENTIFIERS.lotNumber] ?? '');
  const dateDigits = elements[APPLICATION_IDENTIFIERS.expiryDate] ?? elements[APPLICATION_IDENTIFIERS.bestBeforeDate];
  const expiryDate = dateDigits ? parseGs1Date(dateDigits) : null;
  return lotNumber || expiryDate ? { lotNumber, expiryDate } : null;
}

function listBatches(parses: Gs1Elements[]): BatchIdentity[] {
  return uniqBy(compact(parses.map(readBatch)), getBatchKey);
}

/**
 * Returns the `parses` that have the most of lot number, expiry date and serial number. A medicine pack has all three.
 */
function selectMostCompleteParses(parses: Gs1Elements[]): Gs1Elements[] {
  const { lotNumber, expiryDate, serialNumber } = APPLICATION_IDENTIFIERS;
  const countElements = (elements: Gs1Elements): number =>
    [lotNumber, expiryDate, serialNumber].filter((identifier) => identifier in elements).length;
  const maxCount = Math.max(...parses.map(countElements));
  return parses.filter((elements) => countElements(elements) === maxCount);
}

/**
 * Returns the only batch, or the `expiryDate` that all batches share, so an ambiguous `lotNumber` is never recorded.
 */
function findCommonBatch([batch, ...otherBatches]: BatchIdentity[]): BatchIdentity | null {
  if (!batch || otherBatches.some(({ expiryDate }) => expiryDate !== batch.expiryDate)) return null;
  return otherBatches.length === 0 ? batch : { lotNumber: '', expiryDate: batch.expiryDate };
}

function findGtin(elements: Gs1Elements): string | null {
  const gtin = elements[APPLICATION_IDENTIFIERS.gtin] ?? '';
  return isGtin(gtin) && hasValidCheckDigit(gtin) ? gtin.padStart(14, '0') : null;
}

/** The valid parses of an element string: that of its separators, and those that assume dropped separators. */
function listElementParses(barcode: string): Gs1Elements[] {
  const [, parsed] = attempt(() => parseBarcode(barcode));
  const elements: Gs1Elements = Object.fromEntries(parsed?.parsedCodeItems.map(({ ai, raw }) => [ai, raw]) ?? []);
  const unseparatedParses = splitGs1Elements(barcode.replace(SYMBOLOGY_IDENTIFIER, '')).filter(findGtin);
  // Without a separator, a lot or serial number that precedes the GTIN takes the GTIN as its own characters.
  if (!findGtin(elements)) return unseparatedParses;
  // Any serial number can contain `10`, so a parse that assumes a dropped separator must also have an expiry date.
  return [elements, ...unseparatedParses.filter((parse) => APPLICATION_IDENTIFIERS.expiryDate in parse)];
}

/**
 * Reads GS1 DataMatrix or GS1-128, as scanned or as printed in parentheses, and a GS1 Digital Link. Returns null
 * without a valid GTIN.
 */
export function parseGs1Barcode(text: string): Gs1Barcode | null {
  // The library throws on the leading group separator that cameras report.
  const barcode = trimStart(normalizeBarcode(convertArabicKeys(text)), GROUP_SEPARATOR);
  const linkElements = parseDigitalLink(barcode);
  const parses = linkElements ? [linkElements] : listElementParses(barcode);
  const completeParses = selectMostCompleteParses(parses);
  const [gtin] = compact(completeParses.map(findGtin));
  if (!gtin) return null;
  return {
    gtin: gtin.replace(/^0/, ''),
    batch: findCommonBatch(listBatches(completeParses)),
    possibleBatches: listBatches(parses),
  };
}

/** Returns the GTIN of a GS1 barcode, without its per-pack elements, and any other barcode normalized. */
export function extractItemBarcode(text: string): string {
  return parseGs1Barcode(text)?.gtin ?? normalizeBarcode(text);
}
