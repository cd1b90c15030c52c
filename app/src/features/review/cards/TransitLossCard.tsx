import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useFormat } from '../../../hooks/format/useFormat';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';

export function TransitLossCard({ entry }: EntryCardProps<'transitLoss'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'transitLoss' });
  const { formatMoney } = useFormat();
  const { label, onPress } = useDocumentLink()({ id: entry.receiptId, number: entry.receiptNumber });
  return (
    <ReviewCard
      entry={entry}
      icon="truck-alert-outline"
      title={t('title')}
      message={t('message', { loss: formatMoney(entry.loss) })}
    >
      <Button grow variant="tonal" label={label} onPress={onPress} />
    </ReviewCard>
  );
}
