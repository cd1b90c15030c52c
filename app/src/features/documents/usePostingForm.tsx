import type { PostedDocument } from '@retail/core/domain';
import type { ReactElement } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useCommandForm, type CommandForm } from '../../components/form/useCommandForm';
import type { CommandFunction } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useNewId } from '../../hooks/useNewId';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useDocumentName } from './useDocumentName';

/** The form of a screen that posts one document, names it in a toast and goes back. */
export function usePostingForm<Input extends FieldValues>(
  command: CommandFunction<Input, PostedDocument>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): CommandForm<Input> & { saveButton: ReactElement } {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const getDocumentName = useDocumentName();
  const commandForm = useCommandForm(command, {
    defaultValues: { ...defaultValues, id: useNewId() },
    onSuccess(document) {
      showToast(t('posted', { name: getDocumentName(document) }));
      navigation.goBack();
    },
  });
  const { submitForm, isPending } = commandForm;
  return { ...commandForm, saveButton: <Button label={t('common:save')} onPress={submitForm} isPending={isPending} /> };
}
