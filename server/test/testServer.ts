import { countBy, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { sendWebhook } from '../dev/createFakePaymentProvider';
import { startDevServer, type DevServerOptions } from '../dev/startDevServer';
import { connectPool } from '../src/database/openDatabase';
import { createLogger } from '../src/logger';
import { createTestSchema } from './testDatabase';

export const EMAIL = 'owner@example.com';
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export async function createDatabaseUrl() {
  const { databaseUrl, dropSchema } = await createTestSchema();
  onTestFinished(dropSchema);
  return databaseUrl;
}

/** Pass another server's `databaseUrl` to start a second instance on its database. */
export async function startTestServer(options: DevServerOptions = {}) {
  const databaseUrl = options.databaseUrl ?? (await createDatabaseUrl());
  const sentMessages = [];
  const logLines = [];
  const { url, close } = await startDevServer({
    port: 0,
    databaseUrl,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer: { sendLoginCode: async (message) => void sentMessages.push(message) },
    ...options,
  });
  onTestFinished(close);
  return { url, databaseUrl, sentMessages, logLines, client: supertest(url) };
}

export async function startTwoServers(options: DevServerOptions = {}) {
  const databaseUrl = await createDatabaseUrl();
  return Promise.all([startTestServer({ ...options, databaseUrl }), startTestServer({ ...options, databaseUrl })]);
}

export async function queryDatabase({ databaseUrl }, statement) {
  const pool = await connectPool(databaseUrl);
  const { rows } = await pool.query(statement).finally(() => pool.end());
  return rows;
}

export function createClient(server, token) {
  return supertest.agent(server.url).auth(token, { type: 'bearer' });
}

export function createDevice() {
  return { deviceId: randomUUID(), deviceName: 'Counter' };
}

export async function requestCode(server, email = EMAIL) {
  await server.client.post('/auth/code').send({ email }).expect(200);
  return server.sentMessages.at(-1).code;
}

export function submitCode(server, code, email = EMAIL, device = createDevice()) {
  return server.client.post('/auth/sign-in').send({ email, code, ...device });
}

export async function signIn(server, email = EMAIL) {
  const device = createDevice();
  const { body } = await submitCode(server, await requestCode(server, email), email, device).expect(200);
  return { ...device, token: body.token, client: createClient(server, body.token) };
}

export async function createPayment(owner) {
  return (await owner.client.post('/payments').send({ language: 'en' }).expect(200)).body;
}

export async function signInAndActivate(server) {
  const owner = await signIn(server);
  const { reference } = await createPayment(owner);
  await sendWebhook(server.url, { reference, status: 'confirmed' });
  return owner;
}

export async function getLicense({ client }) {
  return (await client.get('/license').expect(200)).body;
}

/** Sends `requestCount` requests at once, alternating between `servers`. Counts the responses by error code. */
export async function countOutcomes(servers, requestCount, sendRequest) {
  const responses = await Promise.all(
    range(requestCount).map((index) => sendRequest(servers[index % servers.length], index)),
  );
  return countBy(responses, ({ body }) => body.error ?? 'ok');
}

export function setTime(instant) {
  vi.setSystemTime(instant);
  onTestFinished(() => void vi.useRealTimers());
}

export function advanceTime(durationMs) {
  setTime(Date.now() + durationMs);
}
