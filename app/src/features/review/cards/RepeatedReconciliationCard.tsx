import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RepairButton } from '../RepairButton';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';
import { useDocumentText } from '../useDocumentText';

export function RepeatedReconciliationCard({ entry }: EntryCardProps<'repeatedReconciliation'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'repeatedReconciliation' });
  const describeDocument = useDocumentText();
  const buildLink = useDocumentLink();
  const { counted, dropped, adjustmentId } = entry;
  const values = { counted: describeDocument(counted), dropped: describeDocument(dropped) };
  return (
    <ReviewCard
      entry={entry}
      icon="bank-outline"
      title={t('title')}
      message={t(adjustmentId === null ? 'message' : 'adjustmentMessage', values)}
      links={[counted, dropped].map(buildLink)}
    >
      <RepairButton entry={entry} label={t('action')} hint={t('hint')} />
    </ReviewCard>
  );
}
