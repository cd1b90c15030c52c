import type { InvoiceReturnType } from '@retail/core/domain';
import type { Command } from '@retail/core/services/framework';
import {
  restoreReturnInput,
  saveReturnAutosave,
  type AnyReturnInput,
  type PostedReturn,
  type UnfinishedReturn,
} from '@retail/core/services/invoices';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useWatch, type DefaultValues } from 'react-hook-form';
import { useCommandForm, type CommandForm } from '../../../components/form/useCommandForm';
import { useAutosave } from '../../../hooks/useAutosave';
import { useCommand } from '../../../hooks/useCommand';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { usePostingCommand } from '../../corrections';
import { usePostingPrint } from '../../printing';

export interface ReturnFormOptions<Input extends AnyReturnInput> {
  type: InvoiceReturnType;
  command: Command<Input, PostedReturn>;
  defaultValues: NoInfer<Input>;
}

/** For a correction, whose autosave would later post as a second return. */
const skipAutosave = (): Promise<void> => Promise.resolve();

/**
 * The form of a return, autosaved until it is posted or discarded. It continues the matching one of
 * `unfinishedReturns`, unless `defaultValues` already have quantities.
 */
export function useReturnForm<Input extends AnyReturnInput>(
  { type, command: postingCommand, defaultValues }: ReturnFormOptions<Input>,
  unfinishedReturns: readonly UnfinishedReturn[],
): CommandForm<Input> & { input: Input; hasAutosaveFailed: boolean; previewLabel: string | undefined } {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const printPostedDocument = usePostingPrint();
  const { command, showReplacement, previewLabel } = usePostingCommand(postingCommand);
  const saveAutosave = showReplacement ? skipAutosave : saveReturnAutosave;
  const blankInput: AnyReturnInput = defaultValues;
  const sourceId = 'sourceId' in blankInput ? blankInput.sourceId : null;
  const [restoredInput] = useState(() => {
    const unfinished = unfinishedReturns.find((entry) => entry.type === type && entry.sourceId === sourceId);
    const isPrefilled = blankInput.lines.some((line) => line.quantity);
    return unfinished && !isPrefilled ? (restoreReturnInput(blankInput, unfinished.input) as Input) : null;
  });

  const commandForm = useCommandForm(command, {
    defaultValues: defaultValues as DefaultValues<Input>,
    onDiscard: removeAutosave,
    onSuccess(document) {
      removeAutosave();
      if (showReplacement) showReplacement(document);
      else navigation.replace('DocumentDetail', { documentId: document.id });
      printPostedDocument(document);
    },
  });
  const { form, control } = commandForm;

  useEffect(() => {
    // `keepDefaultValues` leaves the form dirty, so leaving it asks for confirmation.
    if (restoredInput) form.reset(restoredInput, { keepDefaultValues: true });
  }, [form, restoredInput]);

  const input = useWatch({ control }) as Input;
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;
  const autosave = useMemo(() => ({ type, sourceId, input: isDirty ? input : null }), [type, sourceId, isDirty, input]);
  const { flushAutosave, hasAutosaveFailed } = useAutosave(saveAutosave, autosave);
  // Writing an autosave invalidates no query, and `UnfinishedReturns` on the previous screen may list this one.
  const removeCommand = useCommand(saveAutosave, { onSuccess: () => void queryClient.invalidateQueries() });

  function removeAutosave(): void {
    flushAutosave();
    removeCommand.runCommand({ type, sourceId, input: null });
  }

  return { ...commandForm, input, hasAutosaveFailed, previewLabel };
}
