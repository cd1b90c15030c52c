import { getBatchKey, type BatchIdentity } from '@retail/core/domain';
import { getCountEntry, saveCountLine, type ItemLocation } from '@retail/core/services/stock';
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
  const scannedBatches = scannedBatch ? [{ ...scannedBatch, quantityThousandths: 0 }] : [];
  return (
    <StockSheetLoader query={useServiceQuery(getCountEntry, location)} onDismiss={onDismiss}>
      {(entry) => (
        <BatchSheet
          stock={entry}
          warehouseId={location.warehouseId}
          initialBatches={unionBy(entry.countedBatches ?? entry.batches, scannedBatches, getBatchKey)}
          scannedBatch={scannedBatch}
          isCount
          command={saveCountLine}
          submitLabel={t('count.saveLine')}
          onDismiss={onDismiss}
        >
          {entry.hasLaterMoves && <Banner message={t('count.movedSinceCount')} />}
        </BatchSheet>
      )}
    </StockSheetLoader>
  );
}
