import { sql } from 'kysely';
import type { Db } from '../../database';
import { addCalendarDays, ALL_DATES, type DateRange, type IsoDate } from '../../domain';

export interface ItemLot {
  itemId: string;
  lotNumber: string;
}

const SEARCH_MARGINS_DAYS = [4, 16, 64, 256];

async function sumOutboundQuantity(db: Db, { itemId, lotNumber }: ItemLot, range: DateRange): Promise<number> {
  // A count has an empty `lotNumber`, and lists the batches that it changed in `details`.
  const { rows } = await sql<{ outboundThousandths: number }>`
    SELECT -total(min(0, coalesce(change.value ->> 'quantityThousandths', quantityThousandths))) AS outboundThousandths
    FROM stock_moves LEFT JOIN json_each(details, '$.batchChanges') AS change
    WHERE itemId = ${itemId} AND businessDate BETWEEN ${range.from} AND ${range.to}
      AND lotNumber COLLATE NOCASE IN (${lotNumber}, '')
      AND coalesce(change.value ->> 'lotNumber', lotNumber) = ${lotNumber} COLLATE NOCASE`.execute(db);
  return rows[0]?.outboundThousandths ?? 0;
}

/**
 * A range that contains every move of a lot. Moves have no index by lot, which would enlarge every sale, so the range
 * of the lot's receipts is widened until it accounts for all that was received and no longer remains.
 */
export async function findLotPeriod(db: Db, lot: ItemLot, remainingThousandths: number): Promise<DateRange> {
  const {
    rows: [receipts],
  } = await sql<{ firstDate: IsoDate; lastDate: IsoDate; receivedThousandths: number }>`
    SELECT min(businessDate) AS firstDate, max(businessDate) AS lastDate, sum(quantityThousandths) AS receivedThousandths
    FROM lot_receipts WHERE lotNumber = ${lot.lotNumber} COLLATE NOCASE AND itemId = ${lot.itemId}
    GROUP BY itemId`.execute(db);
  if (!receipts) return ALL_DATES;
  const { firstDate, lastDate, receivedThousandths } = receipts;
  for (const marginDays of SEARCH_MARGINS_DAYS) {
    // A scanned pack can be sold before its purchase is entered.
    const range = { from: addCalendarDays(firstDate, -marginDays), to: addCalendarDays(lastDate, marginDays) };
    if ((await sumOutboundQuantity(db, lot, range)) === receivedThousandths - remainingThousandths) return range;
  }
  return ALL_DATES;
}
