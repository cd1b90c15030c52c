import { once } from 'node:events';
import { createModelClient } from './ai/ModelClient';
import { GuideAssistant } from './assistant/GuideAssistant';
import { ModelAssistant } from './assistant/ModelAssistant';
import { parseConfiguration, serverConfigurationSchema } from './configuration';
import { createApp } from './createApp';
import { openDatabase } from './database/openDatabase';
import { HttpServer } from './http/HttpServer';
import { createLogger } from './logger';
import { SmtpMailer } from './mail/SmtpMailer';
import { ManualTransferProvider } from './payments/ManualTransferProvider';
import { runProgram } from './runProgram';
import { createInvoiceReader } from './scan/createInvoiceReader';

await runProgram(async () => {
  const configuration = parseConfiguration(serverConfigurationSchema, process.env);
  const logger = createLogger(configuration.LOG_LEVEL);
  const connection = await openDatabase(configuration.DATABASE_URL, logger);
  const modelClient = createModelClient(configuration);
  const app = createApp({
    ...connection,
    settings: configuration,
    logger,
    mailer: new SmtpMailer({ smtpUrl: configuration.SMTP_URL, from: configuration.MAIL_FROM }),
    paymentProvider: new ManualTransferProvider({
      publicUrl: configuration.PUBLIC_URL,
      instructions: { ar: configuration.PAYMENT_INSTRUCTIONS_AR, en: configuration.PAYMENT_INSTRUCTIONS_EN },
      webhookSecret: configuration.PAYMENT_WEBHOOK_SECRET,
    }),
    invoiceReader: createInvoiceReader(modelClient),
    assistant: modelClient ? new ModelAssistant(modelClient) : new GuideAssistant(),
  });

  const server = new HttpServer();
  server.setRequestHandler(app.callback());
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const port = await server.listen(configuration.HOST, configuration.PORT);
  logger.info({ host: configuration.HOST, port, hasModel: modelClient !== null }, 'Server started');

  await shutdownSignal;
  logger.info('Server stopping');
  await server.close();
  await connection.pool.end();
});
