import { expect, it } from 'vitest';
import { addItem } from '../../../test/fixtures';
import { addItemMerge, addUndo } from '../../../test/mergeFixtures';
import { createSyncedShop } from '../../../test/syncedShop';
import { syncDevices } from '../../../test/syncFixtures';
import { verifyLedger } from '../../database';
import type { Session } from '../framework';
import { addItemBarcode, searchItems } from '../items';
import { listReviewEntries } from '../review';

const BARCODE = '6291041500213';
const OTHER_BARCODE = '6281234567895';

/** Water has 10 pieces, and Aqua 4 units and a barcode. */
async function createShop(baseUnitName = 'piece') {
  const { host, client, item } = await createSyncedShop();
  const duplicate = await addItem(host, {
    name: 'Aqua',
    baseUnitName,
    barcodes: [BARCODE],
    cost: '600',
    openingQuantity: '4',
  });
  await syncDevices(client);
  return { host, client, keptId: item.id, duplicateId: duplicate.id };
}

async function findByBarcode(session: Session, searchText: string) {
  const { rows } = await searchItems(session, { searchText });
  return rows.map(({ item, quantityThousandths }) => [item.name, quantityThousandths, item.units.length]);
}

it('adds a unit once when two devices make the same merge', async () => {
  const { host, client, keptId, duplicateId } = await createShop('pack');
  await addItemMerge(host, duplicateId, keptId, '6');
  await addItemMerge(client, duplicateId, keptId, '6');

  await syncDevices(client);

  expect(await findByBarcode(client, BARCODE)).toEqual([['Water', 34_000, 2]]);
  expect(await listReviewEntries(client)).toEqual([]);
});

it('finds the kept item by a barcode that an offline device gave the duplicate', async () => {
  const { host, client, keptId, duplicateId } = await createShop();
  await addItemMerge(host, duplicateId, keptId);
  await addItemBarcode(client, { itemId: duplicateId, unitId: 'base', barcode: OTHER_BARCODE });

  await syncDevices(client);

  expect(await findByBarcode(host, OTHER_BARCODE)).toEqual([['Water', 14_000, 1]]);
  expect(await verifyLedger(host.database)).toEqual([]);
});

it('separates on both devices two items that they merged into each other', async () => {
  const { host, client, keptId, duplicateId } = await createShop();
  const { id: mergeId } = await addItemMerge(host, duplicateId, keptId);
  await addItemMerge(client, keptId, duplicateId);
  await syncDevices(client);

  await addUndo(client, mergeId);
  await syncDevices(client);

  expect(await findByBarcode(host, BARCODE)).toEqual([['Aqua', 4_000, 1]]);
  expect(await verifyLedger(host.database)).toEqual([]);
});
