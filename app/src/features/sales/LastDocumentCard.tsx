import type { CartDocument } from '@retail/core/domain/sales';
import { getDocumentDetail } from '@retail/core/services/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { PrintButton, SharePdfButton, useReceiptJob } from '../printing';
import { LargeAmountRow } from './payment/LargeAmountRow';

/** The sale or quote that was just posted, and the change to hand over. */
export function LastDocumentCard({ document }: { document: CartDocument }): ReactElement | null {
  const { t } = useTranslation(['sales', 'printing', 'documents']);
  const navigation = useAppNavigation();
  const { formatAmount, formatMoney } = useFormat();
  const job = useReceiptJob()(document);
  const changePayment = document.payments.find((payment) => payment.change > 0);
  const { data: stored, error } = useServiceQuery(getDocumentDetail, document.id);
  const rowProps = {
    boldTitle: true,
    title: t(`posted.${document.type}.title`, { number: document.number }),
    value: formatMoney(document.total, document.currency),
    showsChevron: true,
    onPress: () => navigation.navigate('DocumentDetail', { documentId: document.id }),
  };

  // A cashier loses access to a sale when its shift closes.
  if (error) return null;
  if (stored?.status === 'voided') {
    return (
      <CardList>
        <ListRow {...rowProps} icon="close-circle" iconColor="error" valueColor="secondaryText">
          <Badge tone="error" label={t('documents:statuses.voided')} />
        </ListRow>
      </CardList>
    );
  }
  return (
    <CardList>
      <ListRow {...rowProps} icon="check-circle" subtitle={t(`posted.${document.type}.open`)} />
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
