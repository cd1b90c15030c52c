import type { Language } from '@retail/common/api';
import { isolateLeftToRight } from '@retail/common/text';
import { formatAmount, formatPrice, getLocalDateTime, type Currency } from '../../domain';
import type { Clock } from '../../platform';
import { getTranslator, type PrintTranslator } from '../i18n';
import type { TextDirection } from './drawing';

export interface PrintLocale {
  language: Language;
  /** By currency code. A currency without a symbol prints its code. */
  currencySymbols?: Record<string, string>;
}

/** Amounts are in minor units of the currency with this `code`. */
export interface PrintFormat {
  language: Language;
  t: PrintTranslator;
  getCurrency: (code: string) => Currency;
  getCurrencySymbol: (code: string) => string;
  formatAmount: (amount: number, code: string) => string;
  formatMoney: (amount: number, code: string) => string;
  formatPrice: (price: string, code: string) => string;
  formatInstant: (instant: number) => string;
  /** Includes the time of `postedAt` only if it falls on `businessDate`, so a back-dated document shows none. */
  formatDocumentDate: (document: { businessDate: string; postedAt: number }) => string;
}

export function getTextDirection(language: Language): TextDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function createPrintFormat(locale: PrintLocale, currencies: readonly Currency[], clock: Clock): PrintFormat {
  const t = getTranslator(locale.language, 'printText');
  const format: PrintFormat = {
    language: locale.language,
    t,
    getCurrency(code) {
      const currency = currencies.find(({ id }) => id === code);
      if (!currency) throw new Error(`Unknown currency: code=${code}`);
      return currency;
    },
    getCurrencySymbol: (code) => locale.currencySymbols?.[code] ?? code,
    formatAmount(amount, code) {
      const text = formatAmount(amount, format.getCurrency(code));
      return amount < 0 ? isolateLeftToRight(text.replace('-', '−')) : text;
    },
    formatMoney: (amount, code) => `${format.formatAmount(amount, code)} ${format.getCurrencySymbol(code)}`,
    formatPrice: (price, code) => formatPrice(price, format.getCurrency(code)),
    formatInstant(instant) {
      const { date, time } = getLocalDateTime(clock, instant);
      const hour = Number(time.slice(0, 2));
      const period = hour < 12 ? t('beforeNoon') : t('afterNoon');
      return `${isolateLeftToRight(date)} ${hour % 12 || 12}${time.slice(2)} ${period}`;
    },
    formatDocumentDate: ({ businessDate, postedAt }) =>
      getLocalDateTime(clock, postedAt).date === businessDate
        ? format.formatInstant(postedAt)
        : isolateLeftToRight(businessDate),
  };
  return format;
}
