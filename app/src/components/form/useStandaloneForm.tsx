import { useRef, type ReactElement } from 'react';
import { useForm, type Control, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useErrorMessages } from '../../hooks/useErrorMessage';
import { Banner } from '../Badge';
import { Button } from '../Button';
import { showFieldErrors } from './fieldRegistry';

interface StandaloneFormOptions<Values> {
  defaultValues: DefaultValues<Values>;
  submitLabel: string;
  onSubmit: (values: Values) => Promise<void>;
}

/** A form that needs no session. `footer` has its submit button, and any error that belongs to no field. */
export function useStandaloneForm<Values extends FieldValues>({
  defaultValues,
  submitLabel,
  onSubmit,
}: StandaloneFormOptions<Values>): { control: Control<Values>; footer: ReactElement; getValues: () => Values } {
  const getErrorMessages = useErrorMessages();
  const form = useForm<Values>({ defaultValues });
  const { errors, isSubmitting } = form.formState;
  // A second tap can arrive before React renders `isSubmitting`.
  const isRunning = useRef(false);

  function showErrors(error: unknown): void {
    const messages = getErrorMessages(error);
    if (!showFieldErrors(form, messages)) form.setError('root', { message: messages[0]?.message });
  }

  async function submitForm(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    await form.handleSubmit((values) => onSubmit(values).catch(showErrors))();
    isRunning.current = false;
  }

  const footer = (
    <>
      {!!errors.root?.message && <Banner tone="error" message={errors.root.message} />}
      <Button label={submitLabel} onPress={() => void submitForm()} isPending={isSubmitting} />
    </>
  );
  return { control: form.control, footer, getValues: form.getValues };
}
