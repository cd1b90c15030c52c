import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';

export function DuplicateBarcodeCard({ entry }: EntryCardProps<'duplicateBarcode'>): ReactElement {
  const { t } = useTranslation(['review', 'merges']);
  const navigation = useAppNavigation();
  const { itemId, itemName, otherItemId, otherItemName } = entry;
  return (
    <ReviewCard
      entry={entry}
      icon="barcode"
      title={t('duplicateBarcode.title')}
      message={t('duplicateBarcode.message', { itemName, otherItemName })}
      links={[
        {
          label: t('duplicateBarcode.action'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('ItemForm', { itemId }),
        },
      ]}
      dismissalLabel={t('merges:review.areDifferent')}
    >
      <Button
        grow
        variant="tonal"
        label={t('merges:review.action')}
        onPress={() => navigation.navigate('ItemMerge', { sourceId: itemId, targetId: otherItemId })}
      />
    </ReviewCard>
  );
}
