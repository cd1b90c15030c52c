export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement. Drivers may bind a number as REAL, so cast a parameter before arithmetic. */
  execute(statement: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** Opens SQLCipher files by name in the app's private database directory. */
export interface SqlDriver {
  /** Creates a missing file. A wrong `key` fails at the first statement. */
  openConnection(options: { fileName: string; key: string }): Promise<SqlConnection>;
  /** The absolute path, for `ATTACH` and `Files`. The file need not exist. */
  getDatabasePath(fileName: string): string;
  /** Deletes a closed database. A missing file is not an error. */
  deleteDatabase(fileName: string): Promise<void>;
}
