import { sumBy } from 'es-toolkit';
import type { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, convertAmount } from '../../domain';
import { exchangeRateField } from '../../domain/currencies';
import {
  applyDirection,
  filterSettleableItems,
  type DebtSettlement,
  type MoneyDirection,
  type OpenItem,
} from '../../domain/debts';
import { defineQuery, getMasterRecord, requirePermission, type ServiceContext } from '../shared';
import { VOUCHER_PERMISSIONS } from './debtAccess';
import { loadOpenItems } from './loadOpenItems';
import { prepareVoucher, voucherAmountsSchema } from './prepareVoucher';

type PreviewRequest = z.input<typeof voucherAmountsSchema> & { direction: MoneyDirection; debtCurrency: string };

/** Balances are in `currency`, and positive when the party owes the shop. */
export interface VoucherPreview {
  currency: string;
  balance: number;
  balanceAfter: number;
  /** What settles the whole balance after the discount, in the payment's currency. Negative for the other side. */
  amountDue: number;
  /** What the voucher can settle, oldest first. */
  openItems: OpenItem[];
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

async function convertToPaymentCurrency(db: Db, debtAmount: number, draft: PreviewRequest): Promise<number> {
  const debtCurrency = await getMasterRecord(db, 'currency', draft.debtCurrency);
  if (!draft.currency || draft.currency === debtCurrency.id) return debtAmount;
  const currency = await getMasterRecord(db, 'currency', draft.currency);
  const exchangeRate = exchangeRateField.safeParse(draft.exchangeRate).data ?? currency.exchangeRate;
  return convertAmount(debtAmount, debtCurrency, { ...currency, exchangeRate });
}

export const previewVoucher = defineQuery({
  permission: Object.values(VOUCHER_PERMISSIONS),
  async run(context, draft: PreviewRequest): Promise<VoucherPreview> {
    const { direction, partyId, debtCurrency: currency } = draft;
    requirePermission(context.user, VOUCHER_PERMISSIONS[direction]);
    const items = await loadOpenItems(context, partyId, currency);
    const settlement = await findDraftSettlement(context, draft);
    const balance = sumBy(items, ({ amount }) => amount);
    const balanceAfter = balance - applyDirection(direction, settlement ? settlement.amount + settlement.discount : 0);
    const discountOnly = await findDraftSettlement(context, { ...draft, amount: '0', settledAmount: null });
    const debtAmount = applyDirection(direction, balance) - (discountOnly?.discount ?? 0);
    return {
      currency,
      balance,
      balanceAfter,
      amountDue: await convertToPaymentCurrency(context.db, debtAmount, draft),
      openItems: filterSettleableItems(items, direction),
      settlement,
    };
  },
});
