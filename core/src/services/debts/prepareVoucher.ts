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
  /** The value of `amount` in `debtCurrency`, if that differs from `currency`. Defaults to the converted amount. */
  settledAmount: allowBlank(positiveDecimalField),
  /** In `debtCurrency`. */
  discount: allowBlank(decimalField),
  chosenItemIds: z.array(idSchema).default([]),
});

/** The voucher's value in `currency`: `amount` as entered, and `expectedAmount` at the shop's rates on its date. */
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
  enteredAmount: string | null,
): number {
  if (debtCurrency.id === currency.id) return amount;
  if (enteredAmount !== null) return parseAmount(enteredAmount, debtCurrency, 'settledAmount');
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
