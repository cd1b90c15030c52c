import { expect, it, onTestFinished, vi } from 'vitest';
import { DEV_DATABASE_URL } from '../dev/databaseUrl';
import { tryStartDevServer } from '../dev/startDevServer';
import { EMAIL, queryDatabase, signInAndActivate, startTestServer } from '../test/testServer';

it('reports its health', async () => {
  const { client } = await startTestServer();

  await client.get('/health').expect(200, { status: 'ok' });
});

it('responds to an unknown path with JSON', async () => {
  const { client } = await startTestServer();

  await client.get('/unknown').expect(404, { error: 'notFound' });
});

it('refuses malformed JSON', async () => {
  const { client } = await startTestServer();

  await client.post('/auth/code').type('json').send('{"email":').expect(400, { error: 'invalidRequest' });
});

it('hides the details of a database failure', async () => {
  const server = await startTestServer();
  await queryDatabase(server, 'DROP TABLE login_codes');

  await server.client.post('/auth/code').send({ email: EMAIL }).expect(500, { error: 'internal' });
});

async function sendFailingQuestion() {
  const assistant = { answerQuestion: ({ question }) => Promise.reject(new TypeError(question)) };
  const server = await startTestServer({ assistant });
  const owner = await signInAndActivate(server);
  await owner.client.post('/assist?confidential').send({ question: 'confidential\n    at confidential' });
  return { logLines: server.logLines, token: owner.token };
}

it('logs the route, status and error type of a failed request', async () => {
  const { logLines } = await sendFailingQuestion();

  expect(JSON.parse(logLines.at(-1))).toMatchObject({ route: '/assist', status: 503, error: { type: 'TypeError' } });
});

it('logs no e-mail address, token or question', async () => {
  const { logLines, token } = await sendFailingQuestion();

  expect(logLines.join()).not.toMatch(new RegExp(`confidential|${EMAIL}|${token}`));
});

it.each([
  { origin: 'http://127.0.0.1:5173', expected: 'http://127.0.0.1:5173' },
  { origin: 'https://example.com', expected: undefined },
])('responds to a preflight from $origin with $expected in development', async ({ origin, expected }) => {
  const { client } = await startTestServer();

  const { headers } = await client.options('/scan').set('Origin', origin);

  expect(headers['access-control-allow-origin']).toBe(expected);
});

it('prints one line in development when it cannot connect to PostgreSQL', async () => {
  const printError = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => printError.mockRestore());

  await tryStartDevServer({ port: 0, databaseUrl: new URL('/missing_database', DEV_DATABASE_URL).href });

  expect(printError.mock.calls).toEqual([
    [expect.stringMatching(/^Activation and AI are off\. Cannot connect to PostgreSQL.*$/)],
  ]);
});
