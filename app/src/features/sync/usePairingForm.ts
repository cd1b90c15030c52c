import type { PairingInput } from '@retail/core/sync';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { showFieldErrors } from '../../components/form/fieldRegistry';
import { useErrorMessages } from '../../hooks/useErrorMessage';
import { useSyncControls } from './useSync';

export interface PairingForm {
  form: UseFormReturn<{ pairingCode: string; deviceCode: string }>;
  submitForm: () => void;
  isPending: boolean;
  /** Set while the host's owner decides. */
  confirmationDigits: string | null;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** The form for a host's pairing code. Unmounting aborts a pending request. */
export function usePairingForm(pairDevice: (input: PairingInput) => Promise<void>, onPaired: () => void): PairingForm {
  const { runner } = useSyncControls();
  const getErrorMessages = useErrorMessages();
  const form = useForm({ defaultValues: { pairingCode: '', deviceCode: '' } });
  const { isSubmitting, errors } = form.formState;
  const [confirmationDigits, setConfirmationDigits] = useState<string | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function requestPairing(values: PairingInput): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    try {
      await runner.changeRole(() => pairDevice({ ...values, signal, onConfirmationDigits: setConfirmationDigits }));
      if (!signal.aborted) onPaired();
    } catch (error) {
      const messages = getErrorMessages(error);
      if (!showFieldErrors(form, messages)) form.setError('root', { message: messages[0]?.message });
    } finally {
      setConfirmationDigits(null);
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(requestPairing)();
  }

  return { form, submitForm, isPending: isSubmitting, confirmationDigits, errorMessage: errors.root?.message };
}
