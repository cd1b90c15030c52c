import { range, sumBy } from 'es-toolkit';
import type { Column, ColumnRole, Table } from './columns';
import { groupCellsByColumn, measureOverlap, mergeSpans, type Cell, type Row } from './geometry';
import { equalsWhenRounded } from './lineAmounts';
import { isTotalRow } from './tableEntries';
import type { TextDocument } from './textDocument';

/** Bounds the search above each total. */
const MAX_ROW_COUNT = 60;
const MAX_TOTAL_COUNT = 8;

/**
 * Finds a table that has neither known headings nor products, as on a receipt, a one-line invoice or a credit note: the
 * amounts directly above a total, if they add up to it.
 */
export function inferAmountList(document: TextDocument): Table | null {
  const { rows, numbersByCell } = document;
  const totalRows = rows.filter(isTotalRow).slice(0, MAX_TOTAL_COUNT);
  const tables = totalRows.flatMap((totalRow) =>
    totalRow.cells.flatMap((totalCell) =>
      numbersByCell.get(totalCell)?.value ? findAddends(document, totalRow, totalCell) : [],
    ),
  );
  return tables[0] ?? null;
}

function findAddends(document: TextDocument, totalRow: Row, totalCell: Cell): Table[] {
  const { rows, numbersByCell } = document;
  const end = rows.indexOf(totalRow);
  const total = numbersByCell.get(totalCell);
  const findAmountCell = ({ cells }: Row): Cell | undefined =>
    cells.find((cell) => numbersByCell.has(cell) && measureOverlap(cell, totalCell) > 0);
  const start = range(end - 1, Math.max(-1, end - MAX_ROW_COUNT), -1).find((index) => {
    const amountCells = rows.slice(index, end).flatMap((row) => findAmountCell(row) ?? []);
    return (
      total &&
      equalsWhenRounded(
        sumBy(amountCells, (cell) => numbersByCell.get(cell)?.value ?? 0),
        total,
      )
    );
  });
  if (start === undefined) return [];
  const itemRows = rows.slice(start, end).filter(findAmountCell);
  if (itemRows.some(isTotalRow)) return [];

  const cellGroups = groupCellsByColumn(itemRows);
  const amountCells = cellGroups.find((cells) => cells.some((cell) => itemRows.map(findAmountCell).includes(cell)));
  const quantityCells = cellGroups.find(
    (cells) => cells !== amountCells && cells.length === itemRows.length && areQuantities(cells),
  );
  const rolesByGroup = new Map<Cell[] | undefined, ColumnRole>([
    [quantityCells, 'quantity'],
    [amountCells, 'amount'],
  ]);
  const columns = cellGroups.map((cells): Column => ({
    ...mergeSpans(cells),
    role: rolesByGroup.get(cells) ?? 'unknown',
  }));
  return [{ columns, rows: rows.slice(Math.max(0, start - 1), end) }];
}

function areQuantities(cells: Cell[]): boolean {
  const areRowNumbers = cells.every(({ text }, index) => text === String(index + 1));
  return !areRowNumbers && cells.every(({ text }) => /^[1-9]\d{0,2}$/.test(text));
}
