import { z } from 'zod';
import {
  buildBaseCurrencyLine,
  documentHeaderSchema,
  type DocumentSummary,
  type EffectsByType,
  type JournalLine,
  type LedgerAccount,
} from '../ledger';
import { idSchema, negate, timestampSchema } from '../values';
import { cashCountSchema, getCashDifference, type CashCount } from './cashCount';
import { shiftReportSchema } from './shiftReport';

const floatCountSchema = cashCountSchema.extend({
  differenceAccount: z.enum(['openingEquity', 'capital', 'drawings', 'cashOverAndShort']),
});
export type FloatCount = z.infer<typeof floatCountSchema>;

const shiftEventSchema = documentHeaderSchema.extend({ cashRegisterId: idSchema });

/** Its `id` is the shift's ID. */
const shiftOpenSchema = shiftEventSchema.extend({ type: z.literal('shiftOpen'), counts: z.array(floatCountSchema) });

/** The count that a cashier confirmed before the expected cash was shown. */
export const blindCountSchema = z.object({ countedAt: timestampSchema, counts: z.array(cashCountSchema) });
export type BlindCount = z.infer<typeof blindCountSchema>;

const shiftCloseSchema = shiftEventSchema.extend({
  type: z.literal('shiftClose'),
  closedShiftId: idSchema,
  counts: z.array(cashCountSchema),
  /** Stored only if it differs from `counts`. */
  blindCount: blindCountSchema.optional(),
  report: shiftReportSchema,
  note: z.string(),
});

export const shiftDocumentSchemas = [shiftOpenSchema, shiftCloseSchema] as const;
type ShiftEvent = z.infer<(typeof shiftDocumentSchemas)[number]>;

function buildDifferenceLines(event: ShiftEvent, count: CashCount, differenceAccount: LedgerAccount): JournalLine[] {
  const { currency, baseDifference } = count;
  const amount = getCashDifference(count);
  // A `baseDifference` without a cash difference comes from receiving and paying a currency at different rates.
  const offsetAccount = amount === 0 ? 'exchangeDifferences' : differenceAccount;
  return [
    { account: 'cashRegister', subledgerId: event.cashRegisterId, currency, amount, baseAmount: baseDifference },
    buildBaseCurrencyLine(event, offsetAccount, negate(baseDifference)),
  ];
}

function buildSummary({ counts, baseCurrency, userName }: ShiftEvent): DocumentSummary {
  const total = counts.find(({ currency }) => currency === baseCurrency)?.counted;
  return { title: userName, total, baseTotal: total };
}

export const shiftDocumentEffects: EffectsByType<ShiftEvent> = {
  shiftOpen: {
    buildSummary,
    buildJournalLines: (event) =>
      event.counts.flatMap((count) => buildDifferenceLines(event, count, count.differenceAccount)),
  },
  shiftClose: {
    buildSummary: (event) => ({ ...buildSummary(event), referenceId: event.closedShiftId }),
    buildJournalLines: (event) =>
      event.counts.flatMap((count) => buildDifferenceLines(event, count, 'cashOverAndShort')),
  },
};
