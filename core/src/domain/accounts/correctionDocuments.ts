import { compact, sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  buildBaseCurrencyLine,
  documentHeaderSchema,
  documentLinkSchema,
  type DocumentSummary,
  type EffectsByType,
  type JournalLine,
  type LedgerAccount,
} from '../ledger';
import { idSchema, negate } from '../values';
import { buildMovementLine, moneyMovementSchema, summarizeMovement } from './moneyMovement';

const entrySchema = documentHeaderSchema.extend({
  /** The document whose void, correction or late entry caused this one. */
  cause: documentLinkSchema,
  movements: z.tuple([moneyMovementSchema], moneyMovementSchema),
});
type Entry = z.infer<typeof entrySchema>;

/**
 * One of two documents that postpone a correction's difference. The first has the original's date and position, and
 * restores the money that moved then. The second moves the difference on the day on which it changes hands.
 */
const correctionPaymentSchema = entrySchema.extend({
  type: z.literal('correctionPayment'),
  /** The ID of the first document, in the second. */
  restorationId: idSchema.optional(),
});

/** Restates the difference of a cash count, after the register's balance before that count has changed. */
const cashCountAdjustmentSchema = entrySchema.extend({
  type: z.literal('cashCountAdjustment'),
  /** The shift opening, shift closing or cash reconciliation. */
  countId: idSchema,
  differenceAccount: z.enum(['openingEquity', 'capital', 'drawings', 'cashOverAndShort']),
});

export const correctionDocumentSchemas = [correctionPaymentSchema, cashCountAdjustmentSchema] as const;

function buildSummary({ cause, movements: [movement] }: Entry): DocumentSummary {
  return { ...summarizeMovement(movement), title: cause.number };
}

function buildJournalLines(entry: Entry, offsetAccount: LedgerAccount): JournalLine[] {
  const baseAmount = sumBy(entry.movements, (movement) => movement.baseAmount);
  return [...entry.movements.map(buildMovementLine), buildBaseCurrencyLine(entry, offsetAccount, negate(baseAmount))];
}

export const correctionDocumentEffects: EffectsByType<z.infer<(typeof correctionDocumentSchemas)[number]>> = {
  correctionPayment: {
    buildSummary: (payment) => ({ ...buildSummary(payment), companionIds: compact([payment.restorationId]) }),
    buildJournalLines: (payment) => buildJournalLines(payment, 'correctionDifferences'),
  },
  cashCountAdjustment: {
    buildSummary: (adjustment) => ({ ...buildSummary(adjustment), companionIds: [adjustment.countId] }),
    buildJournalLines: (adjustment) => buildJournalLines(adjustment, adjustment.differenceAccount),
  },
};
