import { intersection } from 'es-toolkit';
import { findColumn, type Column, type ColumnRole, type Table } from './columns';
import { measureRowGap, splitBetween, type Cell, type Row } from './geometry';
import { TOTAL_KEYWORDS } from './readTotals';
import type { TextDocument } from './textDocument';

// In multiples of the font size.
const MAX_HALF_LINE_GAP = 1.05;
const MAX_LINE_GAP = 2.1;
// The baselines of an image are estimates.
const GAP_TOLERANCES = { pdf: 0.08, image: 0.2 };

export const VALUE_ROLES: ColumnRole[] = ['quantity', 'price', 'amount'];

/** One printed row of a table, which is several rows of text if a cell wraps. */
export interface TableEntry {
  rows: Row[];
  /** Those of `rows` that have a quantity, a price or an amount. */
  valueRows: Row[];
  /** True if this entry is a total, or one is printed between it and the previous entry. */
  followsTotal: boolean;
}

export function groupTableEntries(
  { numbersByCell, isRecognized }: TextDocument,
  { columns, rows }: Table,
): TableEntry[] {
  const listValueColumns = ({ cells }: Row): Column[] =>
    cells
      .filter((cell) => numbersByCell.has(cell))
      .flatMap((cell) => findColumn(columns, cell) ?? [])
      .filter(({ role }) => VALUE_ROLES.includes(role));
  // With vertical centring, a wrapped cell is offset from its neighbours by half a line.
  const valueGroups = splitBetween(
    rows.filter((row) => listValueColumns(row).length > 0),
    (upper, lower) =>
      measureRowGap(upper, lower) > MAX_HALF_LINE_GAP ||
      intersection(listValueColumns(upper), listValueColumns(lower)).length > 0,
  );
  const ranges = valueGroups.map((valueRows) => {
    const indexes = valueRows.map((row) => rows.indexOf(row));
    return { valueRows, start: Math.min(...indexes), end: Math.max(...indexes) + 1 };
  });
  const gapsAbove = rows.map((row, index) => measureRowGap(rows[index - 1] ?? row, row));
  const isAdjacent = (index: number): boolean => (gapsAbove[index] ?? Infinity) <= MAX_LINE_GAP;
  // A receipt prints each name on a separate row above its numbers.
  const areNamesAbove =
    (ranges[0]?.start ?? 0) > 1 &&
    !!valueGroups[0]?.every(({ cells }) => cells.every((cell) => numbersByCell.has(cell)));
  const boundaries = ranges.map(({ start }, index) => {
    const firstIndex = ranges[index - 1]?.end ?? Math.min(1, start);
    const gaps = gapsAbove.slice(firstIndex, start + 1);
    return (
      firstIndex + findWidestGap(gaps, GAP_TOLERANCES[isRecognized ? 'image' : 'pdf'], areNamesAbove ? 'first' : 'last')
    );
  });

  return ranges.map(({ valueRows, start, end }, index) => {
    const followsTotal = rows.slice(ranges[index - 1]?.end ?? start, end).some(isTotalRow);
    while (start > (boundaries[index] ?? 0) && isAdjacent(start)) start -= 1;
    while (end < (boundaries[index + 1] ?? rows.length) && isAdjacent(end)) end += 1;
    return { rows: rows.slice(start, end), valueRows, followsTotal };
  });
}

/** Returns the cells of `rows` that belong to `column`, from the top. */
export function listColumnCells(rows: Row[], columns: Column[], column: Column): Cell[] {
  return rows.flatMap((row) => row.cells).filter((cell) => findColumn(columns, cell) === column);
}

export function listRoleCells(rows: Row[], columns: Column[], role: ColumnRole): Cell[] {
  return columns.filter((column) => column.role === role).flatMap((column) => listColumnCells(rows, columns, column));
}

/**
 * Returns the index of the widest gap, which cell padding puts between entries. `tieBreak` chooses among equal gaps.
 */
function findWidestGap(gaps: number[], tolerance: number, tieBreak: 'first' | 'last'): number {
  const widestGap = Math.max(...gaps);
  const isWidest = gaps.map((gap) => gap >= widestGap - tolerance);
  return tieBreak === 'first' ? isWidest.indexOf(true) : isWidest.lastIndexOf(true);
}

export function isTotalRow(row: Row): boolean {
  return row.cells.some((cell) => TOTAL_KEYWORDS.matchesStart(cell.text));
}
