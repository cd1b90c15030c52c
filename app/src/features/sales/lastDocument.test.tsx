import { addItem, addVoid } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';
import { addToCart, completeSale, setWindowWidth } from '../../../test/support/saleInteractions';

it('marks the last sale as voided, and no longer offers its receipt', async () => {
  setWindowWidth(390);
  const session = await createAppSession();
  await addItem(session, { retailPrice: '7500', cost: '6000', openingQuantity: '2' });
  await launchUnlockedApp(session);
  await openDrawerEntry('Sale');
  await addToCart('Water');
  await pressButton('Pay');
  await completeSale();
  await pressButton('View the receipt');
  await screen.findByText('By Omar');

  const sales = session.database.reader.selectFrom('documents').select('id').where('type', '=', 'sale');
  await addVoid(session, (await sales.executeTakeFirstOrThrow()).id);
  await pressButton('Back');

  expect(await screen.findByText('Voided')).toBeVisible();
  expect(screen.queryByText('Print')).toBeNull();
});
