import type { SyncOverview } from '@retail/core/services/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import type { IconName } from '../../theme/tokens';
import { SyncActivity } from './SyncActivity';
import { findSyncError, type SyncStatus } from './SyncRunner';
import { useSyncState } from './useSync';

const ICON_BY_PHASE: Record<SyncStatus['phase'], IconName> = {
  off: 'cellphone-link',
  connecting: 'wifi-sync',
  syncing: 'sync',
  synced: 'check-circle-outline',
  failed: 'sync-alert',
  hosting: 'access-point',
};
const MESSAGE_BY_ROLE = { off: 'offMessage', host: 'hostingMessage', client: 'clientMessage' } as const;

export function SyncStatusCard({ devices, unsentChangeCount }: SyncOverview): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'status' });
  const { formatInstant } = useFormat();
  const { role, status } = useSyncState();
  const isClient = role?.type === 'client';
  const lastSyncAt = devices.find(({ isHost }) => isHost)?.lastSyncAt;
  return (
    <>
      <CardList>
        <ListRow
          title={t(status.phase)}
          boldTitle
          subtitle={t(MESSAGE_BY_ROLE[role?.type ?? 'off'])}
          icon={ICON_BY_PHASE[status.phase]}
          iconColor={findSyncError(status) ? 'warning' : 'primary'}
        />
        {isClient && <ListRow title={t('lastSync')} value={lastSyncAt ? formatInstant(lastSyncAt) : t('never')} />}
        {isClient && (
          <ListRow
            title={t('unsentChanges')}
            value={String(unsentChangeCount)}
            valueColor={unsentChangeCount > 0 ? 'warning' : undefined}
          />
        )}
      </CardList>
      <SyncActivity />
      {status.phase === 'synced' && status.hasClockSkew && <Banner tone="warning" message={t('clockSkew')} />}
      {status.phase === 'synced' && status.hostReport.deadLetterCount > 0 && (
        <Banner tone="error" message={t('hostDeadLetters')} />
      )}
    </>
  );
}
