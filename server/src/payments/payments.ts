import { ApiError, type LicenseResponse, type PaymentStatus } from '@retail/common/api';
import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { extendLicense } from '../accounts/licenses';
import type { Database } from '../database/tables';
import type { Dependencies, PaymentEvent } from '../dependencies';

/** Users copy a reference onto a transfer slip, so it omits 0, 1, I, L and O. */
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const REFERENCE_LENGTH = 10;

export const referenceSchema = z
  .string()
  .toUpperCase()
  .regex(new RegExp(`^[${REFERENCE_ALPHABET}]{${REFERENCE_LENGTH}}$`));

/** Returns the reference. An account has one pending payment, so reopening the page shows the same reference. */
export async function findOrCreatePendingPayment(
  { database, settings }: Dependencies,
  accountId: string,
): Promise<string> {
  const { ref } = await database
    .insertInto('payments')
    .values({ ref: generateReference(), accountId, licenseDays: settings.LICENSE_DAYS })
    .onConflict((conflict) => conflict.column('accountId').where('status', '=', 'pending').doUpdateSet({ accountId }))
    .returning('ref')
    .executeTakeFirstOrThrow();
  return ref;
}

export async function findLatestPayment(database: Database, accountId: string): Promise<LicenseResponse['payment']> {
  const payment = await database
    .selectFrom('payments')
    .select(['ref as reference', 'status', 'refusalReason'])
    .where('accountId', '=', accountId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return payment ?? null;
}

/**
 * Applies `event` and returns the resulting status. `confirmed` is final, so repeated or reordered events extend the
 * licence once. A refused payment can still be confirmed, because a transfer can arrive late.
 */
export function settlePayment(database: Database, event: PaymentEvent): Promise<PaymentStatus> {
  return database.transaction().execute(async (transaction) => {
    const payment = await transaction
      .selectFrom('payments')
      .selectAll()
      .where('ref', '=', event.reference)
      .forUpdate()
      .executeTakeFirst();
    if (!payment) throw new ApiError('notFound', { field: 'reference' });
    if (payment.status === 'confirmed' || payment.status === event.status) return payment.status;

    const refusalReason = event.status === 'refused' ? event.reason : null;
    await transaction
      .updateTable('payments')
      .set({ status: event.status, refusalReason, settledAt: new Date() })
      .where('ref', '=', event.reference)
      .execute();
    if (event.status === 'confirmed') await extendLicense(transaction, payment.accountId, payment.licenseDays);
    return event.status;
  });
}

function generateReference(): string {
  return Array.from({ length: REFERENCE_LENGTH }, () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)]).join(
    '',
  );
}
