import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useFormat } from '../../../hooks/format/useFormat';
import { useDocumentName } from '../../documents';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';

export function ClosedPeriodCard({ entry }: EntryCardProps<'closedPeriod'>): ReactElement {
  const { t } = useTranslation('review');
  const { formatDate } = useFormat();
  const { documentId, type, number, businessDate } = entry;
  const { label, onPress } = useDocumentLink()({ id: documentId, number });
  const name = useDocumentName()({ type, number });
  return (
    <ReviewCard
      entry={entry}
      icon="calendar-lock-outline"
      title={t('closedPeriod.title')}
      message={t('closedPeriod.message', { name, date: formatDate(businessDate) })}
    >
      <Button grow variant="tonal" label={label} onPress={onPress} />
    </ReviewCard>
  );
}
