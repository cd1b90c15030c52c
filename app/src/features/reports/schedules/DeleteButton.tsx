import type { Command } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';

interface DeleteButtonProps {
  id: string;
  name: string;
  command: Command<string, void>;
}

export function DeleteButton({ id, name, command }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { runCommand } = useCommand(command);

  async function confirmDeletion(): Promise<void> {
    if (
      await requestConfirmation({ title: t('deleteTitle', { name }), confirmLabel: t('delete'), isDestructive: true })
    )
      runCommand(id);
  }

  return (
    <IconButton
      icon="trash-can-outline"
      color="secondaryText"
      label={`${t('delete')} ${name}`}
      onPress={() => void confirmDeletion()}
    />
  );
}
