import { beforeEach, expect, it } from 'vitest';
import { addItem, addPurchase, addSale, addUser, readAccountTotals } from '../../../test/fixtures';
import { addWarehouse, buildOutboundInput } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { MAIN_WAREHOUSE_ID } from '../../domain';
import { setItemActive } from '../items';
import { getWarehouseReport, getWarehouseTotals, listWarehouseItems, postStockTransfer } from '.';

let session;
let waterId;
let basementId;

// Water: 6 in the main warehouse and 4 in the basement, at 500. Milk: 3 in the main warehouse, at 700.
beforeEach(async () => {
  session = await createTestSession();
  ({ id: basementId } = await addWarehouse(session));
  ({ id: waterId } = await addItem(session, { cost: '500', openingQuantity: '10' }));
  await addItem(session, { name: 'Milk', cost: '700', openingQuantity: '3' });
  await addItem(session, { name: 'Never stocked' });
  await postStockTransfer(session, { ...buildOutboundInput(session, waterId, 4000), targetWarehouseId: basementId });
});

it('lists the items of one warehouse by name, with their value', async () => {
  expect((await listWarehouseItems(session, { warehouseId: MAIN_WAREHOUSE_ID })).rows).toMatchObject([
    { itemName: 'Milk', quantityThousandths: 3000, value: 2100 },
    { itemName: 'Water', quantityThousandths: 6000, value: 3000 },
  ]);
});

it('searches by name', async () => {
  const { rows } = await listWarehouseItems(session, { warehouseId: MAIN_WAREHOUSE_ID, searchText: 'wat' });

  expect(rows).toMatchObject([{ itemName: 'Water' }]);
});

it('includes an inactive item', async () => {
  await setItemActive(session, { itemId: waterId, isActive: false });

  expect((await listWarehouseItems(session, { warehouseId: basementId })).rows).toMatchObject([{ isActive: false }]);
});

it('sums the value of one warehouse', async () => {
  expect(await getWarehouseTotals(session, basementId)).toEqual({ itemCount: 1, value: 2000 });
});

it('sums to the inventory account over all warehouses', async () => {
  await addPurchase(session, [{ itemId: waterId, quantity: '3', unitPrice: '333' }]);
  await addSale(session, [{ itemId: waterId, quantity: '11' }]);

  expect(await getWarehouseTotals(session, MAIN_WAREHOUSE_ID)).toMatchObject({ value: 1177 });
  expect(await getWarehouseTotals(session, basementId)).toMatchObject({ value: 1846 });
  expect(await readAccountTotals(session)).toMatchObject({ inventory: 3023 });
});

it('hides every value without costs.view', async () => {
  const clerk = await addUser(session, 'cashier', { permissions: ['stock.manage'] });

  expect(await getWarehouseReport(clerk, basementId)).toMatchObject({ value: null, items: [{ value: null }] });
});
