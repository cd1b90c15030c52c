import { redateDocuments } from '@retail/core/services/review';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';

type CardProps = EntryCardProps<'misdatedDocuments'>;

function RedateSheet({ entry, onDismiss }: CardProps & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'misdatedDocuments' });
  const { control, submitForm, isPending } = useCommandForm(redateDocuments, {
    defaultValues: { deviceId: entry.deviceId, businessDate: entry.suggestedDate },
    onSuccess: onDismiss,
  });
  return (
    <Sheet
      title={t('action')}
      onDismiss={onDismiss}
      footer={<Button label={t('submit')} onPress={submitForm} isPending={isPending} />}
    >
      <DateField control={control} name="businessDate" label={t('trueDate')} />
      <Text color="secondaryText">{t('effect')}</Text>
    </Sheet>
  );
}

export function MisdatedDocumentsCard({ entry }: CardProps): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'misdatedDocuments' });
  const buildLink = useDocumentLink();
  const [isRedating, setIsRedating] = useState(false);
  const { deviceCode, documentCount, wrongDate } = entry;
  return (
    <ReviewCard
      entry={entry}
      icon="calendar-alert"
      title={t('title')}
      message={t('message', { deviceCode, documentCount, wrongDate })}
      links={entry.documents.map(buildLink)}
    >
      <Button grow variant="tonal" label={t('action')} onPress={() => setIsRedating(true)} />
      {isRedating && <RedateSheet entry={entry} onDismiss={() => setIsRedating(false)} />}
    </ReviewCard>
  );
}
