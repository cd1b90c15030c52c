import type { AssistResponse, Language, ScanResponse } from '@retail/common/api';
import type { Router } from '@koa/router';
import type { IncomingHttpHeaders } from 'node:http';
import type { Logger } from 'pino';
import type { Settings } from './configuration';
import type { DatabaseConnection } from './database/openDatabase';

export interface Mailer {
  sendLoginCode(message: { email: string; code: string; language: Language }): Promise<void>;
}

export type PaymentEvent =
  { reference: string; status: 'confirmed' } | { reference: string; status: 'refused'; reason: string };

export interface WebhookRequest {
  headers: IncomingHttpHeaders;
  rawBody: string;
}

export interface PaymentProvider {
  /** Called again with the same `reference` when the user reopens a pending payment. */
  createSession(payment: { reference: string; language: Language }): Promise<{ paymentUrl: string }>;
  /** Throws the `ApiError` `invalidSignature` unless the provider signed `request`. */
  parseWebhook(request: WebhookRequest): PaymentEvent;
  /** For a provider whose payment page is on this server. */
  addRoutes?(router: Router): void;
}

export interface PdfSource {
  type: 'pdf';
  content: Uint8Array;
  shopCurrency?: string;
}

export interface ImageSource {
  type: 'images';
  pages: Uint8Array[];
  shopCurrency?: string;
}

export type InvoiceSource = PdfSource | ImageSource;

export interface InvoiceReader {
  readInvoice(source: InvoiceSource, signal: AbortSignal): Promise<ScanResponse>;
}

export interface AssistantQuestion {
  question: string;
  screen: string | null;
  excerpts: { articleId: string; title: string; text: string }[];
}

export interface Assistant {
  answerQuestion(question: AssistantQuestion, signal: AbortSignal): Promise<AssistResponse>;
}

export interface Dependencies extends DatabaseConnection {
  settings: Settings;
  logger: Logger;
  mailer: Mailer;
  paymentProvider: PaymentProvider;
  invoiceReader: InvoiceReader;
  assistant: Assistant;
}
