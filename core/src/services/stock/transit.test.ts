import { describe, expect, it } from 'vitest';
import { addTransferReceipt, createBranchShop, exchangeDocuments } from '../../../test/branchFixtures';
import { correctWith } from '../../../test/correctionFixtures';
import {
  addItem,
  addPurchase,
  addUser,
  addVoid,
  buildSaleInput,
  readAccountTotals,
  readBatches,
  runApproved,
} from '../../../test/fixtures';
import { readProjections } from '../../../test/ledgerProperty/scenario';
import { addItemMerge } from '../../../test/mergeFixtures';
import { readCells, readReport } from '../../../test/reportFixtures';
import { addDevice } from '../../../test/secondDevice';
import { addCountDraft, addWarehouse, buildEntry, buildOutboundInput } from '../../../test/stockFixtures';
import { verifyLedger } from '../../database';
import { sumQuantities } from '../../domain';
import { addBranch } from '../../sync';
import { correctBatch } from '../batches';
import { createId, type Session } from '../framework';
import { addSmallerUnit, getItemDetails } from '../items';
import { listReviewEntries } from '../review';
import { postSale } from '../sales';
import { revokeDevice } from '../sync';
import { assignDeviceBranch, deleteWarehouse } from '../warehouses';
import {
  getReceiptDraft,
  listOpenTransfers,
  postCount,
  postStockTransfer,
  postTransferReceipt,
  saveCountLine,
} from '.';

const HOUR_MS = 3_600_000;

/** The main branch has sent 10 of its 100 Water, which cost 600 each, and both devices know it. */
async function createSentTransfer() {
  const shop = await createBranchShop();
  const { owner, van, vanId, itemId } = shop;
  const buildInput = (quantityThousandths: number) => ({
    ...buildOutboundInput(owner, itemId, quantityThousandths),
    targetWarehouseId: vanId,
  });
  const transfer = await postStockTransfer(owner, buildInput(10_000));
  await exchangeDocuments(owner, van);
  return {
    ...shop,
    transfer,
    buildInput,
    correctTransfer: (quantityThousandths: number) =>
      correctWith(owner, transfer.id, postStockTransfer, buildInput(quantityThousandths)),
    /** Syncs, checks that both devices have the same clean books, and returns them in whole units. */
    async readBooks() {
      await exchangeDocuments(owner, van);
      expect(await verifyLedger(owner.database)).toEqual([]);
      expect(await readProjections(van.database)).toEqual(await readProjections(owner.database));
      const readQuantity = async (warehouseId: string) =>
        sumQuantities((await readBatches(owner, itemId, warehouseId)) ?? []) / 1000;
      return {
        main: await readQuantity('main'),
        transit: (await getItemDetails(owner, itemId)).transitThousandths / 1000,
        van: await readQuantity(vanId),
        loss: (await readAccountTotals(owner)).stockLosses,
      };
    },
  };
}

async function countItem(session: Session, warehouseId: string, itemId: string, quantity: string) {
  const draft = await addCountDraft(session, { warehouseId });
  await runApproved(saveCountLine, session, { itemId, batches: [buildEntry(quantity)] });
  await runApproved(postCount, session, draft);
}

async function listReviewKinds(session: Session) {
  return (await listReviewEntries(session)).map(({ kind }) => kind);
}

