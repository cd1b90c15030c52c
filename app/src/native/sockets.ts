import {
  adaptStreamSocket,
  CONNECT_TIMEOUT_MS,
  isPrivateAddress,
  type Socket,
  type SocketAddress,
  type SocketListener,
  type Sockets,
} from '@retail/core/platform';
import { Mutex } from 'async-mutex';
import { once } from 'es-toolkit';
import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { getAndroidNetwork } from './androidNetwork';

const bindingMutex = new Mutex();

function adaptTcpSocket(stream: TcpSocket.Socket): Socket {
  // The library releases the native socket at this event but leaves `destroyed` false. A write then crashes Android.
  stream.on('end', () => stream.destroy());
  return adaptStreamSocket(stream);
}

function connectSocket({ host, port }: SocketAddress): Promise<Socket> {
  return new Promise((resolve, reject) => {
    const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
    const stream = TcpSocket.createConnection(options, () => resolve(adaptTcpSocket(stream)));
    stream.on('error', reject);
    stream.on('close', () => reject(new Error(`Socket closed while connecting: host=${host}, port=${port}`)));
  });
}

/**
 * Android routes to mobile data when the Wi-Fi has no internet. The library's `interface: 'wifi'` is unsuitable: it
 * leaks a thread for each attempt, and leaves the process bound, so that HTTP fails once the phone leaves that network.
 */
function connectOverWifi(address: SocketAddress): Promise<Socket> {
  const network = getAndroidNetwork();
  return bindingMutex.runExclusive(async () => {
    await network.bindProcessToWifi();
    return connectSocket(address).finally(() => network.unbindProcess());
  });
}

export function listenOnAddress(
  address: SocketAddress,
  onConnection: (socket: Socket) => void,
): Promise<SocketListener> {
  return new Promise((resolve, reject) => {
    const server = TcpSocket.createServer((stream) => {
      const socket = adaptTcpSocket(stream);
      // A phone listens on every interface, and its mobile data can have a public address.
      if (isPrivateAddress(stream.remoteAddress ?? '')) onConnection(socket);
      else socket.close();
    });
    server.on('error', reject);
    server.listen({ ...address, reuseAddress: true }, () =>
      // Closing a server twice crashes Android.
      resolve({ port: server.address()?.port ?? address.port, close: once(() => server.close()) }),
    );
  });
}

export const nativeSockets: Sockets = {
  connect: (address) => (Platform.OS === 'android' ? connectOverWifi(address) : connectSocket(address)),
  listen: (port, onConnection) => listenOnAddress({ host: '0.0.0.0', port }, onConnection),
};
