import { KNOWN_CURRENCY_CODES, type User } from '@retail/core/domain';
import { setUpShop, type SetupInput } from '@retail/core/services/startup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/form/ChoiceFields';
import { showFieldErrors } from '../../components/form/fieldRegistry';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField, PinField, TextField } from '../../components/form/TextField';
import { Column, Row } from '../../components/Layout';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Text } from '../../components/Text';
import { usePreferences } from '../../hooks/usePreferences';
import { useShop } from '../../hooks/useSession';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import { useCurrencyNames } from '../../i18n/useCurrencyNames';
import { useErrorMessages } from '../../i18n/useErrorMessage';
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

export function SetupScreen({ onComplete }: { onComplete: (owner: User) => void }): ReactElement {
  const { t } = useTranslation(['startup', 'common']);
  const { shop } = useShop();
  const { language, updatePreferences } = usePreferences();
  const { getCurrencyName } = useCurrencyNames();
  const getErrorMessages = useErrorMessages();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { control, formState } = form;
  const otherLanguage = language === 'ar' ? 'en' : 'ar';

  const submitForm = form.handleSubmit(async (input) => {
    try {
      onComplete(await setUpShop(shop, input));
    } catch (error) {
      const messages = getErrorMessages(error);
      if (!showFieldErrors(form, messages)) form.setError('root', { message: messages[0]?.message });
    }
  });

  return (
    <ScreenLayout
      title={t('common:appName')}
      actions={
        <Button
          variant="text"
          icon="translate"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => void updatePreferences({ language: otherLanguage })}
        />
      }
      footer={
        <>
          {!!formState.errors.root?.message && <Banner tone="error" message={formState.errors.root.message} />}
          <Button label={t('start')} onPress={() => void submitForm()} isPending={formState.isSubmitting} />
        </>
      }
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
    </ScreenLayout>
  );
}
