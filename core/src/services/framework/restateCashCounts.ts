import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { loadDocuments, type Db } from '../../database';
import type { DocumentLink, DocumentOf, MoveTime } from '../../domain';
import { reverseMovement, type MoneyMovement } from '../../domain/accounts';
import type { CommandContext } from './context';
import { buildCursorFilter, PAGE_LIMIT, PAGE_SIZE, type Cursor } from './pagination';
import { writeDocument } from './postDocument';

const COUNT_TYPES = ['shiftOpen', 'shiftClose', 'cashReconciliation'] as const;

type CountDocument = DocumentOf<(typeof COUNT_TYPES)[number]>;
type DifferenceAccount = DocumentOf<'cashCountAdjustment'>['differenceAccount'];

/** A count of one currency in a cash register. */
export interface CashCountMatch {
  count: CountDocument;
  differenceAccount: DifferenceAccount;
}

/** The account of the difference that `count` found in the register and currency of `movement`, if it counted them. */
function findDifferenceAccount(
  count: CountDocument,
  { account, currency }: MoneyMovement,
): DifferenceAccount | undefined {
  if (count.type === 'cashReconciliation') {
    const isCounted = count.movement.account.id === account.id && count.movement.currency === currency;
    return isCounted ? 'cashOverAndShort' : undefined;
  }
  if (count.cashRegisterId !== account.id) return undefined;
  if (count.type === 'shiftOpen') return count.counts.find((entry) => entry.currency === currency)?.differenceAccount;
  return count.counts.some((entry) => entry.currency === currency) ? 'cashOverAndShort' : undefined;
}

/** The first count of the register and currency of `movement` that has a later `hlc` than `time`, and no earlier date. */
export async function findNextCashCount(
  db: Db,
  movement: MoneyMovement,
  time: MoveTime,
): Promise<CashCountMatch | null> {
  if (movement.account.type !== 'cashRegister') return null;
  let cursor: Cursor | null = null;
  do {
    const query = db
      .selectFrom('documents')
      .where('type', 'in', COUNT_TYPES)
      .where('status', '=', sql.lit('effective'))
      .where('businessDate', '>=', time.businessDate)
      .where('hlc', '>', time.hlc)
      .where(buildCursorFilter(['businessDate', 'hlc', 'id'], '>', cursor))
      .orderBy(sql`businessDate, hlc, id`)
      .limit(PAGE_LIMIT);
    const counts: CountDocument[] = await loadDocuments(query, COUNT_TYPES);
    for (const count of counts) {
      const differenceAccount = findDifferenceAccount(count, movement);
      if (differenceAccount) return { count, differenceAccount };
    }
    const lastCount = counts[PAGE_SIZE - 1];
    cursor = lastCount ? [lastCount.businessDate, lastCount.hlc, lastCount.id] : null;
  } while (cursor);
  return null;
}

/**
 * Call after `cause` has changed the books by `changes` at `time`. A count that followed has already set the register to
 * what the drawer held, so the change belongs in that count's difference and not in the register's present balance.
 */
export async function restateCashCounts(
  context: CommandContext,
  { cause, changes, time }: { cause: DocumentLink; changes: readonly MoneyMovement[]; time: MoveTime },
): Promise<void> {
  const matches: (CashCountMatch & { change: MoneyMovement })[] = [];
  for (const change of changes) {
    const match = await findNextCashCount(context.db, change, time);
    if (match) matches.push({ ...match, change });
  }
  for (const [first, ...others] of Object.values(
    groupBy(matches, (match) => match.count.id + match.differenceAccount),
  )) {
    if (!first) continue;
    const { count, differenceAccount } = first;
    await writeDocument(context, 'cashCountAdjustment', {
      businessDate: count.businessDate,
      position: count.type === 'shiftClose' ? { ...count, shiftId: count.closedShiftId } : count,
      cause,
      countId: count.id,
      differenceAccount,
      movements: [reverseMovement(first.change), ...others.map(({ change }) => reverseMovement(change))],
    });
  }
}
