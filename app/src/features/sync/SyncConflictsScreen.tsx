import { listSyncConflicts, type SyncConflict } from '@retail/core/services/sync';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { PagedList } from '../../components/VirtualList';
import { usePagedQuery } from '../../hooks/useServiceQuery';
import { ConflictSheet } from './ConflictSheet';
import { useRecordLabels } from './useRecordLabels';

export function SyncConflictsScreen(): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'conflicts' });
  const query = usePagedQuery(listSyncConflicts, {});
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = query.data?.find(({ id }) => id === selectedId);
  const { getKindLabel, formatDifferences } = useRecordLabels();
  const getTitle = (conflict: SyncConflict): string => conflict.recordName || getKindLabel(conflict.kind);

  function getSubtitle({ recordName, kind, differences }: SyncConflict): string {
    const fieldLabels = formatDifferences(differences).map(({ label }) => label);
    return [...(recordName ? [getKindLabel(kind)] : []), ...fieldLabels].join(' · ');
  }

  return (
    <Screen title={t('title')} scrolls={false}>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderRow={(conflict) => (
          <ListRow
            title={getTitle(conflict)}
            boldTitle
            subtitle={getSubtitle(conflict)}
            showsChevron
            onPress={() => setSelectedId(conflict.id)}
          />
        )}
        emptyState={<EmptyState icon="check" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {selected && (
        <ConflictSheet title={getTitle(selected)} conflict={selected} onDismiss={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
