import { groupBy, meanBy, partition, sortBy, takeRightWhile } from 'es-toolkit';
import { findDate, findExpiryDate } from '../dates';
import { hasRole, type Column, type ColumnRole, type Table } from './columns';
import { groupCellsByColumn, measureOverlap, mergeSpans, type Cell, type Row } from './geometry';
import { equalsWhenRounded } from './lineAmounts';
import { BARCODE_PATTERN } from './lineDetails';
import { isUnit } from './numbers';
import { isTotalLabel } from './readTotals';
import type { TextDocument } from './textDocument';

/** Bounds the cubic search in `findProducts`. */
const MAX_NUMBERS_IN_ROW = 12;
const MAX_LEADING_ROW_COUNT = 2;
const MAX_TAX_CODE_LENGTH = 3;

interface Product {
  factors: [Cell, Cell];
  amount: Cell;
}

/**
 * Finds a table from the rows in which one number is the product of two others. Those numbers identify the quantity,
 * price and amount columns. The other columns take their roles from `headedColumns`, or else from their values.
 */
export function inferTable(document: TextDocument, headedColumns: Column[]): Table | null {
  const productRows = document.rows.filter(
    (row) => findProducts(document, row).length > 0 && !row.cells.some(isTotalLabel),
  );
  const products = productRows.flatMap((row) => findProducts(document, row));
  const cellGroups = groupCellsByColumn(productRows);
  const findGroupIndex = (cell: Cell): number => cellGroups.findIndex((cells) => cells.includes(cell));

  // Each product gives a triple of column indexes: the amount's and both factors'.
  const indexTriples = products
    .map(({ factors, amount }) => [amount, ...factors].map(findGroupIndex))
    .filter((indexes) => new Set(indexes).size === indexes.length);
  // The most frequent triple is chosen. On a tie it is the one whose columns are closest together, since a row number
  // of 1 gives the same product as a quantity of 1.
  const rankedTriples = sortBy(Object.values(groupBy(indexTriples, String)), [
    (equalTriples) => -equalTriples.length,
    ([indexes = []]) => Math.max(...indexes) - Math.min(...indexes),
  ]);
  const [amountCells, ...factorGroups] = rankedTriples[0]?.[0]?.map((index) => cellGroups[index] ?? []) ?? [];
  const firstRow = productRows.find(({ cells }) => cells.some((cell) => amountCells?.includes(cell)));
  if (!firstRow) return null;

  // The quantity is the factor with fewer decimals or, on a tie, the smaller one.
  const [quantityCells, priceCells] = sortBy(factorGroups, [
    (cells) => meanBy(cells, (cell) => document.numbersByCell.get(cell)?.decimalCount ?? 0),
    (cells) => meanBy(cells, (cell) => document.numbersByCell.get(cell)?.value ?? 0),
  ]);
  const rolesByGroup = new Map<Cell[] | undefined, ColumnRole>([
    [quantityCells, 'quantity'],
    [priceCells, 'price'],
    [amountCells, 'amount'],
  ]);
  const columns = cellGroups.map((cells): Column => ({
    ...mergeSpans(cells),
    role: rolesByGroup.get(cells) ?? findHeadedRole(headedColumns, cells) ?? classifyValues(document, cells),
  }));
  // A receipt prints each name on a separate row, so its name column spans all the others.
  if (!hasRole(columns, 'name') && !hasRole(columns, 'unknown')) columns.push({ ...mergeSpans(columns), role: 'name' });
  return { columns, rows: document.rows.slice(findTableStart(document, firstRow)) };
}

/** Returns the index of the row above the first line, whose name can start above its numbers. */
function findTableStart({ rows, numbersByCell }: TextDocument, firstProductRow: Row): number {
  const index = rows.indexOf(firstProductRow);
  // A receipt can print a tax code beside each name.
  const isNameRow = ({ cells }: Row): boolean =>
    cells.filter((cell) => cell.text.length > MAX_TAX_CODE_LENGTH && !numbersByCell.has(cell)).length === 1 &&
    cells.length <= 2;
  const nameRows = takeRightWhile(
    rows.slice(0, index).slice(-MAX_LEADING_ROW_COUNT),
    (row) => row.cells.length === 1 || isNameRow(row),
  );
  return Math.max(0, index - nameRows.length - 1);
}

function findHeadedRole(headedColumns: Column[], cells: Cell[]): ColumnRole | undefined {
  return headedColumns.find((column) => column.role !== 'unknown' && measureOverlap(column, mergeSpans(cells)) > 0)
    ?.role;
}

function findProducts({ numbersByCell }: TextDocument, row: Row): Product[] {
  const numbers = row.cells.flatMap((cell) => {
    const number = numbersByCell.get(cell);
    return number?.value ? { ...number, value: Math.abs(number.value), cell } : [];
  });
  if (numbers.length > MAX_NUMBERS_IN_ROW) return [];
  const [percentages, values] = partition(numbers, (number) => number.isPercent);
  const multipliers = [1, ...percentages.flatMap(({ value }) => [1 - value / 100, 1 + value / 100])];

  const pairs = values.flatMap((first, index) => values.slice(index + 1).map((second) => ({ first, second })));
  return pairs.flatMap(({ first, second }) =>
    values
      .filter((amount) => amount !== first && amount !== second)
      .filter((amount) =>
        multipliers.some((multiplier) => equalsWhenRounded(first.value * second.value * multiplier, amount)),
      )
      .map((amount): Product => ({ factors: [first.cell, second.cell], amount: amount.cell })),
  );
}

function classifyValues({ dateOrder, numbersByCell }: TextDocument, cells: Cell[]): ColumnRole {
  if (cells.every((cell) => BARCODE_PATTERN.test(cell.text))) return 'barcode';
  if (cells.every((cell) => isUnit(cell.text))) return 'unit';
  // A full date can be a delivery date, but a month alone is an expiry.
  const isMonth = (cell: Cell): boolean =>
    !numbersByCell.has(cell) &&
    findDate(cell.text, dateOrder) === null &&
    findExpiryDate(cell.text, dateOrder) !== null;
  return cells.every((cell) => !/\p{L}/u.test(cell.text) && isMonth(cell)) ? 'expiry' : 'unknown';
}
