import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import {
  addCalendarDays,
  addCalendarMonths,
  ALL_DATES,
  allowBlank,
  BusinessRuleError,
  dateField,
  getToday,
  hasPermission,
  idSchema,
  recurrencePeriodSchema,
  type IsoDate,
  type RecurringExpense,
} from '../../domain';
import { countDueOccurrences } from '../../domain/expenses';
import {
  confirmAccountCurrency,
  defineCommand,
  defineQuery,
  findMasterRecord,
  getCurrentDevice,
  getFirstOpenDate,
  getMasterRecord,
  listMasterRecords,
  requireConfirmation,
  saveMasterRecord,
  type CommandContext,
  type ServiceContext,
  type Session,
} from '../framework';
import { getMarketValue, parseCurrencyAmount, resolveMoneyAccount } from '../money';
import {
  findLastOccurrenceDate,
  loadRecurrenceState,
  POSTABLE_STATUSES,
  postOccurrences,
  type RecurringExpenseState,
} from './occurrences';
import { expenseFieldsSchema } from './postExpense';

const MAX_CATCH_UP_MONTHS = 12;

const templateInputSchema = expenseFieldsSchema.extend({
  period: recurrencePeriodSchema,
  nextDate: dateField,
  endDate: allowBlank(dateField),
});
export type RecurringExpenseInput = z.input<typeof templateInputSchema>;

/**
 * Refuses an `anchorDate` on which the user could not date an expense, or that repeats a posted occurrence. The
 * background job posts as the owner, so `postDocument` would not apply this user's back-dating limit.
 */
async function checkAnchorDate(context: ServiceContext, templateId: string, anchorDate: IsoDate): Promise<void> {
  const { db, platform, user } = context;
  const monthCount = hasPermission(user, 'documents.backdate') ? MAX_CATCH_UP_MONTHS : 0;
  const firstOpenDate = await getFirstOpenDate(db, addCalendarMonths(getToday(platform.clock), -monthCount));
  const lastDate = await findLastOccurrenceDate(context, templateId);
  const earliestDate = lastDate !== null && lastDate >= firstOpenDate ? addCalendarDays(lastDate, 1) : firstOpenDate;
  if (anchorDate < earliestDate) throw new BusinessRuleError('recurrenceTooEarly', { date: earliestDate }, 'nextDate');
}

/** Extending an ended template also posts the occurrences since it ended, which the user may not expect. */
async function confirmResumption(
  context: CommandContext,
  template: RecurringExpense,
  nextDate: IsoDate,
): Promise<void> {
  const today = getToday(context.platform.clock);
  if (nextDate > today) return;
  await checkAnchorDate(context, template.id, nextDate);
  const paymentCount = countDueOccurrences(template, await findLastOccurrenceDate(context, template.id), today);
  requireConfirmation(context, 'recurrenceResumed', { paymentCount, date: nextDate });
}

/**
 * Saves a template and posts its due occurrences. `anchorDate` changes only with `nextDate` or `period`, so a template
 * for the 31st stays on the 31st when it is edited in a shorter month or after it ended.
 */
export const saveRecurringExpense = defineCommand({
  permission: 'expenses.manage',
  inputSchema: templateInputSchema,
  async loadCurrentInput(context, { id }) {
    const template = await findMasterRecord(context.db, 'recurringExpense', id);
    return template && { ...template, nextDate: (await loadRecurrenceState(context, template)).nextCycleDate };
  },
  dependentFields: { currency: ['amount'], period: ['nextDate'] },
  async run(context, { nextDate, ...fields }) {
    const { db } = context;
    const { id, accountId, categoryId, currency, period, endDate } = fields;
    const existing = await findMasterRecord(db, 'recurringExpense', id);
    const previous = existing && (await loadRecurrenceState(context, existing));
    // These three calls only validate: each refuses a value with which no occurrence could be posted.
    const account = await resolveMoneyAccount(context, accountId, { includesOtherDevices: true });
    await getMarketValue(db, { currency, amount: await parseCurrencyAmount(db, fields.amount, currency) });
    if (categoryId !== null) await getMasterRecord(db, 'expenseCategory', categoryId);

    const isCycleUnchanged = existing?.period === period && previous?.nextCycleDate === nextDate;
    const isEnded = endDate !== null && endDate < nextDate;
    if (isEnded && !isCycleUnchanged) throw new BusinessRuleError('recurrenceEndTooEarly', {}, 'endDate');
    if (!isCycleUnchanged) await checkAnchorDate(context, id, nextDate);
    if (existing?.accountId !== accountId || existing.currency !== currency)
      await confirmAccountCurrency(context, account, currency);

    const anchorDate = isCycleUnchanged ? existing.anchorDate : nextDate;
    const branchId = existing ? existing.branchId : (await getCurrentDevice(context)).warehouseId;
    const template = await saveMasterRecord(context, 'recurringExpense', { ...fields, anchorDate, branchId });
    if (isCycleUnchanged && previous.status === 'ended' && !isEnded)
      await confirmResumption(context, template, nextDate);
    await postOccurrences(context, template, ['due']);
    return template;
  },
});

/** Ends a template's schedule. Its posted expenses stay effective. */
export const deleteRecurringExpense = defineCommand({
  permission: 'expenses.manage',
  inputSchema: idSchema,
  async run(context, id) {
    const template = await getMasterRecord(context.db, 'recurringExpense', id);
    await saveMasterRecord(context, 'recurringExpense', { ...template, isDeleted: true });
  },
});

/** By `nextDate`, with ended templates last. */
export const listRecurringExpenses = defineQuery({
  permission: 'expenses.manage',
  async run(context): Promise<RecurringExpenseState[]> {
    const templates = await listMasterRecords(context.db, 'recurringExpense');
    const states = await Promise.all(templates.map((template) => loadRecurrenceState(context, template)));
    return sortBy(states, [({ nextDate }) => nextDate ?? ALL_DATES.to]);
  },
});

/** Posts a template's due occurrences. `isUnattended` skips those that would take cash from an open shift. */
export const postRecurringExpense = defineCommand({
  permission: 'expenses.manage',
  inputSchema: z.object({ id: idSchema, isUnattended: z.boolean().default(false) }),
  async run(context, { id, isUnattended }) {
    const template = await getMasterRecord(context.db, 'recurringExpense', id);
    if (template.isDeleted) throw new BusinessRuleError('recordNotFound', { id });
    await postOccurrences(context, template, isUnattended ? ['due'] : POSTABLE_STATUSES);
  },
});

/**
 * Posts every `due` template. One that is refused, as after a jump of the device date, stays due for a user to post.
 */
export async function postDueRecurringExpenses(session: Session): Promise<void> {
  for (const { template, status } of await listRecurringExpenses(session)) {
    if (status !== 'due') continue;
    try {
      await postRecurringExpense(session, { id: template.id, isUnattended: true });
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) throw error;
    }
  }
}
