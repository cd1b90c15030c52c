import { sql } from 'kysely';
import { applyLaterMoves, sumQuantities, type BatchQuantity } from '../../domain';
import { buildCursorFilter, buildPage, defineQuery, PAGE_SIZE, type Page, type PageRequest } from '../framework';
import { buildCountFilters, findDraftLine, IS_DRAFT_LINE, loadCountDraft, type CountDraft } from './countDraft';
import { loadLaterMoves } from './countTime';
import { buildItemPage, buildItemPageClause, ITEM_COLUMNS, type ItemQuantityRow } from './itemRows';
import { loadWarehouseStock, type ItemLocation, type WarehouseStock } from './stockLines';

export interface CountProgress extends CountDraft {
  countedItemCount: number;
  remainingItemCount: number;
}

export interface CountEntry extends WarehouseStock {
  /** The item's line restated by the moves since, so that saving it again keeps its difference. Null if uncounted. */
  countedBatches: BatchQuantity[] | null;
  hasLaterMoves: boolean;
}

function buildRemainingFilter(draft: CountDraft) {
  const { isUncounted, hasStock } = buildCountFilters(draft);
  return sql`${isUncounted} AND ((isActive AND NOT isDeleted) OR ${hasStock})`;
}

/** Null unless a count is in progress on this device. */
export const findCountProgress = defineQuery({
  permission: 'stock.manage',
  async run({ db }): Promise<CountProgress | null> {
    const draft = await loadCountDraft(db);
    if (!draft) return null;
    const itemCounts = await db
      .selectNoFrom([
        sql<number>`(SELECT count(*) FROM local_data WHERE ${IS_DRAFT_LINE})`.as('countedItemCount'),
        sql<number>`(SELECT count(*) FROM items WHERE ${buildRemainingFilter(draft)})`.as('remainingItemCount'),
      ])
      .executeTakeFirstOrThrow();
    return { ...draft, ...itemCounts };
  },
});

/** The uncounted items of the draft's group, with their recorded quantity. */
export const listRemainingItems = defineQuery({
  permission: 'stock.manage',
  async run({ db }, request: PageRequest): Promise<Page<ItemQuantityRow>> {
    const draft = await loadCountDraft(db);
    if (!draft) return buildItemPage([]);
    const { rows } = await sql<ItemQuantityRow>`
      SELECT ${ITEM_COLUMNS}, (
        SELECT coalesce(sum(quantityThousandths), 0) FROM batch_balances
        WHERE itemId = items.id AND warehouseId = ${draft.warehouseId}
      ) AS quantityThousandths
      FROM items WHERE ${buildRemainingFilter(draft)} AND ${buildItemPageClause(request)}`.execute(db);
    return buildItemPage(rows);
  },
});

/** The draft's items with their counted quantity, the most recently saved first. */
export const listCountedItems = defineQuery({
  permission: 'stock.manage',
  async run({ db }, { cursor }: PageRequest): Promise<Page<ItemQuantityRow>> {
    const { rows } = await sql<Omit<ItemQuantityRow, 'quantityThousandths'> & { sequence: number; batches: string }>`
      SELECT ${ITEM_COLUMNS}, sequence, data ->> '$.value.batches' AS batches FROM (
        SELECT sequence, data FROM local_data WHERE ${IS_DRAFT_LINE} AND ${buildCursorFilter(['sequence'], '<', cursor)}
        ORDER BY sequence DESC LIMIT ${sql.lit(PAGE_SIZE)}
      ) CROSS JOIN items ON items.id = data ->> '$.value.itemId'
      ORDER BY sequence DESC`.execute(db);
    const countedRows = rows.map(({ batches, ...row }) => ({
      ...row,
      quantityThousandths: sumQuantities(JSON.parse(batches) as BatchQuantity[]),
    }));
    return buildPage(countedRows, (row) => [row.sequence]);
  },
});

export const getCountEntry = defineQuery({
  permission: 'stock.manage',
  async run(context, location: ItemLocation): Promise<CountEntry> {
    const stock = await loadWarehouseStock(context, location);
    const line = await findDraftLine(context.db, location.itemId);
    if (!line) return { ...stock, countedBatches: null, hasLaterMoves: false };
    const getLaterMoves = await loadLaterMoves(context.db, location.warehouseId, [line]);
    const laterMoves = getLaterMoves(line.itemId);
    return {
      ...stock,
      countedBatches: applyLaterMoves(line.batches, laterMoves),
      hasLaterMoves: laterMoves.length > 0,
    };
  },
});
