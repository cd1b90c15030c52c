import { getPrefixEnd, type Db } from '../../database';
import { BusinessRuleError, type Device } from '../../domain';
import { getMasterRecord, listMasterRecords, saveMasterRecord, type WriteContext } from '../../services/framework';
import { generateDeviceCodes } from '../../services/startup';
import { listPeers } from '../../services/sync';
import type { PairingRequest } from './keyExchange';

/** The ID of a device that has issued a document number with `code`. Its code may have changed since. */
async function findNumberIssuerId(db: Db, code: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('documents')
    .select('deviceId')
    .where('number', '>', `${code}-`)
    .where('number', '<', getPrefixEnd(`${code}-`))
    .limit(1)
    .executeTakeFirst();
  return row?.deviceId;
}

async function isCodeAvailable(db: Db, code: string, { deviceId, isJoining }: PairingRequest): Promise<boolean> {
  const devices = (await listMasterRecords(db, 'device')).filter((device) => device.code === code);
  const peers = (await listPeers(db)).filter((peer) => peer.deviceCode === code);
  const numberIssuerId = await findNumberIssuerId(db, code);
  const idsUsingCode = [...devices.map(({ id }) => id), ...peers.map((peer) => peer.deviceId)];
  if (numberIssuerId) idsUsingCode.push(numberIssuerId);

  if (idsUsingCode.some((id) => id !== deviceId)) return false;
  if (idsUsingCode.length === 0 || !isJoining) return true;
  // This device had the code and is joining, so it lost its data, perhaps with numbers that never reached the host.
  // It can reuse the code only if its first join never completed.
  return !numberIssuerId && peers.some(({ lastSyncAt }) => lastSyncAt === null);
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

/** Clears `isRevoked` and applies a changed code. The device keeps its cash register, which is named after the code. */
export async function reactivateDevice(context: WriteContext, device: Device, code: string): Promise<void> {
  if (device.isRevoked || device.code !== code)
    await saveMasterRecord(context, 'device', { ...device, code, isRevoked: false });
  if (device.code === code) return;
  const cashRegister = await getMasterRecord(context.db, 'moneyAccount', device.cashRegisterId);
  await saveMasterRecord(context, 'moneyAccount', { ...cashRegister, name: code });
}
