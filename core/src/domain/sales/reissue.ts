import { z } from 'zod';
import type { Invoice } from '../invoices';
import type { Currency } from '../masterData';
import { currencyCodeSchema, dateSchema, exchangeRateSchema, idSchema } from '../values';

/** The exchange rate, due date and payments that the copy of a voided sale inherits. */
export const reissueSchema = z.object({
  saleId: idSchema,
  currency: currencyCodeSchema,
  exchangeRate: exchangeRateSchema,
  dueDate: dateSchema.nullable(),
  tenders: z.array(
    z.object({
      method: z.enum(['cash', 'bank', 'credit']),
      accountId: z.string(),
      currency: currencyCodeSchema,
      amount: z.int(),
    }),
  ),
});
export type Reissue = z.infer<typeof reissueSchema>;

export function buildReissue({ id, currency, exchangeRate, dueDate, payments, credits }: Invoice): Reissue {
  const tenders: Reissue['tenders'] = [
    ...payments.map(({ accountType, accountId, currency, amount }) =>
      accountType === 'bank'
        ? { method: 'bank' as const, accountId, currency, amount }
        : { method: 'cash' as const, accountId: '', currency, amount },
    ),
    ...credits.map(({ amount }) => ({ method: 'credit' as const, accountId: '', currency, amount })),
  ];
  // A negative payment is change in another currency.
  const receivedTenders = tenders.filter(({ amount }) => amount > 0);
  return { saleId: id, currency, exchangeRate, dueDate: dueDate ?? null, tenders: receivedTenders };
}

/** `currency` at the rate of the voided sale, if that sale was in this currency. */
export function applyOriginalRate(currency: Currency, original?: Pick<Reissue, 'currency' | 'exchangeRate'>): Currency {
  return original?.currency === currency.id ? { ...currency, exchangeRate: original.exchangeRate } : currency;
}
