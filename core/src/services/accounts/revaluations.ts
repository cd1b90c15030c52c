import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import { toSqlList, type Db } from '../../database';
import {
  BusinessRuleError,
  checkAmountLimit,
  convertAmount,
  currencyCodeSchema,
  dateField,
  idSchema,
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

/** Works back from the current balances, so it reads no journal line through `businessDate`. */
async function buildRevaluationLines(
  db: Db,
  fields: z.output<typeof revaluationFieldsSchema>,
): Promise<RevaluationLine[]> {
  const currency = { ...(await getMasterRecord(db, 'currency', fields.currency)), exchangeRate: fields.exchangeRate };
  const baseCurrency = await getBaseCurrency(db);
  if (currency.id === baseCurrency.id) return [];
  // The unary plus keeps SQLite on the primary key, which starts with the date.
  const { rows } = await sql<Omit<RevaluationLine, 'marketValue'>>`
    SELECT account, sum(amount) AS amount, sum(baseAmount) AS carryingValue FROM (
      SELECT account, amount, baseAmount FROM account_balances
      WHERE currency = ${currency.id} AND account IN ${toSqlList(REVALUED_ACCOUNTS)}
      UNION ALL SELECT account, -amount, -baseAmount FROM journal_lines
      WHERE currency = ${currency.id} AND +account IN ${toSqlList(REVALUED_ACCOUNTS)}
        AND businessDate > ${fields.businessDate}
    ) GROUP BY account HAVING sum(amount) <> 0 OR sum(baseAmount) <> 0`.execute(db);
  return sortBy(rows, [({ account }) => REVALUED_ACCOUNTS.indexOf(account)]).map((row) => ({
    ...row,
    marketValue: checkAmountLimit(convertAmount(row.amount, currency, baseCurrency), 'exchangeRate.base'),
  }));
}

export const previewRevaluation = defineQuery({
  permission: 'accounts.manage',
  run: ({ db }, fields: z.input<typeof revaluationFieldsSchema>) =>
    buildRevaluationLines(db, parseInput(revaluationFieldsSchema, fields)),
});

/** Restates one currency's balances at the end of a date. The entry reverses itself on the next day. */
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
