import { useTranslation } from 'react-i18next';
import { useCommand, type CommandFunction } from './useCommand';
import { useDialogs } from './useDialogs';

/** Returns the function that asks the user, and then runs `command` with the record's ID. */
export function useConfirmedDeletion(
  command: CommandFunction<string, void>,
  message?: string,
  onSuccess?: () => void,
): (record: { id: string; name: string }) => void {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { runCommand } = useCommand(command, { onSuccess });
  return ({ id, name }) => {
    const options = { title: t('deleteTitle', { name }), message, confirmLabel: t('delete'), isDestructive: true };
    void requestConfirmation(options).then((isConfirmed) => isConfirmed && runCommand(id));
  };
}
