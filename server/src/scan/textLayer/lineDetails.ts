import type { ScanLine } from '@retail/common/api';
import { partition } from 'es-toolkit';
import { findExpiryDate } from '../dates';
import { EXPIRY_KEYWORDS, LOT_KEYWORDS, type Column, type ColumnRole } from './columns';
import type { Cell } from './geometry';
import { findCode } from './labelledValues';
import { listColumnCells, type TableEntry } from './tableEntries';
import type { TextDocument } from './textDocument';

/** UPC-A, EAN-13 or GTIN-14. Shorter numbers are too often the supplier's own codes. */
export const BARCODE_PATTERN = /^\d{12,14}$/;

/** Reads each detail from its column, or else from a note under the name, such as "Lot: A12". */
export function readLineDetails(
  { dateOrder }: TextDocument,
  columns: Column[],
  entry: TableEntry,
): Pick<ScanLine, 'unit' | 'barcode' | 'lotNo' | 'expiry'> {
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
    unit: listTexts('unit')[0] ?? null,
    barcode: listTexts('barcode')[0] ?? otherTexts.find((text) => BARCODE_PATTERN.test(text)) ?? null,
    lotNo: listTexts('lot')[0] ?? lotTexts[0] ?? findCode(notes, LOT_KEYWORDS.splitText(notes)?.after ?? ''),
    expiry: findExpiryDate(
      [...listTexts('expiry'), ...expiryTexts].join(' ') || (EXPIRY_KEYWORDS.splitText(notes)?.after ?? ''),
      dateOrder,
    ),
  };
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
