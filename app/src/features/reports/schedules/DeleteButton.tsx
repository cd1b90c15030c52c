import type { Command } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useConfirmedDeletion } from '../../../hooks/useConfirmedDeletion';

interface DeleteButtonProps {
  id: string;
  name: string;
  command: Command<string, void>;
}

export function DeleteButton({ id, name, command }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion(command);

  return (
    <IconButton
      icon="trash-can-outline"
      color="secondaryText"
      label={`${t('delete')} ${name}`}
      onPress={() => confirmDeletion({ id, name })}
    />
  );
}
