import { BACKUP_PASSWORD } from '@retail/core/test/backupFixtures';
import { fillField, openDrawerEntry, pressButton } from './interactions';

export async function openSettingsEntry(name: string) {
  await openDrawerEntry('Settings');
  await pressButton(name);
}

export async function enterBackupPassword(password = BACKUP_PASSWORD) {
  await fillField('Recovery code or backup password', password);
  await pressButton('Open');
}

/** Starts a restore of the file that the fake picker has queued. */
export async function openBackupFile(password = BACKUP_PASSWORD) {
  await pressButton('Restore a backup');
  await pressButton('Choose a file');
  await enterBackupPassword(password);
}
