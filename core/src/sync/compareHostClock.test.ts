import { describe, expect, it } from 'vitest';
import { addParty, readAccountTotals, readBatches, addItem, addSale } from '../../test/fixtures';
import { addCount, buildEntry } from '../../test/stockFixtures';
import { createSyncedShop } from '../../test/syncedShop';
import { syncDevices } from '../../test/syncFixtures';
import { checkDeviceDate, confirmDeviceDate } from '../services/deviceDate';

const MISMATCH = { code: 'syncClockMismatch' };

describe('a till that is a day ahead of its host', () => {
  async function createShop() {
    const shop = await createSyncedShop();
    shop.client.platform.clock.jumpTo('2027-04-16T09:00');
    await expect(syncDevices(shop.client)).rejects.toMatchObject(MISMATCH);
    return shop;
  }

  it("is stopped, and shown the host's date", async () => {
    const { client } = await createShop();

    expect(await checkDeviceDate(client)).toEqual({
      today: '2027-04-16',
      reference: { source: 'host', date: '2027-04-15' },
      confirmer: 'anyUser',
    });
  });

  it('keeps selling after its date is confirmed, though sync stays refused', async () => {
    const { client, sellItem } = await createShop();

    await confirmDeviceDate(client, { date: '2027-04-16' });

    await expect(syncDevices(client)).rejects.toMatchObject(MISMATCH);
    expect(await sellItem(client)).toMatchObject({ businessDate: '2027-04-16' });
  });
});

it('does not stop a till for a host that distrusts its own date', async () => {
  const { host, client } = await createSyncedShop();
  host.platform.clock.jumpTo('2037-04-15T09:00');

  await expect(syncDevices(client)).rejects.toMatchObject(MISMATCH);

  expect(await checkDeviceDate(client)).toBeNull();
});

it('confirms a long absence on both devices when their clocks agree', async () => {
  const { host, client } = await createSyncedShop();
  for (const { platform } of [host, client]) platform.clock.jumpTo('2027-08-01T09:00');

  await syncDevices(client);

  expect([await checkDeviceDate(host), await checkDeviceDate(client)]).toEqual([null, null]);
});

it('orders offline sales before a later count, months after an edit in 2037', async () => {
  const { host, client } = await createSyncedShop();
  const setTime = (time) => [host, client].forEach(({ platform }) => platform.clock.setLocalTime(time));
  const { id: itemId } = await addItem(host, { name: 'Rice', cost: '600', openingQuantity: '100' });
  client.platform.clock.setLocalTime('2037-04-15T09:00');
  await addParty(client);
  setTime('2027-04-16T09:00');
  await syncDevices(client);

  setTime('2027-09-01T09:00');
  for (let saleCount = 0; saleCount < 30; saleCount += 1) await addSale(client, [{ itemId, quantity: '1' }]);
  setTime('2027-09-01T20:00');
  await addCount(host, itemId, [buildEntry('70')]);
  await syncDevices(client);

  expect(await readBatches(host, itemId)).toMatchObject([{ quantityThousandths: 70_000 }]);
  expect((await readAccountTotals(host)).stockLosses).toBe(0);
});
