import { GRANTABLE_PERMISSIONS, type User } from '@retail/core/domain';
import { getUser, setUserActive } from '@retail/core/services/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';

function ActivationButton({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('users');
  const { requestConfirmation } = useDialogs();
  const { runCommand, isPending } = useCommand(setUserActive);

  async function confirmDisable(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('disableTitle', { name: user.name }),
      message: t('disabledMessage'),
      confirmLabel: t('confirmDisable'),
      isDestructive: true,
    });
    if (isConfirmed) runCommand({ userId: user.id, isActive: false });
  }

  return user.isActive ? (
    <Button variant="destructive" label={t('disable')} isPending={isPending} onPress={() => void confirmDisable()} />
  ) : (
    <Button
      variant="tonal"
      label={t('enable')}
      isPending={isPending}
      onPress={() => runCommand({ userId: user.id, isActive: true })}
    />
  );
}

function UserDetail({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['users', 'settings', 'common']);
  const navigation = useAppNavigation();
  const userId = user.id;
  const isCurrentUser = useSession().userId === userId;
  const permissionSummary = t('permissionSummary', {
    grantedCount: user.permissions.length,
    totalCount: GRANTABLE_PERMISSIONS.length,
    maxDiscount: `${user.maxDiscountPercent}%`,
  });

  return (
    <Screen title={user.name}>
      {!user.isActive && <Banner tone="warning" message={t('disabledMessage')} />}
      <CardList>
        <ListRow
          icon="account-edit-outline"
          title={t('edit')}
          subtitle={t(`common:roles.${user.role}`)}
          showsChevron
          onPress={() => navigation.navigate('EditUser', { userId })}
        />
        {user.role === 'owner' ? (
          <ListRow icon="shield-key-outline" title={t('permissionsTitle')} subtitle={t('roleHints.owner')} />
        ) : (
          <ListRow
            icon="shield-key-outline"
            title={t('permissionsTitle')}
            subtitle={permissionSummary}
            showsChevron
            onPress={() => navigation.navigate('UserPermissions', { userId })}
          />
        )}
        <ListRow
          icon="form-textbox-password"
          title={t(isCurrentUser ? 'settings:changePin' : 'resetPin')}
          showsChevron
          onPress={() =>
            isCurrentUser
              ? navigation.navigate('ChangePin')
              : navigation.navigate('ResetPin', { userId, userName: user.name })
          }
        />
      </CardList>
      <CardList>
        <ListRow
          icon="file-document-multiple-outline"
          title={t('documents')}
          showsChevron
          onPress={() => navigation.navigate('DocumentList', { title: user.name, userId })}
        />
        <ListRow
          icon="shield-search"
          title={t('audit.title')}
          showsChevron
          onPress={() => navigation.navigate('AuditLog', { userId })}
        />
      </CardList>
      {!isCurrentUser && <ActivationButton user={user} />}
    </Screen>
  );
}

export function UserDetailScreen({ route }: ScreenProps<'UserDetail'>): ReactElement {
  return (
    <QueryScreen title="" query={useServiceQuery(getUser, route.params.userId)}>
      {(user) => <UserDetail user={user} />}
    </QueryScreen>
  );
}