describe('a transfer to a branch', () => {
  it("stays the shop's stock at cost while it is in transit", async () => {
    const { owner, readBooks } = await createSentTransfer();

    expect(await readBooks()).toEqual({ main: 90, transit: 10, van: 0, loss: 0 });
    expect((await readAccountTotals(owner)).inventory).toBe(60_000);
    expect(await readCells(owner, 'stock-valuation', ['item', 'stockValue'], { branchId: 'main' })).toEqual([
      ['Water', 54_000],
      ['Water (in transit)', 6000],
      ['Total', 60_000],
    ]);
  });

  it('cannot be sold before it is received', async () => {
    const { van, itemId } = await createSentTransfer();
    const sale = buildSaleInput(van, [{ itemId, quantity: '1' }]);

    await expect(postSale(van, sale)).rejects.toMatchObject({ code: 'insufficientStock' });
    expect((await getItemDetails(van, itemId)).sellableThousandths).toBe(90_000);
  });

  it('is incoming only at its branch', async () => {
    const { owner, van, transfer } = await createSentTransfer();

    expect(await listOpenTransfers(van)).toMatchObject([{ number: 'M-T-1', isIncoming: true }]);
    expect(await listOpenTransfers(await addUser(owner, 'cashier'))).toEqual([]);
    await expect(addTransferReceipt(owner, transfer.id)).rejects.toMatchObject({ code: 'transferForOtherBranch' });
  });

  it("is received wholly by the branch's cashier", async () => {
    const { van, transfer, readBooks } = await createSentTransfer();

    await addTransferReceipt(await addUser(van, 'cashier'), transfer.id);

    expect(await readBooks()).toEqual({ main: 90, transit: 0, van: 10, loss: 0 });
    expect(await listOpenTransfers(van)).toEqual([]);
  });

  it('charges a shortage to the receiving branch', async () => {
    const { van, vanId, transfer, readBooks } = await createSentTransfer();

    await addTransferReceipt(van, transfer.id, ['8']);

    expect(await readBooks()).toEqual({ main: 90, transit: 0, van: 8, loss: 1200 });
    expect((await readReport(van, 'profit-and-loss', { branchId: vanId })).headline?.amount).toBe(-1200);
  });

  it.each([
    ['8', { code: 'transferShortage', parameters: { shortages: 'Water: 2 piece' } }],
    ['11', { code: 'receivedMoreThanSent', field: 'quantities.0' }],
  ])('questions a quantity of %s', async (quantity, refusal) => {
    const { van, transfer } = await createSentTransfer();
    const input = { id: createId(van.platform), transferId: transfer.id, quantities: [quantity] };

    await expect(postTransferReceipt(van, input)).rejects.toMatchObject(refusal);
  });

  it('is received on a device whose date is a day behind', async () => {
    const { owner, van, buildInput, readBooks } = await createSentTransfer();
    owner.platform.clock.setLocalTime('2027-04-16T00:30');
    van.platform.clock.setLocalTime('2027-04-15T23:30');
    const transfer = await postStockTransfer(owner, buildInput(5000));
    await exchangeDocuments(owner, van);

    await addTransferReceipt(van, transfer.id, ['4']);

    expect(await readBooks()).toEqual({ main: 85, transit: 10, van: 4, loss: 600 });
  });

  it('arrives under the lot and the unit that it was given on the way', async () => {
    const { owner, van, vanId, itemId, transfer } = await createSentTransfer();
    const batch = { lotNumber: '', expiryDate: null };
    await runApproved(correctBatch, owner, { id: createId(owner.platform), itemId, batch, lotNumber: 'A' });
    await runApproved(addSmallerUnit, owner, {
      id: createId(owner.platform),
      itemId,
      name: 'cup',
      factor: '2',
      retailPrice: '500',
    });
    await exchangeDocuments(owner, van);

    await addTransferReceipt(van, transfer.id, ['9']);

    expect(await readBatches(van, itemId, vanId)).toMatchObject([{ lotNumber: 'A', quantityThousandths: 18_000 }]);
    expect((await readAccountTotals(van)).stockLosses).toBe(600);
  });

  it('arrives as the item that its own was merged into on the way', async () => {
    const { owner, van, vanId, itemId, transfer } = await createSentTransfer();
    const { id: keptId } = await addItem(owner, { name: 'Mineral water' });
    await addItemMerge(owner, itemId, keptId);
    await exchangeDocuments(owner, van);

    await addTransferReceipt(van, transfer.id, ['9']);

    expect(await readBatches(van, keptId, vanId)).toMatchObject([{ quantityThousandths: 9000 }]);
    expect(await getItemDetails(van, keptId)).toMatchObject({ quantityThousandths: 99_000, transitThousandths: 0 });
    expect(await verifyLedger(van.database)).toEqual([]);
  });

  it('can be received anywhere once its branch has no device, and keeps that warehouse until then', async () => {
    const { owner, van, vanId, transfer } = await createSentTransfer();
    await revokeDevice(owner, { deviceId: van.deviceId });

    await expect(deleteWarehouse(owner, vanId)).rejects.toMatchObject({ code: 'warehouseAwaitsTransfer' });
    expect(await addTransferReceipt(owner, transfer.id)).toMatchObject({ warehouseId: vanId });
  });
});

it('waits for a branch that exchanges files and has not replied yet', async () => {
  const { owner, itemId } = await createBranchShop();
  const { id: warehouseId } = await addWarehouse(owner, 'Basra');
  await addBranch(owner, { isNewWarehouse: false, warehouseId });

  await postStockTransfer(owner, { ...buildOutboundInput(owner, itemId, 10_000), targetWarehouseId: warehouseId });

  expect(await listOpenTransfers(owner)).toMatchObject([{ number: 'M-T-1', isIncoming: false }]);
});

