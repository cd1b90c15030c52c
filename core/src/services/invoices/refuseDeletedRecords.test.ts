import { expect, it } from 'vitest';
import { addItem, addParty, addSale } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { deleteParty } from '../parties';

it('refuses a sale to a deleted customer', async () => {
  const session = await createTestSession();
  const item = await addItem(session);
  const party = await addParty(session);
  await deleteParty(session, party.id);

  const result = addSale(session, [{ itemId: item.id, quantity: '1' }], { partyId: party.id });

  await expect(result).rejects.toMatchObject({ code: 'partyDeleted' });
});
