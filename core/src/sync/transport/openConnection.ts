import { BusinessRuleError } from '../../domain';
import type { LocalNetwork, SocketAddress } from '../../platform';
import { UNAUTHENTICATED_LIMITS } from '../protocol';
import { HttpConnection, TransportError } from './HttpConnection';

/** The connection closes when `signal` aborts. */
export async function openConnection(
  network: LocalNetwork,
  address: SocketAddress,
  signal?: AbortSignal,
): Promise<HttpConnection> {
  const socket = await network.sockets.connect(address).catch((error: unknown) => {
    throw new TransportError(`Connection failed: host=${address.host}, port=${address.port}, cause=${String(error)}`);
  });
  const connection = new HttpConnection(socket, 'client');
  // A host at its connection limit sends its refusal before any request.
  connection.setLimits(UNAUTHENTICATED_LIMITS);
  const closeConnection = (): void => connection.close();
  if (signal?.aborted) closeConnection();
  signal?.addEventListener('abort', closeConnection);
  void connection.closed.then(() => signal?.removeEventListener('abort', closeConnection));
  return connection;
}

/** Assumes a /24 network, the default of shop routers. */
function getSubnet(address: string): string {
  return address.slice(0, address.lastIndexOf('.'));
}

/** The most likely reason why the host at `hostAddress` did not answer. */
export async function diagnoseUnreachableHost(
  network: LocalNetwork,
  hostAddress: SocketAddress,
): Promise<BusinessRuleError> {
  const ownAddress = await network.getAddress();
  if (ownAddress === null) return new BusinessRuleError('noWifi');
  if (!(await network.checkPermission({ mayPrompt: false }))) return new BusinessRuleError('localNetworkDenied');
  return new BusinessRuleError(getSubnet(ownAddress) === getSubnet(hostAddress.host) ? 'hostUnreachable' : 'otherWifi');
}

export async function requireNetworkPermission(network: LocalNetwork, options: { mayPrompt: boolean }): Promise<void> {
  if (!(await network.checkPermission(options))) throw new BusinessRuleError('localNetworkDenied');
}
