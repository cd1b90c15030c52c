import { sql } from 'kysely';
import { getPrefixEnd, loadDocuments, withIndex, type Db } from '../../database';
import { getToday, MAIN_WAREHOUSE_ID, toMinorUnits, type IsoDate, type RecurringExpense } from '../../domain';
import { MAX_CLOCK_SKEW_MS } from '../../domain/clock';
import { findNextOccurrence, getNextCycleDate } from '../../domain/expenses';
import {
  findOpenShift,
  getCurrentDevice,
  getFirstOpenDate,
  getMasterRecord,
  postDocument,
  type CommandContext,
  type ServiceContext,
} from '../framework';
import { resolveMoneyAccount } from '../money';
import { buildEntryFields } from './entryFields';

/**
 * The background job posts only a `due` template. A cash expense waits for a user while a shift is open, because it
 * changes the cash that the cashier must account for. It posts only on the register's own device, the one that knows
 * whether a shift is open.
 */
export type RecurrenceStatus = 'scheduled' | 'due' | 'dueInOpenShift' | 'dueOnOtherDevice' | 'ended';

/** The statuses in which a user can post a template on this device. */
export const POSTABLE_STATUSES: readonly RecurrenceStatus[] = ['due', 'dueInOpenShift'];

export interface RecurringExpenseState {
  template: RecurringExpense;
  /** Null once the template has ended. */
  nextDate: IsoDate | null;
  /** `nextDate`, or the date on which an ended template would continue. An edit starts with it as its `nextDate`. */
  nextCycleDate: IsoDate;
  status: RecurrenceStatus;
}

function getOccurrenceKeyPrefix(templateId: string): string {
  return `recurringExpense:${templateId}:`;
}

function selectKeyedDocuments(db: Db, keyPrefix: string) {
  return db
    .selectFrom('documents')
    .where('documents.deduplicationKey', '>=', keyPrefix)
    .where('documents.deduplicationKey', '<', getPrefixEnd(keyPrefix));
}

/**
 * Includes voided occurrences, so that none is posted again. The exception is one that a wrong clock posted early: it was
 * voided before its date, or on a date that has yet to come.
 */
export async function findLastOccurrenceDate(
  { db, platform }: ServiceContext,
  templateId: string,
): Promise<IsoDate | null> {
  const query = selectKeyedDocuments(db, getOccurrenceKeyPrefix(templateId))
    .where((builder) => {
      const earlyVoids = builder
        .selectFrom('documents as copy')
        // Fixes the join order: SQLite would otherwise read every void.
        .crossJoin(withIndex('documents', 'documents_by_reference', 'void'))
        .select('void.id')
        .whereRef('copy.deduplicationKey', '=', 'documents.deduplicationKey')
        .whereRef('void.referenceId', '=', 'copy.id')
        .where('void.type', '=', sql.lit('void'))
        .where((voids) =>
          voids.or([
            voids('void.businessDate', '<', voids.ref('copy.businessDate')),
            voids('void.postedAt', '>', platform.clock.now() + MAX_CLOCK_SKEW_MS),
          ]),
        );
      return builder.not(builder.exists(earlyVoids));
    })
    .orderBy('documents.deduplicationKey', 'desc')
    .limit(sql.lit(1));
  const [expense] = await loadDocuments(query, ['expense']);
  return expense?.occurrenceDate ?? null;
}

/** A void cancels every document with its target's key, so an occurrence that was posted early needs another one. */
async function buildOccurrenceKey(db: Db, templateId: string, occurrenceDate: IsoDate): Promise<string> {
  const key = getOccurrenceKeyPrefix(templateId) + occurrenceDate;
  const usedKeys = await selectKeyedDocuments(db, key).select('deduplicationKey').distinct().execute();
  return usedKeys.length === 0 ? key : `${key}:${usedKeys.length + 1}`;
}

async function getRecurrenceStatus(
  context: ServiceContext,
  accountId: string,
  nextDate: IsoDate | null,
): Promise<RecurrenceStatus> {
  const { db, deviceId, platform } = context;
  if (nextDate === null) return 'ended';
  if ((await getFirstOpenDate(db, nextDate)) > getToday(platform.clock)) return 'scheduled';
  if ((await getMasterRecord(db, 'moneyAccount', accountId)).type === 'bank') return 'due';
  if ((await getCurrentDevice(context)).cashRegisterId !== accountId) return 'dueOnOtherDevice';
  return (await findOpenShift(db, deviceId)) ? 'dueInOpenShift' : 'due';
}

export async function loadRecurrenceState(
  context: ServiceContext,
  template: RecurringExpense,
): Promise<RecurringExpenseState> {
  const lastDate = await findLastOccurrenceDate(context, template.id);
  const nextDate = findNextOccurrence(template, lastDate);
  const status = await getRecurrenceStatus(context, template.accountId, nextDate);
  return { template, nextDate, nextCycleDate: getNextCycleDate(template, lastDate), status };
}

/** An occurrence in a locked period posts on the first open date. */
async function postOccurrence(
  context: CommandContext,
  template: RecurringExpense,
  occurrenceDate: IsoDate,
): Promise<void> {
  const { db } = context;
  const account = await resolveMoneyAccount(context, template.accountId);
  const total = toMinorUnits(template.amount, await getMasterRecord(db, 'currency', template.currency));
  const businessDate = await getFirstOpenDate(db, occurrenceDate);
  await postDocument(context, 'expense', {
    ...(await buildEntryFields(context, 'expense', { ...template, account, total, businessDate })),
    deduplicationKey: await buildOccurrenceKey(db, template.id, occurrenceDate),
    occurrenceDate,
    // Any device can post from a bank account.
    branchId: account.type === 'bank' ? (template.branchId ?? MAIN_WAREHOUSE_ID) : undefined,
  });
}

/** Posts the template's occurrences in order for as long as its status is one of `statuses`. */
export async function postOccurrences(
  context: CommandContext,
  template: RecurringExpense,
  statuses: readonly RecurrenceStatus[],
): Promise<void> {
  let state = await loadRecurrenceState(context, template);
  while (state.nextDate !== null && statuses.includes(state.status)) {
    await postOccurrence(context, template, state.nextDate);
    state = await loadRecurrenceState(context, template);
  }
}
