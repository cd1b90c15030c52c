import type { CurrencyInput } from '@retail/core/services/currencies';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ChipField } from '../../components/form/ChoiceFields';
import { NumberField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { useCurrencyNames } from '../../hooks/format/useCurrencyNames';
import { useSessionState } from '../../hooks/useSession';
import { ExchangeRateFields } from './ExchangeRateFields';

const DECIMALS_OPTIONS = [0, 1, 2, 3].map((value) => ({ value, label: String(value) }));

export function CurrencyFields({
  form,
  hasFixedDecimals,
}: {
  form: UseFormReturn<CurrencyInput>;
  hasFixedDecimals?: boolean;
}): ReactElement {
  const { t } = useTranslation('currencies');
  const { baseCurrency } = useSessionState();
  const { getCurrencySymbol } = useCurrencyNames();
  const { control } = form;
  const [id, decimals] = useWatch({ control, name: ['id', 'decimals'] });
  const code = id.toUpperCase();

  return (
    <>
      {code !== baseCurrency.id && <ExchangeRateFields form={form} currency={code || '…'} />}
      <NumberField
        control={control}
        name="cashIncrement"
        label={t('cashIncrement')}
        hint={t('cashIncrementHint')}
        unit={getCurrencySymbol(code)}
      />
      {hasFixedDecimals ? (
        <CardList>
          <ListRow title={t('decimals')} subtitle={t('decimalsHint')} value={String(decimals)} />
        </CardList>
      ) : (
        <ChipField
          control={control}
          name="decimals"
          label={t('decimals')}
          hint={t('decimalsHint')}
          options={DECIMALS_OPTIONS}
        />
      )}
    </>
  );
}
