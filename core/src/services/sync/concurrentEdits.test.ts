import { beforeEach, describe, expect, it } from 'vitest';
import { addCurrency, addItem, addParty, addSale, addUser, runApproved } from '../../../test/fixtures';
import { createSyncedShop, editRecord, readRecord } from '../../../test/syncedShop';
import { syncDevices } from '../../../test/syncFixtures';
import { PARTY_ACCOUNTS, toMajorUnits } from '../../domain';
import { Replica } from '../../sync/replication/Replica';
import { toCurrencyInput, updateCurrency } from '../currencies';
import { lockFiscalYear, saveFiscalYearStart, saveLockDate } from '../fiscalYears';
import { getPeriodLock, getShopSettings, runWrite } from '../framework';
import { saveItem, toItemInput } from '../items';
import { getSubledgerBalances } from '../ledger';
import { saveParty, toPartyInput } from '../parties';
import { assignInternalBarcodes } from '../printing';
import { listReviewEntries } from '../review';
import { saveUserPermissions, setUserActive } from '../users';
import { listSyncConflicts, resolveSyncConflict } from './conflictLog';

let host, client, item;

beforeEach(async () => {
  ({ host, client, item } = await createSyncedShop());
  // An edit on the client is the later one.
  client.platform.clock.advanceBy(60_000);
});

async function readConflicts() {
  return (await listSyncConflicts(host, {})).rows;
}

function changePrice(session, retailPrice: string) {
  return saveItem(session, { ...toItemInput(item), retailPrice });
}

describe('a form that was open during a sync', () => {
  it('keeps the synced price when it saves a new name', async () => {
    const opened = toItemInput(item);
    await changePrice(client, '1250');
    await syncDevices(client);

    const saved = await saveItem(host, { ...opened, name: 'Tea' }, [], opened);

    expect(saved).toMatchObject({ name: 'Tea', units: [{ retailPrice: '1250' }] });
  });

  it('asks before it replaces the synced price', async () => {
    const opened = toItemInput(item);
    await changePrice(client, '1250');
    await syncDevices(client);

    await expect(saveItem(host, { ...opened, retailPrice: '1100' }, [], opened)).rejects.toMatchObject({
      code: 'changedMeanwhile',
    });
  });

  it('keeps the synced credit limit when it saves a new phone number', async () => {
    const opened = toPartyInput(await addParty(host), { decimals: 0 });
    await syncDevices(client);
    await saveParty(client, { ...opened, creditLimit: '500000' });
    await syncDevices(client);

    const saved = await saveParty(host, { ...opened, phone: '0770' }, [], opened);

    expect(saved).toMatchObject({ phone: '0770', creditLimit: 500_000 });
  });
});

it('keeps a price when an offline device assigns a label barcode', async () => {
  await changePrice(host, '1250');
  await assignInternalBarcodes(client, [{ itemId: item.id, unitId: 'base' }]);

  await syncDevices(client);

  expect((await readRecord(host, item)).units).toMatchObject([{ retailPrice: '1250', barcodes: [expect.any(String)] }]);
  expect(await readConflicts()).toEqual([]);
});

it('keeps a cashier disabled when an offline device changes his discount limit', async () => {
  const { userId } = await addUser(host, 'cashier');
  await syncDevices(client);
  const cashier = await readRecord(client, { kind: 'user', id: userId });
  await setUserActive(host, { userId, isActive: false });
  await saveUserPermissions(client, { userId, permissions: cashier.permissions, maxDiscountPercent: '15' });

  await syncDevices(client);

  expect(await readRecord(client, cashier)).toMatchObject({ isActive: false, maxDiscountPercent: '15' });
});

it("names the unit of a conflicting price, and not the item's other changes", async () => {
  const carton = { ...item.units[0], id: 'carton', name: 'carton', factor: '12' };
  await editRecord(host, item, { units: [item.units[0], carton] });
  await syncDevices(client);
  await editRecord(host, item, { units: [item.units[0], { ...carton, retailPrice: '900' }], taxClass: 'exempt' });
  await editRecord(client, item, { units: [item.units[0], { ...carton, retailPrice: '950' }], name: 'Tea' });

  await syncDevices(client);

  expect((await readConflicts()).map(({ differences }) => differences)).toEqual([
    [{ field: 'retailPrice', unitName: 'carton', current: '950', loser: '900' }],
  ]);
});

