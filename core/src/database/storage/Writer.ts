import { Mutex } from 'async-mutex';
import type { SqlConnection } from '../../platform';
import { createQueryBuilder, type Db } from '../queryBuilder';

/** Serializes all transactions on the one connection that writes. */
export class Writer {
  readonly db: Db;
  private readonly mutex = new Mutex();
  private commitCallbacks: (() => void)[] = [];

  constructor(private readonly connection: SqlConnection) {
    this.db = createQueryBuilder(connection);
  }

  /** Not reentrant: `callback` must not start another transaction. */
  runTransaction<Result>(callback: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.commitCallbacks = [];
      await this.connection.execute('BEGIN IMMEDIATE');
      let result: Result;
      try {
        result = await callback();
        await this.connection.execute('COMMIT');
      } catch (error) {
        // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails. `error` is the cause.
        await this.connection.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
      for (const commitCallback of this.commitCallbacks) commitCallback();
      return result;
    });
  }

  /** Runs `callback` if the current transaction commits. */
  runAfterCommit(callback: () => void): void {
    this.commitCallbacks.push(callback);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}
