import { readdirSync, readFileSync, statSync, truncateSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  BACKUP_PASSWORD,
  createTestBackup,
  invertByte,
  limitDatabaseSize,
  openOwnerSession,
  restoreOver,
  undoLastRestore,
} from '../../../test/backupFixtures';
import { addItem, addSale, addUser, readAccountTotals } from '../../../test/fixtures';
import { addDevice, readCollection } from '../../../test/secondDevice';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestCorePlatform, createTestSession, openTestShop, OWNER_PIN } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { openSqliteFile } from '../../node';
import { getPrinterSettings, updatePrinterSettings } from '../printing';
import { findOpenShift, getCurrentDevice, runWrite, saveMasterRecords } from '../framework';
import { getActiveDatabaseFileName, openShop } from '../startup';
import { deleteReplacedDatabase, findBackupPassword, repairData, restoreBackup, restoreBackupWithPin } from '.';

let session, item, backup;

beforeEach(async () => {
  session = await createTestSession();
  item = await addItem(session, { cost: '600', openingQuantity: '10' });
  await sellItem(session);
  backup = await createTestBackup(session);
});

async function sellItem(seller) {
  return (await addSale(seller, [{ itemId: item.id, quantity: '1' }])).number;
}

function readDevice({ database, deviceId }) {
  return getCurrentDevice({ db: database.reader, deviceId });
}

describe('on the same device', () => {
  beforeEach(async () => {
    await sellItem(session);
  });

  it('restores the account totals of the backup', async () => {
    expect(await readAccountTotals(await restoreOver(session, backup))).toMatchObject({
      cashRegister: 1000,
      inventory: 5400,
    });
  });

  it('keeps the printer settings', async () => {
    await updatePrinterSettings(session, { receipt: { paperWidthMm: 80 } });

    expect(await getPrinterSettings(await restoreOver(session, backup))).toMatchObject({
      receipt: { paperWidthMm: 80 },
    });
  });

  it('does not reuse a number issued after the backup', async () => {
    expect(await sellItem(await restoreOver(session, backup))).toBe('M-S-3');
  });

  it('does not reuse that number after a rebuild', async () => {
    const restored = await restoreOver(session, backup);

    await repairData(restored);

    expect(await sellItem(restored)).toBe('M-S-3');
  });

  it('does not reuse that number after a second restore', async () => {
    expect(await sellItem(await restoreOver(await restoreOver(session, backup), backup))).toBe('M-S-3');
  });

  it('keeps every ledger invariant', async () => {
    expect(await verifyLedger((await restoreOver(session, backup)).database)).toEqual([]);
  });

  it('is audited', async () => {
    const documents = await readCollection(await restoreOver(session, backup), 'posted_documents');

    expect(documents.at(-1)).toMatchObject({ event: 'restore', subject: '2027-04-15 09:00' });
  });

  it('has the account totals of the replaced database after an undo', async () => {
    const undone = await undoLastRestore(await restoreOver(session, backup));

    expect(await readAccountTotals(undone)).toMatchObject({ cashRegister: 2000 });
  });

  it('does not reuse, after an undo, a number issued since the restore', async () => {
    const restored = await restoreOver(session, backup);
    await sellItem(restored);

    expect(await sellItem(await undoLastRestore(restored))).toBe('M-S-4');
  });

  it('can undo an undo', async () => {
    const redone = await undoLastRestore(await undoLastRestore(await restoreOver(session, backup)));

    expect(await readAccountTotals(redone)).toMatchObject({ cashRegister: 1000 });
  });

  it('deletes the replaced database on request', async () => {
    await deleteReplacedDatabase(await restoreOver(session, backup), 'shop.db');

    expect(readdirSync(session.platform.dataDirectory)).not.toContain('shop.db');
  });

  it('refuses to delete the active database', async () => {
    await expect(deleteReplacedDatabase(session, 'shop.db')).rejects.toMatchObject({ code: 'recordNotFound' });
  });
});

it('copies a table that is longer than one batch', async () => {
  const warehouses = Array.from({ length: 4100 }, (_, index) => ({ id: `warehouse${index}`, name: '' }));
  await runWrite(session, (context) => saveMasterRecords(context, 'warehouse', warehouses));

  const restored = await restoreOver(session, await createTestBackup(session));

  expect((await readCollection(restored, 'master_data')).filter(({ kind }) => kind === 'warehouse')).toHaveLength(4101);
});

it('keeps the code of a device that was paired after the backup', async () => {
  const secondDevice = await addDevice(session, 'B');
  const path = `${secondDevice.platform.files.temporaryDirectory}/copy`;
  await secondDevice.platform.files.writeFile(path, readFileSync(backup.path));

  expect(await sellItem(await restoreOver(secondDevice, { ...backup, path }))).toBe('B-S-1');
});

it("takes a new code over another business's data", async () => {
  const otherBusiness = await createTestSession({ businessName: 'Trial' });

  const restored = await restoreOver(otherBusiness, await createTestBackup(session, otherBusiness.platform));

  expect(await sellItem(restored)).toMatch(/^[A-Z]{3}-S-1$/);
});

