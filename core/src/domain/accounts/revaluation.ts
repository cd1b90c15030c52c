import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { buildBaseCurrencyLine, documentHeaderSchema, reverseJournalLine, type DocumentEffects } from '../ledger';
import { addCalendarDays, amountSchema, currencyCodeSchema, exchangeRateSchema, negate } from '../values';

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

export const revaluationSchema = documentHeaderSchema.extend({
  type: z.literal('revaluation'),
  currency: currencyCodeSchema,
  exchangeRate: exchangeRateSchema,
  lines: z.array(revaluationLineSchema),
});

/** Negative for a loss. */
export function calculateRevaluationGain(lines: readonly RevaluationLine[]): number {
  return sumBy(lines, (line) => line.marketValue - line.carryingValue);
}

export const revaluationEffects: DocumentEffects<z.infer<typeof revaluationSchema>> = {
  buildSummary: ({ currency, lines }) => ({ title: currency, total: calculateRevaluationGain(lines) }),
  buildJournalLines(revaluation) {
    const gain = calculateRevaluationGain(revaluation.lines);
    const lines = [
      buildBaseCurrencyLine(revaluation, 'revaluationAdjustment', gain),
      buildBaseCurrencyLine(revaluation, 'exchangeDifferences', negate(gain)),
    ];
    const reversalDate = addCalendarDays(revaluation.businessDate, 1);
    return [...lines, ...lines.map((line) => ({ ...reverseJournalLine(line), businessDate: reversalDate }))];
  },
};
