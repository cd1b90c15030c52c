import { z } from 'zod';
import { appendExchangeDifference, carryingValueSchema } from '../accounts';
import {
  buildEventKey,
  buildBaseCurrencyLine,
  documentHeaderSchema,
  PARTY_ACCOUNTS,
  type ChequeSummary,
  type DocumentSummary,
  type EffectsByType,
  type JournalLine,
} from '../ledger';
import { moneyAccountSchema } from '../masterData';
import { amountSchema, currencyCodeSchema, dateSchema, exchangeRateSchema, idSchema, negate } from '../values';
import { buildAllocationLines, buildDirectedLine, buildSettlementLines, CHEQUE_ACCOUNTS } from './debtJournalLines';
import { openItemSchema, summarizeOffset, sumOpenItems } from './openItems';
import { debtSettlementSchema, moneyDirectionSchema, type MoneyDirection } from './settlement';

/** `amount` and `baseAmount` are positive. The document's type or `direction` says who pays. */
export const partyAmountSchema = z.object({
  party: z.object({ id: idSchema, name: z.string() }),
  currency: currencyCodeSchema,
  exchangeRate: exchangeRateSchema,
  amount: amountSchema,
  baseAmount: amountSchema,
});
export type PartyAmount = z.infer<typeof partyAmountSchema>;

export const chequeDetailsSchema = z.object({
  number: z.string(),
  bankName: z.string(),
  /** The shop's account on which an issued cheque is drawn. */
  bankAccountId: idSchema.nullable(),
  dueDate: dateSchema,
});
export type ChequeDetails = z.infer<typeof chequeDetailsSchema>;

export const storedAccountSchema = moneyAccountSchema.pick({ id: true, type: true, name: true });

/** A received cheque that the shop endorses. `baseAmount` is its book value in `chequesReceivable`. */
const endorsedChequeSchema = z.object({ id: idSchema, baseAmount: amountSchema });

const voucherBodySchema = documentHeaderSchema.extend({
  ...partyAmountSchema.shape,
  tender: z.discriminatedUnion('method', [
    z.object({ method: z.enum(['cash', 'bank']), account: storedAccountSchema, carryingValue: carryingValueSchema }),
    z.object({
      method: z.literal('cheque'),
      cheque: chequeDetailsSchema,
      endorsedCheque: endorsedChequeSchema.optional(),
    }),
  ]),
  settlement: debtSettlementSchema,
  note: z.string(),
});
const receiptSchema = voucherBodySchema.extend({ type: z.literal('receipt') });
const paymentSchema = voucherBodySchema.extend({ type: z.literal('payment') });
export type Voucher = z.infer<typeof receiptSchema | typeof paymentSchema>;

export const VOUCHER_TYPES = { in: 'receipt', out: 'payment' } as const;
export const VOUCHER_DIRECTIONS = { receipt: 'in', payment: 'out' } as const;

const openingBalanceSchema = documentHeaderSchema.extend({
  type: z.literal('openingBalance'),
  ...partyAmountSchema.shape,
  /** `in` when the party owes the shop. */
  direction: moneyDirectionSchema,
  account: z.enum(PARTY_ACCOUNTS),
  /** The date from which the debt ages and is overdue. Absent if the user entered none. */
  originalDate: dateSchema.optional(),
  note: z.string(),
});

/** Offsets a party's debit items against their credit items. The amounts of `allocations` sum to zero. */
const creditAllocationSchema = documentHeaderSchema.extend({
  type: z.literal('creditAllocation'),
  ...partyAmountSchema.pick({ party: true, currency: true }).shape,
  allocations: z.array(openItemSchema),
});

const offsetSideSchema = z.object({ currency: currencyCodeSchema, allocations: z.array(openItemSchema) });

/** Settles what a party owes in one currency (`debt`) with what the shop owes them in another (`credit`). */
const currencyOffsetSchema = documentHeaderSchema.extend({
  type: z.literal('currencyOffset'),
  party: partyAmountSchema.shape.party,
  debt: offsetSideSchema,
  credit: offsetSideSchema,
  note: z.string(),
});

export const debtDocumentSchemas = [
  receiptSchema,
  paymentSchema,
  openingBalanceSchema,
  creditAllocationSchema,
  currencyOffsetSchema,
] as const;

