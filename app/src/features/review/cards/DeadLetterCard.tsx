import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/format/useFormat';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';

export function DeadLetterCard({ entry }: EntryCardProps<'deadLetter'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'deadLetter' });
  const { number, receivedAt } = entry;
  return (
    <ReviewCard
      entry={entry}
      icon="file-alert-outline"
      title={number === null ? t('title') : t('numberedTitle', { number })}
      message={t('message', { time: useFormat().formatInstant(receivedAt) })}
    />
  );
}
