import { BusinessRuleError, SHOP_SETTINGS_ID } from '../../domain';
import {
  findMasterRecord,
  getMasterRecord,
  requirePermission,
  writeAuditEvent,
  type WriteContext,
} from '../../services/framework';
import { registerDevice } from '../../services/startup';
import { addPeer, requireSyncRole, saveSyncRole } from '../../services/sync';
import { chooseDeviceCode, reinstateDevice } from './deviceCodes';
import type { PairingRequest, PairingResponse } from './keyExchange';

type Admission = Pick<PairingResponse, 'businessId' | 'businessName' | 'deviceCode'>;

/** Throws the reason why the host refuses `request`, or returns the terms on which it would accept it. */
export async function checkAdmission(
  { db, deviceId, platform }: Omit<WriteContext, 'transaction'>,
  request: PairingRequest,
): Promise<Admission> {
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

/** Stores a confirmed device. `ownerId` is null on a host without users, which adopts the device's business. */
export async function admitDevice(
  context: WriteContext,
  { request, deviceKey, ownerId }: { request: PairingRequest; deviceKey: Uint8Array; ownerId: string | null },
): Promise<Admission> {
  const { db } = context;
  const admission = await checkAdmission(context, request);
  const { deviceCode, businessId } = admission;

  // A device that has data brings its own record, which may not have reached this host yet.
  const device = await findMasterRecord(db, 'device', request.deviceId);
  if (device) await reinstateDevice(context, device, deviceCode);
  else if (request.isJoining) await registerDevice(context, { id: request.deviceId, code: deviceCode });

  if (ownerId === null) {
    await saveSyncRole(context, { ...(await requireSyncRole(db, 'host')), adoptedBusinessId: businessId });
  } else {
    const user = await getMasterRecord(db, 'user', ownerId);
    requirePermission(user, 'sync.manage');
    await writeAuditEvent({ ...context, user }, { event: 'devicePairing', subject: deviceCode, details: {} });
  }
  await addPeer(context, { deviceId: request.deviceId, deviceCode }, deviceKey);
  return admission;
}
