import { traceLot, type ExpiringBatch } from '@retail/core/services/stock';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../../components/ActionMenu';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { useBatchActions } from '../useBatchActions';
import { useStockFormat } from '../useStockFormat';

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

  function selectAction(action: MenuAction): void {
    onDismiss();
    action.onPress();
  }

  return (
    <Sheet title={batch.itemName} onDismiss={onDismiss}>
      <Text color="secondaryText">{`${formatBatch(batch)} · ${formatStock(batch.quantityThousandths, batch.unitName)}`}</Text>
      <CardList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            iconColor={action.isDestructive ? 'error' : 'primary'}
            onPress={() => selectAction(action)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
