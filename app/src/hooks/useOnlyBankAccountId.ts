import { useSessionState } from './useSession';

/** The default of a bank account field: the shop's bank if it has exactly one, and otherwise an empty string. */
export function useOnlyBankAccountId(): string {
  const [bank, secondBank] = useSessionState().moneyAccounts.filter(({ type }) => type === 'bank');
  return bank && !secondBank ? bank.id : '';
}
