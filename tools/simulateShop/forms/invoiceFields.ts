import type { Discount as TypedDiscount } from '@retail/core/domain';
import { compact, isEqual } from 'es-toolkit';
import { formatValue } from '../EventLog';
import { formatLot, NO_LOT } from '../model/catalog';
import { calculateInvoice, type Discount, type Invoice, type InvoiceLine } from '../model/invoices';
import { typeAmount, typeQuantity } from '../staff/clerks';
import type { Simulation } from '../staff/simulation';

export function typeDiscount(simulation: Simulation, discount: Discount, currency: string): TypedDiscount {
  if (!discount) return { kind: 'amount', value: '' };
  const { kind, value } = discount;
  return { kind, value: kind === 'percent' ? String(value) : typeAmount(simulation, value, currency) };
}

/** Fails at the event itself if the screen's total is not that of what was typed. */
export function checkInvoiceTotal({ shop }: Simulation, invoice: Invoice, shownTotal?: number): void {
  const { total } = calculateInvoice(shop, invoice);
  if (shownTotal !== total) throw new Error(`Invoice total differs: model=${total}, screen=${shownTotal}`);
}

function formatDiscount(discount: Discount): string | null {
  return discount && `less ${discount.value}${discount.kind === 'percent' ? '%' : ''}`;
}

function formatLine(line: InvoiceLine): string {
  const { itemId, unitId, unitSize, quantityThousandths, bonusThousandths, unitPrice, discount, lot } = line;
  return compact([
    typeQuantity(quantityThousandths),
    bonusThousandths > 0 && `+ ${typeQuantity(bonusThousandths)} free`,
    unitId === 'pack' && `packs of ${unitSize}`,
    unitId === 'quarter' && 'quarters',
    itemId,
    !isEqual(lot, NO_LOT) && `(${formatLot(lot)})`,
    `at ${unitPrice}`,
    formatDiscount(discount),
  ]).join(' ');
}

/** For the log. Amounts are in minor units. */
export function formatInvoice(invoice: Invoice): string {
  const { date, partyId, warehouseId, currency, lines, discount, freight, payment } = invoice;
  const parts = [...lines.map(formatLine), formatDiscount(discount), freight > 0 && `freight ${freight}`];
  const header = `${date}, ${partyId ?? 'walk-in'}, ${warehouseId}, ${currency}`;
  return `${header}: ${compact(parts).join('; ')}; paid ${formatValue(payment)}`;
}
