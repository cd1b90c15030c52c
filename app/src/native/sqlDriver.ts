import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlRow } from '@retail/core/platform';

/** op-sqlite creates `directory` when it opens the first database. */
export function createNativeSqlDriver(directory: string): SqlDriver {
  return {
    async openConnection({ fileName, key }) {
      // A build without SQLCipher ignores `encryptionKey` and writes plaintext.
      if (!isSQLCipher())
        throw new Error('op-sqlite was built without SQLCipher: set op-sqlite.sqlcipher in package.json');
      const database = open({ name: fileName, location: directory, encryptionKey: key });
      return {
        async execute(statement, parameters = []) {
          return (await database.execute(statement, [...parameters])).rows as SqlRow[];
        },
        close: () => database.closeAsync(),
      };
    },
    getDatabasePath: (fileName) => `${directory}/${fileName}`,
    async deleteDatabase(fileName) {
      open({ name: fileName, location: directory }).delete();
    },
  };
}
