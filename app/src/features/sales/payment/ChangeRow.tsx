import { BusinessRuleError } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/format/useFormat';
import { CurrencyChoice } from './CurrencyChoice';
import { LargeAmountRow } from './LargeAmountRow';
import type { PaymentDraft } from './usePaymentDraft';

/** The change, or the shortfall or excess of an invalid `settlement`. */
export function ChangeRow({ draft }: { draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatAmount } = useFormat();
  const { settlement } = draft;

  if (settlement instanceof BusinessRuleError) {
    return (
      <LargeAmountRow
        label={t(settlement.code === 'paymentsAboveTotal' ? 'payment.excess' : 'payment.shortfall')}
        amountText={String(settlement.parameters.difference)}
        currency={String(settlement.parameters.currency)}
        color="error"
      />
    );
  }

  const { change = 0, currency = draft.changeCurrency } =
    settlement.payments.find((payment) => payment.change > 0) ?? {};
  return (
    <LargeAmountRow
      label={t('payment.change')}
      amountText={formatAmount(change, currency)}
      currency={currency}
      color="primary"
    />
  );
}

/** Renders nothing unless there is change, and the invoice, a tender or the change is in a foreign currency. */
export function ChangeCurrencyChoice({ draft }: { draft: PaymentDraft }): ReactElement | null {
  const { settlement, payable, tenders, changeCurrency } = draft;
  const hasChange = !(settlement instanceof BusinessRuleError) && settlement.payments.some(({ change }) => change > 0);
  const currencies = [changeCurrency, ...[payable, ...tenders].map(({ currency }) => currency.id)];
  const hasForeignMoney = currencies.some((currency) => currency !== payable.baseCurrency.id);
  return hasChange && hasForeignMoney ? <CurrencyChoice draft={draft} name="changeCurrency" /> : null;
}
