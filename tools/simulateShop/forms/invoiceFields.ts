import type { Discount as TypedDiscount } from '@retail/core/domain';
import { calculateInvoice, type Discount, type Invoice } from '../model/invoices';
import { typeAmount } from '../staff/clerks';
import type { Simulation } from '../staff/simulation';

export function typeDiscount(simulation: Simulation, discount: Discount, currency: string): TypedDiscount {
  if (!discount) return { kind: 'amount', value: '' };
  const { kind, value } = discount;
  return { kind, value: kind === 'percent' ? String(value) : typeAmount(simulation, value, currency) };
}

/** Fails at the event itself if the screen's total is not that of what was typed. */
export function checkInvoiceTotal({ shop }: Simulation, invoice: Invoice, shownTotal: number): void {
  const { total } = calculateInvoice(shop, invoice);
  if (shownTotal !== total) throw new Error(`Invoice total differs: model=${total}, screen=${shownTotal}`);
}
