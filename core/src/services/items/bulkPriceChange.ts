import { memoize, pick } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db, ProgressListener } from '../../database';
import { allowBlank, BusinessRuleError, idSchema, positiveDecimalField, type Currency, type Item } from '../../domain';
import { adjustPrice, adjustUnitPrices, listPriceDifferences, type PriceDifference } from '../../domain/items';
import {
  buildCursorFilter,
  definePostingCommand,
  defineQuery,
  getMasterRecord,
  getShopSettings,
  listMasterRecords,
  PAGE_SIZE,
  parseInput,
  saveMasterRecords,
  writeDocument,
  type Page,
  type PageRequest,
} from '../framework';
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
    /** New prices in the base currency are rounded to a multiple of this. Prices in other currencies are not. */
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

type RepricedItem = ItemPriceChange & { item: Item };

function selectAffectedItems(db: Db, { groupId }: BulkPriceChange) {
  const query = db.selectFrom('items').where('isDeleted', '=', 0);
  return groupId ? query.where('groupId', '=', groupId) : query;
}

/** Many items share a price, and decimal arithmetic is slow, so each price is calculated once. */
function createPriceCalculator(change: BulkPriceChange, currency: Currency, baseCurrencyCode: string) {
  const adjustment = {
    percent: change.direction === 'increase' ? change.percent : `-${change.percent}`,
    roundingIncrement: currency.id === baseCurrencyCode ? change.roundingIncrement : null,
  };
  return memoize((price: string) => {
    const newPrice = adjustPrice(price, adjustment, currency);
    checkPriceLimit(newPrice, currency, 'percent');
    return newPrice;
  });
}

/**
 * Creates a page loader: it reads the `CHUNK_SIZE` items after a cursor, and returns those whose prices would change.
 */
async function createChunkRepricer(
  db: Db,
  change: BulkPriceChange,
  sortColumns: readonly ('searchText' | 'itemId')[],
): Promise<(cursor: PageRequest['cursor']) => Promise<Page<RepricedItem>>> {
  const { baseCurrency } = await getShopSettings(db);
  const currencies = await listMasterRecords(db, 'currency', { includeDeleted: true });
  const calculatorByCurrency = new Map(
    currencies.map((currency) => [currency.id, createPriceCalculator(change, currency, baseCurrency)]),
  );

  function repriceItem(previous: Item): RepricedItem {
    const calculatePrice = calculatorByCurrency.get(previous.priceCurrency);
    if (!calculatePrice) throw new BusinessRuleError('recordNotFound', { id: previous.priceCurrency });
    const item = { ...previous, units: adjustUnitPrices(previous.units, change.priceTier, calculatePrice) };
    return { item, differences: listPriceDifferences(previous, item) };
  }

  return async (cursor) => {
    let query = selectAffectedItems(db, change)
      .innerJoin('master_data', 'master_data.id', 'items.id')
      .select(['items.id as itemId', 'searchText', 'data'])
      .where(buildCursorFilter(sortColumns, '>', cursor));
    for (const column of sortColumns) query = query.orderBy(column);
    const rows = await query.limit(sql.lit(CHUNK_SIZE)).execute();
    const lastRow = rows[CHUNK_SIZE - 1];
    return {
      rows: rows.map((row) => repriceItem(JSON.parse(row.data) as Item)).filter((row) => row.differences.length > 0),
      nextCursor: lastRow ? sortColumns.map((column) => lastRow[column]) : null,
    };
  };
}

/** Calls `onChunk` with each chunk of repriced items and the completed fraction, and returns their total count. */
async function repriceItems(
  db: Db,
  change: BulkPriceChange,
  onChunk?: (items: Item[], completedFraction: number) => Promise<void>,
): Promise<number> {
  const { affectedCount } = await selectAffectedItems(db, change)
    .select(({ fn }) => fn.countAll<number>().as('affectedCount'))
    .executeTakeFirstOrThrow();
  // `master_data` is read and written faster in order of ID than of name, since adjacent IDs share database pages.
  const repriceChunk = await createChunkRepricer(db, change, ['itemId']);
  let readCount = 0;
  let repricedCount = 0;
  let cursor: PageRequest['cursor'];
  do {
    const { rows, nextCursor } = await repriceChunk(cursor);
    readCount += CHUNK_SIZE;
    repricedCount += rows.length;
    await onChunk?.(
      rows.map(({ item }) => item),
      Math.min(readCount / affectedCount, 1),
    );
    cursor = nextCursor;
  } while (cursor);
  if (repricedCount === 0) throw new BusinessRuleError('noPricesChanged');
  return repricedCount;
}

/** Validates `input` and counts the items whose prices it would change. */
export const countRepricedItems = defineQuery({
  permission: 'items.manage',
  usesSnapshot: true,
  run: ({ db }, input: BulkPriceChangeInput) => repriceItems(db, parseInput(priceChangeSchema, input)),
});

export const previewBulkPriceChange = defineQuery({
  permission: 'items.manage',
  async run({ db }, input: BulkPriceChangeInput & PageRequest): Promise<Page<ItemPriceChange>> {
    const repriceChunk = await createChunkRepricer(db, parseInput(priceChangeSchema, input), ['searchText', 'itemId']);
    const page: Page<ItemPriceChange> = { rows: [], nextCursor: input.cursor ?? null };
    do {
      const { rows, nextCursor } = await repriceChunk(page.nextCursor);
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
  inputSchema: priceChangeSchema.safeExtend({ onProgress: z.custom<ProgressListener>().optional() }),
  async run(context, { onProgress, ...change }) {
    const itemCount = await repriceItems(context.db, change, async (items, completedFraction) => {
      await saveMasterRecords(context, 'item', items);
      onProgress?.(completedFraction);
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
