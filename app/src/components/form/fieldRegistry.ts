import { compact, uniqBy } from 'es-toolkit';
import { createContext, use, useEffect, type RefObject } from 'react';
import { useController, type Control, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ErrorMessage } from '../../hooks/useErrorMessage';
import type { TextInputHandle } from '../TextInput';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** Provided by `CollapsibleFields`. */
export const FieldGroupContext = createContext<{ isExpanded: boolean; expand: () => void } | null>(null);

/** The mounted fields of each form, with a ref to the input of each text field. */
const fieldsByForm = new WeakMap<object, Map<string, RefObject<TextInputHandle | null> | undefined>>();

function getMountedFields(control: object): Map<string, RefObject<TextInputHandle | null> | undefined> {
  const fields = fieldsByForm.get(control) ?? new Map<string, undefined>();
  fieldsByForm.set(control, fields);
  return fields;
}

/** `Node.DOCUMENT_POSITION_FOLLOWING` */
const FOLLOWING_POSITION = 4;

/** The input after `currentInput` in view order. Mount order is wrong for a field that is rendered conditionally. */
export function findNextInput(control: object, currentInput: TextInputHandle | null): TextInputHandle | undefined {
  const inputs = compact([...getMountedFields(control).values()].map((inputRef) => inputRef?.current));
  inputs.sort((first, second) => (first.compareDocumentPosition(second) === FOLLOWING_POSITION ? -1 : 1));
  return inputs[inputs.findIndex((input) => input === currentInput) + 1];
}

/** Shows each message at its field and focuses the first. Returns false if none of the fields is mounted. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  messages: ErrorMessage[],
): boolean {
  const mountedFields = getMountedFields(form.control);
  const fieldMessages = uniqBy(messages, ({ field }) => field).filter(({ field = '' }) => mountedFields.has(field));
  for (const { field, message } of fieldMessages) form.setError(field as FieldPath<Values>, { message });
  const firstInput = mountedFields.get(fieldMessages[0]?.field ?? '')?.current;
  // The keyboard could cover an error at a field that takes no text.
  if (firstInput) firstInput.focus();
  else Keyboard.dismiss();
  return fieldMessages.length > 0;
}

export interface FormField {
  value: unknown;
  setValue: (value: unknown) => void;
  error: string | undefined;
}

/** Connects a field component to its form. An error expands the collapsed group that contains the field. */
export function useFormField<Values extends FieldValues>(
  { control, name }: Pick<FieldProps<Values>, 'control' | 'name'>,
  inputRef?: RefObject<TextInputHandle | null>,
): FormField {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  const expandGroup = use(FieldGroupContext)?.expand;

  useEffect(() => {
    getMountedFields(control).set(name, inputRef);
    return () => void getMountedFields(control).delete(name);
  }, [control, name, inputRef]);

  useEffect(() => {
    if (error) expandGroup?.();
  }, [error, expandGroup]);

  return { value: field.value, setValue: field.onChange, error };
}
