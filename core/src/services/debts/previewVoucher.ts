import type { z } from 'zod';
import { BusinessRuleError, convertAmount, parseDateText, PARTY_ACCOUNTS } from '../../domain';
import type { CurrencyAmount } from '../../domain/accounts';
import { exchangeRateField } from '../../domain/currencies';
import {
  applyDirection,
  sumOpenItems,
  type DebtSettlement,
  type MoneyDirection,
  type OpenItem,
} from '../../domain/debts';
import { getCurrencyOnDate } from '../currencies';
import { defineQuery, requirePermission, type PageRequest, type ServiceContext } from '../framework';
import { getSubledgerBalances } from '../ledger';
import { requireBalanceAccess } from '../parties';
import { VOUCHER_PERMISSIONS } from './debtAccess';
import { loadChosenItems, loadSettleablePage, type SettleableItemFilter } from './loadOpenItems';
import { prepareVoucher, voucherAmountsSchema } from './prepareVoucher';

type PreviewRequest = z.input<typeof voucherAmountsSchema> & { direction: MoneyDirection; debtCurrency: string };

/** Balances are in `currency`, and positive when the party owes the shop. */
export interface VoucherPreview {
  currency: string;
  balance: number;
  balanceAfter: number;
  /** The party's non-zero balances in every currency. */
  balances: CurrencyAmount[];
  /**
   * The amount that settles `balance` after the discount, in the payment's currency. Negative if the balance is owed in
   * the opposite direction.
   */
  amountDue: number;
  /** The amount that settles `chosenItems` after the discount, in the payment's currency. */
  chosenAmount: number;
  hasSeveralOpenItems: boolean;
  chosenItems: OpenItem[];
  /** Null while the draft is incomplete or invalid. */
  settlement: DebtSettlement | null;
}

async function findDraftSettlement(context: ServiceContext, draft: PreviewRequest): Promise<DebtSettlement | null> {
  const { data: input } = voucherAmountsSchema.safeParse(draft);
  if (!input) return null;
  try {
    return (await prepareVoucher(context, draft.direction, input)).settlement;
  } catch (error) {
    if (error instanceof BusinessRuleError) return null;
    throw error;
  }
}

async function convertToPaymentCurrency(
  context: ServiceContext,
  debtAmount: number,
  draft: PreviewRequest,
): Promise<number> {
  if (!draft.currency || draft.currency === draft.debtCurrency) return debtAmount;
  const date = parseDateText(draft.businessDate ?? '');
  const debtCurrency = await getCurrencyOnDate(context, draft.debtCurrency, date);
  const currency = await getCurrencyOnDate(context, draft.currency, date);
  const exchangeRate = exchangeRateField.safeParse(draft.exchangeRate).data ?? currency.exchangeRate;
  return convertAmount(debtAmount, debtCurrency, { ...currency, exchangeRate });
}

export const previewVoucher = defineQuery({
  permission: Object.values(VOUCHER_PERMISSIONS),
  async run(context, draft: PreviewRequest): Promise<VoucherPreview> {
    const { direction, partyId, debtCurrency: currency } = draft;
    requirePermission(context.user, VOUCHER_PERMISSIONS[direction]);
    await requireBalanceAccess(context, partyId);
    const filter = { direction, partyId, currency };
    const settlement = await findDraftSettlement(context, draft);
    const balances = await getSubledgerBalances(context.db, PARTY_ACCOUNTS, partyId);
    const balance = balances.find((row) => row.currency === currency)?.amount ?? 0;
    const balanceAfter = balance - applyDirection(direction, settlement ? settlement.amount + settlement.discount : 0);
    // `settlement` is null while `amount` is blank, so the discount is read from the same draft with a zero amount.
    const discountSettlement = await findDraftSettlement(context, { ...draft, amount: '0', settledAmount: null });
    const chosenItems = await loadChosenItems(context.db, filter, draft.chosenItemIds ?? []);
    const toAmountDue = (debt: number): Promise<number> =>
      convertToPaymentCurrency(context, debt - (discountSettlement?.discount ?? 0), draft);
    return {
      currency,
      balance,
      balanceAfter,
      balances: balances.filter(({ amount }) => amount !== 0),
      amountDue: await toAmountDue(applyDirection(direction, balance)),
      chosenAmount: await toAmountDue(sumOpenItems(chosenItems).amount),
      hasSeveralOpenItems: (await loadSettleablePage(context.db, filter)).rows.length > 1,
      chosenItems,
      settlement,
    };
  },
});

/** The open items that a voucher can settle, oldest first. */
export const listSettleableItems = defineQuery({
  permission: Object.values(VOUCHER_PERMISSIONS),
  async run(context, request: SettleableItemFilter & PageRequest) {
    requirePermission(context.user, VOUCHER_PERMISSIONS[request.direction]);
    await requireBalanceAccess(context, request.partyId);
    return loadSettleablePage(context.db, request);
  },
});
