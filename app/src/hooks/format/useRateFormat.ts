import type { ExchangeRate } from '@retail/core/domain';
import { formatExchangeRate } from '@retail/core/domain/currencies';
import { useSessionState } from '../useSession';
import { useCurrencyNames } from './useCurrencyNames';

export function useRateFormat(): (currency: string, rate: ExchangeRate) => string {
  const { baseCurrency } = useSessionState();
  const { getCurrencySymbol } = useCurrencyNames();
  return (currency, rate) => formatExchangeRate(rate, getCurrencySymbol(currency), getCurrencySymbol(baseCurrency.id));
}
