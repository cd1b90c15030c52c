import type { ProgressListener } from '@retail/core/database';
import {
  BACKUP_MIME_TYPE,
  createManualBackup,
  getBackupStatus,
  recordBackupExport,
  type BackupStatus,
} from '@retail/core/services/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TaskFooter } from '../../components/TaskFooter';
import { useFormat } from '../../hooks/format/useFormat';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import type { SendMethod } from '../../platform/sendFile';
import { ArchiveNoticeScreen } from './archive/ArchiveNoticeScreen';
import { useArchive } from './archive/useArchive';
import { ReplacedDatabaseList } from './restore/ReplacedDatabaseList';

function ExportButtons({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation('backup');
  const session = useSession();
  const { sharing } = usePlatform();
  const { requestConfirmation, showError, showToast } = useDialogs();
  const task = useCancellableTask();

  async function exportBackup(method: SendMethod, onProgress: ProgressListener): Promise<void> {
    const backup = await createManualBackup(session, onProgress);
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

function StatusSummary({ hasPassword, lastBackupAt, lastExportAt, isExportOverdue }: BackupStatus): ReactElement {
  const { t } = useTranslation('backup');
  const { formatInstant } = useFormat();
  const formatTime = (instant: number | null): string => (instant === null ? t('never') : formatInstant(instant));
  if (!hasPassword) return <Banner tone="warning" message={t('reminder.password')} />;
  return (
    <>
      <CardList>
        <ListRow title={t('lastBackup')} subtitle={t('lastBackupHint')} value={formatTime(lastBackupAt)} />
        <ListRow
          title={t('lastExport')}
          value={formatTime(lastExportAt)}
          valueColor={isExportOverdue ? 'error' : 'text'}
        />
      </CardList>
      <Banner tone={isExportOverdue ? 'warning' : 'primary'} message={t('exportAdvice')} />
    </>
  );
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation('backup');
  const statusQuery = useServiceQuery(getBackupStatus, undefined);
  if (useArchive().isArchiveOpen) return <ArchiveNoticeScreen title={t('title')} />;

  const hasPassword = statusQuery.data?.hasPassword;
  const openPasswordScreen = (): void => navigation.navigate('BackupPassword');
  const footer = hasPassword ? (
    <ExportButtons onFinish={() => void statusQuery.refetch()} />
  ) : (
    <Button label={t('password.set')} onPress={openPasswordScreen} />
  );

  // The restore row is outside the query view, so that it stays reachable when a damaged file fails the query.
  return (
    <Screen title={t('title')} footer={statusQuery.data && footer}>
      <QueryView query={statusQuery}>{(status) => <StatusSummary {...status} />}</QueryView>
      <CardList>
        <ListRow
          icon="backup-restore"
          title={t('restore.title')}
          showsChevron
          onPress={() => navigation.navigate('Restore')}
        />
        {hasPassword && (
          <ListRow icon="key-outline" title={t('password.change')} showsChevron onPress={openPasswordScreen} />
        )}
      </CardList>
      <ReplacedDatabaseList />
    </Screen>
  );
}
