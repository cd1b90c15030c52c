import type { ScanLine } from '@retail/common/api';
import { partition } from 'es-toolkit';
import { findExpiryDate } from '../dates';
import { EXPIRY_KEYWORDS, LOT_KEYWORDS, type Column, type ColumnRole } from './columns';
import type { Cell } from './geometry';
import { KeywordMatcher } from './KeywordMatcher';
import { findCode } from './labelledValues';
import { listColumnCells, type TableEntry } from './tableEntries';
import type { TextDocument } from './textDocument';

/** UPC-A, EAN-13 or GTIN-14. Shorter numbers are too often the supplier's own codes. */
export const BARCODE_PATTERN = /^\d{12,14}$/;

const PACK_PATTERN = /^(?<before>[\p{L} ]*?)(?:1 ?[×x*] ?)?(?<count>\d{1,4})(?:\.0+| ?[×x*] ?1)?(?<after>[\p{L} ]*)$/u;
const PACK_KEYWORDS = new KeywordMatcher('carton|ctn|case|box|pack|كرتون|كرتونة|كارتون|صندوق|شد|شدة|ربطة|باكيت');

/** Reads each detail from its column, or else from a note under the name, such as "Lot: A12". */
export function readLineDetails(
  { dateOrder }: TextDocument,
  columns: Column[],
  entry: TableEntry,
): Pick<ScanLine, 'unit' | 'packSize' | 'barcode' | 'lotNo' | 'expiry'> {
  const listTexts = (...roles: ColumnRole[]): string[] =>
    columns
      .filter((column) => roles.includes(column.role))
      .flatMap((column) => joinWrappedCodes(listColumnCells(entry.rows, columns, column)))
      .filter((text) => /[\p{L}\d]/u.test(text));
  const otherTexts = listTexts('name', 'ignored', 'unknown');
  const notes = otherTexts.filter(isDetailText).join(' ');
  const [expiryTexts, lotTexts] = partition(
    listTexts('lotAndExpiry'),
    (text) => findExpiryDate(text, dateOrder) !== null,
  );
  return {
    ...readPackaging(listTexts('unit', 'packSize')),
    barcode: listTexts('barcode')[0] ?? otherTexts.find((text) => BARCODE_PATTERN.test(text)) ?? null,
    lotNo: listTexts('lot')[0] ?? lotTexts[0] ?? findCode(notes, LOT_KEYWORDS.splitText(notes)?.after ?? ''),
    expiry: findExpiryDate(
      [...listTexts('expiry'), ...expiryTexts].join(' ') || (EXPIRY_KEYWORDS.splitText(notes)?.after ?? ''),
      dateOrder,
    ),
  };
}

/** A unit or packaging column holds a word, a count of pieces, or both: "كرتون", "24", "1×24", "كرتون 24". */
function readPackaging(texts: string[]): Pick<ScanLine, 'unit' | 'packSize'> {
  const packs = texts.map((text) => {
    const { before = '', count, after = '' } = PACK_PATTERN.exec(text)?.groups ?? {};
    const word = (before + after).trim();
    // In "500 ml", the number is not a count of pieces.
    const isPack = count !== undefined && (word === '' || PACK_KEYWORDS.matchesWhole(word));
    return isPack ? { unit: word, packSize: Number(count) } : { unit: /\p{L}/u.test(text) ? text : '', packSize: 0 };
  });
  const packSize = packs.find((pack) => pack.packSize > 1)?.packSize;
  return { unit: packs.find(({ unit }) => unit !== '')?.unit ?? null, ...(packSize && { packSize }) };
}

/** Joins a code or date that wraps after a hyphen. In right-to-left text, that hyphen appears at the line's start. */
function joinWrappedCodes(cells: Cell[]): string[] {
  return cells
    .map(({ text }) => text)
    .join('\n')
    .replace(/^(?:-(\w[\w-]*)|([\w-]*\w)-)\n/gm, '$1$2-')
    .split('\n');
}

export function isDetailText(text: string): boolean {
  return (
    /(?<!\d):|:(?!\d)/.test(text) ||
    BARCODE_PATTERN.test(text) ||
    LOT_KEYWORDS.matchesStart(text) ||
    EXPIRY_KEYWORDS.matchesStart(text)
  );
}
