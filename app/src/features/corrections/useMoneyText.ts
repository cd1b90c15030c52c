import { isolateLeftToRight } from '@retail/common/text';
import type { CurrencyAmount } from '@retail/core/domain/accounts';
import { useFormat } from '../../hooks/format/useFormat';
import { useSessionState } from '../../hooks/useSession';

/** Both name the currency only when it is foreign. */
interface MoneyText {
  formatMoney: (money: CurrencyAmount) => string;
  /** `+1,500` or `−1,500` */
  formatMoneyChange: (money: CurrencyAmount) => string;
}

export function useMoneyText(): MoneyText {
  const { formatAmount, getCurrencySymbol } = useFormat();
  const { baseCurrency } = useSessionState();
  const addCurrency = (text: string, currency: string): string =>
    currency === baseCurrency.id ? text : `${text} ${getCurrencySymbol(currency)}`;
  return {
    formatMoney: ({ amount, currency }) => addCurrency(formatAmount(amount, currency), currency),
    formatMoneyChange({ amount, currency }) {
      const text = formatAmount(amount, currency);
      return addCurrency(amount > 0 ? isolateLeftToRight(`+${text}`) : text, currency);
    },
  };
}
