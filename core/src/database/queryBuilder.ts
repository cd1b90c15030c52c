import {
  Kysely,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
  type RawBuilder,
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
