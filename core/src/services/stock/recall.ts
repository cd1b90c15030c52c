import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import { sql } from 'kysely';
import { z } from 'zod';
import { parseBatchRow, type Db } from '../../database';
import {
  idSchema,
  isLotStopped,
  nameField,
  sumQuantities,
  type DateRange,
  type IsoDate,
  type StockedBatch,
} from '../../domain';
import { loadStoppedLots, saveLotStop } from '../batches';
import { buildPage, defineCommand, defineQuery, getMasterRecord, PAGE_SIZE, type Page } from '../framework';
import { ITEM_COLUMNS, type ItemQuantityRow, type StockSearch } from './itemRows';
import { findLotPeriod, type ItemLot } from './lotPeriod';

/** What one party supplied or bought of a lot. Invoices without a party share one row, whose `partyId` is null. */
export interface LotParty {
  partyId: string | null;
  name: string | null;
  phone: string | null;
  quantityThousandths: number;
  returnedThousandths: number;
  /** The date and ID of the party's latest invoice of the lot, or of its latest return if it has no invoice. */
  businessDate: IsoDate;
  documentId: string;
}

export interface LotTrace {
  itemName: string;
  unitName: string;
  isStopped: boolean;
  remainingBatches: StockedBatch[];
  suppliers: LotParty[];
  customers: LotParty[];
}

/** The lots ever received whose number starts with `searchText`, in any letter case, with their remaining quantity. */
export const searchLots = defineQuery({
  permission: 'stock.manage',
  async run({ db }, { searchText = '', cursor }: StockSearch): Promise<Page<ItemLot & ItemQuantityRow>> {
    const prefix = normalizeDigits(removeDirectionMarks(searchText)).trim();
    const [lastLotNumber = '', lastItemId = ''] = cursor ?? [];
    const lotNumber = sql`receipt.lotNumber COLLATE NOCASE`;
    const { rows } = await sql<ItemLot & ItemQuantityRow>`
      SELECT ${ITEM_COLUMNS}, receipt.lotNumber, (
        SELECT coalesce(sum(quantityThousandths), 0) FROM batch_balances AS batch
        WHERE batch.itemId = items.id AND batch.lotNumber = ${lotNumber}
      ) AS quantityThousandths
      FROM lot_receipts AS receipt CROSS JOIN items ON items.id = receipt.itemId
      WHERE ${lotNumber} >= ${prefix} AND ${lotNumber} < ${`${prefix}\u{10FFFF}`}
        AND (${lotNumber}, receipt.itemId) > (${lastLotNumber}, ${lastItemId})
      GROUP BY ${lotNumber}, receipt.itemId ORDER BY ${lotNumber}, receipt.itemId
      LIMIT ${sql.lit(PAGE_SIZE)}`.execute(db);
    return buildPage(rows, (row) => [row.lotNumber, row.itemId]);
  },
});

async function loadLotParties(
  db: Db,
  { itemId, lotNumber }: ItemLot,
  period: DateRange,
  kind: 'sale' | 'purchase',
): Promise<LotParty[]> {
  // With one max() in a query, SQLite takes the bare columns from the row that has the maximum.
  const { rows } = await sql<LotParty>`
    SELECT documents.partyId, coalesce(party.data ->> 'name', documents.title) AS name, party.data ->> 'phone' AS phone,
      abs(sum(iif(move.kind = ${kind}, quantityThousandths, 0))) AS quantityThousandths,
      abs(sum(iif(move.kind = ${kind}, 0, quantityThousandths))) AS returnedThousandths,
      max((move.kind = ${kind}) || move.businessDate || move.hlc) AS rank, move.businessDate, move.documentId
    FROM stock_moves AS move CROSS JOIN documents ON documents.id = move.documentId
    LEFT JOIN master_data AS party ON party.id = documents.partyId
    WHERE move.itemId = ${itemId} AND move.lotNumber = ${lotNumber} COLLATE NOCASE
      AND move.businessDate BETWEEN ${period.from} AND ${period.to} AND move.kind IN (${kind}, ${`${kind}Return`})
    GROUP BY documents.partyId ORDER BY documents.partyId IS NULL, name`.execute(db);
  return rows;
}

export const traceLot = defineQuery({
  permission: 'stock.manage',
  async run({ db }, lot: ItemLot): Promise<LotTrace> {
    const item = await getMasterRecord(db, 'item', lot.itemId);
    const batchRows = await db
      .selectFrom('batch_balances')
      .selectAll()
      .where('itemId', '=', lot.itemId)
      .where(sql`lotNumber COLLATE NOCASE`, '=', lot.lotNumber)
      .execute();
    const period = await findLotPeriod(db, lot, sumQuantities(batchRows));
    return {
      itemName: item.name,
      unitName: item.units[0].name,
      isStopped: isLotStopped(lot, (await loadStoppedLots(db))[lot.itemId]),
      remainingBatches: batchRows.map((row) => ({ ...row, ...parseBatchRow(row) })),
      suppliers: await loadLotParties(db, lot, period, 'purchase'),
      customers: await loadLotParties(db, lot, period, 'sale'),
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
