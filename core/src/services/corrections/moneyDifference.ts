import { isEqual, pick } from 'es-toolkit';
import type { Db } from '../../database';
import { getDocumentTraits, getToday, type MoneyAnswer, type PostedDocument } from '../../domain';
import { reverseMovement, type MoneyMovement } from '../../domain/accounts';
import {
  findNextCashCount,
  findOpenShift,
  getMoneyTime,
  getCurrentDevice,
  getShopAccount,
  listPastChanges,
  restateCashCounts,
  writeDocument,
  type CommandContext,
  type PastChange,
} from '../framework';
import { listBalanceChanges, loadBalances } from './balanceChanges';

const MONEY_ACCOUNTS = ['cashRegister', 'bank'] as const;

/** By how much the money of a replacement, or of a void, differs from the original's. */
export interface MoneyDifference {
  /** Negative for money that the shop has to hand over, or never had. */
  changes: MoneyMovement[];
  /** False if both values of `MoneyAnswer` would book the same. */
  needsAnswer: boolean;
}

/** Returns a function that lists what has been posted to cash registers and bank accounts since this call. */
export async function trackMoneyChanges(db: Db): Promise<() => Promise<MoneyMovement[]>> {
  const balances = await loadBalances(db, MONEY_ACCOUNTS);
  return async () => {
    const changes = listBalanceChanges(balances, await loadBalances(db, MONEY_ACCOUNTS));
    return Promise.all(
      changes.map(async ({ subledgerId, currency, amount, baseAmount }) => {
        return { account: await getShopAccount(db, subledgerId), currency, amount, baseAmount };
      }),
    );
  };
}

/** True if `change` at the position of `document` is in the same day, register, shift and count as money that moves now. */
async function isInPresent(context: CommandContext, document: PostedDocument, change: MoneyMovement): Promise<boolean> {
  const { db, deviceId, platform } = context;
  if (document.businessDate !== getToday(platform.clock)) return false;
  if (change.account.type === 'bank') return true;
  return (
    change.account.id === (await getCurrentDevice(context)).cashRegisterId &&
    document.shiftId === ((await findOpenShift(db, deviceId))?.id ?? null) &&
    (await findNextCashCount(db, change, getMoneyTime(document))) === null
  );
}

async function needsMoneyAnswer(
  context: CommandContext,
  document: PostedDocument,
  changes: readonly MoneyMovement[],
): Promise<boolean> {
  if (!getDocumentTraits(document.type).voidRule?.hasCounterparty) return false;
  for (const change of changes) if (!(await isInPresent(context, document, change))) return true;
  return false;
}

/** Undoes the changes at the position of `cause`, and posts them today, with any cash in this device's register. */
async function postponeChanges(
  context: CommandContext,
  cause: PostedDocument,
  [first, ...others]: readonly MoneyMovement[],
): Promise<void> {
  if (!first) return;
  const restoration = await writeDocument(context, 'correctionPayment', {
    businessDate: cause.businessDate,
    position: cause,
    ...pick(cause, ['cashCountedAt', 'isInOpeningBalance']),
    cause,
    movements: [reverseMovement(first), ...others.map(reverseMovement)],
  });
  const cashRegister = await getShopAccount(context.db, (await getCurrentDevice(context)).cashRegisterId);
  const moveHere = (change: MoneyMovement): MoneyMovement =>
    change.account.type === 'cashRegister' ? { ...change, account: cashRegister } : change;
  await writeDocument(context, 'correctionPayment', {
    cause,
    restorationId: restoration.id,
    movements: [moveHere(first), ...others.map(moveHere)],
  });
}

/** The changes that move the cash of `original` to the time of `replacement`, if the correction has changed that time. */
export async function listMoneyTimeChanges(
  db: Db,
  original: PostedDocument,
  replacement: PostedDocument,
): Promise<PastChange[]> {
  const newTime = getMoneyTime(replacement);
  if (isEqual(getMoneyTime(original), newTime)) return [];
  return (await listPastChanges(db, original)).flatMap(({ movement, time }) => [
    { movement: reverseMovement(movement), time },
    { movement, time: newTime },
  ]);
}

/** Books `changes`, which voiding or posting `cause` has made at its position, where the money really moved. */
export async function bookMoneyDifference(
  context: CommandContext,
  cause: PostedDocument,
  changes: MoneyMovement[],
  answer: MoneyAnswer,
  timeChanges: readonly PastChange[] = [],
): Promise<MoneyDifference> {
  const needsAnswer = await needsMoneyAnswer(context, cause, changes);
  const isPostponed = needsAnswer && answer === 'settledNow';
  if (isPostponed) await postponeChanges(context, cause, changes);
  const pastChanges = isPostponed ? [] : changes.map((movement) => ({ movement, time: getMoneyTime(cause) }));
  await restateCashCounts(context, cause, [...timeChanges, ...pastChanges]);
  return { changes, needsAnswer };
}
