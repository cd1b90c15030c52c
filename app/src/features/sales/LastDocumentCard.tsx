import type { CartDocument } from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { PrintButton, SharePdfButton, useReceiptJob } from '../printing';
import { LargeAmountRow } from './payment/LargeAmountRow';

/** The sale or quote that was just posted, and the change to hand over. */
export function LastDocumentCard({ document }: { document: CartDocument }): ReactElement {
  const { t } = useTranslation(['sales', 'printing']);
  const navigation = useAppNavigation();
  const { formatAmount, formatMoney } = useFormat();
  const job = useReceiptJob()(document);
  const changePayment = document.payments.find((payment) => payment.change > 0);
  return (
    <CardList>
      <ListRow
        icon="check-circle"
        boldTitle
        title={t(`posted.${document.type}.title`, { number: document.number })}
        subtitle={t(`posted.${document.type}.open`)}
        value={formatMoney(document.total, document.currency)}
        showsChevron
        onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
      />
      {changePayment && (
        <LargeAmountRow
          label={t('payment.change')}
          amountText={formatAmount(changePayment.change, changePayment.currency)}
          currency={changePayment.currency}
          color="primary"
        />
      )}
      {document.credits.map(({ amount }, index) => (
        <ListRow
          key={index}
          title={document.party?.name ?? ''}
          value={formatMoney(amount, document.currency)}
          valueCaption={t('payment.modes.credit')}
        />
      ))}
      <Row wrap justify="space-around" style={{ rowGap: 0 }}>
        <PrintButton variant="text" label={t('printing:print')} job={job} />
        <SharePdfButton variant="text" createPdf={job.createPdf} />
      </Row>
    </CardList>
  );
}
