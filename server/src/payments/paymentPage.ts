import { languageSchema, type Language } from '@retail/common/api';
import { escape } from 'es-toolkit';
import { z } from 'zod';
import { referenceSchema } from './payments';

export const PAYMENT_PAGE_ROUTE = '/pay/:language/:reference';
export const paymentPageSchema = z.object({ language: languageSchema, reference: referenceSchema });

export type PaymentPage = z.infer<typeof paymentPageSchema>;

export function buildPaymentPageUrl(publicUrl: string, { language, reference }: PaymentPage): string {
  return `${publicUrl}/pay/${language}/${reference}`;
}

export function renderPage(language: Language, title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>
  :root { color-scheme: light dark; background: Canvas; font: 1rem/1.7 system-ui, sans-serif; }
  body { max-width: 30rem; margin: auto; padding: 1rem; overflow-wrap: anywhere; }
  h1 { font-size: 1.375rem; }
  code { display: block; padding: 0.75rem; border: 1px dashed; border-radius: 0.5rem; font-size: 1.5rem;
    letter-spacing: 0.1em; text-align: center; -webkit-user-select: all; user-select: all; }
  button { width: 100%; min-height: 3rem; margin-top: 0.75rem; font: inherit; }
  .instructions { white-space: pre-line; unicode-bidi: plaintext; }
</style>
<h1>${escape(title)}</h1>
${bodyHtml}
</html>`;
}
