import { unionBy } from 'es-toolkit';
import { z } from 'zod';
import {
  allowBlank,
  BusinessRuleError,
  checkAmountLimit,
  convertAmount,
  currencyCodeSchema,
  decimalField,
  idSchema,
  parseAmount,
  positiveDecimalField,
  type Currency,
} from '../../domain';
import { settleDebts, type DebtSettlement, type MoneyDirection, type PartyAmount } from '../../domain/debts';
import { getCurrencyOnDate } from '../currencies';
import type { ServiceContext } from '../framework';
import { loadChosenItems, loadOldestItems } from './loadOpenItems';
import { partyAmountInputSchema, resolvePartyAmount } from './partyAmountInput';

export const voucherAmountsSchema = partyAmountInputSchema.omit({ id: true }).extend({
  /** Zero when the voucher only writes off `discount`. */
  amount: decimalField,
  /** The currency of the balance to settle. Defaults to `currency`. */
  debtCurrency: allowBlank(currencyCodeSchema),
  /** What `amount` counts as in another `debtCurrency`. Defaults to its conversion. */
  settledAmount: allowBlank(positiveDecimalField),
  /** In `debtCurrency`. */
  discount: allowBlank(decimalField),
  chosenItemIds: z.array(idSchema).default([]),
});

/** A value that the voucher uses, and the same value at the shop's exchange rates on its date. */
export interface Valuation {
  currency: Currency;
  amount: number;
  expectedAmount: number;
}

interface PreparedVoucher {
  fields: PartyAmount;
  settlement: DebtSettlement;
  valuations: Valuation[];
}

function resolveSettledAmount(
  amount: number,
  currency: Currency,
  debtCurrency: Currency,
  entered: string | null,
): number {
  if (debtCurrency.id === currency.id) return amount;
  if (entered !== null) return parseAmount(entered, debtCurrency, 'settledAmount');
  return checkAmountLimit(convertAmount(amount, currency, debtCurrency), 'amount');
}

export async function prepareVoucher(
  context: ServiceContext,
  direction: MoneyDirection,
  input: z.output<typeof voucherAmountsSchema>,
): Promise<PreparedVoucher> {
  const { party, currency, baseCurrency, fields } = await resolvePartyAmount(context, input);
  const { amount, baseAmount, exchangeRate } = fields;
  const debtCurrency = await getCurrencyOnDate(context, input.debtCurrency ?? currency.id, input.businessDate);
  const discount = parseAmount(input.discount ?? '0', debtCurrency, 'discount');
  const settledAmount = resolveSettledAmount(amount, { ...currency, exchangeRate }, debtCurrency, input.settledAmount);
  if (settledAmount + discount === 0) throw new BusinessRuleError('mustBePositive', {}, 'amount');

  const filter = { partyId: party.id, currency: debtCurrency.id, direction };
  const chosenItems = await loadChosenItems(context.db, filter, input.chosenItemIds);
  const oldestItems = await loadOldestItems(context.db, filter, settledAmount + discount);
  const settlement = settleDebts({
    direction,
    partyType: party.type,
    currency: debtCurrency.id,
    baseCurrency: baseCurrency.id,
    amount: settledAmount,
    baseAmount,
    discount,
    openItems: unionBy(oldestItems, chosenItems, ({ documentId, account }) => `${documentId} ${account}`),
    chosenItemIds: input.chosenItemIds,
  });
  const valuations = [
    { currency: debtCurrency, amount: settledAmount, expectedAmount: convertAmount(amount, currency, debtCurrency) },
    { currency: baseCurrency, amount: baseAmount, expectedAmount: convertAmount(amount, currency, baseCurrency) },
  ];
  return { fields, settlement, valuations };
}
