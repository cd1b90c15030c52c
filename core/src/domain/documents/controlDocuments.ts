import { z } from 'zod';
import { documentHeaderSchema, documentReferenceSchema, type EffectsByType } from '../ledger';
import { dateSchema } from '../values';

const voidSchema = documentHeaderSchema.extend({
  type: z.literal('void'),
  target: documentReferenceSchema,
  reason: z.string(),
  isPrivate: z.boolean(),
});

export const auditEventSchema = z.enum([
  'void',
  'approval',
  'backdating',
  'lockout',
  'priceChange',
  'bulkPriceChange',
  'userChange',
  'permissionChange',
  'pinReset',
  'settingsChange',
  'rateChange',
  'yearClose',
  'yearReopen',
  'lockDateChange',
  'restore',
  'devicePairing',
  'deviceRevocation',
]);
export type AuditEvent = z.infer<typeof auditEventSchema>;

const auditSchema = documentHeaderSchema.extend({
  type: z.literal('audit'),
  event: auditEventSchema,
  /** The name or number of what the event concerns. */
  subject: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
  documentId: z.string().optional(),
  isPrivate: z.boolean().optional(),
});

/** The state of both period locks. The document with the highest `hlc` applies. */
const periodLockSchema = documentHeaderSchema.extend({
  type: z.literal('periodLock'),
  /** The last day of the last closed fiscal year. */
  closedThrough: dateSchema.nullable(),
  /** The last day of the last filed tax period. */
  lockDate: dateSchema.nullable(),
});

export const controlDocumentSchemas = [voidSchema, auditSchema, periodLockSchema] as const;

export const controlDocumentEffects: EffectsByType<z.infer<(typeof controlDocumentSchemas)[number]>> = {
  void: {
    buildSummary: ({ target, reason, isPrivate }) => ({ referenceId: target.id, title: reason, isPrivate }),
  },
  audit: {
    buildSummary: ({ subject, isPrivate, event }) => ({ title: subject, isPrivate, auditEvent: event }),
  },
  periodLock: {},
};
