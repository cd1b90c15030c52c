import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { RestoreReviewNotice } from './RestoreReviewNotice';
import { findSyncError, hasSyncError } from './SyncRunner';
import { useSyncControls, useSyncState } from './useSync';

/** The progress of a long download, or the reason why sync has failed. */
export function SyncActivity(): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const getErrorMessage = useErrorMessage();
  const { runner } = useSyncControls();
  const { status } = useSyncState();

  if (hasSyncError(status, 'restoreReviewRequired')) return <RestoreReviewNotice />;
  const error = findSyncError(status);
  if (error) {
    const isDenied = hasSyncError(status, 'localNetworkDenied');
    return (
      <Column gap="sm">
        <Banner tone="warning" message={getErrorMessage(error)} />
        {isDenied ? (
          <Button variant="tonal" label={t('status.openSettings')} onPress={() => void Linking.openSettings()} />
        ) : (
          <Button variant="tonal" icon="refresh" label={t('common:retry')} onPress={() => runner.restart()} />
        )}
      </Column>
    );
  }
  if (status.phase !== 'syncing' || status.progress === null) return null;
  return (
    <Column gap="sm">
      <ProgressBar fraction={status.progress} label={t('status.syncing')} />
      <Text variant="label" color="secondaryText" align="center">
        {t('status.progress', { percent: `${Math.floor(status.progress * 100)}%` })}
      </Text>
    </Column>
  );
}
