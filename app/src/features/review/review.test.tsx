import { addItem, addVoid, readBatches } from '@retail/core/test/fixtures';
import { addReturn } from '@retail/core/test/returnFixtures';
import { workOffline } from '@retail/core/test/reviewEntryFixtures';
import { createSyncedShop } from '@retail/core/test/syncedShop';
import { screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { expectValue, pressButton } from '../../../test/support/interactions';
import { launchUnlockedApp } from '../../../test/support/launchApp';

async function openList(session) {
  await launchUnlockedApp(session);
  await pressButton('Needs review');
}

describe('a sale that was both voided and returned', () => {
  let shop;

  beforeEach(async () => {
    shop = await createSyncedShop(createTestPlatform());
    const sale = await shop.sellItem(shop.host, '4');
    await workOffline(
      shop,
      (host) => addVoid(host, sale.id),
      (client) => addReturn(client, sale, ['4']),
    );
    await openList(shop.client);
  });

  it('shows the effect of its repair first', async () => {
    await pressButton('Void the return');

    await expectValue('Stock', '−4');
  });

  it('is repaired from its card', async () => {
    await pressButton('Void the return');
    await pressButton('Apply the repair');

    await screen.findByText('Nothing needs review');
    expect(await readBatches(shop.client, shop.item.id)).toMatchObject([{ quantityThousandths: 10_000 }]);
  });

  it('is dismissed from its details', async () => {
    await pressButton('Details');
    await pressButton('I have reviewed it');
    await pressButton('Leave it as it is');

    expect(await screen.findByText('Nothing needs review')).toBeVisible();
  });
});

it('opens the item form from a duplicate barcode', async () => {
  const shop = await createSyncedShop(createTestPlatform());
  await workOffline(
    shop,
    (host) => addItem(host, { name: 'Tea', barcodes: ['6281234567895'] }),
    (client) => addItem(client, { name: 'Black tea', barcodes: ['6281234567895'] }),
  );
  await openList(shop.client);

  await pressButton('Details');
  await pressButton('Change the barcode');

  expect(await screen.findByDisplayValue('Black tea')).toBeVisible();
});
