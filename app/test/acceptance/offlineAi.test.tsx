import { signInToFakeServer } from '@retail/core/test/licenseFixtures';
import { screen } from '@testing-library/react-native';
import { openDrawerEntry } from '../support/interactions';
import { createAppSession, launchUnlockedApp } from '../support/launchApp';

it('check 7: invoice reading in airplane mode shows "Needs internet"', async () => {
  const session = await createAppSession();
  await signInToFakeServer(session);
  session.platform.network.setState({ isOnline: false });
  await launchUnlockedApp(session);

  await openDrawerEntry('Read an invoice');

  expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
});
