import { saveLockDate } from '@retail/core/services/fiscalYears';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/screenDefinition';

export function LockDateScreen({ navigation, route }: ScreenProps<'LockDate'>): ReactElement {
  const { t } = useTranslation(['fiscalYears', 'common']);
  const { control, submitForm, isPending } = useCommandForm(saveLockDate, {
    defaultValues: { lockDate: route.params.lockDate ?? '' },
    onSuccess: () => navigation.goBack(),
  });
  return (
    <Screen
      title={t('lockDate')}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <DateField control={control} name="lockDate" label={t('lockDate')} hint={t('lockDateHint')} />
    </Screen>
  );
}
