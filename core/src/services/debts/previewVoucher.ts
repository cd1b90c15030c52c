import { sumBy } from 'es-toolkit';
import type { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import {
  applyDirection,
  filterSettleableItems,
  type DebtSettlement,
  type MoneyDirection,
  type OpenItem,
} from '../../domain/debts';
import { defineQuery, requirePermission, type ServiceContext } from '../shared';
import { VOUCHER_PERMISSIONS } from './debtAccess';
import { loadOpenItems } from './loadOpenItems';
import { prepareVoucher, voucherAmountsSchema } from './prepareVoucher';

type PreviewRequest = z.input<typeof voucherAmountsSchema> & { direction: MoneyDirection; debtCurrency: string };

/** Amounts are in `currency`, and balances are positive when the party owes the shop. */
export interface VoucherPreview {
  currency: string;
  balance: number;
  balanceAfter: number;
  /** What settles the whole balance, after the discount. Negative when the balance is on the other side. */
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
    const amountDue = applyDirection(direction, balance) - (discountOnly?.discount ?? 0);
    return {
      currency,
      balance,
      balanceAfter,
      amountDue,
      openItems: filterSettleableItems(items, direction),
      settlement,
    };
  },
});
