import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { listBranchKeys, MAIN_WAREHOUSE_ID, TRANSIT_ID_PREFIX, type Branch } from '../domain';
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

/** A condition on a table that has a `warehouseId`. */
export const IS_IN_TRANSIT = sql<SqlBool>`(warehouseId GLOB ${sql.lit(`${TRANSIT_ID_PREFIX}*`)})`;

/** Like `IS_IN_TRANSIT`, for the stock that a branch can sell. A warehouse without devices is part of the main branch. */
export function buildWarehouseFilter(branch: Branch | null): RawBuilder<SqlBool> {
  const isInBranch = buildFilter(branch, 'warehouseId', (branchId) => [branchId]);
  return branch ? sql`${isInBranch} AND NOT ${IS_IN_TRANSIT}` : isInBranch;
}
