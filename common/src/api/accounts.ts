import { z } from 'zod';
import { normalizeDigits, removeDirectionMarks } from '../text';

export const LOGIN_CODE_LENGTH = 6;

const typedTextSchema = z.string().overwrite(removeDirectionMarks).overwrite(normalizeDigits).trim();
const instantSchema = z.iso.datetime();

export const languageSchema = z.enum(['ar', 'en']);
export const emailSchema = typedTextSchema.toLowerCase().max(254).pipe(z.email());
export const loginCodeSchema = typedTextSchema.length(LOGIN_CODE_LENGTH).regex(/^\d+$/);

export const deviceIdRequestSchema = z.object({ deviceId: z.uuid() });
export const deviceRequestSchema = deviceIdRequestSchema.extend({
  deviceName: z
    .string()
    .trim()
    .min(1)
    .max(100)
    // PostgreSQL cannot store NUL in text.
    .refine((name) => !name.includes('\0')),
});

export const loginCodeRequestSchema = z.object({ email: emailSchema, language: languageSchema.default('ar') });
export const loginCodeResponseSchema = z.object({ expiresInSeconds: z.int(), resendAfterSeconds: z.int() });
export const signInRequestSchema = deviceRequestSchema.extend({ email: emailSchema, code: loginCodeSchema });
export const tokenResponseSchema = z.object({ token: z.string(), expiresAt: instantSchema });

export const devicesResponseSchema = z.object({
  devices: z.array(z.object({ deviceId: z.uuid(), deviceName: z.string(), registeredAt: instantSchema })),
});

export const paymentStatusSchema = z.enum(['pending', 'confirmed', 'refused']);
export const paymentRequestSchema = z.object({ language: languageSchema.default('ar') });
export const paymentResponseSchema = z.object({
  reference: z.string(),
  paymentUrl: z.string(),
  /** The only origin that the web view may load. */
  allowedOrigin: z.string(),
});

const quotaSchema = z.object({ used: z.int(), limit: z.int() });

export const licenseResponseSchema = z.object({
  accountId: z.uuid(),
  /** `trial` means that the account has never paid. The device counts the trial's days itself. */
  state: z.enum(['trial', 'active', 'expired']),
  activatedAt: instantSchema.nullable(),
  expiresAt: instantSchema.nullable(),
  deviceCount: z.int(),
  deviceLimit: z.int(),
  /** False if the owner signed in beyond `deviceLimit`. The licence then does not cover the calling device. */
  isDeviceRegistered: z.boolean(),
  /** The device checks its own date against it. */
  serverTime: instantSchema.optional(),
  /** `month` is `YYYY-MM` in UTC. */
  usage: z.object({ month: z.string(), scans: quotaSchema, chats: quotaSchema }),
  /** The latest payment. Always null for a device token. */
  payment: z
    .object({ reference: z.string(), status: paymentStatusSchema, refusalReason: z.string().nullable() })
    .nullable(),
});

export type Language = z.infer<typeof languageSchema>;
export type DeviceRequest = z.infer<typeof deviceRequestSchema>;
export type DevicesResponse = z.infer<typeof devicesResponseSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;
export type LicenseResponse = z.infer<typeof licenseResponseSchema>;
