import { listAccountBalances } from '@retail/core/services/accounts';
import { useServiceQuery } from '../../../hooks/useServiceQuery';

/** Undefined while it loads, or while no account is chosen. */
export function useAccountBalance(accountId: string, currency: string): number | undefined {
  const row = useServiceQuery(listAccountBalances, undefined).data?.find(({ account }) => account.id === accountId);
  return row && (row.balances.find((balance) => balance.currency === currency)?.amount ?? 0);
}
