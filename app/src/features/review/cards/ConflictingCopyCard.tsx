import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RepairButton } from '../RepairButton';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';
import { useDocumentText } from '../useDocumentText';

export function ConflictingCopyCard({ entry }: EntryCardProps<'conflictingCopy'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'conflictingCopy' });
  const describeDocument = useDocumentText();
  const buildLink = useDocumentLink();
  const { counted, dropped } = entry;
  return (
    <ReviewCard
      entry={entry}
      icon="file-compare"
      title={t(entry.isCheque ? 'chequeTitle' : 'title')}
      message={t('message', {
        counted: describeDocument(counted),
        dropped: describeDocument(dropped),
        userName: dropped.userName,
      })}
      links={[counted, dropped].map(buildLink)}
    >
      <RepairButton entry={entry} label={t('action', { number: dropped.number })} hint={t('hint')} />
    </ReviewCard>
  );
}
