import { expect, it } from 'vitest';
import {
  advanceTime,
  countOutcomes,
  createClient,
  createDevice,
  DAY_MS,
  getLicense,
  MINUTE_MS,
  signIn,
  signInAndActivate,
  startTestServer,
  startTwoServers,
} from '../../test/testServer';

async function pairDevice(server, owner, device = createDevice()) {
  const { body } = await owner.client.post('/devices').send(device).expect(200);
  return { ...device, client: createClient(server, body.token) };
}

async function setUpPairedDevice() {
  const server = await startTestServer();
  const owner = await signInAndActivate(server);
  return { server, owner, device: await pairDevice(server, owner) };
}

async function setUpNewPhoneAtLimit() {
  const server = await startTestServer({ settings: { DEVICE_LIMIT: 1 } });
  const lostPhone = await signInAndActivate(server);
  advanceTime(2 * MINUTE_MS);
  return { lostPhone, newPhone: await signIn(server) };
}

it('shows a paired device the licence without the payment', async () => {
  const { device } = await setUpPairedDevice();

  expect(await getLicense(device)).toMatchObject({ state: 'active', deviceCount: 2, payment: null });
});

it("counts a paired device's AI calls for the account", async () => {
  const { owner, device } = await setUpPairedDevice();

  await device.client.post('/assist').send({ question: 'كيف أبدأ؟' }).expect(200);

  expect((await getLicense(owner)).usage.chats.used).toBe(1);
});

it.each([
  { method: 'get', path: '/devices' },
  { method: 'post', path: '/devices' },
  { method: 'post', path: '/devices/remove' },
  { method: 'post', path: '/payments' },
])('refuses $method $path with a device token', async ({ method, path }) => {
  const { device } = await setUpPairedDevice();

  await device.client[method](path).send(createDevice()).expect(403, { error: 'ownerRequired' });
});

it('enforces the device limit exactly across two instances', async () => {
  const servers = await startTwoServers({ settings: { DEVICE_LIMIT: 3 } });
  const { token } = await signIn(servers[0]);

  const outcomes = await countOutcomes(servers, 10, (server) =>
    createClient(server, token).post('/devices').send(createDevice()),
  );

  expect(outcomes).toEqual({ ok: 2, deviceLimitReached: 8 });
});

it('renames a device that registers again instead of adding it', async () => {
  const { server, owner, device } = await setUpPairedDevice();

  await pairDevice(server, owner, { deviceId: device.deviceId, deviceName: 'المخزن' });

  const { body } = await owner.client.get('/devices');
  expect(body.devices).toMatchObject([{ deviceName: 'Counter' }, { deviceName: 'المخزن' }]);
});

it('revokes the previous token of a device that registers again', async () => {
  const { server, owner, device } = await setUpPairedDevice();

  await pairDevice(server, owner, { deviceId: device.deviceId, deviceName: 'Counter' });

  await device.client.get('/license').expect(401);
});

it('revokes the token of a removed device', async () => {
  const { owner, device } = await setUpPairedDevice();

  await owner.client.post('/devices/remove').send({ deviceId: device.deviceId });

  await device.client.get('/license').expect(401);
});

it("does not remove another account's device", async () => {
  const { server, device } = await setUpPairedDevice();
  const otherOwner = await signIn(server, 'other@example.com');

  await otherOwner.client.post('/devices/remove').send({ deviceId: device.deviceId });

  expect(await getLicense(device)).toMatchObject({ deviceCount: 2, isDeviceRegistered: true });
});

it('refuses AI to an owner who signed in beyond the device limit', async () => {
  const { newPhone } = await setUpNewPhoneAtLimit();

  await newPhone.client
    .post('/assist')
    .send({ question: 'كيف أبدأ؟' })
    .expect(403, { error: 'deviceLimitReached', limit: 1 });
});

it('lets an owner replace a lost phone at the device limit', async () => {
  const { lostPhone, newPhone } = await setUpNewPhoneAtLimit();

  await newPhone.client.post('/devices/remove').send({ deviceId: lostPhone.deviceId });
  await newPhone.client.post('/devices').send({ deviceId: newPhone.deviceId, deviceName: 'New phone' });

  expect(await getLicense(newPhone)).toMatchObject({ deviceCount: 1, isDeviceRegistered: true });
});

it('reports a licence as expired after LICENSE_DAYS', async () => {
  const owner = await signInAndActivate(await startTestServer({ settings: { LICENSE_DAYS: 30 } }));

  advanceTime(30 * DAY_MS);

  expect((await getLicense(owner)).state).toBe('expired');
});
