import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import { BACKUP_PASSWORD, createTestBackup } from '../../../test/backupFixtures';
import { addItem, addParty, addSale } from '../../../test/fixtures';
import { readCollection } from '../../../test/secondDevice';
import { createTestSession, OWNER_PIN } from '../../../test/testShop';
import { getFileName } from '../../platform';
import { verifyPin } from '../startup';
import {
  checkData,
  createBackup,
  createDailyBackup,
  createLocalBackup,
  getBackupStatus,
  inspectBackup,
  listLocalBackups,
  recordBackupExport,
  repairData,
  resetOwnerPin,
  setBackupPassword,
} from '.';
import { selectExpiredBackups } from './selectExpiredBackups';

let session;
beforeEach(async () => {
  session = await createTestSession();
});

function setPassword(password = BACKUP_PASSWORD, pin = OWNER_PIN) {
  return setBackupPassword(session, { password, passwordConfirmation: password, pin });
}

describe('a backup', () => {
  it('has the counts of its contents in the manifest', async () => {
    const item = await addItem(session, { isService: true });
    await addSale(session, [{ itemId: item.id, quantity: '1' }]);
    await addParty(session);

    const manifest = await inspectBackup(session.platform, await createTestBackup(session));

    expect(manifest).toMatchObject({
      businessName: 'Al Noor',
      saleCount: 1,
      purchaseCount: 0,
      itemCount: 1,
      partyCount: 1,
    });
  });

  it.each([
    ['أسواق النور', 'أسواق النور-2027-04-15-1807768800000.retailbackup'],
    ['../A/B: "C"?', '__A_B_ _C__-2027-04-15-1807768800000.retailbackup'],
    ['Al Noor General Trading and Contracting', 'Al Noor General Trading a-2027-04-15-1807768800000.retailbackup'],
  ])('of the business %s is named %s', async (businessName, expectedName) => {
    const { path } = await createLocalBackup(await createTestSession({ businessName }), BACKUP_PASSWORD);

    expect(getFileName(path)).toBe(expectedName);
  });

  it('contains no plaintext', async () => {
    expect(readFileSync((await createTestBackup(session)).path).includes('Al Noor')).toBe(false);
  });

  it('is written while a command holds the write lock', async () => {
    const backup = await session.database.runTransaction(() => createTestBackup(session));

    expect(await inspectBackup(session.platform, backup)).toMatchObject({ businessName: 'Al Noor' });
  });

  it('opens with its password typed in Latin instead of Arabic digits', async () => {
    const { path } = await createLocalBackup(session, 'أسواق النور ٢٠٢٧');

    expect(await inspectBackup(session.platform, { path, password: 'أسواق النور 2027' })).toMatchObject({
      businessName: 'Al Noor',
    });
  });

  it('leaves no file when its progress listener cancels it', async () => {
    const { files } = session.platform;
    const directory = `${files.persistentDirectory}/cancelled`;
    const onProgress = () => {
      throw new Error('Cancelled');
    };

    const creation = createBackup(session, { path: `${directory}/backup`, password: BACKUP_PASSWORD, onProgress });

    await expect(creation).rejects.toThrow('Cancelled');
    expect(await files.listDirectory(directory)).toEqual([]);
  });

  it('is never written with an empty key', async () => {
    await expect(createLocalBackup(session, '')).rejects.toMatchObject({ issues: [{ code: 'required' }] });
  });
});

describe('the password', () => {
  it('has at least ten characters', async () => {
    await expect(setPassword('123456789')).rejects.toMatchObject({ issues: [{ code: 'backupPasswordTooShort' }] });
  });

  it.each([`x'${'ab'.repeat(32)}'`, ` X'${'ab'.repeat(48)}'`, `raw:${'a'.repeat(32)}`])(
    'cannot be the raw key %s',
    async (password) => {
      await expect(setPassword(password)).rejects.toMatchObject({ issues: [{ code: 'backupPasswordReserved' }] });
    },
  );

  it("needs the owner's PIN", async () => {
    await expect(setPassword(BACKUP_PASSWORD, '0000')).rejects.toMatchObject({ code: 'wrongPin' });
  });
});

