import { runWrite } from '@retail/core/services/framework';
import { registerDevice } from '@retail/core/services/startup';
import { closeTestFiscalYear } from '@retail/core/test/backupFixtures';
import { addItem, addSale } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { enterBackupPassword, openSettingsEntry } from '../../../test/support/backupInteractions';
import { expectValue, pressButton, TEXT_OPTIONS } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function launchAfterSale() {
  const session = await createAppSession();
  const item = await addItem(session, { retailPrice: '2500', cost: '2000', openingQuantity: '3', minimumStock: '2' });
  await addSale(session, [{ itemId: item.id, quantity: '2' }]);
  await launchUnlockedApp(session);
}

it("shows today's sales, the cash balance and the shortage count", async () => {
  await launchAfterSale();

  await expectValue("Today's sales", '5,000');
  await expectValue("Today's sales", '1 invoice');
  await expectValue('Cash in register', '5,000');
  await expectValue('Low stock', '1');
});

it("opens the list of today's sales", async () => {
  await launchAfterSale();

  await pressButton("Today's sales");

  expect(await screen.findByText(/M-S-1/, TEXT_OPTIONS)).toBeVisible();
});

it('opens an ended fiscal year from its reminder', async () => {
  const session = await createAppSession();
  await addSale(session, [{ itemId: (await addItem(session)).id, quantity: '1' }]);
  session.platform.clock.setLocalTime('2028-01-05T09:00');
  await launchUnlockedApp(session);

  await pressButton('Close the year 2027');

  expect(await screen.findByRole('heading', { name: /2027/ })).toBeVisible();
});

it('counts oversold stock for review in a shop with two devices', async () => {
  const session = await createAppSession();
  await runWrite(session, (context) => registerDevice(context, { id: 'second-device', code: 'B' }));
  await addSale(session, [{ itemId: (await addItem(session)).id, quantity: '1' }]);

  await launchUnlockedApp(session);

  await expectValue('Needs review', '1');
});

it('offers reports instead of a sale in an archive', async () => {
  const session = await createAppSession();
  await closeTestFiscalYear(session);
  await launchUnlockedApp(session);
  await openSettingsEntry('Fiscal years');
  await pressButton('Fiscal year 2026');

  await pressButton('View the archive');
  await enterBackupPassword();

  expect(await screen.findByRole('button', { name: 'Reports' })).toBeVisible();
  expect(screen.queryByText('New sale')).toBeNull();
});
