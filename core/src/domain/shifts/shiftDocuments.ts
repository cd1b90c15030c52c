import { z } from 'zod';
import {
  buildBaseCurrencyLine,
  documentHeaderSchema,
  type EffectsByType,
  type JournalLine,
  type LedgerAccount,
} from '../ledger';
import { currencyCodeSchema, idSchema, negate } from '../values';

/** One currency of a cash register: its ledger balance, the counted cash, and their difference in the base currency. */
const cashCountSchema = z.object({
  currency: currencyCodeSchema,
  expected: z.int(),
  counted: z.int(),
  baseDifference: z.int(),
});
export type CashCount = z.infer<typeof cashCountSchema>;

const shiftEventSchema = documentHeaderSchema.extend({ cashRegisterId: idSchema, counts: z.array(cashCountSchema) });

/** Its `id` is the shift's ID. */
const shiftOpenSchema = shiftEventSchema.extend({
  type: z.literal('shiftOpen'),
  differenceAccount: z.enum(['openingEquity', 'capital', 'drawings', 'cashOverAndShort']),
});

const shiftCloseSchema = shiftEventSchema.extend({ type: z.literal('shiftClose'), closedShiftId: idSchema });

export const shiftDocumentSchemas = [shiftOpenSchema, shiftCloseSchema] as const;

function buildDifferenceLines(event: z.infer<typeof shiftEventSchema>, offsetAccount: LedgerAccount): JournalLine[] {
  return event.counts.flatMap(({ currency, expected, counted, baseDifference }) => [
    {
      account: 'cashRegister',
      subledgerId: event.cashRegisterId,
      currency,
      amount: counted - expected,
      baseAmount: baseDifference,
    },
    buildBaseCurrencyLine(event, offsetAccount, negate(baseDifference)),
  ]);
}

export const shiftDocumentEffects: EffectsByType<z.infer<(typeof shiftDocumentSchemas)[number]>> = {
  shiftOpen: {
    numberLetter: 'H',
    isVoidable: false,
    buildJournalLines: (event) => buildDifferenceLines(event, event.differenceAccount),
  },
  shiftClose: {
    numberLetter: null,
    isVoidable: false,
    buildSummary: (event) => ({ referenceId: event.closedShiftId }),
    buildJournalLines: (event) => buildDifferenceLines(event, 'cashOverAndShort'),
  },
};
