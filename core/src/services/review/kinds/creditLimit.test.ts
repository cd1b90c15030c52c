import { expect, it } from 'vitest';
import { CHEQUE_INPUT, createDebtFixtures } from '../../../../test/debtFixtures';
import { addParty } from '../../../../test/fixtures';
import { workOffline } from '../../../../test/reviewEntryFixtures';
import { createSyncedShop } from '../../../../test/syncedShop';
import { listReviewEntries } from '../reviewEntries';

/** Each device sells a quantity at 1,000 on credit, to a customer whose limit is 5,000. */
async function sellOnBothDevices(hostQuantity: string, clientQuantity: string) {
  const shop = await createSyncedShop();
  const { id: partyId } = await addParty(shop.host, { creditLimit: '5000' });
  const sell = (quantity: string) => (session) =>
    shop.sellItem(session, quantity, { partyId, payments: [{ method: 'credit' }] });
  await workOffline(shop, sell(hostQuantity), sell(clientQuantity));
  return { ...shop, ...createDebtFixtures(shop.host, partyId), sell };
}

it('lists a customer whom two offline sales take past the limit', async () => {
  const { host } = await sellOnBothDevices('4', '3');

  expect(await listReviewEntries(host)).toMatchObject([
    { kind: 'creditLimit', partyName: 'Ali', debt: 7000, creditLimit: 5000 },
  ]);
});

it('does not list a customer who has reached the limit', async () => {
  const { host } = await sellOnBothDevices('2', '3');

  expect(await listReviewEntries(host)).toEqual([]);
});

it('lists a debt above the one that a manager approved', async () => {
  const { host } = await sellOnBothDevices('2', '6');

  expect(await listReviewEntries(host)).toMatchObject([{ kind: 'creditLimit', debt: 8000 }]);
});

it('does not list a debt that a manager approved', async () => {
  const { host, sell } = await sellOnBothDevices('2', '3');

  await sell('1')(host);

  expect(await listReviewEntries(host)).toEqual([]);
});

it('no longer lists a customer who has paid', async () => {
  const { host, addReceipt } = await sellOnBothDevices('4', '3');

  await addReceipt('2000');

  expect(await listReviewEntries(host)).toEqual([]);
});

it('counts an uncleared cheque as debt', async () => {
  const { host, addReceipt } = await sellOnBothDevices('4', '3');

  await addReceipt('3000', CHEQUE_INPUT);

  expect(await listReviewEntries(host)).toMatchObject([{ kind: 'creditLimit', debt: 7000 }]);
});
