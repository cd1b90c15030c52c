import { compact } from 'es-toolkit';
import { CHART_OF_ACCOUNTS, type AccountCategory, type IsoDate, type LedgerAccount } from '../../domain';
import type { Report } from '../../domain/reports';
import { getTranslator } from '../i18n';
import { createTextWriter, toFixedDecimal, type ByteSink, type RowWriter } from '../reports';

export interface LedgerPosting {
  /** Consecutive postings with equal keys form one transaction. */
  entryKey: string;
  businessDate: IsoDate;
  number: string | null;
  description: string;
  account: LedgerAccount;
  subledgerName: string | null;
  currency: string;
  amount: number;
  baseAmount: number;
}

/** hledger infers an account's type from these names. */
const ROOT_ACCOUNTS: Record<AccountCategory, string> = {
  asset: 'assets',
  liability: 'liabilities',
  equity: 'equity',
  income: 'income',
  expense: 'expenses',
  private: 'private',
};

/** Returns a name such as `assets:1100 Cash registers`. It is English whatever the language of the export. */
export function getLedgerAccountName(account: LedgerAccount): string {
  const { category, number } = CHART_OF_ACCOUNTS[account];
  const t = getTranslator('en', 'reportText');
  return `${ROOT_ACCOUNTS[category]}:${number} ${t(`accounts.${account}`)}`;
}

/** Replaces the characters that start a line, comment, tag, posting date or note, since the format has no escapes. */
function sanitizeText(text: string): string {
  return text.replace(/[\p{Cc}\s;:[\]|]+/gu, ' ').trim();
}

/** Writes the plain-text format of ledger and hledger, in the base currency. */
export function createLedgerWriter(
  journal: Pick<Report, 'businessName' | 'baseCurrency' | 'decimalsByCurrency'>,
  sink: ByteSink,
): RowWriter<LedgerPosting> {
  const { businessName, baseCurrency, decimalsByCurrency } = journal;

  function formatMoney(amount: number, currency: string): string {
    return `${toFixedDecimal(amount, decimalsByCurrency[currency] ?? 0)} ${currency}`;
  }

  function formatPosting(posting: LedgerPosting, previous: LedgerPosting | undefined): string {
    const { businessDate, number, account, currency } = posting;
    const foreignAmount = currency !== baseCurrency && formatMoney(posting.amount, currency);
    const comment = sanitizeText(compact([posting.subledgerName, foreignAmount]).join(', '));
    const line = `    ${getLedgerAccountName(account)}  ${formatMoney(posting.baseAmount, baseCurrency)}${comment && `  ; ${comment}`}\n`;
    if (posting.entryKey === previous?.entryKey) return line;
    return `\n${compact([businessDate, number && `(${number})`, sanitizeText(posting.description)]).join(' ')}\n${line}`;
  }

  return createTextWriter(sink, {
    header: `; ${sanitizeText(businessName)}\n`,
    formatRows: (postings, previous) =>
      postings.map((posting, index) => formatPosting(posting, postings[index - 1] ?? previous)).join(''),
  });
}
