import { getBatchQuantity, UNTRACKED_BATCH } from '@retail/core/domain';
import { deleteItem, setItemActive, type ItemDetails } from '@retail/core/services/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import { IconButton } from '../../../components/IconButton';
import { useCommand } from '../../../hooks/useCommand';
import { useConfirmedDeletion } from '../../../hooks/useConfirmedDeletion';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePermission, useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ItemPickerSheet } from '../../itemPicker';

interface ItemActionsProps extends ItemDetails {
  /** Undefined for a user who may not correct costs. */
  onCorrectCost?: () => void;
}

export function ItemActions(props: ItemActionsProps): ReactElement {
  const { item, hasHistory, batches, warehouseQuantities, onCorrectCost } = props;
  const { t } = useTranslation(['items', 'itemCorrections', 'merges', 'printing', 'common']);
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const canManage = usePermission('items.manage');
  const canAdjustStock = usePermission('stock.manage') && !item.isService;
  const confirmDeletion = useConfirmedDeletion(deleteItem, t('detail.deleteMessage'), () => navigation.goBack());
  const setActiveCommand = useCommand(setItemActive);
  const [isChoosingDuplicate, setIsChoosingDuplicate] = useState(false);
  const { device } = useSessionState();
  const { id: itemId, name, isActive } = item;
  const stockedWarehouseIds = warehouseQuantities
    .filter((row) => row.quantityThousandths > 0)
    .map((row) => row.warehouseId);
  const warehouseId = stockedWarehouseIds.includes(device.warehouseId) ? device.warehouseId : stockedWarehouseIds[0];

  async function confirmDeactivation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('detail.deactivateTitle', { name }),
      message: t('detail.deactivateMessage'),
      confirmLabel: t('detail.deactivate'),
    });
    if (isConfirmed) setActiveCommand.runCommand({ itemId, isActive: false });
  }

  return (
    <>
      <IconButton
        icon="label-outline"
        label={t('printing:labels.action')}
        onPress={() => navigation.navigate('Labels', { kind: 'item', id: itemId })}
      />
      {canManage && (
        <IconButton
          icon="pencil-outline"
          label={t('common:edit')}
          onPress={() => navigation.navigate('ItemForm', { itemId })}
        />
      )}
      <ActionMenu
        actions={[
          canAdjustStock && {
            label: t('detail.count'),
            icon: 'clipboard-check-outline',
            onPress: () => navigation.navigate('StockCount', { itemId }),
          },
          canAdjustStock && {
            label: t('moveKinds.opening'),
            icon: 'package-variant-plus',
            onPress: () => navigation.navigate('OpeningStock', { itemId }),
          },
          canAdjustStock &&
            warehouseId !== undefined && {
              label: t('moveKinds.writeOff'),
              icon: 'package-variant-remove',
              onPress: () => navigation.navigate('WriteOff', { itemId, warehouseId }),
            },
          canAdjustStock &&
            getBatchQuantity(batches, UNTRACKED_BATCH) > 0 && {
              label: t('itemCorrections:batch.addAction'),
              icon: 'calendar-edit',
              onPress: () => navigation.navigate('BatchCorrection', { itemId, ...UNTRACKED_BATCH }),
            },
          !!onCorrectCost && { label: t('itemCorrections:cost.action'), icon: 'cash-edit', onPress: onCorrectCost },
          canManage && {
            label: t('merges:menuAction'),
            icon: 'call-merge',
            onPress: () => setIsChoosingDuplicate(true),
          },
          canManage &&
            isActive && {
              label: t('detail.deactivate'),
              icon: 'archive-outline',
              onPress: () => void confirmDeactivation(),
            },
          canManage &&
            !isActive && {
              label: t('detail.reactivate'),
              icon: 'archive-arrow-up-outline',
              onPress: () => setActiveCommand.runCommand({ itemId, isActive: true }),
            },
          canManage &&
            !hasHistory && {
              label: t('common:delete'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => confirmDeletion(item),
            },
        ]}
      />
      {isChoosingDuplicate && (
        <ItemPickerSheet
          includesInactive
          onSelect={(other) => navigation.navigate('ItemMerge', { sourceId: other.item.id, targetId: itemId })}
          onDismiss={() => setIsChoosingDuplicate(false)}
        />
      )}
    </>
  );
}
