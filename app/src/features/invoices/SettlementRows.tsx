import { getTenderedAmount, isReturnType, type Invoice, type InvoicePayment } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useBankAccounts } from '../../hooks/useBankAccounts';

function PaymentRows({ payment, invoiceCurrency }: { payment: InvoicePayment; invoiceCurrency: string }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'receipt' });
  const { formatAmount, formatMoney } = useFormat();
  const { accountType, accountId, currency, rounding, change } = payment;
  const bank = useBankAccounts().find(({ id }) => id === accountId);
  const formatValue = currency === invoiceCurrency ? formatAmount : formatMoney;
  const tenderedAmount = getTenderedAmount(payment);
  return (
    <>
      {rounding !== 0 && <AmountRow label={t('rounding')} value={formatValue(rounding, currency)} />}
      {tenderedAmount !== 0 && (
        <AmountRow
          label={t(accountType === 'bank' ? 'bank' : 'cash')}
          caption={bank?.name}
          value={formatValue(tenderedAmount, currency)}
        />
      )}
      {change !== 0 && <AmountRow label={t('change')} color="primary" value={formatValue(change, currency)} />}
    </>
  );
}

/** How an invoice was paid or refunded when it was posted. */
export function SettlementRows({
  invoice,
}: {
  invoice: Pick<Invoice, 'type' | 'currency' | 'payments' | 'credits'>;
}): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'receipt' });
  const { formatAmount } = useFormat();
  const creditLabel = t(isReturnType(invoice.type) ? 'accountCredit' : 'credit');
  return (
    <>
      {invoice.payments.map((payment, index) => (
        <PaymentRows key={index} payment={payment} invoiceCurrency={invoice.currency} />
      ))}
      {invoice.credits.map(({ amount, openItemId }, index) => (
        <AmountRow
          key={index}
          label={openItemId ? t('debtReduction') : creditLabel}
          value={formatAmount(amount, invoice.currency)}
        />
      ))}
    </>
  );
}
