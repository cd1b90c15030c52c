import type { IncomingMessage, ServerResponse } from 'node:http';
import { createModelClient } from '../src/ai/ModelClient';
import { GuideAssistant } from '../src/assistant/GuideAssistant';
import { modelConfigurationSchema, parseConfiguration, settingsSchema, type Settings } from '../src/configuration';
import { createApp } from '../src/createApp';
import { DatabaseConnectionError, openDatabase } from '../src/database/openDatabase';
import type { Dependencies } from '../src/dependencies';
import { HttpServer } from '../src/http/HttpServer';
import { createLogger } from '../src/logger';
import { createInvoiceReader } from '../src/scan/createInvoiceReader';
import { createFakePaymentProvider } from './createFakePaymentProvider';
import { DEV_DATABASE_URL } from './databaseUrl';
import { consoleMailer, fakeInvoiceReader } from './fakes';

export const DEV_SERVER_PORT = Number(process.env.SERVER_PORT ?? 3000);

const HOST = '127.0.0.1';
/** The preview takes the next free port, so any port is allowed. */
const PREVIEW_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

export interface DevServerOptions extends Partial<Omit<Dependencies, 'database' | 'pool' | 'settings'>> {
  /** 0 selects a free port. */
  port?: number;
  databaseUrl?: string;
  settings?: Partial<Settings>;
}

export interface DevServer {
  url: string;
  close(): Promise<void>;
}

/** Starts the real app with fakes for whatever `options` omits. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const {
    port = DEV_SERVER_PORT,
    databaseUrl = DEV_DATABASE_URL,
    logger = createLogger('warn'),
    ...overrides
  } = options;
  const connection = await openDatabase(databaseUrl, logger);
  const server = new HttpServer();
  const url = `http://${HOST}:${await server.listen(HOST, port)}`;
  const handleRequest = createApp({
    ...connection,
    logger,
    mailer: consoleMailer,
    paymentProvider: createFakePaymentProvider(url),
    invoiceReader: fakeInvoiceReader,
    assistant: new GuideAssistant(),
    ...overrides,
    settings: settingsSchema.parse({ AUTH_SECRET: 'auth-secret-for-development-only', ...overrides.settings }),
  }).callback();

  server.setRequestHandler(async (request, response) => {
    allowPreviewOrigin(request, response);
    if (request.method === 'OPTIONS') response.writeHead(204).end();
    else await handleRequest(request, response);
  });
  return {
    url,
    async close() {
      await server.close();
      await connection.pool.end();
    },
  };
}

/**
 * Starts the server with the real invoice reader. Prints one line: the server's URL, or that PostgreSQL is unreachable,
 * in which case it returns null.
 */
export async function tryStartDevServer(options?: DevServerOptions): Promise<DevServer | null> {
  const modelClient = createModelClient(parseConfiguration(modelConfigurationSchema, process.env));
  try {
    const server = await startDevServer({ invoiceReader: createInvoiceReader(modelClient), ...options });
    console.log(`Server: ${server.url}`);
    return server;
  } catch (error) {
    if (!(error instanceof DatabaseConnectionError)) throw error;
    console.error(`Activation and AI are off. ${error.message}`);
    return null;
  }
}

function allowPreviewOrigin({ headers: { origin } }: IncomingMessage, response: ServerResponse): void {
  if (!origin || !PREVIEW_ORIGIN.test(origin)) return;
  response.setHeader('Access-Control-Allow-Origin', origin);
  response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
}
