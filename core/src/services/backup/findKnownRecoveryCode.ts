import { compact } from 'es-toolkit';
import { BusinessRuleError } from '../../domain';
import type { CorePlatform } from '../../platform';
import type { Session } from '../framework';
import { findStoredRecoveryCode, requireBackupPermission } from './backupPassword';
import { listAllLocalBackups } from './localBackups';
import { inspectBackup } from './readBackup';
import { listRecoveryCodes } from './recoveryCodes';

async function listKnownCodes(platform: CorePlatform, path: string, session?: Session): Promise<string[]> {
  if (session) {
    await requireBackupPermission(session);
    return (await listRecoveryCodes(session.database.reader)).map(({ code }) => code);
  }
  const localBackup = (await listAllLocalBackups(platform)).find((backup) => backup.path === path);
  return localBackup ? compact([await findStoredRecoveryCode(platform, localBackup.businessId)]) : [];
}

/**
 * The recovery code that opens `path`, if this device has it: one of the open shop, or without a `session`, the stored
 * copy for a backup that the device made. The owner then need not find the paper.
 */
export async function findKnownRecoveryCode(
  platform: CorePlatform,
  path: string,
  session?: Session,
): Promise<string | null> {
  for (const password of await listKnownCodes(platform, path, session)) {
    try {
      await inspectBackup(platform, { path, password });
      return password;
    } catch (error) {
      if (!(error instanceof BusinessRuleError && error.code === 'backupNotDecrypted')) throw error;
    }
  }
  return null;
}
