import { z } from 'zod';
import { addCalendarDays, currencyCodeSchema, decimalField, type IsoDate } from '../values';
import { priceTierSchema } from './item';
import { recordHeaderSchema } from './recordHeader';

export const partyTypeSchema = z.enum(['customer', 'supplier', 'both']);
export type PartyType = z.infer<typeof partyTypeSchema>;

export const partySchema = recordHeaderSchema.extend({
  kind: z.literal('party'),
  name: z.string(),
  type: partyTypeSchema,
  currency: currencyCodeSchema,
  priceTier: priceTierSchema,
  /** In minor units of `currency`. Null means no limit. */
  creditLimit: z.int().nullable(),
  /** The days from a credit invoice to its default due date. */
  paymentTermDays: z.int().nonnegative().optional(),
  phone: z.string(),
  address: z.string(),
  taxNumber: z.string(),
  note: z.string(),
});
export type Party = z.infer<typeof partySchema>;

/** The shortest national numbers of the region have eight digits. A country code or a leading zero precedes them. */
const PHONE_KEY_LENGTH = 8;

/** Equal for two spellings of one phone number. Null for text that is too short to be one. */
export function getPhoneKey(phone: string): string | null {
  const digits = phone.replace(/\D/g, '');
  return digits.length < PHONE_KEY_LENGTH ? null : digits.slice(-PHONE_KEY_LENGTH);
}

const MAX_PAYMENT_TERM_DAYS = 365;

export const paymentTermField = decimalField
  .transform(Number)
  .refine((dayCount) => Number.isInteger(dayCount) && dayCount <= MAX_PAYMENT_TERM_DAYS, 'invalidPaymentTerm');

/** Undefined for a party without payment terms. */
export function getDefaultDueDate({ paymentTermDays }: Party, invoiceDate: IsoDate): IsoDate | undefined {
  return paymentTermDays === undefined ? undefined : addCalendarDays(invoiceDate, paymentTermDays);
}
