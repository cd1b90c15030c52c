import { chunk } from 'es-toolkit';
import { expressionBuilder, sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { createJsonFieldSelector, getPrefixEnd, type Db, type Tables } from '../../database';
import {
  allowBlank,
  BusinessRuleError,
  countLineSchema,
  documentLinkSchema,
  idSchema,
  type CountLine,
} from '../../domain';
import {
  COUNT_DRAFT_ID,
  COUNT_LINE_ID_PREFIX,
  findLocalValue,
  loadLocalValues,
  removeLocalValue,
  saveLocalValue,
  type CommandContext,
} from '../framework';
import { getActiveWarehouse } from '../warehouses';
import { restateCountLines } from '../items';

/** The number of lines per statement. JavaScript blocks the screen while it processes one statement's rows. */
export const LINE_CHUNK_SIZE = 500;

/** The scans from which a line's `batches` derive. `hasMoves` is true if the item's stock moved between them. */
const draftScansSchema = z.object({
  startedAt: countLineSchema.shape.countedAt,
  batches: countLineSchema.shape.batches,
  hasMoves: z.boolean(),
});
export type DraftScans = z.infer<typeof draftScansSchema>;

/** A typed line has no `scans`. */
const draftLineSchema = countLineSchema.extend({ scans: draftScansSchema.optional() });
type DraftLine = z.infer<typeof draftLineSchema>;

export const selectScansField = createJsonFieldSelector<DraftScans>('data', '$.value.scans');
export const selectLineField = createJsonFieldSelector<CountLine>('data', '$.value');

const itemsBuilder = expressionBuilder<Tables, 'items'>();

/** A condition on the `items` table. */
export const HAS_DRAFT_LINE: Expression<SqlBool> = itemsBuilder.exists(
  itemsBuilder
    .selectFrom('local_data')
    .select('local_data.id')
    .where('local_data.id', '=', sql<string>`${COUNT_LINE_ID_PREFIX} || items.id`)
    .where('isRemoved', '=', 0),
);

/** `groupId` selects the items to count, and null means all. Other items can still be added. */
export const countDraftSchema = z.object({
  id: idSchema,
  warehouseId: idSchema,
  groupId: allowBlank(idSchema),
  /** The count that the draft corrects. */
  corrects: documentLinkSchema.optional(),
});
export type CountDraft = z.output<typeof countDraftSchema>;

export function loadCountDraft(db: Db): Promise<CountDraft | null> {
  return findLocalValue(db, COUNT_DRAFT_ID, countDraftSchema);
}

export async function requireCountDraft(db: Db): Promise<CountDraft> {
  const draft = await loadCountDraft(db);
  if (!draft) throw new BusinessRuleError('recordNotFound', { id: COUNT_DRAFT_ID });
  return draft;
}

export async function createCountDraft(context: CommandContext, draft: CountDraft): Promise<void> {
  if (await loadCountDraft(context.db)) throw new BusinessRuleError('countInProgress');
  await getActiveWarehouse(context.db, draft.warehouseId);
  await saveLocalValue(context, COUNT_DRAFT_ID, draft);
}

function getLineId(itemId: string): string {
  return COUNT_LINE_ID_PREFIX + itemId;
}

/** Restated, like the lines of `loadDraftLines`. */
export async function findDraftLine(db: Db, itemId: string): Promise<DraftLine | null> {
  const stored = await findLocalValue(db, getLineId(itemId), draftLineSchema);
  if (!stored) return null;
  const { scans } = stored;
  const [line = stored, scannedLine] = await restateCountLines(db, [
    stored,
    { ...stored, batches: scans?.batches ?? [] },
  ]);
  return { ...line, scans: scans && { ...scans, batches: scannedLine?.batches ?? [] } };
}

export function selectDraftLines(db: Db): SelectQueryBuilder<Tables, 'local_data', object> {
  return db
    .selectFrom('local_data')
    .where('id', '>=', COUNT_LINE_ID_PREFIX)
    .where('id', '<', getPrefixEnd(COUNT_LINE_ID_PREFIX))
    .where('isRemoved', '=', 0);
}

/** In order of item name. */
export async function listCountedItemIds(db: Db): Promise<string[]> {
  const rows = await selectDraftLines(db)
    .select(selectLineField('itemId').as('itemId'))
    .orderBy(selectLineField('itemName'))
    .orderBy('id')
    .execute();
  return rows.map((row) => row.itemId);
}

/** The lines of counted items, in the order of `itemIds`, with the items' present units, batch names and costs. */
export async function loadDraftLines(db: Db, itemIds: readonly string[]): Promise<CountLine[]> {
  const lines: CountLine[] = [];
  for (const ids of chunk(itemIds.map(getLineId), LINE_CHUNK_SIZE))
    lines.push(...(await restateCountLines(db, await loadLocalValues(db, ids, countLineSchema))));
  return lines;
}

export async function saveDraftLines({ transaction }: CommandContext, lines: readonly DraftLine[]): Promise<void> {
  const records = lines.map((line) => ({ id: getLineId(line.itemId), value: line }));
  for (const recordChunk of chunk(records, LINE_CHUNK_SIZE)) await transaction.write('local_data', recordChunk);
}

export async function removeDraftLines({ transaction }: CommandContext, itemIds: readonly string[]): Promise<void> {
  for (const ids of chunk(itemIds.map(getLineId), LINE_CHUNK_SIZE)) await transaction.removeLocalRecords(ids);
}

export async function removeCountDraft(context: CommandContext): Promise<void> {
  await removeDraftLines(context, await listCountedItemIds(context.db));
  await removeLocalValue(context, COUNT_DRAFT_ID);
}

/** A condition on the `items` table: the item has a batch in the warehouse. */
export function buildStockedFilter(warehouseId: string): Expression<SqlBool> {
  return itemsBuilder.exists(
    itemsBuilder
      .selectFrom('batch_balances')
      .select('itemId')
      .whereRef('itemId', '=', 'items.id')
      .where('warehouseId', '=', warehouseId),
  );
}

/** The items of the draft's group that have no line, except services. */
export function selectUncountedItems(db: Db, { groupId }: CountDraft): SelectQueryBuilder<Tables, 'items', object> {
  const query = db.selectFrom('items').where('isService', '=', 0).where(itemsBuilder.not(HAS_DRAFT_LINE));
  return groupId === null ? query : query.where('groupId', '=', groupId);
}

/** The items of the draft's group that have stock in its warehouse and no line. */
export async function listUncountedStockedItemIds(db: Db, draft: CountDraft): Promise<string[]> {
  const rows = await selectUncountedItems(db, draft)
    .select('id')
    .where(buildStockedFilter(draft.warehouseId))
    .execute();
  return rows.map((row) => row.id);
}
