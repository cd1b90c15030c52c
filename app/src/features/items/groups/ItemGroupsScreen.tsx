import { normalizeSearchText } from '@retail/common/text';
import type { ItemGroup } from '@retail/core/domain';
import { deleteItemGroup, listItemGroupsWithCounts } from '@retail/core/services/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { EmptyState } from '../../../components/States';
import { VirtualList } from '../../../components/VirtualList';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { GroupSheet } from './GroupSheet';

export function ItemGroupsScreen(): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { requestConfirmation } = useDialogs();
  const query = useServiceQuery(listItemGroupsWithCounts, undefined);
  const deletion = useCommand(deleteItemGroup);
  const [searchText, setSearchText] = useState('');
  const [sheet, setSheet] = useState<{ group?: ItemGroup } | null>(null);

  async function confirmDeletion({ id, name }: ItemGroup): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common:deleteTitle', { name }),
      message: t('groups.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.runCommand(id);
  }

  return (
    <Screen
      title={t('groups.title')}
      scrolls={false}
      footer={<Button icon="plus" label={t('groups.new')} onPress={() => setSheet({})} />}
    >
      <SearchInput placeholder={t('common:search')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={query}>
        {(rows) => (
          <VirtualList
            rows={rows.filter(({ group }) => normalizeSearchText(group.name).includes(normalizeSearchText(searchText)))}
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
                    onPress={() => void confirmDeletion(group)}
                  />
                }
              />
            )}
            emptyState={
              searchText ? (
                <EmptyState icon="magnify" title={t('common:noResults')} />
              ) : (
                <EmptyState icon="shape-outline" title={t('groups.emptyTitle')} message={t('groups.emptyMessage')} />
              )
            }
          />
        )}
      </QueryView>
      {sheet && <GroupSheet group={sheet.group} onDismiss={() => setSheet(null)} />}
    </Screen>
  );
}
