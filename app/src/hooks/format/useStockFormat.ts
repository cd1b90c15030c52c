import { isolateLeftToRight } from '@retail/common/text';
import { isTransitId, type BatchIdentity } from '@retail/core/domain';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useSessionState } from '../useSession';
import { useFormat } from './useFormat';

interface StockFormatter {
  /** `Lot A · Expiry 2027-06-30` */
  formatBatch: (batch: BatchIdentity) => string;
  /** `24 piece` */
  formatStock: (quantityThousandths: number, unitName: string) => string;
  /** `+3` or `−3` */
  formatChange: (quantityThousandths: number) => string;
  /** Undefined in a shop with one warehouse. */
  findWarehouseName: (warehouseId: string) => string | undefined;
}

export function useStockFormat(): StockFormatter {
  const { t } = useTranslation('stock');
  const { formatQuantity, getWarehouseName } = useFormat();
  const { warehouses } = useSessionState();
  return {
    formatBatch({ lotNumber, expiryDate }) {
      const parts = [
        lotNumber && t('batches.lot', { lotNumber }),
        expiryDate && t('batches.expiry', { date: expiryDate }),
      ];
      return compact(parts).join(' · ') || t('batches.untracked');
    },
    formatStock: (quantityThousandths, unitName) => `${formatQuantity(quantityThousandths)} ${unitName}`,
    formatChange(quantityThousandths) {
      const quantity = formatQuantity(quantityThousandths);
      return quantityThousandths > 0 ? isolateLeftToRight(`+${quantity}`) : quantity;
    },
    findWarehouseName(warehouseId) {
      if (isTransitId(warehouseId)) return t('transit.location');
      const warehouse = warehouses.find(({ id }) => id === warehouseId);
      return warehouse && warehouses.length > 1 ? getWarehouseName(warehouse) : undefined;
    },
  };
}
