import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';

export function DuplicateItemCard({ entry }: EntryCardProps<'duplicateItem'>): ReactElement {
  const { t } = useTranslation('merges', { keyPrefix: 'review' });
  const navigation = useAppNavigation();
  const { itemId, itemName, otherItemId } = entry;
  return (
    <ReviewCard
      entry={entry}
      icon="package-variant-closed"
      title={t('itemTitle')}
      message={t('sameName', { name: itemName })}
      dismissalLabel={t('areDifferent')}
    >
      <Button
        grow
        variant="tonal"
        label={t('action')}
        onPress={() => navigation.navigate('ItemMerge', { sourceId: itemId, targetId: otherItemId })}
      />
    </ReviewCard>
  );
}
