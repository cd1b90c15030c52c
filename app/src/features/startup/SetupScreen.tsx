import { KNOWN_CURRENCY_CODES, type User } from '@retail/core/domain';
import {
  findSetupDraft,
  saveSetupDraft,
  setUpShop,
  type SetupDraft,
  type SetupInput,
} from '@retail/core/services/startup';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/form/ChoiceFields';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField, PinField, TextField } from '../../components/form/TextField';
import { useStandaloneForm } from '../../components/form/useStandaloneForm';
import { Column, Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { SignedOutScreen } from '../../components/SignedOutScreen';
import { Text } from '../../components/Text';
import { useCurrencyNames } from '../../hooks/format/useCurrencyNames';
import { usePreferences } from '../../hooks/usePreferences';
import { useShop } from '../../hooks/useSession';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import { RestoreFlow } from '../backup';
import { BusinessSwitcher } from '../profiles';
import { JoinShopButton } from '../sync';
import { AppLogo } from './AppLogo';

const DEFAULT_VALUES: SetupInput = {
  businessName: '',
  baseCurrency: 'IQD',
  vatRate: '0',
  deviceCode: 'A',
  ownerName: '',
  pin: '',
  pinConfirmation: '',
};

interface SetupScreenProps {
  onComplete: (owner: User) => void;
}

function SetupForm({ draft, onComplete }: SetupScreenProps & { draft: SetupDraft | null }): ReactElement {
  const { t } = useTranslation(['startup', 'common', 'backup', 'profiles']);
  const { shop, reopenShop } = useShop();
  const { language, updatePreferences } = usePreferences();
  const { getCurrencyName } = useCurrencyNames();
  const [isRestoring, setIsRestoring] = useState(false);
  const { control, footer, getValues } = useStandaloneForm<SetupInput>({
    defaultValues: { ...DEFAULT_VALUES, ...draft },
    submitLabel: t('start'),
    onSubmit: async (input) => onComplete(await setUpShop(shop, input)),
  });
  const otherLanguage = language === 'ar' ? 'en' : 'ar';

  async function switchLanguage(): Promise<void> {
    await saveSetupDraft(shop, getValues());
    await updatePreferences({ language: otherLanguage });
  }

  if (isRestoring) return <RestoreFlow onRestore={reopenShop} onBack={() => setIsRestoring(false)} />;
  return (
    <SignedOutScreen
      name="Setup"
      title={t('common:appName')}
      actions={
        <Button
          variant="text"
          icon="translate"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => void switchLanguage()}
        />
      }
      footer={footer}
    >
      <Row gap="md">
        <AppLogo />
        <Column grow>
          <Text variant="subtitle" bold>
            {t('welcome')}
          </Text>
          <Text variant="label" color="secondaryText">
            {t('welcomeMessage')}
          </Text>
        </Column>
      </Row>
      <Row wrap style={{ rowGap: 0 }}>
        <Button
          variant="text"
          icon="backup-restore"
          label={t('backup:restore.title')}
          onPress={() => setIsRestoring(true)}
        />
        <JoinShopButton />
        <BusinessSwitcher label={t('profiles:abandon')} currentShop={shop} onSwitch={reopenShop} />
      </Row>
      <TextField control={control} name="businessName" label={t('businessName')} />
      <SelectField
        control={control}
        name="baseCurrency"
        label={t('baseCurrency')}
        hint={t('baseCurrencyHint')}
        options={KNOWN_CURRENCY_CODES.map((code) => ({ value: code, label: getCurrencyName(code), description: code }))}
      />
      <FieldRow>
        <NumberField control={control} name="vatRate" label={t('vatRate')} hint={t('vatRateHint')} unit="%" />
        <TextField
          control={control}
          name="deviceCode"
          label={t('deviceCode')}
          hint={t('deviceCodeHint')}
          maxLength={3}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
        />
      </FieldRow>
      <TextField control={control} name="ownerName" label={t('ownerName')} />
      <FieldRow>
        <PinField control={control} name="pin" label={t('pin')} hint={t('pinHint')} />
        <PinField control={control} name="pinConfirmation" label={t('pinConfirmation')} />
      </FieldRow>
    </SignedOutScreen>
  );
}

export function SetupScreen({ onComplete }: SetupScreenProps): ReactElement {
  const { shop } = useShop();
  const draftQuery = useQuery({ queryKey: ['setupDraft'], queryFn: () => findSetupDraft(shop) });
  return <QueryView query={draftQuery}>{(draft) => <SetupForm draft={draft} onComplete={onComplete} />}</QueryView>;
}
