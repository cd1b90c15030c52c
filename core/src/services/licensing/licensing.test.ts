import { ApiError } from '@retail/common/api';
import { describe, expect, it, vi } from 'vitest';
import { registerCleanup } from '../../../test/cleanup';
import {
  activateTestShop,
  ACTIVE_LICENSE,
  createFakeServer,
  markRevoked,
  signInToFakeServer,
} from '../../../test/licenseFixtures';
import { addDevice, copyMissingData, readCollection } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { askAssistant } from '../assistant';
import { openShop } from '../startup';
import { getAccountOverview, getLicenseStatus, refreshAccount, refreshAccountIfDue, requestLoginCode } from '.';

const CODE_REQUEST = { email: 'owner@example.com', language: 'ar' } as const;

it('activates a paired device through synced data', async () => {
  const session = await createTestSession();
  await activateTestShop(session);

  expect(await getLicenseStatus(await addDevice(session))).toMatchObject({ state: 'active' });
});

it('activates a second business on the same phone', async () => {
  const session = await createTestSession();
  const secondShop = await openShop(session.platform, 'second.db');
  registerCleanup(() => secondShop.database.close());
  await copyMissingData(session, secondShop);

  await activateTestShop(session);

  expect(await getLicenseStatus({ ...secondShop, userId: session.userId })).toMatchObject({ state: 'active' });
});

it('stays active when a paired device verified the licence with its clock a year ahead', async () => {
  const session = await createTestSession();
  await activateTestShop(session);
  const device = await addDevice(session);
  await activateTestShop(device, { verifiedAt: Date.parse('2028-04-15') });

  await copyMissingData(device, session);

  expect(await getLicenseStatus(session)).toMatchObject({ state: 'active' });
});

it("keeps the owner's token out of synced data", async () => {
  const session = await createTestSession();

  await signInToFakeServer(session);

  expect(JSON.stringify(await readCollection(session, 'master_data'))).not.toContain('test-token');
});

describe('requests', () => {
  it.each([
    ['no server is configured', { ...createFakeServer(), serverUrl: null }],
    [
      'the connection fails',
      createFakeServer({ requestLoginCode: () => Promise.reject(new Error('Connection reset')) }),
    ],
    ['the reply has another format', createFakeServer({ requestLoginCode: () => '<html>Hotel Wi-Fi</html>' })],
  ])('reports an unavailable server when %s', async (_condition, server) => {
    const request = requestLoginCode(await createTestSession(), CODE_REQUEST, { server });

    await expect(request).rejects.toMatchObject({ code: 'serverUnavailable' });
  });

  it('refuses an invalid email address at its field', async () => {
    const request = requestLoginCode(
      await createTestSession(),
      { ...CODE_REQUEST, email: 'owner@' },
      { server: createFakeServer() },
    );

    await expect(request).rejects.toMatchObject({ issues: [{ field: 'email', code: 'invalidEmail' }] });
  });

  it('refuses the assistant during the trial', async () => {
    const request = askAssistant(await createTestSession(), { question: 'How?' }, { server: createFakeServer() });

    await expect(request).rejects.toMatchObject({ code: 'activationRequired' });
  });
});

describe('refreshAccountIfDue', () => {
  it('sends nothing within a day of the last refresh', async () => {
    const session = await createTestSession();
    const server = await signInToFakeServer(session);
    session.platform.clock.setLocalTime('2027-04-16T08:59');

    await refreshAccountIfDue(session, undefined, { server });

    expect(server.requests).toEqual([]);
  });

  it('restores a licence whose grace period has ended', async () => {
    const session = await createTestSession();
    const server = await signInToFakeServer(session);
    session.platform.clock.setLocalTime('2027-06-01T09:00');

    await refreshAccountIfDue(session, undefined, { server });

    expect(await getLicenseStatus(session)).toMatchObject({ state: 'active', remainingOfflineDays: 30 });
  });

  it('polls a pending payment', async () => {
    const session = await createTestSession();
    const payment = { reference: 'K7', status: 'pending', refusalReason: null };
    await signInToFakeServer(session, { getLicense: () => ({ ...ACTIVE_LICENSE, state: 'trial', payment }) });

    await refreshAccountIfDue(session, undefined, { server: createFakeServer() });

    expect(await getLicenseStatus(session)).toMatchObject({ state: 'active' });
  });

  it('keeps the token of a sign-in that happens during the refresh', async () => {
    const session = await createTestSession();
    const expiresAt = '2030-01-01T00:00:00.000Z';
    const server = await signInToFakeServer(session, {
      async refreshToken() {
        await signInToFakeServer(session, { signIn: () => ({ token: 'new-account', expiresAt }) });
        return { token: 'old-account', expiresAt };
      },
    });
    session.platform.clock.setLocalTime('2027-04-25T09:00');

    await refreshAccountIfDue(session, undefined, { server });

    expect(server.requests.at(-1).headers.Authorization).toBe('Bearer new-account');
  });

  it('removes an unpaired phone on which the owner had signed in', async () => {
    const session = await createTestSession();
    const { deviceId } = await addDevice(session);
    await markRevoked(session, deviceId);
    const removeDevice = vi.fn(() => ({}));
    const devices = [{ deviceId, deviceName: 'B', registeredAt: '2027-01-01T00:00:00.000Z' }];

    await signInToFakeServer(session, { listDevices: () => ({ devices }), removeDevice });

    expect(removeDevice).toHaveBeenCalledWith(expect.objectContaining({ body: JSON.stringify({ deviceId }) }));
  });

  it('leaves an unpaired phone in the account once the owner has signed in on it again', async () => {
    const session = await createTestSession();
    const { deviceId } = await addDevice(session);
    await markRevoked(session, deviceId);
    const removeDevice = vi.fn(() => ({}));
    const devices = [{ deviceId, deviceName: 'B', registeredAt: '2027-01-01T00:00:00.000Z' }];
    const server = await signInToFakeServer(session, { listDevices: () => ({ devices }), removeDevice });
    session.platform.clock.setLocalTime('2027-04-25T09:00');

    await refreshAccountIfDue(session, undefined, { server });

    expect(removeDevice).toHaveBeenCalledTimes(1);
  });

  it('keeps the cached licence when the server is unreachable', async () => {
    const session = await createTestSession();
    const server = await signInToFakeServer(session, { refreshToken: () => Promise.reject(new Error('Timeout')) });
    session.platform.clock.setLocalTime('2027-04-25T09:00');

    await refreshAccountIfDue(session, undefined, { server });

    expect(await getLicenseStatus(session)).toMatchObject({ state: 'active', remainingOfflineDays: 20 });
  });
});

it('signs the owner out when the server refuses the token', async () => {
  const session = await createTestSession();
  await signInToFakeServer(session);
  const server = createFakeServer({ getLicense: () => Promise.reject(new ApiError('unauthorized')) });

  await expect(refreshAccount(session, undefined, { server })).rejects.toMatchObject({ code: 'ownerSignInRequired' });

  expect(await getAccountOverview(session)).toBeNull();
});
