import { resetUserPin } from '@retail/core/services/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NewPinFields } from '../../components/form/NewPinFields';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDialogs } from '../../hooks/useDialogs';
import type { ScreenProps } from '../../navigation/screenDefinition';

export function ResetPinScreen({ route, navigation }: ScreenProps<'ResetPin'>): ReactElement {
  const { t } = useTranslation(['users', 'settings', 'common']);
  const { showToast } = useDialogs();
  const { control, submitForm, isPending } = useCommandForm(resetUserPin, {
    defaultValues: { userId: route.params.userId, newPin: '', pinConfirmation: '' },
    onSuccess() {
      showToast(t('settings:pinChanged'));
      navigation.goBack();
    },
  });
  return (
    <Screen
      title={t('resetPin')}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <Text variant="subtitle" bold>
        {route.params.userName}
      </Text>
      <NewPinFields control={control} label={t('settings:newPin')} onSubmit={submitForm} />
    </Screen>
  );
}
