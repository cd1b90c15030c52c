import { listUsers } from '@retail/core/services/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { EmptyState } from '../../components/States';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';

export function UsersScreen({ navigation }: ScreenProps<'Users'>): ReactElement {
  const { t } = useTranslation(['users', 'common']);
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={<Button icon="plus" label={t('add')} onPress={() => navigation.navigate('NewUser')} />}
    >
      <SearchableList
        query={useServiceQuery(listUsers, undefined)}
        getSearchText={({ name }) => name}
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
    </Screen>
  );
}
