import { sortBy } from 'es-toolkit';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Db, Tables } from '../../../database';
import {
  compareMoveTimes,
  listBranchPeriods,
  WHOLE_HISTORY,
  type BranchPeriod,
  type MoneyAccountType,
  type MoveTime,
} from '../../../domain';
import { listMasterRecords } from '../../framework';
import type { ReportContext } from '../reportDefinition';
import { buildDateFilter } from '../reportRows';

/** One currency of a cash register or bank account. */
export interface MoneyBook {
  id: string;
  accountId: string;
  accountType: MoneyAccountType;
  accountName: string;
  currency: string;
  /** Set if the register joined the report's branch at this time of the period. */
  arrivalTime?: MoveTime;
  /** Set if it left that branch at this time of the period. */
  departureTime?: MoveTime;
}

export type BookTotals = Record<'openingBalance' | 'received' | 'paid' | 'movedWithDevice' | 'balance', number>;

/** The parts of the period in which an account was in the report's branch. One without a device is the main branch's. */
function listAccountPeriods({ branch, range }: ReportContext, accountId: string): BranchPeriod[] {
  if (!branch) return [WHOLE_HISTORY];
  const device = branch.devices.find(({ cashRegisterId }) => cashRegisterId === accountId);
  return (device ? listBranchPeriods(device) : [WHOLE_HISTORY]).filter(
    ({ branchId, start, end }) =>
      branchId === branch.id && start.businessDate <= range.to && end.businessDate >= range.from,
  );
}

/**
 * Every pair of a shop account and a currency, even without entries, or only `context.book`. Excludes the owner box.
 */
export async function listBooks(context: ReportContext): Promise<MoneyBook[]> {
  const { db, t, settings, book, range } = context;
  const accounts = await listMasterRecords(db, 'moneyAccount', { includeDeleted: true });
  const currencies = await listMasterRecords(db, 'currency', { includeDeleted: true });
  const shopAccounts = accounts.filter(({ type }) => type !== 'ownerBox');
  return sortBy(shopAccounts, [({ type }) => type !== 'cashRegister'])
    .flatMap(({ id, type, name }) =>
      sortBy(currencies, [(currency) => currency.id !== settings.baseCurrency]).flatMap((currency) =>
        listAccountPeriods(context, id).map(({ start, end }, index) => ({
          id: index === 0 ? `${id}:${currency.id}` : `${id}:${currency.id}:${index}`,
          accountId: id,
          accountType: type,
          accountName: type === 'cashRegister' ? t('cashRegister', { deviceCode: name }) : name,
          currency: currency.id,
          arrivalTime: start.businessDate >= range.from ? start : undefined,
          departureTime: compareMoveTimes(end, WHOLE_HISTORY.end) < 0 && end.businessDate <= range.to ? end : undefined,
        })),
      ),
    )
    .filter(({ accountId, currency }) => !book || (accountId === book.accountId && currency === book.currency));
}

/** A condition on `journal_lines` or `daily_money_totals`. */
function buildAccountFilter({ accountType, accountId, currency }: MoneyBook): Expression<SqlBool> {
  return expressionBuilder<Tables, 'journal_lines'>().and({ account: accountType, subledgerId: accountId, currency });
}

/** A condition on `journal_lines`. */
export function buildBookFilter(book: MoneyBook): Expression<SqlBool> {
  const { arrivalTime: start, departureTime: end } = book;
  const conditions = [buildAccountFilter(book)];
  if (start) conditions.push(sql<SqlBool>`(businessDate, hlc) >= (${start.businessDate}, ${start.hlc})`);
  if (end) conditions.push(sql<SqlBool>`(businessDate, hlc) < (${end.businessDate}, ${end.hlc})`);
  return expressionBuilder<Tables, 'journal_lines'>().and(conditions);
}

function selectPeriodLines({ db, range }: ReportContext, book: MoneyBook) {
  return db
    .selectFrom('journal_lines')
    .where(buildBookFilter(book))
    .where(buildDateFilter(range))
    .where('amount', '<>', 0);
}

const TOTAL_AMOUNT = sql<number>`coalesce(sum(amount), 0)`;

/** The net change of the book on the day of `time`, before it. */
async function getChangeBefore(db: Db, book: MoneyBook, time: MoveTime): Promise<number> {
  const { amount } = await db
    .selectFrom('journal_lines')
    .select(TOTAL_AMOUNT.as('amount'))
    .where(buildAccountFilter(book))
    .where('businessDate', '=', time.businessDate)
    .where('hlc', '<', time.hlc)
    .executeTakeFirstOrThrow();
  return amount;
}

/** The balance before the book's first entry. Null if it is zero and the book has no entry in the period. */
export async function findStartBalance(context: ReportContext, book: MoneyBook): Promise<number | null> {
  const { db, range } = context;
  const { arrivalTime } = book;
  const { amount, hasEntries } = await db
    .selectFrom('daily_money_totals')
    .select((builder) => [
      TOTAL_AMOUNT.as('amount'),
      builder.exists(selectPeriodLines(context, book).select('amount')).as('hasEntries'),
    ])
    .where(buildAccountFilter(book))
    .where('businessDate', '<', arrivalTime?.businessDate ?? range.from)
    .executeTakeFirstOrThrow();
  const startBalance = amount + (arrivalTime ? await getChangeBefore(db, book, arrivalTime) : 0);
  return startBalance !== 0 || hasEntries ? startBalance : null;
}

export async function findBookTotals(context: ReportContext, book: MoneyBook): Promise<BookTotals | null> {
  const startBalance = await findStartBalance(context, book);
  if (startBalance === null) return null;
  const { received, paid } = await selectPeriodLines(context, book)
    .select([
      sql<number>`coalesce(sum(max(amount, 0)), 0)`.as('received'),
      sql<number>`coalesce(sum(max(-amount, 0)), 0)`.as('paid'),
    ])
    .executeTakeFirstOrThrow();
  const openingBalance = book.arrivalTime ? 0 : startBalance;
  const balance = book.departureTime ? 0 : startBalance + received - paid;
  return { openingBalance, received, paid, movedWithDevice: balance - (openingBalance + received - paid), balance };
}
