import { ROLES, type Role, type User } from '@retail/core/domain';
import { createUser, getUser, updateUser, type UserInput } from '@retail/core/services/users';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ChipField } from '../../components/form/ChoiceFields';
import { NewPinFields } from '../../components/form/NewPinFields';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useNewId } from '../../hooks/useNewId';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';

function UserFields<Values extends UserInput>({
  control,
  role,
}: {
  control: Control<Values>;
  role: Role;
}): ReactElement {
  const { t } = useTranslation(['users', 'common']);
  return (
    <>
      <TextField control={control} name={'name' as FieldPath<Values>} label={t('common:name')} />
      <ChipField
        control={control}
        name={'role' as FieldPath<Values>}
        label={t('role')}
        hint={t(`roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) })).reverse()}
      />
    </>
  );
}

export function NewUserScreen({ navigation }: ScreenProps<'NewUser'>): ReactElement {
  const { t } = useTranslation(['users', 'startup', 'common']);
  const { control, submitForm, isPending } = useCommandForm(createUser, {
    defaultValues: { id: useNewId(), name: '', role: 'cashier', newPin: '', pinConfirmation: '' },
    onSuccess: ({ id }) => navigation.replace('UserDetail', { userId: id }),
  });
  return (
    <Screen title={t('add')} footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}>
      <UserFields control={control} role={useWatch({ control, name: 'role' })} />
      <NewPinFields control={control} label={t('startup:pin')} onSubmit={submitForm} />
    </Screen>
  );
}

function EditUserForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['users', 'common']);
  const navigation = useAppNavigation();
  const { control, submitForm, isPending } = useCommandForm(updateUser, {
    defaultValues: user,
    onSuccess: () => navigation.goBack(),
  });
  const role = useWatch({ control, name: 'role' });
  return (
    <Screen title={t('edit')} footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}>
      <UserFields control={control} role={role} />
      {role !== user.role && <Banner tone="warning" message={t('roleChangeWarning')} />}
    </Screen>
  );
}

export function EditUserScreen({ route }: ScreenProps<'EditUser'>): ReactElement {
  const { t } = useTranslation('users');
  return (
    <QueryScreen title={t('edit')} query={useServiceQuery(getUser, route.params.userId)}>
      {(user) => <EditUserForm user={user} />}
    </QueryScreen>
  );
}