describe.each([
  ['host', () => [host, client]],
  ['client', () => [client, host]],
])('an edit that a change on the %s hides', (_side, getSessions) => {
  const carton = { id: 'carton', name: 'carton', factor: '12', retailPrice: null, wholesalePrice: null, barcodes: [] };
  const pricedCarton = { ...carton, retailPrice: '15000', barcodes: ['222'] };
  let changer, editor, piece;

  beforeEach(() => {
    [changer, editor] = getSessions();
    [piece] = item.units;
  });

  async function restoreFirstConflict() {
    await resolveSyncConflict(host, { conflictId: (await readConflicts())[0].id, keep: 'loser' });
    await syncDevices(client);
    return readRecord(client, item);
  }

  describe('of a removed unit', () => {
    beforeEach(async () => {
      await editRecord(host, item, { units: [piece, carton] });
      await syncDevices(client);
      await editRecord(editor, item, { units: [piece, pricedCarton] });
    });

    it('is one conflict, which restores the unit as it was edited', async () => {
      await editRecord(changer, item, { units: [piece] });
      await syncDevices(client);

      expect(await readConflicts()).toHaveLength(1);
      expect((await restoreFirstConflict()).units).toEqual([piece, pricedCarton]);
      expect(await readConflicts()).toEqual([]);
    });

    it('is no conflict if it had arrived before the removal', async () => {
      await syncDevices(client);
      await editRecord(changer, item, { units: [piece] });
      await syncDevices(client);

      expect(await readConflicts()).toEqual([]);
    });
  });

  it('of a price in the former currency is restored at the current rate', async () => {
    await addCurrency(host);
    await syncDevices(client);
    await editRecord(changer, item, { priceCurrency: 'USD', units: [{ ...piece, retailPrice: '0.75' }] });
    await editRecord(editor, item, { units: [piece, pricedCarton] });
    await syncDevices(client);

    expect((await readConflicts()).map(({ differences }) => differences)).toEqual([
      [{ field: 'retailPrice', unitName: 'carton', current: '', loser: '10.00' }],
    ]);
    expect((await restoreFirstConflict()).units).toMatchObject([{ retailPrice: '0.75' }, { retailPrice: '10' }]);
  });
});

it("keeps the host's edit when a client of schema version 2 replaces the whole record", async () => {
  await editRecord(host, item, { name: 'Tea' });
  const replica = new Replica(host, 'master_data', 'host');
  const [assumedMasterState] = await replica.findDocuments([item.id]);
  const newDocumentState = { ...item, schemaVersion: 2, hlc: item.hlc + 60_000, deviceId: 'old', _deleted: false };

  await runWrite(host, (context) => replica.masterWrite(context, [{ newDocumentState, assumedMasterState }]));

  expect(await readRecord(host, item)).toMatchObject({ name: 'Tea' });
});

describe('a change of USD to 0 decimals beside its first sale', () => {
  let usd, customer, service;
  const sellOnCredit = (session) =>
    addSale(session, [{ itemId: service.id, quantity: '1' }], {
      currency: 'USD',
      partyId: customer.id,
      payments: [{ method: 'credit' }],
    });

  beforeEach(async () => {
    usd = await addCurrency(host);
    customer = await addParty(host);
    service = await addItem(host, { name: 'Repair', isService: true, priceCurrency: 'USD', retailPrice: '100' });
    await syncDevices(client);
    await sellOnCredit(host);
    await updateCurrency(client, { ...toCurrencyInput(usd), decimals: 0 });
  });

  it('leaves a debt of 100', async () => {
    await syncDevices(client);

    const [{ amount }] = await getSubledgerBalances(client.database.reader, PARTY_ACCOUNTS, customer.id);
    expect(toMajorUnits(amount, await readRecord(client, usd))).toBe('100');
  });

  it('cannot be restored', async () => {
    await syncDevices(client);
    const [{ id: conflictId }] = await readConflicts();

    await expect(resolveSyncConflict(host, { conflictId, keep: 'loser' })).rejects.toMatchObject({
      code: 'conflictRecordInUse',
    });
  });

  it('is reported if that device made a sale too', async () => {
    await sellOnCredit(client);

    await syncDevices(client);

    expect(await readConflicts()).toMatchObject([{ recordName: 'USD', fixedDecimals: 'both' }]);
  });

  it('needs no review', async () => {
    await syncDevices(client);

    expect(await listReviewEntries(host)).toEqual([]);
  });

  it('needs a review if that device made a sale too, even after its conflict is closed', async () => {
    await sellOnCredit(client);
    await syncDevices(client);

    await resolveSyncConflict(host, { conflictId: (await readConflicts())[0].id, keep: 'current' });

    expect(await listReviewEntries(host)).toMatchObject([
      { kind: 'mismatchedDecimals', currency: 'USD', deviceCode: 'M', example: { entered: '1.00', current: '100' } },
    ]);
  });
});

describe('a year that the host closes', () => {
  beforeEach(async () => {
    await addSale(host, [{ itemId: item.id, quantity: '1' }]);
    host.platform.clock.setLocalTime('2028-01-10T09:00');
    client.platform.clock.setLocalTime('2028-01-10T10:00');
    await runApproved(lockFiscalYear, host, '2027-12-31');
  });

  it('stays closed when an offline device sets the lock date', async () => {
    await saveLockDate(client, { lockDate: '2027-09-30' });

    await syncDevices(client);

    expect(await getPeriodLock(host.database.reader)).toEqual({ closedThrough: '2027-12-31', lockDate: '2027-09-30' });
  });

  it('keeps its start month when an offline device changes that', async () => {
    await saveFiscalYearStart(client, 7);

    await syncDevices(client);

    expect(await getShopSettings(host.database.reader)).toMatchObject({ fiscalYearStartMonth: 1 });
  });
});
