import { Mutex } from 'async-mutex';
import { difference, noop } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, dateSchema } from '../../domain';
import type { ExternalDirectories } from '../../platform';
import { defineCommand, findLocalValue, removeLocalValue, runWrite, saveLocalValue, type Shop } from '../framework';
import { listLocalBackups, type LocalBackup } from './localBackups';
import { selectExpiredBackups } from './selectExpiredBackups';

export const EXTERNAL_DIRECTORY_ID = 'externalBackupDirectory';
export const LAST_EXPORT_ID = 'lastBackupExport';

const directorySchema = z.object({ bookmark: z.string(), name: z.string(), isRemote: z.boolean() });

const stateSchema = directorySchema.extend({
  /** The files that this device wrote there. Rotation deletes no others. */
  copies: z.array(z.object({ fileHandle: z.string(), date: dateSchema, createdAt: z.int() })),
  /** True from a failed copy until the next successful one. */
  hasFailed: z.boolean(),
});
type ExternalDirectoryState = z.infer<typeof stateSchema>;

// The background job and a manual backup would otherwise both copy the newest file.
const copyMutex = new Mutex();

export function findExternalDirectory(db: Db): Promise<ExternalDirectoryState | null> {
  return findLocalValue(db, EXTERNAL_DIRECTORY_ID, stateSchema);
}

/** Null stops the copying. Files that were copied earlier stay. */
export const setExternalDirectory = defineCommand({
  permission: 'backup.manage',
  inputSchema: directorySchema.nullable(),
  async run(context, directory) {
    if (!directory) return removeLocalValue(context, EXTERNAL_DIRECTORY_ID);
    const previous = await findExternalDirectory(context.db);
    const copies = previous?.bookmark === directory.bookmark ? previous.copies : [];
    await saveLocalValue(context, EXTERNAL_DIRECTORY_ID, { ...directory, copies, hasFailed: false });
  },
});

/** Does nothing if the owner has chosen another directory since `state` was read. */
function saveOutcome(shop: Shop, state: ExternalDirectoryState, copied?: LocalBackup): Promise<void> {
  return runWrite(shop, async (context) => {
    if ((await findExternalDirectory(context.db))?.bookmark !== state.bookmark) return;
    await saveLocalValue(context, EXTERNAL_DIRECTORY_ID, { ...state, hasFailed: !copied });
    if (copied && state.isRemote) await saveLocalValue(context, LAST_EXPORT_ID, copied.createdAt);
  });
}

/**
 * Copies the newest backup to the chosen directory unless it is there, and rotates the copies like the local files. A
 * failure is stored for `getBackupStatus`, and thrown as `backupDirectoryUnavailable` with its `cause`.
 */
export function copyNewestBackup(shop: Shop, directories: ExternalDirectories): Promise<void> {
  return copyMutex.runExclusive(async () => {
    const state = await findExternalDirectory(shop.database.reader);
    const [backup] = state ? await listLocalBackups(shop) : [];
    if (!state || !backup || state.copies.some(({ createdAt }) => createdAt === backup.createdAt)) return;

    const fileHandle = await directories.copyFile(state.bookmark, backup.path).catch(async (cause: unknown) => {
      await saveOutcome(shop, state);
      throw Object.assign(new BusinessRuleError('backupDirectoryUnavailable'), { cause });
    });
    const copies = [...state.copies, { fileHandle, date: backup.date, createdAt: backup.createdAt }];
    const expiredCopies = selectExpiredBackups(copies, backup.createdAt);
    // The owner may have moved or deleted an old copy.
    for (const copy of expiredCopies) await directories.removeFile(state.bookmark, copy.fileHandle).catch(noop);
    await saveOutcome(shop, { ...state, copies: difference(copies, expiredCopies) }, backup);
  });
}
