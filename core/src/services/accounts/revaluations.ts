import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import {
  BusinessRuleError,
  checkAmountLimit,
  convertAmount,
  currencyCodeSchema,
  dateField,
  idSchema,
  type LedgerAccount,
} from '../../domain';
import { calculateRevaluationGain, REVALUED_ACCOUNTS, type RevaluationLine } from '../../domain/accounts';
import { exchangeRateField } from '../../domain/currencies';
import { findLastKeyedDocument } from '../documents';
import {
  definePostingCommand,
  defineQuery,
  getBaseCurrency,
  getMasterRecord,
  parseInput,
  postDocument,
} from '../framework';

export const revaluationFieldsSchema = z.object({
  currency: currencyCodeSchema,
  businessDate: dateField,
  exchangeRate: exchangeRateField,
});
const revaluationInputSchema = revaluationFieldsSchema.extend({ id: idSchema });
export type RevaluationInput = z.input<typeof revaluationInputSchema>;

/** Each balance is the current one less the lines dated after `businessDate`, so no older journal line is read. */
async function buildRevaluationLines(
  db: Db,
  fields: z.output<typeof revaluationFieldsSchema>,
): Promise<RevaluationLine[]> {
  const currency = { ...(await getMasterRecord(db, 'currency', fields.currency)), exchangeRate: fields.exchangeRate };
  const baseCurrency = await getBaseCurrency(db);
  if (currency.id === baseCurrency.id) return [];
  const currentBalances = db
    .selectFrom('account_balances')
    .select(['account', 'amount', 'baseAmount'])
    .where('currency', '=', currency.id)
    .where('account', 'in', REVALUED_ACCOUNTS);
  const laterReversals = db
    .selectFrom('journal_lines')
    .select((builder) => ['account', builder.neg('amount').as('amount'), builder.neg('baseAmount').as('baseAmount')])
    .where('currency', '=', currency.id)
    // The unary plus rules out `journal_lines_by_account`, through which SQLite would read the lines of all dates.
    .where(sql<LedgerAccount>`+account`, 'in', REVALUED_ACCOUNTS)
    .where('businessDate', '>', fields.businessDate);
  const totals = await db
    .selectFrom(currentBalances.unionAll(laterReversals).as('change'))
    .select(({ fn }) => [
      'account',
      fn.sum<number>('amount').as('amount'),
      fn.sum<number>('baseAmount').as('carryingValue'),
    ])
    .groupBy('account')
    .execute();
  return REVALUED_ACCOUNTS.flatMap((account) => {
    const { amount = 0, carryingValue = 0 } = totals.find((total) => total.account === account) ?? {};
    if (amount === 0 && carryingValue === 0) return [];
    const marketValue = checkAmountLimit(convertAmount(amount, currency, baseCurrency), 'exchangeRate.base');
    return { account, amount, carryingValue, marketValue };
  });
}

export const previewRevaluation = defineQuery({
  permission: 'accounts.manage',
  run: ({ db }, fields: z.input<typeof revaluationFieldsSchema>) =>
    buildRevaluationLines(db, parseInput(revaluationFieldsSchema, fields)),
});

/** Revalues one currency's balances at the end of a date. The entry reverses itself on the next day. */
export const postRevaluation = definePostingCommand({
  documentType: 'revaluation',
  permission: 'accounts.manage',
  inputSchema: revaluationInputSchema,
  async run(context, input) {
    const deduplicationKey = `revaluation:${input.currency}:${input.businessDate}`;
    const existing = await findLastKeyedDocument(context.db, 'revaluation', deduplicationKey);
    if (existing) throw new BusinessRuleError('revaluationExists', { number: existing.number ?? '' }, 'businessDate');
    const lines = await buildRevaluationLines(context.db, input);
    if (calculateRevaluationGain(lines) === 0) throw new BusinessRuleError('nothingToRevalue');
    return postDocument(context, 'revaluation', { ...input, deduplicationKey, lines });
  },
});
