import { z } from 'zod';
import { refusalFigureSchema } from '../errors';
import { documentHeaderSchema } from '../ledger';
import { priceTierSchema, ROLES } from '../masterData';
import { counterSchema, dateSchema, numberRegistry, rateSchema } from '../values';

const roleSchema = z.enum(ROLES);
const noDetailsSchema = z.object({});

/** Its other keys are the `ErrorParameters` of the approved `code`. */
const approvalSchema = z
  .object({ code: z.string(), approverName: z.string() })
  .catchall(z.union([z.string(), z.number().register(numberRegistry, { isCost: false })]));

/** A price is empty if the unit derives it. */
const priceChangeSchema = z.object({
  unitName: z.string(),
  priceTier: priceTierSchema,
  oldPrice: z.string(),
  newPrice: z.string(),
});

const bulkPriceChangeSchema = z.object({
  /** Has a sign: `+10` or `-2.5`. */
  percent: z.string(),
  priceTier: z.enum([...priceTierSchema.options, 'both']),
  /** Empty if the prices were not rounded to an increment. */
  roundingIncrement: z.string(),
  itemCount: counterSchema,
});

const userChangeSchema = z.discriminatedUnion('change', [
  z.object({ change: z.literal('created'), role: roleSchema }),
  z.object({ change: z.literal('renamed'), oldName: z.string() }),
  z.object({ change: z.literal('roleChanged'), oldRole: roleSchema, role: roleSchema }),
  z.object({ change: z.literal(['disabled', 'enabled']) }),
]);

/** `granted` and `revoked` are permissions, separated by commas. */
const permissionChangeSchema = z.object({
  granted: z.string(),
  revoked: z.string(),
  oldMaxDiscount: rateSchema,
  newMaxDiscount: rateSchema,
});

/** A number for `fiscalYearStartMonth`, and the value as text for the other fields. */
const settingValueSchema = z.union([z.string(), counterSchema]);

const settingsChangeSchema = z.object({
  field: z.enum([
    'businessName',
    'taxNumber',
    'vatRate',
    'pricesIncludeVat',
    'lockTimeoutMinutes',
    'fiscalYearStartMonth',
  ]),
  oldValue: settingValueSchema,
  newValue: settingValueSchema,
});

/** A currency's first rate has no `oldForeign` and `oldBase`. */
const rateChangeSchema = z.object({
  oldForeign: rateSchema.optional(),
  oldBase: rateSchema.optional(),
  newForeign: rateSchema,
  newBase: rateSchema,
});

const eventSchema = documentHeaderSchema.extend({
  type: z.literal('audit'),
  /** The name or number of what the event concerns. */
  subject: z.string(),
  documentId: z.string().optional(),
  isPrivate: z.boolean().optional(),
});

export const auditSchema = z.discriminatedUnion('event', [
  eventSchema.extend({ event: z.literal('void'), details: z.object({ reason: z.string() }) }),
  eventSchema.extend({
    event: z.literal('approval'),
    details: approvalSchema,
    figures: z.array(refusalFigureSchema).optional(),
  }),
  eventSchema.extend({
    event: z.literal('correction'),
    details: z.object({ replacementNumber: z.string(), reason: z.string() }),
  }),
  eventSchema.extend({ event: z.literal('backdating'), details: z.object({ businessDate: dateSchema }) }),
  eventSchema.extend({ event: z.literal('dateConfirmation'), details: z.object({ previousDate: dateSchema }) }),
  eventSchema.extend({ event: z.literal('lockout'), details: noDetailsSchema }),
  eventSchema.extend({ event: z.literal('priceChange'), details: priceChangeSchema }),
  eventSchema.extend({ event: z.literal('bulkPriceChange'), details: bulkPriceChangeSchema }),
  eventSchema.extend({ event: z.literal('userChange'), details: userChangeSchema }),
  eventSchema.extend({ event: z.literal('permissionChange'), details: permissionChangeSchema }),
  eventSchema.extend({
    event: z.literal('pinReset'),
    details: z.object({ method: z.literal('backupPassword').optional() }),
  }),
  eventSchema.extend({ event: z.literal('settingsChange'), details: settingsChangeSchema }),
  eventSchema.extend({ event: z.literal('rateChange'), details: rateChangeSchema }),
  eventSchema.extend({ event: z.literal('reviewDismissal'), details: noDetailsSchema }),
  eventSchema.extend({ event: z.literal('yearClose'), details: noDetailsSchema }),
  eventSchema.extend({ event: z.literal('yearReopen'), details: noDetailsSchema }),
  eventSchema.extend({ event: z.literal('lockDateChange'), details: noDetailsSchema }),
  eventSchema.extend({ event: z.literal('restore'), details: noDetailsSchema }),
  eventSchema.extend({ event: z.literal('recoveryCodeChange'), details: noDetailsSchema }),
  eventSchema.extend({ event: z.literal('devicePairing'), details: noDetailsSchema }),
  eventSchema.extend({ event: z.literal('deviceRevocation'), details: noDetailsSchema }),
  eventSchema.extend({ event: z.literal('branchLinking'), details: noDetailsSchema }),
  eventSchema.extend({ event: z.literal('branchUnlinking'), details: noDetailsSchema }),
]);
type AuditDocument = z.infer<typeof auditSchema>;
export type AuditEvent = AuditDocument['event'];
export type AuditDetails<Event extends AuditEvent> = Extract<AuditDocument, { event: Event }>['details'];

export const AUDIT_EVENTS: AuditEvent[] = auditSchema.options.map(({ shape }) => shape.event.value);
