import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { startSmtpServer } from '../test/smtpServer';
import { createDatabaseUrl } from '../test/testServer';
import { parseConfiguration, serverConfigurationSchema } from './configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/shop',
  AUTH_SECRET: 'a'.repeat(32),
  PUBLIC_URL: 'https://shop.example.com',
  PORT: '0',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'login@example.com',
  PAYMENT_INSTRUCTIONS_AR: 'حوّل المبلغ',
  PAYMENT_INSTRUCTIONS_EN: 'Transfer the amount',
  PAYMENT_WEBHOOK_SECRET: 'b'.repeat(32),
};

it.each([
  { name: 'DATABASE_URL', value: '' },
  { name: 'AUTH_SECRET', value: 'short' },
  { name: 'PUBLIC_URL', value: 'http://shop.example.com' },
  { name: 'DEVICE_LIMIT', value: 'five' },
  { name: 'MODEL_NAME', value: 'model-without-url' },
])('refuses the configuration $name=$value', ({ name, value }) => {
  expect(() => parseConfiguration(serverConfigurationSchema, { ...ENVIRONMENT, [name]: value })).toThrow(name);
});

/** Starts the server, and sends it SIGTERM while a request waits for the SMTP server. */
async function terminateDuringRequest() {
  const { smtpUrl } = await startSmtpServer({
    onConnect(_session, accept) {
      child.kill('SIGTERM');
      once(logReader, 'line').then(() => accept());
    },
  });
  const child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: import.meta.dirname,
    env: { ...ENVIRONMENT, DATABASE_URL: await createDatabaseUrl(), SMTP_URL: smtpUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const exit = once(child, 'exit');
  const logReader = createInterface(child.stdout);
  const [startLine] = await once(logReader, 'line');

  const response = await supertest(`http://127.0.0.1:${JSON.parse(startLine).port}`)
    .post('/auth/code')
    .send({ email: 'owner@example.com' });
  return { response, exit };
}

it('finishes a request in progress after SIGTERM', async () => {
  const { response } = await terminateDuringRequest();

  expect(response.status).toBe(200);
});

it('exits with status 0 after SIGTERM', async () => {
  const { exit } = await terminateDuringRequest();

  expect(await exit).toEqual([0, null]);
});
