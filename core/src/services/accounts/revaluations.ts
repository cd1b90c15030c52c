import { sql } from 'kysely';
import { z } from 'zod';
import { loadBalancesOnDate, loadDocuments, loadRevaluedBalances, type Db } from '../../database';
import { BusinessRuleError, checkAmountLimit, currencyCodeSchema, dateField, idSchema } from '../../domain';
import {
  buildRevaluationLines,
  calculateRevaluationGain,
  type Revaluation,
  type RevaluationDecimals,
  type RevaluationLine,
} from '../../domain/accounts';
import { exchangeRateField } from '../../domain/currencies';
import { findLastKeyedDocument } from '../documents';
import {
  definePostingCommand,
  defineQuery,
  findOriginal,
  getBaseCurrency,
  getLockedThrough,
  getMasterRecord,
  getVisibleDocument,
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

async function loadDecimals(db: Db, currency: string): Promise<RevaluationDecimals> {
  const foreignCurrency = await getMasterRecord(db, 'currency', currency);
  return { foreign: foreignCurrency.decimals, base: (await getBaseCurrency(db)).decimals };
}

async function loadNewLines(
  db: Db,
  { currency, businessDate, exchangeRate }: z.output<typeof revaluationFieldsSchema>,
): Promise<RevaluationLine[]> {
  if (currency === (await getBaseCurrency(db)).id) return [];
  const balances = await loadBalancesOnDate(db, currency, businessDate);
  const lines = buildRevaluationLines(balances, exchangeRate, await loadDecimals(db, currency));
  for (const { marketValue } of lines) checkAmountLimit(marketValue, 'exchangeRate.base');
  return lines;
}

/** The lines of an effective revaluation, from the present balances of its date. */
async function loadPresentLines(db: Db, { id, currency, exchangeRate }: Revaluation): Promise<RevaluationLine[]> {
  return buildRevaluationLines(await loadRevaluedBalances(db, id), exchangeRate, await loadDecimals(db, currency));
}

export const previewRevaluation = defineQuery({
  permission: 'accounts.manage',
  run: ({ db }, fields: z.input<typeof revaluationFieldsSchema>) =>
    loadNewLines(db, parseInput(revaluationFieldsSchema, fields)),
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
    const lines = await loadNewLines(context.db, input);
    // The update of an outdated revaluation can find that no gain is left.
    if (calculateRevaluationGain(lines) === 0 && !findOriginal(context, ['revaluation']))
      throw new BusinessRuleError('nothingToRevalue');
    const decimals = await loadDecimals(context.db, input.currency);
    return postDocument(context, 'revaluation', { ...input, deduplicationKey, lines, decimals });
  },
});

/** The lines whose gain is in the books, or was until the void. */
export const getRevaluationLines = defineQuery({
  permission: 'anyUser',
  async run(context, documentId: string): Promise<RevaluationLine[]> {
    const { document, status } = await getVisibleDocument(context, documentId, ['revaluation']);
    return status === 'effective' && document.decimals ? loadPresentLines(context.db, document) : document.lines;
  },
});

export interface OutdatedRevaluation {
  revaluation: Revaluation;
  bookedGain: number;
  presentGain: number;
}

/**
 * The revaluations of schema version 2 in open periods whose balances have changed since. Their gain is fixed, so the
 * repair is to correct them without a change.
 */
export const listOutdatedRevaluations = defineQuery({
  permission: 'accounts.manage',
  async run({ db }): Promise<OutdatedRevaluation[]> {
    const query = db
      .selectFrom('documents')
      .where('type', '=', sql.lit('revaluation'))
      .where('businessDate', '>', (await getLockedThrough(db)) ?? '')
      .where('status', '=', sql.lit('effective'))
      .orderBy('businessDate');
    const outdated: OutdatedRevaluation[] = [];
    for (const revaluation of await loadDocuments(query, ['revaluation'])) {
      if (revaluation.decimals) continue;
      const bookedGain = calculateRevaluationGain(revaluation.lines);
      const presentGain = calculateRevaluationGain(await loadPresentLines(db, revaluation));
      if (presentGain !== bookedGain) outdated.push({ revaluation, bookedGain, presentGain });
    }
    return outdated;
  },
});
