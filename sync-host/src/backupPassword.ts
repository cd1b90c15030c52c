import { readFile } from 'node:fs/promises';
import type { CorePlatform } from '@retail/core/platform';
import { getBackupPassword, newBackupPasswordField } from '@retail/core/services/backup';
import { parseInput, type Shop } from '@retail/core/services/framework';
import { throwOptionError } from './describeError';
import type { Terminal } from './terminal';

/** Not the entry of `storeBackupPassword`, which belongs to a business: a new host has none yet. */
const STORAGE_KEY = 'hostBackupPassword';

export interface PasswordOptions {
  passwordFile?: string;
}

/** The password is never an argument, since other users can list a process's arguments. */
export async function readPassword(
  { environment }: Terminal,
  { passwordFile }: PasswordOptions,
): Promise<string | undefined> {
  const text =
    passwordFile === undefined
      ? environment.BACKUP_PASSWORD
      : await readFile(passwordFile, 'utf8').catch(throwOptionError('--password-file', passwordFile));
  return text === undefined ? undefined : parseInput(newBackupPasswordField, text);
}

/** For new backups. Refuses a file that is not one line of UTF-8, whose password nobody could type on a phone. */
export async function readNewPassword(terminal: Terminal, options: PasswordOptions): Promise<string | undefined> {
  const password = await readPassword(terminal, options);
  if (password && /[\p{Cc}\uFFFD]/u.test(password))
    throw new Error('Expected a password on one line. Save --password-file as UTF-8');
  return password;
}

export function storeHostPassword({ secureStorage }: CorePlatform, password: string): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, password);
}

export async function findHostPassword({ secureStorage }: CorePlatform): Promise<string | undefined> {
  return (await secureStorage.getItem(STORAGE_KEY)) ?? undefined;
}

/** The password of an earlier run, or else the shop's recovery code. */
export async function getHostPassword(shop: Shop): Promise<string> {
  return (await findHostPassword(shop.platform)) ?? getBackupPassword(shop);
}
