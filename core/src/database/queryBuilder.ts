import {
  Kysely,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type AliasedRawBuilder,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
  type RawBuilder,
  type Selectable,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../platform';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

function rejectTransaction(): Promise<void> {
  return Promise.reject(new Error('Kysely transactions are unsupported: use Database.runTransaction'));
}

function createDriver(connection: SqlConnection): Driver {
  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await connection.execute(query.sql, query.parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('Kysely streams are unsupported: use keyset pagination');
    },
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(databaseConnection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: rejectTransaction,
    commitTransaction: rejectTransaction,
    rollbackTransaction: rejectTransaction,
    destroy: () => Promise.resolve(),
  };
}

export function createQueryBuilder(connection: SqlConnection): Db {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(connection),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

/** The right side of `IN`, bound as one JSON parameter, so the statement is the same for any number of values. */
export function toSqlList<Value extends string>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * `tableName INDEXED BY indexName`, for `selectFrom` and joins. SQLite has no statistics here, so it can choose an
 * index that reads more rows. Say at each call which one it would choose.
 */
export function selectThroughIndex<Name extends keyof Tables>(
  tableName: Name,
  indexName: string,
): AliasedRawBuilder<Selectable<Tables[Name]>, Name> {
  // SQLite flattens this subquery. Kysely would put the alias after INDEXED BY, where it is a syntax error.
  return sql<Selectable<Tables[Name]>>`(SELECT * FROM ${sql.table(tableName)} INDEXED BY ${sql.id(indexName)})`.as(
    tableName,
  );
}
