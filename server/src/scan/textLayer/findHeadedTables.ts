import { minBy, sumBy } from 'es-toolkit';
import { classifyHeading, hasRole, type Column, type Table } from './columns';
import { groupCellsByColumn, measureOverlap, measureRowGap, mergeSpans, type Cell, type Row } from './geometry';
import type { TextDocument } from './textDocument';

// In multiples of the font size. A row without a known heading must be closer, since it could start an item's name.
const MAX_HEADING_GAP = 1.8;
const MAX_WRAPPED_HEADING_GAP = 1.25;

const MIN_HEADING_COUNT = 2;

interface Header {
  columns: Column[];
  firstIndex: number;
  lastIndex: number;
}

/** Finds each table header. Its table continues to the next header, across pages. */
export function findHeadedTables(document: TextDocument): Table[] {
  const headers: Header[] = [];
  for (const [index, row] of document.rows.entries()) {
    if (index <= (headers.at(-1)?.lastIndex ?? -1) || !startsHeader(row)) continue;
    const header = readHeader(document.rows, index);
    if (isItemTable(header.columns)) headers.push(header);
  }
  return headers.map(({ columns, lastIndex }, index) => {
    const rows = document.rows.slice(lastIndex, headers[index + 1]?.firstIndex);
    return { columns: widenColumns(document, columns, rows), rows };
  });
}

/** In an image, a heading of one letter, such as «م», can be misread as a digit. */
function startsHeader(row: Row): boolean {
  const headingCount = countHeadings(row);
  const isStrayDigit = ({ text, recognition }: Cell): boolean =>
    recognition !== undefined && headingCount > MIN_HEADING_COUNT && /^\D*\d\D*$/.test(text);
  return (
    headingCount >= MIN_HEADING_COUNT && !hasValue({ ...row, cells: row.cells.filter((cell) => !isStrayDigit(cell)) })
  );
}

function countHeadings({ cells }: Row): number {
  return cells.filter(({ text }) => classifyHeading(text) !== 'unknown').length;
}

/** True if a cell has digits. Percentages are ignored, because a heading can contain one, as in "VAT 15%". */
function hasValue({ cells }: Row): boolean {
  return cells.some(({ text }) => /\d/.test(text) && !/[%٪]/.test(text));
}

/** Adds the adjacent rows of a wrapped or bilingual header to the row at `index`. */
function readHeader(rows: Row[], index: number): Header {
  let firstIndex = index;
  let lastIndex = index;
  while (continuesHeader(rows.slice(firstIndex, lastIndex + 1), rows[lastIndex + 1])) lastIndex += 1;
  while (continuesHeader(rows.slice(firstIndex, lastIndex + 1), rows[firstIndex - 1])) firstIndex -= 1;
  const columns = groupCellsByColumn(rows.slice(firstIndex, lastIndex + 1)).map((cells) => ({
    ...mergeSpans(cells),
    role: classifyHeading(cells.map((cell) => cell.text).join(' ')),
  }));
  return { columns, firstIndex, lastIndex };
}

function continuesHeader(headerRows: Row[], row: Row | undefined): boolean {
  if (!row || hasValue(row)) return false;
  const maxGap = countHeadings(row) > 0 ? MAX_HEADING_GAP : MAX_WRAPPED_HEADING_GAP;
  const spans = groupCellsByColumn(headerRows).map(mergeSpans);
  const joinsColumns = row.cells.some((cell) => spans.filter((span) => measureOverlap(span, cell) > 0).length > 1);
  return !joinsColumns && headerRows.some((headerRow) => Math.abs(measureRowGap(headerRow, row)) <= maxGap);
}

function isItemTable(columns: Column[]): boolean {
  const hasItem = hasRole(columns, 'name') || hasRole(columns, 'quantity');
  return hasItem && (hasRole(columns, 'price') || hasRole(columns, 'amount'));
}

/**
 * Extends each column over the cells of the rows with the most cells, since a heading can be narrower than its values.
 */
function widenColumns({ numbersByCell }: TextDocument, columns: Column[], rows: Row[]): Column[] {
  const valueRows = rows.filter(({ cells }) => cells.some((cell) => numbersByCell.has(cell)));
  const maxCellCount = Math.max(...valueRows.map(({ cells }) => cells.length));
  if (maxCellCount > columns.length) return columns;
  const alignedRows = valueRows
    .filter(({ cells }) => cells.length === maxCellCount)
    .map(({ cells }) => alignCells(cells, columns));
  return columns.map((column, index) => ({
    ...column,
    ...mergeSpans([column, ...alignedRows.flatMap((cells) => cells[index] ?? [])]),
  }));
}

/**
 * Assigns `cells` to distinct `columns` in order, minimizing the total distance. Returns each column's cell, or null.
 */
function alignCells(cells: Cell[], columns: Column[]): (Cell | null)[] {
  const measureDistance = (alignment: (Cell | null)[]): number =>
    sumBy(columns, (column, index) => Math.max(0, -measureOverlap(column, alignment[index] ?? column)));

  // `alignments[count]` is the best placement of the first `count` cells in the columns so far.
  let alignments: (Cell | null)[][] = [[]];
  for (let columnCount = 1; columnCount <= columns.length; columnCount += 1) {
    const withEmptyColumn = alignments.map((alignment) => [...alignment, null]);
    const withNextCell = alignments.map((alignment, count) => [...alignment, cells[count] ?? null]);
    alignments = Array.from({ length: Math.min(columnCount, cells.length) + 1 }, (_, count) => {
      const candidates = [withEmptyColumn[count], withNextCell[count - 1]].filter(
        (alignment) => alignment !== undefined,
      );
      return minBy(candidates, measureDistance) ?? [];
    });
  }
  return alignments[cells.length] ?? [];
}
