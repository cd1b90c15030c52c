import { orderBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import { createJsonFieldSelector, type Db } from '../../database';
import { hasPermission, type MasterRecordOf, type Permission } from '../../domain';
import { defineQuery } from '../framework';

/** Omits currencies and recurring expenses: they are added again instead, with today's rate or a new start date. */
export const undeletableKindSchema = z.enum([
  'item',
  'itemGroup',
  'party',
  'warehouse',
  'moneyAccount',
  'expenseCategory',
]);
export type UndeletableKind = z.infer<typeof undeletableKindSchema>;

export const PERMISSION_BY_KIND: Record<UndeletableKind, Permission> = {
  item: 'items.manage',
  itemGroup: 'items.manage',
  party: 'parties.manage',
  warehouse: 'stock.manage',
  moneyAccount: 'accounts.manage',
  expenseCategory: 'expenses.manage',
};

export const MANAGE_DELETED_RECORDS = uniq(Object.values(PERMISSION_BY_KIND));

export interface DeletedRecord {
  id: string;
  kind: UndeletableKind;
  name: string;
}

const selectField = createJsonFieldSelector<MasterRecordOf<UndeletableKind>>('data');

/** The kinds with many records, whose search table finds the deleted ones without parsing each record. */
const SEARCH_TABLE_BY_KIND = { item: 'items', party: 'parties' } as const;

async function loadDeletedRecords(db: Db, kind: UndeletableKind): Promise<(DeletedRecord & { hlc: number })[]> {
  const records = db
    .selectFrom('master_data')
    .select(['id', selectField('name').as('name'), selectField('hlc').as('hlc')])
    .where(selectField('isDeleted'), '=', 1);
  const query =
    kind === 'item' || kind === 'party'
      ? records.where('id', 'in', db.selectFrom(SEARCH_TABLE_BY_KIND[kind]).select('id').where('isDeleted', '=', 1))
      : records.where('kind', '=', kind);
  return (await query.execute()).map((row) => ({ ...row, kind }));
}

/** The deleted records of the kinds that the user manages, the last deleted first. Each was deleted by hand. */
export const listDeletedRecords = defineQuery({
  permission: MANAGE_DELETED_RECORDS,
  async run({ db, user }): Promise<DeletedRecord[]> {
    const kinds = undeletableKindSchema.options.filter((kind) => hasPermission(user, PERMISSION_BY_KIND[kind]));
    const records = (await Promise.all(kinds.map((kind) => loadDeletedRecords(db, kind)))).flat();
    return orderBy(records, ['hlc'], ['desc']).map(({ id, kind, name }) => ({ id, kind, name }));
  },
});