describe('rotation', () => {
  function listExpiredDates(dates: string[], today: string) {
    const backups = dates.map((date) => ({ date, createdAt: Date.parse(date) }));
    return selectExpiredBackups(backups, Date.parse(today)).map(({ date }) => date);
  }
  const LAST_WEEK = ['09', '10', '11', '12', '13', '14', '15'].map((day) => `2027-04-${day}`);

  it('keeps seven days, and the last backup of two earlier months', () => {
    const dates = ['2027-01-31', '2027-02-28', '2027-03-30', '2027-03-31', '2027-04-08', ...LAST_WEEK];

    expect(listExpiredDates(dates, '2027-04-15')).toEqual(['2027-04-08', '2027-03-30', '2027-01-31']);
  });

  it('deletes nothing after the clock is set back', () => {
    expect(listExpiredDates(['2020-01-01', '2027-02-28', '2027-03-31', ...LAST_WEEK], '2020-01-01')).toEqual([]);
  });

  it('writes one automatic backup a day', async () => {
    session.platform.clock.setLocalTime('2027-04-16T00:01');
    await createDailyBackup(session);
    session.platform.clock.setLocalTime('2027-04-16T23:59');

    expect(await createDailyBackup(session)).toBeNull();
  });

  it('writes another after an hour on the day of setup', async () => {
    await createDailyBackup(session);
    session.platform.clock.setLocalTime('2027-04-15T10:00');

    expect(await createDailyBackup(session)).toMatchObject({ date: '2027-04-15' });
  });

  it('keeps the backups of a business whose name looks like a partial file', async () => {
    const shop = await createTestSession({ businessName: 'shop.partial' });
    const first = await createLocalBackup(shop, BACKUP_PASSWORD);
    shop.platform.clock.advanceBy(1000);

    const second = await createLocalBackup(shop, BACKUP_PASSWORD);

    expect(await listLocalBackups(shop)).toEqual([second, first]);
  });

  it('does not take a backup that was made in 2037 for the latest', async () => {
    session.platform.clock.setLocalTime('2037-04-15T09:00');
    await createDailyBackup(session);
    session.platform.clock.setLocalTime('2027-04-16T09:00');

    await createDailyBackup(session);

    expect(await listLocalBackups(session)).toMatchObject([{ date: '2027-04-16' }, { date: '2037-04-15' }]);
  });

  it('writes no backup while the date is implausible', async () => {
    session.platform.clock.jumpTo('2037-04-15T09:00');

    await expect(createDailyBackup(session)).rejects.toMatchObject({ code: 'deviceDateImplausible' });
  });

  it("keeps a day's first and last backups", async () => {
    const first = await createLocalBackup(session, BACKUP_PASSWORD);
    session.platform.clock.advanceBy(1000);
    await createLocalBackup(session, BACKUP_PASSWORD);
    session.platform.clock.advanceBy(1000);
    const last = await createLocalBackup(session, BACKUP_PASSWORD);

    expect(await listLocalBackups(session)).toEqual([last, first]);
  });
});

describe('the export warning', () => {
  beforeEach(() => session.platform.clock.setLocalTime('2027-04-22T09:00'));

  it('appears after seven days despite local backups', async () => {
    await createDailyBackup(session, BACKUP_PASSWORD);

    expect(await getBackupStatus(session)).toMatchObject({ isExportOverdue: true });
  });

  it('is cleared by an export', async () => {
    await recordBackupExport(session, { createdAt: session.platform.clock.now() });

    expect(await getBackupStatus(session)).toMatchObject({ isExportOverdue: false });
  });
});

describe("resetting the owner's PIN", () => {
  const resetPin = (password: string) => resetOwnerPin(session, { password, newPin: '9876', pinConfirmation: '9876' });

  it('works after an absence that only the owner can confirm', async () => {
    await setPassword();
    session.platform.clock.jumpTo('2028-04-15T09:00');

    expect(await resetPin(BACKUP_PASSWORD)).toBe(session.userId);
  });

  it('is unavailable without a recovery code or a backup password', async () => {
    await expect(resetPin(BACKUP_PASSWORD)).rejects.toMatchObject({ code: 'pinResetUnavailable' });
  });

  it('makes the new PIN valid', async () => {
    await setPassword();

    await resetPin(BACKUP_PASSWORD);

    expect(await verifyPin(session, { userId: session.userId, pin: '9876' })).toMatchObject({ name: 'Omar' });
  });

  it('is audited', async () => {
    await setPassword();

    await resetPin(BACKUP_PASSWORD);

    expect(await readCollection(session, 'posted_documents')).toMatchObject([{ event: 'pinReset', subject: 'Omar' }]);
  });

  it('refuses a wrong password', async () => {
    await setPassword();

    await expect(resetPin('another password')).rejects.toMatchObject({ code: 'wrongBackupPassword' });
  });

  it('refuses the right password after five wrong ones', async () => {
    await setPassword();
    await Promise.allSettled(['a', 'b', 'c', 'd', 'e'].map(resetPin));

    await expect(resetPin(BACKUP_PASSWORD)).rejects.toMatchObject({ code: 'pinLockedOut' });
  });
});

describe('a corrupted projection', () => {
  beforeEach(async () => {
    await addItem(session);
    await session.database.runTransaction(({ db }) => db.deleteFrom('items').execute());
  });

  it('is found by the data check', async () => {
    expect(await checkData(session)).toEqual(['rebuiltProjections']);
  });

  it('is corrected by a repair', async () => {
    expect(await repairData(session)).toEqual([]);
  });
});
