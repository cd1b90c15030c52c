import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, idSchema } from '../../domain';
import { defineCommand, getMasterRecord, saveMasterRecord } from '../framework';

/** True once the item has stock moves or, for a service, sales. */
export async function hasItemHistory(db: Db, itemId: string): Promise<boolean> {
  const balance = await db.selectFrom('item_balances').select('itemId').where('itemId', '=', itemId).executeTakeFirst();
  if (balance) return true;
  const sales = db.selectFrom('unstocked_sales').select('itemId').where('itemId', '=', itemId);
  return (await sales.limit(sql.lit(1)).executeTakeFirst()) !== undefined;
}

export const deleteItem = defineCommand({
  permission: 'items.manage',
  inputSchema: idSchema,
  async run(context, itemId) {
    const item = await getMasterRecord(context.db, 'item', itemId);
    if (await hasItemHistory(context.db, itemId)) throw new BusinessRuleError('itemHasHistory');
    await saveMasterRecord(context, 'item', { ...item, isActive: false, isDeleted: true });
  },
});

export const setItemActive = defineCommand({
  permission: 'items.manage',
  inputSchema: z.object({ itemId: idSchema, isActive: z.boolean() }),
  async run(context, { itemId, isActive }) {
    const item = await getMasterRecord(context.db, 'item', itemId);
    await saveMasterRecord(context, 'item', { ...item, isActive, isDeleted: false });
  },
});
