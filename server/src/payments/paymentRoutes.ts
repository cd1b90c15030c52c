import type { Router } from '@koa/router';
import { ApiError, ENDPOINTS } from '@retail/common/api';
import { requireOwnerSession } from '../accounts/sessions';
import type { Dependencies } from '../dependencies';
import { addEndpoint } from '../http/addEndpoint';
import { findOrCreatePendingPayment, settlePayment } from './payments';
import { WEBHOOK_PATH } from './signedWebhook';

export function addPaymentRoutes(router: Router, dependencies: Dependencies): void {
  const { database, paymentProvider } = dependencies;

  addEndpoint(router, ENDPOINTS.createPayment, async (context, { language }) => {
    const { accountId } = await requireOwnerSession(dependencies, context);
    const reference = await findOrCreatePendingPayment(dependencies, accountId);
    const { paymentUrl } = await paymentProvider.createSession({ reference, language });
    return { reference, paymentUrl, allowedOrigin: new URL(paymentUrl).origin };
  });

  router.post(WEBHOOK_PATH, async (context) => {
    const { headers, rawBody } = context.request;
    if (!rawBody) throw new ApiError('invalidRequest');
    context.body = { status: await settlePayment(database, paymentProvider.parseWebhook({ headers, rawBody })) };
  });

  paymentProvider.addRoutes?.(router);
}
