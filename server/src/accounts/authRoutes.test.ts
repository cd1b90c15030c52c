import { describe, expect, it, vi } from 'vitest';
import {
  advanceTime,
  countOutcomes,
  createClient,
  DAY_MS,
  EMAIL,
  getLicense,
  MINUTE_MS,
  requestCode,
  signIn,
  startTestServer,
  startTwoServers,
  submitCode,
} from '../../test/testServer';

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('login codes', () => {
  it('signs in a new owner with a trial licence', async () => {
    const owner = await signIn(await startTestServer());

    expect(await getLicense(owner)).toMatchObject({ state: 'trial', deviceCount: 1, isDeviceRegistered: true });
  });

  it('accepts a code in Arabic digits', async () => {
    const server = await startTestServer();
    const arabicCode = (await requestCode(server)).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

    await submitCode(server, arabicCode).expect(200);
  });

  it('ignores the letter case of an address and the spaces around it', async () => {
    const server = await startTestServer();

    await submitCode(server, await requestCode(server), ' Owner@Example.com ').expect(200);
  });

  it('refuses a code that could not be sent', async () => {
    const sendLoginCode = vi.fn().mockRejectedValue(new Error('refused'));
    const server = await startTestServer({ mailer: { sendLoginCode } });
    await server.client.post('/auth/code').send({ email: EMAIL });
    const [{ code }] = sendLoginCode.mock.lastCall;

    expect((await submitCode(server, code)).body).toEqual({ error: 'codeExpired' });
  });

  it('names the field of an invalid address', async () => {
    const { client } = await startTestServer();

    await client
      .post('/auth/code')
      .send({ email: 'a@example.com, b@example.com' })
      .expect(400, { error: 'invalidRequest', field: 'email' });
  });

  it('rejects a stored code on a server with another AUTH_SECRET', async () => {
    const server = await startTestServer();
    const otherServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      settings: { AUTH_SECRET: 'x'.repeat(32) },
    });

    await submitCode(otherServer, await requestCode(server)).expect(400, { error: 'wrongCode', remainingAttempts: 4 });
  });

  it('refuses a code after ten minutes', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);

    advanceTime(10 * MINUTE_MS);

    await submitCode(server, code).expect(400, { error: 'codeExpired' });
  });

  it('accepts a code once across two instances', async () => {
    const servers = await startTwoServers();
    const code = await requestCode(servers[0]);

    expect(await countOutcomes(servers, 10, (server) => submitCode(server, code))).toEqual({ ok: 1, codeExpired: 9 });
  });

  it('checks exactly five concurrent attempts across two instances', async () => {
    const servers = await startTwoServers();
    const wrongCode = getWrongCode(await requestCode(servers[0]));

    const outcomes = await countOutcomes(servers, 20, (server) => submitCode(server, wrongCode));

    expect(outcomes).toEqual({ wrongCode: 5, tooManyAttempts: 15 });
  });

  it.each([
    { failureCount: 4, status: 200 },
    { failureCount: 5, status: 429 },
  ])('responds to the correct code with $status after $failureCount failures', async ({ failureCount, status }) => {
    const server = await startTestServer();
    const code = await requestCode(server);
    await countOutcomes([server], failureCount, () => submitCode(server, getWrongCode(code)));

    await submitCode(server, code).expect(status);
  });

  it('responds with busy when the mail cannot be sent', async () => {
    const { client } = await startTestServer({ mailer: { sendLoginCode: () => Promise.reject(new Error('refused')) } });

    await client.post('/auth/code').send({ email: EMAIL }).expect(503, { error: 'busy' });
  });
});

describe('rate limits', () => {
  it('does not count a code that could not be sent', async () => {
    const { client } = await startTestServer({
      mailer: { sendLoginCode: vi.fn().mockRejectedValueOnce(new Error('refused')) },
    });
    await client.post('/auth/code').send({ email: EMAIL });

    await client.post('/auth/code').send({ email: EMAIL }).expect(200);
  });

  it('sends one code a minute to an address across two instances', async () => {
    const outcomes = await countOutcomes(await startTwoServers(), 6, ({ client }) =>
      client.post('/auth/code').send({ email: EMAIL }),
    );

    expect(outcomes).toEqual({ ok: 1, rateLimited: 5 });
  });

  it('sends five codes an hour to an address', async () => {
    const server = await startTestServer();
    advanceTime(0);
    for (let count = 0; count < 5; count += 1) {
      await requestCode(server);
      advanceTime(2 * MINUTE_MS);
    }

    await server.client
      .post('/auth/code')
      .send({ email: EMAIL })
      .expect(429, { error: 'rateLimited', retryAfterSeconds: 3000 });
  });

  it.each([
    { source: 'the socket', proxyCount: 0, header: '192.0.2.N', expected: { ok: 30, rateLimited: 2 } },
    {
      source: "the proxy's entry",
      proxyCount: 1,
      header: '192.0.2.N, 198.51.100.1',
      expected: { ok: 30, rateLimited: 2 },
    },
    { source: 'each client behind the proxy', proxyCount: 1, header: '192.0.2.N', expected: { ok: 32 } },
  ])('limits by the IP address of $source', async ({ proxyCount, header, expected }) => {
    const server = await startTestServer({ settings: { TRUSTED_PROXY_COUNT: proxyCount } });

    const outcomes = await countOutcomes([server], 32, ({ client }, index) =>
      client
        .post('/auth/code')
        .set('X-Forwarded-For', header.replace('N', index))
        .send({ email: `${index}@example.com` }),
    );

    expect(outcomes).toEqual(expected);
  });
});

describe('tokens', () => {
  it('refuses a request without a token', async () => {
    const { client } = await startTestServer();

    await client.get('/license').expect(401, { error: 'unauthorized' });
  });

  it('refuses a token signed with another secret', async () => {
    const server = await startTestServer();
    const { token } = await signIn(
      await startTestServer({ databaseUrl: server.databaseUrl, settings: { AUTH_SECRET: 'x'.repeat(32) } }),
    );

    await createClient(server, token).get('/license').expect(401);
  });

  it('refuses a token after 90 days', async () => {
    const owner = await signIn(await startTestServer());

    advanceTime(90 * DAY_MS);

    await owner.client.get('/license').expect(401);
  });

  it('gives a refreshed token a later expiry', async () => {
    const server = await startTestServer();
    const owner = await signIn(server);
    advanceTime(60 * DAY_MS);

    const { body } = await owner.client.post('/auth/refresh');
    advanceTime(60 * DAY_MS);

    await createClient(server, body.token).get('/license').expect(200);
  });

  it('revokes a token on every instance at sign-out', async () => {
    const [firstServer, secondServer] = await startTwoServers();
    const owner = await signIn(firstServer);

    await owner.client.post('/auth/sign-out').expect(200);

    await createClient(secondServer, owner.token).get('/license').expect(401);
  });
});
