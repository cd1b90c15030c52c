import {
  adaptStreamSocket,
  CONNECT_TIMEOUT_MS,
  type Socket,
  type SocketAddress,
  type Sockets,
} from '@retail/core/platform';
import { Mutex } from 'async-mutex';
import { once } from 'es-toolkit';
import { NativeModules, Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

/** Implemented in NetworkBindingModule.kt. */
interface NetworkBinding {
  bindProcessToWifi(): Promise<void>;
  unbindProcess(): void;
}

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
  const binding = NativeModules.NetworkBinding as NetworkBinding;
  return bindingMutex.runExclusive(async () => {
    await binding.bindProcessToWifi();
    return connectSocket(address).finally(() => binding.unbindProcess());
  });
}

export const nativeSockets: Sockets = {
  connect: (address) => (Platform.OS === 'android' ? connectOverWifi(address) : connectSocket(address)),

  listen: (port, onConnection) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer((stream) => onConnection(adaptTcpSocket(stream)));
      server.on('error', reject);
      server.listen({ port, host: '0.0.0.0', reuseAddress: true }, () =>
        // Closing a server twice crashes Android.
        resolve({ port: server.address()?.port ?? port, close: once(() => server.close()) }),
      );
    }),
};
