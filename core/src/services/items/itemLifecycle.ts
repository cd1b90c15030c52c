import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, idSchema } from '../../domain';
import { defineCommand, getMasterRecord, saveMasterRecord } from '../framework';

/** True once the item has stock moves or, for a service, sales. */
export async function hasItemHistory(db: Db, itemId: string): Promise<boolean> {
  // The list of dates turns a scan of `daily_item_sales` into one primary key lookup per day.
  const { rows } = await sql`
    SELECT 1 FROM item_balances WHERE itemId = ${itemId}
    UNION ALL SELECT 1 FROM daily_item_sales
      WHERE businessDate IN (SELECT businessDate FROM daily_document_totals) AND itemId = ${itemId}
    LIMIT 1`.execute(db);
  return rows.length > 0;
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
