import { beforeEach, expect, it } from 'vitest';
import { getCashRegisterId } from '../../../test/accountFixtures';
import { addItem, addPurchase, addSale, readAccountTotals } from '../../../test/fixtures';
import { addCount, buildEntry } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { checkJournalAmounts } from './checkAmountLimits';

const BARCODE = '62910415';

let session, item;
beforeEach(async () => {
  session = await createTestSession();
  item = await addItem(session, { name: 'Generator' });
  await addPurchase(session, [{ itemId: item.id, quantity: '1', unitPrice: '150000001' }]);
});

it('refuses a count whose quantity is a barcode, and names the item', async () => {
  await expect(addCount(session, item.id, [buildEntry(BARCODE)])).rejects.toMatchObject({
    code: 'stockValueTooLarge',
    parameters: { itemName: 'Generator' },
  });
  expect(await readAccountTotals(session)).toMatchObject({ inventory: 150_000_001 });
});

it('refuses a sale of that quantity at a low price', async () => {
  await expect(addSale(session, [{ itemId: item.id, quantity: BARCODE, unitPrice: '1' }])).rejects.toMatchObject({
    code: 'stockValueTooLarge',
  });
});

it('posts a count that is worth less than the limit', async () => {
  await addCount(session, item.id, [buildEntry('600000')]);

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 90_000_000_600_000 });
});

it('refuses a journal line over the limit', async () => {
  const account = { id: await getCashRegisterId(session), type: 'cashRegister', name: 'M' };
  const money = { account, currency: 'USD', amount: 100, baseAmount: 100_000_000_000_001 };
  const transfer = { type: 'moneyTransfer', baseCurrency: 'IQD', source: money, destination: money };

  expect(() => checkJournalAmounts(transfer)).toThrow('code=amountTooLarge');
});
