import { groupBy, sortBy } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';
import type { Db } from '../../database';
import type { Device, MoneyAccount } from '../../domain';
import { findMasterRecord, listMasterRecords, saveMasterRecord, type WriteContext } from '../framework';
import { listPeers } from './peers';

/** The ID is derived, so two devices that separate the same pair create the same register. */
async function assignNewRegister(context: WriteContext, device: Device, sharedRegister: MoneyAccount): Promise<void> {
  const cashRegisterId = createUuidV5(`${sharedRegister.id}/${device.id}`, createUuidV5.URL);
  await saveMasterRecord(context, 'moneyAccount', { ...sharedRegister, id: cashRegisterId, name: device.code });
  await saveMasterRecord(context, 'device', { ...device, cashRegisterId });
}

/** Omits a client in its first sync: its record can arrive before the revocation of the device that it replaces. */
async function listActiveDevices(db: Db, hostId: string | null): Promise<Device[]> {
  const unsyncedClientIds = (await listPeers(db))
    .filter(({ deviceId, lastSyncAt }) => deviceId !== hostId && lastSyncAt === null)
    .map(({ deviceId }) => deviceId);
  return (await listMasterRecords(db, 'device')).filter(
    ({ id, isRevoked }) => !isRevoked && !unsyncedClientIds.includes(id),
  );
}

/**
 * Leaves each cash register to one active device, and gives the others a new one. The host keeps it, or else the device
 * whose record is older, because the other has just returned or claimed it.
 */
export async function separateCashRegisters(context: WriteContext, hostId: string | null): Promise<void> {
  const activeDevices = await listActiveDevices(context.db, hostId);
  for (const devices of Object.values(groupBy(activeDevices, ({ cashRegisterId }) => cashRegisterId))) {
    const [keeper, ...others] = sortBy(devices, [({ id }) => Number(id !== hostId), 'hlc']);
    if (!keeper || others.length === 0) continue;
    // The register's record can arrive on a later page than its devices.
    const register = await findMasterRecord(context.db, 'moneyAccount', keeper.cashRegisterId);
    if (!register) continue;
    for (const device of others) await assignNewRegister(context, device, register);
    if (register.name !== keeper.code)
      await saveMasterRecord(context, 'moneyAccount', { ...register, name: keeper.code });
  }
}
