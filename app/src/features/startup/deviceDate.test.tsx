import { addUser } from '@retail/core/test/fixtures';
import { OWNER_PIN } from '@retail/core/test/testShop';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { pressButton, pressKeys, returnFromBackground } from '../../../test/support/interactions';
import { createAppSession, launchApp } from '../../../test/support/launchApp';

async function launchOnDate(date: string) {
  const session = await createAppSession();
  await addUser(session, 'cashier', { name: 'Sara', pin: '5555' });
  session.platform.clock.jumpTo(`${date}T09:00`);
  await launchApp(session.platform);
  await screen.findByText('Check the date');
  return session;
}

it('covers the app in 1970 until the date is corrected', async () => {
  const session = await launchOnDate('1970-01-01');
  expect(screen.queryByText('The date is right')).toBeNull();

  session.platform.clock.jumpTo('2027-04-15T10:00');
  await returnFromBackground(session, 0);

  expect(await screen.findByText('Unlock')).toBeVisible();
});

it('lets a cashier in after a holiday', async () => {
  await launchOnDate('2027-04-22');

  await pressButton('The date is right');
  await pressButton('Sara');
  await pressKeys('5555');
  await pressButton('Confirm the date');

  expect(await screen.findByText('No open shift')).toBeVisible();
});

it('asks only the owner after a long absence', async () => {
  await launchOnDate('2027-08-01');

  await pressButton('The date is right');
  await screen.findByText('Omar');
  expect(screen.queryByText('Sara')).toBeNull();
  await pressKeys(OWNER_PIN);
  await pressButton('Confirm the date');

  expect(await screen.findByText('New sale')).toBeVisible();
});

if (Platform.OS === 'android') {
  it("opens the phone's date settings", async () => {
    await launchOnDate('2037-04-15');

    await pressButton('Open date settings');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.DATE_SETTINGS');
  });
}
