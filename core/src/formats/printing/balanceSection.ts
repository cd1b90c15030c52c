import type { PrintRow, PrintSection } from './printableDocument';
import type { PrintFormat } from './printFormat';

/** A party's balance before and after a document. It is positive when the party owes the shop. */
export interface BalanceChange {
  currency: string;
  previous: number;
  next: number;
}

/** Prints the absolute `balance` and names the debtor in the label, since a sign would be ambiguous to the party. */
export function buildBalanceRow(label: string, balance: number, currency: string, format: PrintFormat): PrintRow {
  const side = balance > 0 ? format.t('owedByParty') : format.t('owedToParty');
  return {
    label: balance === 0 ? label : `${label} (${side})`,
    value: format.formatMoney(Math.abs(balance), currency),
  };
}

/** Returns null without a `change`, or if both of its balances are zero. */
export function buildBalanceSection(change: BalanceChange | null, format: PrintFormat): PrintSection | null {
  if (!change || (change.previous === 0 && change.next === 0)) return null;
  return {
    rows: [
      buildBalanceRow(format.t('previousBalance'), change.previous, change.currency, format),
      { ...buildBalanceRow(format.t('newBalance'), change.next, change.currency, format), emphasis: 'bold' },
    ],
  };
}
