import { getPaymentDirection, type Invoice } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { VoucherButton } from './voucher/VoucherButton';

/** Collects or pays what is open on an invoice, or refunds a return's unused credit. */
export function SettleInvoiceButton({
  invoice,
  openAmount,
}: {
  invoice: Invoice;
  openAmount: number;
}): ReactElement | null {
  const { id: invoiceId, type, party } = invoice;
  if (!party || openAmount <= 0) return null;
  const direction = getPaymentDirection(type);
  return <VoucherButton variant="tonal" request={{ direction, partyId: party.id, invoiceId }} />;
}
