import { createNodePlatform } from '@retail/core/node';
import type { SecureStorage, SqlConnection, SqlDriver, SqlRow, SqlValue } from '@retail/core/platform';

export interface DeviceMethods extends SecureStorage, Pick<SqlDriver, 'deleteDatabase'> {
  openConnection(options: { fileName: string; key: string }): Promise<number>;
  executeStatement(connectionId: number, statement: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  closeConnection(connectionId: number): Promise<void>;
}

export interface Device {
  methods: DeviceMethods;
  /** Closes the tab's connections, which rolls back an unfinished transaction as process death does. */
  close(): Promise<void>;
}

/** The Node side of one preview tab. */
export function createDevice(dataDirectory: string): Device {
  const { sql, secureStorage } = createNodePlatform(dataDirectory);
  const connections: SqlConnection[] = [];

  function getConnection(connectionId: number): SqlConnection {
    const connection = connections[connectionId];
    if (!connection) throw new Error(`Unknown connection: connectionId=${connectionId}`);
    return connection;
  }

  return {
    methods: {
      ...secureStorage,
      deleteDatabase: (fileName) => sql.deleteDatabase(fileName),
      openConnection: async (options) => connections.push(await sql.openConnection(options)) - 1,
      executeStatement: (connectionId, statement, parameters) =>
        getConnection(connectionId).execute(statement, parameters),
      closeConnection: (connectionId) => getConnection(connectionId).close(),
    },
    async close() {
      for (const connection of connections) await connection.close();
    },
  };
}
