import Big from 'big.js';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import { appendExchangeDifference, buildMovementLine, moneyMovementSchema, summarizeMovement } from '../accounts';
import {
  buildEventKey,
  buildBaseCurrencyLine,
  documentHeaderSchema,
  type DocumentSummary,
  type EffectsByType,
  type JournalLine,
  type TaxLine,
} from '../ledger';
import { amountSchema, dateSchema, divideToInteger, exchangeRateSchema, idSchema, rateSchema } from '../values';

const entrySchema = documentHeaderSchema.extend({
  category: z.object({ id: idSchema, name: z.string() }).nullable(),
  /** Includes VAT. */
  movement: moneyMovementSchema,
  exchangeRate: exchangeRateSchema,
  vatRate: rateSchema,
  net: amountSchema,
  vat: amountSchema,
  baseNet: amountSchema,
  baseVat: amountSchema,
  externalNumber: z.string(),
  note: z.string(),
  /** The scheduled date of a recurring expense. It precedes `businessDate` if its period was locked. */
  occurrenceDate: dateSchema.optional(),
});

export const expenseDocumentSchemas = [
  entrySchema.extend({ type: z.literal('expense') }),
  entrySchema.extend({ type: z.literal('otherIncome') }),
] as const;

/** An entry of the expense book: an expense, or income that is not a sale. */
export type ExpenseEntry = z.infer<(typeof expenseDocumentSchemas)[number]>;
export type ExpenseEntryType = ExpenseEntry['type'];

/** `debitSign` is 1 when the entry debits `account`. */
const POSTING_RULES = {
  expense: { account: 'expenses', taxDirection: 'input', debitSign: 1 },
  otherIncome: { account: 'otherIncome', taxDirection: 'output', debitSign: -1 },
} as const;

export function calculateIncludedVat(total: number, vatRate: string): number {
  return divideToInteger(new Big(total).times(vatRate), new Big(vatRate).plus(100));
}

function buildSummary({ category, note, externalNumber, movement, baseNet, baseVat }: ExpenseEntry): DocumentSummary {
  return {
    ...summarizeMovement(movement),
    title: compact([category?.name, note]).join(' · '),
    externalNumber: externalNumber || null,
    baseTotal: baseNet + baseVat,
    expense: { categoryId: category?.id ?? '', baseVat },
  };
}

function buildJournalLines(entry: ExpenseEntry): JournalLine[] {
  const { account, taxDirection, debitSign } = POSTING_RULES[entry.type];
  return appendExchangeDifference(entry, [
    buildBaseCurrencyLine(entry, account, debitSign * entry.baseNet, entry.category?.id),
    buildBaseCurrencyLine(entry, `${taxDirection}Vat`, debitSign * entry.baseVat),
    buildMovementLine(entry.movement),
  ]);
}

/** An entry with a `vatRate` of 0, such as wages, is excluded from the tax report. */
function buildTaxLines({ type, vatRate, baseNet, baseVat }: ExpenseEntry): TaxLine[] {
  if (vatRate === '0') return [];
  return [{ direction: POSTING_RULES[type].taxDirection, taxClass: 'standard', vatRate, net: baseNet, vat: baseVat }];
}

function buildEventKeys({ type, externalNumber, movement }: ExpenseEntry): string[] {
  return externalNumber ? [buildEventKey(type, externalNumber, movement.currency, movement.amount)] : [];
}

const entryEffects = { buildSummary, buildJournalLines, buildTaxLines, buildEventKeys };

export const expenseDocumentEffects: EffectsByType<ExpenseEntry> = {
  expense: entryEffects,
  otherIncome: entryEffects,
};
