/** The values that merge independently, by field name. A field without a value is absent or undefined. */
export type FieldValues = Record<string, unknown>;

/** The fields named `${prefix}${key}` that have a value, by key. */
export function selectPrefixedValues<Value>(values: FieldValues, prefix: string): Map<string, Value> {
  return new Map(
    Object.entries(values)
      .filter(([field, value]) => field.startsWith(prefix) && value !== undefined)
      .map(([field, value]) => [field.slice(prefix.length), value as Value]),
  );
}

/** The fields that hold one property of the record. The others have a colon in their name. */
export function selectPlainValues(values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !field.includes(':') && value !== undefined),
  );
}
