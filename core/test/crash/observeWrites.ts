import type { CorePlatform } from '../../src/platform';

/** Calls `onWrite` before each call that can change a database, a file or secure storage. */
export function observeWrites(platform: CorePlatform, onWrite: () => void): CorePlatform {
  function observeMethods<Adapter>(adapter: Adapter, methodNames: string[]): Adapter {
    const observed = { ...adapter };
    for (const name of methodNames) {
      observed[name] = (...parameters) => {
        onWrite();
        return adapter[name](...parameters);
      };
    }
    return observed;
  }

  async function openConnection(file) {
    const connection = await platform.sql.openConnection(file);
    function execute(statement, parameters) {
      if (!/^\s*select/i.test(statement)) onWrite();
      return connection.execute(statement, parameters);
    }
    return { ...observeMethods(connection, ['close']), execute };
  }

  return {
    ...platform,
    sql: { ...observeMethods(platform.sql, ['deleteDatabase']), openConnection },
    files: observeMethods(platform.files, ['writeFile', 'appendFile', 'copyFile', 'moveFile', 'remove']),
    secureStorage: observeMethods(platform.secureStorage, ['setItem', 'removeItem']),
  };
}
