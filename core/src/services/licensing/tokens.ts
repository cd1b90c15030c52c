import {
  tokenResponseSchema,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from '@retail/common/api';
import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError } from '../../domain';
import type { CorePlatform } from '../../platform';
import { getFeatureSetting, runWrite, saveFeatureSetting, type ServiceContext, type Shop } from '../framework';
import { findSecureValue, saveSecureValue } from './secureValues';
import type { ServerContext } from './serverCommand';
import { callServer, type RequestOptions } from './serverRequests';

// The owner's token never leaves secure storage. A paired device's token, valid only for AI and the licence, is synced.

const OWNER_TOKEN_KEY = 'ownerToken';

const ownerTokenSchema = tokenResponseSchema.extend({ email: z.string() });
const deviceTokenSchema = tokenResponseSchema.extend({ accountId: z.string() });
type OwnerToken = z.infer<typeof ownerTokenSchema>;
type DeviceToken = z.infer<typeof deviceTokenSchema>;

function isOwnerToken(token: OwnerToken | DeviceToken): token is OwnerToken {
  return 'email' in token;
}

export function findOwnerToken(platform: CorePlatform): Promise<OwnerToken | null> {
  return findSecureValue(platform, OWNER_TOKEN_KEY, ownerTokenSchema);
}

export function saveOwnerToken(platform: CorePlatform, token: OwnerToken | null): Promise<void> {
  return saveSecureValue(platform, OWNER_TOKEN_KEY, token);
}

export function findDeviceToken(db: Db, deviceId: string): Promise<DeviceToken | null> {
  return getFeatureSetting(db, `deviceToken:${deviceId}`, deviceTokenSchema.nullable().default(null));
}

export function saveDeviceToken(shop: Shop, deviceId: string, token: DeviceToken | null): Promise<void> {
  return runWrite(shop, (context) => saveFeatureSetting(context, `deviceToken:${deviceId}`, token));
}

/** The token with which this device calls the server. */
export async function findCurrentToken({
  platform,
  db,
  deviceId,
}: ServiceContext): Promise<OwnerToken | DeviceToken | null> {
  return (await findOwnerToken(platform)) ?? findDeviceToken(db, deviceId);
}

/** Sends this device's token, and removes it if the server no longer accepts it. */
export async function callServerWithToken<Name extends EndpointName>(
  context: ServerContext,
  name: Name,
  request: EndpointRequest<Name>,
  options: Pick<RequestOptions, 'files' | 'queryString' | 'serverTimeoutMs'> = {},
): Promise<EndpointResponse<Name>> {
  const { server, session, platform, deviceId, signal, onUploadProgress } = context;
  const currentToken = await findCurrentToken(context);
  if (!currentToken) throw new BusinessRuleError('ownerSignInRequired');
  try {
    return await callServer(server, name, request, { ...options, signal, onUploadProgress, token: currentToken.token });
  } catch (error) {
    const isRefused = error instanceof BusinessRuleError && error.code === 'ownerSignInRequired';
    // A sign-in or a sync can replace the token during the request.
    if (isRefused && (await findCurrentToken(context))?.token === currentToken.token)
      await (isOwnerToken(currentToken) ? saveOwnerToken(platform, null) : saveDeviceToken(session, deviceId, null));
    throw error;
  }
}

export async function refreshCurrentToken(context: ServerContext): Promise<void> {
  const currentToken = await findCurrentToken(context);
  const refreshedToken = await callServerWithToken(context, 'refreshToken', {});
  // The owner can sign out, or in to another account, during the request.
  if (!currentToken || (await findCurrentToken(context))?.token !== currentToken.token) return;
  if (isOwnerToken(currentToken)) await saveOwnerToken(context.platform, { ...currentToken, ...refreshedToken });
  else await saveDeviceToken(context.session, context.deviceId, { ...currentToken, ...refreshedToken });
}
