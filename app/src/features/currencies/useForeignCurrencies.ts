import type { Currency } from '@retail/core/domain';
import { useSessionState } from '../../hooks/useSession';

export function useForeignCurrencies(): Currency[] {
  const { currencies, baseCurrency } = useSessionState();
  return currencies.filter(({ id, isDeleted }) => !isDeleted && id !== baseCurrency.id);
}
