import { ApiError, type TokenResponse } from '@retail/common/api';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from 'koa';
import type { Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Tables } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { addDays } from '../time';

/** A token contains its session's `id`, so deleting the row revokes the token on every instance. */
export type Session = Selectable<Tables['sessions']>;

/** Replaces the device's previous session of the same role. */
export async function createSession(
  dependencies: Pick<Dependencies, 'database' | 'settings'>,
  subject: Omit<Session, 'id'>,
): Promise<TokenResponse> {
  const id = randomUUID();
  await dependencies.database
    .insertInto('sessions')
    .values({ ...subject, id })
    .onConflict((conflict) => conflict.columns(['accountId', 'deviceId', 'role']).doUpdateSet({ id }))
    .execute();
  return signToken(dependencies, id);
}

export async function signToken(
  { settings }: Pick<Dependencies, 'settings'>,
  sessionId: string,
): Promise<TokenResponse> {
  const expiresAt = addDays(new Date(), settings.TOKEN_DAYS);
  const token = await new SignJWT({ sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(settings.AUTH_SECRET));
  return { token, expiresAt: expiresAt.toISOString() };
}

export async function requireSession({ database, settings }: Dependencies, context: Context): Promise<Session> {
  const token = context.get('Authorization').replace(/^Bearer /i, '');
  const sessionId = await verifyToken(token, settings.AUTH_SECRET);
  const session = await database.selectFrom('sessions').selectAll().where('id', '=', sessionId).executeTakeFirst();
  if (!session) throw new ApiError('unauthorized');
  return session;
}

export async function requireOwnerSession(dependencies: Dependencies, context: Context): Promise<Session> {
  const session = await requireSession(dependencies, context);
  if (session.role !== 'owner') throw new ApiError('ownerRequired');
  return session;
}

async function verifyToken(token: string, secret: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sessionId: string }>(token, Buffer.from(secret), { algorithms: ['HS256'] });
    return payload.sessionId;
  } catch {
    throw new ApiError('unauthorized');
  }
}
