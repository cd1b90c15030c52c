import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { BACKUP_PASSWORD, createTestBackup, restoreOver } from '../../../test/backupFixtures';
import { createTemporaryDirectory } from '../../../test/cleanup';
import { createTestSession } from '../../../test/testShop';
import { nodeExternalDirectories } from '../../node';
import { copyNewestBackup, createLocalBackup, getBackupStatus, setExternalDirectory } from '.';

let session, directory;
beforeEach(async () => {
  session = await createTestSession();
  directory = createTemporaryDirectory();
  await setExternalDirectory(session, { bookmark: directory, name: 'Backups', isRemote: false });
});

async function backUpAt(localTime: string) {
  session.platform.clock.setLocalTime(localTime);
  await createLocalBackup(session, BACKUP_PASSWORD);
  await copyNewestBackup(session, nodeExternalDirectories);
}

it('copies the newest backup', async () => {
  await backUpAt('2027-04-15T09:00');

  expect(readdirSync(directory)).toEqual(['Al Noor-2027-04-15-1807768800000.retailbackup']);
});

it('copies a backup once', async () => {
  await backUpAt('2027-04-15T09:00');
  const copyFile = vi.fn();

  await copyNewestBackup(session, { ...nodeExternalDirectories, copyFile });

  expect(copyFile).not.toHaveBeenCalled();
});

it("rotates its own copies and leaves another phone's", async () => {
  writeFileSync(path.join(directory, 'Al Noor-2027-04-15-1807768800001.retailbackup'), '');

  for (const time of ['09:00', '10:00', '11:00']) await backUpAt(`2027-04-15T${time}`);

  expect(readdirSync(directory)).toEqual([
    'Al Noor-2027-04-15-1807768800000.retailbackup',
    'Al Noor-2027-04-15-1807768800001.retailbackup',
    'Al Noor-2027-04-15-1807776000000.retailbackup',
  ]);
});

it.each([
  { isRemote: true, isExportOverdue: false },
  { isRemote: false, isExportOverdue: true },
])('counts as a copy outside the phone only when remote: $isRemote', async ({ isRemote, isExportOverdue }) => {
  await setExternalDirectory(session, { bookmark: directory, name: 'Backups', isRemote });

  await backUpAt('2027-04-22T09:00');

  expect(await getBackupStatus(session)).toMatchObject({ isExportOverdue });
});

it('keeps the directory through a restore', async () => {
  const restored = await restoreOver(session, await createTestBackup(session));

  expect(await getBackupStatus(restored)).toMatchObject({ externalDirectory: { name: 'Backups' } });
});

describe('a directory that is gone', () => {
  beforeEach(async () => {
    rmSync(directory, { recursive: true });
    await expect(backUpAt('2027-04-15T09:00')).rejects.toMatchObject({ code: 'backupDirectoryUnavailable' });
  });

  it('is reported in the status', async () => {
    expect(await getBackupStatus(session)).toMatchObject({ externalDirectory: { hasFailed: true } });
  });

  it('is no longer reported after it has returned and received the backup', async () => {
    mkdirSync(directory);

    await copyNewestBackup(session, nodeExternalDirectories);

    expect(await getBackupStatus(session)).toMatchObject({ externalDirectory: { hasFailed: false } });
  });
});
