import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { listBranchKeys, MAIN_WAREHOUSE_ID, type Branch } from '../domain';
import { toSqlList } from './queryBuilder';

// A `branch` of null stands for the whole shop.

function buildFilter(
  branch: Branch | null,
  column: string,
  listValues: (branchId: string) => string[],
): RawBuilder<SqlBool> {
  if (!branch) return sql`true`;
  return branch.id === MAIN_WAREHOUSE_ID
    ? sql`${sql.ref(column)} NOT IN ${toSqlList(branch.otherIds.flatMap(listValues))}`
    : sql`${sql.ref(column)} IN ${toSqlList(listValues(branch.id))}`;
}

/** A condition on a table that has a `branchKey`. */
export function buildBranchFilter(branch: Branch | null): RawBuilder<SqlBool> {
  return buildFilter(branch, 'branchKey', (branchId) => listBranchKeys(branch?.devices ?? [], branchId));
}

/** A condition on a table that has a `warehouseId`. A warehouse without devices is part of the main branch. */
export function buildWarehouseFilter(branch: Branch | null): RawBuilder<SqlBool> {
  return buildFilter(branch, 'warehouseId', (branchId) => [branchId]);
}
