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
  type WriteContext,
} from '../../services/framework';
import { deviceCodeField, findShopSettings } from '../../services/startup';
import {
  addPeer,
  getSyncRole,
  isJoiningRole,
  isRemovedRole,
  isRestoredDatabase,
  separateCashRegisters,
  switchSyncRole,
} from '../../services/sync';
import { CONFIRMATION_LIMITS, CONFIRMATION_PATH, PAIRING_PATH, UNAUTHENTICATED_LIMITS } from '../protocol';
import { createCipher } from '../transport/cipher';
import { HTTP_STATUS, TransportError, type HttpConnection } from '../transport/HttpConnection';
import { diagnoseUnreachableHost, openConnection, requireNetworkPermission } from '../transport/openConnection';
import { SecureChannel } from '../transport/SecureChannel';
import { reactivateDevice } from './deviceCodes';
import {
  calculateCommitment,
  hostKeySchema,
  pairingResponseSchema,
  startKeyExchange,
  type PairingRequest,
  type PairingResponse,
} from './keyExchange';
import { parsePairingCode, type PairingCode } from './pairingCode';
import { requireSeparableRegister, transferOwnCash } from './sharedRegister';

export interface PairingInput {
  pairingCode: string;
  /** When empty, a new device gets an unused code and any other keeps its own. */
  deviceCode?: string;
  /** Cancels the wait for the owner's confirmation. */
  signal?: AbortSignal;
  /** Receives the six digits that the host shows too, before the owner confirms there. */
  onConfirmationDigits?: (digits: string) => void;
}

const deviceCodeInputSchema = z.object({ deviceCode: deviceCodeField.nullable() });

type DeviceIdentity = Pick<PairingRequest, 'businessId' | 'isJoining' | 'deviceCode'>;

interface Pairing extends PairingResponse {
  hostId: string;
  deviceKey: Uint8Array;
}

async function requestPairing(
  shop: Shop,
  network: LocalNetwork,
  { code, identity, input }: { code: PairingCode; identity: DeviceIdentity; input: PairingInput },
): Promise<Pairing> {
  const { crypto } = shop.platform;
  const cipher = await createCipher(crypto, { secret: code.secret, purpose: 'pairing' });
  const { publicKey, deriveSharedKeys } = await startKeyExchange(crypto, code.secret);
  const request = { ...identity, deviceId: shop.deviceId, commitment: await calculateCommitment(crypto, publicKey) };
  let connection: HttpConnection | undefined;
  try {
    connection = await openConnection(network, code.address, input.signal);
    const channel = new SecureChannel(connection, cipher);
    const host = hostKeySchema.parse(await channel.sendRequest(PAIRING_PATH, request, UNAUTHENTICATED_LIMITS));
    await requireSeparableRegister(shop, host.hostId);
    const { deviceKey, confirmationDigits } = await deriveSharedKeys(host.publicKey);
    input.onConfirmationDigits?.(confirmationDigits);
    const response = await channel.sendRequest(CONFIRMATION_PATH, { publicKey }, CONFIRMATION_LIMITS);
    return { ...pairingResponseSchema.parse(response), hostId: host.hostId, deviceKey };
  } catch (error) {
    if (!(error instanceof TransportError)) throw error;
    if (error.status === HTTP_STATUS.unauthorized) throw new BusinessRuleError('pairingCodeExpired', {}, 'pairingCode');
    throw await diagnoseUnreachableHost(network, code.address);
  } finally {
    connection?.close();
  }
}

/** Makes both devices active in this database, each with a register of its own. */
async function reactivateDevices(context: WriteContext, { hostId, deviceCode }: Pairing): Promise<void> {
  const device = await getCurrentDevice(context);
  await reactivateDevice(context, device, deviceCode);
  const hostDevice = await findMasterRecord(context.db, 'device', hostId);
  if (hostDevice) await reactivateDevice(context, hostDevice, hostDevice.code);
  await separateCashRegisters(context, hostId);
  await transferOwnCash(context, device.cashRegisterId);
}

async function findRestoredSide(context: WriteContext, pairing: Pairing): Promise<'client' | 'host' | null> {
  if (await isRestoredDatabase(context.db)) return 'client';
  return pairing.isHostRestored ? 'host' : null;
}

async function pairDevice(
  shop: Shop,
  network: LocalNetwork,
  input: PairingInput,
  identity: DeviceIdentity,
): Promise<void> {
  const code = parsePairingCode(input.pairingCode);
  const { deviceCode } = parseInput(deviceCodeInputSchema, {
    deviceCode: input.deviceCode?.trim() || identity.deviceCode,
  });
  await requireNetworkPermission(network, { mayPrompt: true });
  const pairing = await requestPairing(shop, network, { code, identity: { ...identity, deviceCode }, input });

  const { hostId, businessId, businessName } = pairing;
  const { isJoining } = identity;
  await runWrite(shop, async (context) => {
    const restoredSide = isJoining ? null : await findRestoredSide(context, pairing);
    await switchSyncRole(context, {
      type: 'client',
      businessId,
      businessName,
      hostId,
      hostAddress: code.address,
      isJoining,
      restoreReview: restoredSide ? { restoredSide, isListed: false } : undefined,
    });
    await addPeer(context, { deviceId: hostId, deviceCode: null }, pairing.deviceKey);
    if (!isJoining) await reactivateDevices(context, pairing);
  });
}

async function pairExistingDevice(shop: Shop, network: LocalNetwork, input: PairingInput): Promise<void> {
  const db = shop.database.reader;
  const { businessId } = await getShopSettings(db);
  const { code } = await getCurrentDevice({ db, deviceId: shop.deviceId });
  await pairDevice(shop, network, input, { businessId, isJoining: false, deviceCode: code });
}

/** Pairs a device on which nobody can sign in: it has no shop yet, its initial sync is incomplete, or it was removed. */
export async function joinShop(shop: Shop, network: LocalNetwork, input: PairingInput): Promise<void> {
  const role = await getSyncRole(shop.database.reader);
  const businessId = isJoiningRole(role) ? role.businessId : null;
  if (businessId === null && isRemovedRole(role)) return pairExistingDevice(shop, network, input);
  if (businessId === null && (await findShopSettings(shop))) throw new BusinessRuleError('shopAlreadySetUp');
  await pairDevice(shop, network, input, { businessId, isJoining: true, deviceCode: null });
}

/** Pairs a device that has the shop's data, which is then merged with the host's. Stop its client or host first. */
export async function pairWithHost(session: Session, network: LocalNetwork, input: PairingInput): Promise<void> {
  await authorizeUser(session, 'sync.manage');
  await pairExistingDevice(session, network, input);
}
