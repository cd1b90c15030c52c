import { getSyncOverview, SYNC_ID_PREFIX } from '@retail/core/services/sync';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission, useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { ArchiveNoticeScreen, useArchive } from '../backup';
import { RevokedDeviceTasks } from '../shifts';
import { DeviceList } from './DeviceList';
import { SyncManagement } from './SyncManagement';
import { SyncStatusCard } from './SyncStatusCard';
import { useEnableHosting } from './useEnableHosting';
import { useSyncState } from './useSync';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'changeFiles']);
  const navigation = useAppNavigation();
  const { database } = useSession();
  const canManage = usePermission('sync.manage');
  const { phase } = useSyncState().status;
  const startHosting = useEnableHosting();
  const overviewQuery = useServiceQuery(getSyncOverview, undefined);
  const { refetch } = overviewQuery;

  // `OpenShopProvider` ignores changes to sync records, since checkpoints change after every sale. This screen shows
  // them.
  useEffect(
    () =>
      database.subscribeToChanges(({ ids }) => {
        if (ids.some((id) => id.startsWith(SYNC_ID_PREFIX))) void refetch();
      }),
    [database, refetch],
  );

  if (useArchive().isArchiveOpen) return <ArchiveNoticeScreen title={t('title')} />;

  function renderPrimaryAction(): ReactElement | null {
    if (phase === 'off')
      return <Button icon="access-point" label={t('actions.enableHosting')} onPress={startHosting} />;
    if (phase !== 'hosting') return null;
    return <Button icon="plus" label={t('actions.addDevice')} onPress={() => navigation.navigate('AddDevice')} />;
  }

  return (
    <Screen title={t('title')} footer={canManage && renderPrimaryAction()}>
      <QueryView query={overviewQuery}>
        {(overview) => (
          <>
            <SyncStatusCard {...overview} />
            <Text variant="label" color="secondaryText">
              {t('notABackup')}
            </Text>
            <CardList>
              <ListRow
                title={t('changeFiles:title')}
                subtitle={t('changeFiles:hint')}
                icon="truck-outline"
                showsChevron
                onPress={() => navigation.navigate('BranchLinks')}
              />
            </CardList>
            <DeviceList devices={overview.devices} />
            <RevokedDeviceTasks />
            {canManage && <SyncManagement />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
