import type { Invoice } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { AmountRow } from './payment/AmountRow';

/** The sale or quote that was just posted, and the change to hand over. */
export function LastDocumentCard({ document }: { document: Invoice }): ReactElement {
  const { t } = useTranslation('sales');
  const navigation = useAppNavigation();
  const { formatAmount, formatMoney } = useFormat();
  const kind = document.type === 'quote' ? 'quote' : 'sale';
  const changePayment = document.payments.find((payment) => payment.change > 0);
  return (
    <CardList>
      <ListRow
        icon="check-circle"
        boldTitle
        title={t(`posted.${kind}.title`, { number: document.number })}
        subtitle={t(`posted.${kind}.open`)}
        value={formatMoney(document.total, document.currency)}
        showsChevron
        onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
      />
      {changePayment && (
        <AmountRow
          label={t('payment.change')}
          amountText={formatAmount(changePayment.change, changePayment.currency)}
          currency={changePayment.currency}
          color="primary"
        />
      )}
    </CardList>
  );
}
