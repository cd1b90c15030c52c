import { copyFile, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { BusinessRuleError } from '@retail/core/domain';
import { createTemporaryFilePath, type CorePlatform } from '@retail/core/platform';
import {
  createLocalBackup,
  getBackupPassword,
  newBackupPasswordField,
  restoreBackup,
} from '@retail/core/services/backup';
import { parseInput, type Shop } from '@retail/core/services/framework';
import { findShopSettings, isDatabaseUnreadable, openShop } from '@retail/core/services/startup';
import { runWithDirectoryLock, runWithOwnerSession, type DataOptions, type OutputOptions } from './dataDirectory';
import { printLine, type Terminal } from './terminal';

export interface PasswordOptions {
  passwordFile?: string;
}

/** The password is never an argument, since other users can list a process's arguments. */
export async function readPassword(
  { environment }: Terminal,
  { passwordFile }: PasswordOptions,
): Promise<string | undefined> {
  const text = passwordFile === undefined ? environment.BACKUP_PASSWORD : await readFile(passwordFile, 'utf8');
  return text === undefined ? undefined : parseInput(newBackupPasswordField, text);
}

export function runBackup(terminal: Terminal, options: OutputOptions & PasswordOptions): Promise<void> {
  return runWithOwnerSession(options, async (session) => {
    const password = (await readPassword(terminal, options)) ?? (await getBackupPassword(session));
    const { path } = await createLocalBackup(session, password);
    if (options.output) await copyFile(path, options.output);
    printLine(terminal.stdout, options.output ?? path);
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
  if (password === undefined) throw new BusinessRuleError('backupPasswordRequired');

  await runWithDirectoryLock(options, async (platform) => {
    const shop = await openReadableShop(platform);
    const path = await createTemporaryFilePath(platform, 'backup');
    try {
      await copyFile(backupPath, path);
      const hasBusiness = shop && (await findShopSettings(shop));
      await restoreBackup(platform, { path, password, isHostOnly: true }, hasBusiness ? shop : undefined);
    } finally {
      await shop?.database.close();
      await platform.files.remove(dirname(path));
    }
  });
  printLine(terminal.stdout, 'Restored. Run start and pair each device again: its newer data is then merged back.');
}
