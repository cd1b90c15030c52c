import { useSessionState } from './useSession';

/** The ID of the shop's bank account if it has exactly one, and otherwise an empty string. */
export function useOnlyBankAccountId(): string {
  const [bank, secondBank] = useSessionState().moneyAccounts.filter(({ type }) => type === 'bank');
  return bank && !secondBank ? bank.id : '';
}
