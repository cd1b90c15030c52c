import { normalizeSearchText } from '@retail/common/text';
import { KNOWN_CURRENCY_CODES, type KnownCurrencyCode } from '../../domain';

const NAMES_BY_CURRENCY: Partial<Record<KnownCurrencyCode, string[]>> = {
  IQD: ['د.ع', 'دينار عراقي'],
  SAR: ['ر.س', 'ريال سعودي', 'SR'],
  AED: ['درهم إماراتي'],
  EGP: ['ج.م', 'جنيه مصري', 'LE'],
  JOD: ['دينار أردني', 'JD'],
  KWD: ['د.ك', 'دينار كويتي', 'KD'],
  OMR: ['ر.ع', 'ريال عماني'],
  BHD: ['د.ب', 'دينار بحريني', 'BD'],
  QAR: ['ر.ق', 'ريال قطري', 'QR'],
  YER: ['ر.ي', 'ريال يمني'],
  SYP: ['ل.س', 'ليرة سورية'],
  LBP: ['ل.ل', 'ليرة لبنانية'],
  ILS: ['₪', 'شيكل'],
  LYD: ['د.ل', 'دينار ليبي'],
  SDG: ['ج.س', 'جنيه سوداني'],
  TND: ['د.ت', 'دينار تونسي'],
  DZD: ['د.ج', 'دينار جزائري'],
  MAD: ['د.م', 'درهم مغربي'],
  USD: ['$', 'US$', 'dollar', 'dollars', 'دولار', 'دولار أمريكي'],
  EUR: ['€', 'euro', 'يورو'],
  TRY: ['₺', 'ل.ت', 'ليرة تركية'],
};

function getNameKey(name: string): string {
  return normalizeSearchText(name).replace(/[.\s]/g, '');
}

const CURRENCY_BY_NAME = new Map(
  KNOWN_CURRENCY_CODES.flatMap((code) =>
    [code, ...(NAMES_BY_CURRENCY[code] ?? [])].map((name) => [getNameKey(name), code] as const),
  ),
);

// `د.ا` is generic too: the symbols of AED and JOD differ only by a hamza, which users omit.
const GENERIC_NAMES = new Set(
  ['دينار', 'ريال', 'درهم', 'جنيه', 'ليرة', 'د.ا', 'dinar', 'riyal', 'dirham', '£'].map(getNameKey),
);

export function findCurrencyCode(name: string): string | null {
  return CURRENCY_BY_NAME.get(getNameKey(name)) ?? null;
}

/** Also true for a name that several currencies share, such as "dinar". */
export function isCurrencyName(name: string): boolean {
  return findCurrencyCode(name) !== null || GENERIC_NAMES.has(getNameKey(name));
}
