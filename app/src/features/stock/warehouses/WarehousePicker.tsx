import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerInput } from '../../../components/form/PickerInput';
import { OptionSheet } from '../../../components/OptionSheet';
import { useWarehouseOptions } from '../../../components/useOptions';

interface WarehousePickerProps {
  label?: string;
  value: string;
  onChange: (warehouseId: string) => void;
}

/**
 * Not a form field, so that `onChange` can ask before it resets the form. Renders nothing in a shop with one warehouse.
 */
export function WarehousePicker({ label, value, onChange }: WarehousePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const options = useWarehouseOptions();
  const [isOpen, setIsOpen] = useState(false);
  if (options.length < 2) return null;
  const title = label ?? t('warehouse');
  return (
    <>
      <PickerInput
        label={title}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={(warehouseId) => warehouseId !== value && onChange(warehouseId)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
