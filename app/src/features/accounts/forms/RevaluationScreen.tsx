import { getToday } from '@retail/core/domain';
import { postRevaluation, previewRevaluation, revaluationFieldsSchema } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../components/form/ChoiceFields';
import { DateField } from '../../../components/form/DateField';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useFormat } from '../../../hooks/format/useFormat';
import { useCorrectionQuery } from '../../../hooks/useCorrectionQuery';
import { usePlatform } from '../../../hooks/usePlatform';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { ExchangeRateFields, useForeignCurrencies, useHistoricalRate } from '../../currencies';
import { usePostingForm } from '../../documents';
import { RevaluationLines } from '../views/RevaluationLines';

export function RevaluationScreen({ route, navigation }: ScreenProps<'Revaluation'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { getCurrency, getCurrencyName } = useFormat();
  const { form, control, saveButton } = usePostingForm(postRevaluation, {
    businessDate: getToday(usePlatform().clock),
    exchangeRate: getCurrency(route.params.currency).exchangeRate,
    ...route.params,
  });
  const [currency, businessDate, foreign, base] = useWatch({
    control,
    name: ['currency', 'businessDate', 'exchangeRate.foreign', 'exchangeRate.base'],
  });
  const previewInput = { currency, businessDate, exchangeRate: { foreign, base } };
  const isPreviewInputValid = revaluationFieldsSchema.safeParse(previewInput).success;
  const preview = useServiceQuery(useCorrectionQuery(previewRevaluation), previewInput, {
    enabled: isPreviewInputValid,
    keepsPreviousData: true,
  });
  const currencyOptions = useForeignCurrencies().map(({ id }) => ({ value: id, label: getCurrencyName(id) }));

  useHistoricalRate(form);

  return (
    <Screen
      title={t('revaluation.title')}
      footer={saveButton}
      actions={
        <IconButton
          icon="history"
          label={t('history')}
          onPress={() => navigation.navigate('DocumentList', { title: t('history'), types: ['revaluation'] })}
        />
      }
    >
      {currencyOptions.length > 1 && (
        <ChipField control={control} name="currency" label={t('common:currency')} options={currencyOptions} />
      )}
      <DateField control={control} name="businessDate" label={t('common:date')} hint={t('revaluation.hint')} />
      <ExchangeRateFields form={form} currency={currency} />
      {isPreviewInputValid && (
        <QueryView query={preview}>{(lines) => <RevaluationLines lines={lines} currency={currency} />}</QueryView>
      )}
    </Screen>
  );
}
