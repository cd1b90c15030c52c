import { getBatchKey, isTrackedBatch, UNTRACKED_BATCH, type BatchIdentity } from '@retail/core/domain';
import { listItemBatches } from '@retail/core/services/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpiryBadge } from '../../components/ExpiryBadge';
import { PickerInput } from '../../components/form/PickerInput';
import { OptionSheet } from '../../components/OptionSheet';
import { useStockFormat } from '../../hooks/format/useStockFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';

interface BatchPickerProps {
  itemId: string;
  /** Defaults to this device's warehouse. */
  warehouseId?: string | null;
  unitName: string;
  /** `UNTRACKED_BATCH` stands for the nearest expiry first. */
  value: BatchIdentity;
  onChange: (batch: BatchIdentity) => void;
}

/** Chooses one of an item's batches in stock. Renders nothing for stock without lots and expiry dates. */
export function BatchPicker({ unitName, value, onChange, ...location }: BatchPickerProps): ReactElement | null {
  const { t } = useTranslation('sales', { keyPrefix: 'line' });
  const { formatBatch, formatStock } = useStockFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { data: allBatches = [] } = useServiceQuery(listItemBatches, location);
  const batches = allBatches.filter((batch) => isTrackedBatch(batch) && batch.quantityThousandths > 0);
  if (batches.length === 0 && !isTrackedBatch(value)) return null;

  const batchOptions = batches.map((batch) => ({
    value: getBatchKey(batch),
    label: formatBatch(batch),
    description: formatStock(batch.quantityThousandths, unitName),
    badge: <ExpiryBadge expiryDate={batch.expiryDate} />,
  }));
  return (
    <>
      <PickerInput
        label={t('lot')}
        valueText={isTrackedBatch(value) ? formatBatch(value) : t('automaticLot')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('lot')}
          options={[{ value: getBatchKey(UNTRACKED_BATCH), label: t('automaticLot') }, ...batchOptions]}
          value={getBatchKey(value)}
          onSelect={(key) => onChange(batches.find((batch) => getBatchKey(batch) === key) ?? UNTRACKED_BATCH)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
