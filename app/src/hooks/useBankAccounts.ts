import type { MoneyAccount } from '@retail/core/domain';
import { useSessionState } from './useSession';

export function useBankAccounts(): MoneyAccount[] {
  return useSessionState().moneyAccounts.filter(({ type }) => type === 'bank');
}

/** The ID of the shop's bank account if it has exactly one, and otherwise an empty string. */
export function useOnlyBankAccountId(): string {
  const [bank, secondBank] = useBankAccounts();
  return bank && !secondBank ? bank.id : '';
}
