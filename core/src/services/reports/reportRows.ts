import { groupBy } from 'es-toolkit';
import { expressionBuilder, sql, type AliasableExpression, type RawBuilder } from 'kysely';
import { createJsonFieldSelector, type Tables } from '../../database';
import type { DateRange, MasterRecord } from '../../domain';
import {
  sumColumns,
  type ColumnKey,
  type DrillDownFilter,
  type DrillDownTarget,
  type ReportRow,
} from '../../domain/reports';
import type { Cursor, Page } from '../framework';
import type { ReportContext } from './reportDefinition';

const RECORD_NAME = createJsonFieldSelector<Extract<MasterRecord, { name: string }>>('master_data.data')('name');

export function buildDateFilter({ from, to }: DateRange): RawBuilder<boolean> {
  return sql`businessDate BETWEEN ${from} AND ${to}`;
}

/** The name of the master record whose ID is in the outer query's `idColumn`, or null if the record has not synced. */
export function selectRecordName(idColumn: string): AliasableExpression<string | null> {
  return expressionBuilder<Tables>()
    .selectFrom('master_data')
    .select(RECORD_NAME.as('name'))
    .where('master_data.id', '=', sql.ref<string>(idColumn))
    .$asScalar();
}

export function buildDocumentsTarget(filter: DrillDownFilter): DrillDownTarget {
  return { kind: 'documents', filter };
}

export function limitTargetToBranch(row: ReportRow, branchId: string): ReportRow {
  const { target } = row;
  if (target?.kind === 'documents') return { ...row, target: { ...target, filter: { ...target.filter, branchId } } };
  if (target?.kind === 'report') return { ...row, target: { ...target, selection: { ...target.selection, branchId } } };
  return row;
}

/** A report without rows gets no total. */
export function appendTotal(
  { t }: ReportContext,
  rows: ReportRow[],
  titleColumn: ColumnKey,
  summedColumns: readonly ColumnKey[],
  target?: DrillDownTarget,
): ReportRow[] {
  if (rows.length === 0) return rows;
  const cells = { [titleColumn]: t('lines.total'), ...sumColumns(rows, summedColumns) };
  return [...rows, { id: 'total', emphasis: 'total', cells, target }];
}

/** Adds one total for each value of the `currency` column. */
export function appendCurrencyTotals(
  { t }: ReportContext,
  rows: ReportRow[],
  titleColumn: ColumnKey,
  summedColumns: readonly ColumnKey[],
): ReportRow[] {
  const totalRows = Object.entries(groupBy(rows, (row) => String(row.cells.currency))).map(
    ([currency, currencyRows]): ReportRow => ({
      id: `total:${currency}`,
      emphasis: 'total',
      cells: { [titleColumn]: t('lines.total'), currency, ...sumColumns(currencyRows, summedColumns) },
    }),
  );
  return [...rows, ...totalRows];
}

type PageLoader<Row, PageCursor> = (cursor: PageCursor | null) => Promise<Page<Row, PageCursor>>;

export async function visitPages<Row, PageCursor>(
  loadPage: PageLoader<Row, PageCursor>,
  visitRows: (rows: Row[]) => unknown,
): Promise<void> {
  let cursor: PageCursor | null = null;
  do {
    const page: Page<Row, PageCursor> = await loadPage(cursor);
    await visitRows(page.rows);
    cursor = page.nextCursor;
  } while (cursor);
}

export async function collectPages<Row>(loadPage: PageLoader<Row, Cursor>): Promise<Row[]> {
  const allRows: Row[] = [];
  await visitPages(loadPage, (rows) => allRows.push(...rows));
  return allRows;
}
