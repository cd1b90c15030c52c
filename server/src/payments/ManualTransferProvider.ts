import type { Router } from '@koa/router';
import type { Language } from '@retail/common/api';
import { escape } from 'es-toolkit';
import type { PaymentEvent, PaymentProvider, WebhookRequest } from '../dependencies';
import { parseRequest } from '../http/addEndpoint';
import {
  buildPaymentPageUrl,
  PAYMENT_PAGE_ROUTE,
  paymentPageSchema,
  renderPage,
  type PaymentPage,
} from './paymentPage';
import { parseSignedWebhook } from './signedWebhook';

const TEXTS = {
  ar: {
    title: 'الدفع بالتحويل',
    referenceLabel: 'اكتب هذا الرمز في ملاحظة الحوالة:',
    nextStep: 'يتفعّل التطبيق بعد أن نؤكد وصول المبلغ. يمكنك إغلاق هذه الصفحة ومتابعة عملك.',
  },
  en: {
    title: 'Pay by transfer',
    referenceLabel: 'Write this reference in the note of your transfer:',
    nextStep: 'The app is activated once we confirm that the money arrived. You can close this page and keep working.',
  },
};

interface ManualTransferOptions {
  publicUrl: string;
  instructions: Record<Language, string>;
  webhookSecret: string;
}

/** Shows the operator's instructions. The operator settles the payment with the admin command or a signed webhook. */
export class ManualTransferProvider implements PaymentProvider {
  constructor(private readonly options: ManualTransferOptions) {}

  async createSession(page: PaymentPage): Promise<{ paymentUrl: string }> {
    return { paymentUrl: buildPaymentPageUrl(this.options.publicUrl, page) };
  }

  parseWebhook(request: WebhookRequest): PaymentEvent {
    return parseSignedWebhook(request, this.options.webhookSecret);
  }

  addRoutes(router: Router): void {
    router.get(PAYMENT_PAGE_ROUTE, (context) => {
      const { language, reference } = parseRequest(paymentPageSchema, context.params);
      const { title, referenceLabel, nextStep } = TEXTS[language];
      context.body = renderPage(
        language,
        title,
        `<p class="instructions">${escape(this.options.instructions[language])}</p>
         <p>${referenceLabel}</p>
         <code dir="ltr">${reference}</code>
         <p>${nextStep}</p>`,
      );
    });
  }
}
