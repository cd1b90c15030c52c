import { findCountedBatch, getBatchKey, type BatchIdentity } from '@retail/core/domain';
import { getCountEntry, saveCountLine, type CountEntry, type ItemLocation } from '@retail/core/services/stock';
import { unionBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { BatchSheet } from '../BatchSheet';
import { StockSheetLoader } from '../StockSheetLoader';

interface CountLineSheetProps extends ItemLocation {
  /** Gets an entry even if it is not in stock, so its lot number and expiry date are prefilled. */
  scannedBatch?: BatchIdentity | null;
  onDismiss: () => void;
}

export function CountLineSheet({ scannedBatch, onDismiss, ...location }: CountLineSheetProps): ReactElement {
  const { t } = useTranslation('stock');

  function renderSheet(entry: CountEntry): ReactElement {
    const batches = entry.countedBatches ?? entry.batches;
    const focusedBatch = scannedBatch && findCountedBatch([...entry.batches, ...batches], scannedBatch);
    const addedBatches = focusedBatch ? [{ ...focusedBatch, quantityThousandths: 0 }] : [];
    return (
      <BatchSheet
        stock={entry}
        warehouseId={location.warehouseId}
        initialBatches={unionBy(batches, addedBatches, getBatchKey)}
        focusedBatch={focusedBatch}
        isCount
        command={saveCountLine}
        submitLabel={t('count.saveLine')}
        onDismiss={onDismiss}
      >
        {entry.hasLaterMoves && <Banner message={t('count.movedSinceCount')} />}
      </BatchSheet>
    );
  }

  return (
    <StockSheetLoader query={useServiceQuery(getCountEntry, location)} onDismiss={onDismiss}>
      {renderSheet}
    </StockSheetLoader>
  );
}
