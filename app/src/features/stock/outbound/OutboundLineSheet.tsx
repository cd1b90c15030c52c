import { getBatchKey, listMatchingBatches, mergeBatches, type BatchQuantity } from '@retail/core/domain';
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
import { Banner } from '../../../components/Badge';
import { Sheet } from '../../../components/Sheet';
import { EmptyState } from '../../../components/States';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useCorrectionQuery } from '../../../hooks/useCorrectionQuery';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { BatchSheet } from '../BatchSheet';
import { StockSheetLoader } from '../StockSheetLoader';

interface OutboundLineSheetProps extends ItemLocation {
  initialBatches: BatchQuantity[];
  /** Added to the batch in stock that it matches, which takes the focus. */
  scannedPack?: BatchQuantity;
  onSave: (line: OutboundLine) => void;
  onDismiss: () => void;
}

export function OutboundLineSheet({
  initialBatches,
  scannedPack,
  onSave,
  onDismiss,
  ...location
}: OutboundLineSheetProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { formatBatch } = useStockFormat();
  const parseLine = useCorrectionQuery(parseOutboundLine);

  function renderSheet({ item, batches }: WarehouseStock): ReactElement {
    const availableBatches = batches.filter((batch) => batch.quantityThousandths > 0);
    if (availableBatches.length === 0) {
      return (
        <Sheet title={item.name} onDismiss={onDismiss}>
          <EmptyState icon="package-variant" tone="warning" title={t('batches.none')} />
        </Sheet>
      );
    }
    const [scannedBatch] = scannedPack ? listMatchingBatches(availableBatches, scannedPack) : [];
    const addedBatches =
      scannedPack && scannedBatch ? [{ ...scannedBatch, quantityThousandths: scannedPack.quantityThousandths }] : [];
    return (
      <BatchSheet
        stock={{ item, batches: availableBatches }}
        warehouseId={location.warehouseId}
        initialBatches={intersectionBy(
          mergeBatches([...initialBatches, ...addedBatches]),
          availableBatches,
          getBatchKey,
        )}
        focusedBatch={scannedBatch}
        command={parseLine}
        submitLabel={t('common:done')}
        onSuccess={onSave}
        onDismiss={onDismiss}
      >
        {scannedPack && !scannedBatch && (
          <Banner tone="warning" message={t('outbound.batchNotInStock', { batch: formatBatch(scannedPack) })} />
        )}
      </BatchSheet>
    );
  }

  return (
    <StockSheetLoader query={useServiceQuery(useCorrectionQuery(getWarehouseStock), location)} onDismiss={onDismiss}>
      {renderSheet}
    </StockSheetLoader>
  );
}
