import { addItem, addParty, addSale } from '@retail/core/test/fixtures';
import { expectValue, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

it('lists a document with its amount on the selected account, not its total', async () => {
  const session = await createAppSession();
  const item = await addItem(session, { retailPrice: '1000' });
  const payments = [{ method: 'cash', amount: '600' }, { method: 'credit' }];
  await addSale(session, [{ itemId: item.id, quantity: '1' }], { partyId: (await addParty(session)).id, payments });
  await launchUnlockedApp(session);

  await pressButton('Cash in register');

  await expectValue('Sale M-S-1', '600');
});
