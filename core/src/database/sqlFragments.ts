import { sql, type Expression, type RawBuilder } from 'kysely';

/** Makes a comparison or an ordering of `text` ignore the case of ASCII letters. */
export function ignoreCase(text: string | Expression<string | null>): RawBuilder<string> {
  return sql`${text} COLLATE NOCASE`;
}

/** The exclusive upper bound of the strings that start with `prefix`. Unlike `LIKE`, a range can use any index. */
export function getPrefixEnd(prefix: string): string {
  return `${prefix}\u{10FFFF}`;
}

/** A table with one row for each of `values`, bound as one parameter. An object's `value` is its JSON. */
export function toSqlTable(values: readonly (string | object)[]): RawBuilder<{ value: string }> {
  return sql`json_each(${JSON.stringify(values)})`;
}
