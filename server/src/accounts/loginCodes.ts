import { ApiError, LOGIN_CODE_LENGTH } from '@retail/common/api';
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Dependencies } from '../dependencies';

export const LOGIN_CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export function generateLoginCode(): string {
  return String(randomInt(10 ** LOGIN_CODE_LENGTH)).padStart(LOGIN_CODE_LENGTH, '0');
}

/** Replaces the previous code of `email`. */
export async function storeLoginCode({ database, settings }: Dependencies, email: string, code: string): Promise<void> {
  const values = {
    codeHash: hashLoginCode(settings.AUTH_SECRET, email, code),
    expiresAt: new Date(Date.now() + LOGIN_CODE_LIFETIME_MINUTES * 60_000),
    attempts: 0,
  };
  await database.deleteFrom('loginCodes').where('expiresAt', '<=', new Date()).execute();
  await database
    .insertInto('loginCodes')
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();
}

export async function consumeLoginCode(
  { database, settings }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  // The transaction returns the error, because throwing it would roll back the increment of `attempts`.
  const apiError = await database.transaction().execute(async (transaction) => {
    const stored = await transaction
      .selectFrom('loginCodes')
      .selectAll()
      .where('email', '=', email)
      .forUpdate()
      .executeTakeFirst();
    if (!stored || stored.expiresAt <= new Date()) return new ApiError('codeExpired');
    if (stored.attempts >= MAX_ATTEMPT_COUNT) return new ApiError('tooManyAttempts');

    if (timingSafeEqual(stored.codeHash, hashLoginCode(settings.AUTH_SECRET, email, code))) {
      await transaction.deleteFrom('loginCodes').where('email', '=', email).execute();
      return null;
    }
    const attempts = stored.attempts + 1;
    await transaction.updateTable('loginCodes').set({ attempts }).where('email', '=', email).execute();
    return new ApiError('wrongCode', { remainingAttempts: MAX_ATTEMPT_COUNT - attempts });
  });
  if (apiError) throw apiError;
}

/** An HMAC with `secret`, because all million codes can be tried against an unkeyed hash in a second. */
function hashLoginCode(secret: string, email: string, code: string): Buffer {
  return createHmac('sha256', secret).update(`login-code:${email}:${code}`).digest();
}
