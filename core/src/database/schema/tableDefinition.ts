/** A column's SQL definition, and the TypeScript type of its values. */
export interface Column<Value = unknown> {
  sqlType: 'TEXT' | 'INTEGER';
  isNullable: boolean;
  /** Never set. It only carries `Value`. */
  value?: Value;
}

type Columns = Record<string, Column>;

export function text<Value extends string = string>(): Column<NoInfer<Value>> {
  return { sqlType: 'TEXT', isNullable: false };
}

/** A boolean is 0 or 1. */
export function integer<Value extends number = number>(): Column<NoInfer<Value>> {
  return { sqlType: 'INTEGER', isNullable: false };
}

export function nullable<Value>(column: Column<Value>): Column<Value | null> {
  return { ...column, isNullable: true };
}

export interface TableDefinition {
  /** The primary key, in index order. */
  key: Columns;
  /** The other columns. */
  values: Columns;
  /** By name: what follows `CREATE INDEX name ON table`. */
  indexes?: Record<string, string>;
  /** Without it, rows are stored in key order, and each index repeats the key. */
  hasRowid?: boolean;
}

type RowOfColumns<Definition extends Columns> = {
  [Name in keyof Definition]: Definition[Name] extends Column<infer Value> ? Value : never;
};

export type RowOf<Table extends TableDefinition> = RowOfColumns<Table['key'] & Table['values']>;

/** The statements that create a table and its indexes. */
export function buildTableStatements(tableName: string, table: TableDefinition): string[] {
  const { key, values, indexes = {}, hasRowid } = table;
  const columns = Object.entries({ ...key, ...values }).map(
    ([name, { sqlType, isNullable }]) => `${name} ${sqlType}${isNullable ? '' : ' NOT NULL'}`,
  );
  const options = hasRowid ? 'STRICT' : 'STRICT, WITHOUT ROWID';
  return [
    `CREATE TABLE ${tableName} (${columns.join(', ')}, PRIMARY KEY (${Object.keys(key).join(', ')})) ${options}`,
    ...Object.entries(indexes).map(([name, definition]) => `CREATE INDEX ${name} ON ${tableName} ${definition}`),
  ];
}
