import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';

export function CountedTransferCard({ entry }: EntryCardProps<'countedTransfer'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'countedTransfer' });
  const navigation = useAppNavigation();
  const { receiptId, receiptNumber, itemName, itemCount } = entry;
  const link = useDocumentLink()({ id: receiptId, number: receiptNumber });
  return (
    <ReviewCard
      entry={entry}
      icon="truck-alert-outline"
      title={t('title')}
      message={t('message', { number: receiptNumber, itemName, itemCount })}
      links={[link]}
    >
      <Button grow variant="tonal" label={t('action')} onPress={() => navigation.navigate('StockCount')} />
    </ReviewCard>
  );
}
