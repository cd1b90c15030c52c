import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { loadDocuments, loadDocumentsByIds, type Db } from '../../database';
import { addCalendarDays, type IsoDate, type PostedDocument } from '../../domain';
import { getDocument, getMoneyTime, type MoneyCount } from '../framework';

/** The earliest date that a document which was entered after `count` can have. */
async function getEarliestLaterDate(db: Db, { document }: MoneyCount): Promise<IsoDate> {
  const query = db
    .selectFrom('documents')
    // Fixes the join order: SQLite would otherwise start from `audit_events`.
    .crossJoin('audit_events')
    .where('type', '=', sql.lit('audit'))
    .where('businessDate', '>=', document.businessDate)
    .whereRef('documentId', '=', 'documents.id')
    .where('event', '=', sql.lit('backdating'));
  const audits = await loadDocuments(query, ['audit']);
  const dates = audits.flatMap(({ event, details }) => (event === 'backdating' ? [details.businessDate] : []));
  // Another device's clock can still be on the day before.
  const previousDate = addCalendarDays(document.businessDate, -1);
  return dates.reduce((earliest, date) => (date < earliest ? date : earliest), previousDate);
}

async function getBalanceThrough(db: Db, { accountId, currency, document }: MoneyCount): Promise<number> {
  const { amount } = await db
    .selectFrom('daily_money_totals')
    .select(({ fn }) => fn.sum<number | null>('amount').as('amount'))
    .where('account', '=', sql.lit('cashRegister'))
    .where('subledgerId', '=', accountId)
    .where('currency', '=', currency)
    .where('businessDate', '<=', document.businessDate)
    .executeTakeFirstOrThrow();
  return amount ?? 0;
}

/** The register's lines that were entered after `count`, and have no later date. */
async function listLaterLines(db: Db, count: MoneyCount): Promise<{ documentId: string; amount: number }[]> {
  const { businessDate, hlc } = count.document;
  return db
    .selectFrom('journal_lines')
    .select(['documentId', 'amount'])
    .where('account', '=', sql.lit('cashRegister'))
    .where('subledgerId', '=', count.accountId)
    .where('businessDate', '>=', await getEarliestLaterDate(db, count))
    .where('businessDate', '<=', businessDate)
    .where('hlc', '>', hlc)
    .where('currency', '=', count.currency)
    .execute();
}

/** True if the user said that the cash of a late `document` moved before `count`. */
async function isIncludedIn(db: Db, count: MoneyCount, document: PostedDocument): Promise<boolean> {
  const isRestoration = document.type === 'correctionPayment' && !document.restorationId;
  const { hlc, isInOpeningBalance } = getMoneyTime(
    isRestoration ? (await getDocument(db, document.cause.id)).document : document,
  );
  return isInOpeningBalance === true || hlc < count.document.hlc;
}

/**
 * By how much the books of a register, directly after `count`, exceed what was counted. A count and its adjustments make
 * that 0, unless a device has changed the register's earlier cash without knowing of the count.
 */
export async function calculateCountDrift(db: Db, count: MoneyCount): Promise<number> {
  const laterLines = await listLaterLines(db, count);
  const drift = (await getBalanceThrough(db, count)) - sumBy(laterLines, ({ amount }) => amount) - count.counted;
  // The usual case, which loads no document.
  if (drift === 0) return 0;

  const includedIds = new Set<string>();
  for (const document of await loadDocumentsByIds(
    db,
    laterLines.map(({ documentId }) => documentId),
  )) {
    if (await isIncludedIn(db, count, document)) includedIds.add(document.id);
  }
  return drift + sumBy(laterLines, ({ documentId, amount }) => (includedIds.has(documentId) ? amount : 0));
}
