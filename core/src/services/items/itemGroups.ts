import { normalizeSearchText } from '@retail/common/text';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, idSchema, nameField, type ItemGroup } from '../../domain';
import { defineCommand, defineQuery, getMasterRecord, listMasterRecords, saveMasterRecord } from '../framework';

const itemGroupInputSchema = z.object({ id: idSchema, name: nameField });

async function loadItemGroups(db: Db): Promise<ItemGroup[]> {
  return sortBy(await listMasterRecords(db, 'itemGroup'), [(group) => normalizeSearchText(group.name)]);
}

export const listItemGroups = defineQuery({ permission: 'anyUser', run: ({ db }) => loadItemGroups(db) });

export const listItemGroupsWithCounts = defineQuery({
  permission: 'items.manage',
  async run({ db }): Promise<{ group: ItemGroup; itemCount: number }[]> {
    const rows = await db
      .selectFrom('items')
      .select(({ fn }) => ['groupId', fn.countAll<number>().as('itemCount')])
      .where('isDeleted', '=', 0)
      .groupBy('groupId')
      .execute();
    const countByGroup = new Map(rows.map((row) => [row.groupId, row.itemCount]));
    return (await loadItemGroups(db)).map((group) => ({ group, itemCount: countByGroup.get(group.id) ?? 0 }));
  },
});

export const saveItemGroup = defineCommand({
  permission: 'items.manage',
  inputSchema: itemGroupInputSchema,
  async run(context, input) {
    const isNameInUse = (await loadItemGroups(context.db)).some(
      ({ id, name }) => id !== input.id && normalizeSearchText(name) === normalizeSearchText(input.name),
    );
    if (isNameInUse) throw new BusinessRuleError('groupNameInUse', {}, 'name');
    return saveMasterRecord(context, 'itemGroup', input);
  },
});

/** Items keep their `groupId` and show as ungrouped. Saving them would overwrite other devices' edits. */
export const deleteItemGroup = defineCommand({
  permission: 'items.manage',
  inputSchema: idSchema,
  async run(context, groupId) {
    const group = await getMasterRecord(context.db, 'itemGroup', groupId);
    await saveMasterRecord(context, 'itemGroup', { ...group, isDeleted: true });
  },
});
