import type { PaymentEvent, PaymentProvider } from '../src/dependencies';
import { parseRequest } from '../src/http/addEndpoint';
import { buildPaymentPageUrl, PAYMENT_PAGE_ROUTE, paymentPageSchema, renderPage } from '../src/payments/paymentPage';
import {
  parseSignedWebhook,
  paymentEventSchema,
  SIGNATURE_HEADER,
  signWebhook,
  WEBHOOK_PATH,
} from '../src/payments/signedWebhook';

export const FAKE_WEBHOOK_SECRET = 'webhook-secret-for-development-only';

const TEXTS = {
  ar: {
    title: 'دفع تجريبي',
    confirm: 'تأكيد الدفع',
    refuse: 'رفض الدفع',
    confirmed: 'تم الدفع',
    refused: 'رُفض الدفع',
    reason: 'الرصيد غير كافٍ',
  },
  en: {
    title: 'Test payment',
    confirm: 'Confirm payment',
    refuse: 'Refuse payment',
    confirmed: 'Payment confirmed',
    refused: 'Payment refused',
    reason: 'Insufficient funds',
  },
};

/** Its page has buttons that confirm or refuse the payment, through a signed webhook to `serverUrl`. */
export function createFakePaymentProvider(serverUrl: string): PaymentProvider {
  return {
    createSession: async (page) => ({ paymentUrl: buildPaymentPageUrl(serverUrl, page) }),
    parseWebhook: (request) => parseSignedWebhook(request, FAKE_WEBHOOK_SECRET),
    addRoutes(router) {
      router.get(PAYMENT_PAGE_ROUTE, (context) => {
        const { language, reference } = parseRequest(paymentPageSchema, context.params);
        const texts = TEXTS[language];
        context.body = renderPage(
          language,
          texts.title,
          `<code dir="ltr">${reference}</code>
           <form method="post">
             <button formaction="${reference}/confirmed">${texts.confirm}</button>
             <button formaction="${reference}/refused">${texts.refuse}</button>
           </form>`,
        );
      });

      router.post(`${PAYMENT_PAGE_ROUTE}/:status`, async (context) => {
        const { language } = parseRequest(paymentPageSchema, context.params);
        const event = parseRequest(paymentEventSchema, { ...context.params, reason: TEXTS[language].reason });
        const response = await sendWebhook(serverUrl, event);
        if (!response.ok) throw new Error(`Webhook failed: status=${response.status}`);
        context.body = renderPage(language, TEXTS[language][event.status], '');
      });
    },
  };
}

export function sendWebhook(serverUrl: string, event: PaymentEvent, secret = FAKE_WEBHOOK_SECRET): Promise<Response> {
  const body = JSON.stringify(event);
  return fetch(`${serverUrl}${WEBHOOK_PATH}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signWebhook(body, secret) },
    body,
  });
}
