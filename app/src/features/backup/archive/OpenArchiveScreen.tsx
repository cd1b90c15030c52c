import { listLocalBackups, openArchive } from '@retail/core/services/backup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStandaloneForm } from '../../../components/form/useStandaloneForm';
import { Screen } from '../../../components/Screen';
import { TaskFooter } from '../../../components/TaskFooter';
import { useCancellableTask } from '../../../hooks/useCancellableTask';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { BackupFileStep } from '../BackupFileStep';
import { PasswordField } from '../PasswordField';
import { useArchive } from './useArchive';

function ArchivePasswordStep({ path }: { path: string }): ReactElement {
  const { t } = useTranslation('backup');
  const session = useSession();
  const { showArchive } = useArchive();
  const task = useCancellableTask();
  const { control, footer } = useStandaloneForm<{ password: string }>({
    defaultValues: { password: '' },
    submitLabel: t('file.open'),
    onSubmit: ({ password }) =>
      task.runTask(async (onProgress) => showArchive(await openArchive(session, { path, password, onProgress }))),
  });

  return (
    <Screen
      title={t('archive.open')}
      footer={
        <TaskFooter task={task} label={t('archive.progress')}>
          {footer}
        </TaskFooter>
      }
    >
      <PasswordField
        control={control}
        name="password"
        label={t('password.label')}
        hint={t('file.passwordHint')}
        autoFocus
      />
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
