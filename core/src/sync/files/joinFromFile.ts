import type { ProgressListener } from '../../database';
import { BusinessRuleError } from '../../domain';
import type { CorePlatform } from '../../platform';
import { assignNewDeviceCode } from '../../services/backup';
import { getCurrentDevice, getMasterRecord, runWrite, writeAuditEvent, type Shop } from '../../services/framework';
import { findOwnerSession, findShopSettings, openShop, replaceActiveDatabase } from '../../services/startup';
import { isRevoked } from '../../services/sync';
import { JOINING_PAGES_PER_TRANSACTION } from '../replication/replicate';
import { parseBranchCode, runWithChangeFile, type ChangeFile } from './readChangeFile';
import { storeChangeFile } from './storeChangeFile';

export interface FileJoinRequest {
  path: string;
  code: string;
  /** Throwing from it cancels the join. */
  onProgress?: ProgressListener;
}

/** The device code is random, since several phones can join from one file without knowing of each other. */
async function registerJoinedDevice(shop: Shop, warehouseId: string): Promise<void> {
  const owner = await findOwnerSession(shop);
  if (!owner) throw new BusinessRuleError('changeFileDamaged');
  if (await isRevoked(shop.database.reader, shop.deviceId)) throw new BusinessRuleError('deviceRevoked');
  await runWrite(shop, async (context) => {
    await assignNewDeviceCode(context, null, warehouseId);
    const { code } = await getCurrentDevice(context);
    const user = await getMasterRecord(context.db, 'user', owner.userId);
    await writeAuditEvent({ ...context, user }, { event: 'devicePairing', subject: code, details: {} });
  });
}

async function buildJoinedDatabase(
  platform: CorePlatform,
  fileName: string,
  file: ChangeFile,
  onProgress?: ProgressListener,
): Promise<void> {
  const shop = await openShop(platform, fileName);
  try {
    await storeChangeFile(shop, file, { pagesPerTransaction: JOINING_PAGES_PER_TRANSACTION, onProgress });
    await registerJoinedDevice(shop, file.manifest.destination.warehouseId);
  } finally {
    await shop.database.close();
  }
}

/**
 * Gives a device without a shop the data of a complete change file, and makes it a device of the file's destination.
 * A failure changes nothing. Afterwards, close `emptyShop` and call `openShop`.
 */
export async function joinShopFromFile(emptyShop: Shop, { path, code, onProgress }: FileJoinRequest): Promise<void> {
  const { platform } = emptyShop;
  if (await findShopSettings(emptyShop)) throw new BusinessRuleError('shopAlreadySetUp');
  const manifest = await runWithChangeFile(platform, { path, codes: parseBranchCode(code) }, async (file) => {
    if (file.manifest.addressee) throw new BusinessRuleError('changeFilePartial');
    await replaceActiveDatabase(platform, (fileName) => buildJoinedDatabase(platform, fileName, file, onProgress));
    return file.manifest;
  });
  if (!manifest) throw new BusinessRuleError('branchCodeWrong', {}, 'code');
}
