import { normalizeSearchText } from '@retail/common/text';
import { listUsers } from '@retail/core/services/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { EmptyState } from '../../components/States';
import { VirtualList } from '../../components/VirtualList';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';

export function UsersScreen({ navigation }: ScreenProps<'Users'>): ReactElement {
  const { t } = useTranslation(['users', 'common']);
  const [searchText, setSearchText] = useState('');
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={<Button icon="plus" label={t('add')} onPress={() => navigation.navigate('NewUser')} />}
    >
      <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={useServiceQuery(listUsers, undefined)}>
        {(users) => (
          <VirtualList
            rows={users.filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(searchText)))}
            getKey={({ id }) => id}
            renderRow={({ id, name, role, isActive }) => (
              <ListRow
                title={name}
                boldTitle
                subtitle={t(`common:roles.${role}`)}
                icon={isActive ? 'account-circle-outline' : 'account-off-outline'}
                iconColor={isActive ? 'primary' : 'secondaryText'}
                value={isActive ? undefined : <Badge tone="warning" label={t('disabled')} />}
                showsChevron
                onPress={() => navigation.navigate('UserDetail', { userId: id })}
              />
            )}
            emptyState={<EmptyState icon="magnify" title={t('common:noResults')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
