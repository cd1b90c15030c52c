import { beforeEach, expect, it } from 'vitest';
import { addItem } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { deleteItemGroup, getItemDetails, listItemGroupsWithCounts, saveItemGroup } from '.';

let session;
beforeEach(async () => {
  session = await createTestSession();
  await saveItemGroup(session, { id: 'dairy', name: 'ألبان' });
});

it('refuses another spelling of an existing name', async () => {
  await expect(saveItemGroup(session, { id: 'other', name: 'البان' })).rejects.toMatchObject({
    code: 'groupNameInUse',
    field: 'name',
  });
});

it('counts the items of a group', async () => {
  await addItem(session, { groupId: 'dairy' });
  await addItem(session);

  expect(await listItemGroupsWithCounts(session)).toMatchObject([{ itemCount: 1 }]);
});

it('leaves the items of a deleted group without a group', async () => {
  const item = await addItem(session, { groupId: 'dairy' });

  await deleteItemGroup(session, 'dairy');

  expect((await getItemDetails(session, item.id)).groupName).toBeNull();
});
