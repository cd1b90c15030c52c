import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type Option } from './Chip';
import { OptionSheet } from './OptionSheet';

/** `value` is undefined while the filter is off. */
export interface FilterProps<Value> {
  label: string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

interface FilterChipProps {
  label: string;
  valueText: string | undefined;
  renderSheet: (onDismiss: () => void) => ReactNode;
}

export function FilterChip({ label, valueText, renderSheet }: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip label={valueText ?? label} isSelected={valueText !== undefined} hasMenu onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

export function OptionFilter<Value>({
  label,
  value,
  onChange,
  options,
}: FilterProps<Value> & { options: Option<Value>[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterChip
      label={label}
      valueText={options.find((option) => option.value === value)?.label}
      renderSheet={(onDismiss) => (
        <OptionSheet
          title={label}
          options={[{ value: undefined, label: t('all') }, ...options]}
          value={value}
          onSelect={onChange}
          onDismiss={onDismiss}
        />
      )}
    />
  );
}
