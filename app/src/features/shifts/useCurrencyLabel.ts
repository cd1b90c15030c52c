import { useTranslation } from 'react-i18next';
import { useCurrencyNames } from '../../hooks/format/useCurrencyNames';
import { useSessionState } from '../../hooks/useSession';

/** Returns the function that adds a foreign currency's name to a label. */
export function useCurrencyLabel(): (label: string, currency: string) => string {
  const { t } = useTranslation('shifts');
  const { baseCurrency } = useSessionState();
  const { getCurrencyName } = useCurrencyNames();
  return (label, currency) =>
    currency === baseCurrency.id ? label : t('labelWithCurrency', { label, currency: getCurrencyName(currency) });
}
