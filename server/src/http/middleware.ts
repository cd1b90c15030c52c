import type { RouterContext } from '@koa/router';
import { API_ERROR_STATUSES, ApiError } from '@retail/common/api';
import type { Middleware } from 'koa';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';

export const setSecurityHeaders: Middleware = async (context, next) => {
  context.set({
    'Cache-Control': 'no-store',
    'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
  });
  await next();
};

/** Turns every error into an `ErrorResponse`, and logs one line for each request. */
export function createResponseMiddleware(logger: Logger): Middleware {
  return async (context, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    context.set('X-Request-Id', requestId);
    let apiError: ApiError | undefined;
    try {
      await next();
    } catch (error) {
      apiError = error instanceof ApiError ? error : new ApiError('internal', {}, { cause: error });
      context.status = API_ERROR_STATUSES[apiError.code];
      context.body = apiError.toResponse();
      if (apiError.details.retryAfterSeconds) context.set('Retry-After', String(apiError.details.retryAfterSeconds));
    }
    logger[context.status >= 500 ? 'error' : 'info'](
      {
        requestId,
        method: context.method,
        // The route's pattern is logged, because a URL can contain anything.
        route: (context as RouterContext).routerPath,
        status: context.status,
        durationMs: Math.round(performance.now() - startTime),
        errorCode: apiError?.code,
        error: apiError?.cause,
      },
      'Request completed',
    );
  };
}
