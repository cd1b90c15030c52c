import type { PostedDocument } from '@retail/core/domain';
import type { Command } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useCommandForm, type CommandForm } from '../../components/form/useCommandForm';
import { useDialogs } from '../../hooks/useDialogs';
import { useNewId } from '../../hooks/useNewId';
import type { CorrectionParameters } from '../../navigation/correctionRoute';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { usePostingCommand } from '../corrections';
import { useDocumentName } from './useDocumentName';

/** The form of a screen that posts one document, names it in a toast and goes back. It also corrects one. */
export function usePostingForm<Input extends FieldValues & { id: string }>(
  postingCommand: Command<Input, PostedDocument>,
  { corrects: _, ...defaultValues }: NoInfer<DefaultValues<Input>> & CorrectionParameters,
): CommandForm<Input> & { saveButton: ReactElement } {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const getDocumentName = useDocumentName();
  const { command, showReplacement, previewLabel } = usePostingCommand(postingCommand);
  const commandForm = useCommandForm(command, {
    defaultValues: { ...defaultValues, id: useNewId() } as DefaultValues<Input>,
    onSuccess(document) {
      if (showReplacement) return showReplacement(document);
      showToast(t('posted', { name: getDocumentName(document) }));
      navigation.goBack();
    },
  });
  const { submitForm, isPending } = commandForm;
  const saveButton = <Button label={previewLabel ?? t('common:save')} onPress={submitForm} isPending={isPending} />;
  return { ...commandForm, saveButton };
}
