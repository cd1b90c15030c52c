import { addItem, addParty, addPurchase } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { expectValue, fillField, openDrawerEntry, pressButton, pressKeys, TEXT_OPTIONS } from '../support/interactions';
import { createAppSession, launchUnlockedApp } from '../support/launchApp';
import { addToCart, completeSale, setWindowWidth } from '../support/saleInteractions';

beforeEach(() => setWindowWidth(390));

it('check 3: selling 12 empties the batch that expires first and leaves 3 in the other', async () => {
  const session = await createAppSession();
  const { id: itemId } = await addItem(session, { name: 'Milk' });
  await addPurchase(session, [
    { itemId, quantity: '5', unitPrice: '600', lotNumber: 'BATCH-A', expiryDate: '2027-06-30' },
    { itemId, quantity: '10', unitPrice: '600', lotNumber: 'BATCH-B', expiryDate: '2027-05-31' },
  ]);
  await launchUnlockedApp(session);

  await openDrawerEntry('Sale');
  await addToCart('Milk');
  await pressButton('Milk');
  await fillField('Quantity', '12');
  await pressButton('Done');
  await pressButton('Pay');
  await completeSale();

  await openDrawerEntry('Items');
  await pressButton('Milk');
  await expectValue(/^(Lot )?BATCH-A$/, '3');
  expect(screen.getByText(/2027-06-30/, TEXT_OPTIONS)).toBeVisible();
  expect(screen.queryByText(/2027-05-31/, TEXT_OPTIONS)).toBeNull();
});

it('check 4: paying 60 in cash and 40 on credit raises the register by 60 and the debt by 40', async () => {
  const session = await createAppSession();
  await addItem(session, { retailPrice: '100', cost: '70', openingQuantity: '5' });
  await addParty(session, { name: 'Ali' });
  await launchUnlockedApp(session);

  await openDrawerEntry('Sale');
  await addToCart('Water');
  await pressButton('Pay');
  await pressButton('Split');
  await pressKeys('60');
  await pressButton('Customer');
  await pressButton('Ali');
  await completeSale();

  await openDrawerEntry('Home');
  await expectValue('Cash in register', '60');
  await openDrawerEntry('Customers and suppliers');
  await pressButton('Ali');
  await expectValue('Owes us', '40');
});
