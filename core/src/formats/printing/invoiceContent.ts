import { isolateLeftToRight } from '@retail/common/text';
import { compact, sumBy } from 'es-toolkit';
import {
  formatDecimal,
  formatQuantity,
  getInvoiceTraits,
  getLineAmount,
  getTenderedAmount,
  isReturnType,
  summarizeInvoice,
  type Invoice,
  type InvoiceLine,
} from '../../domain';
import { formatExchangeRate } from '../../domain/currencies';
import { isolateUserText } from '../userText';
import { buildBalanceSection, type BalanceChange } from './balanceSection';
import type { DocumentContent, PrintLine, PrintRow } from './printableDocument';
import { type PrintFormat } from './printFormat';

const SOURCE_LABEL_KEYS = { quote: 'sourceQuote', invoice: 'sourceInvoice' } as const;

function getTitle({ type, vat, party }: Invoice, hasTaxNumber: boolean, { t }: PrintFormat): string {
  if (type !== 'sale' || vat === 0 || !hasTaxNumber) return t(`titles.${type}`);
  return party?.taxNumber ? t('titles.taxInvoice') : t('titles.simplifiedTaxInvoice');
}

function buildFields(invoice: Invoice, format: PrintFormat): PrintRow[] {
  const { t, getCurrencySymbol } = format;
  const { party, currency, baseCurrency } = invoice;
  const { partyRole, sourceKind } = getInvoiceTraits(invoice.type);
  const buildCodeField = (label: string, code?: string | null) => !!code && { label, value: isolateLeftToRight(code) };
  return compact([
    { label: t('date'), value: format.formatDocumentDate(invoice) },
    { label: t('user'), value: invoice.userName },
    party && { label: t(partyRole), value: isolateUserText(party.name) },
    buildCodeField(t('taxNumber'), party?.taxNumber),
    sourceKind && buildCodeField(t(SOURCE_LABEL_KEYS[sourceKind]), invoice.source?.number),
    buildCodeField(t('supplierNumber'), invoice.externalNumber),
    buildCodeField(t('dueDate'), invoice.dueDate),
    currency !== baseCurrency && {
      label: t('exchangeRate'),
      value: formatExchangeRate(invoice.exchangeRate, getCurrencySymbol(currency), getCurrencySymbol(baseCurrency)),
    },
  ]);
}

function listBatchTexts({ allocations }: InvoiceLine, { t }: PrintFormat): string[] {
  return allocations
    .filter(({ lotNumber, expiryDate }) => lotNumber || expiryDate)
    .map(({ lotNumber, expiryDate, quantityThousandths }) =>
      compact([
        lotNumber && `${t('lot')} ${isolateLeftToRight(lotNumber)}`,
        expiryDate && `${t('expiry')}\u00A0${isolateLeftToRight(expiryDate)}`,
        allocations.length > 1 && `(${formatQuantity(quantityThousandths)})`,
      ]).join(' '),
    );
}

function formatRate(vatRate: string): string {
  return isolateLeftToRight(`${vatRate}%`);
}

function buildLine(line: InvoiceLine, { currency, vat }: Invoice, format: PrintFormat): PrintLine {
  const { t, formatAmount } = format;
  const { bonusQuantity = '0', discount } = line;
  return {
    name: isolateUserText(line.itemName),
    quantity: `${formatDecimal(line.quantity)} ${isolateUserText(line.unitName)}`,
    unitPrice: format.formatPrice(line.unitPrice, currency),
    amount: formatAmount(getLineAmount(line, format.getCurrency(currency)), currency),
    details: compact([
      bonusQuantity !== '0' && `${t('bonus')} ${formatDecimal(bonusQuantity)}`,
      discount !== 0 && `${t('discount')} ${formatAmount(discount, currency)}`,
      ...listBatchTexts(line, format),
    ]),
    vat: vat === 0 ? undefined : { rate: formatRate(line.vatRate), amount: formatAmount(line.vat, currency) },
  };
}

function buildTotalRows(invoice: Invoice, format: PrintFormat): PrintRow[] {
  const { t } = format;
  const { currency, discount, freight = 0, total, pricesIncludeVat } = invoice;
  const { subtotal, vatTotals } = summarizeInvoice(invoice, format.getCurrency(currency));
  const buildRow = (label: string, amount: number) => ({ label, value: format.formatAmount(amount, currency) });
  const vatRows = vatTotals.flatMap(({ vatRate, net, vat }) => [
    buildRow(t('taxableAmount'), net),
    buildRow(`${pricesIncludeVat ? t('includedVat') : t('vat')} ${formatRate(vatRate)}`, vat),
  ]);
  return compact<PrintRow | false>([
    (subtotal !== total || discount > 0) && buildRow(t('subtotal'), subtotal),
    discount > 0 && buildRow(t('discount'), -discount),
    ...(pricesIncludeVat ? [] : vatRows),
    freight > 0 && buildRow(t('freight'), freight),
    { label: t('total'), value: format.formatMoney(total, currency), emphasis: 'total' },
    ...(pricesIncludeVat ? vatRows : []),
  ]);
}

function buildSettlementRows(invoice: Invoice, { t, formatAmount, formatMoney }: PrintFormat): PrintRow[] {
  function buildRow(label: string, amount: number, currency: string): PrintRow | false {
    const formatValue = currency === invoice.currency ? formatAmount : formatMoney;
    return amount !== 0 && { label, value: formatValue(amount, currency) };
  }

  const creditAmount = sumBy(invoice.credits, (credit) => credit.amount);
  return compact([
    ...invoice.payments.flatMap((payment) => [
      buildRow(t('rounding'), payment.rounding, payment.currency),
      buildRow(payment.accountType === 'bank' ? t('bank') : t('cash'), getTenderedAmount(payment), payment.currency),
      buildRow(t('change'), payment.change, payment.currency),
    ]),
    buildRow(isReturnType(invoice.type) ? t('accountCredit') : t('credit'), creditAmount, invoice.currency),
  ]);
}

export function buildInvoiceContent(
  invoice: Invoice,
  { hasTaxNumber, balanceChange }: { hasTaxNumber: boolean; balanceChange: BalanceChange | null },
  format: PrintFormat,
): DocumentContent {
  const settlementRows = buildSettlementRows(invoice, format);
  return {
    title: getTitle(invoice, hasTaxNumber, format),
    number: invoice.number,
    marks: [],
    fields: buildFields(invoice, format),
    lines: invoice.lines.map((line) => buildLine(line, invoice, format)),
    sections: compact([
      { rows: buildTotalRows(invoice, format) },
      settlementRows.length > 0 && { rows: settlementRows },
      buildBalanceSection(balanceChange, format),
    ]),
    note: invoice.note,
    barcode: invoice.number,
  };
}
