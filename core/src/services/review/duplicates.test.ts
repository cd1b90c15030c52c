import { expect, it } from 'vitest';
import { addItem, addParty, addUser } from '../../../test/fixtures';
import { addPartyMerge } from '../../../test/mergeFixtures';
import { addDevice } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { setUserActive } from '../users';
import { dismissReviewEntry, listReviewEntries } from '.';

async function createSyncedSession() {
  const session = await createTestSession();
  await addDevice(session);
  return session;
}

it.each([
  [{ name: 'أحمد علي' }, { name: 'احمد  على' }, true],
  [{ name: 'Ali', phone: '0770 123 4567' }, { name: 'Abu Hasan', phone: '+9647701234567' }, false],
])('lists the parties %j and %j', async (first, second, hasSameName) => {
  const session = await createSyncedSession();
  await addParty(session, first);
  await addParty(session, second);

  expect(await listReviewEntries(session)).toMatchObject([{ kind: 'duplicateParty', hasSameName }]);
});

it('does not list two parties without a phone number', async () => {
  const session = await createSyncedSession();
  await addParty(session, { name: 'Ali' });
  await addParty(session, { name: 'Huda' });

  expect(await listReviewEntries(session)).toEqual([]);
});

it('stops listing two parties that are merged', async () => {
  const session = await createSyncedSession();
  const [first, second] = [await addParty(session), await addParty(session)];

  await addPartyMerge(session, second.id, first.id);

  expect(await listReviewEntries(session)).toEqual([]);
});

it('stops listing two items that are different', async () => {
  const session = await createSyncedSession();
  await addItem(session, { name: 'Tea' });
  await addItem(session, { name: 'tea' });
  const [entry] = await listReviewEntries(session);
  expect(entry).toMatchObject({ kind: 'duplicateItem' });

  await dismissReviewEntry(session, { ...entry, subject: '' });

  expect(await listReviewEntries(session)).toEqual([]);
});

it('lists two users with one name until one is disabled', async () => {
  const session = await createSyncedSession();
  await addUser(session, 'cashier', { name: 'Samir' });
  const { userId } = await addUser(session, 'cashier', { name: 'Samir' });
  expect(await listReviewEntries(session)).toMatchObject([{ kind: 'duplicateUser', userName: 'Samir' }]);

  await setUserActive(session, { userId, isActive: false });

  expect(await listReviewEntries(session)).toEqual([]);
});
