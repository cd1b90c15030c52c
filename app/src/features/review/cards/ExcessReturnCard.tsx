import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';

export function ExcessReturnCard({ entry }: EntryCardProps<'excessReturn'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'excessReturn' });
  const { onPress } = useDocumentLink()({ id: entry.lastReturnId, number: null });
  return (
    <ReviewCard entry={entry} icon="undo" title={t('title')} message={t('message', { number: entry.number })}>
      <Button grow variant="tonal" label={t('action')} onPress={onPress} />
    </ReviewCard>
  );
}
