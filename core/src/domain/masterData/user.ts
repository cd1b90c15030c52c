import { z } from 'zod';
import { decimalSchema } from '../values';
import { GRANTABLE_PERMISSIONS, ROLES } from './permissions';
import { recordHeaderSchema } from './recordHeader';

export const userSchema = recordHeaderSchema.extend({
  kind: z.literal('user'),
  name: z.string(),
  role: z.enum(ROLES),
  permissions: z.array(z.enum(GRANTABLE_PERMISSIONS)),
  maxDiscountPercent: decimalSchema,
  isActive: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** Separate from the user record, which screens receive. */
export const pinCredentialSchema = recordHeaderSchema.extend({
  kind: z.literal('pinCredential'),
  salt: z.hex(),
  hash: z.hex(),
  iterationCount: z.int().positive(),
});
export type PinCredential = z.infer<typeof pinCredentialSchema>;

export function getPinCredentialId(userId: string): string {
  return `pin:${userId}`;
}
