import { ASSIST_TIMEOUT_MS, SCAN_TIMEOUT_MS } from '@retail/common/api';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const countSchema = z.coerce.number().int().nonnegative().max(1_000_000);
const positiveCountSchema = countSchema.positive();
const secretSchema = z.string().min(32);

export const databaseConfigurationSchema = z.object({ DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//) });

/** The variables that `createApp` reads. */
export const settingsSchema = z.object({
  AUTH_SECRET: secretSchema,
  TRUSTED_PROXY_COUNT: countSchema.default(0),
  TOKEN_DAYS: positiveCountSchema.default(90),
  LICENSE_DAYS: positiveCountSchema.default(365),
  DEVICE_LIMIT: positiveCountSchema.default(5),
  MONTHLY_SCAN_LIMIT: countSchema.default(200),
  MONTHLY_CHAT_LIMIT: countSchema.default(1000),
  MAX_CONCURRENT_SCANS: positiveCountSchema.default(16),
  MAX_CONCURRENT_CHATS: positiveCountSchema.default(32),
  SCAN_TIMEOUT_MS: positiveCountSchema.max(SCAN_TIMEOUT_MS).default(SCAN_TIMEOUT_MS),
  ASSIST_TIMEOUT_MS: positiveCountSchema.max(ASSIST_TIMEOUT_MS).default(ASSIST_TIMEOUT_MS),
});

export const modelConfigurationSchema = z
  .object({
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    MODEL_NAME: z.string().optional(),
    // The client library requires a key, even for an endpoint that checks none.
    MODEL_API_KEY: z.string().default('none'),
    MODEL_CONCURRENCY: positiveCountSchema.default(4),
  })
  .refine((values) => (values.MODEL_BASE_URL === undefined) === (values.MODEL_NAME === undefined), {
    error: 'MODEL_BASE_URL and MODEL_NAME must be set together',
  });

export const serverConfigurationSchema = modelConfigurationSchema.safeExtend({
  ...databaseConfigurationSchema.shape,
  ...settingsSchema.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: countSchema.max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/$/, '')),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PAYMENT_INSTRUCTIONS_AR: z.string(),
  PAYMENT_INSTRUCTIONS_EN: z.string(),
  PAYMENT_WEBHOOK_SECRET: secretSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type ModelConfiguration = z.infer<typeof modelConfigurationSchema>;

/** Throws an error that names every invalid variable, and none of the values. An empty variable counts as unset. */
export function parseConfiguration<Configuration>(
  schema: z.ZodType<Configuration>,
  environment: NodeJS.ProcessEnv,
): Configuration {
  const result = schema.safeParse(pickBy(environment, (value) => value !== ''));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
