import { DEFAULT_CURRENCY_DECIMALS, type KnownCurrencyCode } from '@retail/core/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export interface CurrencyNames {
  getCurrencyName: (code: string) => string;
  getCurrencySymbol: (code: string) => string;
}

function isKnownCurrency(code: string): code is KnownCurrencyCode {
  return code in DEFAULT_CURRENCY_DECIMALS;
}

export function useCurrencyNames(): CurrencyNames {
  const { t } = useTranslation('currencyNames');
  return useMemo(
    () => ({
      getCurrencyName: (code) => (isKnownCurrency(code) ? t(`${code}.name`) : code),
      getCurrencySymbol: (code) => (isKnownCurrency(code) ? t(`${code}.symbol`) : code),
    }),
    [t],
  );
}
