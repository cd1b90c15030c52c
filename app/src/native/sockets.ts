import { adaptStreamSocket, CONNECT_TIMEOUT_MS, type Sockets } from '@retail/core/platform';
import TcpSocket from 'react-native-tcp-socket';

export const nativeSockets: Sockets = {
  connect: ({ host, port }) =>
    new Promise((resolve, reject) => {
      // Android would otherwise route to mobile data when the Wi-Fi has no internet.
      const options = { host, port, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS } as const;
      const stream = TcpSocket.createConnection(options, () => resolve(adaptStreamSocket(stream)));
      stream.on('error', reject);
      stream.on('close', () => reject(new Error(`Socket closed while connecting: host=${host}, port=${port}`)));
    }),

  listen: (port, onConnection) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer((stream) => onConnection(adaptStreamSocket(stream)));
      server.on('error', reject);
      server.listen({ port, host: '0.0.0.0', reuseAddress: true }, () =>
        resolve({ port: server.address()?.port ?? port, close: () => server.close() }),
      );
    }),
};
