import { z } from 'zod';
import {
  allowBlank,
  BusinessRuleError,
  checkAmountLimit,
  convertAmount,
  currencyCodeSchema,
  dateField,
  idSchema,
  parseAmount,
  positiveDecimalField,
  toMajorUnits,
  type Currency,
  type Party,
} from '../../domain';
import { exchangeRateField } from '../../domain/currencies';
import type { PartyAmount } from '../../domain/debts';
import { getCurrencyOnDate } from '../currencies';
import { getBaseCurrency, getKeptRecord, type ServiceContext } from '../framework';

export const partyAmountInputSchema = z.object({
  id: idSchema,
  partyId: idSchema,
  amount: positiveDecimalField,
  /** Defaults to the party's currency. */
  currency: allowBlank(currencyCodeSchema),
  /** Defaults to the rate of `currency` on `businessDate`. */
  exchangeRate: exchangeRateField.nullable().default(null),
  businessDate: allowBlank(dateField),
});
export type PartyAmountInput = z.input<typeof partyAmountInputSchema>;

/** The form input that reproduces a posted document's party, amount, rate and date. */
export function toPartyAmountInput(
  { party, amount, exchangeRate, businessDate }: PartyAmount & { businessDate: string },
  currency: Currency,
): Omit<PartyAmountInput, 'id'> {
  return {
    partyId: party.id,
    amount: toMajorUnits(amount, currency),
    currency: currency.id,
    exchangeRate,
    businessDate,
  };
}

interface ResolvedPartyAmount {
  party: Party;
  /** Its `exchangeRate` is the shop's on the document's date. `fields.exchangeRate` is the entered one, if any. */
  currency: Currency;
  baseCurrency: Currency;
  fields: PartyAmount;
}

export async function resolvePartyAmount(
  context: ServiceContext,
  input: Omit<z.output<typeof partyAmountInputSchema>, 'id'>,
): Promise<ResolvedPartyAmount> {
  const { db } = context;
  const party = await getKeptRecord(db, 'party', input.partyId);
  const baseCurrency = await getBaseCurrency(db);
  const currency = await getCurrencyOnDate(context, input.currency ?? party.currency, input.businessDate);
  if (currency.isDeleted) throw new BusinessRuleError('recordNotFound', { id: currency.id }, 'currency');
  const enteredRate = currency.id === baseCurrency.id ? null : input.exchangeRate;
  const exchangeRate = enteredRate ?? currency.exchangeRate;
  const amount = parseAmount(input.amount, currency, 'amount');
  const baseAmount = checkAmountLimit(convertAmount(amount, { ...currency, exchangeRate }, baseCurrency), 'amount');
  const fields = { party: { id: party.id, name: party.name }, currency: currency.id, exchangeRate, amount, baseAmount };
  return { party, currency, baseCurrency, fields };
}
