import Big from 'big.js';
import type { Currency } from '../masterData';
import type { DraftPayment } from '../purchases';
import { toMajorUnits, toMinorUnits } from '../values';
import type { SupplierInvoice } from './supplierInvoice';

/** Withheld tax is not paid with the invoice: it stays on the supplier's account until the shop remits it. */
export function suggestPayments(invoice: SupplierInvoice, currency: Currency): Partial<DraftPayment>[] {
  const { dueDate, isCreditNote, total, withheldTax } = invoice;
  if (dueDate || isCreditNote) return [{ method: 'credit' }];
  if (!total || !withheldTax) return [{ method: 'cash' }];
  const cashAmount = toMinorUnits(new Big(total).minus(withheldTax), currency);
  return [{ method: 'cash', amount: toMajorUnits(cashAmount, currency) }, { method: 'credit' }];
}
