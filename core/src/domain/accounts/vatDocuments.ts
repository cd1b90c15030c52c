import { z } from 'zod';
import { buildEventKey, buildBaseCurrencyLine, documentHeaderSchema, type EffectsByType } from '../ledger';
import { amountSchema, dateSchema, idSchema, negate } from '../values';
import { buildMovementLine, moneyMovementSchema, summarizeMovement } from './moneyMovement';

const vatAmountsSchema = z.object({ outputVat: amountSchema, inputVat: amountSchema });
export type VatAmounts = z.infer<typeof vatAmountsSchema>;

const openingVatSchema = documentHeaderSchema.extend({
  type: z.literal('openingVat'),
  /** Negative when the tax authority owed the shop. */
  vatDue: amountSchema,
});

/** `outputVat` and `inputVat` are the amounts by which it reduces the two VAT accounts. */
const vatSettlementSchema = documentHeaderSchema.extend({
  type: z.literal('vatSettlement'),
  previousId: idSchema.nullable(),
  periodEnd: dateSchema,
  ...vatAmountsSchema.shape,
  movement: moneyMovementSchema,
});

export const vatDocumentSchemas = [openingVatSchema, vatSettlementSchema] as const;

/**
 * Settles `amount` of whichever VAT account is larger. Only the settlement that leaves nothing due also offsets the two,
 * so that the partial payments of two offline devices do not both do so.
 */
export function calculateSettledVat({ outputVat, inputVat }: VatAmounts, amount: number): VatAmounts {
  if (amount === Math.abs(outputVat - inputVat)) return { outputVat, inputVat };
  return outputVat > inputVat ? { outputVat: amount, inputVat: 0 } : { outputVat: 0, inputVat: amount };
}

// These lines have a `subledgerId`, because `verifyLedger` compares only VAT lines without one to the tax report.
export const vatDocumentEffects: EffectsByType<z.infer<(typeof vatDocumentSchemas)[number]>> = {
  openingVat: {
    buildSummary: ({ vatDue }) => ({ total: Math.abs(vatDue) }),
    buildJournalLines: (opening) => [
      buildBaseCurrencyLine(opening, 'openingEquity', opening.vatDue),
      buildBaseCurrencyLine(opening, opening.vatDue > 0 ? 'outputVat' : 'inputVat', negate(opening.vatDue), 'opening'),
    ],
  },
  vatSettlement: {
    buildSummary: ({ movement, previousId }) => ({ ...summarizeMovement(movement), referenceId: previousId }),
    buildJournalLines: (settlement) => [
      buildBaseCurrencyLine(settlement, 'outputVat', settlement.outputVat, 'settlement'),
      buildBaseCurrencyLine(settlement, 'inputVat', negate(settlement.inputVat), 'settlement'),
      buildMovementLine(settlement.movement),
    ],
    // A replacement can be a dropped payment, which the owner has already declared to be a second one.
    buildEventKeys: ({ type, periodEnd, movement, replaces }) =>
      replaces ? [] : [buildEventKey(type, periodEnd, movement.amount)],
  },
};
