import { countReviews } from '@retail/core/services/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useDisableSync } from './useDisableSync';
import { useEnableHosting } from './useEnableHosting';
import { useSyncState } from './useSync';

export function SyncManagement(): ReactElement {
  const { t } = useTranslation(['sync', 'common', 'review']);
  const navigation = useAppNavigation();
  const roleType = useSyncState().role?.type;
  const counts = useServiceQuery(countReviews, undefined).data;
  const moveHost = useEnableHosting({
    title: t('actions.moveHostTitle'),
    message: t('actions.moveHostMessage'),
    confirmLabel: t('common:confirm'),
  });
  const turnOffSync = useDisableSync();

  return (
    <Section title={t('actions.title')}>
      <CardList>
        <ListRow
          title={t('review:title')}
          subtitle={t('review:hint')}
          icon="alert-circle-outline"
          value={counts?.entryCount ? String(counts.entryCount) : undefined}
          valueColor="warning"
          showsChevron
          onPress={() => navigation.navigate('NeedsReview')}
        />
        <ListRow
          title={t('conflicts.title')}
          subtitle={t('conflicts.hint')}
          icon="file-compare"
          value={counts?.conflictCount ? String(counts.conflictCount) : undefined}
          valueColor="warning"
          showsChevron
          onPress={() => navigation.navigate('SyncConflicts')}
        />
        <ListRow
          title={t('actions.connect')}
          subtitle={t('actions.connectHint')}
          icon="link-variant"
          showsChevron
          onPress={() => navigation.navigate('ConnectToHost')}
        />
        {roleType === 'client' && (
          <ListRow
            title={t('actions.enableHosting')}
            subtitle={t('actions.moveHostHint')}
            icon="access-point"
            onPress={moveHost}
          />
        )}
        {roleType !== 'off' && (
          <ListRow title={t('actions.disable')} icon="sync-off" iconColor="error" onPress={turnOffSync} />
        )}
      </CardList>
    </Section>
  );
}
