import { createNodeLocalNetwork } from '@retail/core/node';
import type { Socket, SocketAddress, SocketListener } from '@retail/core/platform';
import { base64 } from '@scure/base';
import type { SocketEvent } from './protocol';

export interface SocketMethods {
  getNetworkAddress(): Promise<string | null>;
  connectSocket(address: SocketAddress): Promise<number>;
  writeSocket(socketId: number, content: string): void;
  closeSocket(socketId: number, finalContent: string | null): void;
  openListener(port: number): Promise<number>;
  closeListener(port: number): void;
}

/** Real loopback sockets on behalf of one tab. Content travels as base64. */
export function createSocketBridge(emit: (event: SocketEvent) => void): { methods: SocketMethods; close(): void } {
  const network = createNodeLocalNetwork();
  const socketById = new Map<number, Socket>();
  const listenerByPort = new Map<number, SocketListener>();
  let nextSocketId = 0;

  function registerSocket(socket: Socket): number {
    const socketId = nextSocketId++;
    socketById.set(socketId, socket);
    socket.subscribe({
      onData: (bytes) => emit({ type: 'data', socketId, content: base64.encode(bytes) }),
      onClose() {
        socketById.delete(socketId);
        emit({ type: 'close', socketId });
      },
    });
    return socketId;
  }

  return {
    methods: {
      getNetworkAddress: () => network.getAddress(),
      connectSocket: async (address) => registerSocket(await network.sockets.connect(address)),
      writeSocket: (socketId, content) => socketById.get(socketId)?.write(base64.decode(content)),
      closeSocket: (socketId, finalContent) =>
        socketById.get(socketId)?.close(finalContent ? base64.decode(finalContent) : undefined),
      async openListener(port) {
        const listener = await network.sockets.listen(port, (socket) =>
          emit({ type: 'connection', socketId: registerSocket(socket), port: listener.port }),
        );
        listenerByPort.set(listener.port, listener);
        return listener.port;
      },
      closeListener: (port) => void listenerByPort.get(port)?.close(),
    },
    close() {
      for (const resource of [...listenerByPort.values(), ...socketById.values()]) resource.close();
    },
  };
}
