import { getBatchKey, type BatchIdentity, type BatchQuantity } from '@retail/core/domain';
import {
  getWarehouseStock,
  parseOutboundLine,
  type ItemLocation,
  type OutboundLine,
  type WarehouseStock,
} from '@retail/core/services/stock';
import { intersectionBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { EmptyState } from '../../../components/States';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { BatchSheet } from '../BatchSheet';
import { StockSheetLoader } from '../StockSheetLoader';

interface OutboundLineSheetProps extends ItemLocation {
  initialBatches: BatchQuantity[];
  scannedBatch?: BatchIdentity | null;
  onSave: (line: OutboundLine) => void;
  onDismiss: () => void;
}

export function OutboundLineSheet({
  initialBatches,
  scannedBatch,
  onSave,
  onDismiss,
  ...location
}: OutboundLineSheetProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);

  function renderSheet({ item, batches }: WarehouseStock): ReactElement {
    const availableBatches = batches.filter((batch) => batch.quantityThousandths > 0);
    if (availableBatches.length === 0) {
      return (
        <Sheet title={item.name} onDismiss={onDismiss}>
          <EmptyState icon="package-variant" tone="warning" title={t('batches.none')} />
        </Sheet>
      );
    }
    return (
      <BatchSheet
        stock={{ item, batches: availableBatches }}
        warehouseId={location.warehouseId}
        initialBatches={intersectionBy(initialBatches, availableBatches, getBatchKey)}
        scannedBatch={scannedBatch}
        command={parseOutboundLine}
        submitLabel={t('common:done')}
        onSuccess={onSave}
        onDismiss={onDismiss}
      />
    );
  }

  return (
    <StockSheetLoader query={useServiceQuery(getWarehouseStock, location)} onDismiss={onDismiss}>
      {renderSheet}
    </StockSheetLoader>
  );
}
