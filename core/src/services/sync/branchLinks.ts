import { z } from 'zod';
import { getPrefixEnd, type Db } from '../../database';
import { BusinessRuleError, MAIN_WAREHOUSE_ID, type MasterRecordOf } from '../../domain';
import { findMasterRecord, saveMasterRecord, type ServiceContext, type WriteContext } from '../framework';
import { listPeers } from './peers';

// A link is master data, so any device of either side can take over the exchange of change files.

export const BRANCH_LINK_ID_PREFIX = 'setting:branchLink:';

const valueSchema = z.object({
  /** The passphrase of the link's files. */
  code: z.string(),
  branchWarehouseId: z.string(),
  /** The warehouse of the device that added the branch. */
  homeWarehouseId: z.string(),
});

export const branchLinkSchema = valueSchema.extend({
  id: z.string().startsWith(BRANCH_LINK_ID_PREFIX),
  isDeleted: z.boolean(),
});
export type BranchLink = z.infer<typeof branchLinkSchema>;

type DeviceContext = Pick<ServiceContext, 'db' | 'deviceId'>;

/** Includes the deleted ones, in order of creation. */
export async function loadBranchLinks(db: Db): Promise<BranchLink[]> {
  const rows = await db
    .selectFrom('master_data')
    .select('data')
    .where('id', '>', BRANCH_LINK_ID_PREFIX)
    .where('id', '<', getPrefixEnd(BRANCH_LINK_ID_PREFIX))
    .orderBy('id')
    .execute();
  return rows.map(({ data }) => {
    const { id, isDeleted, value } = JSON.parse(data) as MasterRecordOf<'featureSetting'>;
    return { id, isDeleted, ...valueSchema.parse(value) };
  });
}

export async function getBranchLink(db: Db, linkId: string): Promise<BranchLink> {
  const link = (await loadBranchLinks(db)).find(({ id }) => id === linkId);
  if (!link || link.isDeleted) throw new BusinessRuleError('branchLinkRemoved');
  return link;
}

export async function saveBranchLink(context: WriteContext, { id, isDeleted, ...value }: BranchLink): Promise<void> {
  await saveMasterRecord(context, 'featureSetting', { id, isDeleted, value });
}

/** Adds `links` of another database of the business. A link that either has deleted stays so. */
export async function mergeBranchLinks(context: WriteContext, links: readonly BranchLink[]): Promise<void> {
  for (const link of links) {
    const stored = await findMasterRecord(context.db, 'featureSetting', link.id);
    if (!stored || (link.isDeleted && !stored.isDeleted)) await saveBranchLink(context, link);
  }
}

export async function getDeviceWarehouseId(db: Db, deviceId: string): Promise<string> {
  return (await findMasterRecord(db, 'device', deviceId))?.warehouseId ?? MAIN_WAREHOUSE_ID;
}

/** A computer has no device record, and belongs to the warehouse of the first phone that it hosts. */
export async function getOwnWarehouseId({ db, deviceId }: DeviceContext): Promise<string> {
  const device = await findMasterRecord(db, 'device', deviceId);
  return device?.warehouseId ?? getDeviceWarehouseId(db, (await listPeers(db))[0]?.deviceId ?? deviceId);
}

/** Names the network of a warehouse's devices: a branch has its own, and any other has that of the main warehouse. */
async function getNetworkWarehouseId(db: Db, warehouseId: string): Promise<string> {
  const isBranch = (await loadBranchLinks(db)).some(({ branchWarehouseId }) => branchWarehouseId === warehouseId);
  return isBranch ? warehouseId : MAIN_WAREHOUSE_ID;
}

/** The warehouse of a phone that pairs with this device: the same one at a branch, and the main one elsewhere. */
export async function getPairingWarehouseId(context: DeviceContext): Promise<string> {
  return getNetworkWarehouseId(context.db, await getOwnWarehouseId(context));
}

/** False for a device that this one reaches only by change files. */
export async function isOnSameNetwork(context: DeviceContext, otherDeviceId: string): Promise<boolean> {
  const otherWarehouseId = await getDeviceWarehouseId(context.db, otherDeviceId);
  return (await getNetworkWarehouseId(context.db, otherWarehouseId)) === (await getPairingWarehouseId(context));
}

/** The warehouse at the other end of `link`, or null if this device is at neither end. */
export async function findOtherWarehouseId(context: DeviceContext, link: BranchLink): Promise<string | null> {
  const ownId = await getOwnWarehouseId(context);
  if (ownId === link.branchWarehouseId) return link.homeWarehouseId;
  if (ownId === link.homeWarehouseId) return link.branchWarehouseId;
  // The warehouses that are nobody's branch, such as a shop floor and its back room, share one network.
  const activeLinks = (await loadBranchLinks(context.db)).filter(({ isDeleted }) => !isDeleted);
  const isSeparate = activeLinks.some(({ branchWarehouseId }) =>
    [ownId, link.homeWarehouseId].includes(branchWarehouseId),
  );
  return isSeparate ? null : link.branchWarehouseId;
}
