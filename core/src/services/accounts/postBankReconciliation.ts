import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  allowBlank,
  BusinessRuleError,
  dateField,
  decimalField,
  formatAmount,
  getToday,
  idSchema,
  negate,
  noteField,
  parseAmount,
  type MoneyAccount,
} from '../../domain';
import { shopAccountSchema } from '../../domain/accounts';
import { buildNextSeriesKey } from '../documents';
import { buildEntryFields } from '../expenses';
import {
  definePostingCommand,
  getFirstOpenDate,
  getMasterRecord,
  postDocument,
  removeLocalValue,
  requireConfirmation,
  type CommandContext,
} from '../framework';
import { resolveMoneyAccount } from '../money';
import { bookKeySchema, getDraftId, listSelectedEntries, type SelectedEntry } from './reconciliationDraft';
import { getReconciliationKeyPrefix, loadReconciliationStart } from './reconciliationQueries';

const reconciliationInputSchema = bookKeySchema.extend({
  id: idSchema,
  statementDate: dateField,
  statementBalance: decimalField,
  isOverdrawn: z.boolean().default(false),
  adjustmentCategoryId: allowBlank(idSchema),
  adjustmentNote: noteField,
});

/**
 * The adjustment's `deduplicationKey`. Two devices that reconcile the same statement build the same key. It includes
 * the number of earlier reconciliations with `reconciliationKey`, so a repeat after a void gets a new one.
 */
async function buildAdjustmentKey({ db }: CommandContext, reconciliationKey: string): Promise<string> {
  const earlierReconciliations = await db
    .selectFrom('documents')
    .select('id')
    .where('deduplicationKey', '=', reconciliationKey)
    .execute();
  return `adjustment:${reconciliationKey}:${earlierReconciliations.length}`;
}

/** Posts a negative `difference` as an expense, and a positive one as other income. */
async function postAdjustment(
  context: CommandContext,
  input: z.output<typeof reconciliationInputSchema>,
  { account, difference, reconciliationKey }: { account: MoneyAccount; difference: number; reconciliationKey: string },
): Promise<SelectedEntry> {
  const type = difference < 0 ? 'expense' : 'otherIncome';
  const businessDate = await getFirstOpenDate(context.db, input.statementDate);
  const fields = await buildEntryFields(context, type, {
    account,
    businessDate,
    categoryId: input.adjustmentCategoryId,
    currency: input.currency,
    total: Math.abs(difference),
    vatRate: '0',
    note: input.adjustmentNote,
  });
  const deduplicationKey = await buildAdjustmentKey(context, reconciliationKey);
  const { id, number } = await postDocument(context, type, { ...fields, businessDate, deduplicationKey });
  return { businessDate, documentId: id, number, amount: difference };
}

/** Clears the draft's entries. A difference from the statement needs confirmation, and becomes an adjustment entry. */
export const postBankReconciliation = definePostingCommand({
  documentType: 'bankReconciliation',
  permission: 'accounts.manage',
  inputSchema: reconciliationInputSchema,
  async run(context, input) {
    const { db, platform } = context;
    const { id, statementDate } = input;
    const account = await resolveMoneyAccount(context, input.accountId, { types: ['bank'] });
    const currency = await getMasterRecord(db, 'currency', input.currency);
    const { previous, openingBalance } = await loadReconciliationStart(db, input);
    if (statementDate > getToday(platform.clock)) throw new BusinessRuleError('futureDate', {}, 'statementDate');
    if (previous && statementDate < previous.statementDate)
      throw new BusinessRuleError('statementDateTooEarly', { date: previous.statementDate }, 'statementDate');

    const enteredBalance = parseAmount(input.statementBalance, currency, 'statementBalance');
    const statementBalance = input.isOverdrawn ? negate(enteredBalance) : enteredBalance;
    const entries = await listSelectedEntries(db, input);
    const difference = statementBalance - openingBalance - sumBy(entries, ({ amount }) => amount);
    const reconciliationKey = buildNextSeriesKey(getReconciliationKeyPrefix(input), previous);
    let adjustment: SelectedEntry | undefined;
    if (difference !== 0) {
      requireConfirmation(context, difference < 0 ? 'statementShortfall' : 'statementSurplus', {
        amount: formatAmount(Math.abs(difference), currency),
      });
      adjustment = await postAdjustment(context, input, { account, difference, reconciliationKey });
      entries.push(adjustment);
    }

    await removeLocalValue(context, getDraftId(input));
    return postDocument(context, 'bankReconciliation', {
      id,
      deduplicationKey: reconciliationKey,
      account: shopAccountSchema.parse(account),
      currency: currency.id,
      previousId: previous?.id ?? null,
      statementDate,
      openingBalance,
      statementBalance,
      entries,
      adjustmentId: adjustment?.documentId ?? null,
    });
  },
});
