import { DEFAULT_CURRENCY_DECIMALS, KNOWN_CURRENCY_CODES, type KnownCurrencyCode } from '@retail/core/domain';
import { createCurrency, type CurrencyInput } from '@retail/core/services/currencies';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { Option } from '../../components/Chip';
import { PickerInput } from '../../components/form/PickerInput';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { useCurrencyNames } from '../../hooks/format/useCurrencyNames';
import { useSessionState } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { CurrencyFields } from './CurrencyFields';

type CurrencyChoice = KnownCurrencyCode | 'other';

function getDefaultFields(choice: CurrencyChoice): Pick<CurrencyInput, 'id' | 'decimals'> {
  return choice === 'other' ? { id: '', decimals: 2 } : { id: choice, decimals: DEFAULT_CURRENCY_DECIMALS[choice] };
}

export function NewCurrencyScreen(): ReactElement {
  const { t } = useTranslation(['currencies', 'common']);
  const navigation = useAppNavigation();
  const { currencies } = useSessionState();
  const { getCurrencyName } = useCurrencyNames();
  const availableCodes = KNOWN_CURRENCY_CODES.filter(
    (code) => !currencies.some(({ id, isDeleted }) => id === code && !isDeleted),
  );
  const options: Option<CurrencyChoice>[] = [
    ...availableCodes.map((code) => ({ value: code, label: getCurrencyName(code), description: code })),
    { value: 'other', label: t('other') },
  ];
  const [choice, setChoice] = useState<CurrencyChoice>(
    availableCodes.includes('USD') ? 'USD' : (availableCodes[0] ?? 'other'),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { form, control, submitForm, isPending } = useCommandForm(createCurrency, {
    defaultValues: { ...getDefaultFields(choice), exchangeRate: { foreign: '1', base: '' }, cashIncrement: '' },
    onSuccess: () => navigation.goBack(),
  });

  function chooseCurrency(newChoice: CurrencyChoice): void {
    const { id, decimals } = getDefaultFields(newChoice);
    setChoice(newChoice);
    form.setValue('id', id, { shouldValidate: true });
    form.setValue('decimals', decimals, { shouldValidate: true });
  }

  return (
    <Screen title={t('add')} footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}>
      <PickerInput
        label={t('common:currency')}
        valueText={choice === 'other' ? t('other') : getCurrencyName(choice)}
        onPress={() => setIsPickerOpen(true)}
      />
      {choice === 'other' && (
        <TextField
          control={control}
          name="id"
          label={t('code')}
          hint={t('codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={3}
        />
      )}
      <CurrencyFields form={form} />
      {isPickerOpen && (
        <OptionSheet
          title={t('common:currency')}
          options={options}
          value={choice}
          onSelect={chooseCurrency}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
