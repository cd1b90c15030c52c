import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';

export function ChequeOutcomeCard({ entry }: EntryCardProps<'chequeOutcome'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'chequeOutcome' });
  const buildLink = useDocumentLink();
  const { documentId, number, effectiveId, effectiveNumber } = entry;
  const { label, onPress } = buildLink({ id: documentId, number });
  return (
    <ReviewCard
      entry={entry}
      icon="checkbook"
      title={t('title')}
      message={t('message', { number, effectiveNumber })}
      links={[buildLink({ id: effectiveId, number: effectiveNumber })]}
    >
      <Button grow variant="tonal" label={label} onPress={onPress} />
    </ReviewCard>
  );
}
