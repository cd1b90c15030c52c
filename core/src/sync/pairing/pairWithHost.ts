import { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import type { LocalNetwork } from '../../platform';
import {
  authorizeUser,
  findMasterRecord,
  getCurrentDevice,
  getShopSettings,
  parseInput,
  runWrite,
  type Session,
  type Shop,
} from '../../services/framework';
import { deviceCodeField, findShopSettings } from '../../services/startup';
import { addPeer, getSyncRole, isJoiningRole, switchSyncRole } from '../../services/sync';
import { CONFIRMATION_LIMITS, PAIRING_PATH } from '../protocol';
import { createCipher } from '../transport/cipher';
import { HTTP_STATUS, TransportError, type HttpConnection } from '../transport/HttpConnection';
import { diagnoseUnreachableHost, openConnection, requireNetworkPermission } from '../transport/openConnection';
import { SecureChannel } from '../transport/SecureChannel';
import { reactivateDevice } from './deviceCodes';
import { pairingResponseSchema, startKeyExchange, type PairingRequest, type PairingResponse } from './keyExchange';
import { parsePairingCode, type PairingCode } from './pairingCode';

export interface PairingInput {
  pairingCode: string;
  /** When empty, a new device gets an unused code and any other keeps its own. */
  deviceCode?: string;
  /** Cancels the wait for the owner's confirmation. */
  signal?: AbortSignal;
}

const deviceCodeInputSchema = z.object({ deviceCode: deviceCodeField.nullable() });

async function sendPairingRequest(
  shop: Shop,
  network: LocalNetwork,
  { code, request, signal }: { code: PairingCode; request: PairingRequest; signal?: AbortSignal },
): Promise<PairingResponse> {
  const cipher = await createCipher(shop.platform.crypto, { secret: code.secret, purpose: 'pairing' });
  let connection: HttpConnection | undefined;
  try {
    connection = await openConnection(network, code.address, signal);
    const channel = new SecureChannel(connection, cipher);
    return pairingResponseSchema.parse(await channel.sendRequest(PAIRING_PATH, request, CONFIRMATION_LIMITS));
  } catch (error) {
    if (!(error instanceof TransportError)) throw error;
    if (error.status === HTTP_STATUS.unauthorized) throw new BusinessRuleError('pairingCodeExpired', {}, 'pairingCode');
    throw await diagnoseUnreachableHost(network, code.address);
  } finally {
    connection?.close();
  }
}

async function pairDevice(
  shop: Shop,
  network: LocalNetwork,
  input: PairingInput,
  identity: Pick<PairingRequest, 'businessId' | 'isJoining' | 'deviceCode'>,
): Promise<void> {
  const code = parsePairingCode(input.pairingCode);
  const { deviceCode } = parseInput(deviceCodeInputSchema, {
    deviceCode: input.deviceCode?.trim() || identity.deviceCode,
  });
  await requireNetworkPermission(network, { mayPrompt: true });

  const keyExchange = await startKeyExchange(shop.platform.crypto, code.secret);
  const request = { ...identity, deviceCode, deviceId: shop.deviceId, publicKey: keyExchange.publicKey };
  const response = await sendPairingRequest(shop, network, { code, request, signal: input.signal });
  const deviceKey = await keyExchange.deriveDeviceKey(response.publicKey);

  const { hostId, businessId, businessName } = response;
  await runWrite(shop, async (context) => {
    const { isJoining } = identity;
    await switchSyncRole(context, {
      type: 'client',
      businessId,
      businessName,
      hostId,
      hostAddress: code.address,
      isJoining,
    });
    await addPeer(context, { deviceId: hostId, deviceCode: null }, deviceKey);
    if (!isJoining) await reactivateDevice(context, await getCurrentDevice(context), response.deviceCode);
    const hostDevice = await findMasterRecord(context.db, 'device', hostId);
    if (hostDevice) await reactivateDevice(context, hostDevice, hostDevice.code);
  });
}

/** Pairs a device that has no shop yet, or whose initial sync is incomplete. */
export async function joinShop(shop: Shop, network: LocalNetwork, input: PairingInput): Promise<void> {
  const role = await getSyncRole(shop.database.reader);
  const businessId = isJoiningRole(role) ? role.businessId : null;
  if (businessId === null && (await findShopSettings(shop))) throw new BusinessRuleError('shopAlreadySetUp');
  await pairDevice(shop, network, input, { businessId, isJoining: true, deviceCode: null });
}

/** Pairs a device that has the shop's data, which is then merged with the host's. Stop its client or host first. */
export async function pairWithHost(session: Session, network: LocalNetwork, input: PairingInput): Promise<void> {
  const { db } = await authorizeUser(session, 'sync.manage');
  const { businessId } = await getShopSettings(db);
  const { code } = await getCurrentDevice({ db, deviceId: session.deviceId });
  await pairDevice(session, network, input, { businessId, isJoining: false, deviceCode: code });
}
