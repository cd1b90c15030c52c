import { traceLot, type ExpiringBatch } from '@retail/core/services/stock';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type MenuAction } from '../../../components/ActionMenu';
import { Text } from '../../../components/Text';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { useBatchActions } from '../useBatchActions';

export function ExpiringBatchSheet({
  batch,
  onDismiss,
}: {
  batch: ExpiringBatch;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation('stock');
  const navigation = useAppNavigation();
  const { formatBatch, formatStock } = useStockFormat();
  const { itemId, lotNumber } = batch;
  const canTrace = usePermission(traceLot.permission) && lotNumber !== '';
  const actions = compact<MenuAction | false>([
    ...useBatchActions(batch),
    canTrace && {
      label: t('batches.trace'),
      icon: 'text-search',
      onPress: () => navigation.navigate('LotTrace', { itemId, lotNumber }),
    },
    {
      label: t('batches.openItem'),
      icon: 'package-variant-closed',
      onPress: () => navigation.navigate('ItemDetail', { itemId }),
    },
  ]);

  return (
    <ActionSheet actions={actions} title={batch.itemName} onDismiss={onDismiss}>
      <Text color="secondaryText">{`${formatBatch(batch)} · ${formatStock(batch.quantityThousandths, batch.unitName)}`}</Text>
    </ActionSheet>
  );
}
