import { listSearchTerms } from '@retail/common/text';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { DateRange } from '../../domain';

export const PAGE_SIZE = 50;

/** `PAGE_SIZE` for `limit`. With a bound `LIMIT`, SQLite plans the statement again on every execution. */
export const PAGE_LIMIT = sql.lit(PAGE_SIZE);

/** The sort key of the last row of a page. A list whose cursor holds more than that declares its own `PageCursor`. */
export type Cursor = readonly (string | number)[];

export interface PageRequest<PageCursor = Cursor> {
  cursor?: PageCursor | null;
}

export interface Page<Row, PageCursor = Cursor> {
  rows: Row[];
  nextCursor: PageCursor | null;
}

/** Builds a page from the result of a query with `limit(PAGE_LIMIT)`. */
export function buildPage<Row, PageCursor = Cursor>(
  rows: Row[],
  getCursor: (row: Row) => PageCursor,
): Page<Row, PageCursor> {
  const lastRow = rows[PAGE_SIZE - 1];
  return { rows, nextCursor: lastRow ? getCursor(lastRow) : null };
}

/** Selects the rows after `cursor` in a list sorted by `columns`: `>` when ascending and `<` when descending. */
export function buildCursorFilter(
  columns: readonly string[],
  operator: '>' | '<',
  cursor: PageRequest['cursor'],
): RawBuilder<SqlBool> {
  if (!cursor) return sql`true`;
  return sql`(${sql.join(columns.map((column) => sql.ref(column)))}) ${sql.raw(operator)} (${sql.join(cursor)})`;
}

/**
 * Like `buildCursorFilter`, within `range`, for a list whose first sort column is a date. `cursor` replaces the bound of
 * `range` on its side: given both, SQLite seeks to that bound and reads all earlier pages again.
 */
export function buildRangeCursorFilter(
  columns: readonly [dateColumn: string, ...string[]],
  operator: '>' | '<',
  range: DateRange,
  cursor: PageRequest['cursor'],
): RawBuilder<SqlBool> {
  const date = sql.ref(columns[0]);
  if (!cursor) return sql`${date} BETWEEN ${range.from} AND ${range.to}`;
  const rangeEnd = operator === '>' ? sql`${date} <= ${range.to}` : sql`${date} >= ${range.from}`;
  return sql`(${buildCursorFilter(columns, operator, cursor)} AND ${rangeEnd})`;
}

/** Selects the rows whose folded `column`, a name or an expression, contains every term of `searchText`. */
export function buildSearchFilter(column: string | Expression<unknown>, searchText = ''): RawBuilder<SqlBool> {
  const text = typeof column === 'string' ? sql.ref(column) : column;
  const filters = listSearchTerms(searchText).map((term) => sql`instr(${text}, ${term}) > 0`);
  return filters.length > 0 ? sql`(${sql.join(filters, sql` AND `)})` : sql`true`;
}
