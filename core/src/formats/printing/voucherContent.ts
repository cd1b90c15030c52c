import { isolateLeftToRight } from '@retail/common/text';
import { compact } from 'es-toolkit';
import type { DocumentOf } from '../../domain';
import { isolateUserText } from '../userText';
import { buildBalanceSection, type BalanceChange } from './balanceSection';
import type { DocumentContent, PrintRow } from './printableDocument';
import { type PrintFormat } from './printFormat';

type Voucher = DocumentOf<'receipt' | 'payment'>;

function buildTenderFields({ tender }: Voucher, { t }: PrintFormat): PrintRow[] {
  if (tender.method !== 'cheque') return [{ label: t('voucher.method'), value: t(tender.method) }];
  const { number, bankName, dueDate } = tender.cheque;
  return compact([
    { label: t('voucher.chequeNumber'), value: isolateLeftToRight(number) },
    bankName !== '' && { label: t('voucher.bankName'), value: isolateUserText(bankName) },
    { label: t('dueDate'), value: isolateLeftToRight(dueDate) },
  ]);
}

function buildAmountRows({ amount, currency, settlement }: Voucher, { t, formatMoney }: PrintFormat): PrintRow[] {
  return compact<PrintRow | false>([
    { label: t('amount'), value: formatMoney(amount, currency), emphasis: 'total' },
    settlement.currency !== currency && {
      label: t('voucher.countedAs'),
      value: formatMoney(settlement.amount, settlement.currency),
    },
    settlement.discount !== 0 && {
      label: t('discount'),
      value: formatMoney(settlement.discount, settlement.currency),
    },
  ]);
}

export function buildVoucherContent(
  voucher: Voucher,
  balanceChange: BalanceChange | null,
  format: PrintFormat,
): DocumentContent {
  const { t } = format;
  return {
    title: t(`titles.${voucher.type}`),
    number: voucher.number,
    marks: [],
    fields: [
      { label: t('date'), value: format.formatDocumentDate(voucher) },
      { label: t('user'), value: voucher.userName },
      { label: t(`voucher.parties.${voucher.type}`), value: isolateUserText(voucher.party.name) },
      ...buildTenderFields(voucher, format),
    ],
    lines: [],
    sections: compact([{ rows: buildAmountRows(voucher, format) }, buildBalanceSection(balanceChange, format)]),
    note: voucher.note,
    signatureLabel: t('voucher.signature'),
  };
}
