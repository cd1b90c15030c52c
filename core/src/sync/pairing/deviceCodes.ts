import type { Db } from '../../database';
import { BusinessRuleError, type Device } from '../../domain';
import { getMasterRecord, listMasterRecords, saveMasterRecord, type WriteContext } from '../../services/framework';
import { generateDeviceCodes } from '../../services/startup';
import { listPeers } from '../../services/sync';
import type { PairingRequest } from './keyExchange';

/** A device that took a new code leaves documents that are numbered with the old one. */
async function findNumberingDeviceId(db: Db, code: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('documents')
    .select('deviceId')
    .where('number', '>', `${code}-`)
    .where('number', '<', `${code}-\u{10FFFF}`)
    .limit(1)
    .executeTakeFirst();
  return row?.deviceId;
}

async function isCodeAvailable(db: Db, code: string, { deviceId, isJoining }: PairingRequest): Promise<boolean> {
  const devices = (await listMasterRecords(db, 'device')).filter((device) => device.code === code);
  const peers = (await listPeers(db)).filter((peer) => peer.deviceCode === code);
  const numberingDeviceId = await findNumberingDeviceId(db, code);
  const holderIds = [...devices.map(({ id }) => id), ...peers.map((peer) => peer.deviceId)];
  if (numberingDeviceId) holderIds.push(numberingDeviceId);

  if (holderIds.some((id) => id !== deviceId)) return false;
  if (holderIds.length === 0 || !isJoining) return true;
  // A device that lost its data may have issued numbers that never arrived. It keeps its code only to resume a join.
  return !numberingDeviceId && peers.some(({ lastSyncAt }) => lastSyncAt === null);
}

/** The requested code, or the first unused one. */
export async function chooseDeviceCode(
  context: Pick<WriteContext, 'db' | 'platform'>,
  request: PairingRequest,
): Promise<string> {
  for (const code of request.deviceCode ? [request.deviceCode] : await generateDeviceCodes(context)) {
    if (await isCodeAvailable(context.db, code, request)) return code;
  }
  throw new BusinessRuleError('pairingDeviceCodeTaken', {}, 'deviceCode');
}

/** Lifts a revocation and applies a changed code. The device keeps its cash register, which is named after the code. */
export async function reinstateDevice(context: WriteContext, device: Device, code: string): Promise<void> {
  if (device.isRevoked || device.code !== code)
    await saveMasterRecord(context, 'device', { ...device, code, isRevoked: false });
  if (device.code === code) return;
  const cashRegister = await getMasterRecord(context.db, 'moneyAccount', device.cashRegisterId);
  await saveMasterRecord(context, 'moneyAccount', { ...cashRegister, name: code });
}
