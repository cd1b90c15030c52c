import { addCurrency, addItem } from '@retail/core/test/fixtures';
import { expectValue, openDrawerEntry, pressButton } from '../support/interactions';
import { createAppSession, launchUnlockedApp } from '../support/launchApp';
import { addToCart, completeSale, expectCartTotal, setWindowWidth } from '../support/saleInteractions';

it('check 11: an invoice of 10 USD at a rate of 1,500 is reported as 15,000 in the base currency', async () => {
  setWindowWidth(390);
  const owner = await createAppSession();
  await addCurrency(owner, { id: 'USD', exchangeRate: { foreign: '1', base: '1500' } });
  await addItem(owner, { retailPrice: '15000', cost: '9000', openingQuantity: '1' });
  await launchUnlockedApp(owner);

  await openDrawerEntry('Sale');
  await addToCart('Water');
  await pressButton('IQD');
  await pressButton(/US dollar/i);
  await expectCartTotal('10.00');
  await pressButton('Pay');
  await completeSale();
  await openDrawerEntry('Reports');
  await pressButton('Profit and loss');

  await expectValue('Sales', '15,000');
});
