import { compact, isEqual } from 'es-toolkit';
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
import { shiftReportSchema, shiftScopeSchema } from './shiftReport';

const floatCountSchema = cashCountSchema.extend({
  differenceAccount: z.enum(['openingEquity', 'capital', 'drawings', 'cashOverAndShort']),
});
export type FloatCount = z.infer<typeof floatCountSchema>;

const shiftEventSchema = documentHeaderSchema.extend({ cashRegisterId: idSchema });

/** Its `id` is the shift's ID. */
const shiftOpenSchema = shiftEventSchema.extend({ type: z.literal('shiftOpen'), counts: z.array(floatCountSchema) });

/** The count that a cashier confirmed before the expected cash was shown. */
export const blindCountSchema = z.object({
  countedAt: timestampSchema,
  counts: z.array(cashCountSchema),
  /** Absent in schema version 2. */
  countedBy: z.object({ id: idSchema, name: z.string() }).optional(),
  /** The manager who approved counting another user's shift. */
  approverName: z.string().optional(),
});
export type BlindCount = z.infer<typeof blindCountSchema>;

const shiftCloseSchema = shiftEventSchema.extend({
  type: z.literal('shiftClose'),
  closedShiftId: idSchema,
  counts: z.array(cashCountSchema),
  /** Those that differ from `counts`, and those of users other than the one who opened the shift. */
  blindCounts: z.array(blindCountSchema).optional(),
  /** Schema version 2 has this one instead of `blindCounts`. */
  blindCount: blindCountSchema.optional(),
  /** The manager who approved closing another user's shift. */
  approverName: z.string().optional(),
  report: shiftReportSchema,
  /** Absent in schema version 2. */
  scope: shiftScopeSchema.optional(),
  note: z.string(),
});

export const shiftDocumentSchemas = [shiftOpenSchema, shiftCloseSchema] as const;
type ShiftEvent = z.infer<(typeof shiftDocumentSchemas)[number]>;

export function listBlindCounts({ blindCounts, blindCount }: z.infer<typeof shiftCloseSchema>): BlindCount[] {
  return blindCounts ?? compact([blindCount]);
}

/** The blind counts of `finalCount`'s currency that have other figures than it. */
export function listChangedCounts(
  blindCounts: readonly BlindCount[],
  finalCount: CashCount,
): (CashCount & Omit<BlindCount, 'counts'>)[] {
  return blindCounts.flatMap(({ counts, ...blindCount }) =>
    counts
      .filter((count) => count.currency === finalCount.currency && !isEqual(count, finalCount))
      .map((count) => ({ ...count, ...blindCount })),
  );
}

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
