import { beforeEach, describe, expect, it } from 'vitest';
import { addExpenseCategory } from '../../../test/accountFixtures';
import { addBankAccount, addCurrency, addItem, addParty, addSale, addUser, runApproved } from '../../../test/fixtures';
import { addWarehouse } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { deleteBankAccount } from '../accounts';
import { deleteCurrency } from '../currencies';
import { deleteExpenseCategory } from '../expenses';
import { getMasterRecord } from '../framework';
import { deleteItem, deleteItemGroup, saveItemGroup } from '../items';
import { deleteParty } from '../parties';
import { deleteWarehouse } from '../warehouses';
import { listDeletedRecords, undeleteRecord } from '.';

let session;
beforeEach(async () => {
  session = await createTestSession();
});

async function addDeletedItem(input = {}) {
  const item = await addItem(session, { name: 'Tea', ...input });
  await deleteItem(session, item.id);
  return item;
}

async function addDeletedParty() {
  const party = await addParty(session);
  await deleteParty(session, party.id);
  return party;
}

function readRecord({ kind, id }) {
  return getMasterRecord(session.database.reader, kind, id);
}

describe.each([
  { kind: 'item', addRecord: () => addItem(session), deleteRecord: deleteItem },
  {
    kind: 'itemGroup',
    addRecord: () => saveItemGroup(session, { id: 'group', name: 'Drinks' }),
    deleteRecord: deleteItemGroup,
  },
  { kind: 'party', addRecord: () => addParty(session), deleteRecord: deleteParty },
  { kind: 'warehouse', addRecord: () => addWarehouse(session), deleteRecord: deleteWarehouse },
  { kind: 'moneyAccount', addRecord: () => addBankAccount(session), deleteRecord: deleteBankAccount },
  {
    kind: 'expenseCategory',
    addRecord: () => addExpenseCategory(session, 'Fuel'),
    deleteRecord: deleteExpenseCategory,
  },
])('a deleted $kind', ({ kind, addRecord, deleteRecord }) => {
  it('is listed until it is undeleted', async () => {
    const { id, name } = await addRecord();
    await deleteRecord(session, id);
    expect(await listDeletedRecords(session)).toEqual([{ id, kind, name }]);

    await undeleteRecord(session, { id, kind });

    expect(await listDeletedRecords(session)).toEqual([]);
  });
});

it('lists the last deletion first', async () => {
  await addDeletedItem();
  await addDeletedParty();

  expect(await listDeletedRecords(session)).toMatchObject([{ name: 'Ali' }, { name: 'Tea' }]);
});

it('sells an undeleted item at its old price', async () => {
  const item = await addDeletedItem({ retailPrice: '1250' });

  await undeleteRecord(session, item);

  expect(await addSale(session, [{ itemId: item.id, quantity: '1' }])).toMatchObject({ total: 1250 });
});

describe('an item whose barcode another item has taken', () => {
  let item;
  beforeEach(async () => {
    item = await addDeletedItem({ barcodes: ['TEA-1', 'TEA-2'] });
    await addItem(session, { name: 'Coffee', barcodes: ['TEA-1'] });
  });

  it('needs a confirmation', async () => {
    await expect(undeleteRecord(session, item)).rejects.toMatchObject({
      code: 'undeletedBarcodeInUse',
      parameters: { itemName: 'Coffee' },
    });
  });

  it('keeps only its other barcodes', async () => {
    await runApproved(undeleteRecord, session, item);

    expect(await readRecord(item)).toMatchObject({ units: [{ barcodes: ['TEA-2'] }] });
  });
});

it('asks before it undeletes a party whose name another has taken', async () => {
  const party = await addDeletedParty();
  await addParty(session);

  await expect(undeleteRecord(session, party)).rejects.toMatchObject({ code: 'partyNameRepeated' });
});

it('refuses an item whose currency was removed', async () => {
  await addCurrency(session, { id: 'EUR' });
  const item = await addDeletedItem({ priceCurrency: 'EUR' });
  await deleteCurrency(session, { id: 'EUR' });

  await expect(undeleteRecord(session, item)).rejects.toMatchObject({ code: 'undeletedCurrencyMissing' });
});

describe('a user who manages only parties', () => {
  let clerk, item;
  beforeEach(async () => {
    clerk = await addUser(session, 'cashier', { permissions: ['parties.manage'] });
    item = await addDeletedItem();
  });

  it('does not see a deleted item', async () => {
    expect(await listDeletedRecords(clerk)).toEqual([]);
  });

  it('cannot undelete it', async () => {
    await expect(undeleteRecord(clerk, item)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