it('moves goods to and from a warehouse without devices at once', async () => {
  const { owner, itemId } = await createBranchShop();
  const { id: basementId } = await addWarehouse(owner);

  await postStockTransfer(owner, { ...buildOutboundInput(owner, itemId, 10_000), targetWarehouseId: basementId });
  await postStockTransfer(owner, {
    ...buildOutboundInput(owner, itemId, 4000),
    warehouseId: basementId,
    targetWarehouseId: 'main',
  });

  expect(await readBatches(owner, itemId)).toMatchObject([{ quantityThousandths: 94_000 }]);
  expect(await listOpenTransfers(owner)).toEqual([]);
});

it('keeps an immediate transfer immediate when it is corrected after its target became a branch', async () => {
  const { owner, van, itemId } = await createBranchShop();
  const { id: targetWarehouseId } = await addWarehouse(owner);
  const transfer = await postStockTransfer(owner, { ...buildOutboundInput(owner, itemId, 10_000), targetWarehouseId });
  await assignDeviceBranch(owner, { deviceId: van.deviceId, warehouseId: targetWarehouseId });

  await correctWith(owner, transfer.id, postStockTransfer, {
    ...buildOutboundInput(owner, itemId, 8000),
    targetWarehouseId,
  });

  expect(await readBatches(owner, itemId, targetWarehouseId)).toMatchObject([{ quantityThousandths: 8000 }]);
});

describe('a transfer that is received twice', () => {
  async function receiveOnTwoDevices(laterQuantity: string) {
    const shop = await createSentTransfer();
    const { owner, van, vanId, transfer } = shop;
    const secondVan = await addDevice(owner, 'C');
    await assignDeviceBranch(secondVan, { deviceId: secondVan.deviceId, warehouseId: vanId });
    secondVan.platform.clock.advanceBy(HOUR_MS);
    await addTransferReceipt(van, transfer.id);
    await addTransferReceipt(secondVan, transfer.id, [laterQuantity]);
    await exchangeDocuments(secondVan, owner, van);
    return shop;
  }

  it('arrives once', async () => {
    const { owner, readBooks } = await receiveOnTwoDevices('10');

    expect(await readBooks()).toEqual({ main: 90, transit: 0, van: 10, loss: 0 });
    expect(await listReviewKinds(owner)).toEqual([]);
  });

  it('counts the earlier receipt, and lists a later one that differs', async () => {
    const { owner, readBooks } = await receiveOnTwoDevices('7');

    expect(await readBooks()).toEqual({ main: 90, transit: 0, van: 10, loss: 0 });
    expect(await listReviewKinds(owner)).toEqual(['conflictingCopy']);
  });

  it('is refused on a device that knows the first receipt', async () => {
    const { van, transfer } = await createSentTransfer();
    await addTransferReceipt(van, transfer.id);

    await expect(addTransferReceipt(van, transfer.id)).rejects.toMatchObject({ code: 'transferAlreadyReceived' });
  });
});

describe('a transfer that is changed before it is received', () => {
  it('returns to the sender when it is voided', async () => {
    const { owner, transfer, readBooks } = await createSentTransfer();

    await addVoid(owner, transfer.id);

    expect(await readBooks()).toEqual({ main: 100, transit: 0, van: 0, loss: 0 });
    expect(await listOpenTransfers(owner)).toEqual([]);
  });

  it('refuses a receipt of the outdated version', async () => {
    const { owner, van, transfer, correctTransfer } = await createSentTransfer();
    const { values } = await getReceiptDraft(van, { transferId: transfer.id });
    await correctTransfer(8000);
    await exchangeDocuments(owner, van);

    await expect(postTransferReceipt(van, { ...values, id: createId(van.platform) })).rejects.toMatchObject({
      code: 'transferChanged',
    });
    expect(await listOpenTransfers(van)).toMatchObject([{ number: 'M-T-2' }]);
  });
});

