import { normalizeSearchText } from '@retail/common/text';
import { compact, memoize } from 'es-toolkit';
import { validate as isUuid } from 'uuid';
import { reportProgress, visitInSlices, type JobControl } from '../../platform';
import { parseText } from './cellValues';
import { ColumnReader, DATE_FIELDS, NUMBER_FIELDS } from './ColumnReader';
import { groupRows, type GroupingRules, type RecordRow, type RowGroup } from './groupRows';
import type { Field } from './fields';
import { findFieldElement } from './headers';
import { RowReader } from './RowReader';
import type { Cell } from './sheet';
import { sortErrors, type ReadOptions, type RowError, type Table, type TableLayout, type TableRow } from './table';

const TOTAL_LABEL = /^((grand |sub ?)?totals?|sum|(ال)?(مجموع|اجمالي)( الكلي| العام| النهائي| الفرعي)?) ?:?$/;
const IDENTIFYING_FIELDS: readonly Field[] = ['id', 'barcode', 'phone', 'unit', 'type', 'expiryDate'];

export interface TableContent<Row> {
  layout: TableLayout;
  groups: RowGroup<Row>[];
  errors: RowError[];
  /** The row numbers of total rows, separator rows, and repeated or secondary header rows. */
  skippedRows: number[];
  /** The row number of each invalid row, by the normalized text of its name cell. */
  invalidRowByName: Map<string, number>;
}

interface TableDefinition<Values> extends GroupingRules<Values & RecordRow> {
  readValues: (reader: RowReader) => Values;
}

function findCell({ cells }: TableRow, { mapping }: TableLayout, field: Field): Cell | null {
  return findFieldElement(cells, mapping, field);
}

/** An item can be named "Total", so a row that has one of `IDENTIFYING_FIELDS` beside that name is not a total row. */
function isTotalRow(row: TableRow, table: Table): boolean {
  const nameCell = findCell(row, table, 'name');
  const hasLabel = (nameCell ? [nameCell] : compact(row.cells)).some(({ text }) =>
    TOTAL_LABEL.test(normalizeSearchText(text)),
  );
  return hasLabel && (!nameCell || !IDENTIFYING_FIELDS.some((field) => findCell(row, table, field)));
}

/** Printed reports repeat the header on each page, and some put a row of units below it. */
function isHeaderRow(row: TableRow, table: Table): boolean {
  if (row.cells.every((cell, index) => (cell?.text ?? '') === table.columns[index]?.header)) return true;
  if (row.row !== table.headerRow + 1 || row.cells.some((cell) => /\p{N}/u.test(cell?.text ?? ''))) return false;
  const nameCell = findCell(row, table, 'name');
  return !nameCell || nameCell.isMergeCopy === true || /^[([-]/.test(nameCell.text);
}

function isSeparatorRow({ cells }: TableRow): boolean {
  return !cells.some((cell) => cell && /[\p{L}\p{N}?]/u.test(cell.text));
}

/**
 * Detects each column's convention from all its cells, and returns the function that gives a field's `ColumnReader`.
 */
async function prepareColumnReaders(table: Table, options: ReadOptions): Promise<(field: Field) => ColumnReader> {
  const getColumnReader = memoize((field: Field) => {
    const header = findFieldElement(table.columns, table.mapping, field)?.header ?? '';
    return new ColumnReader(header, options.conventions?.[field] ?? []);
  });
  const isMapped = (field: Field): boolean => typeof table.mapping[field] === 'number';
  const [numberFields, dateFields] = [NUMBER_FIELDS.filter(isMapped), DATE_FIELDS.filter(isMapped)];
  await visitInSlices(table.rows, (row) => {
    for (const field of numberFields) getColumnReader(field).detectNumberConvention(findCell(row, table, field));
    for (const field of dateFields) getColumnReader(field).detectDateConvention(findCell(row, table, field));
  });
  return getColumnReader;
}

export async function readTable<Values>(
  table: Table,
  options: ReadOptions,
  control: JobControl,
  definition: TableDefinition<Values>,
): Promise<TableContent<Values & RecordRow>> {
  const { rows, maxCellCount, errors: tableErrors, ...layout } = table;
  const getColumnReader = await prepareColumnReaders(table, options);
  const validRows: (Values & RecordRow)[] = [];
  const cellErrors: RowError[] = [];
  const skippedRows: number[] = [];

  function readRow(tableRow: TableRow): void {
    const reader = new RowReader(tableRow, layout, getColumnReader);
    if (tableRow.cells.slice(maxCellCount).some(Boolean)) reader.addError(null, 'rowHasExtraCells');
    const name = reader.readValue('name', parseText) ?? '';
    if (name === '') reader.addError('name', 'cellRequired');
    // An ID that is not a UUID comes from another program, and is ignored.
    const id = reader.readValue('id', ({ text }) => (isUuid(text) ? text : null));
    const row = { row: tableRow.row, name, ...definition.readValues(reader), id };
    if (reader.errors.length === 0) validRows.push(row);
    cellErrors.push(...reader.errors);
  }

  const readableRows = tableErrors.length === 0 ? rows : [];
  await visitInSlices(readableRows, (row, index) => {
    if (isSeparatorRow(row) || isHeaderRow(row, table) || isTotalRow(row, table)) skippedRows.push(row.row);
    else readRow(row);
    reportProgress(control, index / rows.length);
  });

  const { groups, errors: groupErrors } = await groupRows(validRows, definition);
  const errors = sortErrors([...tableErrors, ...cellErrors, ...groupErrors]);
  const invalidRowNumbers = new Set(errors.map(({ row }) => row));
  const invalidRowByName = new Map<string, number>();
  await visitInSlices(rows, (row) => {
    if (invalidRowNumbers.has(row.row))
      invalidRowByName.set(normalizeSearchText(findCell(row, layout, 'name')?.text ?? ''), row.row);
  });
  return { layout, groups, errors, skippedRows, invalidRowByName };
}
