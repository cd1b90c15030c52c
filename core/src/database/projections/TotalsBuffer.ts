import { mapValues } from 'es-toolkit';
import type { Db } from '../queryBuilder';
import { upsertRows } from '../rowBatches';
import { TOTALS_TABLES, type TotalsTableName } from '../schema/totalsTables';
import type { Tables } from '../tables';

/** 1 adds a document's effects and -1 subtracts them. */
export type Sign = 1 | -1;

type TotalsRow = Record<string, string | number>;

const COLUMNS_BY_TABLE = mapValues(TOTALS_TABLES, ({ key, values }) => ({
  keyColumns: Object.keys(key),
  sumColumns: Object.keys(values),
}));

/** Merges changes to the totals tables by key, and writes them with one statement per table. */
export class TotalsBuffer {
  private readonly changesByTable = new Map<TotalsTableName, Map<string, TotalsRow>>();

  /** Takes ownership of `row`: the buffer stores the merged sums in it. */
  addRow<Name extends TotalsTableName>(tableName: Name, sign: Sign, row: Tables[Name]): void {
    const { keyColumns, sumColumns } = COLUMNS_BY_TABLE[tableName];
    const changes = this.changesByTable.get(tableName) ?? new Map<string, TotalsRow>();
    this.changesByTable.set(tableName, changes);

    const change: TotalsRow = row;
    const key = keyColumns.map((column) => change[column]).join('\0');
    const previous = changes.get(key);
    const getSum = (column: string): number => Number(previous?.[column] ?? 0) + sign * Number(change[column]);
    // A sum past 2^53 would be rounded, and a void would leave that error behind. SQLite adds a separate row exactly.
    const canMerge = sumColumns.every((column) => Number.isSafeInteger(getSum(column)));
    for (const column of sumColumns) change[column] = canMerge ? getSum(column) : sign * Number(change[column]);
    changes.set(canMerge ? key : `${key}\0${changes.size}`, change);
  }

  /** The merged changes that are not zero. */
  listChanges<Name extends TotalsTableName>(tableName: Name): Tables[Name][] {
    const { sumColumns } = COLUMNS_BY_TABLE[tableName];
    const rows = [...(this.changesByTable.get(tableName)?.values() ?? [])];
    return rows.filter((row) => sumColumns.some((column) => row[column] !== 0)) as Tables[Name][];
  }

  /** Adds the changes to the stored sums, and empties the buffer. */
  async flush(db: Db): Promise<void> {
    for (const tableName of this.changesByTable.keys()) {
      const additions = COLUMNS_BY_TABLE[tableName].sumColumns.map(
        (column) => `${column} = ${column} + excluded.${column}`,
      );
      await upsertRows(db, tableName, this.listChanges(tableName), additions.join(', '));
    }
    this.changesByTable.clear();
  }
}
