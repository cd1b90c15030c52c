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
} from '../../domain';
import {
  defineCommand,
  defineQuery,
  findMasterRecord,
  getFirstOpenDate,
  getMasterRecord,
  listMasterRecords,
  saveMasterRecord,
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

const templateInputSchema = expenseFieldsSchema
  .extend({ period: recurrencePeriodSchema, nextDate: dateField, endDate: allowBlank(dateField) })
  .refine(({ nextDate, endDate }) => endDate === null || endDate >= nextDate, {
    path: ['endDate'],
    error: 'recurrenceEndTooEarly',
  });
export type RecurringExpenseInput = z.input<typeof templateInputSchema>;

/** Occurrences post in the owner's name, so a template must not start earlier than its author could date an expense. */
async function checkAnchorDate(
  { db, platform, user }: ServiceContext,
  templateId: string,
  anchorDate: IsoDate,
): Promise<void> {
  const monthCount = hasPermission(user, 'documents.backdate') ? MAX_CATCH_UP_MONTHS : 0;
  const firstOpenDate = await getFirstOpenDate(db, addCalendarMonths(getToday(platform.clock), -monthCount));
  const lastDate = await findLastOccurrenceDate(db, templateId);
  const date = lastDate !== null && lastDate >= firstOpenDate ? addCalendarDays(lastDate, 1) : firstOpenDate;
  if (anchorDate < date) throw new BusinessRuleError('recurrenceTooEarly', { date }, 'nextDate');
}

/** Saves a template and posts what is already due. An edit that keeps the next date and the period keeps the anchor. */
export const saveRecurringExpense = defineCommand({
  permission: 'expenses.manage',
  inputSchema: templateInputSchema,
  async run(context, { nextDate, ...fields }) {
    const { db } = context;
    const { id, accountId, categoryId, currency, period } = fields;
    const existing = await findMasterRecord(db, 'recurringExpense', id);
    await resolveMoneyAccount(context, accountId, { includesOtherDevices: true });
    await getMarketValue(db, { currency, amount: await parseCurrencyAmount(db, fields.amount, currency) });
    if (categoryId !== null) await getMasterRecord(db, 'expenseCategory', categoryId);

    const keepsAnchor =
      existing?.period === period && (await loadRecurrenceState(context, existing)).nextDate === nextDate;
    if (!keepsAnchor) await checkAnchorDate(context, id, nextDate);
    const anchorDate = keepsAnchor ? existing.anchorDate : nextDate;
    const template = await saveMasterRecord(context, 'recurringExpense', { ...fields, anchorDate });
    await postOccurrences(context, template, ['due']);
    return template;
  },
});

/** Stops a template. What it has posted stays. */
export const deleteRecurringExpense = defineCommand({
  permission: 'expenses.manage',
  inputSchema: idSchema,
  async run(context, id) {
    const template = await getMasterRecord(context.db, 'recurringExpense', id);
    await saveMasterRecord(context, 'recurringExpense', { ...template, isDeleted: true });
  },
});

/** Soonest first. */
export const listRecurringExpenses = defineQuery({
  permission: 'expenses.manage',
  async run(context): Promise<RecurringExpenseState[]> {
    const templates = await listMasterRecords(context.db, 'recurringExpense');
    const states = await Promise.all(templates.map((template) => loadRecurrenceState(context, template)));
    return sortBy(states, [({ nextDate }) => nextDate ?? ALL_DATES.to]);
  },
});

/** Posts a template's due occurrences. `isUnattended` leaves those that would take cash from an open shift. */
export const postRecurringExpense = defineCommand({
  permission: 'expenses.manage',
  inputSchema: z.object({ id: idSchema, isUnattended: z.boolean().default(false) }),
  async run(context, { id, isUnattended }) {
    const template = await getMasterRecord(context.db, 'recurringExpense', id);
    if (template.isDeleted) throw new BusinessRuleError('recordNotFound', { id });
    await postOccurrences(context, template, isUnattended ? ['due'] : POSTABLE_STATUSES);
  },
});

/** Catches up on every template. A refused one, as after a jump of the device date, stays due for a user to post. */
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
