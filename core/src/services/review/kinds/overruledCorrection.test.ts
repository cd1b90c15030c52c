import { describe, expect, it } from 'vitest';
import { correctSale, editFirstLine } from '../../../../test/correctionFixtures';
import { addParty, addVoid, readAccountTotals } from '../../../../test/fixtures';
import { repairOnBothDevices, workOffline } from '../../../../test/reviewEntryFixtures';
import { createSyncedShop } from '../../../../test/syncedShop';
import { listReviewEntries } from '../reviewEntries';

function setQuantity(quantity: string) {
  return (session, saleId) => correctSale(session, saleId, { editCart: editFirstLine({ quantity }) });
}

/** Both devices change a credit sale of 4 at 1,000. */
async function changeOnBothDevices(changeOnHost, changeOnClient) {
  const shop = await createSyncedShop();
  const { id: partyId } = await addParty(shop.host);
  const sale = await shop.sellItem(shop.host, '4', { partyId, payments: [{ method: 'credit' }] });
  await workOffline(
    shop,
    (host) => changeOnHost(host, sale.id),
    (client) => changeOnClient(client, sale.id),
  );
  return shop;
}

it('counts one of two equal corrections, and lists nothing', async () => {
  const { host } = await changeOnBothDevices(setQuantity('3'), setQuantity('3'));

  expect(await readAccountTotals(host)).toMatchObject({ receivable: 3000, inventory: 4200 });
  expect(await listReviewEntries(host)).toEqual([]);
});

it('lists nothing for two voids', async () => {
  const { host } = await changeOnBothDevices(addVoid, addVoid);

  expect(await listReviewEntries(host)).toEqual([]);
});

it('lists two different corrections', async () => {
  const { host } = await changeOnBothDevices(setQuantity('3'), setQuantity('2'));

  expect(await listReviewEntries(host)).toMatchObject([
    { kind: 'overruledCorrection', counted: { total: 3000 }, overruled: { total: 2000 } },
  ]);
});

describe('the repair', () => {
  it.each([
    { name: 'correction over a correction', first: setQuantity('3'), later: setQuantity('2'), receivable: 2000 },
    { name: 'correction over a void', first: addVoid, later: setQuantity('2'), receivable: 2000 },
    { name: 'void over a correction', first: setQuantity('3'), later: addVoid, receivable: 0 },
  ])('counts the later $name', async ({ first, later, receivable }) => {
    const shop = await changeOnBothDevices(first, later);

    await repairOnBothDevices(shop);

    expect((await readAccountTotals(shop.host)).receivable).toBe(receivable);
    expect(await listReviewEntries(shop.host)).toEqual([]);
  });
});
