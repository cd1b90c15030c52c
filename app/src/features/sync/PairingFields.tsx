import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { ScannerSheet } from '../scanning';
import { ConfirmationDigits } from './ConfirmationDigits';
import type { PairingForm } from './usePairingForm';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' } as const;

export function PairingFields({ form, submitForm, isPending, confirmationDigits }: PairingForm): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'join' });
  const [isScanning, setIsScanning] = useState(false);

  function submitScannedCode(pairingCode: string): void {
    form.setValue('pairingCode', pairingCode);
    submitForm();
  }

  if (confirmationDigits) {
    return (
      <EmptyState icon="cellphone-link" title={t('waiting')} message={t('waitingMessage')}>
        <ConfirmationDigits digits={confirmationDigits} />
      </EmptyState>
    );
  }
  return (
    <>
      <Text color="secondaryText">{t('instructions')}</Text>
      <Button
        variant="tonal"
        icon="qrcode-scan"
        label={t('scan')}
        disabled={isPending}
        onPress={() => setIsScanning(true)}
      />
      <TextField control={form.control} name="pairingCode" label={t('pairingCode')} {...CODE_INPUT_PROPS} />
      <TextField
        control={form.control}
        name="deviceCode"
        label={t('deviceCode')}
        hint={t('deviceCodeHint')}
        maxLength={3}
        {...CODE_INPUT_PROPS}
      />
      {isScanning && (
        <ScannerSheet title={t('scan')} onScan={submitScannedCode} onDismiss={() => setIsScanning(false)} />
      )}
    </>
  );
}

export function PairingFooter({ submitForm, isPending, errorMessage }: PairingForm): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'join' });
  return (
    <>
      {!isPending && !!errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label={t('submit')} onPress={submitForm} isPending={isPending} />
    </>
  );
}
