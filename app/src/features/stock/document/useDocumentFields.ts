import type { StockDocument } from '@retail/core/domain';
import type { StoredDocument } from '@retail/core/services/framework';
import type { StockDocumentChanges } from '@retail/core/services/stock';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/format/useFormat';

export interface StockDocumentProps extends Pick<StoredDocument, 'status'> {
  document: StockDocument;
  changes: StockDocumentChanges;
}

function findRoute(document: StockDocument): Record<'sourceId' | 'targetId', string> | null {
  if (document.type === 'stockTransfer')
    return { sourceId: document.warehouseId, targetId: document.targetWarehouseId };
  if (document.type === 'transferReceipt')
    return { sourceId: document.transfer.warehouseId, targetId: document.warehouseId };
  return null;
}

/** The warehouses, reason and value of a stock document, for its screen and its PDF. */
export function useDocumentFields({
  document,
  status,
  changes,
}: StockDocumentProps): { label: string; value: string }[] {
  const { t } = useTranslation(['stock', 'common']);
  const { formatMoney, getWarehouseName } = useFormat();
  const warehouseNames = new Map(changes.warehouses.map((warehouse) => [warehouse.id, getWarehouseName(warehouse)]));
  const route = findRoute(document);
  const receipt = changes.transit?.receipt;
  return compact([
    warehouseNames.size > 1 && {
      label: t(route ? 'transfer.from' : 'common:warehouse'),
      value: warehouseNames.get(route?.sourceId ?? document.warehouseId) ?? '',
    },
    route && { label: t('transfer.to'), value: warehouseNames.get(route.targetId) ?? '' },
    changes.transit &&
      status === 'effective' && {
        label: t('transit.status'),
        value: receipt ? t('transit.received', { number: receipt.number }) : t('transit.location'),
      },
    document.type === 'writeOff' && { label: t('writeOff.reason'), value: t(`writeOff.reasons.${document.reason}`) },
    !!changes.value && { label: t('document.stockValueChange'), value: formatMoney(changes.value) },
  ]);
}
