import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { adaptStreamSocket, CONNECT_TIMEOUT_MS, disabledDiscovery, type LocalNetwork, type Sockets } from '../platform';

export const LOOPBACK_ADDRESS = '127.0.0.1';

function createNodeSockets(localAddress: string): Sockets {
  return {
    async connect({ host, port }) {
      if (localAddress === LOOPBACK_ADDRESS && host !== LOOPBACK_ADDRESS)
        throw new Error(`Address is unreachable from loopback: host=${host}`);
      const stream = connect({ host, port, timeout: CONNECT_TIMEOUT_MS });
      stream.once('timeout', () => stream.destroy(new Error(`Connection timed out: host=${host}, port=${port}`)));
      await once(stream, 'connect');
      return adaptStreamSocket(stream.setTimeout(0));
    },
    async listen(port, onConnection) {
      const server = createServer((stream) => onConnection(adaptStreamSocket(stream))).listen(port, localAddress);
      await once(server, 'listening');
      return { port: (server.address() as AddressInfo).port, close: () => server.close() };
    },
  };
}

/** The network of the interface that has `address`. By default nothing leaves this machine. */
export function createNodeLocalNetwork(address = LOOPBACK_ADDRESS, discovery = disabledDiscovery): LocalNetwork {
  return {
    sockets: createNodeSockets(address),
    discovery,
    getAddress: () => Promise.resolve(address),
    checkPermission: () => Promise.resolve(true),
  };
}
