import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `onChange` with the form's values after each change of the field `name`, but not on mount. */
export function useFieldChange<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  name: keyof Values,
  onChange: (values: Values) => void,
): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    let previousValue = form.getValues()[name];
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        if (values[name] === previousValue) return;
        previousValue = values[name];
        handleChange(values);
      },
    });
  }, [form, name]);
}
