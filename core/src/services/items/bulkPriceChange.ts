import { pick, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import { allowBlank, BusinessRuleError, idSchema, positiveDecimalField, type Item } from '../../domain';
import { adjustUnitPrices, listPriceDifferences, type PriceDifference } from '../../domain/items';
import {
  buildCursorFilter,
  definePostingCommand,
  defineQuery,
  getMasterRecord,
  getShopSettings,
  loadMasterRecords,
  PAGE_SIZE,
  parseInput,
  saveMasterRecords,
  writeDocument,
  type Page,
  type PageRequest,
} from '../shared';
import { checkPriceLimit } from './itemRules';

const CHUNK_SIZE = 200;

const priceChangeSchema = z
  .object({
    /** The ID of the audit event, so that a retry changes the prices once. */
    id: idSchema,
    /** Null for all items. */
    groupId: allowBlank(idSchema),
    direction: z.enum(['increase', 'decrease']),
    percent: positiveDecimalField,
    priceTier: z.enum(['both', 'retail', 'wholesale']).default('both'),
    /** In the base currency. It does not apply to prices in another currency. */
    roundingIncrement: allowBlank(positiveDecimalField),
  })
  .refine(({ direction, percent }) => direction === 'increase' || Number(percent) < 100, {
    error: 'decreaseTooLarge',
    path: ['percent'],
  });
export type BulkPriceChangeInput = z.input<typeof priceChangeSchema>;
type BulkPriceChange = z.output<typeof priceChangeSchema>;

export interface ItemPriceChange {
  item: Pick<Item, 'id' | 'name' | 'priceCurrency'>;
  differences: PriceDifference[];
}

/** Reprices the `CHUNK_SIZE` items after `cursor` in order of name, and returns those whose prices change. */
async function repriceChunk(
  db: Db,
  change: BulkPriceChange,
  cursor: PageRequest['cursor'],
): Promise<Page<ItemPriceChange & { item: Item }>> {
  let query = db
    .selectFrom('items')
    .innerJoin('master_data', 'master_data.id', 'items.id')
    .select(['items.id', 'searchText', 'data'])
    .where(buildCursorFilter(['searchText', 'items.id'], '>', cursor))
    .where('isDeleted', '=', 0);
  if (change.groupId) query = query.where('groupId', '=', change.groupId);
  const rows = await query.orderBy('searchText').orderBy('items.id').limit(CHUNK_SIZE).execute();
  const items = rows.map((row) => JSON.parse(row.data) as Item);
  const getCurrency = await loadMasterRecords(db, 'currency', uniq(items.map((item) => item.priceCurrency)));
  const { baseCurrency } = await getShopSettings(db);
  const percent = change.direction === 'increase' ? change.percent : `-${change.percent}`;

  const repricedItems = items.map((previous) => {
    const currency = getCurrency(previous.priceCurrency);
    const roundingIncrement = currency.id === baseCurrency ? change.roundingIncrement : null;
    const units = adjustUnitPrices(
      previous.units,
      { percent, priceTier: change.priceTier, roundingIncrement },
      currency,
    );
    const item = { ...previous, units };
    const differences = listPriceDifferences(previous, item);
    for (const { newPrice } of differences) checkPriceLimit(newPrice, currency, 'percent');
    return { item, differences };
  });
  const lastRow = rows[CHUNK_SIZE - 1];
  return {
    rows: repricedItems.filter(({ differences }) => differences.length > 0),
    nextCursor: lastRow ? [lastRow.searchText, lastRow.id] : null,
  };
}

/** Calls `onChunk` with each chunk of repriced items and the count so far, and returns their total count. */
async function repriceItems(
  db: Db,
  change: BulkPriceChange,
  onChunk?: (items: Item[], itemCount: number) => Promise<void>,
): Promise<number> {
  let itemCount = 0;
  let cursor: PageRequest['cursor'];
  do {
    const { rows, nextCursor } = await repriceChunk(db, change, cursor);
    itemCount += rows.length;
    await onChunk?.(
      rows.map(({ item }) => item),
      itemCount,
    );
    cursor = nextCursor;
  } while (cursor);
  if (itemCount === 0) throw new BusinessRuleError('noPricesChanged');
  return itemCount;
}

/** Validates `input` and counts the items whose prices it would change. */
export const countRepricedItems = defineQuery({
  permission: 'items.manage',
  run: ({ db }, input: BulkPriceChangeInput) => repriceItems(db, parseInput(priceChangeSchema, input)),
});

export const previewBulkPriceChange = defineQuery({
  permission: 'items.manage',
  async run({ db }, input: BulkPriceChangeInput & PageRequest): Promise<Page<ItemPriceChange>> {
    const change = parseInput(priceChangeSchema, input);
    const page: Page<ItemPriceChange> = { rows: [], nextCursor: input.cursor ?? null };
    do {
      const { rows, nextCursor } = await repriceChunk(db, change, page.nextCursor);
      page.rows.push(...rows.map((row) => ({ ...row, item: pick(row.item, ['id', 'name', 'priceCurrency']) })));
      page.nextCursor = nextCursor;
    } while (page.nextCursor && page.rows.length < PAGE_SIZE);
    return page;
  },
});

/** Changes all prices or none, and returns the one audit event that records the change. */
export const applyBulkPriceChange = definePostingCommand({
  permission: 'items.manage',
  documentType: 'audit',
  inputSchema: priceChangeSchema.safeExtend({
    onProgress: z.custom<(itemCount: number) => void>().optional(),
    signal: z.custom<{ aborted: boolean }>().optional(),
  }),
  async run(context, { onProgress, signal, ...change }) {
    const itemCount = await repriceItems(context.db, change, async (items, savedCount) => {
      await saveMasterRecords(context, 'item', items);
      onProgress?.(savedCount);
      if (signal?.aborted) throw new BusinessRuleError('priceChangeCancelled');
    });
    return writeDocument(context, 'audit', {
      id: change.id,
      event: 'bulkPriceChange',
      subject: change.groupId ? (await getMasterRecord(context.db, 'itemGroup', change.groupId)).name : '',
      details: {
        percent: `${change.direction === 'increase' ? '+' : '-'}${change.percent}`,
        priceTier: change.priceTier,
        roundingIncrement: change.roundingIncrement ?? '',
        itemCount,
      },
    });
  },
});
