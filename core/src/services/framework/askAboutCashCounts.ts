import { isEqual, pick, without } from 'es-toolkit';
import type { Db } from '../../database';
import {
  getCashDifference,
  getLocalDateTime,
  hasDocumentType,
  hasPermission,
  isRecurringExpense,
  SALE_TYPES,
  type DocumentHeader,
  type IsoDate,
  type PostedDocument,
} from '../../domain';
import { shopAccountSchema, type MoneyMovement } from '../../domain/accounts';
import { requireAnswer } from './authorization';
import { listMoneyChanges } from './confirmMoneyMovements';
import type { CommandContext } from './context';
import { isEnteredLate } from './lateEntry';
import { getMasterRecord } from './masterData';
import { buildAmountFigure } from './refusalFigures';
import {
  CASH_COUNT_TYPES,
  findLaterOpening,
  findRegisterCount,
  getRestatedCount,
  isCountOf,
  type MoneyTime,
  type MoneyCount,
} from './moneyCounts';
import type { PastChange } from './restateCashCounts';

type MoneyAnswers = Pick<DocumentHeader, 'cashCountedAt' | 'isInOpeningBalance'>;

/** A late document's cash moved directly before the count that `cashCountedAt` names, and any other's at its own `hlc`. */
export function getMoneyTime({ businessDate, hlc, cashCountedAt, isInOpeningBalance }: DocumentHeader): MoneyTime {
  return { businessDate, hlc: cashCountedAt === undefined ? hlc : cashCountedAt - 1, isInOpeningBalance };
}

export async function getShopAccount(db: Db, accountId: string): Promise<MoneyMovement['account']> {
  return shopAccountSchema.parse(await getMasterRecord(db, 'moneyAccount', accountId));
}

/** What `document` adds to cash registers and bank accounts, and when. */
export async function listPastChanges(db: Db, document: PostedDocument): Promise<PastChange[]> {
  const changes: PastChange[] = [];
  for (const { account: type, subledgerId, currency, amount, baseAmount } of listMoneyChanges(document)) {
    if (type === 'ownerBox') continue;
    const account = await getShopAccount(db, subledgerId);
    changes.push({ movement: { account, currency, amount, baseAmount }, time: getMoneyTime(document) });
  }
  return changes;
}

/**
 * The answer to suggest, or null if `count` gives no reason to ask. For a back-dated `document`, `isNearCount` marks the
 * counts of its own day and the first later one that is asked about.
 */
function findUsualAnswer(
  document: PostedDocument,
  { count, movement, difference }: { count: MoneyCount; movement: MoneyMovement; difference: number },
  isNearCount: boolean,
): boolean | null {
  if (isNearCount && count.document.businessDate > document.businessDate) return true;
  if (difference === movement.amount) return true;
  if (count.differenceAccount !== 'cashOverAndShort') return null;
  if (isNearCount) return Math.sign(difference) === Math.sign(movement.amount);
  // Other missing documents can have made the difference smaller than this cash, or reversed its sign.
  return difference === 0 ? null : false;
}

/** The answer that `original` has, unless the corrected `businessDate` is later than that count. */
async function findKeptAnswer(
  db: Db,
  original: PostedDocument | undefined,
  businessDate: IsoDate,
): Promise<number | undefined> {
  const hlc = original?.cashCountedAt;
  if (hlc === undefined) return undefined;
  const count = await findRegisterCount(db, { businessDate, hlc: hlc - 1 }, () => true);
  return count?.document.hlc === hlc ? hlc : undefined;
}

/** The `hlc` of the count that saw `movements`. A count that matched the books cannot have, so it is not asked about. */
async function askWhichCount(
  context: CommandContext,
  document: PostedDocument,
  { movements, isLate, keptAnswer }: { movements: readonly MoneyMovement[]; isLate: boolean; keptAnswer?: number },
): Promise<number | undefined> {
  const { db, platform } = context;
  if (!movements.some(({ account }) => account.type === 'cashRegister')) return undefined;
  let isNearCount = isLate;
  const match = await findRegisterCount(db, { businessDate: document.businessDate, hlc: 0 }, async (count) => {
    const movement = movements.find((other) => isCountOf(count, other));
    if (!movement || count.document.hlc >= (keptAnswer ?? document.hlc)) return false;
    const difference = getCashDifference(await getRestatedCount(db, count));
    if (difference === 0 && getCashDifference(count) === 0) return false;
    const usualAnswer = findUsualAnswer(document, { count, movement, difference }, isNearCount);
    if (usualAnswer === null) return false;
    if (count.document.businessDate > document.businessDate) isNearCount = false;
    const currency = await getMasterRecord(db, 'currency', count.currency);
    const figure = buildAmountFigure('difference', currency, {
      before: difference,
      value: difference - movement.amount,
    });
    const figures =
      count.differenceAccount === 'cashOverAndShort' && hasPermission(context.user, 'accounts.manage') ? [figure] : [];
    const parameters = getLocalDateTime(platform.clock, count.document.postedAt);
    return requireAnswer(context, 'cashCountedSince', parameters, usualAnswer, figures);
  });
  return match?.document.hlc ?? keptAnswer;
}

/** The `movements` that the user says an opening balance of a later date already includes. */
async function askAboutOpenings(
  context: CommandContext,
  { businessDate }: PostedDocument,
  movements: readonly MoneyMovement[],
): Promise<MoneyMovement[]> {
  const openings = await Promise.all(movements.map((movement) => findLaterOpening(context.db, movement, businessDate)));
  const { document } = openings.find((opening) => opening !== null) ?? {};
  if (!document) return [];
  const parameters = { number: document.number ?? '', date: document.businessDate };
  const isIncluded = requireAnswer(context, 'openingIncludesMoney', parameters, true);
  return isIncluded ? movements.filter((_, index) => openings[index]) : [];
}

/**
 * Asks whether the money of a late document moved before an opening balance or a cash count that preceded its entry.
 * Returns the header fields that hold the answers, or null if it did not.
 */
export async function askAboutCashCounts(
  context: CommandContext,
  original: PostedDocument | undefined,
  document: PostedDocument,
): Promise<MoneyAnswers | null> {
  if (hasDocumentType(document, [...CASH_COUNT_TYPES, 'accountOpening']) || isRecurringExpense(document)) return null;
  if (original?.businessDate === document.businessDate) {
    if (original.cashCountedAt !== undefined || original.isInOpeningBalance)
      return pick(original, ['cashCountedAt', 'isInOpeningBalance']);
    if (isEqual(listMoneyChanges(original), listMoneyChanges(document))) return null;
  }
  const keptAnswer = await findKeptAnswer(context.db, original, document.businessDate);
  const isLate = await isEnteredLate(context, document);
  // A sale of today is entered as its cash moves, so the till reads nothing.
  if (!isLate && hasDocumentType(document, SALE_TYPES))
    return keptAnswer === undefined ? null : { cashCountedAt: keptAnswer };

  const movements = (await listPastChanges(context.db, document)).map(({ movement }) => movement);
  const openingMovements = isLate ? await askAboutOpenings(context, document, movements) : [];
  const cashCountedAt = await askWhichCount(context, document, {
    movements: without(movements, ...openingMovements),
    isLate,
    keptAnswer,
  });
  if (openingMovements.length === 0 && cashCountedAt === undefined) return null;
  return {
    ...(cashCountedAt !== undefined && { cashCountedAt }),
    ...(openingMovements.length > 0 && { isInOpeningBalance: true }),
  };
}