export function buildPartySummary(document: Omit<PartyAmount, 'exchangeRate'>): DocumentSummary {
  const { party, currency, amount, baseAmount } = document;
  return { title: party.name, partyId: party.id, currency, total: amount, baseTotal: baseAmount };
}

export function buildChequeSummary(direction: MoneyDirection, cheque: ChequeDetails): ChequeSummary {
  return { direction, number: cheque.number, dueDate: cheque.dueDate, bankAccountId: cheque.bankAccountId };
}

/** A number is unique in its drawer's cheque book: the party's if received, and the shop's bank account's if issued. */
export function buildChequeKey(partyName: string, { bankAccountId, number }: ChequeDetails): string {
  return buildEventKey('cheque', bankAccountId ?? partyName, number.replace(/^0+/, ''));
}

export function balanceWithOpeningEquity(document: { baseCurrency: string }, line: JournalLine): JournalLine[] {
  return [line, buildBaseCurrencyLine(document, 'openingEquity', negate(line.baseAmount))];
}

function buildTenderLine(voucher: Voucher, direction: MoneyDirection): JournalLine {
  const { tender } = voucher;
  if (tender.method !== 'cheque') {
    const baseAmount = tender.carryingValue ?? voucher.baseAmount;
    return buildDirectedLine(direction, tender.account.type, tender.account.id, { ...voucher, baseAmount });
  }
  if (!tender.endorsedCheque) return buildDirectedLine(direction, CHEQUE_ACCOUNTS[direction], voucher.id, voucher);
  const { id, baseAmount } = tender.endorsedCheque;
  return buildDirectedLine(direction, 'chequesReceivable', id, { ...voucher, baseAmount });
}

function buildVoucherLines(voucher: Voucher): JournalLine[] {
  const direction = VOUCHER_DIRECTIONS[voucher.type];
  const lines = [buildTenderLine(voucher, direction), ...buildSettlementLines(voucher, direction)];
  return appendExchangeDifference(voucher, lines);
}

function buildVoucherSummary(voucher: Voucher): DocumentSummary {
  const { tender } = voucher;
  const summary = buildPartySummary(voucher);
  if (tender.method !== 'cheque') return summary;
  const { cheque, endorsedCheque } = tender;
  if (!endorsedCheque) return { ...summary, cheque: buildChequeSummary(VOUCHER_DIRECTIONS[voucher.type], cheque) };
  return {
    ...summary,
    referenceId: endorsedCheque.id,
    dueDate: cheque.dueDate,
    cheque: buildChequeSummary('in', cheque),
  };
}

function buildVoucherKeys({ party, tender }: Voucher): string[] {
  return tender.method === 'cheque' && !tender.endorsedCheque ? [buildChequeKey(party.name, tender.cheque)] : [];
}

const voucherEffects = {
  buildSummary: buildVoucherSummary,
  buildJournalLines: buildVoucherLines,
  buildEventKeys: buildVoucherKeys,
};

export const debtDocumentEffects: EffectsByType<z.infer<(typeof debtDocumentSchemas)[number]>> = {
  receipt: voucherEffects,
  payment: voucherEffects,
  openingBalance: {
    buildSummary: (opening) => ({ ...buildPartySummary(opening), dueDate: opening.originalDate }),
    buildEventKeys: ({ type, party, currency, direction }) => [buildEventKey(type, party.name, currency, direction)],
    buildJournalLines: (opening) =>
      balanceWithOpeningEquity(
        opening,
        buildDirectedLine(opening.direction, opening.account, opening.party.id, opening),
      ),
  },
  creditAllocation: {
    buildSummary: (document) => buildPartySummary({ ...document, ...summarizeOffset(document.allocations) }),
    buildJournalLines(document) {
      const { baseExchangeLoss } = summarizeOffset(document.allocations);
      return [
        ...buildAllocationLines(document.party.id, document.currency, document.allocations),
        buildBaseCurrencyLine(document, 'exchangeDifferences', baseExchangeLoss),
      ];
    },
  },
  currencyOffset: {
    buildSummary: ({ party, debt }) =>
      buildPartySummary({ party, currency: debt.currency, ...sumOpenItems(debt.allocations) }),
    buildJournalLines: (offset) =>
      appendExchangeDifference(
        offset,
        [offset.debt, offset.credit].flatMap((side) =>
          buildAllocationLines(offset.party.id, side.currency, side.allocations),
        ),
      ),
  },
};
