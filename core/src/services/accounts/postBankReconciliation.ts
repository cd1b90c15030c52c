import { pick, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { listLatestVersionIds } from '../../database';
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
import type { ExpenseEntry } from '../../domain/expenses';
import { buildNextSeriesKey } from '../documents';
import { buildEntryFields } from '../expenses';
import {
  buildAmountFigure,
  definePostingCommand,
  findDocument,
  findOriginal,
  getFirstOpenDate,
  getMasterRecord,
  postDocument,
  removeLocalValue,
  requireConfirmation,
  type CommandContext,
} from '../framework';
import { resolveMoneyAccount } from '../money';
import { draftKeySchema, getDraftId, listSelectedEntries, type SelectedEntry } from './reconciliationDraft';
import { getReconciliationKeyPrefix, loadReconciliationStart } from './reconciliationQueries';

export const ADJUSTMENT_KEY_PREFIX = 'adjustment:';

const reconciliationInputSchema = draftKeySchema.extend({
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
  return `${ADJUSTMENT_KEY_PREFIX}${reconciliationKey}:${earlierReconciliations.length}`;
}

/** The adjustment of the reconciliation that is being corrected, which the correction has voided. */
async function findOriginalAdjustment(context: CommandContext): Promise<ExpenseEntry | null> {
  const adjustmentId = findOriginal(context, ['bankReconciliation'])?.adjustmentId;
  if (!adjustmentId) return null;
  const [latestId = adjustmentId] = await listLatestVersionIds(context.db, [adjustmentId]);
  return (await findDocument(context.db, latestId, ['expense', 'otherIncome']))?.document ?? null;
}

/** Posts a negative `difference` as an expense, and a positive one as other income. */
async function postAdjustment(
  context: CommandContext,
  input: z.output<typeof reconciliationInputSchema>,
  { account, difference, reconciliationKey }: { account: MoneyAccount; difference: number; reconciliationKey: string },
): Promise<SelectedEntry> {
  const type = difference < 0 ? 'expense' : 'otherIncome';
  const original = await findOriginalAdjustment(context);
  const kept = original?.type === type ? original : null;
  const isSameStatement = findOriginal(context, ['bankReconciliation'])?.statementDate === input.statementDate;
  const businessDate = await getFirstOpenDate(
    context.db,
    kept && isSameStatement ? kept.businessDate : input.statementDate,
  );
  const fields = await buildEntryFields(context, type, {
    account,
    businessDate,
    categoryId: input.adjustmentCategoryId ?? kept?.category?.id ?? null,
    currency: input.currency,
    total: Math.abs(difference),
    vatRate: '0',
    note: input.adjustmentNote,
    ...(kept && pick(kept, ['vatRate', 'note', 'exchangeRate', 'externalNumber'])),
  });
  const { id, number } = await postDocument(context, type, {
    ...fields,
    movement: kept?.movement.amount === difference ? kept.movement : fields.movement,
    businessDate,
    deduplicationKey: await buildAdjustmentKey(context, reconciliationKey),
    position: original ?? undefined,
  });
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
      if ((await findOriginalAdjustment(context))?.movement.amount !== difference) {
        const parameters = { amount: formatAmount(Math.abs(difference), currency) };
        const balances = { name: account.name, before: statementBalance - difference, value: statementBalance };
        const figures = [buildAmountFigure('balance', currency, balances)];
        requireConfirmation(context, difference < 0 ? 'statementShortfall' : 'statementSurplus', parameters, figures);
      }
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
