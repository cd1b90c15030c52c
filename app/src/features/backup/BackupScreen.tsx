import {
  BACKUP_MIME_TYPE,
  createManualBackup,
  getBackupStatus,
  recordBackupExport,
  type BackupStatus,
} from '@retail/core/services/backup';
import type { Session } from '@retail/core/services/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCommand, type CommandRunner } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { usePlatform } from '../../platform/appPlatform';
import { ReplacedDatabaseList } from './restore/ReplacedDatabaseList';

function useBackupExport(method: 'shareFile' | 'saveFile', onFinish: () => void): CommandRunner<void> {
  const { t } = useTranslation('backup');
  const { sharing } = usePlatform();
  const { showToast } = useDialogs();

  async function exportBackup(session: Session): Promise<void> {
    const backup = await createManualBackup(session);
    const isExported = await sharing[method]({ path: backup.path, mimeType: BACKUP_MIME_TYPE });
    if (!isExported) return;
    await recordBackupExport(session, backup);
    showToast(t('exported'));
  }

  return useCommand(exportBackup, { onSuccess: onFinish });
}

function ExportButtons({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation('backup');
  const share = useBackupExport('shareFile', onFinish);
  const save = useBackupExport('saveFile', onFinish);
  return (
    <>
      <Button
        icon="share-variant-outline"
        label={t('share')}
        onPress={share.runCommand}
        isPending={share.isPending}
        disabled={save.isPending}
      />
      <Button
        variant="tonal"
        icon="folder-outline"
        label={t('saveFile')}
        onPress={save.runCommand}
        isPending={save.isPending}
        disabled={share.isPending}
      />
    </>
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
