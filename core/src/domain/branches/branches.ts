import { uniq } from 'es-toolkit';
import { EARLIEST_MOVE_TIME, type DocumentPosition, type MoveTime } from '../ledger';
import { MAIN_WAREHOUSE_ID, type Device, type Warehouse } from '../masterData';
import { ALL_DATES } from '../values';

// A branch is a warehouse and its devices, and has the warehouse's ID. The main branch also has everything that belongs
// to no other, so the figures of the branches add up to the shop's.

const FIRST_VERSION_WITH_BRANCHES = 3;

/** Follows every move. */
const LATEST_MOVE_TIME: MoveTime = { businessDate: ALL_DATES.to, hlc: Number.MAX_SAFE_INTEGER };

export interface BranchSelection {
  /** The default is the whole shop. */
  branchId?: string;
}

/** The branch that a query is limited to. */
export interface Branch extends Pick<Warehouse, 'id' | 'name'> {
  /** Every branch of the shop but the main one. */
  otherIds: string[];
  /** Every device of the shop. */
  devices: Device[];
}

/** The time from `start` until before `end`. */
export interface BranchPeriod {
  branchId: string;
  start: MoveTime;
  end: MoveTime;
}

export const WHOLE_HISTORY: BranchPeriod = {
  branchId: MAIN_WAREHOUSE_ID,
  start: EARLIEST_MOVE_TIME,
  end: LATEST_MOVE_TIME,
};

/** The branches that `device` was part of, oldest first. The periods cover all time. */
export function listBranchPeriods({ warehouseId, formerBranches = [] }: Device): BranchPeriod[] {
  const endings = [...formerBranches, { warehouseId, ...WHOLE_HISTORY.end }];
  return endings.map((end, index) => ({
    branchId: end.warehouseId,
    start: endings[index - 1] ?? WHOLE_HISTORY.start,
    end,
  }));
}

/** The main branch first, and the closed ones too. Empty unless several devices have used different warehouses. */
export function listBranchIds(devices: readonly Device[]): string[] {
  const usedIds = uniq(devices.flatMap(listBranchPeriods).map(({ branchId }) => branchId));
  return devices.length > 1 && usedIds.length > 1 ? uniq([MAIN_WAREHOUSE_ID, ...usedIds.sort()]) : [];
}

/**
 * The value under which the projections sum a document: the ID of its branch, or an empty string for the main branch. A
 * document of schema version 2 names no branch, so it has its device's ID, which stands for that device's first branch.
 */
export function getBranchKey({ schemaVersion, deviceId, branchKey }: DocumentPosition): string {
  return schemaVersion < FIRST_VERSION_WITH_BRANCHES ? deviceId : (branchKey ?? '');
}

/** The values of `getBranchKey` that stand for a branch other than the main one. */
export function listBranchKeys(devices: readonly Device[], branchId: string): string[] {
  const firstDevices = devices.filter((device) => listBranchPeriods(device)[0]?.branchId === branchId);
  return [branchId, ...firstDevices.map(({ id }) => id)];
}
