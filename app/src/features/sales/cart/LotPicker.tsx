import { getBatchKey, isLotStopped, type BatchIdentity, type Item } from '@retail/core/domain';
import { listItemBatches } from '@retail/core/services/items';
import { listStoppedLots } from '@retail/core/services/stock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpiryBadge } from '../../../components/ExpiryBadge';
import { PickerInput } from '../../../components/form/PickerInput';
import { OptionSheet } from '../../../components/OptionSheet';
import { useItemFormat } from '../../../hooks/format/useItemFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useServiceQuery } from '../../../hooks/useServiceQuery';

interface LotPickerProps {
  item: Item;
  warehouseId: string | null;
  /** Null allocates nearest expiry first. */
  value: BatchIdentity | null;
  onChange: (batch: BatchIdentity | null) => void;
}

/** Renders nothing for an item whose stock has no lot number or expiry date. */
export function LotPicker({ item, warehouseId, value, onChange }: LotPickerProps): ReactElement | null {
  const { t } = useTranslation('sales');
  const { formatBaseQuantity } = useItemFormat();
  const { formatBatch } = useStockFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { data: allBatches = [] } = useServiceQuery(listItemBatches, { itemId: item.id, warehouseId });
  const stoppedLots = useServiceQuery(listStoppedLots, undefined).data?.[item.id];
  const batches = allBatches.filter((batch) => batch.quantityThousandths > 0 && !isLotStopped(batch, stoppedLots));
  if (!value && !batches.some((batch) => batch.lotNumber || batch.expiryDate)) return null;

  const getLabel = (batch: BatchIdentity | null): string => (batch ? formatBatch(batch) : t('line.automaticLot'));
  const options = [null, ...batches].map((batch) => ({
    value: batch && getBatchKey(batch),
    label: getLabel(batch),
    description: batch ? formatBaseQuantity(item, batch.quantityThousandths) : undefined,
    badge: batch && <ExpiryBadge expiryDate={batch.expiryDate} />,
  }));
  return (
    <>
      <PickerInput label={t('line.lot')} valueText={getLabel(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('line.lot')}
          options={options}
          value={value && getBatchKey(value)}
          onSelect={(key) => onChange(batches.find((batch) => getBatchKey(batch) === key) ?? null)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
