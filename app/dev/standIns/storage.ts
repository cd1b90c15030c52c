import type { SecureStorage, SqlDriver } from '@retail/core/platform';
import { callDevServer } from '../rpc/callDevServer';

export function createRemoteSqlDriver(databaseDirectory: string): SqlDriver {
  return {
    async openConnection(options) {
      const connectionId = await callDevServer('openConnection', options);
      return {
        execute: (statement, parameters = []) => callDevServer('executeStatement', connectionId, statement, parameters),
        close: () => callDevServer('closeConnection', connectionId),
      };
    },
    getDatabasePath: (fileName) => `${databaseDirectory}/${fileName}`,
    deleteDatabase: (fileName) => callDevServer('deleteDatabase', fileName),
  };
}

export const remoteSecureStorage: SecureStorage = {
  getItem: (key) => callDevServer('getItem', key),
  setItem: (key, value) => callDevServer('setItem', key, value),
  removeItem: (key) => callDevServer('removeItem', key),
};
