import { resetOwnerPin, type OwnerPinResetInput } from '@retail/core/services/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { NewPinFields } from '../../components/form/NewPinFields';
import { useStandaloneForm } from '../../components/form/useStandaloneForm';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { useShop } from '../../hooks/useSession';
import { PasswordField } from './PasswordField';

export function OwnerPinResetScreen({
  onReset,
  onBack,
}: {
  onReset: (ownerId: string) => void;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation('backup');
  const { shop } = useShop();
  const { control, footer } = useStandaloneForm<OwnerPinResetInput>({
    defaultValues: { password: '', newPin: '', pinConfirmation: '' },
    submitLabel: t('pinReset.submit'),
    onSubmit: async (input) => onReset(await resetOwnerPin(shop, input)),
  });

  return (
    <StandaloneScreen name="ResetPin" title={t('pinReset.title')} footer={footer} onBack={onBack}>
      <Banner message={t('pinReset.message')} />
      <PasswordField control={control} name="password" label={t('file.password')} />
      <NewPinFields control={control} label={t('pinReset.newPin')} />
    </StandaloneScreen>
  );
}
