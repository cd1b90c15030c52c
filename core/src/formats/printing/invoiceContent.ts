import { isolateLeftToRight } from '@retail/common/text';
import { compact, sumBy } from 'es-toolkit';
import {
  formatDecimal,
  formatQuantity,
  getLineAmount,
  getTenderedAmount,
  isReturnType,
  isSupplierInvoice,
  summarizeInvoice,
  type Invoice,
  type InvoiceLine,
} from '../../domain';
import { formatExchangeRate } from '../../domain/currencies';
import { isolateUserText } from '../userText';
import { buildBalanceSection, type BalanceChange } from './balanceSection';
import type { DocumentContent, PrintLine, PrintRow } from './printableDocument';
import { type PrintFormat } from './printFormat';

function getTitle({ type, vat, party }: Invoice, hasTaxNumber: boolean, { labels }: PrintFormat): string {
  if (type !== 'sale' || vat === 0 || !hasTaxNumber) return labels.titles[type];
  return party?.taxNumber ? labels.titles.taxInvoice : labels.titles.simplifiedTaxInvoice;
}

function buildFields(invoice: Invoice, format: PrintFormat): PrintRow[] {
  const { labels, getCurrencySymbol } = format;
  const { type, party, currency, baseCurrency } = invoice;
  const buildCodeField = (label: string, code?: string | null) => !!code && { label, value: isolateLeftToRight(code) };
  return compact([
    { label: labels.date, value: format.formatDocumentDate(invoice) },
    { label: labels.user, value: invoice.userName },
    party && { label: isSupplierInvoice(type) ? labels.supplier : labels.customer, value: isolateUserText(party.name) },
    buildCodeField(labels.taxNumber, party?.taxNumber),
    buildCodeField(isReturnType(type) ? labels.sourceInvoice : labels.sourceQuote, invoice.source?.number),
    buildCodeField(labels.supplierNumber, invoice.externalNumber),
    buildCodeField(labels.dueDate, invoice.dueDate),
    currency !== baseCurrency && {
      label: labels.exchangeRate,
      value: formatExchangeRate(invoice.exchangeRate, getCurrencySymbol(currency), getCurrencySymbol(baseCurrency)),
    },
  ]);
}

function listBatchTexts({ allocations }: InvoiceLine, { labels }: PrintFormat): string[] {
  return allocations
    .filter(({ lotNumber, expiryDate }) => lotNumber || expiryDate)
    .map(({ lotNumber, expiryDate, quantityThousandths }) =>
      compact([
        lotNumber && `${labels.lot} ${isolateLeftToRight(lotNumber)}`,
        expiryDate && `${labels.expiry}\u00A0${isolateLeftToRight(expiryDate)}`,
        allocations.length > 1 && `(${formatQuantity(quantityThousandths)})`,
      ]).join(' '),
    );
}

function formatRate(vatRate: string): string {
  return isolateLeftToRight(`${vatRate}%`);
}

function buildLine(line: InvoiceLine, { currency, vat }: Invoice, format: PrintFormat): PrintLine {
  const { labels, formatAmount } = format;
  const { bonusQuantity = '0', discount } = line;
  return {
    name: isolateUserText(line.itemName),
    quantity: `${formatDecimal(line.quantity)} ${isolateUserText(line.unitName)}`,
    unitPrice: format.formatPrice(line.unitPrice, currency),
    amount: formatAmount(getLineAmount(line, format.getCurrency(currency)), currency),
    details: compact([
      bonusQuantity !== '0' && `${labels.bonus} ${formatDecimal(bonusQuantity)}`,
      discount !== 0 && `${labels.discount} ${formatAmount(discount, currency)}`,
      ...listBatchTexts(line, format),
    ]),
    vat: vat === 0 ? undefined : { rate: formatRate(line.vatRate), amount: formatAmount(line.vat, currency) },
  };
}

function buildTotalRows(invoice: Invoice, format: PrintFormat): PrintRow[] {
  const { labels } = format;
  const { currency, discount, freight = 0, total, pricesIncludeVat } = invoice;
  const { subtotal, vatTotals } = summarizeInvoice(invoice, format.getCurrency(currency));
  const buildRow = (label: string, amount: number) => ({ label, value: format.formatAmount(amount, currency) });
  const vatRows = vatTotals.flatMap(({ vatRate, net, vat }) => [
    buildRow(labels.taxableAmount, net),
    buildRow(`${pricesIncludeVat ? labels.includedVat : labels.vat} ${formatRate(vatRate)}`, vat),
  ]);
  return compact<PrintRow | false>([
    (subtotal !== total || discount > 0) && buildRow(labels.subtotal, subtotal),
    discount > 0 && buildRow(labels.discount, -discount),
    ...(pricesIncludeVat ? [] : vatRows),
    freight > 0 && buildRow(labels.freight, freight),
    { label: labels.total, value: format.formatMoney(total, currency), emphasis: 'total' },
    ...(pricesIncludeVat ? vatRows : []),
  ]);
}

function buildSettlementRows(invoice: Invoice, { labels, formatAmount, formatMoney }: PrintFormat): PrintRow[] {
  function buildRow(label: string, amount: number, currency: string): PrintRow | false {
    const formatValue = currency === invoice.currency ? formatAmount : formatMoney;
    return amount !== 0 && { label, value: formatValue(amount, currency) };
  }

  const creditAmount = sumBy(invoice.credits, (credit) => credit.amount);
  return compact([
    ...invoice.payments.flatMap((payment) => [
      buildRow(labels.rounding, payment.rounding, payment.currency),
      buildRow(
        payment.accountType === 'bank' ? labels.bank : labels.cash,
        getTenderedAmount(payment),
        payment.currency,
      ),
      buildRow(labels.change, payment.change, payment.currency),
    ]),
    buildRow(isReturnType(invoice.type) ? labels.accountCredit : labels.credit, creditAmount, invoice.currency),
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
