import { z } from 'zod';
import type { Db } from '../../database';
import {
  allowBlank,
  BusinessRuleError,
  currencyCodeSchema,
  dateField,
  formatAmount,
  idSchema,
  noteField,
  parseAmount,
  PARTY_ACCOUNTS,
  positiveDecimalField,
  toMajorUnits,
  type Currency,
  type DocumentOf,
} from '../../domain';
import { allocateToItems, applyDirection, convertPayment, sumOpenItems } from '../../domain/debts';
import { getCurrencyOnDate } from '../currencies';
import { buildNextSeriesKey, findLastKeyedDocument } from '../documents';
import { definePostingCommand, findOriginal, getMasterRecord, type ServiceContext } from '../framework';
import { getSubledgerBalances } from '../ledger';
import { checkValuation } from './checkValuation';
import { postPartyDocument } from './creditAllocation';
import { loadOldestItems } from './loadOpenItems';

const offsetInputSchema = z.object({
  id: idSchema,
  partyId: idSchema,
  /** What is taken off the party's debt to the shop. */
  debtCurrency: currencyCodeSchema,
  debtAmount: positiveDecimalField,
  /** What is taken off the shop's debt to the party. */
  creditCurrency: currencyCodeSchema,
  creditAmount: positiveDecimalField,
  businessDate: allowBlank(dateField),
  note: noteField,
});
export type CurrencyOffsetDraft = Omit<z.input<typeof offsetInputSchema>, 'id'>;

const SIDE_DIRECTIONS = { debt: 'in', credit: 'out' } as const;
type OffsetSideName = keyof typeof SIDE_DIRECTIONS;

/**
 * The offset that clears the smaller of a party's two opposite balances, at today's rates. Null unless they owe in one
 * currency and are owed in another.
 */
export async function findCurrencyOffsetDraft(db: Db, partyId: string): Promise<CurrencyOffsetDraft | null> {
  const balances = await getSubledgerBalances(db, PARTY_ACCOUNTS, partyId);
  const debt = balances.find(({ amount }) => amount > 0);
  const credit = balances.find(({ amount }) => amount < 0);
  if (!debt || !credit) return null;
  const debtCurrency = await getMasterRecord(db, 'currency', debt.currency);
  const creditCurrency = await getMasterRecord(db, 'currency', credit.currency);
  const creditAmount = -credit.amount;
  const creditValue = convertPayment(creditAmount, creditCurrency, debtCurrency, [debt.amount]);
  const debtValue = convertPayment(debt.amount, debtCurrency, creditCurrency, [creditAmount]);
  return {
    partyId,
    debtCurrency: debt.currency,
    debtAmount: toMajorUnits(Math.min(debt.amount, creditValue), debtCurrency),
    creditCurrency: credit.currency,
    creditAmount: toMajorUnits(Math.min(creditAmount, debtValue), creditCurrency),
  };
}

/** The form values that post `offset` again as it is. */
export function toCurrencyOffsetDraft(
  { party, debt, credit, businessDate, note }: DocumentOf<'currencyOffset'>,
  getCurrency: (code: string) => Currency,
): CurrencyOffsetDraft {
  const toAmountText = ({ allocations, currency }: typeof debt): string =>
    toMajorUnits(sumOpenItems(allocations).amount, getCurrency(currency));
  return {
    partyId: party.id,
    debtCurrency: debt.currency,
    debtAmount: toAmountText(debt),
    creditCurrency: credit.currency,
    creditAmount: toAmountText(credit),
    businessDate,
    note,
  };
}

/**
 * Allocates the entered amount to the side's oldest open items. It must not exceed the side's balance. A correction keeps
 * a side that it does not change.
 */
async function allocateSide(
  context: ServiceContext,
  input: z.output<typeof offsetInputSchema>,
  side: OffsetSideName,
  currency: Currency,
): Promise<DocumentOf<'currencyOffset'>[OffsetSideName]> {
  const { db } = context;
  const { partyId } = input;
  const direction = SIDE_DIRECTIONS[side];
  const field = `${side}Amount` as const;
  const amount = parseAmount(input[field], currency, field);
  const original = findOriginal(context, ['currencyOffset']);
  const originalSide = original?.party.id === partyId ? original[side] : null;
  if (originalSide?.currency === currency.id && sumOpenItems(originalSide.allocations).amount === amount)
    return originalSide;

  const balances = await getSubledgerBalances(db, PARTY_ACCOUNTS, partyId);
  const balance = applyDirection(direction, balances.find((row) => row.currency === currency.id)?.amount ?? 0);
  if (balance <= 0) throw new BusinessRuleError('nothingToOffset');
  if (amount > balance)
    throw new BusinessRuleError('offsetAboveBalance', { amount: formatAmount(balance, currency) }, field);
  const items = await loadOldestItems(db, { partyId, currency: currency.id, direction }, amount);
  return { currency: currency.id, allocations: allocateToItems(items, amount) };
}

/** No money moves. If two offline devices offset the same party, only the earlier document is effective. */
export const postCurrencyOffset = definePostingCommand({
  documentType: 'currencyOffset',
  permission: 'debts.pay',
  inputSchema: offsetInputSchema,
  async run(context, input) {
    const { db } = context;
    const { id, partyId, businessDate, note } = input;
    const party = await getMasterRecord(db, 'party', partyId);
    const debtCurrency = await getCurrencyOnDate(context, input.debtCurrency, businessDate);
    const creditCurrency = await getCurrencyOnDate(context, input.creditCurrency, businessDate);
    const debt = await allocateSide(context, input, 'debt', debtCurrency);
    const credit = await allocateSide(context, input, 'credit', creditCurrency);

    const { amount } = sumOpenItems(debt.allocations);
    const creditAmount = sumOpenItems(credit.allocations).amount;
    const expectedAmount = convertPayment(creditAmount, creditCurrency, debtCurrency, [amount]);
    checkValuation(context, { currency: debtCurrency, amount, expectedAmount }, party.name);

    const keyPrefix = `currencyOffset:${partyId}:`;
    const previous = await findLastKeyedDocument(db, 'currencyOffset', keyPrefix, { includesVoided: true });
    const deduplicationKey = buildNextSeriesKey(keyPrefix, previous);
    return postPartyDocument(context, 'currencyOffset', {
      id,
      businessDate,
      deduplicationKey,
      party,
      debt,
      credit,
      note,
    });
  },
});
