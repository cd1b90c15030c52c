import { unionBy } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import {
  allowBlank,
  BusinessRuleError,
  checkAmountLimit,
  convertAmount,
  currencyCodeSchema,
  decimalField,
  idSchema,
  parseAmount,
  PARTY_ACCOUNTS,
  positiveDecimalField,
  type Currency,
} from '../../domain';
import {
  applyDirection,
  convertPayment,
  settleDebts,
  sumOpenItems,
  VOUCHER_TYPES,
  type DebtSettlement,
  type MoneyDirection,
  type OpenItem,
  type PartyAmount,
} from '../../domain/debts';
import { getCurrencyOnDate } from '../currencies';
import { findOriginal, type ServiceContext } from '../framework';
import { getSubledgerBalances } from '../ledger';
import type { Valuation } from './checkValuation';
import { loadChosenItems, loadOldestItems, type SettleableItemFilter } from './loadOpenItems';
import { repeatsVoucher } from './originalVoucher';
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

interface PreparedVoucher {
  fields: PartyAmount;
  settlement: DebtSettlement;
  valuations: Valuation[];
}

/** The debts that a voucher can be meant to clear exactly, less `discount`: the whole balance, and `chosenItems`. */
async function listWholeDebts(
  db: Db,
  { partyId, currency, direction }: SettleableItemFilter,
  chosenItems: readonly OpenItem[],
  discount: number,
): Promise<number[]> {
  const balances = await getSubledgerBalances(db, PARTY_ACCOUNTS, partyId);
  const balance = applyDirection(direction, balances.find((row) => row.currency === currency)?.amount ?? 0);
  return [balance, sumOpenItems(chosenItems).amount].map((debt) => debt - discount);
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
  const filter = { partyId: party.id, currency: debtCurrency.id, direction };
  const chosenItems = await loadChosenItems(context.db, filter, input.chosenItemIds);

  const isConverted = debtCurrency.id !== currency.id;
  const wholeDebts = isConverted ? await listWholeDebts(context.db, filter, chosenItems, discount) : [];
  const original = findOriginal(context, [VOUCHER_TYPES[direction]]);
  // A correction rounds as its original did, although the balance may have changed since.
  if (original?.settlement.currency === debtCurrency.id) wholeDebts.unshift(original.settlement.amount);
  const convertToDebt = (source: Currency): number =>
    isConverted ? checkAmountLimit(convertPayment(amount, source, debtCurrency, wholeDebts), 'amount') : amount;
  const settledAmount =
    isConverted && input.settledAmount !== null
      ? parseAmount(input.settledAmount, debtCurrency, 'settledAmount')
      : convertToDebt({ ...currency, exchangeRate });
  if (settledAmount + discount === 0) throw new BusinessRuleError('mustBePositive', {}, 'amount');

  const terms = { currency: debtCurrency.id, amount: settledAmount, discount };
  if (original && (await repeatsVoucher(context.db, original, { fields, terms, chosenItemIds: input.chosenItemIds })))
    return { fields, settlement: original.settlement, valuations: [] };

  const oldestItems = await loadOldestItems(context.db, filter, settledAmount + discount);
  const openItems = unionBy(oldestItems, chosenItems, ({ documentId, account }) => `${documentId} ${account}`);
  const settlement = settleDebts({
    direction,
    partyType: party.type,
    currency: debtCurrency.id,
    baseCurrency: baseCurrency.id,
    amount: settledAmount,
    baseAmount,
    discount,
    // What was settled from the original's advance is an open item of the original, and passes to its replacement.
    openItems: openItems.filter(({ documentId }) => documentId !== original?.id),
    chosenItemIds: input.chosenItemIds,
  });
  const valuations = [
    { currency: debtCurrency, amount: settledAmount, expectedAmount: convertToDebt(currency) },
    { currency: baseCurrency, amount: baseAmount, expectedAmount: convertAmount(amount, currency, baseCurrency) },
  ];
  return { fields, settlement, valuations };
}
