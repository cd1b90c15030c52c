import { clamp, sumBy } from 'es-toolkit';
import type { Currency } from '../masterData';
import { convertAmount, MAX_AMOUNT, roundToIncrement } from '../values';
import type { Invoice, InvoiceCredit, InvoicePayment } from './invoice';
import type { PaymentMethod } from './originalPayments';
import type { Settlement } from './settleInvoice';

export interface ReturnSettlementInput {
  total: number;
  baseTotal: number;
  /** The return's currency, at the exchange rate of the invoice that it reverses. */
  currency: Currency;
  baseCurrency: Currency;
  /** The open amount of that invoice. */
  debt?: Required<InvoiceCredit>;
  /** How the part above the debt is refunded. */
  method: PaymentMethod;
  refundCurrency: Currency;
  /** The maximum cash refund, in `refundCurrency`. */
  cashLimit?: number;
}

/** The amount paid on `source`, including cash rounding, less earlier refunds. In `refundCurrency`. */
export function calculateRefundLimit(
  { source, returns, openAmount }: { source: Invoice; returns: readonly Invoice[]; openAmount: number },
  refundCurrency: Currency,
  getCurrency: (code: string) => Currency,
): number {
  const sumRounding = ({ payments }: Invoice): number =>
    sumBy(payments, ({ rounding, currency }) => convertAmount(rounding, getCurrency(currency), refundCurrency));
  const paidAmount = source.total - sumBy(returns, ({ total }) => total) - openAmount;
  const rounding = sumRounding(source) - sumBy(returns, sumRounding);
  return Math.max(0, convertAmount(paidAmount, getCurrency(source.currency), refundCurrency) + rounding);
}

/** If `total` covers the debt, the credit takes the debt's whole `baseAmount` too, so that the open item closes. */
function reduceDebt({ total, baseTotal, debt }: ReturnSettlementInput): InvoiceCredit[] {
  if (!debt || debt.amount <= 0 || total === 0) return [];
  return [total >= debt.amount ? debt : { ...debt, amount: total, baseAmount: Math.min(baseTotal, debt.baseAmount) }];
}

function buildRefundPayment(input: ReturnSettlementInput, refund: InvoiceCredit): InvoicePayment {
  const { currency, baseCurrency, refundCurrency, method, cashLimit = MAX_AMOUNT } = input;
  const exactAmount = convertAmount(refund.amount, currency, refundCurrency);
  const amount =
    method === 'cash' ? clamp(roundToIncrement(exactAmount, refundCurrency.cashIncrement), cashLimit) : exactAmount;
  const isExact = refundCurrency.id === currency.id && amount === exactAmount;
  return {
    accountType: method === 'cash' ? 'cashRegister' : 'bank',
    accountId: '',
    currency: refundCurrency.id,
    amount,
    change: 0,
    rounding: amount - exactAmount,
    baseAmount: isExact ? refund.baseAmount : convertAmount(amount, refundCurrency, baseCurrency),
    settledAmount: refund.amount,
  };
}

/** Reduces the invoice's debt first, and refunds the rest. The caller fills in the `accountId` of a payment. */
export function settleReturn(input: ReturnSettlementInput): Settlement {
  const credits = reduceDebt(input);
  const payments: InvoicePayment[] = [];
  const refund = {
    amount: input.total - sumBy(credits, ({ amount }) => amount),
    baseAmount: Math.max(0, input.baseTotal - sumBy(credits, ({ baseAmount }) => baseAmount)),
  };
  if (refund.amount > 0 && input.method === 'credit') credits.push(refund);
  else if (refund.amount > 0) payments.push(buildRefundPayment(input, refund));
  const baseSettled = sumBy([...credits, ...payments], ({ baseAmount }) => baseAmount);
  return { payments, credits, baseRounding: input.baseTotal - baseSettled };
}
