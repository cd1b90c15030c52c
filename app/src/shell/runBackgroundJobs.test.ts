import { addDebtParty, CHEQUE_INPUT } from '@retail/core/test/debtFixtures';
import { sql } from 'kysely';
import { AppState } from 'react-native';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { createAppSession } from '../../test/support/launchApp';
import { runBackgroundJobs } from './runBackgroundJobs';

async function createShopWithDueCheque() {
  const { session, addReceipt } = await addDebtParty(await createAppSession());
  await addReceipt('5000', CHEQUE_INPUT);
  return session;
}

beforeEach(() => {
  AppState.currentState = 'background';
});

it('runs the jobs while the app is closed', async () => {
  const { platform } = await createShopWithDueCheque();

  await runBackgroundJobs(platform);

  expect(platform.notifications.showNotification).toHaveBeenCalledTimes(1);
});

it('does not open the shop while the UI is opening it', async () => {
  const { platform } = await createShopWithDueCheque();
  const openConnection = jest.spyOn(platform.sql, 'openConnection');
  AppState.currentState = 'active';

  await runBackgroundJobs(platform);

  expect(openConnection).not.toHaveBeenCalled();
});

it('runs no job while the projections need a rebuild', async () => {
  const { platform, database } = await createShopWithDueCheque();
  await database.runTransaction(({ db }) => sql`UPDATE projection_version SET version = 1`.execute(db));

  await runBackgroundJobs(platform);

  expect(platform.notifications.showNotification).not.toHaveBeenCalled();
});

it('creates no database key before the first launch', async () => {
  const platform = createTestPlatform();

  await runBackgroundJobs(platform);

  expect(await platform.secureStorage.getItem('databaseKey.shop.db')).toBeNull();
});
