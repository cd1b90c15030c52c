import { z } from 'zod';
import { appendExchangeDifference, carryingValueSchema } from '../accounts';
import {
  balanceWithOpeningEquity,
  buildChequeKey,
  buildChequeSummary,
  buildDirectedLine,
  buildPartySummary,
  buildSettlementLines,
  CHEQUE_ACCOUNTS,
  chequeDetailsSchema,
  debtSettlementSchema,
  moneyDirectionSchema,
  partyAmountSchema,
  storedAccountSchema,
} from '../debts';
import {
  documentHeaderSchema,
  reverseJournalLine,
  type DocumentSummary,
  type EffectsByType,
  type JournalLine,
} from '../ledger';
import { idSchema } from '../values';

export const chequeSchema = z.object({
  /** The ID of the voucher or opening cheque that recorded it. */
  id: idSchema,
  direction: moneyDirectionSchema,
  ...partyAmountSchema.shape,
  ...chequeDetailsSchema.shape,
});
export type Cheque = z.infer<typeof chequeSchema>;

/** A cheque that was outstanding before the shop started using the app. */
const openingChequeSchema = documentHeaderSchema.extend({
  type: z.literal('openingCheque'),
  direction: moneyDirectionSchema,
  ...partyAmountSchema.shape,
  cheque: chequeDetailsSchema,
});
export type OpeningCheque = z.infer<typeof openingChequeSchema>;

const eventSchema = documentHeaderSchema.extend({ cheque: chequeSchema, note: z.string() });

/** The payment voucher that endorsed a received cheque to `party`. */
const endorsementSchema = z.object({
  id: idSchema,
  party: partyAmountSchema.shape.party,
  settlement: debtSettlementSchema,
});

const chequeEventSchemas = [
  eventSchema.extend({ type: z.literal('chequeDeposit'), account: storedAccountSchema }),
  eventSchema.extend({
    type: z.literal('chequeClearance'),
    account: storedAccountSchema,
    carryingValue: carryingValueSchema,
  }),
  // A bounce reverses both `settlement` fields. The original open items reopen, so they keep their due dates.
  eventSchema.extend({
    type: z.literal('chequeBounce'),
    settlement: debtSettlementSchema,
    endorsement: endorsementSchema.optional(),
  }),
] as const;
export type ChequeEvent = z.infer<(typeof chequeEventSchemas)[number]>;
export type ChequeEventType = ChequeEvent['type'];

export const chequeDocumentSchemas = [openingChequeSchema, ...chequeEventSchemas] as const;

function buildChequeLine(cheque: Cheque | OpeningCheque): JournalLine {
  return buildDirectedLine(cheque.direction, CHEQUE_ACCOUNTS[cheque.direction], cheque.id, cheque);
}

function buildEventSummary({ cheque }: ChequeEvent): DocumentSummary {
  return {
    ...buildPartySummary(cheque),
    referenceId: cheque.id,
    externalNumber: cheque.number,
    cheque: buildChequeSummary(cheque.direction, cheque),
  };
}

export const chequeDocumentEffects: EffectsByType<OpeningCheque | ChequeEvent> = {
  openingCheque: {
    buildSummary: (opening) => ({
      ...buildPartySummary(opening),
      dueDate: opening.cheque.dueDate,
      cheque: buildChequeSummary(opening.direction, opening.cheque),
    }),
    buildJournalLines: (opening) => balanceWithOpeningEquity(opening, buildChequeLine(opening)),
    buildEventKeys: ({ party, cheque }) => [buildChequeKey(party.name, cheque)],
  },
  chequeDeposit: { buildSummary: buildEventSummary },
  chequeClearance: {
    buildSummary: buildEventSummary,
    buildJournalLines: ({ baseCurrency, cheque, account, carryingValue = cheque.baseAmount }) =>
      appendExchangeDifference({ baseCurrency }, [
        buildDirectedLine(cheque.direction, account.type, account.id, { ...cheque, baseAmount: carryingValue }),
        reverseJournalLine(buildChequeLine(cheque)),
      ]),
  },
  chequeBounce: {
    // A `referenceId` of the endorsement blocks its void while the bounce is effective.
    buildSummary: (bounce) => ({ ...buildEventSummary(bounce), referenceId: (bounce.endorsement ?? bounce.cheque).id }),
    buildJournalLines({ cheque, settlement, endorsement, baseCurrency }) {
      const lines = [
        ...(endorsement ? buildSettlementLines({ ...endorsement, baseCurrency }, 'out') : [buildChequeLine(cheque)]),
        ...buildSettlementLines({ ...cheque, settlement, baseCurrency }, cheque.direction),
      ];
      return appendExchangeDifference({ baseCurrency }, lines.map(reverseJournalLine));
    },
  },
};
