import type { ItemGroup } from '@retail/core/domain';
import { deleteItemGroup, listItemGroupsWithCounts } from '@retail/core/services/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SearchableList } from '../../../components/SearchableList';
import { EmptyState } from '../../../components/States';
import { useConfirmedDeletion } from '../../../hooks/useConfirmedDeletion';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { GroupSheet } from './GroupSheet';

export function ItemGroupsScreen(): ReactElement {
  const { t } = useTranslation('items');
  const query = useServiceQuery(listItemGroupsWithCounts, undefined);
  const confirmDeletion = useConfirmedDeletion(deleteItemGroup, t('groups.deleteMessage'));
  const [sheet, setSheet] = useState<{ group?: ItemGroup } | null>(null);

  return (
    <Screen
      title={t('groups.title')}
      scrolls={false}
      footer={<Button icon="plus" label={t('groups.new')} onPress={() => setSheet({})} />}
    >
      <SearchableList
        query={query}
        getSearchText={({ group }) => group.name}
        getKey={({ group }) => group.id}
        renderRow={({ group, itemCount }) => (
          <ListRow
            title={group.name}
            boldTitle
            subtitle={t('itemCount', { count: itemCount })}
            onPress={() => setSheet({ group })}
            trailing={
              <IconButton
                icon="trash-can-outline"
                color="secondaryText"
                label={t('groups.delete', { name: group.name })}
                onPress={() => confirmDeletion(group)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState icon="shape-outline" title={t('groups.emptyTitle')} message={t('groups.emptyMessage')} />
        }
      />
      {sheet && <GroupSheet record={sheet.group} onDismiss={() => setSheet(null)} />}
    </Screen>
  );
}
