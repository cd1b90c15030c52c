import { beforeEach, describe, expect, it } from 'vitest';
import { addExpense } from '../../../test/accountFixtures';
import { BACKUP_PASSWORD, closeTestFiscalYear } from '../../../test/backupFixtures';
import { registerCleanup } from '../../../test/cleanup';
import { addDebtParty } from '../../../test/debtFixtures';
import { addItem, addSale, addUser, addVoid, readAccountTotals } from '../../../test/fixtures';
import { addDevice, readCollection } from '../../../test/secondDevice';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { openArchive } from '../backup';
import { getPeriodLock } from '../framework';
import {
  closeFiscalYear,
  findYearArchivePath,
  getClosingChecklist,
  getFiscalYearOverview,
  lockFiscalYear,
  reopenFiscalYear,
  saveFiscalYearStart,
  saveLockDate,
} from '.';

let session, item;

beforeEach(async () => {
  session = await createTestSession();
  item = await addItem(session, { isService: true });
});

function addSaleOn(businessDate: string) {
  return addSale(session, [{ itemId: item.id, quantity: '1' }], { businessDate });
}

async function listYears() {
  return (await getFiscalYearOverview(session)).years.map(({ name, status }) => `${name} ${status}`);
}

it('omits a year without documents', async () => {
  await addSaleOn('2025-06-01');

  expect(await listYears()).toEqual(['2027 current', '2025 ended']);
});

it('closes 2026 first after an expense dated 2007 was voided', async () => {
  await addSaleOn('2026-06-01');
  await addVoid(session, (await addExpense(session, { businessDate: '2007-04-15' })).id);

  await lockFiscalYear(session, '2026-12-31');

  expect(await listYears()).toEqual(['2027 current', '2026 closed']);
});

it('omits a year that has only an opening debt', async () => {
  const { addOpeningBalance } = await addDebtParty(session);

  await addOpeningBalance('5000', { originalDate: '2024-09-01' });

  expect(await listYears()).toEqual(['2027 current']);
});

it('starts years in the chosen month', async () => {
  await addSaleOn('2027-03-31');

  await saveFiscalYearStart(session, 4);

  expect(await listYears()).toEqual(['2027/2028 current', '2026/2027 ended']);
});

it('counts a shift that was left open in the year', async () => {
  await openTestShift(session);

  expect(await getClosingChecklist(session, '2027-12-31')).toMatchObject({ openShiftCount: 1 });
});

it("does not count the next year's open shift", async () => {
  await openTestShift(session);

  expect(await getClosingChecklist(session, '2026-12-31')).toMatchObject({ openShiftCount: 0 });
});

it('counts a device that has not synced since the year ended', async () => {
  await addDevice(session);

  expect(await getClosingChecklist(session, '2026-12-31')).toMatchObject({ unsyncedDeviceCount: 1 });
});

describe('closing is refused', () => {
  it('for a year that has not ended', async () => {
    await expect(lockFiscalYear(session, '2027-12-31')).rejects.toMatchObject({ code: 'yearNotClosable' });
  });

  it('while an earlier year is open', async () => {
    await addSaleOn('2025-06-01');
    await addSaleOn('2026-06-01');

    await expect(lockFiscalYear(session, '2026-12-31')).rejects.toMatchObject({ code: 'yearNotClosable' });
  });

  it('for a manager', async () => {
    const manager = await addUser(session, 'manager');

    await expect(closeFiscalYear(manager, '2026-12-31')).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

it("names a year's archive after the business, without a backup password", async () => {
  await addSaleOn('2026-06-01');

  await closeFiscalYear(session, '2026-12-31');

  expect(await findYearArchivePath(session, { from: '2026-01-01', to: '2026-12-31' })).toMatch(
    /\/Al Noor-2026-12-31-\d+\.retailbackup$/,
  );
});

describe('a closed year', () => {
  let sale;
  beforeEach(async () => {
    sale = await addSaleOn('2026-12-31');
    await closeTestFiscalYear(session);
  });

  async function openYearArchive() {
    const path = await findYearArchivePath(session, { from: '2026-01-01', to: '2026-12-31' });
    const archive = await openArchive(session, { path, password: BACKUP_PASSWORD });
    registerCleanup(() => archive.session.database.close());
    return archive.session;
  }

  it('refuses a document on its last day', async () => {
    await expect(addSaleOn('2026-12-31')).rejects.toMatchObject({ code: 'periodLocked' });
  });

  it('refuses to void its documents', async () => {
    await expect(addVoid(session, sale.id)).rejects.toMatchObject({ code: 'periodLocked' });
  });

  it('carries its cash into the next year', async () => {
    await addSaleOn('2027-01-01');

    expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 2000 });
  });

  it('refuses a change of the start month', async () => {
    await expect(saveFiscalYearStart(session, 7)).rejects.toMatchObject({ code: 'yearStartFixed' });
  });

  it('has an archive with the balances at closing', async () => {
    await addSaleOn('2027-01-01');

    expect(await readAccountTotals(await openYearArchive())).toMatchObject({ cashRegister: 1000 });
  });

  it('has an archive that refuses commands', async () => {
    await expect(addItem(await openYearArchive())).rejects.toMatchObject({ code: 'archiveReadOnly' });
  });

  it('accepts documents after it is reopened', async () => {
    await reopenFiscalYear(session, '2026-12-31');

    expect(await addSaleOn('2026-12-31')).toMatchObject({ number: 'M-S-2' });
  });

  it('does not return the archive of an earlier closing', async () => {
    await reopenFiscalYear(session, '2026-12-31');

    const year = await lockFiscalYear(session, '2026-12-31');

    expect(await findYearArchivePath(session, year)).toBeNull();
  });

  it('audits its reopening', async () => {
    await reopenFiscalYear(session, '2026-12-31');

    expect((await readCollection(session, 'posted_documents')).at(-1)).toMatchObject({
      event: 'yearReopen',
      subject: '2026',
    });
  });

  describe('followed by another', () => {
    beforeEach(async () => {
      await addSaleOn('2027-01-01');
      session.platform.clock.setLocalTime('2028-01-05T09:00');
      await lockFiscalYear(session, '2027-12-31');
    });

    it('cannot be reopened', async () => {
      await expect(reopenFiscalYear(session, '2026-12-31')).rejects.toMatchObject({ code: 'yearNotReopenable' });
    });

    it('stays closed when the later one is reopened', async () => {
      await reopenFiscalYear(session, '2027-12-31');

      expect(await listYears()).toEqual(['2028 current', '2027 ended', '2026 closed']);
    });
  });
});

describe('the lock date', () => {
  it('refuses a document on that date', async () => {
    await saveLockDate(session, { lockDate: '31/3/2027' });

    await expect(addSaleOn('2027-03-31')).rejects.toMatchObject({ code: 'periodLocked' });
  });

  it('cannot be today', async () => {
    await expect(saveLockDate(session, { lockDate: '2027-04-15' })).rejects.toMatchObject({ code: 'lockDateNotPast' });
  });

  it('is removed without reopening a year', async () => {
    await closeTestFiscalYear(session);
    await saveLockDate(session, { lockDate: '2027-03-31' });

    await saveLockDate(session, { lockDate: '' });

    expect(await getPeriodLock(session.database.reader)).toEqual({ closedThrough: '2026-12-31', lockDate: null });
  });
});
