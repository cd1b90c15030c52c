import { chunk } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import { allowBlank, BusinessRuleError, countLineSchema, idSchema, type CountLine } from '../../domain';
import { findLocalValue, removeLocalValue, saveLocalValue, type CommandContext } from '../framework';
import { getActiveWarehouse } from '../warehouses';

// A device has at most one unposted count. Each line is its own local record, so saving one does not rewrite the rest.

const DRAFT_ID = 'stockCountDraft';
const COUNT_LINE_ID_PREFIX = 'stockCountLine:';
/** Bounds the work between two statements, during which the screen does not respond. */
export const LINE_CHUNK_SIZE = 500;

export const IS_DRAFT_LINE = sql<SqlBool>`local_data.id GLOB ${sql.lit(`${COUNT_LINE_ID_PREFIX}*`)} AND NOT isRemoved`;
/** A condition on the `items` table. */
export const HAS_DRAFT_LINE = sql<SqlBool>`EXISTS (
  SELECT 1 FROM local_data WHERE local_data.id = ${COUNT_LINE_ID_PREFIX} || items.id AND NOT isRemoved)`;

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

function getLineId(itemId: string): string {
  return COUNT_LINE_ID_PREFIX + itemId;
}

export function findDraftLine(db: Db, itemId: string): Promise<CountLine | null> {
  return findLocalValue(db, getLineId(itemId), countLineSchema);
}

/** In order of item name. */
export async function listCountedItemIds(db: Db): Promise<string[]> {
  const { rows } = await sql<{ itemId: string }>`
    SELECT data ->> '$.value.itemId' AS itemId FROM local_data WHERE ${IS_DRAFT_LINE}
    ORDER BY data ->> '$.value.itemName', id`.execute(db);
  return rows.map((row) => row.itemId);
}

/** The lines of counted items, in the order of `itemIds`. */
export async function loadDraftLines(db: Db, itemIds: readonly string[]): Promise<CountLine[]> {
  const lines: CountLine[] = [];
  for (const ids of chunk(itemIds.map(getLineId), LINE_CHUNK_SIZE)) {
    const { rows } = await sql<{ line: string }>`
      SELECT data ->> 'value' AS line FROM json_each(${JSON.stringify(ids)}) AS requested
      CROSS JOIN local_data ON local_data.id = requested.value ORDER BY requested.key`.execute(db);
    lines.push(...rows.map((row) => countLineSchema.parse(JSON.parse(row.line))));
  }
  return lines;
}

export async function saveDraftLines({ transaction }: CommandContext, lines: readonly CountLine[]): Promise<void> {
  const records = lines.map((line) => ({ id: getLineId(line.itemId), value: line }));
  for (const batch of chunk(records, LINE_CHUNK_SIZE)) await transaction.write('local_data', batch);
}

export async function removeDraftLines({ transaction }: CommandContext, itemIds: readonly string[]): Promise<void> {
  for (const ids of chunk(itemIds.map(getLineId), LINE_CHUNK_SIZE)) await transaction.removeLocalRecords(ids);
}

export async function removeCountDraft(context: CommandContext): Promise<void> {
  await removeDraftLines(context, await listCountedItemIds(context.db));
  await removeLocalValue(context, DRAFT_ID);
}

/** Conditions on the `items` table. */
export function buildCountFilters({
  warehouseId,
  groupId,
}: CountDraft): Record<'isUncounted' | 'hasStock', RawBuilder<SqlBool>> {
  return {
    isUncounted: sql`${groupId === null ? sql`true` : sql`groupId = ${groupId}`} AND NOT isService AND NOT ${HAS_DRAFT_LINE}`,
    hasStock: sql`EXISTS (SELECT 1 FROM batch_balances WHERE itemId = items.id AND warehouseId = ${warehouseId})`,
  };
}

/** The items of the draft's group that have stock in its warehouse and no line. */
export async function listUncountedStockedItemIds(db: Db, draft: CountDraft): Promise<string[]> {
  const { isUncounted, hasStock } = buildCountFilters(draft);
  const rows = await db.selectFrom('items').select('id').where(isUncounted).where(hasStock).execute();
  return rows.map((row) => row.id);
}
