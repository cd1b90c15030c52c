import type { Db } from '../../database';
import { addCalendarDays, ALL_DATES, type DateRange, type IsoDate } from '../../domain';
import { selectLotChanges } from './moveQueries';

export interface ItemLot {
  itemId: string;
  lotNumber: string;
}

/** The days that each candidate range adds before a lot's first receipt and after its last. */
const CANDIDATE_MARGINS_DAYS = [4, 16, 64, 256];

interface LotReceipts {
  firstDate: IsoDate;
  lastDate: IsoDate;
  receivedThousandths: number;
}

function findLotReceipts(db: Db, { itemId, lotNumber }: ItemLot): Promise<LotReceipts | undefined> {
  return db
    .selectFrom('lot_receipts')
    .select(({ fn }) => [
      fn.min('businessDate').as('firstDate'),
      fn.max('businessDate').as('lastDate'),
      fn.sum<number>('quantityThousandths').as('receivedThousandths'),
    ])
    .where('lotNumber', '=', lotNumber)
    .where('itemId', '=', itemId)
    .groupBy('itemId')
    .executeTakeFirst();
}

/** Narrowest first. A range starts before the first receipt, since a scanned pack can be sold before it is entered. */
function listCandidateRanges({ firstDate, lastDate }: LotReceipts): DateRange[] {
  return CANDIDATE_MARGINS_DAYS.map((marginDays) => ({
    from: addCalendarDays(firstDate, -marginDays),
    to: addCalendarDays(lastDate, marginDays),
  }));
}

/** The quantity of a lot that left any warehouse within `range`, as a positive number. */
async function sumOutboundQuantity(db: Db, lot: ItemLot, range: DateRange): Promise<number> {
  const { changeThousandths } = await selectLotChanges(db, lot, range)
    .select(({ fn }) => fn.sum<number | null>('quantityThousandths').as('changeThousandths'))
    .where('quantityThousandths', '<', 0)
    .executeTakeFirstOrThrow();
  return Math.abs(changeThousandths ?? 0);
}

/**
 * A date range that contains every move of `lot`, so that tracing it need not read the item's whole history.
 * `stock_moves` has no index on `lotNumber`, because one would add to the stored size of every sale.
 *
 * `lot_receipts` dates the inbound moves. The outbound moves sum to the received quantity less `remainingThousandths`,
 * so a range in which they reach that sum contains all of them. For example, with 10 received on 15 April and 5
 * remaining, 11–19 April is rejected if only 3 left in it, and 30 March–1 May is accepted if 5 did.
 */
export async function findLotPeriod(db: Db, lot: ItemLot, remainingThousandths: number): Promise<DateRange> {
  const receipts = await findLotReceipts(db, lot);
  if (!receipts) return ALL_DATES;
  const totalOutboundThousandths = receipts.receivedThousandths - remainingThousandths;
  for (const range of listCandidateRanges(receipts)) {
    const containsAllMoves = (await sumOutboundQuantity(db, lot, range)) === totalOutboundThousandths;
    if (containsAllMoves) return range;
  }
  return ALL_DATES;
}
