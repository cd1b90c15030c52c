import type { Db } from '../../database';
import { applyLaterMoves, sumQuantities, type BatchQuantity } from '../../domain';
import { selectBatchQuantity } from '../batches';
import {
  buildCursorFilter,
  buildPage,
  buildSearchFilter,
  defineQuery,
  PAGE_LIMIT,
  type Page,
  type PageRequest,
} from '../framework';
import {
  buildStockedFilter,
  findDraftLine,
  loadCountDraft,
  loadDraftLines,
  selectDraftLines,
  selectLineField,
  selectScansField,
  selectUncountedItems,
  type CountDraft,
} from './countDraft';
import { loadLaterMoves } from './countTime';
import { buildItemPage, ITEM_COLUMNS, type ItemQuantityRow, type StockSearch } from './itemRows';
import { loadWarehouseStock, type ItemLocation, type WarehouseStock } from './stockLines';

export interface CountProgress extends CountDraft {
  countedItemCount: number;
  remainingItemCount: number;
  /** True if the most recently saved line was counted by scanning. */
  isLastLineScanned: boolean;
}

export interface CountedItem extends ItemQuantityRow {
  /** True if the item's stock moved between its scans, so that its quantity is partly inferred. */
  hasMovesBetweenScans: boolean;
}

export interface CountEntry extends WarehouseStock {
  /** The line's batches plus the moves after its `countedAt`, so saving them keeps the difference. Null if uncounted. */
  countedBatches: BatchQuantity[] | null;
  hasLaterMoves: boolean;
}

/** An inactive or deleted item must be counted only while it has stock. */
function selectRemainingItems(db: Db, draft: CountDraft) {
  return selectUncountedItems(db, draft).where((builder) =>
    builder.or([builder.and({ isActive: 1, isDeleted: 0 }), buildStockedFilter(draft.warehouseId)]),
  );
}

/** Null unless a count is in progress on this device. */
export const findCountProgress = defineQuery({
  permission: 'stock.manage',
  async run({ db }): Promise<CountProgress | null> {
    const draft = await loadCountDraft(db);
    if (!draft) return null;
    const rowCount = db.fn.countAll<number>().as('rowCount');
    const itemCounts = await db
      .selectNoFrom([
        selectDraftLines(db).select(rowCount).$asScalar().as('countedItemCount'),
        selectRemainingItems(db, draft).select(rowCount).$asScalar().as('remainingItemCount'),
      ])
      .executeTakeFirstOrThrow();
    const lastLine = await selectDraftLines(db)
      .select(selectScansField('startedAt').as('scansStartedAt'))
      .orderBy('sequence', 'desc')
      .limit(1)
      .executeTakeFirst();
    return { ...draft, ...itemCounts, isLastLineScanned: Boolean(lastLine?.scansStartedAt) };
  },
});

/** The uncounted items of the draft's group, with their recorded quantity. */
export const listRemainingItems = defineQuery({
  permission: 'stock.manage',
  async run({ db }, { searchText, cursor }: StockSearch): Promise<Page<ItemQuantityRow>> {
    const draft = await loadCountDraft(db);
    if (!draft) return buildItemPage([]);
    const recordedQuantity = selectBatchQuantity().where('warehouseId', '=', draft.warehouseId);
    const rows = await selectRemainingItems(db, draft)
      .select([...ITEM_COLUMNS, recordedQuantity.$asScalar().as('quantityThousandths')])
      .where(buildSearchFilter('searchText', searchText))
      .where(buildCursorFilter(['searchText', 'id'], '>', cursor))
      .orderBy('searchText')
      .orderBy('id')
      .limit(PAGE_LIMIT)
      .execute();
    return buildItemPage(rows);
  },
});

/** The draft's items with their counted quantity, the most recently saved first. */
export const listCountedItems = defineQuery({
  permission: 'stock.manage',
  async run({ db }, { cursor }: PageRequest): Promise<Page<CountedItem>> {
    const lines = selectDraftLines(db)
      .select(['sequence', 'data'])
      .where(buildCursorFilter(['sequence'], '<', cursor))
      .orderBy('sequence', 'desc')
      .limit(PAGE_LIMIT);
    const rows = await db
      .selectFrom(lines.as('line'))
      .innerJoin('items', (join) => join.on('items.id', '=', selectLineField('itemId')))
      .select([...ITEM_COLUMNS, 'sequence', selectScansField('hasMoves').as('hasMoves')])
      .orderBy('sequence', 'desc')
      .execute();
    const countLines = await loadDraftLines(
      db,
      rows.map((row) => row.itemId),
    );
    const countedRows = rows.map(({ hasMoves, ...row }, index) => ({
      ...row,
      hasMovesBetweenScans: hasMoves === 1,
      quantityThousandths: sumQuantities(countLines[index]?.batches ?? []),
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
