import { ROLE_DEFAULTS, type User } from '@retail/core/domain';
import { getUser, saveUserPermissions } from '@retail/core/services/users';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { NumberField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { listGroupPermissions, PERMISSION_GROUPS } from './permissionGroups';

function PermissionsForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['users', 'common']);
  const navigation = useAppNavigation();
  const { form, control, submitForm, isPending } = useCommandForm(saveUserPermissions, {
    defaultValues: { userId: user.id, permissions: user.permissions, maxDiscountPercent: user.maxDiscountPercent },
    onSuccess: () => navigation.goBack(),
  });
  const { field } = useController({ control, name: 'permissions' });

  function restoreRoleDefaults(): void {
    const { permissions, maxDiscountPercent } = ROLE_DEFAULTS[user.role];
    field.onChange(permissions);
    form.setValue('maxDiscountPercent', maxDiscountPercent, { shouldDirty: true });
  }

  return (
    <Screen
      title={t('permissionsOf', { name: user.name })}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <NumberField
        control={control}
        name="maxDiscountPercent"
        label={t('maxDiscount')}
        hint={t('maxDiscountHint')}
        unit="%"
      />
      {PERMISSION_GROUPS.map((group) => (
        <Section key={group} title={t(`permissionGroups.${group}`)}>
          <CardList>
            {listGroupPermissions(group).map((permission) => (
              <SwitchRow
                key={permission}
                label={t(`permissions.${permission}.label`)}
                hint={t(`permissions.${permission}.hint`)}
                value={field.value.includes(permission)}
                onChange={() => field.onChange(xor(field.value, [permission]))}
              />
            ))}
          </CardList>
        </Section>
      ))}
      <Text variant="caption" color="secondaryText">
        {t('ownerOnlyNote')}
      </Text>
      <Button variant="tonal" icon="restore" label={t('restoreDefaults')} onPress={restoreRoleDefaults} />
    </Screen>
  );
}

export function UserPermissionsScreen({ route }: ScreenProps<'UserPermissions'>): ReactElement {
  const { t } = useTranslation('users');
  return (
    <QueryScreen title={t('permissionsTitle')} query={useServiceQuery(getUser, route.params.userId)}>
      {(user) => <PermissionsForm user={user} />}
    </QueryScreen>
  );
}
