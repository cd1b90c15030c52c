import { createNodePlatform } from '@retail/core/node';
import type { Files, SecureStorage, SqlConnection, SqlDriver, SqlRow, SqlValue } from '@retail/core/platform';
import { base64 } from '@scure/base';
import { renderPdf } from '../standIns/chromiumPdf';
import { createSocketBridge, type SocketMethods } from './createSocketBridge';
import type { SocketEvent } from './protocol';

export interface DeviceDirectories extends Pick<Files, 'persistentDirectory' | 'temporaryDirectory'> {
  databaseDirectory: string;
}

type PathMethods = Omit<Files, keyof DeviceDirectories | 'readFile' | 'writeFile' | 'appendFile'>;

export interface DeviceMethods extends SecureStorage, PathMethods, SocketMethods, Pick<SqlDriver, 'deleteDatabase'> {
  getDirectories(): DeviceDirectories;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, content: string): Promise<void>;
  appendBase64(path: string, content: string): Promise<void>;
  openConnection(options: { fileName: string; key: string }): Promise<number>;
  executeStatement(connectionId: number, statement: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  closeConnection(connectionId: number): Promise<void>;
  convertHtmlToPdf(html: string, path: string): Promise<void>;
}

export interface Device {
  methods: DeviceMethods;
  /** Closes the tab's connections, which rolls back an unfinished transaction as process death does. */
  close(): Promise<void>;
}

/** The Node side of one preview tab. */
export function createDevice(dataDirectory: string, emitSocketEvent: (event: SocketEvent) => void): Device {
  const { sql, files, secureStorage } = createNodePlatform(dataDirectory);
  const { persistentDirectory, temporaryDirectory, ...fileMethods } = files;
  const connections: SqlConnection[] = [];
  const socketBridge = createSocketBridge(emitSocketEvent);

  function getConnection(connectionId: number): SqlConnection {
    const connection = connections[connectionId];
    if (!connection) throw new Error(`Unknown connection: connectionId=${connectionId}`);
    return connection;
  }

  return {
    methods: {
      ...secureStorage,
      ...fileMethods,
      ...socketBridge.methods,
      getDirectories: () => ({ persistentDirectory, temporaryDirectory, databaseDirectory: dataDirectory }),
      readBase64: async (path) => base64.encode(await files.readFile(path)),
      writeBase64: (path, content) => files.writeFile(path, base64.decode(content)),
      appendBase64: (path, content) => files.appendFile(path, base64.decode(content)),
      deleteDatabase: (fileName) => sql.deleteDatabase(fileName),
      async openConnection(options) {
        connections.push(await sql.openConnection(options));
        return connections.length - 1;
      },
      executeStatement: (connectionId, statement, parameters) =>
        getConnection(connectionId).execute(statement, parameters),
      closeConnection: (connectionId) => getConnection(connectionId).close(),
      convertHtmlToPdf: async (html, path) => files.writeFile(path, await renderPdf(html)),
    },
    async close() {
      socketBridge.close();
      for (const connection of connections) await connection.close();
    },
  };
}
