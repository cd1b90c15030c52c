import { dropWhile, maxBy, sumBy } from 'es-toolkit';
import type { Column } from './columns';
import { mergeSpans, splitBetween, type Cell } from './geometry';
import { isDetailText } from './lineDetails';
import { listColumnCells, type TableEntry } from './tableEntries';
import type { TextDocument } from './textDocument';

const WORD = /(?<![\p{L}\d-])\p{L}{2,}(?![\p{L}\d-])/gu;
const ROW_NUMBER = /^(\d+)[-.) ]* /;
/** Capitals and at least six digits, as in "EC21-41-71". A size such as "20W50" has fewer. */
const ITEM_CODE = /^[A-Z]{0,3}(?:\d[-/ ]*){6,}$/;
/** In points. */
const FONT_SIZE_TOLERANCE = 0.3;
/** A word's width is estimated from its length, so this fraction of the column's width counts as full. */
const FULL_LINE_RATIO = 0.9;

interface NameLine extends Cell {
  fontSize: number;
}

/** Returns the item name of each entry, or '' if it has none. */
export function readLineNames(document: TextDocument, columns: Column[], entries: TableEntry[]): string[] {
  const nameColumn = findNameColumn(document, columns, entries);
  const linesByEntry = entries.map((entry) => (nameColumn ? listNameLines(document, entry, columns, nameColumn) : []));
  const columnWidth = Math.max(...linesByEntry.flat().map(getWidth));
  const names = linesByEntry.map((lines) => {
    const [nameLines = []] = splitBetween(lines, (previous, next) => !isWrapped(previous, next, columnWidth));
    // Text after a colon describes the item.
    return nameLines
      .map((line) => line.text)
      .join(' ')
      .replace(/\s*:(\s.*)?$/, '');
  });
  const hasRowNumbers =
    names.length > 1 && names.every((name, index) => ROW_NUMBER.exec(name)?.[1] === String(index + 1));
  return hasRowNumbers ? names.map((name) => name.replace(ROW_NUMBER, '')) : names;
}

/** Chooses the column by its content, since a heading such as "Item" is used for codes as well as for names. */
function findNameColumn(
  { isRightToLeft, numbersByCell }: TextDocument,
  columns: Column[],
  entries: TableEntry[],
): Column | undefined {
  const countWordLetters = (entry: TableEntry, column: Column): number =>
    listColumnCells(entry.rows, columns, column)
      .filter((cell) => !numbersByCell.has(cell))
      .flatMap((cell) => cell.text.match(WORD) ?? [])
      .join('').length;
  const hasMostlyWords = (column: Column): boolean =>
    entries.filter((entry) => countWordLetters(entry, column) > 0).length > entries.length / 2;
  const textColumns = columns.filter(({ role }) => role === 'name' || role === 'unknown');
  const headedColumns = textColumns.filter((column) => column.role === 'name' && hasMostlyWords(column));
  return (
    headedColumns.at(isRightToLeft ? -1 : 0) ??
    maxBy(textColumns, (column) => sumBy(entries, (entry) => countWordLetters(entry, column)))
  );
}

function listNameLines(
  { isRightToLeft }: TextDocument,
  entry: TableEntry,
  columns: Column[],
  nameColumn: Column,
): NameLine[] {
  const lines = entry.rows.flatMap((row) => {
    const columnCells = listColumnCells([row], columns, nameColumn);
    // A number beside the name is a row number or a code whose column has no heading.
    const cells = columnCells.length > 1 ? columnCells.filter(hasLetter) : columnCells;
    if (cells.length === 0) return [];
    const texts = cells.map((cell) => cell.text);
    return { ...mergeSpans(cells), text: (isRightToLeft ? texts.reverse() : texts).join(' '), fontSize: row.fontSize };
  });
  return dropWhile(lines, (line) => !hasLetter(line));
}

/** True if `next` continues the name: its first word would not have fitted after `previous`. Otherwise it is a note. */
function isWrapped(previous: NameLine, next: NameLine, columnWidth: number): boolean {
  if (
    isDetailText(next.text) ||
    ITEM_CODE.test(next.text) ||
    Math.abs(next.fontSize - previous.fontSize) > FONT_SIZE_TOLERANCE
  )
    return false;
  const [firstWord = ''] = next.text.split(' ');
  const firstWordWidth = (getWidth(next) * (firstWord.length + 1)) / next.text.length;
  return getWidth(previous) + firstWordWidth > columnWidth * FULL_LINE_RATIO;
}

function hasLetter(cell: Cell): boolean {
  return /\p{L}/u.test(cell.text);
}

function getWidth(cell: Cell): number {
  return cell.right - cell.left;
}
