import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RepairButton } from '../RepairButton';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';
import { useDocumentText } from '../useDocumentText';

export function ExcessReturnCard({ entry }: EntryCardProps<'excessReturn'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'excessReturn' });
  const describeDocument = useDocumentText();
  const buildLink = useDocumentLink();
  const { invoice, lastReturn } = entry;
  const message = t('message', {
    number: invoice.number,
    lastReturn: describeDocument(lastReturn),
    userName: lastReturn.userName,
  });
  return (
    <ReviewCard
      entry={entry}
      icon="undo"
      title={t('title')}
      message={message}
      links={[invoice, lastReturn].map(buildLink)}
    >
      <RepairButton entry={entry} label={t('action')} hint={t('hint')} />
    </ReviewCard>
  );
}
