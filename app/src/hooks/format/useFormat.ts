import { isolateLeftToRight } from '@retail/common/text';
import * as domain from '@retail/core/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../usePlatform';
import { useSessionState } from '../useSession';
import { useCurrencyNames, type CurrencyNames } from './useCurrencyNames';

/** Amounts are in minor units, and `currencyCode` defaults to the base currency. */
export interface Formatter extends CurrencyNames {
  getCurrency: (currencyCode?: string) => domain.Currency;
  /** `1,500` */
  formatAmount: (amount: number, currencyCode?: string) => string;
  /** `1,500 IQD` */
  formatMoney: (amount: number, currencyCode?: string) => string;
  formatPrice: (price: string, currencyCode?: string) => string;
  formatQuantity: (quantityThousandths: number) => string;
  formatDate: (date: domain.IsoDate) => string;
  /** `Today`, `Yesterday` or the date. */
  formatRelativeDate: (date: domain.IsoDate) => string;
  /** `8:05 AM` */
  formatTime: (instant: number) => string;
  /** `Today 8:05 AM` */
  formatInstant: (instant: number) => string;
  /** `postedAt` as an instant, or `businessDate` if the document is back-dated. */
  formatPostingTime: (document: { businessDate: domain.IsoDate; postedAt: number }) => string;
  getAccountName: (account: Pick<domain.MoneyAccount, 'type' | 'name'>) => string;
  getWarehouseName: (warehouse: Pick<domain.Warehouse, 'name'>) => string;
}

function isolateSign(number: string): string {
  return number.startsWith('-') ? isolateLeftToRight(number.replace('-', '−')) : number;
}

export function useFormat(): Formatter {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { currencies, baseCurrency } = useSessionState();
  const currencyNames = useCurrencyNames();

  return useMemo(() => {
    const formatter: Formatter = {
      ...currencyNames,
      getCurrency: (code) => currencies.find(({ id }) => id === code) ?? baseCurrency,
      formatAmount: (amount, code) => isolateSign(domain.formatAmount(amount, formatter.getCurrency(code))),
      formatMoney: (amount, code = baseCurrency.id) =>
        `${formatter.formatAmount(amount, code)} ${currencyNames.getCurrencySymbol(code)}`,
      formatPrice: (price, code) => domain.formatPrice(price, formatter.getCurrency(code)),
      formatQuantity: (quantityThousandths) => isolateSign(domain.formatQuantity(quantityThousandths)),
      formatDate: isolateLeftToRight,
      formatRelativeDate(date) {
        const ageDays = domain.countDaysBetween(date, domain.getToday(clock));
        if (ageDays === 0) return t('today');
        return ageDays === 1 ? t('yesterday') : formatter.formatDate(date);
      },
      formatTime(instant) {
        const { time } = domain.getLocalDateTime(clock, instant);
        const hour = Number(time.slice(0, 2));
        return t(hour < 12 ? 'timeBeforeNoon' : 'timeAfterNoon', { time: `${hour % 12 || 12}${time.slice(2)}` });
      },
      formatInstant: (instant) =>
        `${formatter.formatRelativeDate(domain.getLocalDateTime(clock, instant).date)} ${formatter.formatTime(instant)}`,
      formatPostingTime({ businessDate, postedAt }) {
        const isBackdated = domain.getLocalDateTime(clock, postedAt).date !== businessDate;
        return isBackdated ? formatter.formatRelativeDate(businessDate) : formatter.formatInstant(postedAt);
      },
      getAccountName: ({ type, name }) => (type === 'bank' ? name : t(`accountNames.${type}`, { name })),
      getWarehouseName: ({ name }) => name || t('mainWarehouse'),
    };
    return formatter;
  }, [t, clock, currencies, baseCurrency, currencyNames]);
}
