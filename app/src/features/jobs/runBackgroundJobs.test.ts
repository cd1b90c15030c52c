import { addDebtParty, CHEQUE_INPUT } from '@retail/core/test/debtFixtures';
import { AppState } from 'react-native';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { createAppSession } from '../../../test/support/launchApp';
import { runBackgroundJobs } from './runBackgroundJobs';

async function createPlatformWithDueCheque() {
  const { session, addReceipt } = await addDebtParty(await createAppSession());
  await addReceipt('5000', CHEQUE_INPUT);
  return session.platform;
}

beforeEach(() => {
  AppState.currentState = 'background';
});

it('runs the jobs while the app is closed', async () => {
  const platform = await createPlatformWithDueCheque();

  await runBackgroundJobs(platform);

  expect(platform.notifications.showNotification).toHaveBeenCalledTimes(1);
});

it('does not open the shop while the UI is opening it', async () => {
  const platform = await createPlatformWithDueCheque();
  const openConnection = jest.spyOn(platform.sql, 'openConnection');
  AppState.currentState = 'active';

  await runBackgroundJobs(platform);

  expect(openConnection).not.toHaveBeenCalled();
});

it('creates no database key before the first launch', async () => {
  const platform = createTestPlatform();

  await runBackgroundJobs(platform);

  expect(await platform.secureStorage.getItem('databaseKey.shop.db')).toBeNull();
});
