// The stored form of a record in the `data` column of a collection table.

export function serializeRecord(record: object): string {
  return JSON.stringify(record);
}

/** Does not validate: a record is validated before it is stored. */
export function parseRecord<Value>(data: string): Value {
  return JSON.parse(data) as Value;
}
