import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipGroup, type Option } from '../Chip';
import { OptionSheet } from '../OptionSheet';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame } from './FieldFrame';
import { useFormField, type FieldProps } from './fieldRegistry';
import { PickerInput } from './PickerInput';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<unknown>[];
}

/** Two to four options, all visible. */
export function ChipField<Values extends FieldValues>({ options, ...props }: ChoiceFieldProps<Values>): ReactElement {
  const { value, setValue, error } = useFormField(props);
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <ChipGroup options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}

/** Any number of options, in a sheet. */
export function SelectField<Values extends FieldValues>({ options, ...props }: ChoiceFieldProps<Values>): ReactElement {
  const { value, setValue, error } = useFormField(props);
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerInput
        label={props.label}
        hint={props.hint}
        error={error}
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={setValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, setValue, error } = useFormField(props);
  return <SwitchRow label={props.label} hint={props.hint} error={error} value={value === true} onChange={setValue} />;
}
