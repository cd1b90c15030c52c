import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';

/** Returns the function that formats a party's signed balance: `Owes us 1,500 IQD`. */
export function useBalanceFormat(): (balance: number, currency: string) => string {
  const { t } = useTranslation('debts', { keyPrefix: 'balances' });
  const { formatMoney } = useFormat();
  return (balance, currency) =>
    balance === 0 ? t('settled') : t(balance > 0 ? 'in' : 'out', { amount: formatMoney(Math.abs(balance), currency) });
}
