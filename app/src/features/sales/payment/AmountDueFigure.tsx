import { getAmountDue } from '@retail/core/domain/sales';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../components/Figure';
import { Column, Row } from '../../../components/Layout';
import { TextAndValue } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useIsCompactPayment } from './useIsCompactPayment';
import type { PaymentDraft } from './usePaymentDraft';

/** A longer amount at the display size leaves no width for the label beside it. */
const MAX_INLINE_LENGTH = 9;

export function AmountDueFigure({ draft }: { draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatAmount, formatMoney, getCurrencySymbol } = useFormat();
  const isCompact = useIsCompactPayment();
  const { payable, activeTender } = draft;
  const isSplit = draft.mode === 'split';
  const currency = isSplit ? payable.currency.id : activeTender.currency.id;
  const { due, rounding } = isSplit ? { due: payable.total, rounding: 0 } : getAmountDue(payable, activeTender);
  const notes = compact([
    currency !== payable.currency.id &&
      t('payment.invoiceTotal', { amount: formatMoney(payable.total, payable.currency.id) }),
    rounding !== 0 && t('payment.rounded', { amount: formatAmount(Math.abs(rounding), currency) }),
  ]);
  const figureProps = { value: formatAmount(due, currency), unit: getCurrencySymbol(currency) };

  if (isCompact) {
    const variant = figureProps.value.length > MAX_INLINE_LENGTH ? 'headline' : 'display';
    return (
      <Row accessible>
        <TextAndValue
          soleTitle={notes.length === 0 ? t('payment.due') : undefined}
          value={<Figure {...figureProps} variant={variant} />}
        >
          <Text variant="label">{t('payment.due')}</Text>
          {notes.map((note) => (
            <Text key={note} variant="caption" color="secondaryText">
              {note}
            </Text>
          ))}
        </TextAndValue>
      </Row>
    );
  }
  return (
    <Column>
      <Figure centered label={t('payment.due')} {...figureProps} />
      {/* `minHeight` keeps the buttons below from moving when `notes` change. */}
      <Text variant="caption" color="secondaryText" align="center" style={{ minHeight: 20 }}>
        {notes.join(' · ')}
      </Text>
    </Column>
  );
}
