import { sql } from 'kysely';
import { z } from 'zod';
import { getPrefixEnd, parseBatchRow } from '../../database';
import { idSchema, isLotStopped, nameField, normalizeLotNumber, sumQuantities, type StockedBatch } from '../../domain';
import { loadStoppedLots, saveLotStop, selectBatchQuantity } from '../batches';
import {
  buildCursorFilter,
  buildPage,
  defineCommand,
  defineQuery,
  getMasterRecord,
  PAGE_LIMIT,
  type Page,
} from '../framework';
import { ITEM_COLUMNS, type ItemQuantityRow, type StockSearch } from './itemRows';
import { loadLotParties, type LotParty } from './lotParties';
import { findLotPeriod, type ItemLot } from './lotPeriod';

export interface LotTrace {
  itemName: string;
  unitName: string;
  isStopped: boolean;
  remainingBatches: StockedBatch[];
  suppliers: LotParty[];
  customers: LotParty[];
}

/** The lots ever received whose number starts with `searchText`, with their remaining quantity. */
export const searchLots = defineQuery({
  permission: 'stock.manage',
  async run({ db }, { searchText = '', cursor }: StockSearch): Promise<Page<ItemLot & ItemQuantityRow>> {
    const prefix = normalizeLotNumber(searchText);
    const lotNumber = sql.ref<string>('receipt.lotNumber');
    const remainingQuantity = selectBatchQuantity().where('batch_balances.lotNumber', '=', lotNumber);
    const rows = await db
      .selectFrom('lot_receipts as receipt')
      .innerJoin('items', 'items.id', 'receipt.itemId')
      .select([...ITEM_COLUMNS, 'receipt.lotNumber', remainingQuantity.$asScalar().as('quantityThousandths')])
      .where(lotNumber, prefix === '' ? '>' : '>=', prefix)
      .where(lotNumber, '<', getPrefixEnd(prefix))
      .where(buildCursorFilter(['receipt.lotNumber', 'receipt.itemId'], '>', cursor))
      .groupBy([lotNumber, 'receipt.itemId'])
      .orderBy(lotNumber)
      .orderBy('receipt.itemId')
      .limit(PAGE_LIMIT)
      .execute();
    return buildPage(rows, (row) => [row.lotNumber, row.itemId]);
  },
});

export const traceLot = defineQuery({
  permission: 'stock.manage',
  async run({ db }, { itemId, lotNumber }: ItemLot): Promise<LotTrace> {
    const lot = { itemId, lotNumber: normalizeLotNumber(lotNumber) };
    const item = await getMasterRecord(db, 'item', lot.itemId);
    const batchRows = await db
      .selectFrom('batch_balances')
      .selectAll()
      .where('itemId', '=', lot.itemId)
      .where('lotNumber', '=', lot.lotNumber)
      .execute();
    const period = await findLotPeriod(db, lot, sumQuantities(batchRows));
    return {
      itemName: item.name,
      unitName: item.units[0].name,
      isStopped: isLotStopped(lot, (await loadStoppedLots(db))[lot.itemId]),
      remainingBatches: batchRows.map((row) => ({ ...row, ...parseBatchRow(row) })),
      ...(await loadLotParties(db, lot, period)),
    };
  },
});

/** Stops or resumes the sale of a lot in every warehouse. It can still be returned, moved and written off. */
export const setLotStopped = defineCommand({
  permission: 'stock.manage',
  inputSchema: z.object({ itemId: idSchema, lotNumber: nameField, isStopped: z.boolean() }),
  run: saveLotStop,
});

export const listStoppedLots = defineQuery({ permission: 'anyUser', run: ({ db }) => loadStoppedLots(db) });
