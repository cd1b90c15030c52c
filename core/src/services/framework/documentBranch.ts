import { getBranchKey, listBranchIds, MAIN_WAREHOUSE_ID, type DocumentPosition } from '../../domain';
import type { ServiceContext } from './context';
import { findMasterRecord, listMasterRecords } from './masterData';

interface BranchFields {
  warehouseId?: string;
  /** Overrides the branch of the warehouse and of the device. */
  branchId?: string;
}

/** The branch of the document's warehouse if that has devices, and otherwise this device's. */
async function findBranchId(context: ServiceContext, { warehouseId }: BranchFields): Promise<string> {
  // The shop's computer has no device record.
  const device = await findMasterRecord(context.db, 'device', context.deviceId);
  const ownBranchId = device?.warehouseId ?? MAIN_WAREHOUSE_ID;
  if (warehouseId === undefined || warehouseId === ownBranchId) return ownBranchId;
  const branchIds = listBranchIds(await listMasterRecords(context.db, 'device'));
  return branchIds.includes(warehouseId) ? warehouseId : ownBranchId;
}

/** The `branchKey` of a new document's header. One that takes another's `position` and warehouse takes its branch too. */
export async function resolveBranchKey(
  context: ServiceContext,
  fields: BranchFields,
  position: (DocumentPosition & BranchFields) | undefined,
): Promise<string | undefined> {
  const keepsBranch = position && (fields.warehouseId === undefined || fields.warehouseId === position.warehouseId);
  if (keepsBranch) return getBranchKey(position) || undefined;
  const branchId = fields.branchId ?? (await findBranchId(context, fields));
  return branchId === MAIN_WAREHOUSE_ID ? undefined : branchId;
}
