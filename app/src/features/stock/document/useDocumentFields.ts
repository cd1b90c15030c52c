import type { StockDocument } from '@retail/core/domain';
import type { StockDocumentChanges } from '@retail/core/services/stock';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/format/useFormat';

/** The warehouses, reason and value of a stock document, for its screen and its PDF. */
export function useDocumentFields(
  document: StockDocument,
  changes: StockDocumentChanges,
): { label: string; value: string }[] {
  const { t } = useTranslation(['stock', 'common']);
  const { formatMoney, getWarehouseName } = useFormat();
  const warehouseNames = new Map(changes.warehouses.map((warehouse) => [warehouse.id, getWarehouseName(warehouse)]));
  const isTransfer = document.type === 'stockTransfer';
  return compact([
    warehouseNames.size > 1 && {
      label: t(isTransfer ? 'transfer.from' : 'common:warehouse'),
      value: warehouseNames.get(document.warehouseId) ?? '',
    },
    isTransfer && { label: t('transfer.to'), value: warehouseNames.get(document.targetWarehouseId) ?? '' },
    document.type === 'writeOff' && { label: t('writeOff.reason'), value: t(`writeOff.reasons.${document.reason}`) },
    !!changes.value && { label: t('document.stockValueChange'), value: formatMoney(changes.value) },
  ]);
}
