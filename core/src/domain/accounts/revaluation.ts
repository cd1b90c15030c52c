import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  buildBaseCurrencyLine,
  documentHeaderSchema,
  reverseJournalLine,
  type DocumentEffects,
  type JournalLine,
} from '../ledger';
import {
  addCalendarDays,
  amountSchema,
  convertAmount,
  counterSchema,
  currencyCodeSchema,
  exchangeRateSchema,
  IDENTITY_RATE,
  negate,
  type ExchangeRate,
} from '../values';

export const REVALUED_ACCOUNTS = [
  'cashRegister',
  'bank',
  'chequesReceivable',
  'receivable',
  'payable',
  'chequesPayable',
] as const;

/** A ledger account's balance in one foreign currency. Debits are positive. */
const revaluationLineSchema = z.object({
  account: z.enum(REVALUED_ACCOUNTS),
  amount: amountSchema,
  carryingValue: amountSchema,
  marketValue: amountSchema,
});
export type RevaluationLine = z.infer<typeof revaluationLineSchema>;

/** `baseAmount` is the carrying value. */
export interface RevaluedBalance {
  account: RevaluationLine['account'];
  amount: number;
  baseAmount: number;
}

const decimalsSchema = z.object({ foreign: counterSchema, base: counterSchema });
export type RevaluationDecimals = z.infer<typeof decimalsSchema>;

export const revaluationSchema = documentHeaderSchema.extend({
  type: z.literal('revaluation'),
  currency: currencyCodeSchema,
  exchangeRate: exchangeRateSchema,
  /** The balances as they were when the document was posted. */
  lines: z.array(revaluationLineSchema),
  /**
   * Of the two currencies. With them, the projector derives the gain from the present balances of `businessDate`. A
   * document of schema version 2 has none, and posts the gain of its `lines`.
   */
  decimals: decimalsSchema.optional(),
});
export type Revaluation = z.infer<typeof revaluationSchema>;

/** Sums `balances` by account, and values each sum that is not zero at `exchangeRate`. */
export function buildRevaluationLines(
  balances: readonly RevaluedBalance[],
  exchangeRate: ExchangeRate,
  decimals: RevaluationDecimals,
): RevaluationLine[] {
  const currency = { decimals: decimals.foreign, exchangeRate };
  const baseCurrency = { decimals: decimals.base, exchangeRate: IDENTITY_RATE };
  return REVALUED_ACCOUNTS.flatMap((account) => {
    const accountBalances = balances.filter((balance) => balance.account === account);
    const amount = sumBy(accountBalances, (balance) => balance.amount);
    const carryingValue = sumBy(accountBalances, (balance) => balance.baseAmount);
    if (amount === 0 && carryingValue === 0) return [];
    return { account, amount, carryingValue, marketValue: convertAmount(amount, currency, baseCurrency) };
  });
}

/** Negative for a loss. */
export function calculateRevaluationGain(lines: readonly RevaluationLine[]): number {
  return sumBy(lines, (line) => line.marketValue - line.carryingValue);
}

/** Posts `gain`, and reverses it on the next day. */
export function buildGainLines(revaluation: Revaluation, gain: number): JournalLine[] {
  const lines = [
    buildBaseCurrencyLine(revaluation, 'revaluationAdjustment', gain),
    buildBaseCurrencyLine(revaluation, 'exchangeDifferences', negate(gain)),
  ];
  const reversalDate = addCalendarDays(revaluation.businessDate, 1);
  return [...lines, ...lines.map((line) => ({ ...reverseJournalLine(line), businessDate: reversalDate }))];
}

export const revaluationEffects: DocumentEffects<Revaluation> = {
  buildSummary: ({ currency, lines }) => ({ title: currency, total: calculateRevaluationGain(lines) }),
  buildJournalLines: (revaluation) =>
    revaluation.decimals ? [] : buildGainLines(revaluation, calculateRevaluationGain(revaluation.lines)),
};
