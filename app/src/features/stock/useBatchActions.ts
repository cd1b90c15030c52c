import { getToday, isBatchExpired, type StockedBatch } from '@retail/core/domain';
import { getBatchReturnDraft } from '@retail/core/services/invoices';
import { compact, pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionMenu';
import { useCommand } from '../../hooks/useCommand';
import { usePlatform } from '../../hooks/usePlatform';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** The permitted actions that correct a batch or remove it from stock. Each opens its form with the batch filled in. */
export function useBatchActions({ itemId, warehouseId, ...row }: StockedBatch): MenuAction[] {
  const { t } = useTranslation('stock', { keyPrefix: 'batches' });
  const { t: tCorrections } = useTranslation('itemCorrections');
  const navigation = useAppNavigation();
  const { clock } = usePlatform();
  const canReturn = usePermission('purchases.manage');
  const canWriteOff = usePermission('stock.manage');
  const batchQuantity = pick(row, ['lotNumber', 'expiryDate', 'quantityThousandths']);
  const batch = { ...batchQuantity, itemId, warehouseId };
  const openReturnCommand = useCommand(getBatchReturnDraft, {
    onSuccess({ purchases }) {
      if (purchases.length > 0) navigation.navigate('BatchReturn', { batch });
      else navigation.navigate('UnlinkedReturn', { type: 'purchaseReturn', batch });
    },
  });

  function openWriteOff(): void {
    const reason = isBatchExpired(batch, getToday(clock)) ? 'expired' : 'damaged';
    navigation.navigate('WriteOff', { itemId, warehouseId, batch: batchQuantity, reason });
  }

  return compact<MenuAction | false>([
    canReturn && {
      label: t('returnToSupplier'),
      icon: 'undo',
      onPress: () => openReturnCommand.runCommand(batch),
    },
    canWriteOff && {
      label: tCorrections('batch.action'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('BatchCorrection', { itemId, ...pick(row, ['lotNumber', 'expiryDate']) }),
    },
    canWriteOff && {
      label: t('writeOff'),
      icon: 'package-variant-remove',
      isDestructive: true,
      onPress: openWriteOff,
    },
  ]);
}
