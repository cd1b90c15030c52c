import { beforeEach, describe, expect, it } from 'vitest';
import { BACKUP_PASSWORD, createTestBackup, invertByte, restoreOver } from '../../../test/backupFixtures';
import { buildCart } from '../../../test/cartFixtures';
import { addItem, addParty, addSale } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { toStoredCart } from '../../domain/sales';
import { openSqliteFile } from '../../node';
import { listLocalRecords } from '../framework';
import { listPurchaseDrafts, savePurchaseDraft } from '../purchases';
import { createReportSchedule, listReportSchedules } from '../reports';
import { holdSale, listHeldSales, removeHeldSale } from '../sales';
import { enableHosting } from '../sync';
import { createLocalBackup } from '.';

let session, item;
beforeEach(async () => {
  session = await createTestSession();
  item = await addItem(session, { isService: true });
});

function sellItem(seller = session) {
  return addSale(seller, [{ itemId: item.id, quantity: '1' }]);
}

async function backUpAndRestore() {
  return restoreOver(session, await createTestBackup(session));
}

function readRows({ database }, tableName) {
  return database.reader.selectFrom(tableName).selectAll().orderBy('sequence').execute();
}

it('restores each row exactly as it was stored', async () => {
  const party = await addParty(session, { name: 'أبو "علي" \\ 😀', note: 'first line\nsecond\u2028line' });
  await sellItem();
  const [documentRow] = await readRows(session, 'posted_documents');
  const partyRow = (await readRows(session, 'master_data')).find(({ id }) => id === party.id);

  const restored = await backUpAndRestore();

  expect(await readRows(restored, 'posted_documents')).toContainEqual(documentRow);
  expect(await readRows(restored, 'master_data')).toContainEqual(partyRow);
});

describe('local data', () => {
  const buildItemCart = () => ({ ...toStoredCart(buildCart({ item })), id: 'cart', note: 'For Huda' });

  it('includes a held sale', async () => {
    await holdSale(session, buildItemCart());

    expect(await listHeldSales(await backUpAndRestore())).toMatchObject([{ cart: { note: 'For Huda' } }]);
  });

  it('gives a held sale a new ID, since another sale may have been posted with the old one', async () => {
    await holdSale(session, buildItemCart());

    const [{ cart }] = await listHeldSales(await backUpAndRestore());

    expect(cart.id).toMatch(/^[0-9a-f-]{36}$/);
  });

  it('leaves out a held sale that was removed', async () => {
    await holdSale(session, buildItemCart());
    await removeHeldSale(session, 'cart');

    expect(await listHeldSales(await backUpAndRestore())).toEqual([]);
  });

  it('includes a purchase draft', async () => {
    await savePurchaseDraft(session, { id: 'draft', externalNumber: 'INV-7' });

    expect(await listPurchaseDrafts(await backUpAndRestore(), {})).toMatchObject([
      { draft: { externalNumber: 'INV-7' } },
    ]);
  });

  it('includes a report schedule', async () => {
    await createReportSchedule(session, { name: 'profit-and-loss', frequency: 'daily' });

    expect(await listReportSchedules(await backUpAndRestore())).toMatchObject([{ name: 'profit-and-loss' }]);
  });

  it('leaves out the sync role', async () => {
    await enableHosting(session);

    expect(await listLocalRecords((await backUpAndRestore()).database.reader, 'sync:role')).toEqual([]);
  });
});

describe('the next backup', () => {
  let previous;
  beforeEach(async () => {
    await sellItem();
    await sellItem();
    previous = await createLocalBackup(session, BACKUP_PASSWORD);
    await sellItem();
    session.platform.clock.advanceBy(1000);
  });

  /** The row count of each block of documents in a new backup. */
  async function listNewBlocks(shop = session, password = BACKUP_PASSWORD) {
    const file = openSqliteFile((await createLocalBackup(shop, password)).path, password);
    const rowCounts = file.prepare(`SELECT rowCount FROM blocks WHERE tableName = 'posted_documents'`).pluck().all();
    file.close();
    return rowCounts;
  }

  it('compresses only the new documents', async () => {
    expect(await listNewBlocks()).toEqual([2, 1]);
  });

  it('restores the reused documents and the new ones', async () => {
    const documents = await readRows(await backUpAndRestore(), 'posted_documents');

    expect(documents.map(({ data }) => JSON.parse(data).number)).toEqual(['M-S-1', 'M-S-2', 'M-S-3', null]);
  });

  it('compresses all documents when the previous backup is damaged', async () => {
    invertByte(previous.path, 5000);

    expect(await listNewBlocks()).toEqual([3]);
  });

  it('compresses all documents when the password has changed', async () => {
    expect(await listNewBlocks(session, 'another password')).toEqual([3]);
  });

  it('compresses all documents after a restore', async () => {
    const restored = await restoreOver(session, { path: previous.path, password: BACKUP_PASSWORD });

    expect(await listNewBlocks(restored)).toEqual([3]);
  });
});
