import { disabledDiscovery, type LocalNetwork, type Socket, type SocketEvents } from '@retail/core/platform';
import { base64 } from '@scure/base';
import { Buffer } from 'buffer';
import type { NetworkStore } from '../../src/platform/network';
import { callDevServer } from '../rpc/callDevServer';
import { SOCKET_EVENT, type SocketEvent } from '../rpc/protocol';

// On a phone, react-native-quick-crypto installs this global.
globalThis.Buffer = Buffer;

const eventsBySocketId = new Map<number, SocketEvents>();
const connectionHandlerByPort = new Map<number, (socket: Socket) => void>();

function createRemoteSocket(socketId: number): Socket {
  return {
    subscribe: (events) => eventsBySocketId.set(socketId, events),
    write: (bytes) => void callDevServer('writeSocket', socketId, base64.encode(bytes)),
    close: (finalBytes) => void callDevServer('closeSocket', socketId, finalBytes ? base64.encode(finalBytes) : null),
  };
}

import.meta.hot?.on(SOCKET_EVENT, (event: SocketEvent) => {
  const events = eventsBySocketId.get(event.socketId);
  if (event.type === 'connection') return connectionHandlerByPort.get(event.port)?.(createRemoteSocket(event.socketId));
  if (event.type === 'data') return events?.onData(base64.decode(event.content));
  eventsBySocketId.delete(event.socketId);
  events?.onClose();
});

/** Loopback sockets in the dev process, without service discovery. Airplane mode disconnects them. */
export function createPreviewLocalNetwork(network: NetworkStore): LocalNetwork {
  const isOnline = (): boolean => network.getState().isOnline;
  network.subscribe(() => {
    if (!isOnline()) for (const socketId of eventsBySocketId.keys()) createRemoteSocket(socketId).close();
  });
  return {
    sockets: {
      async connect(address) {
        if (!isOnline()) throw new Error(`Device is offline: host=${address.host}`);
        return createRemoteSocket(await callDevServer('connectSocket', address));
      },
      async listen(requestedPort, onConnection) {
        const port = await callDevServer('openListener', requestedPort);
        connectionHandlerByPort.set(port, (socket) => (isOnline() ? onConnection(socket) : socket.close()));
        return { port, close: () => void callDevServer('closeListener', port) };
      },
    },
    discovery: disabledDiscovery,
    getAddress: async () => (isOnline() ? callDevServer('getNetworkAddress') : null),
    checkPermission: () => Promise.resolve(true),
  };
}
