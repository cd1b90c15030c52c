import { addItem, addSale, addUser } from '@retail/core/test/fixtures';
import { openTestShift } from '@retail/core/test/shiftFixtures';
import { screen } from '@testing-library/react-native';
import { expectValue, fillField, openDrawerEntry, pressButton } from '../support/interactions';
import { createAppSession, launchUnlockedApp } from '../support/launchApp';

it('check 6: a float of 50 and cash sales of 200, closed with 245 counted, report a difference of −5', async () => {
  const owner = await createAppSession();
  const item = await addItem(owner, { retailPrice: '100', cost: '60', openingQuantity: '2' });
  const cashier = await addUser(owner, 'cashier', { pin: '5678' });
  await openTestShift(cashier, '50');
  await addSale(cashier, [{ itemId: item.id, quantity: '2' }]);
  await launchUnlockedApp(cashier, '5678');

  await openDrawerEntry('Shift');
  await pressButton('Count cash and close');
  await fillField('Counted cash', '245');
  await pressButton('Confirm the count');
  await pressButton('Close shift');

  expect(await screen.findByText('Closed by Test cashier')).toBeVisible();
  await expectValue('Expected cash', '250');
  await expectValue('Counted cash', '245');
  await expectValue('Difference', '−5');
});
