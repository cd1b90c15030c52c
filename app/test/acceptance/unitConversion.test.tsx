import { screen } from '@testing-library/react-native';
import { expectValue, fillField, openDrawerEntry, pressButton } from '../support/interactions';
import { createAppSession, launchUnlockedApp } from '../support/launchApp';

it('check 2: a purchase of 2 cartons of 12 makes the stock 24 pieces', async () => {
  await launchUnlockedApp(await createAppSession());
  await openDrawerEntry('Items');
  await pressButton('New item');
  await fillField('Name', 'Water');
  await fillField('Retail price', '750');
  await pressButton(/Add a unit/);
  await fillField('Unit name', 'carton');
  await fillField('Contains', '12');
  await pressButton('Save');
  await expectValue('Water', '0 piece');

  await openDrawerEntry('Purchase');
  await fillField('Item name or barcode', 'Wat');
  await pressButton('Water');
  await fillField('Quantity', '2');
  await pressButton('carton');
  await fillField('Purchase price', '6000');
  await pressButton('Done');
  await pressButton('Payment');
  await pressButton('Save purchase');
  // The cash register is still empty.
  await pressButton('Continue anyway');
  await screen.findByText('View invoice');

  await openDrawerEntry('Items');
  await expectValue('Water', '24 piece (2 carton)');
});
