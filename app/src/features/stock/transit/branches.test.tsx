import { getSessionState } from '@retail/core/services/startup';
import { postStockTransfer } from '@retail/core/services/stock';
import { assignDeviceBranch } from '@retail/core/services/warehouses';
import { addItem, addSale, addUser, readBatches } from '@retail/core/test/fixtures';
import { addDevice } from '@retail/core/test/secondDevice';
import { addWarehouse, buildOutboundInput } from '@retail/core/test/stockFixtures';
import { screen } from '@testing-library/react-native';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  TEXT_OPTIONS,
} from '../../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../../test/support/launchApp';

/** The main branch has 100 Water. Device B is in the branch Van. */
async function createBranches() {
  const session = await createAppSession();
  const { id: itemId } = await addItem(session, { cost: '600', openingQuantity: '100' });
  const { id: vanId } = await addWarehouse(session, 'Van');
  const { deviceId } = await addDevice(session);
  await assignDeviceBranch(session, { deviceId, warehouseId: vanId });
  return { session, itemId, vanId };
}

it('shows no branch filter until the owner moves a device to a warehouse', async () => {
  const session = await createAppSession();
  await addWarehouse(session, 'Van');
  await addDevice(session);
  await launchUnlockedApp(session);
  expect(screen.queryByText('All branches')).toBeNull();

  await openDrawerEntry('Stock control');
  await pressButton('Warehouses');
  await pressButton(/Van/);
  await pressButton(/Device B/);
  await pressButton('Move the device');

  expect(await screen.findByText(/Devices: B/, TEXT_OPTIONS)).toBeVisible();
  expect((await getSessionState(session)).branches).toMatchObject([{ id: 'main' }, { name: 'Van' }]);
});

it("limits Home's sales and their list to a branch", async () => {
  const { session, itemId, vanId } = await createBranches();
  await addSale(session, [{ itemId, quantity: '5' }]);
  await addSale(session, [{ itemId, quantity: '2' }], { warehouseId: vanId });
  await launchUnlockedApp(session);

  await pressButton('Van');
  await expectValue("Today's sales", '2,000');
  await pressButton("Today's sales");

  expect(await screen.findByText(/M-S-2/, TEXT_OPTIONS)).toBeVisible();
  expect(screen.queryByText(/M-S-1/, TEXT_OPTIONS)).toBeNull();
});

it("lets a cashier receive a transfer with a shortage from the branch's Home", async () => {
  const { session, itemId, vanId } = await createBranches();
  await postStockTransfer(session, { ...buildOutboundInput(session, itemId, 10_000), targetWarehouseId: vanId });
  await assignDeviceBranch(session, { deviceId: session.deviceId, warehouseId: vanId });
  await launchUnlockedApp(await addUser(session, 'cashier', { pin: '4321' }), '4321');

  await pressButton('Receive the goods');
  await fillField('Arrived: Water', '8');
  await pressButton('Confirm receipt');
  await screen.findByText(/Water: 2 piece/, TEXT_OPTIONS);
  await pressButton('Continue anyway');

  expect(await screen.findByText('Missing 2', TEXT_OPTIONS)).toBeVisible();
  expect(await readBatches(session, itemId, vanId)).toMatchObject([{ quantityThousandths: 8000 }]);
});
