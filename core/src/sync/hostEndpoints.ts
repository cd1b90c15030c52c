import { BusinessRuleError } from '../domain';
import { checkDeviceDate, compareClock } from '../services/deviceDate';
import { runWrite, type Shop } from '../services/framework';
import {
  findPeer,
  getEpoch,
  getLastSequences,
  isRevoked,
  listDeadLetters,
  listPeers,
  recordCompletedSync,
  requireSyncRole,
  saveSyncRole,
  separateCashRegisters,
  sumSequences,
} from '../services/sync';
import type { AutoResetEvent } from './AutoResetEvent';
import {
  ENDPOINTS,
  HEARTBEAT_INTERVAL_MS,
  PATH_PREFIX,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
} from './protocol';
import { Replica } from './replication/Replica';
import { HTTP_STATUS, TransportError } from './transport/HttpConnection';

export interface RequestContext {
  shop: Shop;
  /** The authenticated client. */
  deviceId: string;
  /** Ends a long poll. It is set when the connection closes. */
  wakeEvent: AutoResetEvent;
}

type Handlers = {
  [Name in EndpointName]: (context: RequestContext, input: EndpointInput<Name>) => Promise<EndpointOutput<Name>>;
};

const HANDLERS: Handlers = {
  async status({ shop }) {
    const db = shop.database.reader;
    return { epoch: await getEpoch(db), sequences: await getLastSequences(db) };
  },

  async clock({ shop }, { time }) {
    await compareClock(shop, time);
    return { time: shop.platform.clock.now(), isPlausible: (await checkDeviceDate(shop)) === null };
  },

  masterChangesSince: ({ shop }, { collection, checkpoint, batchSize }) =>
    new Replica(shop, collection, 'host').masterChangesSince(checkpoint, batchSize),

  masterWrite: ({ shop }, { collection, rows }) =>
    runWrite(shop, (context) => new Replica(shop, collection, 'host').masterWrite(context, rows)),

  async complete({ shop, deviceId }) {
    const db = shop.database.reader;
    const role = await requireSyncRole(db, 'host');
    if (role.adoptedBusinessId !== null)
      await runWrite(shop, (context) => saveSyncRole(context, { ...role, adoptedBusinessId: null }));
    const isFirstSync = (await findPeer(db, deviceId))?.lastSyncAt === null;
    await recordCompletedSync(shop, deviceId);
    if (isFirstSync) await runWrite(shop, (context) => separateCashRegisters(context, shop.deviceId));
    return {
      hostTime: shop.platform.clock.now(),
      lastSyncAtByDevice: Object.fromEntries((await listPeers(db)).map((peer) => [peer.deviceId, peer.lastSyncAt])),
      deadLetterCount: (await listDeadLetters(db)).length,
    };
  },

  async wait({ shop: { database }, wakeEvent }, knownSequences) {
    const unsubscribe = database.subscribeToChanges(({ collectionName }) => {
      if (collectionName !== 'local_data') wakeEvent.set();
    });
    try {
      if (sumSequences(await getLastSequences(database.reader)) === sumSequences(knownSequences))
        await wakeEvent.wait(HEARTBEAT_INTERVAL_MS);
      return await getLastSequences(database.reader);
    } finally {
      unsubscribe();
    }
  },
};

function callHandler<Name extends EndpointName>(context: RequestContext, name: Name, input: unknown): Promise<unknown> {
  const parsed = ENDPOINTS[name].input.safeParse(input);
  if (!parsed.success) throw new TransportError(`Invalid request: endpoint=${name}`, HTTP_STATUS.badRequest);
  return HANDLERS[name](context, parsed.data as EndpointInput<Name>);
}

/** Checks for a revocation at every request, so that it applies to open connections too. */
export async function handleRequest(context: RequestContext, path: string, input: unknown): Promise<unknown> {
  const { shop, deviceId } = context;
  if (await isRevoked(shop.database.reader, deviceId)) throw new BusinessRuleError('deviceRevoked');
  const name = (Object.keys(ENDPOINTS) as EndpointName[]).find((candidate) => PATH_PREFIX + candidate === path);
  if (!name) throw new TransportError(`Unknown endpoint: path=${path}`, HTTP_STATUS.notFound);
  return callHandler(context, name, input);
}
