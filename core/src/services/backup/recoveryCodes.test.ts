import { beforeEach, describe, expect, it } from 'vitest';
import { BACKUP_PASSWORD, createTestBackup, openOwnerSession, restoreOver } from '../../../test/backupFixtures';
import { addUser } from '../../../test/fixtures';
import { createSyncedShop } from '../../../test/syncedShop';
import { syncDevices } from '../../../test/syncFixtures';
import { createTestCorePlatform, createTestSession, OWNER_PIN } from '../../../test/testShop';
import { createTemporaryFilePath } from '../../platform';
import { verifyPin } from '../startup';
import {
  createDailyBackup,
  ensureRecoveryCode,
  findKnownRecoveryCode,
  getBackupPassword,
  getBackupStatus,
  inspectBackup,
  markRecoveryCodeWritten,
  replaceRecoveryCode,
  resetOwnerPin,
  restoreBackup,
  revealRecoveryCode,
  storeBackupPassword,
} from '.';
import { isMistypedRecoveryCode, parseRecoveryCodes } from './recoveryCodeText';

describe('the typed code', () => {
  const CODE = '1234-5678-9012-3456-7888';

  it.each([
    ['as shown', CODE],
    ['without separators', '12345678901234567888'],
    ['with spaces and dots', ' 1234 5678.9012 – 3456 7888 '],
    ['with Arabic digits', '١٢٣٤-٥٦٧٨-٩٠١٢-٣٤٥٦-٧٨٨٨'],
    ['with letters for 1 and 0', 'l234-5678-9OI2-3456-7888'],
    ['with its groups from right to left', '7888-3456-9012-5678-1234'],
  ])('is read %s', (_, text) => {
    expect(parseRecoveryCodes(text)).toEqual([CODE]);
  });

  it.each([
    ['a wrong digit', '1234-5678-9012-3456-7838'],
    ['two swapped digits', '2134-5678-9012-3456-7888'],
    ['a missing digit', '1234-5678-9012-3456-788'],
  ])('is mistyped with %s', (_, text) => {
    expect(isMistypedRecoveryCode(text)).toBe(true);
  });

  it('is not confused with a phone number that is a password', () => {
    expect(isMistypedRecoveryCode('07701234567')).toBe(false);
  });
});

describe('a shop without a password', () => {
  let session, backup, code;
  beforeEach(async () => {
    session = await createTestSession();
    backup = await createDailyBackup(session);
    code = await revealRecoveryCode(session, { pin: OWNER_PIN });
  });

  async function copyToNewPhone() {
    const platform = createTestCorePlatform();
    const path = await createTemporaryFilePath(platform, 'copy');
    await platform.files.writeFile(path, await session.platform.files.readFile(backup.path));
    return { platform, path };
  }

  const resetPin = (password) => resetOwnerPin(session, { password, newPin: '9876', pinConfirmation: '9876' });

  it('has a code of five groups of four digits', () => {
    expect(code).toMatch(/^\d{4}(-\d{4}){4}$/);
  });

  it('continues with the same code on a phone that restored its backup', async () => {
    const { platform, path } = await copyToNewPhone();

    await restoreBackup(platform, { path, password: code.replaceAll('-', ' ') });

    expect(await getBackupPassword(await openOwnerSession(platform))).toBe(code);
  });

  it('says that a code with a missing digit is mistyped', async () => {
    await expect(inspectBackup(session.platform, { ...backup, password: code.slice(1) })).rejects.toMatchObject({
      code: 'recoveryCodeMistyped',
      field: 'password',
    });
  });

  it('knows the code of its own backup without its database', async () => {
    expect(await findKnownRecoveryCode(session.platform, backup.path)).toBe(code);
  });

  it('leaves a new phone without the code', async () => {
    const { platform, path } = await copyToNewPhone();

    expect(await findKnownRecoveryCode(platform, path)).toBeNull();
  });

  it("shows the code only after the owner's PIN", async () => {
    await expect(revealRecoveryCode(session, { pin: '0000' })).rejects.toMatchObject({ code: 'wrongPin' });
  });

  it('does not show the code to a manager', async () => {
    const manager = await addUser(session, 'manager', { pin: OWNER_PIN });

    await expect(revealRecoveryCode(manager, { pin: OWNER_PIN })).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('reports the code as unwritten', async () => {
    expect(await getBackupStatus(session)).toMatchObject({ recoveryCodeState: 'unwritten' });
  });

  it("resets the owner's PIN with the code", async () => {
    await resetPin(code.replaceAll('-', ''));

    expect(await verifyPin(session, { userId: session.userId, pin: '9876' })).toMatchObject({ name: 'Omar' });
  });

  describe('after the code is replaced', () => {
    let newCode;
    beforeEach(async () => {
      newCode = await replaceRecoveryCode(session, code);
    });

    it('encrypts backups with the new code', async () => {
      expect(await getBackupPassword(session)).toBe(newCode);
    });

    it('refuses to reset the PIN with the old code', async () => {
      await expect(resetPin(code)).rejects.toMatchObject({ code: 'wrongBackupPassword' });
    });

    it('still opens its earlier backups', async () => {
      expect(await findKnownRecoveryCode(session.platform, backup.path, session)).toBe(code);
    });

    it('keeps the new code through a restore of an earlier backup', async () => {
      expect(await getBackupPassword(await restoreOver(session, { ...backup, password: code }))).toBe(newCode);
    });
  });
});

describe('a password', () => {
  it('keeps encrypting the backups of its shop, which gets no code', async () => {
    const session = await createTestSession();
    await storeBackupPassword(session, BACKUP_PASSWORD);

    const { path } = await createDailyBackup(session);

    expect(await inspectBackup(session.platform, { path, password: BACKUP_PASSWORD })).toMatchObject({ itemCount: 0 });
    expect(await getBackupStatus(session)).toMatchObject({ recoveryCodeState: 'unused' });
  });

  it("of a restored file does not replace the shop's code", async () => {
    const session = await createTestSession();
    const { code } = await ensureRecoveryCode(session);

    expect(await getBackupPassword(await restoreOver(session, await createTestBackup(session)))).toBe(code);
  });
});

it('uses the code that the owner wrote down after two devices have each created one', async () => {
  const { host, client } = await createSyncedShop();
  await ensureRecoveryCode(host);
  client.platform.clock.advanceBy(1000);
  const { code } = await ensureRecoveryCode(client);
  await markRecoveryCodeWritten(client, code);

  await syncDevices(client);

  expect(await getBackupPassword(host)).toBe(code);
});
