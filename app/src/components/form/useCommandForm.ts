import { cloneDeep } from 'es-toolkit';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useCommand, type CommandFunction } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useErrorMessages } from '../../hooks/useErrorMessage';
import { showFieldErrors } from './fieldRegistry';

export interface CommandForm<Input extends FieldValues> {
  form: UseFormReturn<Input>;
  control: UseFormReturn<Input>['control'];
  submitForm: () => void;
  isPending: boolean;
  /** Calls `discard`, after asking the user if the form has unsaved changes. For a form in a sheet. */
  confirmDiscard: (discard: () => void) => void;
}

interface CommandFormOptions<Input, Result> {
  defaultValues: NoInfer<DefaultValues<Input>>;
  onSuccess: (result: Result) => void;
  /** Called when the user agrees to lose their changes. */
  onDiscard?: () => void;
}

/**
 * A form whose values are the input of `command`. The command validates them, and each error appears at its field.
 * The command also gets the values with which the form opened, so that it can save only what the user changed.
 * Leaving the screen with unsaved changes asks first.
 */
export function useCommandForm<Input extends FieldValues, Result>(
  command: CommandFunction<Input, Result>,
  options: CommandFormOptions<Input, Result>,
): CommandForm<Input> {
  const { showError } = useDialogs();
  const getErrorMessages = useErrorMessages();
  const form = useForm<Input>({ defaultValues: options.defaultValues, mode: 'onChange' });
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;
  // `onSuccess` navigates before React renders the reset form, when `isDirty` is still true.
  const isCompleting = useRef(false);

  // `options.defaultValues` follows the stored record, but the fields keep the values with which the form opened.
  const openedValues = useRef(options.defaultValues as Input);
  const submitCommand: CommandFunction<Input, Result> = (session, input, approvals) =>
    command(session, input, approvals, openedValues.current);

  const { runCommand, isPending } = useCommand(submitCommand, {
    onSuccess(result) {
      openedValues.current = cloneDeep(form.getValues());
      form.reset(form.getValues(), { keepValues: true });
      isCompleting.current = true;
      try {
        options.onSuccess(result);
      } finally {
        isCompleting.current = false;
      }
    },
    onError(error) {
      if (!showFieldErrors(form, getErrorMessages(error))) showError(error);
    },
  });

  const { onDiscard } = options;
  const confirmDiscard = useDiscardConfirmation({ isDirty, isSaved: () => isCompleting.current, onDiscard });

  function submitForm(): void {
    form.clearErrors();
    runCommand(form.getValues());
  }

  return { form, control: form.control, submitForm, isPending, confirmDiscard };
}
