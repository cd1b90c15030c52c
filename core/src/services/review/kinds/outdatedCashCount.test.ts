import { describe, expect, it } from 'vitest';
import {
  addAccountOpening,
  addExpense,
  addMoneyTransfer,
  getCashRegisterId,
  readMoneyBalance,
} from '../../../../test/accountFixtures';
import { addVoid, readAccountTotals } from '../../../../test/fixtures';
import { advanceClocks, repairOnBothDevices, workOffline } from '../../../../test/reviewEntryFixtures';
import { closeTestShift, openTestShift } from '../../../../test/shiftFixtures';
import { createSyncedShop } from '../../../../test/syncedShop';
import { syncDevices } from '../../../../test/syncFixtures';
import { listReviewEntries } from '../reviewEntries';

/** The client's shift has a float of 5,000 and a cash sale of 1,000. */
async function createShopWithShift() {
  const shop = await createSyncedShop();
  const shift = await openTestShift(shop.client, '5000');
  advanceClocks(shop);
  const sale = await shop.sellItem(shop.client);
  return {
    ...shop,
    voidSale: (session) => addVoid(session, sale.id),
    closeWith: (counted: string) => (client) => closeTestShift(client, shift.id, counted),
  };
}

describe('a sale that the host voids while its till closes 1,000 short', () => {
  async function voidDuringCount() {
    const shop = await createShopWithShift();
    await workOffline(shop, shop.voidSale, async (client) => {
      await shop.closeWith('5000')(client);
      await openTestShift(client, '5000');
    });
    return shop;
  }

  it('is listed with the count that followed the sale', async () => {
    const { host } = await voidDuringCount();

    expect(await listReviewEntries(host)).toMatchObject([
      { kind: 'outdatedCashCount', count: { type: 'shiftClose' }, drift: -1000 },
    ]);
  });

  it('leaves the register as counted and no shortage after its repair', async () => {
    const shop = await voidDuringCount();

    await repairOnBothDevices(shop);

    expect(await readAccountTotals(shop.host)).toMatchObject({ cashRegister: 5000, cashOverAndShort: 0 });
    expect(await listReviewEntries(shop.host)).toEqual([]);
  });
});

it('counts once, after its repair, a transfer that the till counted as a surplus', async () => {
  const shop = await createShopWithShift();
  const destinationAccountId = await getCashRegisterId(shop.client);
  await addAccountOpening(shop.host, { amount: '2000' });
  const transfer = (host) => addMoneyTransfer(host, { destinationAccountId, amount: '2000' });
  await workOffline(shop, transfer, shop.closeWith('8000'));

  await repairOnBothDevices(shop);

  expect(await readMoneyBalance(shop.client)).toBe(8000);
});

describe('a count is not listed', () => {
  async function closeShortOnPreviousDay() {
    const shop = await createShopWithShift();
    await shop.closeWith('5000')(shop.client);
    await syncDevices(shop.client);
    for (const { platform } of [shop.host, shop.client]) platform.clock.setLocalTime('2027-04-16T09:00');
    return shop;
  }

  it('after a void on a device that knew of it', async () => {
    const { host, voidSale } = await closeShortOnPreviousDay();

    await voidSale(host);

    expect(await listReviewEntries(host)).toEqual([]);
  });

  it('after a late expense that explains its shortage', async () => {
    const { client } = await closeShortOnPreviousDay();

    await addExpense(client, { businessDate: '2027-04-15' });

    expect(await listReviewEntries(client)).toEqual([]);
  });

  it('after a back-dated expense, if it found no difference', async () => {
    const shop = await createShopWithShift();
    await shop.closeWith('6000')(shop.client);

    await addExpense(shop.client, { businessDate: '2027-04-01' });

    expect(await listReviewEntries(shop.client)).toEqual([]);
  });
});
