import type { PurchaseDraft } from '@retail/core/domain/purchases';
import { cloneDeep, omit } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { PurchaseEditor } from './usePurchaseEditor';

export type DraftFields = Omit<PurchaseDraft, 'lines'>;

/** A form over one part of the draft. Each change reaches the draft at once, so closing its sheet loses nothing. */
export function useSheetForm<Values extends FieldValues>(
  initialValues: Values,
  onChange: (values: Values) => void,
): UseFormReturn<Values> {
  const form = useForm<Values>({ defaultValues: initialValues as DefaultValues<Values>, mode: 'onChange' });
  const reportChange = useEffectEvent(onChange);
  useEffect(
    // The form mutates its values in place.
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => reportChange(cloneDeep(values)) }),
    [form],
  );
  return form;
}

export function useDraftFieldsForm({ draft, dispatch }: PurchaseEditor): UseFormReturn<DraftFields> {
  return useSheetForm(omit(draft, ['lines']), (fields) => dispatch({ type: 'updateFields', fields }));
}
