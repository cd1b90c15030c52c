import { ApiError } from '@retail/common/api';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { PaymentEvent, WebhookRequest } from '../dependencies';
import { parseRequest } from '../http/addEndpoint';
import { referenceSchema } from './payments';

export const WEBHOOK_PATH = '/payments/webhook';
export const SIGNATURE_HEADER = 'x-signature';

export const paymentEventSchema = z.discriminatedUnion('status', [
  z.object({ reference: referenceSchema, status: z.literal('confirmed') }),
  z.object({ reference: referenceSchema, status: z.literal('refused'), reason: z.string().trim().min(1).max(500) }),
]);

export function signWebhook(rawBody: string, secret: string): string {
  return createHmac('sha256', secret).update(rawBody).digest('hex');
}

/** The signature covers no timestamp, because `settlePayment` ignores a replayed event. */
export function parseSignedWebhook({ headers, rawBody }: WebhookRequest, secret: string): PaymentEvent {
  const expected = Buffer.from(signWebhook(rawBody, secret));
  const actual = Buffer.from(String(headers[SIGNATURE_HEADER]));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) throw new ApiError('invalidSignature');
  return parseRequest(paymentEventSchema, JSON.parse(rawBody));
}
