import { copyFile } from 'node:fs/promises';
import { createTemporaryFilePath } from '@retail/core/platform';
import { addBranch, receiveChangeFile, writeChangeFile, type ChangeFileReceipt } from '@retail/core/sync';
import { assignDeviceBranch } from '@retail/core/services/warehouses';
import { listBranchStatuses } from '@retail/core/services/sync';
import { createClerk, runCommand } from '../staff/clerks';
import type { Device, Simulation } from '../staff/simulation';

/** A restore makes the first files in each direction fruitless. */
const MAX_FILE_COUNT = 8;

/** Makes the last device the phone of a van, if it is not the host. It learns that at its next sync. */
export async function addVan(simulation: Simulation): Promise<void> {
  const device = simulation.devices.slice(1).at(-1);
  if (!device) return;
  const clerk = createClerk(simulation, simulation.devices[0], simulation.owner);
  await runCommand(clerk, addBranch, { isNewWarehouse: true, name: 'Van' });
  for (const { warehouseId } of await listBranchStatuses(clerk.session))
    await runCommand(clerk, assignDeviceBranch, { deviceId: device.session.deviceId, warehouseId });
}

/** After a restore, the owner lets the newer edits come back. */
async function receiveFile({ session }: Device, sentPath: string): Promise<ChangeFileReceipt> {
  const path = await createTemporaryFilePath(session.platform, 'received.retailchanges');
  await copyFile(sentPath, path);
  return receiveChangeFile(session, { path, restoreDecision: { keepsRestored: false } });
}

/** Sends files back and forth until each side has stored one. The first can be lost, or arrive after a newer one. */
export async function exchangeFiles(simulation: Simulation, van: Device): Promise<void> {
  const { random, devices } = simulation;
  const linkId = (await listBranchStatuses(van.session))[0]?.linkId ?? '';
  const delayedFile = random.nextBoolean(0.5) ? await writeChangeFile(van.session, { linkId }) : null;
  let [sender, receiver] = [van, devices[0]];
  let storedCount = 0;
  for (let fileCount = 0; storedCount < 2; fileCount++) {
    if (fileCount === MAX_FILE_COUNT) throw new Error(`Change files are not stored: fileCount=${fileCount}`);
    const { path } = await writeChangeFile(sender.session, { linkId });
    const { outcome } = await receiveFile(receiver, path);
    storedCount = outcome === 'stored' ? storedCount + 1 : 0;
    [sender, receiver] = [receiver, sender];
  }
  if (delayedFile && random.nextBoolean(0.5)) await receiveFile(devices[0], delayedFile.path);
}
