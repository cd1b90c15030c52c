import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type Option } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { useSessionState } from '../../hooks/useSession';
import { useFormat } from '../../i18n/useFormat';

export function useWarehouseOptions(): Option<string>[] {
  const { getWarehouseName } = useFormat();
  return useSessionState().warehouses.map((warehouse) => ({ value: warehouse.id, label: getWarehouseName(warehouse) }));
}

interface WarehouseChipProps {
  label?: string;
  value: string;
  onChange: (warehouseId: string) => void;
}

/** Renders nothing in a shop with one warehouse. */
export function WarehouseChip({ label, value, onChange }: WarehouseChipProps): ReactElement | null {
  const { t } = useTranslation();
  const options = useWarehouseOptions();
  const [isOpen, setIsOpen] = useState(false);
  if (options.length < 2) return null;
  const title = label ?? t('warehouse');
  const warehouseName = options.find((option) => option.value === value)?.label ?? t('choose');
  return (
    <Row>
      <Text variant="label" color="secondaryText">
        {title}
      </Text>
      <Chip icon="warehouse" label={warehouseName} hasMenu onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}
