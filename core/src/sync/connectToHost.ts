import { isEqual } from 'es-toolkit';
import { BusinessRuleError } from '../domain';
import type { LocalNetwork, SocketAddress } from '../platform';
import { runWrite, type Shop } from '../services/framework';
import { requireSyncRole, saveSyncRole } from '../services/sync';
import {
  AUTHENTICATED_LIMITS,
  ENDPOINTS,
  PATH_PREFIX,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
} from './protocol';
import { initiateHandshake } from './transport/handshake';
import { HTTP_STATUS, TransportError } from './transport/HttpConnection';
import { diagnoseUnreachableHost, openConnection } from './transport/openConnection';

/** An authenticated connection, with the host's status at the time that it was opened. */
export interface HostConnection extends EndpointOutput<'status'> {
  /** One call at a time. */
  call: <Name extends EndpointName>(name: Name, input: EndpointInput<Name>) => Promise<EndpointOutput<Name>>;
  close: () => void;
}

/** Tries the host's last address, and then the one that service discovery reports for its ID. */
export async function connectToHost(shop: Shop, network: LocalNetwork, signal?: AbortSignal): Promise<HostConnection> {
  const role = await requireSyncRole(shop.database.reader, 'client');

  async function connectToAddress(address: SocketAddress): Promise<HostConnection> {
    const connection = await openConnection(network, address, signal);
    try {
      const channel = await initiateHandshake(shop, connection, role.hostId);
      const call: HostConnection['call'] = async (name, input) => {
        const output = await channel.sendRequest(PATH_PREFIX + name, input, AUTHENTICATED_LIMITS);
        return ENDPOINTS[name].output.parse(output) as EndpointOutput<typeof name>;
      };
      return { ...(await call('status', null)), call, close: () => connection.close() };
    } catch (error) {
      connection.close();
      throw error;
    }
  }

  try {
    return await connectToAddress(role.hostAddress);
  } catch (error) {
    if (!(error instanceof TransportError) || signal?.aborted) throw error;
    const hostAddress = await network.discovery.findHost(role.hostId, role.hostAddress.port);
    if (!hostAddress || isEqual(hostAddress, role.hostAddress)) throw error;
    // Anyone can answer a discovery query, so the address is stored only after a successful handshake.
    (await connectToAddress(hostAddress)).close();
    await runWrite(shop, (context) => saveSyncRole(context, { ...role, hostAddress }));
    return connectToAddress(hostAddress);
  }
}

/** Maps a `TransportError` to the `BusinessRuleError` of its likely cause. Other errors are returned unchanged. */
export async function mapTransportError(shop: Shop, network: LocalNetwork, error: unknown): Promise<unknown> {
  if (!(error instanceof TransportError)) return error;
  // Anyone on the network can send this status, so it does not show that the device was unpaired.
  if (error.status === HTTP_STATUS.unauthorized) return new BusinessRuleError('hostRefused');
  if (error.status === HTTP_STATUS.unavailable) return new BusinessRuleError('hostFailed');
  return diagnoseUnreachableHost(network, (await requireSyncRole(shop.database.reader, 'client')).hostAddress);
}
