import { z } from 'zod';
import { currencyCodeSchema, exchangeRateSchema } from '../values';
import { recordHeaderSchema } from './recordHeader';

/** A currency's `id` is its ISO 4217 code, so two devices that add it create one record. */
export const currencySchema = recordHeaderSchema.extend({
  kind: z.literal('currency'),
  id: currencyCodeSchema,
  decimals: z.int().min(0).max(3),
  /** Set by the first document or credit limit in the currency. `decimals` then wins over any device's change. */
  hasStoredAmounts: z.literal(true).optional(),
  exchangeRate: exchangeRateSchema,
  /** In minor units. 1 means no cash rounding. */
  cashIncrement: z.int().positive(),
});
export type Currency = z.infer<typeof currencySchema>;

/** One entry of a currency's rate history. */
export const rateChangeSchema = recordHeaderSchema.extend({
  kind: z.literal('rateChange'),
  currency: currencyCodeSchema,
  exchangeRate: exchangeRateSchema,
  changedAt: z.int(),
  userName: z.string(),
});
export type RateChange = z.infer<typeof rateChangeSchema>;

/** The decimals that shops use, which are fewer than ISO 4217's where the subunit is out of circulation. */
export const DEFAULT_CURRENCY_DECIMALS = {
  IQD: 0,
  SAR: 2,
  AED: 2,
  EGP: 2,
  JOD: 3,
  KWD: 3,
  OMR: 3,
  BHD: 3,
  QAR: 2,
  YER: 0,
  SYP: 0,
  LBP: 0,
  ILS: 2,
  LYD: 3,
  SDG: 0,
  TND: 3,
  DZD: 2,
  MAD: 2,
  MRU: 2,
  USD: 2,
  EUR: 2,
  TRY: 2,
  GBP: 2,
  CNY: 2,
} as const;
export type KnownCurrencyCode = keyof typeof DEFAULT_CURRENCY_DECIMALS;
export const KNOWN_CURRENCY_CODES = Object.keys(DEFAULT_CURRENCY_DECIMALS) as KnownCurrencyCode[];
