import type { Random } from '../../seed/random';
import { DOLLAR } from '../model/catalog';
import { calculateInvoice, type Discount, type Invoice, type Payment } from '../model/invoices';
import type { Simulation } from '../staff/simulation';

export function pickDiscount(random: Random, probability: number): Discount {
  if (!random.nextBoolean(probability)) return null;
  return random.nextBoolean(0.6)
    ? { kind: 'percent', value: random.pickElement([3, 10, 15]) }
    : { kind: 'amount', value: random.nextInteger(1, 20) };
}

export function pickPayment({ random, shop }: Simulation, invoice: Invoice): Payment {
  const { type, partyId, currency } = invoice;
  const { total } = calculateInvoice(shop, invoice);
  const cash: Payment = { deposit: 0, method: 'cash', currency, dollarNotes: 0 };
  const deposit = Math.floor(total / 2 / 250) * 250;
  const payments: Payment[] = [cash, cash, { ...cash, method: 'bank' }, { ...cash, method: 'bank', deposit }];
  if (currency === DOLLAR) payments.push({ ...cash, currency: shop.settings.currency });
  if (currency !== DOLLAR && type === 'sale') {
    const dollarNotes = Math.ceil(shop.convertAmount(total, currency, DOLLAR) / 1000 + 0.1) * 1000;
    payments.push({ ...cash, currency: DOLLAR, dollarNotes });
  }
  if (partyId === null || random.nextBoolean(0.35)) return random.pickElement(payments);
  return { ...cash, method: 'credit', deposit: random.nextBoolean(0.3) ? deposit : 0 };
}
