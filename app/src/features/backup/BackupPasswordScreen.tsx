import { createManualBackup, getBackupStatus, setBackupPassword } from '@retail/core/services/backup';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { PinField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Screen } from '../../components/Screen';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { PasswordField } from './PasswordField';

export function BackupPasswordScreen({ navigation }: ScreenProps<'BackupPassword'>): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const { showToast } = useDialogs();
  const queryClient = useQueryClient();
  const { data: status } = useServiceQuery(getBackupStatus, undefined);
  // A backup writes no database row, so the queries of the previous screen must be invalidated here.
  const firstBackupCommand = useCommand<void, unknown>((session) => createManualBackup(session), {
    onSuccess: () => void queryClient.invalidateQueries(),
  });
  const { control, submitForm, isPending } = useCommandForm(setBackupPassword, {
    defaultValues: { password: '', passwordConfirmation: '', pin: '' },
    onSuccess() {
      firstBackupCommand.runCommand();
      showToast(t('common:saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('password.label')}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <Banner tone="warning" message={t('password.advice')} />
      <PasswordField control={control} name="password" label={t('password.label')} hint={t('password.hint')} />
      <PasswordField control={control} name="passwordConfirmation" label={t('password.confirmation')} />
      <PinField control={control} name="pin" label={t('yourPin')} />
      {status && <Banner message={t(status.hasPassword ? 'password.changeAdvice' : 'password.setAdvice')} />}
    </Screen>
  );
}
