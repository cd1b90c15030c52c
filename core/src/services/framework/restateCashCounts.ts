import { groupBy, sumBy } from 'es-toolkit';
import type { Db } from '../../database';
import { getCashDifference, type DocumentLink } from '../../domain';
import { calculateCarryingValue, reverseMovement, type MoneyMovement } from '../../domain/accounts';
import type { UserWriteContext } from './context';
import { findNextCashCount, getRestatedCount, type MoneyTime, type MoneyCount } from './moneyCounts';
import { writeDocument } from './writeDocument';

/** A change of a money account's books at an earlier `time`. */
export interface PastChange {
  movement: MoneyMovement;
  time: MoneyTime;
}

interface Adjustment {
  count: MoneyCount;
  movement: MoneyMovement;
}

/** One adjustment for each count and currency that `changes` affect. */
async function listAdjustments(db: Db, changes: readonly PastChange[]): Promise<Adjustment[]> {
  const adjustments: Adjustment[] = [];
  for (const { movement, time } of changes) {
    const count = await findNextCashCount(db, movement, time);
    if (count) adjustments.push({ count, movement: reverseMovement(movement) });
  }
  const netAdjustments: Adjustment[] = [];
  for (const group of Object.values(groupBy(adjustments, ({ count }) => count.document.id + count.currency))) {
    const amount = sumBy(group, ({ movement }) => movement.amount);
    if (!group[0] || amount === 0) continue;
    const { count, movement } = group[0];
    // Valued against the count's difference, so that a foreign difference of zero has no base value.
    const restatedCount = await getRestatedCount(db, count);
    const difference = { amount: getCashDifference(restatedCount), baseAmount: restatedCount.baseDifference };
    const marketValue = sumBy(group, (adjustment) => adjustment.movement.baseAmount);
    const baseAmount = calculateCarryingValue(difference, amount, marketValue);
    netAdjustments.push({ count, movement: { ...movement, amount, baseAmount } });
  }
  return netAdjustments;
}

/**
 * Call after `cause` has made `changes`. A count that followed a change has already set the register to what the drawer
 * held, so the change belongs in that count's difference and not in the register's present balance. A
 * `deduplicationKey` suits only a single change.
 */
export async function restateCashCounts(
  context: UserWriteContext,
  cause: DocumentLink,
  changes: readonly PastChange[],
  deduplicationKey?: string,
): Promise<void> {
  const adjustments = await listAdjustments(context.db, changes);
  const groups = groupBy(adjustments, ({ count }) => count.document.id + count.differenceAccount);
  for (const [first, ...others] of Object.values(groups)) {
    if (!first) continue;
    const { document, differenceAccount } = first.count;
    await writeDocument(context, 'cashCountAdjustment', {
      businessDate: document.businessDate,
      position: document.type === 'shiftClose' ? { ...document, shiftId: document.closedShiftId } : document,
      deduplicationKey,
      cause,
      countId: document.id,
      differenceAccount,
      movements: [first.movement, ...others.map(({ movement }) => movement)],
    });
  }
}
