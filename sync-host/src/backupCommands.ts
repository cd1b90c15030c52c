import { copyFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createTemporaryFilePath, type CorePlatform } from '@retail/core/platform';
import { createLocalBackup, restoreBackup } from '@retail/core/services/backup';
import type { Shop } from '@retail/core/services/framework';
import { findShopSettings, isDatabaseUnreadable, openShop } from '@retail/core/services/startup';
import { getHostPassword, readNewPassword, readPassword, type PasswordOptions } from './backupPassword';
import { runWithDirectoryLock, runWithOwnerSession, type DataOptions, type OutputOptions } from './dataDirectory';
import { throwOptionError } from './describeError';
import { printLine, type Terminal } from './terminal';

export function runBackup(terminal: Terminal, options: OutputOptions & PasswordOptions): Promise<void> {
  const { output } = options;
  return runWithOwnerSession(options, async (session) => {
    const password = (await readNewPassword(terminal, options)) ?? (await getHostPassword(session));
    const { path } = await createLocalBackup(session, password);
    if (output) await copyFile(path, output).catch(throwOptionError('--output', output));
    printLine(terminal.stdout, output ?? path);
  });
}

async function openReadableShop(platform: CorePlatform): Promise<Shop | undefined> {
  try {
    return await openShop(platform);
  } catch (error) {
    if (isDatabaseUnreadable(error)) return undefined;
    throw error;
  }
}

export async function runRestore(
  terminal: Terminal,
  backupPath: string,
  options: DataOptions & PasswordOptions,
): Promise<void> {
  const password = await readPassword(terminal, options);
  if (password === undefined)
    throw new Error('The recovery code or backup password is needed. Pass --password-file or set BACKUP_PASSWORD');

  await runWithDirectoryLock(options, async (platform) => {
    const shop = await openReadableShop(platform);
    const path = await createTemporaryFilePath(platform, 'backup');
    try {
      await copyFile(backupPath, path).catch(throwOptionError('file', backupPath));
      const hasBusiness = shop && (await findShopSettings(shop));
      const request = { path, password, isHostOnly: true };
      for (const name of await restoreBackup(platform, request, hasBusiness ? shop : undefined))
        printLine(terminal.stderr, `The restored data violates an invariant. Run verify-ledger: name=${name}`);
    } finally {
      await shop?.database.close();
      await platform.files.remove(dirname(path));
    }
  });
  printLine(terminal.stdout, 'Restored. Run start and pair each device again: its newer data is then merged back.');
}
