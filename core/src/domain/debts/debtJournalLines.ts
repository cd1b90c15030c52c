import { buildBaseCurrencyLine, reverseJournalLine, type JournalLine } from '../ledger';
import type { OpenItem } from './openItems';
import { applyDirection, type DebtSettlement, type MoneyDirection } from './settlement';

interface Money {
  currency: string;
  amount: number;
  baseAmount: number;
}

/** Each cheque is a subledger of its account, so the account's balances are the outstanding cheques. */
export const CHEQUE_ACCOUNTS = { in: 'chequesReceivable', out: 'chequesPayable' } as const;

/** A debit if `direction` is `in`, and a credit if it is `out`. */
export function buildDirectedLine(
  direction: MoneyDirection,
  account: JournalLine['account'],
  subledgerId: string,
  { currency, amount, baseAmount }: Money,
): JournalLine {
  const line = { account, subledgerId, currency, amount, baseAmount };
  return direction === 'in' ? line : reverseJournalLine(line);
}

export function buildAllocationLines(partyId: string, currency: string, allocations: OpenItem[]): JournalLine[] {
  return allocations.map(({ documentId, account, amount, baseAmount }) =>
    reverseJournalLine({ account, subledgerId: partyId, currency, amount, baseAmount, openItemId: documentId }),
  );
}

/** A voucher's journal lines, except the line of its cash, bank account or cheque. */
export function buildSettlementLines(
  voucher: { id: string; baseCurrency: string; party: { id: string }; settlement: DebtSettlement },
  direction: MoneyDirection,
): JournalLine[] {
  const { currency, allocations, advance, baseDiscount, baseExchangeLoss } = voucher.settlement;
  const advanceLine = buildDirectedLine(direction, advance.account, voucher.party.id, { ...advance, currency });
  return [
    ...buildAllocationLines(voucher.party.id, currency, allocations),
    { ...reverseJournalLine(advanceLine), openItemId: voucher.id },
    buildBaseCurrencyLine(voucher, 'settlementDiscounts', applyDirection(direction, baseDiscount)),
    buildBaseCurrencyLine(voucher, 'exchangeDifferences', baseExchangeLoss),
  ];
}
