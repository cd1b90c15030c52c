import { getBackupStatus } from '@retail/core/services/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useArchive } from './archive/useArchive';
import { useBackupFailureTime } from './backupFailure';

/** Asks the owner for a backup password until one is set, reports a failed daily backup, and asks for a weekly copy. */
export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  const { isArchiveOpen } = useArchive();
  const enabled = usePermission('backup.manage') && !isArchiveOpen;
  const { data: status } = useServiceQuery(getBackupStatus, undefined, { enabled });
  const failureTime = useBackupFailureTime();

  if (!status) return null;
  if (!status.hasPassword) {
    return (
      <Banner tone="warning" message={t('reminder.password')}>
        <Button variant="text" label={t('password.set')} onPress={() => navigation.navigate('BackupPassword')} />
      </Banner>
    );
  }
  const hasFailed = failureTime !== null && failureTime > (status.lastBackupAt ?? 0);
  if (!hasFailed && !status.isExportOverdue) return null;
  return (
    <Banner tone={hasFailed ? 'error' : 'warning'} message={t(hasFailed ? 'reminder.failure' : 'reminder.export')}>
      <Button variant="text" label={t('reminder.exportAction')} onPress={() => navigation.navigate('Backup')} />
    </Banner>
  );
}
