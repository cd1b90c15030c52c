import type { PrintRow, PrintSection } from './printableDocument';
import type { PrintFormat } from './printFormat';

/** A party's balance before and after a document. It is positive when the party owes the shop. */
export interface BalanceChange {
  currency: string;
  previous: number;
  next: number;
}

/** Says in words who owes the balance, since the party reads the paper and a sign would be ambiguous. */
export function buildBalanceRow(label: string, balance: number, currency: string, format: PrintFormat): PrintRow {
  const side = balance > 0 ? format.t('owedByParty') : format.t('owedToParty');
  return {
    label: balance === 0 ? label : `${label} (${side})`,
    value: format.formatMoney(Math.abs(balance), currency),
  };
}

/** Null for a party that owes nothing either way. */
export function buildBalanceSection(change: BalanceChange | null, format: PrintFormat): PrintSection | null {
  if (!change || (change.previous === 0 && change.next === 0)) return null;
  return {
    rows: [
      buildBalanceRow(format.t('previousBalance'), change.previous, change.currency, format),
      { ...buildBalanceRow(format.t('newBalance'), change.next, change.currency, format), emphasis: 'bold' },
    ],
  };
}
