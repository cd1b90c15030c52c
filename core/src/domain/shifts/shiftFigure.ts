import { sumBy } from 'es-toolkit';
import type { JournalLine, LedgerAccount } from '../ledger';
import type { ShiftReport } from './shiftReport';

/** The account whose sum is each part of a shift's sales. */
export const SALES_PART_ACCOUNTS = {
  cash: 'cashRegister',
  card: 'bank',
  credit: 'receivable',
  rounding: 'rounding',
} as const satisfies Record<string, LedgerAccount>;
export type SalesPart = keyof typeof SALES_PART_ACCOUNTS;

/** Identifies a figure of a `ShiftReport`. */
export type ShiftFigure =
  | { kind: 'sales' | 'returns' | 'voids' }
  | { kind: 'salesPart'; part: SalesPart }
  | { kind: 'sellerSales'; userId: string }
  | { kind: 'movement'; currency: string; documentType: string }
  | { kind: 'earlierVoids' | 'otherDevices' | 'expected'; currency: string };

/** An amount, or for `voids` a count. */
export function getShiftFigureValue({ sales, cashFlows, voidCount }: ShiftReport, figure: ShiftFigure): number {
  const cashFlow = cashFlows.find(({ currency }) => 'currency' in figure && currency === figure.currency);
  switch (figure.kind) {
    case 'sales':
      return sales.total;
    case 'returns':
      return sales.returnTotal;
    case 'voids':
      return voidCount;
    case 'salesPart':
      return sales[figure.part];
    case 'sellerSales':
      return sales.otherSellers?.find(({ userId }) => userId === figure.userId)?.total ?? 0;
    case 'movement':
      return cashFlow?.movements.find(({ documentType }) => documentType === figure.documentType)?.amount ?? 0;
    case 'earlierVoids':
    case 'otherDevices':
    case 'expected':
      return cashFlow?.[figure.kind] ?? 0;
  }
}

export function listRegisterLines<Line extends JournalLine>(lines: readonly Line[], cashRegisterId: string): Line[] {
  return lines.filter(({ account, subledgerId }) => account === 'cashRegister' && subledgerId === cashRegisterId);
}

export function sumCurrencyLines(lines: readonly JournalLine[], currency: string): number {
  return sumBy(lines, (line) => (line.currency === currency ? line.amount : 0));
}

/** In the base currency. */
export function sumSalesPart(lines: readonly JournalLine[], part: SalesPart): number {
  return sumBy(lines, (line) => (line.account === SALES_PART_ACCOUNTS[part] ? line.baseAmount : 0));
}
