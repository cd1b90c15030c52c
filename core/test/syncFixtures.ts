import { createNodeLocalNetwork } from '../src/node';
import type { CorePlatform, LocalNetwork, Socket } from '../src/platform';
import { runWrite, type Session, type Shop } from '../src/services/framework';
import { switchToHostRole } from '../src/services/sync';
import { joinShop, SyncHost, syncOnce, type HostOptions, type PairingOptions } from '../src/sync';
import { registerCleanup } from './cleanup';
import { createTestCorePlatform, openTestShop } from './testShop';

/** Real sockets on 127.0.0.1, without service discovery. */
export const loopbackNetwork = createNodeLocalNetwork();

export class InjectedFailure extends Error {}

/** Makes `shop` a host. `createCode` confirms every device unless it is given another `confirmDevice`. */
export async function startTestHost<HostShop extends Shop & { userId?: string }>(
  shop: HostShop,
  options: Partial<HostOptions> = {},
) {
  await runWrite(shop, switchToHostRole);
  const errors: unknown[] = [];
  const server = await SyncHost.start(shop, loopbackNetwork, { onError: (error) => errors.push(error), ...options });
  registerCleanup(() => server.stop());

  async function createCode(pairing: Partial<PairingOptions> = {}) {
    return (await server.offerPairing({ ownerId: shop.userId ?? null, confirmDevice: async () => true, ...pairing }))
      .code;
  }
  return { ...shop, server, errors, createCode };
}

export type TestHost = Awaited<ReturnType<typeof startTestHost<Session>>>;

/** A new device that is paired and has not synced yet. */
export async function pairNewDevice(host: TestHost, platform = createTestCorePlatform()) {
  const shop = await openTestShop(platform);
  await joinShop(shop, loopbackNetwork, { pairingCode: await host.createCode() });
  return { ...shop, userId: host.userId };
}

/** The owner's session on a new device after its initial sync. The first one gets the code A. */
export async function joinTestDevice(host: TestHost, platform = createTestCorePlatform()) {
  const session = await pairNewDevice(host, platform);
  await syncDevices(session);
  return session;
}

export async function syncDevices(...clients: Shop[]) {
  for (const client of clients) await syncOnce(client, loopbackNetwork);
}

/** A platform on which a statement fails, as on a full disk, if `faults.shouldFail` returns true for it. */
export function addSqlFaults<Platform extends CorePlatform>(platform: Platform) {
  const faults = { shouldFail: (_statement: string) => false };
  async function openConnection(file: Parameters<CorePlatform['sql']['openConnection']>[0]) {
    const connection = await platform.sql.openConnection(file);
    const execute: typeof connection.execute = (statement, parameters) =>
      faults.shouldFail(statement)
        ? Promise.reject(new InjectedFailure(statement))
        : connection.execute(statement, parameters);
    return { ...connection, execute };
  }
  return { ...platform, sql: { ...platform.sql, openConnection }, faults };
}

type Interceptor = (bytes: Uint8Array, forward: (bytes: Uint8Array) => void, socket: Socket) => void;

const forwardUnchanged: Interceptor = (bytes, forward) => forward(bytes);

/** A client's loopback network whose traffic passes through the interceptors. Each request is one call. */
export function interceptTraffic({ onRequest = forwardUnchanged, onResponse = forwardUnchanged }): LocalNetwork {
  async function connect(address: Parameters<LocalNetwork['sockets']['connect']>[0]): Promise<Socket> {
    const socket = await loopbackNetwork.sockets.connect(address);
    return {
      ...socket,
      write: (bytes) => onRequest(bytes, socket.write, socket),
      subscribe: ({ onData, onClose }) =>
        socket.subscribe({ onClose, onData: (bytes) => onResponse(bytes, onData, socket) }),
    };
  }
  return { ...loopbackNetwork, sockets: { ...loopbackNetwork.sockets, connect } };
}

export function getRequestPath(request: Uint8Array) {
  return Buffer.from(request).toString('latin1').split(' ', 2)[1];
}

/** A network that keeps a copy of everything that its client sends and receives. */
export function recordTraffic() {
  const requests: Uint8Array[] = [];
  const responses: Uint8Array[] = [];
  const createRecorder =
    (log: Uint8Array[]): Interceptor =>
    (bytes, forward) => {
      log.push(bytes);
      forward(bytes);
    };
  return {
    requests,
    responses,
    network: interceptTraffic({ onRequest: createRecorder(requests), onResponse: createRecorder(responses) }),
  };
}

export async function listDocumentNumbers({ database }: Shop) {
  const rows = await database.reader
    .selectFrom('documents')
    .select('number')
    .where('number', 'is not', null)
    .orderBy('number')
    .execute();
  return rows.map(({ number }) => number);
}
