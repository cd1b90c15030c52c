import { range } from 'es-toolkit';
import { runCleanups } from '../cleanup';
import { addItem, addPurchase, addSale } from '../fixtures';
import { createSyncedShop } from '../syncedShop';
import { syncDevices } from '../syncFixtures';
import { checkShopLimit } from './checkShopLimit';

async function checkInvoiceLimits() {
  const { client } = await createSyncedShop();
  const lines = [];
  for (const index of range(2001)) {
    const item = await addItem(client, { name: `${index}`.padEnd(200, 'ص') });
    lines.push({ itemId: item.id, quantity: '1', unitPrice: '1000' });
  }
  const sellAt = (unitPrice) => addSale(client, [{ ...lines[0], unitPrice }]);

  await checkShopLimit(client, 'Purchase of 2,001 lines', 'tooManyLines', () => addPurchase(client, lines));
  await checkShopLimit(client, 'Sale of 2,001 lines', 'tooManyLines', () => addSale(client, lines));
  await checkShopLimit(client, 'Sale of 10^14 + 1 minor units', 'amountTooLarge', () => sellAt('100000000000001'));

  await checkShopLimit(client, 'Purchase of 2,000 lines', 'completed', () => addPurchase(client, lines.slice(1)));
  await checkShopLimit(client, 'Sale of 2,000 lines', 'completed', () => addSale(client, lines.slice(1)));
  await checkShopLimit(client, 'Sale of 10^14 - 1 minor units', 'completed', () => sellAt('99999999999999'));
  await checkShopLimit(client, 'Sync of those invoices', 'completed', () => syncDevices(client));
}

void checkInvoiceLimits().finally(runCleanups);
