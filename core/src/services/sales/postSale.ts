import { isEqual } from 'es-toolkit';
import { BusinessRuleError, getFirstVersionId, toDocumentReference } from '../../domain';
import { postInvoice, refuseDeletedRecords, resolveDueDate, settlePayments } from '../invoices';
import { definePostingCommand, findOriginal, requireCashierShift } from '../framework';
import { allocateSaleLines } from './allocateSaleLines';
import { priceSale } from './priceSale';
import { getConvertibleQuote } from './quotes';
import { requireCreditApproval, requirePricingApproval } from './saleApprovals';
import { saleInputSchema } from './saleInput';

export const postSale = definePostingCommand({
  documentType: 'sale',
  permission: 'sales.create',
  inputSchema: saleInputSchema,
  async run(context, input) {
    const original = findOriginal(context, ['sale']);
    const quote = input.quoteId === null ? null : await getConvertibleQuote(context.db, input.quoteId, original);
    const sale = await priceSale(context, input, original ?? quote);
    const { invoiceContext, amounts } = sale;

    await refuseDeletedRecords(context, invoiceContext, input.payments);
    const settlement = await settlePayments(context, invoiceContext, amounts.total, input.payments);
    // Every sale of a cashier belongs in their shift's report. `settlePayments` has checked that for cash.
    if (!input.payments.some(({ method }) => method === 'cash')) await requireCashierShift(context);
    const paymentAmounts = settlement.payments.map((payment) => payment.amount);
    if (input.expectedPaymentAmounts && !isEqual(paymentAmounts, input.expectedPaymentAmounts))
      throw new BusinessRuleError('saleAmountsChanged');

    const allocations = await allocateSaleLines(context, sale.lines, invoiceContext);
    requirePricingApproval(context, sale, original ?? quote);
    await requireCreditApproval(context, invoiceContext, settlement.credits);

    return postInvoice(context, 'sale', {
      ...invoiceContext.fields,
      ...amounts,
      ...settlement,
      dueDate: resolveDueDate(invoiceContext, settlement),
      lines: amounts.lines.map((line, index) => ({ ...line, allocations: allocations[index] ?? [] })),
      priceTier: sale.priceTier,
      source: quote ? toDocumentReference(quote) : undefined,
      firstQuoteId: quote?.replaces && getFirstVersionId(quote),
    });
  },
});
