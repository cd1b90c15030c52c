import { normalizeSearchText } from '@retail/common/text';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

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

/** Selects the rows whose normalized `column`, a name or an expression, contains every word of `searchText`. */
export function buildSearchFilter(column: string | Expression<unknown>, searchText = ''): RawBuilder<SqlBool> {
  const text = typeof column === 'string' ? sql.ref(column) : column;
  const words = normalizeSearchText(searchText).split(' ', 10);
  return sql`(${sql.join(
    words.map((word) => sql`instr(${text}, ${word}) > 0`),
    sql` AND `,
  )})`;
}
