import { undoRestore } from '@retail/core/services/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { PinField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Screen } from '../../../components/Screen';
import { useTimestampFormat } from '../../../hooks/format/useTimestampFormat';
import { useShop } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';

export function UndoRestoreScreen({ route }: ScreenProps<'UndoRestore'>): ReactElement {
  const { t } = useTranslation('backup');
  const { fileName, replacedAt } = route.params;
  const { reopenShop } = useShop();
  const formatTimestamp = useTimestampFormat();
  const { control, submitForm, isPending } = useCommandForm(undoRestore, {
    defaultValues: { fileName, pin: '' },
    onSuccess: reopenShop,
  });

  return (
    <Screen
      title={t('undo.title')}
      footer={<Button label={t('undo.submit')} onPress={submitForm} isPending={isPending} />}
    >
      <Banner tone="warning" message={t('undo.message', { time: formatTimestamp(replacedAt) })} />
      <PinField control={control} name="pin" label={t('yourPin')} />
    </Screen>
  );
}
