import { z } from 'zod';
import { buildBaseCurrencyLine, documentHeaderSchema, type EffectsByType } from '../ledger';
import { amountSchema, dateSchema, idSchema, negate } from '../values';
import { buildMovementLine, moneyMovementSchema, summarizeMovement } from './moneyMovement';

const vatAmountsSchema = z.object({ outputVat: amountSchema, inputVat: amountSchema });
export type VatAmounts = z.infer<typeof vatAmountsSchema>;

const openingVatSchema = documentHeaderSchema.extend({
  type: z.literal('openingVat'),
  /** Negative when the tax authority owed the shop. */
  vatDue: amountSchema,
});

/** Its `outputVat` and `inputVat` are what it takes off each VAT account. */
const vatSettlementSchema = documentHeaderSchema.extend({
  type: z.literal('vatSettlement'),
  previousId: idSchema.nullable(),
  periodEnd: dateSchema,
  ...vatAmountsSchema.shape,
  movement: moneyMovementSchema,
});

export const vatDocumentSchemas = [openingVatSchema, vatSettlementSchema] as const;

/** What a payment or a refund of `amount` settles: all of the smaller side, and that much more of the larger one. */
export function calculateSettledVat({ outputVat, inputVat }: VatAmounts, amount: number): VatAmounts {
  return outputVat >= inputVat
    ? { outputVat: inputVat + amount, inputVat }
    : { outputVat, inputVat: outputVat + amount };
}

// The lines of the VAT accounts that have no subledger equal the tax report.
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
  },
};
