import { BusinessRuleError } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { FigureRow } from './FigureRow';
import { CurrencyChoice } from './CurrencyChoice';
import type { PaymentDraft } from './usePaymentDraft';

/** The change, with the choice of its currency when foreign money is involved, or how far the payment is off. */
export function ChangeRow({ draft }: { draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatAmount } = useFormat();
  const { settlement, payable, tenders } = draft;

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
  const hasForeignMoney = [payable, ...tenders].some((entry) => entry.currency.id !== payable.baseCurrency.id);
  const offersCurrency = change > 0 && (hasForeignMoney || currency !== payable.baseCurrency.id);
  return (
    <>
      <FigureRow
        label={t('payment.change')}
        amountText={formatAmount(change, currency)}
        currency={currency}
        color="primary"
      />
      {offersCurrency && <CurrencyChoice draft={draft} name="changeCurrency" />}
    </>
  );
}
