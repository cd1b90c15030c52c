import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';

export function DuplicateBarcodeCard({ entry }: EntryCardProps<'duplicateBarcode'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'duplicateBarcode' });
  const navigation = useAppNavigation();
  const { itemId, itemName, otherItemName } = entry;
  return (
    <ReviewCard entry={entry} icon="barcode" title={t('title')} message={t('message', { itemName, otherItemName })}>
      <Button grow variant="tonal" label={t('action')} onPress={() => navigation.navigate('ItemForm', { itemId })} />
    </ReviewCard>
  );
}
