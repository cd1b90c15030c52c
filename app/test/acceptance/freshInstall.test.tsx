import { screen } from '@testing-library/react-native';
import { createTestPlatform } from '../support/createTestPlatform';
import { expectValue, fillField, openDrawerEntry, pressButton } from '../support/interactions';
import { launchApp } from '../support/launchApp';

it('check 1: the first run with device code M leads to a Home with zeros and no demo data', async () => {
  await launchApp(createTestPlatform());

  await fillField('Shop name', 'Al Noor');
  await fillField('Device code', 'M');
  await fillField('Your name', 'Omar');
  await fillField('PIN', '1234');
  await fillField('Repeat the PIN', '1234');
  await pressButton('Start');
  await pressButton('I wrote it down');

  await expectValue("Today's sales", '0');
  await expectValue("Today's sales", '0 invoices');
  await expectValue('Cash in register', '0');
  await expectValue('Low stock', '0');
  await expectValue('Near expiry', '0');
  expect(screen.getByText('No open shift')).toBeVisible();
  await openDrawerEntry('Items');
  expect(await screen.findByText('No items yet')).toBeVisible();
  await openDrawerEntry('Customers and suppliers');
  expect(await screen.findByText('No one here yet')).toBeVisible();
  await openDrawerEntry('Settings');
  await pressButton('Shop, VAT and auto-lock');
  await expectValue('Device code', 'M');
});
