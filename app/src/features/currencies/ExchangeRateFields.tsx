import type { ExchangeRate } from '@retail/core/domain';
import { exchangeRateField } from '@retail/core/domain/currencies';
import type { ReactElement } from 'react';
import { useWatch, type FieldPath, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCurrencyNames } from '../../hooks/format/useCurrencyNames';
import { useRateFormat } from '../../hooks/format/useRateFormat';
import { useSessionState } from '../../hooks/useSession';

/** The fields `exchangeRate.foreign` and `exchangeRate.base`, and the formatted rate below them. */
export function ExchangeRateFields<Values extends { exchangeRate: ExchangeRate | null }>({
  form,
  currency,
}: {
  form: UseFormReturn<Values>;
  currency: string;
}): ReactElement {
  const { t } = useTranslation('currencies');
  const { baseCurrency } = useSessionState();
  const { getCurrencyName, getCurrencySymbol } = useCurrencyNames();
  const formatRate = useRateFormat();
  const foreignField = { control: form.control, name: 'exchangeRate.foreign' as FieldPath<Values> };
  const baseField = { control: form.control, name: 'exchangeRate.base' as FieldPath<Values> };
  const foreign = useWatch(foreignField);
  const base = useWatch(baseField);
  const rate = exchangeRateField.safeParse({ foreign, base }).data;

  function swapSides(): void {
    form.setValue(foreignField.name, base, { shouldDirty: true, shouldValidate: true });
    form.setValue(baseField.name, foreign, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Section
      title={t('rate.title')}
      action={<Button variant="text" icon="swap-horizontal" label={t('rate.swap')} onPress={swapSides} />}
    >
      <FieldRow>
        <NumberField {...foreignField} label={getCurrencyName(currency)} unit={getCurrencySymbol(currency)} />
        <NumberField
          {...baseField}
          label={getCurrencyName(baseCurrency.id)}
          unit={getCurrencySymbol(baseCurrency.id)}
        />
      </FieldRow>
      <Text variant={rate ? 'body' : 'caption'} color={rate ? 'primary' : 'secondaryText'} bold={!!rate}>
        {rate ? formatRate(currency, rate) : t('rate.hint')}
      </Text>
    </Section>
  );
}
