import { z } from 'zod';
import { documentHeaderSchema, documentReferenceSchema, type EffectsByType } from '../ledger';
import { PERIOD_LOCK_CHANGES } from '../periods';
import { dateSchema } from '../values';
import { auditSchema } from './auditDocument';

/**
 * What happened to the money by which a void or a correction differs from its original. With `settledNow` the original's
 * money did move, and the difference changes hands today. With `recordedWrongly` the difference never existed.
 */
export const moneyAnswerSchema = z.enum(['settledNow', 'recordedWrongly']);
export type MoneyAnswer = z.infer<typeof moneyAnswerSchema>;

const voidSchema = documentHeaderSchema.extend({
  type: z.literal('void'),
  target: documentReferenceSchema,
  reason: z.string(),
  isPrivate: z.boolean(),
});

/** Both period locks after a change of one. `applyPeriodLock` applies these documents in the order of `hlc`. */
const periodLockSchema = documentHeaderSchema.extend({
  type: z.literal('periodLock'),
  /** The last day of the last closed fiscal year. */
  closedThrough: dateSchema.nullable(),
  /** The last day of the last filed tax period. */
  lockDate: dateSchema.nullable(),
  change: z.enum(PERIOD_LOCK_CHANGES).optional(),
});

export const controlDocumentSchemas = [voidSchema, auditSchema, periodLockSchema] as const;

export const controlDocumentEffects: EffectsByType<z.infer<(typeof controlDocumentSchemas)[number]>> = {
  void: {
    buildSummary: ({ target, reason, isPrivate }) => ({ referenceId: target.id, title: reason, isPrivate }),
  },
  audit: {
    buildSummary: ({ subject, isPrivate, event }) => ({ title: subject, isPrivate, auditEvent: event }),
  },
  periodLock: { buildSummary: () => ({}) },
};
