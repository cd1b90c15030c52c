import { listLocalBackups, openArchive } from '@retail/core/services/backup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStandaloneForm } from '../../../components/form/useStandaloneForm';
import { Screen } from '../../../components/Screen';
import { EmptyState, LoadingState } from '../../../components/States';
import { TaskFooter } from '../../../components/TaskFooter';
import { useCancellableTask } from '../../../hooks/useCancellableTask';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { BackupFileStep } from '../BackupFileStep';
import { PasswordField } from '../PasswordField';
import { useKnownRecoveryCode } from '../recovery/useKnownRecoveryCode';
import { useArchive } from './useArchive';

function ArchivePasswordStep({ path }: { path: string }): ReactElement {
  const { t } = useTranslation('backup');
  const session = useSession();
  const { showArchive } = useArchive();
  const task = useCancellableTask();
  const knownCode = useKnownRecoveryCode(path, session);
  const { control, footer } = useStandaloneForm<{ password: string }>({
    defaultValues: { password: '' },
    submitLabel: t('file.open'),
    onSubmit: (values) =>
      task.runTask(async (onProgress) => {
        const password = knownCode ?? values.password;
        showArchive(await openArchive(session, { path, password, onProgress }));
      }),
  });

  return (
    <Screen
      title={t('archive.open')}
      footer={
        <TaskFooter task={task} label={t('archive.progress')}>
          {knownCode !== undefined && footer}
        </TaskFooter>
      }
    >
      {knownCode === undefined && <LoadingState />}
      {knownCode === null && (
        <PasswordField
          control={control}
          name="password"
          label={t('file.password')}
          hint={t('file.passwordHint')}
          autoFocus
        />
      )}
      {!!knownCode && <EmptyState icon="archive-eye-outline" title={t('archive.readOnly')} />}
    </Screen>
  );
}

export function OpenArchiveScreen({ navigation, route }: ScreenProps<'OpenArchive'>): ReactElement {
  const { t } = useTranslation('backup');
  const session = useSession();
  const [path, setPath] = useState(route.params.path);
  if (path) return <ArchivePasswordStep path={path} />;
  return (
    <BackupFileStep
      name="OpenArchive"
      title={t('archive.open')}
      listBackups={() => listLocalBackups(session)}
      onSelect={setPath}
      onBack={() => navigation.goBack()}
    />
  );
}
