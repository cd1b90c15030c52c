import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useFormat } from '../../../hooks/format/useFormat';
import { useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';

export function NegativeBatchCard({ entry }: EntryCardProps<'negativeBatch'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'negativeBatch' });
  const navigation = useAppNavigation();
  const { formatQuantity, getWarehouseName } = useFormat();
  const { itemName, lotNumber, warehouseId } = entry;
  const warehouse = getWarehouseName(useSessionState().warehouses.find(({ id }) => id === warehouseId) ?? { name: '' });
  const values = { itemName, lotNumber, warehouse, quantity: formatQuantity(entry.quantityThousandths) };
  return (
    <ReviewCard
      entry={entry}
      icon="package-variant-minus"
      title={t('title')}
      message={lotNumber === '' ? t('message', values) : t('lotMessage', values)}
    >
      <Button grow variant="tonal" label={t('action')} onPress={() => navigation.navigate('StockCount')} />
    </ReviewCard>
  );
}
