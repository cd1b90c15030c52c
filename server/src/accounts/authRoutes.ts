import type { Router } from '@koa/router';
import { ApiError, ENDPOINTS } from '@retail/common/api';
import type { Dependencies } from '../dependencies';
import { addEndpoint } from '../http/addEndpoint';
import { RateLimit } from '../http/RateLimit';
import { registerDevice } from './devices';
import { findOrCreateAccount } from './licenses';
import { consumeLoginCode, generateLoginCode, LOGIN_CODE_LIFETIME_MINUTES, storeLoginCode } from './loginCodes';
import { createSession, requireSession, signToken } from './sessions';

const RESEND_INTERVAL_SECONDS = 60;
const HOUR_SECONDS = 3600;

export function addAuthRoutes(router: Router, dependencies: Dependencies): void {
  const { database, pool, mailer } = dependencies;
  const resendLimit = new RateLimit(pool, { name: 'resend', requestCount: 1, windowSeconds: RESEND_INTERVAL_SECONDS });
  const emailLimit = new RateLimit(pool, { name: 'codeByEmail', requestCount: 5, windowSeconds: HOUR_SECONDS });
  // Mobile carriers put many subscribers behind one IP address.
  const ipLimit = new RateLimit(pool, { name: 'codeByIp', requestCount: 30, windowSeconds: HOUR_SECONDS });

  addEndpoint(router, ENDPOINTS.requestLoginCode, async (context, { email, language }) => {
    await ipLimit.countRequest(context.ip);
    await resendLimit.countRequest(email);
    await emailLimit.countRequest(email);
    const code = generateLoginCode();
    try {
      await mailer.sendLoginCode({ email, code, language });
    } catch (error) {
      // Otherwise five retries during a mail outage would lock the address out for an hour.
      await resendLimit.refundRequest(email);
      await emailLimit.refundRequest(email);
      throw new ApiError('busy', {}, { cause: error });
    }
    // Storing a code resets `attempts`, so it follows the send. Otherwise each refunded request would allow more
    // guesses.
    await storeLoginCode(dependencies, email, code);
    return { expiresInSeconds: LOGIN_CODE_LIFETIME_MINUTES * 60, resendAfterSeconds: RESEND_INTERVAL_SECONDS };
  });

  addEndpoint(router, ENDPOINTS.signIn, async (_context, { email, code, ...device }) => {
    await consumeLoginCode(dependencies, email, code);
    const accountId = await findOrCreateAccount(dependencies, email);
    // Sign-in succeeds beyond the device limit, so that an owner with a new phone can remove the lost one.
    await registerDevice(database, accountId, device);
    return createSession(dependencies, { accountId, deviceId: device.deviceId, role: 'owner' });
  });

  addEndpoint(router, ENDPOINTS.refreshToken, async (context) => {
    const session = await requireSession(dependencies, context);
    return signToken(dependencies, session.id);
  });

  addEndpoint(router, ENDPOINTS.signOut, async (context) => {
    const session = await requireSession(dependencies, context);
    await database.deleteFrom('sessions').where('id', '=', session.id).execute();
    return {};
  });
}
