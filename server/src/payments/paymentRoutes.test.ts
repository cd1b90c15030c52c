import { expect, it } from 'vitest';
import { sendWebhook } from '../../dev/createFakePaymentProvider';
import { createPayment, getLicense, setTime, signIn, startTestServer, startTwoServers } from '../../test/testServer';
import { ManualTransferProvider } from './ManualTransferProvider';

async function setUpPayment(options = {}) {
  setTime('2027-01-08T00:00:00Z');
  const server = await startTestServer(options);
  const owner = await signIn(server);
  return { server, owner, ...(await createPayment(owner)) };
}

const paymentProvider = new ManualTransferProvider({
  publicUrl: 'https://shop.example.com',
  instructions: { ar: 'حوّل المبلغ', en: 'Send 100 USD to <Bank & Co>' },
  webhookSecret: 'x'.repeat(32),
});

it('leaves a payment pending until its webhook arrives', async () => {
  const { owner, reference } = await setUpPayment();

  expect(await getLicense(owner)).toMatchObject({ state: 'trial', payment: { reference, status: 'pending' } });
});

it('returns the pending payment again', async () => {
  const { owner, reference } = await setUpPayment();

  expect((await createPayment(owner)).reference).toBe(reference);
});

it('activates the licence when the fake page confirms', async () => {
  const { owner, paymentUrl } = await setUpPayment();

  await fetch(`${paymentUrl}/confirmed`, { method: 'POST' });

  expect(await getLicense(owner)).toMatchObject({ state: 'active', activatedAt: '2027-01-08T00:00:00.000Z' });
});

it('keeps the trial when the fake page refuses', async () => {
  const { owner, paymentUrl } = await setUpPayment();

  await fetch(`${paymentUrl}/refused`, { method: 'POST' });

  expect((await getLicense(owner)).state).toBe('trial');
});

it('reports the reason of a refused payment', async () => {
  const { owner, paymentUrl } = await setUpPayment();

  await fetch(`${paymentUrl}/refused`, { method: 'POST' });

  expect((await getLicense(owner)).payment).toMatchObject({ status: 'refused', refusalReason: 'Insufficient funds' });
});

it('responds with 401 to a webhook signed with another secret', async () => {
  const { server, reference } = await setUpPayment();

  const response = await sendWebhook(server.url, { reference, status: 'confirmed' }, 'another secret');

  expect(response.status).toBe(401);
});

it('does not apply a webhook signed with another secret', async () => {
  const { server, owner, reference } = await setUpPayment();

  await sendWebhook(server.url, { reference, status: 'confirmed' }, 'another secret');

  expect((await getLicense(owner)).state).toBe('trial');
});

it('refuses an unsigned webhook', async () => {
  const { server, reference } = await setUpPayment({ paymentProvider });

  await server.client
    .post('/payments/webhook')
    .send({ reference, status: 'confirmed' })
    .expect(401, { error: 'invalidSignature' });
});

it('responds with 404 to a webhook with an unknown reference', async () => {
  const { url } = await startTestServer();

  expect((await sendWebhook(url, { reference: 'AAAAAAAAAA', status: 'confirmed' })).status).toBe(404);
});

it('applies a webhook once when two instances receive it concurrently', async () => {
  setTime('2027-01-08T00:00:00Z');
  const servers = await startTwoServers();
  const owner = await signIn(servers[0]);
  const { reference } = await createPayment(owner);

  await Promise.all(
    [...servers, ...servers, ...servers].map(({ url }) => sendWebhook(url, { reference, status: 'confirmed' })),
  );

  expect((await getLicense(owner)).expiresAt).toBe('2028-01-08T00:00:00.000Z');
});

it.each([
  { first: 'confirmed', second: 'refused' },
  { first: 'refused', second: 'confirmed' },
])('ends confirmed after $first, then $second', async ({ first, second }) => {
  const { server, owner, reference } = await setUpPayment();

  await sendWebhook(server.url, { reference, status: first, reason: 'No transfer' });
  await sendWebhook(server.url, { reference, status: second, reason: 'No transfer' });

  expect(await getLicense(owner)).toMatchObject({
    state: 'active',
    payment: { status: 'confirmed', refusalReason: null },
  });
});

it('adds an early renewal to the remaining days', async () => {
  const { server, owner, reference } = await setUpPayment({ settings: { LICENSE_DAYS: 10 } });
  await sendWebhook(server.url, { reference, status: 'confirmed' });

  await sendWebhook(server.url, { reference: (await createPayment(owner)).reference, status: 'confirmed' });

  expect((await getLicense(owner)).expiresAt).toBe('2027-01-28T00:00:00.000Z');
});

it("limits the web view to the provider's origin", async () => {
  expect((await setUpPayment({ paymentProvider })).allowedOrigin).toBe('https://shop.example.com');
});

async function loadManualTransferPage() {
  const { server, paymentUrl, reference } = await setUpPayment({ paymentProvider });
  const { text } = await server.client.get(new URL(paymentUrl).pathname).expect('Content-Type', /html/);
  return { html: text, reference };
}

it('escapes the instructions of a manual transfer', async () => {
  expect((await loadManualTransferPage()).html).toContain('Send 100 USD to &lt;Bank &amp; Co&gt;');
});

it('shows the reference of a manual transfer', async () => {
  const { html, reference } = await loadManualTransferPage();

  expect(html).toContain(reference);
});

it('refuses a payment page whose reference is markup', async () => {
  const { client } = await startTestServer({ paymentProvider });

  await client.get('/pay/en/%3Cb%3E').expect(400);
});
