import { beforeEach, describe, expect, it } from 'vitest';
import { addBankAccount, addCurrency, addItem, addParty, addPurchase, addSale, addVoid } from '../../../test/fixtures';
import { createSyncedShop, editRecord, readRecord } from '../../../test/syncedShop';
import { syncDevices } from '../../../test/syncFixtures';
import { deleteBankAccount } from '../accounts';
import { deleteCurrency } from '../currencies';
import { deleteItem, saveItem, toItemInput } from '../items';
import { deleteParty } from '../parties';
import { deleteWarehouse, saveWarehouse, setDefaultWarehouse } from '../warehouses';

let host, client, sellItem;

beforeEach(async () => {
  ({ host, client, sellItem } = await createSyncedShop());
});

/** Gives both devices the record that `creation` adds on the host. */
async function shareRecord(creation) {
  const record = await creation;
  await syncDevices(client);
  return record;
}

async function readAfterSync(record) {
  await syncDevices(client);
  return readRecord(host, record);
}

describe('an item that an offline device buys 50 of', () => {
  let tea;
  beforeEach(async () => {
    tea = await shareRecord(addItem(host, { name: 'Tea' }));
    await addPurchase(client, [{ itemId: tea.id, quantity: '50', unitPrice: '600' }]);
  });

  it('comes back after its deletion', async () => {
    await deleteItem(host, tea.id);

    expect(await readAfterSync(tea)).toMatchObject({ isDeleted: false, isActive: true });
  });

  it('does not stay a service', async () => {
    await saveItem(host, { ...toItemInput(tea), isService: true });

    expect(await readAfterSync(tea)).toMatchObject({ isService: false });
  });
});

it('restores a deleted service that an offline device sold two months ago', async () => {
  const service = await shareRecord(addItem(host, { name: 'Repair', isService: true }));
  await deleteItem(host, service.id);
  await addSale(client, [{ itemId: service.id, quantity: '1' }]);
  for (const { platform } of [host, client]) platform.clock.advanceBy(60 * 86_400_000);

  expect(await readAfterSync(service)).toMatchObject({ isDeleted: false, isActive: true, isService: true });
});

it('keeps an unused item deleted when an offline device renames it', async () => {
  const tea = await shareRecord(addItem(host, { name: 'Tea' }));
  await deleteItem(host, tea.id);
  await editRecord(client, tea, { name: 'Green tea' });

  expect(await readAfterSync(tea)).toMatchObject({ isDeleted: true, name: 'Green tea' });
});

it('restores a deleted customer who buys on credit offline', async () => {
  const customer = await shareRecord(addParty(host));
  await deleteParty(host, customer.id);
  await sellItem(client, '1', { partyId: customer.id, payments: [{ method: 'credit' }] });

  expect(await readAfterSync(customer)).toMatchObject({ isDeleted: false });
});

it('keeps a customer deleted whose debt ends in the same sync', async () => {
  const customer = await addParty(host);
  const sale = await shareRecord(sellItem(host, '1', { partyId: customer.id, payments: [{ method: 'credit' }] }));
  await addVoid(host, sale.id);
  await deleteParty(host, customer.id);

  expect(await readAfterSync(customer)).toMatchObject({ isDeleted: true });
});

describe('a deleted warehouse', () => {
  let van;
  beforeEach(async () => {
    van = await shareRecord(saveWarehouse(host, { id: 'van', name: 'Van' }));
    await deleteWarehouse(host, van.id);
  });

  it('comes back when an offline device buys into it', async () => {
    const tea = await addItem(client, { name: 'Tea' });
    await addPurchase(client, [{ itemId: tea.id, quantity: '50', unitPrice: '600' }], { warehouseId: van.id });

    expect(await readAfterSync(van)).toMatchObject({ isDeleted: false });
  });

  it('comes back when an offline device makes it its default', async () => {
    await setDefaultWarehouse(client, van.id);

    expect(await readAfterSync(van)).toMatchObject({ isDeleted: false });
  });
});

it('restores a deleted bank account that is paid into offline', async () => {
  const bank = await shareRecord(addBankAccount(host));
  await deleteBankAccount(host, bank.id);
  await sellItem(client, '1', { payments: [{ method: 'bank', accountId: bank.id }] });

  expect(await readAfterSync(bank)).toMatchObject({ isDeleted: false });
});

it('restores a deleted currency in which an offline device prices an item', async () => {
  const usd = await shareRecord(addCurrency(host));
  await deleteCurrency(host, { id: usd.id });
  await addItem(client, { name: 'Phone', priceCurrency: 'USD' });

  expect(await readAfterSync(usd)).toMatchObject({ isDeleted: false });
});
