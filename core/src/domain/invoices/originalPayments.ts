import type { Invoice } from './invoice';
import { getTenderedAmount } from './summarizeInvoice';

export type PaymentMethod = 'cash' | 'bank' | 'credit';

/** A payment part of a posted invoice, as it was entered. */
export interface EnteredPayment {
  method: PaymentMethod;
  /** The bank account. Empty for cash and credit. */
  accountId: string;
  currency: string;
  /** For cash, the amount tendered. */
  amount: number;
  /** Null if no change was given. */
  changeCurrency: string | null;
}

/** The parts that settle `invoice` as it was. The last one takes the remainder, and any rounding and change. */
export function listEnteredPayments({ payments, credits, currency }: Invoice): EnteredPayment[] {
  // Change in another currency is stored as a further payment, after the one that it belongs to.
  const foreignChange = payments.find(({ settledAmount }) => settledAmount < 0);
  const tenders = payments.filter((payment) => payment !== foreignChange);
  const paidParts = tenders.map((payment, index): EnteredPayment => {
    const change = index === tenders.length - 1 && foreignChange ? foreignChange : payment;
    return {
      method: payment.accountType === 'bank' ? 'bank' : 'cash',
      accountId: payment.accountType === 'bank' ? payment.accountId : '',
      currency: payment.currency,
      amount: getTenderedAmount(payment),
      changeCurrency: change === foreignChange || change.change > 0 ? change.currency : null,
    };
  });
  const creditParts = credits.map(({ amount }): EnteredPayment => {
    return { method: 'credit', accountId: '', currency, amount, changeCurrency: null };
  });
  const isCashLast = !!foreignChange || payments.some(({ change, rounding }) => change !== 0 || rounding !== 0);
  return isCashLast ? [...creditParts, ...paidParts] : [...paidParts, ...creditParts];
}
