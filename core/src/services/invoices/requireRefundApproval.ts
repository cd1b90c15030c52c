import { sumBy } from 'es-toolkit';
import type { Invoice } from '../../domain';
import { buildAmountFigure, requireApproval, type CommandContext } from '../framework';
import type { PreparedReturn } from './returnInput';
import { loadReturnSource } from './returnSource';

/** In the invoice's currency. */
function sumPayments({ payments }: Pick<Invoice, 'payments'>, accountType: 'bank' | 'cashRegister'): number {
  return sumBy(payments, (payment) => (payment.accountType === accountType ? payment.settledAmount : 0));
}

/** A sale return needs approval if it refunds in cash what the customer paid by card. */
export async function requireRefundApproval(
  context: CommandContext,
  { fields, invoiceContext }: PreparedReturn,
): Promise<void> {
  const cashRefund = sumPayments(fields, 'cashRegister');
  if (!fields.source || cashRefund === 0) return;
  const { source, returns, debt } = await loadReturnSource(context, fields.source.id);
  const cardAmount = sumPayments(source, 'bank') - sumBy(returns, (earlier) => sumPayments(earlier, 'bank'));
  const paidAmount = source.total - sumBy(returns, ({ total }) => total) - debt.amount;
  if (cardAmount <= 0 || cashRefund <= paidAmount - cardAmount) return;
  requireApproval(context, 'cardSaleRefundedInCash', { number: source.number ?? '' }, [
    buildAmountFigure('paidByCard', invoiceContext.currency, { value: sumPayments(source, 'bank') }),
    buildAmountFigure('cashRefund', invoiceContext.currency, { value: cashRefund }),
  ]);
}
