import type { ProgressListener } from '@retail/core/database';
import {
  BACKUP_MIME_TYPE,
  copyNewestBackup,
  createManualBackup,
  getBackupStatus,
  recordBackupExport,
  setExternalDirectory,
  type BackupStatus,
} from '@retail/core/services/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TaskFooter } from '../../components/TaskFooter';
import { useFormat } from '../../hooks/format/useFormat';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import type { SendMethod } from '../../platform/sendFile';
import { ArchiveNoticeScreen } from './archive/ArchiveNoticeScreen';
import { useArchive } from './archive/useArchive';
import { chooseBackupDirectory } from './chooseBackupDirectory';
import { DirectoryRow } from './DirectoryRow';
import { ReplacedDatabaseList } from './restore/ReplacedDatabaseList';

function ExportButtons({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation('backup');
  const session = useSession();
  const { sharing, externalDirectories } = usePlatform();
  const { requestConfirmation, showError, showToast } = useDialogs();
  const task = useCancellableTask();

  async function exportBackup(method: SendMethod, onProgress: ProgressListener): Promise<void> {
    const backup = await createManualBackup(session, onProgress);
    // The directory's row shows a failure, which must not stop the export.
    await copyNewestBackup(session, externalDirectories).catch(console.error);
    let isExported = await sharing[method]({ path: backup.path, mimeType: BACKUP_MIME_TYPE });
    // On Android, `shareFile` also resolves to false after a successful share, so the user is asked.
    if (!isExported && method === 'shareFile')
      isExported = await requestConfirmation(t('sentQuestion', { returnObjects: true }));
    if (!isExported) return;
    await recordBackupExport(session, backup);
    showToast(t('exported'));
  }

  function startExport(method: SendMethod): void {
    task.runTask((onProgress) => exportBackup(method, onProgress)).then(onFinish, showError);
  }

  return (
    <TaskFooter task={task} label={t('progress')}>
      <Button icon="share-variant-outline" label={t('share')} onPress={() => startExport('shareFile')} />
      <Button variant="tonal" icon="folder-outline" label={t('saveFile')} onPress={() => startExport('saveFile')} />
    </TaskFooter>
  );
}

function DirectorySetting({ directory }: { directory: BackupStatus['externalDirectory'] }): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'directory' });
  const platform = usePlatform();
  const { requestConfirmation } = useDialogs();
  const chooseCommand = useCommand<void, void>((session) => chooseBackupDirectory(session, platform));
  const stopCommand = useCommand(setExternalDirectory);

  async function confirmStop(): Promise<void> {
    if (await requestConfirmation(t('stopQuestion', { returnObjects: true }))) stopCommand.runCommand(null);
  }

  return (
    <DirectoryRow
      directory={directory}
      onPress={() => chooseCommand.runCommand()}
      trailing={<IconButton icon="close" color="secondaryText" label={t('stop')} onPress={() => void confirmStop()} />}
    />
  );
}

function StatusSummary({ lastBackupAt, lastExportAt, isExportOverdue, externalDirectory }: BackupStatus): ReactElement {
  const { t } = useTranslation('backup');
  const { formatInstant } = useFormat();
  const formatTime = (instant: number | null): string => (instant === null ? t('never') : formatInstant(instant));
  return (
    <>
      <CardList>
        <ListRow title={t('lastBackup')} subtitle={t('lastBackupHint')} value={formatTime(lastBackupAt)} />
        <ListRow
          title={t('lastExport')}
          value={formatTime(lastExportAt)}
          valueColor={isExportOverdue ? 'error' : 'text'}
        />
        <DirectorySetting directory={externalDirectory} />
      </CardList>
      {(isExportOverdue || !externalDirectory?.isRemote) && (
        <Banner tone={isExportOverdue ? 'warning' : 'primary'} message={t('exportAdvice')} />
      )}
    </>
  );
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation('backup');
  const statusQuery = useServiceQuery(getBackupStatus, undefined);
  if (useArchive().isArchiveOpen) return <ArchiveNoticeScreen title={t('title')} />;
  const status = statusQuery.data;

  // The restore row is outside the query view, so that it stays reachable when a damaged file fails the query.
  return (
    <Screen title={t('title')} footer={status && <ExportButtons onFinish={() => void statusQuery.refetch()} />}>
      <QueryView query={statusQuery}>{(loadedStatus) => <StatusSummary {...loadedStatus} />}</QueryView>
      <CardList>
        <ListRow
          icon="backup-restore"
          title={t('restore.title')}
          showsChevron
          onPress={() => navigation.navigate('Restore')}
        />
        {status && status.recoveryCodeState !== 'unused' && (
          <ListRow
            icon="key-outline"
            title={t('recovery.title')}
            subtitle={status.recoveryCodeState === 'unwritten' ? t('recovery.unwritten') : undefined}
            showsChevron
            onPress={() => navigation.navigate('RecoveryCode')}
          />
        )}
        {status && (
          <ListRow
            icon="form-textbox-password"
            title={t(status.hasPassword ? 'password.change' : 'password.set')}
            showsChevron
            onPress={() => navigation.navigate('BackupPassword')}
          />
        )}
      </CardList>
      <ReplacedDatabaseList />
    </Screen>
  );
}