it('registers no device for a computer that only hosts sync', async () => {
  const platform = createTestCorePlatform();

  await restoreBackup(platform, { ...(await createTestBackup(session, platform)), isHostOnly: true });

  await expect(readDevice(await openTestShop(platform))).rejects.toMatchObject({ code: 'recordNotFound' });
});

describe('on a new phone', () => {
  async function restoreOnNewPhone(replacesOldPhone: boolean) {
    const platform = createTestCorePlatform();
    const replacedDeviceId = replacesOldPhone ? session.deviceId : null;
    await restoreBackup(platform, { ...(await createTestBackup(session, platform)), replacedDeviceId });
    return openOwnerSession(platform);
  }

  it('takes a new device code', async () => {
    expect(await sellItem(await restoreOnNewPhone(true))).toMatch(/^[A-Z]{3}-S-1$/);
  });

  it("takes over the replaced phone's register", async () => {
    const { cashRegisterId } = await readDevice(await restoreOnNewPhone(true));

    expect(cashRegisterId).toBe((await readDevice(session)).cashRegisterId);
  });

  it('gets a new cash register when it does not replace the source device', async () => {
    const { cashRegisterId } = await readDevice(await restoreOnNewPhone(false));

    expect(cashRegisterId).not.toBe((await readDevice(session)).cashRegisterId);
  });

  it("can close the replaced phone's shift", async () => {
    const shift = await openTestShift(session, '1000');
    const restored = await restoreOnNewPhone(true);

    await closeTestShift(restored, shift.id, '1000');

    expect(await findOpenShift(restored.database.reader, session.deviceId)).toBeNull();
  });

  it("needs a reason for a first float that differs from the replaced phone's cash", async () => {
    await closeTestShift(session, (await openTestShift(session, '1000')).id, '1000');
    const restored = await restoreOnNewPhone(true);

    await expect(openTestShift(restored, '500')).rejects.toMatchObject({ code: 'floatReasonRequired' });
  });

  it('continues backups with the same password', async () => {
    expect(await findBackupPassword(await restoreOnNewPhone(true))).toBe(BACKUP_PASSWORD);
  });
});

describe('over an unreadable database', () => {
  let databasePath;
  beforeEach(async () => {
    await session.database.close();
    databasePath = session.platform.sql.getDatabasePath('shop.db');
    invertByte(databasePath, 100);
  });

  it('takes a new device code', async () => {
    await restoreBackup(session.platform, backup);

    expect(await sellItem(await openOwnerSession(session.platform))).toMatch(/^[A-Z]{3}-S-1$/);
  });

  it('does not modify the unreadable file', async () => {
    const bytes = readFileSync(databasePath);

    await restoreBackup(session.platform, backup);

    expect(readFileSync(databasePath).equals(bytes)).toBe(true);
  });
});

it('does not open the replaced database after secure storage loses the catalog', async () => {
  await restoreOver(session, backup);

  await session.platform.secureStorage.removeItem('databaseCatalog');

  await expect(openShop(session.platform)).rejects.toMatchObject({ code: 'databaseKeyMissing' });
});

describe('leaves the data untouched after', () => {
  async function expectRefusal(code: string, request = {}, current = session) {
    await expect(restoreBackupWithPin(current, { ...backup, pin: OWNER_PIN, ...request })).rejects.toMatchObject({
      code,
    });
    expect(await getActiveDatabaseFileName(session.platform)).toBe('shop.db');
    expect(readdirSync(session.platform.dataDirectory).filter((name) => name.endsWith('.db'))).toEqual(['shop.db']);
  }

  function alterBackup(statement: string) {
    openSqliteFile(backup.path, BACKUP_PASSWORD).exec(statement).close();
  }

  it('a wrong PIN', () => expectRefusal('wrongPin', { pin: '0000' }));

  it("a manager's attempt", async () =>
    expectRefusal('permissionDenied', {}, await addUser(session, 'manager', { pin: OWNER_PIN })));

  it('a wrong password', () => expectRefusal('backupNotDecrypted', { password: 'another password' }));

  it('a file truncated inside a page', async () => {
    truncateSync(backup.path, 5000);

    await expectRefusal('backupIncomplete');
  });

  it('a file truncated between pages', async () => {
    truncateSync(backup.path, statSync(backup.path).size - 4096);

    await expectRefusal('backupDamaged');
  });

  it('an altered byte', async () => {
    invertByte(backup.path, -2000);

    await expectRefusal('backupDamaged');
  });

  it('a missing block', async () => {
    alterBackup(`DELETE FROM blocks WHERE tableName = 'posted_documents'`);

    await expectRefusal('backupDamaged');
  });

  it('a block that does not decompress', async () => {
    alterBackup(`UPDATE blocks SET data = x'789c0102'`);

    await expectRefusal('backupDamaged');
  });

  it('a newer format', async () => {
    alterBackup(`UPDATE manifest SET data = '{"formatVersion":999,"schemaVersion":1}'`);

    await expectRefusal('backupTooNew');
  });

  it('a full disk', () =>
    expectRefusal('SQLITE_FULL', {}, { ...session, platform: limitDatabaseSize(session.platform, 20) }));

  it('a cancellation at 100% progress', () =>
    expectRefusal('cancelled', {
      onProgress(fraction) {
        if (fraction === 1) throw Object.assign(new Error(), { code: 'cancelled' });
      },
    }));
});