describe('a transfer that is changed while it is received', () => {
  it('still leaves the sender when it is voided, and is listed for review', async () => {
    const { owner, van, transfer, readBooks } = await createSentTransfer();

    await addVoid(owner, transfer.id);
    await addTransferReceipt(van, transfer.id, ['8']);

    expect(await readBooks()).toEqual({ main: 92, transit: 0, van: 8, loss: 0 });
    expect(await listReviewKinds(owner)).toEqual(['outdatedSource']);
  });

  it.each([
    { sentThousandths: 8000, received: '8', books: { main: 92, transit: 0, van: 8, loss: 0 } },
    { sentThousandths: 8000, received: '10', books: { main: 90, transit: 0, van: 10, loss: 0 } },
    { sentThousandths: 12_000, received: '10', books: { main: 88, transit: 0, van: 10, loss: 1200 } },
  ])(
    'is corrected to $sentThousandths thousandths while $received arrive',
    async ({ sentThousandths, received, books }) => {
      const { owner, van, transfer, correctTransfer, readBooks } = await createSentTransfer();

      await correctTransfer(sentThousandths);
      await addTransferReceipt(van, transfer.id, [received]);

      expect(await readBooks()).toEqual(books);
      expect(await listOpenTransfers(owner)).toEqual([]);
    },
  );

  it('loses an item that the correction adds and that did not arrive', async () => {
    const { owner, van, transfer, buildInput, readBooks } = await createSentTransfer();
    const { id: riceId } = await addItem(owner, { name: 'Rice' });
    await addPurchase(owner, [{ itemId: riceId, quantity: '5', unitPrice: '3000' }]);
    const input = buildInput(10_000);

    await correctWith(owner, transfer.id, postStockTransfer, {
      ...input,
      lines: [...input.lines, ...buildOutboundInput(owner, riceId, 1000).lines],
    });
    van.platform.clock.advanceBy(HOUR_MS);
    await addTransferReceipt(van, transfer.id);

    expect(await readBooks()).toEqual({ main: 90, transit: 0, van: 10, loss: 3000 });
  });
});

describe('a transfer that is changed after it was received', () => {
  async function createShortReceipt() {
    const shop = await createSentTransfer();
    const receipt = await addTransferReceipt(shop.van, shop.transfer.id, ['8']);
    await exchangeDocuments(shop.owner, shop.van);
    return { ...shop, receipt };
  }

  it('has no loss once the sender corrects it to what arrived', async () => {
    const { owner, correctTransfer, readBooks } = await createShortReceipt();

    await correctTransfer(8000);

    expect(await readBooks()).toEqual({ main: 92, transit: 0, van: 8, loss: 0 });
    expect(await listReviewKinds(owner)).toEqual([]);
  });

  it("can be raised to the sender's whole stock", async () => {
    const { correctTransfer, readBooks } = await createShortReceipt();

    await correctTransfer(100_000);

    expect(await readBooks()).toEqual({ main: 0, transit: 0, van: 8, loss: 55_200 });
  });

  it('cannot be corrected to less than arrived', async () => {
    const { correctTransfer } = await createShortReceipt();

    await expect(correctTransfer(7000)).rejects.toMatchObject({ code: 'transferBelowReceived' });
  });

  it('cannot be voided before its receipt', async () => {
    const { owner, transfer } = await createShortReceipt();

    await expect(addVoid(owner, transfer.id)).rejects.toMatchObject({ code: 'voidBlockedByDocument' });
  });

  it('is in transit again when its receipt is voided', async () => {
    const { van, receipt, readBooks } = await createShortReceipt();

    await addVoid(van, receipt.id);

    expect(await readBooks()).toEqual({ main: 90, transit: 10, van: 0, loss: 0 });
    expect(await listOpenTransfers(van)).toMatchObject([{ number: 'M-T-1' }]);
  });

  it('has no loss once the receipt is corrected', async () => {
    const { van, transfer, receipt, readBooks } = await createShortReceipt();

    await correctWith(van, receipt.id, postTransferReceipt, { transferId: transfer.id, quantities: ['10'] });

    expect(await readBooks()).toEqual({ main: 90, transit: 0, van: 10, loss: 0 });
  });
});

describe('a count while the goods are in transit', () => {
  it('finds no difference at either end', async () => {
    const { owner, van, vanId, itemId, transfer, readBooks } = await createSentTransfer();
    await countItem(owner, 'main', itemId, '90');
    await countItem(van, vanId, itemId, '0');

    await addTransferReceipt(van, transfer.id);

    expect(await readBooks()).toEqual({ main: 90, transit: 0, van: 10, loss: 0 });
  });

  it('does not double goods that it found on the shelf days before their receipt', async () => {
    const { van, vanId, itemId, transfer, readBooks } = await createSentTransfer();
    van.platform.clock.setLocalTime('2027-04-16T09:00');
    await countItem(van, vanId, itemId, '10');
    van.platform.clock.setLocalTime('2027-04-18T09:00');

    await addTransferReceipt(van, transfer.id);

    expect(await readBooks()).toEqual({ main: 90, transit: 0, van: 10, loss: 0 });
  });

  it('shows the sender no loss for goods of a voided transfer that did arrive', async () => {
    const { owner, van, itemId, transfer, readBooks } = await createSentTransfer();
    await addVoid(owner, transfer.id);
    await countItem(owner, 'main', itemId, '90');
    van.platform.clock.advanceBy(HOUR_MS);

    await addTransferReceipt(van, transfer.id);

    expect(await readBooks()).toEqual({ main: 90, transit: 0, van: 10, loss: 0 });
  });
});
