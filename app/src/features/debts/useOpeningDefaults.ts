import type { PartyAmountInput } from '@retail/core/services/debts';
import { useNewId } from '../../hooks/useNewId';
import { useFormat } from '../../i18n/useFormat';

/** The empty form of an opening balance or cheque, in `currencyCode` or the base currency. */
export function useOpeningDefaults(currencyCode?: string | null): PartyAmountInput {
  const { id: currency, exchangeRate } = useFormat().getCurrency(currencyCode ?? undefined);
  return { id: useNewId(), partyId: '', amount: '', currency, exchangeRate };
}
