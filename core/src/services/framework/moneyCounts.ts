import { groupBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { loadDocuments, toSqlList, type Db } from '../../database';
import type { CashCount, DocumentHeader, DocumentOf, IsoDate, MoveTime } from '../../domain';
import type { MoneyMovement } from '../../domain/accounts';
import { buildCursorFilter, buildPage, PAGE_LIMIT, type Cursor } from './pagination';

export const CASH_COUNT_TYPES = ['shiftOpen', 'shiftClose', 'cashReconciliation'] as const;

type CountDocument = DocumentOf<(typeof CASH_COUNT_TYPES)[number]>;
type CashAdjustment = DocumentOf<'cashCountAdjustment'>;

/** When a document's money moved, in the order of cash counts. */
export type MoneyTime = MoveTime & Pick<DocumentHeader, 'isInOpeningBalance'>;

/** What one document found in one currency of a cash register, or what an opening balance says that an account held. */
export interface MoneyCount extends CashCount {
  document: CountDocument | DocumentOf<'accountOpening'>;
  accountId: string;
  differenceAccount: CashAdjustment['differenceAccount'];
}

export function listRegisterCounts(document: CountDocument): MoneyCount[] {
  const differenceAccount = 'cashOverAndShort';
  if (document.type === 'cashReconciliation') {
    const { expected, counted, movement } = document;
    const { account, currency, baseAmount: baseDifference } = movement;
    return [{ document, accountId: account.id, differenceAccount, currency, expected, counted, baseDifference }];
  }
  const { cashRegisterId, counts } = document;
  return counts.map((count) => ({ document, accountId: cashRegisterId, differenceAccount, ...count }));
}

/** The first count that `isMatch` accepts, of those with a later `hlc` than `time` and no earlier date. */
export async function findRegisterCount(
  db: Db,
  time: MoveTime,
  isMatch: (count: MoneyCount) => boolean | Promise<boolean>,
): Promise<MoneyCount | null> {
  let cursor: Cursor | null = null;
  do {
    const query = db
      .selectFrom('documents')
      .where('type', 'in', CASH_COUNT_TYPES)
      .where('status', '=', sql.lit('effective'))
      .where('businessDate', '>=', time.businessDate)
      .where('hlc', '>', time.hlc)
      .where(buildCursorFilter(['businessDate', 'hlc', 'id'], '>', cursor))
      .orderBy(sql`businessDate, hlc, id`)
      .limit(PAGE_LIMIT);
    const documents: CountDocument[] = await loadDocuments(query, CASH_COUNT_TYPES);
    for (const count of documents.flatMap(listRegisterCounts)) {
      if (await isMatch(count)) return count;
    }
    cursor = buildPage(documents, ({ businessDate, hlc, id }) => [businessDate, hlc, id]).nextCursor;
  } while (cursor);
  return null;
}

export function isCountOf(count: MoneyCount, { account, currency }: MoneyMovement): boolean {
  return count.accountId === account.id && count.currency === currency;
}

/** The `deduplicationKey` of an `accountOpening`. */
export function getAccountOpeningKey(accountId: string, currency: string): string {
  return `accountOpening:${accountId}:${currency}`;
}

/** The opening balance of the account and currency of `movement`, if it is dated after `date`. */
export async function findLaterOpening(
  db: Db,
  { account, currency }: MoneyMovement,
  date: IsoDate,
): Promise<MoneyCount | null> {
  const query = db
    .selectFrom('documents')
    .where('deduplicationKey', '=', getAccountOpeningKey(account.id, currency))
    .where(sql`+status`, '=', sql.lit('effective'));
  const [document] = await loadDocuments(query, ['accountOpening']);
  if (!document || document.businessDate <= date) return null;
  const { amount: counted, baseAmount: baseDifference } = document.movement;
  return {
    document,
    accountId: account.id,
    differenceAccount: 'openingEquity',
    currency,
    expected: 0,
    counted,
    baseDifference,
  };
}

/** The first count of the account and currency of `movement` after `time`. */
export async function findNextCashCount(db: Db, movement: MoneyMovement, time: MoneyTime): Promise<MoneyCount | null> {
  const opening = time.isInOpeningBalance ? await findLaterOpening(db, movement, time.businessDate) : null;
  if (opening || movement.account.type !== 'cashRegister') return opening;
  return findRegisterCount(db, time, (count) => isCountOf(count, movement));
}

/** The effective adjustments of the count documents with these IDs, by that ID. */
export async function loadCashAdjustments(
  db: Db,
  countIds: readonly string[],
): Promise<Partial<Record<string, CashAdjustment[]>>> {
  const companions = db.selectFrom('document_companions').where('companionId', 'in', toSqlList(countIds));
  const query = db
    .selectFrom('documents')
    .where('id', 'in', companions.select('documentId'))
    .where(sql`+status`, '=', sql.lit('effective'));
  return groupBy(await loadDocuments(query, ['cashCountAdjustment']), ({ countId }) => countId);
}

/** `count`, with the cash that it would have expected if the causes of its `adjustments` had been entered on time. */
export function applyCashAdjustments(count: CashCount, adjustments: readonly CashAdjustment[] = []): CashCount {
  const { currency, expected, counted, baseDifference } = count;
  const movements = adjustments.flatMap(({ movements }) => movements).filter((other) => other.currency === currency);
  return {
    currency,
    expected: expected - sumBy(movements, ({ amount }) => amount),
    counted,
    baseDifference: baseDifference + sumBy(movements, ({ baseAmount }) => baseAmount),
  };
}

export async function getRestatedCount(db: Db, count: MoneyCount): Promise<CashCount> {
  const { id } = count.document;
  return applyCashAdjustments(count, (await loadCashAdjustments(db, [id]))[id]);
}
