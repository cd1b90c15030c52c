import { isolateLeftToRight } from '@retail/common/text';
import { compact } from 'es-toolkit';
import type { DocumentOf } from '../../domain';
import { isolateUserText } from '../userText';
import { buildBalanceSection, type BalanceChange } from './balanceSection';
import type { DocumentContent, PrintRow } from './printableDocument';
import { type PrintFormat } from './printFormat';

type Voucher = DocumentOf<'receipt' | 'payment'>;

function buildTenderFields({ tender }: Voucher, { labels }: PrintFormat): PrintRow[] {
  if (tender.method !== 'cheque') return [{ label: labels.voucher.method, value: labels[tender.method] }];
  const { number, bankName, dueDate } = tender.cheque;
  return compact([
    { label: labels.voucher.chequeNumber, value: isolateLeftToRight(number) },
    bankName !== '' && { label: labels.voucher.bankName, value: isolateUserText(bankName) },
    { label: labels.dueDate, value: isolateLeftToRight(dueDate) },
  ]);
}

function buildAmountRows({ amount, currency, settlement }: Voucher, { labels, formatMoney }: PrintFormat): PrintRow[] {
  return compact<PrintRow | false>([
    { label: labels.amount, value: formatMoney(amount, currency), emphasis: 'total' },
    settlement.currency !== currency && {
      label: labels.voucher.countedAs,
      value: formatMoney(settlement.amount, settlement.currency),
    },
    settlement.discount !== 0 && {
      label: labels.discount,
      value: formatMoney(settlement.discount, settlement.currency),
    },
  ]);
}

export function buildVoucherContent(
  voucher: Voucher,
  balanceChange: BalanceChange | null,
  format: PrintFormat,
): DocumentContent {
  const { labels } = format;
  return {
    title: labels.titles[voucher.type],
    number: voucher.number,
    marks: [],
    fields: [
      { label: labels.date, value: format.formatDocumentDate(voucher) },
      { label: labels.user, value: voucher.userName },
      { label: labels.voucher.parties[voucher.type], value: isolateUserText(voucher.party.name) },
      ...buildTenderFields(voucher, format),
    ],
    lines: [],
    sections: compact([{ rows: buildAmountRows(voucher, format) }, buildBalanceSection(balanceChange, format)]),
    note: voucher.note,
    signatureLabel: labels.voucher.signature,
  };
}
