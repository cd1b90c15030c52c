import { bodyParser } from '@koa/bodyparser';
import { Router } from '@koa/router';
import { ApiError, ENDPOINTS } from '@retail/common/api';
import Koa from 'koa';
import { addAuthRoutes } from './accounts/authRoutes';
import { addLicenseRoutes } from './accounts/licenseRoutes';
import { addAiRoutes } from './ai/aiRoutes';
import type { Dependencies } from './dependencies';
import { addEndpoint } from './http/addEndpoint';
import { createResponseMiddleware, setSecurityHeaders } from './http/middleware';
import { addPaymentRoutes } from './payments/paymentRoutes';

export function createApp(dependencies: Dependencies): Koa {
  const { settings, logger, pool } = dependencies;
  const router = new Router();
  addEndpoint(router, ENDPOINTS.getHealth, async () => {
    await pool.query('SELECT 1').catch((error: unknown) => {
      throw new ApiError('busy', {}, { cause: error });
    });
    return { status: 'ok' as const };
  });
  addAuthRoutes(router, dependencies);
  addLicenseRoutes(router, dependencies);
  addPaymentRoutes(router, dependencies);
  addAiRoutes(router, dependencies);

  // A client can forge the first entries of X-Forwarded-For, so only those that our proxies append are read.
  const app = new Koa({ proxy: settings.TRUSTED_PROXY_COUNT > 0, maxIpsCount: settings.TRUSTED_PROXY_COUNT });
  app.on('error', (error: unknown) => logger.warn({ error }, 'Connection failed'));
  app.use(setSecurityHeaders);
  app.use(createResponseMiddleware(logger));
  app.use(
    bodyParser({
      enableTypes: ['json'],
      jsonLimit: '64kb',
      onError() {
        throw new ApiError('invalidRequest');
      },
    }),
  );
  app.use(router.routes());
  app.use(() => {
    throw new ApiError('notFound');
  });
  return app;
}
