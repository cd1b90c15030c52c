import { addParty } from '@retail/core/test/fixtures';
import { editRecord, readRecord } from '@retail/core/test/syncedShop';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

let session, party;

beforeEach(async () => {
  session = await createAppSession();
  party = await addParty(session, { type: 'customer' });
  await launchUnlockedApp(session);
  await openDrawerEntry('Customers and suppliers');
  await pressButton('Ali');
  await pressButton('Edit');
  await fillField('Name', 'Ali Hassan');
});

it('keeps a credit limit that was stored while the form was open', async () => {
  await act(() => editRecord(session, party, { creditLimit: 500_000 }));

  await pressButton('Save');

  await waitFor(async () =>
    expect(await readRecord(session, party)).toMatchObject({ name: 'Ali Hassan', creditLimit: 500_000 }),
  );
});

it('asks before it replaces a name that was stored while the form was open', async () => {
  await act(() => editRecord(session, party, { name: 'Abu Ali' }));

  await pressButton('Save');

  expect(await screen.findByText(/another device changed a detail that you changed too/)).toBeVisible();
});
