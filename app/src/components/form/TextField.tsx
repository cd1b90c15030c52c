import { use, useRef, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { TextInput, type TextInputHandle, type TextInputProps } from '../TextInput';
import { FieldFrame } from './FieldFrame';
import { FieldGroupContext, findNextInput, useFormField, type FieldProps } from './fieldRegistry';
import { useScanRejection } from './useScanRejection';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'ref'> & {
    /** Undoes a barcode that a keyboard scanner types into this field. */
    rejectsScans?: boolean;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  rejectsScans,
  onSubmitEditing,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const inputRef = useRef<TextInputHandle>(null);
  const { value, setValue, error } = useFormField({ control, name }, inputRef);
  const text = typeof value === 'string' ? value : '';
  const { recordChange, rejectScan } = useScanRejection(text, setValue);
  const isVisible = use(FieldGroupContext)?.isExpanded ?? true;
  // Only a focusable field registers `inputRef`, so `findNextInput` skips the others.
  const isFocusable = isVisible && inputProps.editable !== false && !inputProps.readOnly;

  function focusNextInput(): void {
    const nextInput = findNextInput(control, inputRef.current);
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        ref={isFocusable ? inputRef : undefined}
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={text}
        onChangeText={(newText) => {
          if (rejectsScans) recordChange(newText);
          setValue(newText);
        }}
        hasError={!!error}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={(event) => {
          if (rejectsScans && rejectScan()) return;
          if (onSubmitEditing) onSubmitEditing(event);
          else focusNextInput();
        }}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** An amount, a quantity or a percentage. The value stays text, and the command's schema parses it. */
export function NumberField<Values extends FieldValues>({
  unit,
  ...props
}: TextFieldProps<Values> & { unit?: string }): ReactElement {
  const unitLabel = !!unit && (
    <Text variant="caption" color="secondaryText" numberOfLines={1} style={{ marginEnd: SPACING.sm, maxWidth: '40%' }}>
      {unit}
    </Text>
  );
  return <TextField inputMode="decimal" selectTextOnFocus rejectsScans trailing={unitLabel} {...props} />;
}

export function PinField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  return <TextField inputMode="numeric" secureTextEntry maxLength={6} autoComplete="off" {...props} />;
}
