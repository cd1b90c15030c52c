import { addAccountOpening } from '@retail/core/test/accountFixtures';
import { addItem } from '@retail/core/test/fixtures';
import { signInToFakeServer, THREE_LINE_SCAN } from '@retail/core/test/licenseFixtures';
import { screen } from '@testing-library/react-native';
import { expectValue, fillField, openDrawerEntry, pressButton, TEXT_OPTIONS } from '../support/interactions';
import { createAppSession, launchUnlockedApp } from '../support/launchApp';

it('check 8: a scanned invoice with two linked lines and a new item becomes a posted purchase', async () => {
  const session = await createAppSession();
  await signInToFakeServer(session, { scan: () => THREE_LINE_SCAN });
  await addAccountOpening(session, { amount: '250000' });
  await addItem(session, { name: 'Basmati rice 5 kg', baseUnitName: 'bag' });
  await addItem(session, { name: 'Cooking oil' });
  session.platform.filePicker.queueFiles({ name: 'page.jpg', bytes: Uint8Array.of(1) });
  await launchUnlockedApp(session);

  await openDrawerEntry('Read an invoice');
  await pressButton('Take a photo');
  await pressButton('Read the invoice');
  await pressButton('Basmati rice 5 kg?');
  await pressButton('New item');
  await fillField('Retail price', '15000');
  await pressButton('Add the item');
  await screen.findByText('New: Milk powder');
  await pressButton('Choose an item');
  await pressButton('Cooking oil');
  await pressButton('Save purchase');
  await screen.findByText('Invoice total');
  await pressButton('Save purchase');
  await pressButton('Yes, keep the balance');
  await pressButton('View invoice');

  await expectValue('Basmati rice 5 kg', '75,000');
  await expectValue('Cooking oil', '72,000');
  await expectValue('Milk powder', '72,000');
  expect(screen.getByText(/INV-4471/)).toBeOnTheScreen();
  expect(screen.getByText(/2027-04-02/, TEXT_OPTIONS)).toBeOnTheScreen();
  await openDrawerEntry('Items');
  await expectValue('Basmati rice 5 kg', '10 bag');
  await expectValue('Cooking oil', '24 piece');
  await expectValue('Milk powder', '6 piece');
});
