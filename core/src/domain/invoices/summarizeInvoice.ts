import Big from 'big.js';
import { groupBy, sumBy } from 'es-toolkit';
import { toMinorUnits, type CurrencyScale } from '../values';
import type { Invoice, InvoiceLine, InvoicePayment } from './invoice';

export interface VatRateTotal {
  vatRate: string;
  net: number;
  vat: number;
}

/** The totals that a receipt shows, derived from an invoice's lines. */
export interface InvoiceSummary {
  /** The sum of the line amounts, before the invoice discount. */
  subtotal: number;
  /** The rates above zero, highest first. */
  vatTotals: VatRateTotal[];
}

/** Quantity × price less the line's own discount. */
export function getLineAmount(line: InvoiceLine, currency: CurrencyScale): number {
  return toMinorUnits(new Big(line.quantity).times(line.unitPrice), currency) - line.discount;
}

/** Zero for a payment that only gives change in another currency. */
export function getTenderedAmount(payment: InvoicePayment): number {
  return payment.amount + payment.change;
}

export function summarizeInvoice({ lines }: Pick<Invoice, 'lines'>, currency: CurrencyScale): InvoiceSummary {
  const taxedLines = lines.filter((line) => line.vatRate !== '0');
  const vatTotals = Object.entries(groupBy(taxedLines, (line) => line.vatRate)).map(([vatRate, rateLines]) => ({
    vatRate,
    net: sumBy(rateLines, (line) => line.net),
    vat: sumBy(rateLines, (line) => line.vat),
  }));
  return {
    subtotal: sumBy(lines, (line) => getLineAmount(line, currency)),
    vatTotals: vatTotals.sort((a, b) => new Big(b.vatRate).cmp(a.vatRate)),
  };
}
