import { confirmDeviceDate } from '@retail/core/services/deviceDate';
import { addItem, addSale, readAccountTotals } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../../test/support/launchApp';

it('moves a sale of 2037 to the day that the owner types', async () => {
  const session = await createAppSession();
  const item = await addItem(session, { isService: true });
  session.platform.clock.setLocalTime('2037-04-15T09:00');
  await addSale(session, [{ itemId: item.id, quantity: '1' }]);
  session.platform.clock.jumpTo('2027-04-16T09:00');
  await confirmDeviceDate(session, { date: '2027-04-16' });
  await launchUnlockedApp(session);

  await pressButton(/Needs review/);
  await pressButton('Correct the date');
  await fillField('The day they were really entered', '2027-04-15');
  await pressButton('Move them to this day');

  expect(await screen.findByText('Nothing needs review')).toBeVisible();
  expect((await readAccountTotals(session, { from: '2027-04-15', to: '2027-04-15' })).sales).toBe(-1000);
});
