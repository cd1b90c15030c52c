import { compact } from 'es-toolkit';
import type { Db } from '../../database';
import { BusinessRuleError, listBranchIds, MAIN_WAREHOUSE_ID, type Branch, type Warehouse } from '../../domain';
import { findMasterRecord, listMasterRecords } from '../framework';

/** The warehouses that are or were a branch, the main one first. Empty in a shop with one branch. */
export async function loadBranchWarehouses(db: Db): Promise<Warehouse[]> {
  const branchIds = listBranchIds(await listMasterRecords(db, 'device'));
  return compact(await Promise.all(branchIds.map((id) => findMasterRecord(db, 'warehouse', id))));
}

/** Null, which stands for the whole shop, if `branchId` is undefined. */
export async function loadBranch(db: Db, branchId: string | undefined): Promise<Branch | null> {
  if (branchId === undefined) return null;
  const devices = await listMasterRecords(db, 'device');
  const branchIds = listBranchIds(devices);
  const warehouse = branchIds.includes(branchId) && (await findMasterRecord(db, 'warehouse', branchId));
  if (!warehouse) throw new BusinessRuleError('recordNotFound', { id: branchId });
  return { id: branchId, name: warehouse.name, otherIds: branchIds.filter((id) => id !== MAIN_WAREHOUSE_ID), devices };
}
