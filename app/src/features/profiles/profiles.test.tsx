import { addBusiness, getLetterhead } from '@retail/core/services/profiles';
import { activateTestShop } from '@retail/core/test/licenseFixtures';
import { setUpTestShop } from '@retail/core/test/testShop';
import { screen } from '@testing-library/react-native';
import { openSettingsEntry } from '../../../test/support/backupInteractions';
import { fillField, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchApp, launchUnlockedApp } from '../../../test/support/launchApp';

let session;
beforeEach(async () => {
  session = await createAppSession();
  await activateTestShop(session);
});

it('saves a logo and an address', async () => {
  session.platform.filePicker.queueFiles({ name: 'logo.jpg', bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0) });
  await launchUnlockedApp(session);
  await openSettingsEntry('Business profiles');
  await pressButton('Logo and letterhead');
  await pressButton('Choose a logo');
  await screen.findByText('Change the logo');
  await fillField('Address', 'Karrada');

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await getLetterhead(session)).toMatchObject({
    logoUri: 'data:image/jpeg;base64,/9j/4A==',
    address: 'Karrada',
  });
});

it('abandons a new business before its setup', async () => {
  await launchUnlockedApp(session);
  await openSettingsEntry('Business profiles');
  await pressButton('Add a business');
  await pressButton('Add a business');

  await pressButton('Cancel the new business');
  await pressButton('Al Noor');

  expect(await screen.findByText('Enter your PIN')).toBeVisible();
});

it('switches business on the lock screen', async () => {
  await addBusiness(session);
  await setUpTestShop(session.platform, { businessName: 'Pharmacy', ownerName: 'Huda' });
  await launchApp(session.platform);

  await pressButton('Switch business');
  await pressButton('Al Noor');

  expect(await screen.findByText('Omar')).toBeVisible();
});
