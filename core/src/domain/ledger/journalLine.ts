import { negate, type IsoDate } from '../values';
import type { LedgerAccount } from './chartOfAccounts';

/** Debits are positive and credits negative. */
export interface JournalLine {
  account: LedgerAccount;
  /** The party, money account or category within `account`, or an empty string. */
  subledgerId: string;
  currency: string;
  amount: number;
  baseAmount: number;
  /** On a party account, the document whose debt this line settles. The default is the line's own document. */
  openItemId?: string;
  /** The default is the document's date. The lines of each date must balance. */
  businessDate?: IsoDate;
}

export function buildBaseCurrencyLine(
  document: { baseCurrency: string },
  account: LedgerAccount,
  baseAmount: number,
  subledgerId = '',
): JournalLine {
  return { account, subledgerId, currency: document.baseCurrency, amount: baseAmount, baseAmount };
}

export function reverseJournalLine(line: JournalLine): JournalLine {
  return { ...line, amount: negate(line.amount), baseAmount: negate(line.baseAmount) };
}
