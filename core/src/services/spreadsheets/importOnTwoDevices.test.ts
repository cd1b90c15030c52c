import { describe, expect, it } from 'vitest';
import { addSale, addVoid, readAccountTotals, readBatches } from '../../../test/fixtures';
import { activateTestShop } from '../../../test/licenseFixtures';
import { repairOnBothDevices, workOffline } from '../../../test/reviewEntryFixtures';
import { encodeLines, importFile } from '../../../test/spreadsheetFixtures';
import { createSyncedShop, editRecord } from '../../../test/syncedShop';
import { listMasterRecords } from '../framework';
import { countReviews } from '../review';

const ITEM_LINES = ['Name,Group,Price,Cost,Qty,Units per pack', 'Tea,Drinks,500,100,20,12', 'Rice,Food,900,200,5,'];
const PARTY_LINES = ['Customer,Owes us', 'Ali,50000', 'Ali,50000', 'Huda,7000'];

/** It has water worth 6,000. */
async function createActivatedShop() {
  const shop = await createSyncedShop();
  await activateTestShop(shop.host);
  await activateTestShop(shop.client);
  return shop;
}

function importLines(kind, lines: string[]) {
  return (session) => importFile(session, kind, encodeLines(...lines));
}

async function listItemsNamed(session, name: string) {
  return (await listMasterRecords(session.database.reader, 'item')).filter((item) => item.name === name);
}

describe('an item file that two offline devices import', () => {
  it('creates each item and pack once', async () => {
    const shop = await createActivatedShop();

    await workOffline(shop, importLines('items', ITEM_LINES));

    expect(await listItemsNamed(shop.host, 'Tea')).toMatchObject([{ units: [{ factor: '1' }, { factor: '12' }] }]);
  });

  it('creates each group once', async () => {
    const shop = await createActivatedShop();

    await workOffline(shop, importLines('items', ITEM_LINES));

    expect(await listMasterRecords(shop.host.database.reader, 'itemGroup')).toHaveLength(2);
  });

  it('needs no review', async () => {
    const shop = await createActivatedShop();

    await workOffline(shop, importLines('items', ITEM_LINES));

    expect(await countReviews(shop.host)).toEqual({ entryCount: 0, conflictCount: 0 });
  });

  it('keeps a sale that came between the two imports', async () => {
    const shop = await createActivatedShop();
    async function importAndSell(host) {
      await importLines('items', ITEM_LINES)(host);
      const [tea] = await listItemsNamed(host, 'Tea');
      await addSale(host, [{ itemId: tea.id, quantity: '3' }]);
    }

    await workOffline(shop, importAndSell, importLines('items', ITEM_LINES));

    const [tea] = await listItemsNamed(shop.host, 'Tea');
    expect(await readBatches(shop.host, tea.id)).toMatchObject([{ quantityThousandths: 17_000 }]);
  });

  it('keeps, after its repair, the row that only the later file has', async () => {
    const shop = await createActivatedShop();
    await workOffline(
      shop,
      importLines('items', ITEM_LINES),
      importLines('items', [...ITEM_LINES, 'Salt,Food,80,50,2,']),
    );

    await repairOnBothDevices(shop);

    expect((await readAccountTotals(shop.host)).inventory).toBe(9100);
    expect((await countReviews(shop.host)).entryCount).toBe(0);
  });
});

describe('a party file that two offline devices import', () => {
  it('creates each party and balance once', async () => {
    const shop = await createActivatedShop();

    await workOffline(shop, importLines('parties', PARTY_LINES));

    expect(await listMasterRecords(shop.host.database.reader, 'party')).toHaveLength(2);
    expect((await readAccountTotals(shop.host)).receivable).toBe(107_000);
  });

  it('loses a balance with one void', async () => {
    const shop = await createActivatedShop();
    await workOffline(shop, importLines('parties', PARTY_LINES));
    const { id } = await shop.host.database.reader
      .selectFrom('documents')
      .select('id')
      .where('number', '=', 'M-OB-3')
      .executeTakeFirstOrThrow();

    await addVoid(shop.host, id);

    expect((await readAccountTotals(shop.host)).receivable).toBe(100_000);
  });
});

it('does not overwrite an imported item that was renamed since', async () => {
  const { host } = await createActivatedShop();
  await importLines('items', ITEM_LINES)(host);
  await editRecord(host, (await listItemsNamed(host, 'Tea'))[0], { name: 'Green tea' });

  await importLines('items', ITEM_LINES)(host);

  expect(await listItemsNamed(host, 'Green tea')).toHaveLength(1);
});
