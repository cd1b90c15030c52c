import {
  getBackupStatus,
  markRecoveryCodeWritten,
  replaceRecoveryCode,
  revealRecoveryCode,
} from '@retail/core/services/backup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { PinField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { RecoveryCodeCard } from './RecoveryCodeCard';

function PinStep({ onReveal }: { onReveal: (code: string) => void }): ReactElement {
  const { t } = useTranslation('backup');
  const { control, submitForm, isPending } = useCommandForm(revealRecoveryCode, {
    defaultValues: { pin: '' },
    onSuccess: onReveal,
  });
  return (
    <Screen
      title={t('recovery.title')}
      footer={<Button label={t('recovery.show')} onPress={submitForm} isPending={isPending} />}
    >
      <Text>{t('recovery.pinMessage')}</Text>
      <PinField control={control} name="pin" label={t('yourPin')} />
    </Screen>
  );
}

function CodeStep({ code, onReplace }: { code: string; onReplace: (code: string) => void }): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'recovery' });
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const { data: status } = useServiceQuery(getBackupStatus, undefined);
  const confirmCommand = useCommand(markRecoveryCodeWritten, { onSuccess: () => navigation.goBack() });
  const replaceCommand = useCommand(replaceRecoveryCode, { onSuccess: onReplace });

  async function confirmReplacement(): Promise<void> {
    if (await requestConfirmation(t('replaceQuestion', { returnObjects: true }))) replaceCommand.runCommand(code);
  }

  return (
    <Screen title={t('title')} footer={<Button label={t('confirm')} onPress={() => confirmCommand.runCommand(code)} />}>
      <RecoveryCodeCard code={code} />
      {status?.hasPassword && <Banner message={t('passwordNote')} />}
      <Button variant="text" label={t('replace')} onPress={() => void confirmReplacement()} />
    </Screen>
  );
}

export function RecoveryCodeScreen(): ReactElement {
  const [code, setCode] = useState<string | null>(null);
  return code === null ? <PinStep onReveal={setCode} /> : <CodeStep code={code} onReplace={setCode} />;
}
