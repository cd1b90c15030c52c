import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RepairButton } from '../RepairButton';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';
import { useDocumentText } from '../useDocumentText';

export function OverruledCorrectionCard({ entry }: EntryCardProps<'overruledCorrection'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'overruledCorrection' });
  const describeDocument = useDocumentText();
  const buildLink = useDocumentLink();
  const { firstVersion, counted, overruled } = entry;
  const message = t('message', {
    document: describeDocument(firstVersion),
    counted: counted ? describeDocument(counted) : t('void'),
    overruled: overruled ? describeDocument(overruled) : t('void'),
  });
  return (
    <ReviewCard
      entry={entry}
      icon="file-replace-outline"
      title={t('title')}
      message={message}
      links={compact([firstVersion, counted, overruled]).map(buildLink)}
    >
      <RepairButton entry={entry} label={t(overruled ? 'action' : 'voidAction')} hint={t('hint')} />
    </ReviewCard>
  );
}
