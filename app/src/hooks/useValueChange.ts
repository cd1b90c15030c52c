import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `onChange` with the form's values whenever the result of `selectValue` changes, but not on mount. */
export function useValueChange<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  selectValue: (values: Values) => unknown,
  onChange: (values: Values) => void,
): void {
  const getValue = useEffectEvent(selectValue);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    let previousValue = getValue(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const value = getValue(values);
        if (value === previousValue) return;
        previousValue = value;
        handleChange(values);
      },
    });
  }, [form]);
}
