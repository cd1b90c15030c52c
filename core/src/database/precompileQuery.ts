import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { SqlValue } from '../platform';
import type { Db } from './queryBuilder';

type ParameterValues = Record<string, SqlValue | readonly string[]>;

/** Creates the expressions that stand for the parameters of a precompiled query. */
export interface ParameterBinder<Values extends ParameterValues> {
  value<Name extends keyof Values & string>(name: Name): RawBuilder<Values[Name]>;
  /** The right side of `IN`, like `toSqlList`. */
  list(name: keyof Values & string): RawBuilder<string>;
}

/** Takes the position of a parameter's value in the compiled query. */
class Placeholder {
  constructor(readonly name: string) {}
}

function resolveParameter(parameter: unknown, values: ParameterValues): unknown {
  if (!(parameter instanceof Placeholder)) return parameter;
  const value = values[parameter.name];
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/**
 * Builds and compiles a query at its first call only. Without a JIT, as on a phone, that takes several times as long as
 * SQLite needs for an index lookup. For the statements that every sale runs.
 */
export function precompileQuery<Values extends ParameterValues, Row>(
  buildQuery: (db: Db, bind: ParameterBinder<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    compiled ??= buildQuery(db, {
      value: (name) => sql`${new Placeholder(name)}`,
      list: (name) => sql`(SELECT value FROM json_each(${new Placeholder(name)}))`,
    }).compile();
    const parameters = compiled.parameters.map((parameter) => resolveParameter(parameter, values));
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
