import { isEqual } from 'es-toolkit';
import type { Db } from '../../database';
import {
  getCashDifference,
  getFirstVersionId,
  getLocalDateTime,
  hasDocumentType,
  hasPermission,
  isRecurringExpense,
  SALE_TYPES,
  type DocumentHeader,
  type MoveTime,
  type PostedDocument,
} from '../../domain';
import { shopAccountSchema, type MoneyMovement } from '../../domain/accounts';
import { requireAnswer } from './authorization';
import { listMoneyChanges } from './confirmMoneyMovements';
import type { CommandContext } from './context';
import { getDocument } from './documents';
import { getMasterRecord } from './masterData';
import { buildAmountFigure } from './refusalFigures';
import { CASH_COUNT_TYPES, findRegisterCount, getRestatedCount, isCountOf, type RegisterCount } from './registerCounts';
import type { PastChange } from './restateCashCounts';

/** When the cash of `document` moved, in the order of cash counts. */
export function getCashTime({ businessDate, hlc, cashCountedAt }: DocumentHeader): MoveTime {
  return { businessDate, hlc: cashCountedAt === undefined ? hlc : cashCountedAt - 1 };
}

/** What `document` adds to cash registers, and when. */
export async function listCashChanges(db: Db, document: PostedDocument): Promise<PastChange[]> {
  const changes: PastChange[] = [];
  for (const { account: type, subledgerId, currency, amount, baseAmount } of listMoneyChanges(document)) {
    if (type !== 'cashRegister') continue;
    const account = shopAccountSchema.parse(await getMasterRecord(db, 'moneyAccount', subledgerId));
    changes.push({ movement: { account, currency, amount, baseAmount }, time: getCashTime(document) });
  }
  return changes;
}

async function isBackdated(context: CommandContext, document: PostedDocument): Promise<boolean> {
  const firstVersion = document.replaces && (await getDocument(context.db, getFirstVersionId(document))).document;
  return document.businessDate < getLocalDateTime(context.platform.clock, (firstVersion ?? document).postedAt).date;
}

/**
 * The answer to suggest, or null if `count` gives no reason to ask. `isLikely` marks a count that can well have followed
 * the cash. Any other must have an unexplained difference that is large enough to hold it.
 */
function findUsualAnswer(
  document: PostedDocument,
  { count, movement, difference }: { count: RegisterCount; movement: MoneyMovement; difference: number },
  isLikely: boolean,
): boolean | null {
  if (isLikely && count.document.businessDate > document.businessDate) return true;
  if (count.differenceAccount !== 'cashOverAndShort') return null;
  const isSameDirection = Math.sign(difference) === Math.sign(movement.amount);
  if (isLikely) return isSameDirection;
  return isSameDirection && Math.abs(difference) >= Math.abs(movement.amount) ? difference === movement.amount : null;
}

/**
 * Asks whether the cash of a late document moved before a count that preceded its entry, and returns the document's
 * `cashCountedAt`. A count that matched the books cannot have seen that cash, so it is not asked about.
 */
export async function askAboutCashCounts(
  context: CommandContext,
  original: PostedDocument | undefined,
  document: PostedDocument,
): Promise<number | undefined> {
  const { db, platform } = context;
  if (hasDocumentType(document, CASH_COUNT_TYPES) || isRecurringExpense(document)) return undefined;
  if (original?.businessDate === document.businessDate) {
    const isSameMoney = isEqual(listMoneyChanges(original), listMoneyChanges(document));
    if (isSameMoney || original.cashCountedAt !== undefined) return original.cashCountedAt;
  }
  let isLikely = await isBackdated(context, document);
  // A sale of today is entered as its cash moves, so the till reads nothing.
  if (!isLikely && hasDocumentType(document, SALE_TYPES)) return undefined;
  const movements = (await listCashChanges(db, document)).map(({ movement }) => movement);
  if (movements.length === 0) return undefined;

  const match = await findRegisterCount(db, { businessDate: document.businessDate, hlc: 0 }, async (count) => {
    const movement = movements.find((other) => isCountOf(count, other));
    if (!movement || count.document.hlc >= document.hlc) return false;
    const difference = getCashDifference(await getRestatedCount(db, count));
    if (difference === 0 && getCashDifference(count) === 0) return false;
    const usualAnswer = findUsualAnswer(document, { count, movement, difference }, isLikely);
    if (usualAnswer === null) return false;
    if (count.document.businessDate > document.businessDate) isLikely = false;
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
  return match?.document.hlc;
}
