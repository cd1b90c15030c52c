import { addOwnerBoxEntry } from '@retail/core/test/accountFixtures';
import { addUser } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { expectValue, openDrawerEntry, queryDrawerEntry } from '../support/interactions';
import { createAppSession, launchUnlockedApp } from '../support/launchApp';

it('check 5: a cashier without the reports permission sees neither Reports nor the owner box', async () => {
  const cashier = await addUser(await createAppSession(), 'cashier', { pin: '5678' });

  await launchUnlockedApp(cashier, '5678');

  expect(queryDrawerEntry('Shift')).not.toBeNull();
  expect(queryDrawerEntry('Reports')).toBeNull();
  expect(queryDrawerEntry('Cash and banks')).toBeNull();
  expect(screen.queryByText('Owner box', { includeHiddenElements: true })).toBeNull();
});

it('check 5: a cashier who may open Cash and banks still does not see the owner box', async () => {
  const cashier = await addUser(await createAppSession(), 'cashier', { pin: '5678', permissions: ['accounts.manage'] });
  await launchUnlockedApp(cashier, '5678');

  await openDrawerEntry('Cash and banks');

  expect(await screen.findByText('Cash register M')).toBeVisible();
  expect(screen.queryByText('Owner box', { includeHiddenElements: true })).toBeNull();
});

it('check 5: the owner sees Reports and the owner box', async () => {
  const owner = await createAppSession();
  await addOwnerBoxEntry(owner, { kind: 'opening', amount: '750000' });
  await launchUnlockedApp(owner);

  await openDrawerEntry('Cash and banks');

  await expectValue('Owner box', '750,000 IQD');
  expect(queryDrawerEntry('Reports')).not.toBeNull();
});
