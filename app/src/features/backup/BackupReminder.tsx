import { getBackupStatus, type BackupStatus } from '@retail/core/services/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useArchive } from './archive/useArchive';
import { useBackupFailureTime } from './backupFailure';

type Reminder = 'failure' | 'directory' | 'recoveryCode' | 'export';

/** The most urgent one. */
function findReminder(status: BackupStatus, failureTime: number | null): Reminder | null {
  if (failureTime !== null && failureTime > (status.lastBackupAt ?? 0)) return 'failure';
  if (status.externalDirectory?.hasFailed) return 'directory';
  if (status.recoveryCodeState === 'unwritten') return 'recoveryCode';
  return status.isExportOverdue ? 'export' : null;
}

/** Reports a failed backup or copy, and asks the owner to write down the recovery code and to send a weekly copy. */
export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation('backup', { keyPrefix: 'reminder' });
  const navigation = useAppNavigation();
  const { isArchiveOpen } = useArchive();
  const enabled = usePermission('backup.manage') && !isArchiveOpen;
  const { data: status } = useServiceQuery(getBackupStatus, undefined, { enabled });
  const failureTime = useBackupFailureTime();

  const reminder = status && findReminder(status, failureTime);
  if (!reminder) return null;
  return (
    <Banner
      tone={reminder === 'failure' || reminder === 'directory' ? 'error' : 'warning'}
      message={t(`${reminder}.message`)}
    >
      <Button
        variant="text"
        label={t(`${reminder}.action`)}
        onPress={() => navigation.navigate(reminder === 'recoveryCode' ? 'RecoveryCode' : 'Backup')}
      />
    </Banner>
  );
}
