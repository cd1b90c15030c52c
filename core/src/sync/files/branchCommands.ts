import { z } from 'zod';
import { BusinessRuleError, idSchema, nameField } from '../../domain';
import { generateRecoveryCode } from '../../services/backup';
import { createId, defineCommand, defineQuery, getMasterRecord, writeAuditEvent } from '../../services/framework';
import {
  BRANCH_LINK_ID_PREFIX,
  getBranchLink,
  getOwnWarehouseId,
  loadBranchLinks,
  saveBranchLink,
  updateFileExchange,
} from '../../services/sync';
import { getActiveWarehouse, saveWarehouse } from '../../services/warehouses';

/** Links this device's warehouse with an existing one, or with a new one of that `name`. Returns the link's ID. */
export const addBranch = defineCommand({
  permission: 'sync.manage',
  inputSchema: z.discriminatedUnion('isNewWarehouse', [
    z.object({ isNewWarehouse: z.literal(true), name: nameField }),
    z.object({ isNewWarehouse: z.literal(false), warehouseId: idSchema }),
  ]),
  async run(context, input) {
    const { db, platform } = context;
    const warehouse = input.isNewWarehouse
      ? await saveWarehouse.runInContext(context, { id: createId(platform), name: input.name })
      : await getActiveWarehouse(db, input.warehouseId);
    const homeWarehouseId = await getOwnWarehouseId(context);
    const linkedIds = (await loadBranchLinks(db))
      .filter(({ isDeleted }) => !isDeleted)
      .flatMap((link) => [link.branchWarehouseId, link.homeWarehouseId]);
    if ([homeWarehouseId, ...linkedIds].includes(warehouse.id))
      throw new BusinessRuleError('branchWarehouseInUse', {}, 'warehouseId');

    const id = BRANCH_LINK_ID_PREFIX + createId(platform);
    const code = generateRecoveryCode(platform.crypto);
    await saveBranchLink(context, { id, code, branchWarehouseId: warehouse.id, homeWarehouseId, isDeleted: false });
    await updateFileExchange(context, id, () => ({ isMerged: true }));
    await writeAuditEvent(context, { event: 'branchLinking', subject: warehouse.name, details: {} });
    return id;
  },
});

/** Refuses the link's files from now on. The warehouse, its devices and its documents stay. */
export const removeBranchLink = defineCommand({
  permission: 'sync.manage',
  inputSchema: idSchema,
  async run(context, linkId) {
    const link = await getBranchLink(context.db, linkId);
    const { name } = await getMasterRecord(context.db, 'warehouse', link.branchWarehouseId);
    await saveBranchLink(context, { ...link, isDeleted: true });
    await writeAuditEvent(context, { event: 'branchUnlinking', subject: name, details: {} });
  },
});

export const getBranchCode = defineQuery({
  permission: 'sync.manage',
  run: async ({ db }, linkId: string) => (await getBranchLink(db, linkId)).code,
});
