import { getBatchKey, listMatchingBatches, mergeBatches, type BatchQuantity } from '@retail/core/domain';
import {
  getWarehouseStock,
  parseOutboundLine,
  type ItemLocation,
  type OutboundLine,
  type WarehouseStock,
} from '@retail/core/services/stock';
import { intersectionBy, unionBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Sheet } from '../../../components/Sheet';
import { EmptyState } from '../../../components/States';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useCorrectionQuery } from '../../../hooks/useCorrectionQuery';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useCorrectedDocument } from '../../../navigation/correctionRoute';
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
  const isCorrection = !!useCorrectedDocument();

  function renderSheet({ item, batches }: WarehouseStock): ReactElement {
    // A count can have emptied a batch of the corrected document.
    const emptiedBatches = isCorrection ? initialBatches.map((batch) => ({ ...batch, quantityThousandths: 0 })) : [];
    const stockedBatches = batches.filter((batch) => batch.quantityThousandths > 0);
    const availableBatches = unionBy(stockedBatches, emptiedBatches, getBatchKey);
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
