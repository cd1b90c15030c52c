import { z } from 'zod';
import { buildBaseCurrencyLine, documentHeaderSchema, type DocumentEffects, type EffectsByType } from '../ledger';
import { amountSchema, negate } from '../values';
import {
  appendExchangeDifference,
  buildMovementLine,
  buildOwnerBoxLines,
  currencyAmountSchema,
  moneyMovementSchema,
  summarizeMovement,
} from './moneyMovement';

const moneyTransferSchema = documentHeaderSchema.extend({
  type: z.literal('moneyTransfer'),
  source: moneyMovementSchema,
  destination: moneyMovementSchema,
  note: z.string(),
});

/** A transfer to or from the owner box. Other users can view it, so it stores only the shop account's movement. */
const ownerTransferSchema = documentHeaderSchema.extend({
  movement: moneyMovementSchema,
  /** `movement.amount` in the base currency, at the exchange rate of `businessDate`. */
  marketValue: amountSchema,
  note: z.string(),
});
const drawingSchema = ownerTransferSchema.extend({ type: z.literal('drawing') });
const capitalDepositSchema = ownerTransferSchema.extend({ type: z.literal('capitalDeposit') });

const ownerBoxEntrySchema = documentHeaderSchema.extend({
  type: z.literal('ownerBoxEntry'),
  kind: z.enum(['spending', 'income', 'opening', 'count', 'exchange']),
  /** Two movements for the kind `exchange`, and otherwise one. */
  movements: z.tuple([currencyAmountSchema], currencyAmountSchema),
  note: z.string(),
});

export const transferDocumentSchemas = [
  moneyTransferSchema,
  drawingSchema,
  capitalDepositSchema,
  ownerBoxEntrySchema,
] as const;

const ownerTransferEffects: DocumentEffects<z.infer<typeof drawingSchema | typeof capitalDepositSchema>> = {
  buildSummary: ({ movement, note }) => ({ ...summarizeMovement(movement), title: note }),
  buildJournalLines(document) {
    const { type, movement, marketValue } = document;
    return appendExchangeDifference(document, [
      buildMovementLine(movement),
      buildBaseCurrencyLine(document, type === 'drawing' ? 'drawings' : 'capital', negate(marketValue)),
      ...buildOwnerBoxLines(document, { currency: movement.currency, amount: negate(movement.amount) }),
    ]);
  },
};

export const transferDocumentEffects: EffectsByType<z.infer<(typeof transferDocumentSchemas)[number]>> = {
  moneyTransfer: {
    buildSummary: ({ source, note }) => ({ ...summarizeMovement(source), title: note }),
    buildJournalLines: (transfer) =>
      appendExchangeDifference(transfer, [transfer.source, transfer.destination].map(buildMovementLine)),
  },
  drawing: ownerTransferEffects,
  capitalDeposit: ownerTransferEffects,
  ownerBoxEntry: {
    buildSummary: ({ movements: [{ currency, amount }], note }) => ({
      title: note,
      currency,
      total: Math.abs(amount),
      isPrivate: true,
    }),
    buildJournalLines: (entry) => entry.movements.flatMap((movement) => buildOwnerBoxLines(entry, movement)),
  },
};
