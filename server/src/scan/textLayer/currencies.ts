import { maxBy } from 'es-toolkit';
import { KeywordMatcher } from './KeywordMatcher';

const KEYWORDS_BY_CURRENCY = {
  SAR: 'sar|s r|ر س|ريال سعودي',
  AED: 'aed|د إ|درهم إماراتي',
  QAR: 'qar|ر ق|ريال قطري',
  KWD: 'kwd|k d|د ك|دينار كويتي',
  BHD: 'bhd|د\\.ب|دينار بحريني',
  OMR: 'omr|ر ع|ريال عماني',
  YER: 'yer|ر\\.ي|ريال يمني',
  IQD: 'iqd|د ع|دينار عراقي',
  JOD: 'jod|j d|د\\.أ|دينار أردني',
  SYP: 'syp|ل س|ليرة سورية',
  LBP: 'lbp|ل ل|ليرة لبنانية',
  ILS: 'ils|₪|شيكل',
  EGP: 'egp|l\\.e|ج\\.م|جنيه مصري',
  SDG: 'sdg|ج س|جنيه سوداني',
  LYD: 'lyd|د\\.ل|دينار ليبي',
  TND: 'tnd|د ت|دينار تونسي',
  DZD: 'dzd|د ج|دينار جزائري',
  MAD: 'mad|د\\.م|درهم مغربي',
  TRY: '₺|ليرة تركية',
  EUR: 'eur|€|يورو',
  GBP: 'gbp|£',
  USD: 'usd|(?:us)?\\$|دولار',
};

const CURRENCIES = Object.entries(KEYWORDS_BY_CURRENCY).map(([code, keywords]) => ({
  code,
  keywords: new KeywordMatcher(keywords),
}));
const ANY_CURRENCY = new KeywordMatcher(...Object.values(KEYWORDS_BY_CURRENCY), 'ريال|دينار|درهم|جنيه|ليرة|dhs?|rs');

/** Returns the ISO code of the currency that most of `texts` name. */
export function detectCurrency(texts: string[]): string | null {
  const currencyTexts = texts.filter((text) => ANY_CURRENCY.matchesAnywhere(text));
  const counts = CURRENCIES.map(({ code, keywords }) => ({
    code,
    count: currencyTexts.filter((text) => keywords.matchesAnywhere(text)).length,
  }));
  const mostFrequent = maxBy(counts, ({ count }) => count);
  return mostFrequent?.count ? mostFrequent.code : null;
}

export function removeCurrency(text: string): string {
  const parts = ANY_CURRENCY.splitText(text);
  return (parts ? parts.before + parts.after.replace(/^\./, '') : text).replace(/\p{Sc}/gu, '').trim();
}
