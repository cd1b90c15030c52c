import { getInvoiceTraits, type DocumentOf, type Invoice, type InvoicePayment, type InvoiceType } from '../../domain';
import { postPartyDocument } from '../debts';
import type { CommandContext, DocumentFields } from '../framework';
import { findCarryingValue } from '../money';

/** Posts a sale, a purchase or a return, with the carrying value of each payment. */
export async function postInvoice<Type extends InvoiceType>(
  context: CommandContext,
  type: Type,
  fields: DocumentFields<Type> & Pick<Invoice, 'payments'>,
): Promise<DocumentOf<Type>> {
  const payments: InvoicePayment[] = [];
  for (const payment of fields.payments) {
    const account = { id: payment.accountId, type: payment.accountType };
    const carryingValue = await findCarryingValue(
      context.db,
      account,
      getInvoiceTraits(type).paymentDirection,
      payment,
    );
    payments.push({ ...payment, carryingValue });
  }
  return postPartyDocument<Type>(context, type, { ...fields, payments });
}
