import { sql, type AliasedRawBuilder } from 'kysely';
import type { IndexName } from './schema/projectionSchema';
import type { Tables } from './tables';

export type { IndexName };

/**
 * `table AS alias INDEXED BY indexName`, for `selectFrom` and joins. The app never runs `ANALYZE`, so SQLite has no
 * statistics from which to choose between two usable indexes. Say at each call which plan the hint prevents.
 */
export function withIndex<Table extends keyof Tables, Alias extends string = Table>(
  table: Table,
  indexName: IndexName,
  alias?: Alias,
): AliasedRawBuilder<Tables[Table], NoInfer<Alias>> {
  return sql<Tables[Table]>`${sql.table(table)}`.as<Alias>(
    sql`${sql.id(alias ?? table)} INDEXED BY ${sql.id(indexName)}`,
  );
}
