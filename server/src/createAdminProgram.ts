import { paymentStatusSchema, type PaymentStatus } from '@retail/common/api';
import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { databaseConfigurationSchema, parseConfiguration } from './configuration';
import { openDatabase } from './database/openDatabase';
import type { Database } from './database/tables';
import type { PaymentEvent } from './dependencies';
import { createLogger } from './logger';
import { settlePayment } from './payments/payments';
import { paymentEventSchema } from './payments/signedWebhook';

/** A message, or the rows of a table. */
type CommandOutput = string | object[];

export function createAdminProgram(environment: NodeJS.ProcessEnv, terminal: Pick<Console, 'log' | 'table'>): Command {
  async function runCommand(getOutput: (database: Database) => Promise<CommandOutput>): Promise<void> {
    const { DATABASE_URL } = parseConfiguration(databaseConfigurationSchema, environment);
    const { database, pool } = await openDatabase(DATABASE_URL, createLogger('error'));
    const output = await getOutput(database).finally(() => pool.end());
    if (typeof output === 'string') terminal.log(output);
    else terminal.table(output);
  }

  const program = new Command('server:admin').description(
    'Manage payments and accounts in the database at DATABASE_URL.',
  );
  program
    .command('list')
    .description('list payments, oldest first')
    .addOption(new Option('--status <status>').choices(paymentStatusSchema.options).default('pending'))
    .action(({ status }: { status: PaymentStatus }) => runCommand((database) => listPayments(database, status)));
  program
    .command('confirm <reference>')
    .description('confirm a payment, and activate or extend its licence')
    .action((reference: string) =>
      runCommand((database) => applyPaymentEvent(database, { reference, status: 'confirmed' })),
    );
  program
    .command('refuse <reference> <reason>')
    .description('refuse a payment; the app shows the reason to the owner')
    .action((reference: string, reason: string) =>
      runCommand((database) => applyPaymentEvent(database, { reference, status: 'refused', reason })),
    );
  program
    .command('set-device-limit <email>')
    .description("change an account's device limit")
    .argument('<limit>', 'the number of devices', parseDeviceLimit)
    .action((email: string, limit: number) => runCommand((database) => setDeviceLimit(database, email, limit)));
  program
    .command('revoke-tokens <email>')
    .description('sign out every device of an account')
    .action((email: string) => runCommand((database) => revokeTokens(database, email)));
  return program;
}

async function listPayments(database: Database, status: PaymentStatus): Promise<CommandOutput> {
  const payments = await database
    .selectFrom('payments')
    .innerJoin('accounts', 'accounts.id', 'payments.accountId')
    .select(['ref as reference', 'email', 'licenseDays', 'createdAt'])
    .where('status', '=', status)
    .orderBy('createdAt')
    .execute();
  return payments.length > 0 ? payments : `No ${status} payments.`;
}

async function applyPaymentEvent(database: Database, input: PaymentEvent): Promise<CommandOutput> {
  const { data: event, error } = paymentEventSchema.safeParse(input);
  if (error) throw new Error(z.prettifyError(error));
  const status = await settlePayment(database, event);
  if (status !== event.status) throw new Error(`A confirmed payment cannot be refused: reference=${event.reference}`);
  return `Payment ${event.reference} is ${status}.`;
}

async function setDeviceLimit(database: Database, email: string, deviceLimit: number): Promise<CommandOutput> {
  const accountId = await getAccountId(database, email);
  await database.updateTable('licenses').set({ deviceLimit }).where('accountId', '=', accountId).execute();
  return `The device limit of ${email} is ${deviceLimit}.`;
}

async function revokeTokens(database: Database, email: string): Promise<CommandOutput> {
  const accountId = await getAccountId(database, email);
  await database.deleteFrom('sessions').where('accountId', '=', accountId).execute();
  return `Every token of ${email} is revoked.`;
}

async function getAccountId(database: Database, email: string): Promise<string> {
  const account = await database
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', email.toLowerCase())
    .executeTakeFirst();
  if (!account) throw new Error(`Account not found: email=${email}`);
  return account.id;
}

function parseDeviceLimit(text: string): number {
  if (!/^[1-9]\d{0,3}$/.test(text)) throw new InvalidArgumentError('Expected an integer from 1 to 9999.');
  return Number(text);
}
