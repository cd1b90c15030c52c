import { isReturnType, negate, summarizeInvoice, type Invoice } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../../components/AmountRow';
import { Card, Divider } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { SPACING } from '../../../theme/tokens';
import { SettlementRows } from '../SettlementRows';

export function InvoiceTotals({ invoice, openAmount }: { invoice: Invoice; openAmount: number }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const { formatAmount, formatMoney, getCurrency } = useFormat();
  const { currency, discount, freight = 0, total, pricesIncludeVat } = invoice;
  const { subtotal, vatTotals } = summarizeInvoice(invoice, getCurrency(currency));
  const vatRows = vatTotals.map(({ vatRate, net, vat }) => (
    <AmountRow
      key={vatRate}
      label={t(pricesIncludeVat ? 'receipt.includedVat' : 'receipt.vat', { rate: `${vatRate}%` })}
      caption={t('receipt.taxableAmount', { amount: formatAmount(net, currency) })}
      value={formatAmount(vat, currency)}
    />
  ));

  return (
    <Card style={{ gap: SPACING.sm }}>
      {(subtotal !== total || discount > 0) && (
        <AmountRow label={t('receipt.subtotal')} value={formatAmount(subtotal, currency)} />
      )}
      {discount > 0 && <AmountRow label={t('common:discount')} value={formatAmount(negate(discount), currency)} />}
      {!pricesIncludeVat && vatRows}
      {freight > 0 && <AmountRow label={t('receipt.freight')} value={formatAmount(freight, currency)} />}
      <AmountRow isTotal label={t('common:total')} value={formatMoney(total, currency)} />
      {currency !== invoice.baseCurrency && (
        <Text variant="caption" color="secondaryText" align="end">
          {formatMoney(invoice.baseTotal)}
        </Text>
      )}
      {pricesIncludeVat && vatRows}
      {invoice.payments.length + invoice.credits.length > 0 && <Divider />}
      <SettlementRows invoice={invoice} />
      {openAmount !== 0 && !isReturnType(invoice.type) && (
        <>
          <Divider />
          <AmountRow
            label={t(openAmount > 0 ? 'receipt.openAmount' : 'receipt.overpaidAmount')}
            color="warning"
            value={formatAmount(Math.abs(openAmount), currency)}
          />
        </>
      )}
    </Card>
  );
}
