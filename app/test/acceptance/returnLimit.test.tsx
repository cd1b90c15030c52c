import { addItem, addSale } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { fillField, openDrawerEntry, pressButton } from '../support/interactions';
import { createAppSession, launchUnlockedApp } from '../support/launchApp';

it('check 9: returning 3 of a sale of 2 is blocked', async () => {
  const session = await createAppSession();
  const item = await addItem(session, { name: 'Water' });
  await addSale(session, [{ itemId: item.id, quantity: '2' }]);
  await launchUnlockedApp(session);
  await openDrawerEntry('Invoices');
  await pressButton('Sale M-S-1');
  await pressButton('Return items');

  await fillField('Returned quantity of Water', '3');
  await pressButton('Save return');

  expect(await screen.findByRole('alert')).toHaveTextContent('At most 2 piece of Water can be returned.');
  await pressButton('Back');
  await pressButton('Discard changes');
  await screen.findByText('Return items');
  await openDrawerEntry('Returns');
  expect(await screen.findByText('Find the invoice')).toBeVisible();
});
