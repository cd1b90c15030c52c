import { groupBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { DateRange } from '../../domain';
import {
  sumColumns,
  type ColumnKey,
  type DrillDownFilter,
  type DrillDownTarget,
  type ReportRow,
} from '../../domain/reports';
import type { Cursor, Page } from '../framework';
import type { ReportContext } from './reportDefinition';

export function buildDateFilter({ from, to }: DateRange, column = 'businessDate'): RawBuilder<boolean> {
  return sql`${sql.ref(column)} BETWEEN ${from} AND ${to}`;
}

/** The name of the master record whose ID is in `idColumn`, or null if the record has not synced yet. */
export function selectRecordName(idColumn: string): RawBuilder<string | null> {
  return sql`(SELECT data ->> '$.name' FROM master_data WHERE master_data.id = ${sql.ref(idColumn)})`;
}

export function buildDocumentsTarget(filter: DrillDownFilter): DrillDownTarget {
  return { kind: 'documents', filter };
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

type PageLoader<Row> = (cursor: Cursor | null) => Promise<Page<Row>>;

export async function visitPages<Row>(loadPage: PageLoader<Row>, visitRows: (rows: Row[]) => unknown): Promise<void> {
  let cursor: Cursor | null = null;
  do {
    const page: Page<Row> = await loadPage(cursor);
    await visitRows(page.rows);
    cursor = page.nextCursor;
  } while (cursor);
}

export async function collectPages<Row>(loadPage: PageLoader<Row>): Promise<Row[]> {
  const allRows: Row[] = [];
  await visitPages(loadPage, (rows) => allRows.push(...rows));
  return allRows;
}
