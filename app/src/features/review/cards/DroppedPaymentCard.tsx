import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RepairButton } from '../RepairButton';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';
import { useDocumentText } from '../useDocumentText';

export function DroppedPaymentCard({ entry }: EntryCardProps<'droppedPayment'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'droppedPayment' });
  const describeDocument = useDocumentText();
  const buildLink = useDocumentLink();
  const { payment } = entry;
  return (
    <ReviewCard
      entry={entry}
      icon="cash-remove"
      title={t('title')}
      message={t('message', { payment: describeDocument(payment), userName: payment.userName })}
      links={[buildLink(payment)]}
    >
      <RepairButton entry={entry} label={t('action')} hint={t('hint')} />
    </ReviewCard>
  );
}
