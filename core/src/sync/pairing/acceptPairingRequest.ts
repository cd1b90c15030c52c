import { BusinessRuleError, SHOP_SETTINGS_ID } from '../../domain';
import {
  findMasterRecord,
  getMasterRecord,
  requirePermission,
  writeAuditEvent,
  type WriteContext,
} from '../../services/framework';
import { registerDevice } from '../../services/startup';
import {
  addPeer,
  findPeer,
  getPairingWarehouseId,
  isRestoredDatabase,
  requireSyncRole,
  saveSyncRole,
  separateCashRegisters,
} from '../../services/sync';
import { chooseDeviceCode, reactivateDevice } from './deviceCodes';
import type { PairingRequest, PairingResponse } from './keyExchange';

type PairingResult = Pick<PairingResponse, 'businessId' | 'businessName' | 'deviceCode'>;

/** Throws if the host refuses `request`. Otherwise returns the business and the device code that it would get. */
export async function validatePairingRequest(
  { db, deviceId, platform }: Omit<WriteContext, 'transaction'>,
  request: PairingRequest,
): Promise<PairingResult> {
  if (request.deviceId === deviceId) throw new BusinessRuleError('pairingSameDevice');
  const { adoptedBusinessId } = await requireSyncRole(db, 'host');
  const settings = await findMasterRecord(db, 'shopSettings', SHOP_SETTINGS_ID);
  const businessId = settings?.businessId ?? adoptedBusinessId ?? request.businessId;
  const hasCompleteShop = settings !== null && adoptedBusinessId === null;
  if (businessId === null || (request.isJoining && !hasCompleteShop)) throw new BusinessRuleError('hostHasNoShop');
  if (request.businessId !== null && request.businessId !== businessId)
    throw new BusinessRuleError('pairingOtherBusiness');
  return {
    businessId,
    businessName: settings?.businessName ?? '',
    deviceCode: await chooseDeviceCode({ db, platform }, request),
  };
}

/** Stores a confirmed device. `ownerId` is null on an empty host, which then receives the device's business. */
export async function acceptPairingRequest(
  context: WriteContext,
  { request, deviceKey, ownerId }: { request: PairingRequest; deviceKey: Uint8Array; ownerId: string | null },
): Promise<PairingResponse> {
  const { db } = context;
  const result = await validatePairingRequest(context, request);
  const { deviceCode, businessId } = result;

  // A device that is not joining already has a record, which it pushes later if this host lacks it.
  const device = await findMasterRecord(db, 'device', request.deviceId);
  if (device) await reactivateDevice(context, device, deviceCode);
  else if (request.isJoining)
    await registerDevice(context, {
      id: request.deviceId,
      code: deviceCode,
      warehouseId: await getPairingWarehouseId(context),
    });
  await separateCashRegisters(context, context.deviceId);

  if (ownerId === null) {
    await saveSyncRole(context, { ...(await requireSyncRole(db, 'host')), adoptedBusinessId: businessId });
  } else {
    const user = await getMasterRecord(db, 'user', ownerId);
    requirePermission(user, 'sync.manage');
    await writeAuditEvent({ ...context, user }, { event: 'devicePairing', subject: deviceCode, details: {} });
  }
  const hasSynced = ((await findPeer(db, request.deviceId))?.lastSyncAt ?? null) !== null;
  await addPeer(context, { deviceId: request.deviceId, deviceCode }, deviceKey);
  return { ...result, isHostRestored: !hasSynced && (await isRestoredDatabase(db)) };
}
