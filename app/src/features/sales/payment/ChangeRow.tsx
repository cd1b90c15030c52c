import { BusinessRuleError } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/format/useFormat';
import { CurrencyChoice } from './CurrencyChoice';
import { FigureRow } from './FigureRow';
import type { PaymentDraft } from './usePaymentDraft';

/** The change, or how far the payment is off. */
export function ChangeRow({ draft }: { draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatAmount } = useFormat();
  const { settlement } = draft;

  if (settlement instanceof BusinessRuleError) {
    return (
      <FigureRow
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
    <FigureRow
      label={t('payment.change')}
      amountText={formatAmount(change, currency)}
      currency={currency}
      color="primary"
    />
  );
}

/** Renders nothing unless there is change and foreign money is involved. */
export function ChangeCurrencyChoice({ draft }: { draft: PaymentDraft }): ReactElement | null {
  const { settlement, payable, tenders, changeCurrency } = draft;
  const hasChange = !(settlement instanceof BusinessRuleError) && settlement.payments.some(({ change }) => change > 0);
  const currencies = [changeCurrency, ...[payable, ...tenders].map(({ currency }) => currency.id)];
  const hasForeignMoney = currencies.some((currency) => currency !== payable.baseCurrency.id);
  return hasChange && hasForeignMoney ? <CurrencyChoice draft={draft} name="changeCurrency" /> : null;
}
