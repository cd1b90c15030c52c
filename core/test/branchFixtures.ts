import { createId, runWrite, saveMasterRecord, type Session } from '../src/services/framework';
import { registerDevice } from '../src/services/startup';
import { getReceiptDraft, postStockTransfer, postTransferReceipt, type OutboundInput } from '../src/services/stock';
import { assignDeviceBranch, saveWarehouse } from '../src/services/warehouses';
import { addItem, addParty, addPurchase, runApproved } from './fixtures';
import { addDevice, copyMissingData, readCollection } from './secondDevice';
import { addWarehouse } from './stockFixtures';
import { createTestSession } from './testShop';

/** Gives each device the documents of the others. */
export async function exchangeDocuments(...sessions: Session[]) {
  for (const source of sessions) for (const target of sessions) await copyMissingData(source, target);
}

/** Moves a device to a branch on the owner's device, and gives it its changed record. */
export async function assignBranch(owner: Session, device: Session, warehouseId: string) {
  await exchangeDocuments(owner, device);
  await assignDeviceBranch(owner, { deviceId: device.deviceId, warehouseId });
  const record = (await readCollection(owner, 'master_data')).find(({ id }) => id === device.deviceId);
  await runWrite(device, ({ transaction }) => transaction.write('master_data', [record]));
}

/** Device M is in the main branch, which has bought 100 Water at 600 on credit. Device B is in the branch Van. */
export async function createBranchShop(createSession = createTestSession) {
  const owner = await createSession();
  const water = await addItem(owner);
  const { id: partyId } = await addParty(owner);
  const lines = [{ itemId: water.id, quantity: '100', unitPrice: '600' }];
  const purchase = await addPurchase(owner, lines, { partyId, payments: [{ method: 'credit' }] });
  const { id: vanId } = await addWarehouse(owner, 'Van');
  const van = await addDevice(owner);
  await assignBranch(owner, van, vanId);
  return { owner, van, vanId, itemId: water.id, purchase };
}

/** Receives a transfer, by default wholly. */
export async function addTransferReceipt(session: Session, transferId: string, quantities?: string[]) {
  const { values } = await getReceiptDraft(session, { transferId });
  const input = { ...values, id: createId(session.platform), quantities: quantities ?? values.quantities };
  return runApproved(postTransferReceipt, session, input);
}

/** Sends goods to a branch whose only device is then removed, so that any device can receive them. */
export async function addTransferToClosedBranch(session: Session, input: OutboundInput) {
  const { id: targetWarehouseId } = await saveWarehouse(session, { id: 'closedBranch', name: 'Old van' });
  const device = await runWrite(session, (context) =>
    registerDevice(context, { id: 'closedBranchDevice', code: 'VAN' }),
  );
  const saveDevice = (isRevoked: boolean) =>
    runWrite(session, (context) =>
      saveMasterRecord(context, 'device', { ...device, warehouseId: targetWarehouseId, isRevoked }),
    );
  await saveDevice(false);
  try {
    return await runApproved(postStockTransfer, session, { ...input, targetWarehouseId });
  } finally {
    await saveDevice(true);
  }
}
