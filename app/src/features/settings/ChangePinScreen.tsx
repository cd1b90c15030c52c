import { changeOwnPin } from '@retail/core/services/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NewPinFields } from '../../components/form/NewPinFields';
import { PinField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Screen } from '../../components/Screen';
import { useDialogs } from '../../hooks/useDialogs';
import type { ScreenProps } from '../../navigation/screenDefinition';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { showToast } = useDialogs();
  const { control, submitForm, isPending } = useCommandForm(changeOwnPin, {
    defaultValues: { pin: '', newPin: '', pinConfirmation: '' },
    onSuccess() {
      showToast(t('pinChanged'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('changePin')}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <PinField control={control} name="pin" label={t('currentPin')} autoFocus />
      <NewPinFields control={control} label={t('newPin')} onSubmit={submitForm} />
    </Screen>
  );
}
