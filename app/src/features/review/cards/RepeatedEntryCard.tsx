import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RepairButton } from '../RepairButton';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';
import { useDocumentText } from '../useDocumentText';

export function RepeatedEntryCard({ entry }: EntryCardProps<'repeatedEntry'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'repeatedEntry' });
  const describeDocument = useDocumentText();
  const buildLink = useDocumentLink();
  const { original, repeat, repeatIds } = entry;
  const singleSection = repeat.type === 'sale' ? 'quote' : 'one';
  const section = repeatIds.length > 1 ? 'many' : singleSection;
  const message = t(`${section}.message`, {
    original: describeDocument(original),
    repeat: describeDocument(repeat),
    originalUserName: original.userName,
    userName: repeat.userName,
    total: repeatIds.length,
  });
  return (
    <ReviewCard
      entry={entry}
      icon="content-copy"
      title={t(`${section}.title`)}
      message={repeat.title && section !== 'many' ? t('titledMessage', { title: repeat.title, message }) : message}
      links={[original, repeat].map(buildLink)}
    >
      <RepairButton entry={entry} label={t(`${section}.action`)} hint={t(`${section}.hint`)} />
    </ReviewCard>
  );
}
