import { compact } from 'es-toolkit';
import { z } from 'zod';
import {
  buildBaseCurrencyLine,
  documentHeaderSchema,
  type EffectsByType,
  type JournalLine,
  type LedgerAccount,
} from '../ledger';
import { amountSchema, currencyCodeSchema, dateSchema, idSchema, negate } from '../values';
import { buildMovementLine, moneyMovementSchema, shopAccountSchema, summarizeMovement } from './moneyMovement';

const adjustmentSchema = documentHeaderSchema.extend({ movement: moneyMovementSchema });

const accountOpeningSchema = adjustmentSchema.extend({ type: z.literal('accountOpening') });

/** Writes off the `baseAmount` that remains on a foreign-currency balance of zero. `movement.amount` is 0. */
const exchangeAdjustmentSchema = adjustmentSchema.extend({ type: z.literal('exchangeAdjustment') });

/** `movement.amount` is `counted - expected`. */
const cashReconciliationSchema = adjustmentSchema.extend({
  type: z.literal('cashReconciliation'),
  expected: amountSchema,
  counted: amountSchema,
  note: z.string(),
});

/** `openingBalance` and the `entries` sum to `statementBalance`. */
const bankReconciliationSchema = documentHeaderSchema.extend({
  type: z.literal('bankReconciliation'),
  account: shopAccountSchema,
  currency: currencyCodeSchema,
  previousId: idSchema.nullable(),
  statementDate: dateSchema,
  openingBalance: amountSchema,
  statementBalance: amountSchema,
  entries: z.array(
    z.object({ businessDate: dateSchema, documentId: idSchema, number: z.string().nullable(), amount: amountSchema }),
  ),
  /** The ID of the expense or other income that was posted for the difference. It is one of `entries`. */
  adjustmentId: idSchema.nullable(),
});

export const balanceDocumentSchemas = [
  accountOpeningSchema,
  exchangeAdjustmentSchema,
  cashReconciliationSchema,
  bankReconciliationSchema,
] as const;

function buildAdjustmentLines(document: z.infer<typeof adjustmentSchema>, offsetAccount: LedgerAccount): JournalLine[] {
  const { movement } = document;
  return [buildMovementLine(movement), buildBaseCurrencyLine(document, offsetAccount, negate(movement.baseAmount))];
}

export const balanceDocumentEffects: EffectsByType<z.infer<(typeof balanceDocumentSchemas)[number]>> = {
  accountOpening: {
    buildSummary: ({ movement }) => summarizeMovement(movement),
    buildJournalLines: (opening) => buildAdjustmentLines(opening, 'openingEquity'),
  },
  exchangeAdjustment: {
    buildSummary: ({ movement }) => ({ title: movement.currency, total: movement.baseAmount }),
    buildJournalLines: (adjustment) => buildAdjustmentLines(adjustment, 'exchangeDifferences'),
  },
  cashReconciliation: {
    buildSummary: ({ movement, note }) => ({ ...summarizeMovement(movement), title: note }),
    buildJournalLines: (count) => buildAdjustmentLines(count, 'cashOverAndShort'),
  },
  bankReconciliation: {
    buildSummary: ({ account, currency, statementBalance, previousId, adjustmentId }) => ({
      title: account.name,
      referenceId: previousId,
      companionIds: compact([adjustmentId]),
      currency,
      total: statementBalance,
    }),
    buildClearedBankEntries: ({ account, currency, entries }) =>
      entries.map(({ businessDate, documentId, amount }) => ({
        accountId: account.id,
        currency,
        businessDate,
        documentId,
        amount,
      })),
  },
};
