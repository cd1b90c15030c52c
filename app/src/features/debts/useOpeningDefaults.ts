import type { PartyAmountInput } from '@retail/core/services/debts';
import { useFormat } from '../../hooks/format/useFormat';

/** The empty form of an opening balance or cheque, in `currencyCode` or the base currency. */
export function useOpeningDefaults(currencyCode?: string | null): Omit<PartyAmountInput, 'id'> {
  const { id: currency, exchangeRate } = useFormat().getCurrency(currencyCode ?? undefined);
  return { partyId: '', amount: '', currency, exchangeRate };
}
