import { loadTransferReceipts, type StockTransfer } from '../../database';
import {
  applyTransferVersion,
  BusinessRuleError,
  getFirstVersionId,
  listSurplusLines,
  type AccessRule,
  type BatchQuantity,
  type TransferReceipt,
} from '../../domain';
import { findOriginal, getCurrentDevice, type ServiceContext } from '../framework';
import { restateDocument } from '../items';
import { loadBranchLinks } from '../sync';
import { listActiveDevices } from '../warehouses';

/** A van has only its seller, who therefore signs for its goods. */
export const RECEIVE_TRANSFERS: AccessRule = ['stock.manage', 'sales.create'];

type Route = Pick<StockTransfer, 'warehouseId' | 'targetWarehouseId'>;

/** A branch that exchanges files has devices before its first file tells of them. */
async function hasDevices({ db }: ServiceContext, warehouseId: string): Promise<boolean> {
  if ((await listActiveDevices(db)).some((device) => device.warehouseId === warehouseId)) return true;
  return (await loadBranchLinks(db)).some((link) => !link.isDeleted && link.branchWarehouseId === warehouseId);
}

async function isOwnWarehouse(context: ServiceContext, warehouseId: string): Promise<boolean> {
  return (await getCurrentDevice(context)).warehouseId === warehouseId;
}

/** True for a transfer to a branch, unless this device fetches the goods from a warehouse without devices. */
export async function needsReceipt(
  context: ServiceContext,
  { warehouseId, targetWarehouseId }: Route,
): Promise<boolean> {
  const original = findOriginal(context, ['stockTransfer']);
  if (original?.targetWarehouseId === targetWarehouseId) return original.needsReceipt ?? false;
  return hasDevices(context, (await isOwnWarehouse(context, targetWarehouseId)) ? warehouseId : targetWarehouseId);
}

/** Any device can receive for a branch that has lost its last one. */
export async function canReceiveHere(context: ServiceContext, { targetWarehouseId }: Route): Promise<boolean> {
  return (await isOwnWarehouse(context, targetWarehouseId)) || !(await hasDevices(context, targetWarehouseId));
}

/** The receipt of the transfer that the running command replaces. */
async function findOriginalReceipt(context: ServiceContext): Promise<TransferReceipt | undefined> {
  const original = findOriginal(context, ['stockTransfer']);
  return original?.needsReceipt ? (await loadTransferReceipts(context.db, getFirstVersionId(original)))[0] : undefined;
}

/**
 * While a received transfer is being corrected, its receipt holds the goods out of `warehouseId`. Returns a lookup of
 * those batches by item, which the replacement can send again.
 */
export async function loadResendableBatches(
  context: ServiceContext,
  warehouseId: string,
): Promise<(itemId: string) => BatchQuantity[]> {
  const receipt = await findOriginalReceipt(context);
  const { lines = [] } =
    receipt?.transfer.warehouseId === warehouseId ? await restateDocument(context.db, receipt) : {};
  return (itemId) => lines.flatMap((line) => (line.itemId === itemId ? line.batches : []));
}

/** Refuses a replacement of a received transfer that contradicts its receipt. */
export async function requireCompatibleReceipt(context: ServiceContext, replacement: StockTransfer): Promise<void> {
  const receipt = await findOriginalReceipt(context);
  if (!receipt) return;
  const number = receipt.number ?? '';
  if (replacement.targetWarehouseId !== receipt.warehouseId)
    throw new BusinessRuleError('transferAlreadyReceived', { number }, 'targetWarehouseId');
  const [surplusLine] = listSurplusLines(applyTransferVersion(receipt, replacement));
  if (surplusLine) throw new BusinessRuleError('transferBelowReceived', { number, itemName: surplusLine.itemName });
}
