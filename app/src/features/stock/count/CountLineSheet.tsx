import { getCountEntry, saveCountLine, type ItemLocation } from '@retail/core/services/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { BatchSheet } from '../BatchSheet';
import { StockSheetLoader } from '../StockSheetLoader';

export function CountLineSheet({ onDismiss, ...location }: ItemLocation & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('stock');
  return (
    <StockSheetLoader query={useServiceQuery(getCountEntry, location)} onDismiss={onDismiss}>
      {(entry) => (
        <BatchSheet
          stock={entry}
          warehouseId={location.warehouseId}
          initialBatches={entry.countedBatches ?? entry.batches}
          allowsNewBatches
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
