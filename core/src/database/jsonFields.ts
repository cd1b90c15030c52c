import { sql, type RawBuilder } from 'kysely';

/** What SQLite's `->>` returns for a JSON value: 0 or 1 for a boolean, NULL for an absent field, text for an object. */
type ExtractedValue<Value> = Value extends boolean
  ? number
  : Value extends undefined
    ? null
    : Value extends object
      ? string
      : Value;

export type JsonFieldSelector<Value> = <Field extends keyof Value & string>(
  field: Field,
) => RawBuilder<ExtractedValue<Value[Field]>>;

/**
 * Reads the fields of the `Value` that is stored at `objectPath` in the JSON `column` of `master_data` or `local_data`.
 * A field name is checked against `Value`, so a rename fails to compile instead of making the query return NULL.
 *
 * @example createJsonFieldSelector<Party>('master_data.data')('phone')
 */
export function createJsonFieldSelector<Value>(column: string, objectPath = '$'): JsonFieldSelector<Value> {
  return (field) => sql`(${sql.ref(column)} ->> ${sql.lit(`${objectPath}.${field}`)})`;
}
