import { sql } from 'kysely';
import { createJsonFieldSelector, toSqlTable, type Db } from '../../database';
import {
  BusinessRuleError,
  calculateCost,
  checkAmountLimit,
  getDocumentEffects,
  MAX_AMOUNT,
  type OrderedStockMove,
  type PostedDocument,
} from '../../domain';
import { isLargeQuantity } from './confirmPlausibleQuantities';
import { getMasterRecord } from './masterData';

const selectMoveField = createJsonFieldSelector<OrderedStockMove>('move.value');

/** Refuses a document with a journal line over `MAX_AMOUNT`. Sums of larger ones would no longer be exact. */
export function checkJournalAmounts(document: PostedDocument): void {
  for (const { amount, baseAmount } of getDocumentEffects(document.type).buildJournalLines?.(document) ?? []) {
    checkAmountLimit(amount);
    checkAmountLimit(baseAmount);
  }
}

/** An ordinary sale only lowers a stock value, so it is posted without the query of `checkStockValues`. */
function mayExceedLimit({ kind, unitCost, quantityThousandths }: OrderedStockMove): boolean {
  if (kind !== 'sale' || isLargeQuantity(quantityThousandths)) return true;
  return Math.abs(calculateCost(unitCost, quantityThousandths)) > MAX_AMOUNT;
}

/** Refuses `moves`, which the transaction has already stored, if one takes its item's stock value over `MAX_AMOUNT`. */
export async function checkStockValues(db: Db, moves: readonly OrderedStockMove[]): Promise<void> {
  const keys = moves.filter(mayExceedLimit).map(({ itemId, businessDate, hlc }) => ({ itemId, businessDate, hlc }));
  if (keys.length === 0) return;
  const row = await db
    .selectFrom(toSqlTable(keys).as('move'))
    .crossJoin('stock_moves')
    .select('itemId')
    .where('itemId', '=', selectMoveField('itemId'))
    .where('businessDate', '=', selectMoveField('businessDate'))
    .where('hlc', '=', selectMoveField('hlc'))
    .where(sql`abs(balanceValue)`, '>', MAX_AMOUNT)
    .limit(sql.lit(1))
    .executeTakeFirst();
  if (!row) return;
  throw new BusinessRuleError('stockValueTooLarge', { itemName: (await getMasterRecord(db, 'item', row.itemId)).name });
}
