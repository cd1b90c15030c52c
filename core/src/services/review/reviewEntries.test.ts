import { describe, expect, it } from 'vitest';
import { createDebtFixtures } from '../../../test/debtFixtures';
import { addItem, addParty, addSale, addVoid, readBatches } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { repairOnBothDevices, workOffline } from '../../../test/reviewEntryFixtures';
import { createSyncedShop, editRecord } from '../../../test/syncedShop';
import { syncDevices } from '../../../test/syncFixtures';
import { createTestSession } from '../../../test/testShop';
import { saveLockDate } from '../fiscalYears';
import { countReviews, dismissReviewEntry, listReviewEntries, repairReviewEntry } from './reviewEntries';

/** Both devices return `quantity` of a sale of four while they are offline. */
async function returnOnBothDevices({ host, client, sellItem }, quantity: string) {
  const sale = await sellItem(host, '4');
  await syncDevices(client);
  await addReturn(host, sale, [quantity]);
  await addReturn(client, sale, [quantity]);
  await syncDevices(client);
}

it('lists a batch that two devices oversold', async () => {
  const { host, client, sellItem } = await createSyncedShop();
  await sellItem(host, '7');
  await sellItem(client, '6');

  await syncDevices(client);

  expect(await listReviewEntries(host)).toMatchObject([
    { kind: 'negativeBatch', itemName: 'Water', quantityThousandths: -3000 },
  ]);
});

it('lists a barcode that two devices created', async () => {
  const { host, client } = await createSyncedShop();
  await addItem(host, { name: 'Tea', barcodes: ['6281234567895'] });
  client.platform.clock.advanceBy(1000);
  await addItem(client, { name: 'Black tea', barcodes: ['6281234567895'] });

  await syncDevices(client);

  expect(await listReviewEntries(host)).toMatchObject([
    { kind: 'duplicateBarcode', itemName: 'Black tea', otherItemName: 'Tea' },
  ]);
});

it('lists an invoice whose returns on two devices exceed it', async () => {
  const shop = await createSyncedShop();

  await returnOnBothDevices(shop, '3');

  expect(await listReviewEntries(shop.client)).toMatchObject([{ kind: 'excessReturn', invoice: { number: 'M-S-1' } }]);
});

it('leaves one of two excess returns after its repair', async () => {
  const shop = await createSyncedShop();
  await returnOnBothDevices(shop, '3');

  await repairOnBothDevices(shop);

  expect(await readBatches(shop.host, shop.item.id)).toMatchObject([{ quantityThousandths: 9000 }]);
  expect(await listReviewEntries(shop.host)).toEqual([]);
});

it('repairs nothing for an entry that is no longer listed', async () => {
  const shop = await createSyncedShop();
  await returnOnBothDevices(shop, '3');
  const [entry] = await listReviewEntries(shop.host);
  await repairReviewEntry(shop.host, entry);

  expect(await repairReviewEntry(shop.host, entry)).toBe(false);
});

it('lists an invoice that one device voids while another collects it', async () => {
  const shop = await createSyncedShop();
  const { id: partyId } = await addParty(shop.host);
  const sale = await shop.sellItem(shop.host, '4', { partyId, payments: [{ method: 'credit' }] });

  await workOffline(
    shop,
    (host) => addVoid(host, sale.id),
    (client) => createDebtFixtures(client, partyId).addReceipt('4000'),
  );

  expect(await listReviewEntries(shop.host)).toMatchObject([{ kind: 'excessPayment', isVoided: true, amount: 4000 }]);
});

it('does not list returns on two devices that stay within the invoice', async () => {
  const shop = await createSyncedShop();

  await returnOnBothDevices(shop, '2');

  expect(await listReviewEntries(shop.host)).toEqual([]);
});

describe('an invoice that was paid on two devices', () => {
  async function payOnBothDevices() {
    const { host, client, sellItem } = await createSyncedShop();
    const { id: partyId } = await addParty(host, { type: 'customer' });
    await sellItem(host, '4', { partyId, payments: [{ method: 'credit' }] });
    await syncDevices(client);
    await createDebtFixtures(host, partyId).addReceipt('4000');
    await createDebtFixtures(client, partyId).addReceipt('4000');
    await syncDevices(client);
    return { host, partyId };
  }

  it('is listed with the excess', async () => {
    const { host } = await payOnBothDevices();

    expect(await listReviewEntries(host)).toMatchObject([{ kind: 'excessPayment', number: 'M-S-1', amount: 4000 }]);
  });

  it('is no longer listed after the excess is refunded', async () => {
    const { host, partyId } = await payOnBothDevices();

    await createDebtFixtures(host, partyId).addPayment('4000');

    expect(await listReviewEntries(host)).toEqual([]);
  });
});

describe('a sale that arrives for a closed period', () => {
  async function syncLateSale() {
    const { host, client, sellItem } = await createSyncedShop();
    const sale = await sellItem(client);
    for (const { platform } of [host, client]) platform.clock.setLocalTime('2027-05-02T09:00');
    await saveLockDate(host, { lockDate: '2027-04-30' });
    await syncDevices(client);
    return { host, sale };
  }

  it('is listed', async () => {
    const { host } = await syncLateSale();

    expect(await listReviewEntries(host)).toMatchObject([{ kind: 'closedPeriod', number: 'A-S-1' }]);
  });

  it('is no longer listed after the owner dismisses it', async () => {
    const { host, sale } = await syncLateSale();

    await dismissReviewEntry(host, { kind: 'closedPeriod', key: sale.id, subject: '' });

    expect(await listReviewEntries(host)).toEqual([]);
  });
});

describe('a dismissed entry', () => {
  async function dismissOversoldBatch() {
    const shop = await createSyncedShop();
    await shop.sellItem(shop.host, '13');
    const [entry] = await listReviewEntries(shop.host);
    await dismissReviewEntry(shop.host, { ...entry, subject: 'Water' });
    await syncDevices(shop.client);
    return shop;
  }

  it('is not listed on another device', async () => {
    const { client } = await dismissOversoldBatch();

    expect(await listReviewEntries(client)).toEqual([]);
  });

  it('is listed again when its figure changes', async () => {
    const { client, sellItem } = await dismissOversoldBatch();

    await sellItem(client, '1');

    expect(await listReviewEntries(client)).toMatchObject([{ kind: 'negativeBatch', quantityThousandths: -4000 }]);
  });
});

it('counts the entries and the conflicting edits', async () => {
  const { host, client, item, sellItem } = await createSyncedShop();
  await sellItem(host, '7');
  await sellItem(client, '6');
  await editRecord(host, item, { name: 'Still water' });
  await editRecord(client, item, { name: 'Spring water' });

  await syncDevices(client);

  expect(await countReviews(host)).toEqual({ entryCount: 1, conflictCount: 1 });
});

it('counts no overselling in a shop with one device', async () => {
  const session = await createTestSession();

  await addSale(session, [{ itemId: (await addItem(session)).id, quantity: '1' }]);

  expect(await countReviews(session)).toEqual({ entryCount: 0, conflictCount: 0 });
});
