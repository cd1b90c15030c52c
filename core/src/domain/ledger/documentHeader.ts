import { z } from 'zod';
import { schemaVersionSchema } from '../masterData';
import { counterSchema, currencyCodeSchema, dateSchema, idSchema, timestampSchema } from '../values';

export const documentHeaderSchema = z.object({
  id: idSchema,
  schemaVersion: schemaVersionSchema,
  /** `{deviceCode}-{letter}-{sequence}`, or null for a type without a number letter. */
  number: z
    .string()
    .regex(/^[A-Z]{1,3}-[A-Z]{1,2}-\d+$/)
    .nullable(),
  businessDate: dateSchema,
  postedAt: timestampSchema,
  /** Hybrid logical clock. It orders documents within a business date. Do not read it as a time. */
  hlc: counterSchema,
  deviceId: idSchema,
  userId: idSchema,
  userName: z.string(),
  shiftId: idSchema.nullable(),
  baseCurrency: currencyCodeSchema,
  /** Of the unvoided documents that share a key, only the earliest is effective. */
  deduplicationKey: z.string().optional(),
});
export type DocumentHeader = z.infer<typeof documentHeaderSchema>;

/** Identifies another document and its position in the order of stock moves. */
export const documentReferenceSchema = documentHeaderSchema.pick({
  id: true,
  number: true,
  businessDate: true,
  hlc: true,
});
export type DocumentReference = z.infer<typeof documentReferenceSchema>;

export function toDocumentReference({ id, number, businessDate, hlc }: DocumentReference): DocumentReference {
  return { id, number, businessDate, hlc };
}

export type DocumentStatus = 'effective' | 'voided' | 'duplicate';
