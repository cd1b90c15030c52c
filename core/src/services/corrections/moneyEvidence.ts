import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { loadCorrectionRows, loadDocuments, toSqlList, type Db } from '../../database';
import { getCashDifference, getFirstVersionId, type MoneyAnswer, type PostedDocument } from '../../domain';
import type { MoneyMovement } from '../../domain/accounts';
import { findNextCashCount, getMoneyTime, getRestatedCount } from '../framework';

/** The differences that changed hands at earlier corrections, or at the void, of any version of `original`. */
async function listSettledMovements(db: Db, original: PostedDocument): Promise<MoneyMovement[]> {
  const ids = (await loadCorrectionRows(db, [getFirstVersionId(original)])).map(({ documentId }) => documentId);
  const query = db
    .selectFrom('documents')
    .where('id', 'in', toSqlList(ids))
    .where(sql`+type`, '=', sql.lit('correctionPayment'))
    .where(sql`+status`, '=', sql.lit('effective'));
  const payments = await loadDocuments(query, ['correctionPayment']);
  return payments.filter(({ restorationId }) => restorationId).flatMap(({ movements }) => movements);
}

function reversesMovements({ account, currency, amount }: MoneyMovement, movements: readonly MoneyMovement[]): boolean {
  const matches = movements.filter((other) => other.account.type === account.type && other.currency === currency);
  return Math.sign(sumBy(matches, (other) => other.amount)) === -Math.sign(amount);
}

async function explainsCountDifference(db: Db, original: PostedDocument, change: MoneyMovement): Promise<boolean> {
  const count = await findNextCashCount(db, change, getMoneyTime(original));
  return count !== null && getCashDifference(await getRestatedCount(db, count)) === change.amount;
}

/**
 * The answer that the books point to, or null. `db` is the state before the void or correction of `original`, which
 * makes `changes`.
 */
export async function inferMoneyAnswer(
  db: Db,
  original: PostedDocument,
  changes: readonly MoneyMovement[],
): Promise<MoneyAnswer | null> {
  for (const change of changes) if (await explainsCountDifference(db, original, change)) return 'recordedWrongly';
  // The original day still holds money that was settled later, so `recordedWrongly` would add it to that day twice.
  const settledMovements = await listSettledMovements(db, original);
  return changes.some((change) => reversesMovements(change, settledMovements)) ? 'settledNow' : null;
}
