import { expect, it } from 'vitest';
import { readMoneyBalance, runWithNewId } from '../../../../test/accountFixtures';
import { addBankAccount } from '../../../../test/fixtures';
import { repairOnBothDevices, workOffline } from '../../../../test/reviewEntryFixtures';
import { createSyncedShop } from '../../../../test/syncedShop';
import { postBankReconciliation } from '../../accounts';
import { listReviewEntries } from '../reviewEntries';

/** The account has no entries, so a statement's whole balance is its adjustment. */
async function reconcileOnBothDevices(hostBalance: string, clientBalance: string) {
  const shop = await createSyncedShop();
  const { id: accountId } = await addBankAccount(shop.host);
  const statement = { accountId, currency: 'IQD', statementDate: '2027-04-15' };
  const reconcile = (statementBalance: string) => (session) =>
    runWithNewId(postBankReconciliation, session, { ...statement, statementBalance });
  await workOffline(shop, reconcile(hostBalance), reconcile(clientBalance));
  return { ...shop, accountId };
}

it('lists nothing for two equal reconciliations', async () => {
  const { host } = await reconcileOnBothDevices('250', '250');

  expect(await listReviewEntries(host)).toEqual([]);
});

it('lists one entry for two statement balances', async () => {
  const { host } = await reconcileOnBothDevices('250', '300');

  expect(await listReviewEntries(host)).toMatchObject([{ kind: 'repeatedReconciliation', adjustmentId: null }]);
});

it('removes the adjustment of the later reconciliation in its repair', async () => {
  const shop = await reconcileOnBothDevices('0', '250');

  await repairOnBothDevices(shop);

  expect(await readMoneyBalance(shop.host, shop.accountId)).toBe(0);
  expect(await listReviewEntries(shop.host)).toEqual([]);
});
