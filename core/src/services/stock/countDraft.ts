import { chunk } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import { allowBlank, BusinessRuleError, countLineSchema, idSchema, type CountLine } from '../../domain';
import { findLocalValue, listLocalValues, saveLocalValue, type CommandContext } from '../shared';
import { getActiveWarehouse } from './warehouses';

// A device has at most one unposted count. Each line is its own local record, so saving one does not rewrite the rest.

const DRAFT_ID = 'stockCountDraft';
export const COUNT_LINE_ID_PREFIX = 'stockCountLine:';
const WRITE_BATCH_SIZE = 500;

export const IS_DRAFT_LINE = sql<SqlBool>`local_data.id GLOB ${sql.lit(`${COUNT_LINE_ID_PREFIX}*`)} AND NOT isRemoved`;

/** `groupId` selects the items to count, and null means all. Other items can still be added. */
export const countDraftSchema = z.object({ id: idSchema, warehouseId: idSchema, groupId: allowBlank(idSchema) });
export type CountDraft = z.output<typeof countDraftSchema>;

export function loadCountDraft(db: Db): Promise<CountDraft | null> {
  return findLocalValue(db, DRAFT_ID, countDraftSchema);
}

export async function requireCountDraft(db: Db): Promise<CountDraft> {
  const draft = await loadCountDraft(db);
  if (!draft) throw new BusinessRuleError('recordNotFound', { id: DRAFT_ID });
  return draft;
}

export async function createCountDraft(context: CommandContext, draft: CountDraft): Promise<void> {
  if (await loadCountDraft(context.db)) throw new BusinessRuleError('countInProgress');
  await getActiveWarehouse(context.db, draft.warehouseId);
  await saveLocalValue(context, DRAFT_ID, draft);
}

export function findDraftLine(db: Db, itemId: string): Promise<CountLine | null> {
  return findLocalValue(db, COUNT_LINE_ID_PREFIX + itemId, countLineSchema);
}

export function listDraftLines(db: Db): Promise<CountLine[]> {
  return listLocalValues(db, COUNT_LINE_ID_PREFIX, countLineSchema);
}

export async function saveDraftLines({ transaction }: CommandContext, lines: readonly CountLine[]): Promise<void> {
  const records = lines.map((line) => ({ id: COUNT_LINE_ID_PREFIX + line.itemId, value: line }));
  for (const batch of chunk(records, WRITE_BATCH_SIZE)) await transaction.write('local_data', batch);
}

export async function removeCountDraft({ db, transaction }: CommandContext): Promise<void> {
  const lines = await db.selectFrom('local_data').select('id').where(IS_DRAFT_LINE).execute();
  for (const ids of chunk([DRAFT_ID, ...lines.map(({ id }) => id)], WRITE_BATCH_SIZE))
    await transaction.removeLocalRecords(ids);
}

/** Conditions on the `items` table. */
export function buildCountFilters({
  warehouseId,
  groupId,
}: CountDraft): Record<'isUncounted' | 'hasStock', RawBuilder<SqlBool>> {
  return {
    isUncounted: sql`${groupId === null ? sql`true` : sql`groupId = ${groupId}`} AND NOT isService AND NOT EXISTS (
      SELECT 1 FROM local_data WHERE local_data.id = ${COUNT_LINE_ID_PREFIX} || items.id AND NOT isRemoved)`,
    hasStock: sql`EXISTS (SELECT 1 FROM batch_balances WHERE itemId = items.id AND warehouseId = ${warehouseId})`,
  };
}

/** The items of the draft's group that have stock in its warehouse and no line. */
export async function listUncountedStockedItemIds(db: Db, draft: CountDraft): Promise<string[]> {
  const { isUncounted, hasStock } = buildCountFilters(draft);
  const rows = await db.selectFrom('items').select('id').where(isUncounted).where(hasStock).execute();
  return rows.map((row) => row.id);
}
