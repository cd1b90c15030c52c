import { expect, it, onTestFinished, vi } from 'vitest';
import { sendWebhook } from '../../../../server/dev/createFakePaymentProvider';
import { startDevServer } from '../../../../server/dev/startDevServer';
import { createTestSchema } from '../../../../server/test/testDatabase';
import { registerCleanup } from '../../../test/cleanup';
import { markRevoked } from '../../../test/licenseFixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { askAssistant } from '../assistant';
import { checkDeviceDate } from '../deviceDate';
import {
  addAccountDevice,
  getAccountOverview,
  getLicenseStatus,
  refreshAccount,
  refreshAccountIfDue,
  removeAccountDevice,
  requestLoginCode,
  signIn,
  signOut,
  startPayment,
} from '.';

const email = 'owner@example.com';
const QUESTION = { question: 'نسيت الرمز السري' };

const httpClient = {
  async sendRequest({ url, method, headers, body }) {
    const response = await fetch(url, { method, headers, body });
    return { status: response.status, body: await response.text() };
  },
};

/** A new shop whose owner has requested a code from the real server, which allows two devices. */
async function requestCode() {
  const { databaseUrl, dropSchema } = await createTestSchema();
  registerCleanup(dropSchema);
  const codes: string[] = [];
  const mailer = { sendLoginCode: async ({ code }) => void codes.push(code) };
  const devServer = await startDevServer({ port: 0, databaseUrl, mailer, settings: { DEVICE_LIMIT: 2 } });
  registerCleanup(devServer.close);

  const owner = await createTestSession();
  owner.platform.clock.advanceBy(Date.now() - owner.platform.clock.now());
  const call = { server: { serverUrl: devServer.url, httpClient } };
  await requestLoginCode(owner, { email, language: 'ar' }, call);
  return { owner, call, code: codes[0] };
}

async function createPaidShop() {
  const { owner, call, code } = await requestCode();
  await signIn(owner, { email, code }, call);
  const { reference } = await startPayment(owner, { language: 'ar' }, call);
  await sendWebhook(call.server.serverUrl, { reference, status: 'confirmed' });
  await refreshAccount(owner, undefined, call);

  async function pairDevice(deviceCode: string) {
    const device = await addDevice(owner, deviceCode);
    device.platform.clock = owner.platform.clock;
    await refreshAccountIfDue(owner, undefined, call);
    await copyMissingData(owner, device);
    return device;
  }
  return { owner, call, pairDevice };
}

async function listRegisteredCodes(owner) {
  return (await getAccountOverview(owner)).state.devices.map(({ deviceName }) => deviceName);
}

it('reports the remaining attempts at the code field', async () => {
  const { owner, call, code } = await requestCode();
  const wrongCode = code.replace(/^\d/, (digit) => String((Number(digit) + 1) % 10));

  await expect(signIn(owner, { email, code: wrongCode }, call)).rejects.toMatchObject({
    code: 'wrongLoginCode',
    field: 'code',
    parameters: { remainingAttempts: 4 },
  });
});

it('lets a paired device use AI without signing in', async () => {
  const { call, pairDevice } = await createPaidShop();

  const response = await askAssistant(await pairDevice('B'), QUESTION, call);

  expect(response.answer).toContain('الرمز');
});

it('lets a paired device renew the grace period with its own token', async () => {
  const { call, pairDevice } = await createPaidShop();
  const device = await pairDevice('B');
  device.platform.clock.advanceBy(40 * 24 * 3_600_000);
  vi.setSystemTime(device.platform.clock.now());
  onTestFinished(() => void vi.useRealTimers());

  await refreshAccountIfDue(device, undefined, call);

  expect(await getLicenseStatus(device)).toMatchObject({ state: 'active', remainingOfflineDays: 30 });
});

it("stops a phone whose date differs from the server's", async () => {
  const { owner, call } = await createPaidShop();
  owner.platform.clock.advanceBy(2 * 24 * 3_600_000);

  await refreshAccountIfDue(owner, undefined, call);

  expect(await checkDeviceDate(owner)).toMatchObject({ reference: { source: 'server' } });
});

it('refuses a device beyond the limit', async () => {
  const { owner, call, pairDevice } = await createPaidShop();
  await pairDevice('B');
  const { deviceId } = await pairDevice('C');

  await expect(addAccountDevice(owner, deviceId, call)).rejects.toMatchObject({
    code: 'deviceLimitReached',
    parameters: { limit: 2 },
  });
});

it('registers a waiting device in place of one that the owner removes', async () => {
  const { owner, call, pairDevice } = await createPaidShop();
  const { deviceId } = await pairDevice('B');
  await pairDevice('C');

  await removeAccountDevice(owner, deviceId, call);

  expect(await listRegisteredCodes(owner)).toEqual(['M', 'C']);
});

it('revokes the token of an unpaired device', async () => {
  const { owner, call, pairDevice } = await createPaidShop();
  const device = await pairDevice('B');
  await markRevoked(owner, device.deviceId);

  await refreshAccountIfDue(owner, undefined, call);

  await expect(askAssistant(device, QUESTION, call)).rejects.toMatchObject({ code: 'ownerSignInRequired' });
});

it('refuses the assistant after the owner signs out', async () => {
  const { owner, call } = await createPaidShop();

  await signOut(owner, undefined, call);

  await expect(askAssistant(owner, QUESTION, call)).rejects.toMatchObject({ code: 'ownerSignInRequired' });
});
