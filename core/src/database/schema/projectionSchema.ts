import { DEBT_TABLES } from './debtTables';
import { DOCUMENT_TABLES } from './documentTables';
import { MERGE_TABLES } from './mergeTables';
import { SEARCH_TABLES } from './searchTables';
import { STOCK_TABLES } from './stockTables';
import { buildTableStatements, type RowOf, type TableDefinition } from './tableDefinition';
import { TOTALS_TABLES } from './totalsTables';

/** Increment after any change to these tables or to a document's effects. Databases then rebuild when they open. */
export const PROJECTION_VERSION = 18;

export const PROJECTION_TABLES = {
  ...DOCUMENT_TABLES,
  ...TOTALS_TABLES,
  ...STOCK_TABLES,
  ...DEBT_TABLES,
  ...MERGE_TABLES,
  ...SEARCH_TABLES,
};

type Definitions = typeof PROJECTION_TABLES;

export type ProjectionRows = { [Name in keyof Definitions]: RowOf<Definitions[Name]> };

export type IndexName = {
  [Name in keyof Definitions]: Definitions[Name] extends { indexes: infer Indexes } ? keyof Indexes : never;
}[keyof Definitions];

export const PROJECTION_TABLE_NAMES = Object.keys(PROJECTION_TABLES);

/** Deletes a row whose sums became zero. A `DELETE` after each write would add ten statements to a sale. */
function buildZeroRowTrigger(tableName: string, { key, values }: TableDefinition): string {
  const isZero = Object.keys(values).map((column) => `new.${column} = 0`);
  const hasKey = Object.keys(key).map((column) => `${column} = new.${column}`);
  return `CREATE TRIGGER ${tableName}_delete_zero AFTER UPDATE ON ${tableName} WHEN ${isZero.join(' AND ')}
    BEGIN DELETE FROM ${tableName} WHERE ${hasKey.join(' AND ')}; END`;
}

export function buildProjectionSchemaStatements(): string[] {
  return [
    ...Object.entries(PROJECTION_TABLES).flatMap(([name, table]) => buildTableStatements(name, table)),
    ...Object.entries(TOTALS_TABLES).map(([name, table]) => buildZeroRowTrigger(name, table)),
  ];
}
