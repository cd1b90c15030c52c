import { describe, expect, it, vi } from 'vitest';
import { addUser } from '../../../test/fixtures';
import { createSyncedShop, editRecord } from '../../../test/syncedShop';
import {
  joinTestDevice,
  listDocumentNumbers,
  loopbackNetwork,
  pairNewDevice,
  startTestHost,
  syncDevices,
} from '../../../test/syncFixtures';
import { createTestCorePlatform, createTestSession, openTestShop } from '../../../test/testShop';
import { getSessionState } from '../../services/startup';
import { revokeDevice } from '../../services/sync';
import { UNAUTHENTICATED_LIMITS } from '../protocol';
import { createCipher } from '../transport/cipher';
import { openConnection } from '../transport/openConnection';
import { SecureChannel } from '../transport/SecureChannel';
import { startKeyExchange } from './keyExchange';
import { formatPairingCode, parsePairingCode } from './pairingCode';
import { joinShop, pairWithHost } from './pairWithHost';

async function createHost() {
  return startTestHost(await createTestSession());
}

async function joinWith(input) {
  return joinShop(await openTestShop(createTestCorePlatform()), loopbackNetwork, input);
}

async function pairAndSync(session, host, deviceCode = '') {
  await pairWithHost(session, loopbackNetwork, { pairingCode: await host.createCode(), deviceCode });
  await syncDevices(session);
}

describe('the pairing code', () => {
  const content = { address: { host: '127.0.0.1', port: 47800 }, secret: Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9, 10) };
  const code = formatPairingCode(content);

  it('has seven groups of four characters', () => {
    expect(code).toMatch(/^FW00(-[0-9A-Z]{4}){6}$/);
  });

  it.each([
    ['in lower case with spaces', code.toLowerCase().replaceAll('-', ' ')],
    ['with the letter O for zero', code.replaceAll('0', 'O')],
    ['with Arabic digits', code.replaceAll('0', '٠')],
  ])('can be typed %s', (_, text) => {
    expect(parsePairingCode(text)).toEqual(content);
  });

  it.each(['', '6281234567895', code.slice(0, -1), code.replace('FW', 'FX')])('is refused as %j', (text) => {
    expect(() => parsePairingCode(text)).toThrow('invalidPairingCode');
  });

  it('works once', async () => {
    const pairingCode = await (await createHost()).createCode();
    await joinWith({ pairingCode });

    await expect(joinWith({ pairingCode })).rejects.toMatchObject({ code: 'pairingCodeExpired' });
  });

  it('expires after five minutes', async () => {
    const host = await createHost();
    const pairingCode = await host.createCode();
    host.platform.clock.advanceBy(5 * 60_000);

    await expect(joinWith({ pairingCode })).rejects.toMatchObject({ code: 'pairingCodeExpired' });
  });

  it('is replaced by the next one', async () => {
    const host = await createHost();
    const pairingCode = await host.createCode();
    await host.createCode();

    await expect(joinWith({ pairingCode })).rejects.toMatchObject({ code: 'pairingCodeExpired' });
  });
});

describe('the confirmation digits', () => {
  async function pairAndReadDigits(host) {
    const digits = { host: '', device: '' };
    const pairingCode = await host.createCode({
      confirmDevice: async ({ confirmationDigits }) => Boolean((digits.host = confirmationDigits)),
    });
    await joinWith({ pairingCode, onConfirmationDigits: (shown) => (digits.device = shown) });
    return digits;
  }

  it('are the same six on both devices', async () => {
    const digits = await pairAndReadDigits(await createHost());

    expect(digits.host).toMatch(/^\d{6}$/);
    expect(digits.device).toBe(digits.host);
  });

  it('differ between two devices that have the same pairing code', async () => {
    const secret = new Uint8Array(10);
    const [host, first, second] = await Promise.all([1, 2, 3].map(() => startKeyExchange(crypto, secret)));

    const firstKeys = await first.deriveSharedKeys(host.publicKey);
    const secondKeys = await second.deriveSharedKeys(host.publicKey);

    expect(secondKeys.confirmationDigits).not.toBe(firstKeys.confirmationDigits);
  });

  it('are not shown for a key other than the one that the device committed to', async () => {
    const confirmDevice = vi.fn();
    const { address, secret } = parsePairingCode(await (await createHost()).createCode({ confirmDevice }));
    const cipher = await createCipher(crypto, { secret, purpose: 'pairing' });
    const channel = new SecureChannel(await openConnection(loopbackNetwork, address), cipher);
    const identity = { deviceId: crypto.randomUUID(), businessId: null, isJoining: true, deviceCode: null };
    await channel.sendRequest('/v1/pair', { ...identity, commitment: '00' }, UNAUTHENTICATED_LIMITS);
    const { publicKey } = await startKeyExchange(crypto, secret);

    await expect(channel.sendRequest('/v1/confirm', { publicKey }, UNAUTHENTICATED_LIMITS)).rejects.toMatchObject({
      status: 400,
    });
    expect(confirmDevice).not.toHaveBeenCalled();
  });
});

describe('a new device', () => {
  it('gets an unused device code', async () => {
    const { device } = await getSessionState(await joinTestDevice(await createHost()));

    expect(device.code).toBe('A');
  });

  it('gets its own cash register', async () => {
    const { device, moneyAccounts } = await getSessionState(await joinTestDevice(await createHost()));

    expect(moneyAccounts.find(({ id }) => id === device.cashRegisterId)).toMatchObject({ name: 'A' });
  });

  it('is refused when the owner declines it', async () => {
    const pairingCode = await (await createHost()).createCode({ confirmDevice: async () => false });

    await expect(joinWith({ pairingCode })).rejects.toMatchObject({ code: 'pairingDeclined' });
  });

  it('is not paired when it disconnects before the owner answers', async () => {
    const abortController = new AbortController();
    const onFinish = vi.fn();
    const confirmDevice = () => new Promise(() => abortController.abort());
    const pairingCode = await (await createHost()).createCode({ confirmDevice, onFinish });

    await expect(joinWith({ pairingCode, signal: abortController.signal })).rejects.toThrow();

    await expect.poll(() => onFinish.mock.calls).toEqual([[null]]);
  });

  it('is refused a device code that is taken', async () => {
    const pairingCode = await (await createHost()).createCode();

    await expect(joinWith({ pairingCode, deviceCode: 'm' })).rejects.toMatchObject({
      code: 'pairingDeviceCodeTaken',
      field: 'deviceCode',
    });
  });

  it('can reuse the pairing code after its device code was refused', async () => {
    const pairingCode = await (await createHost()).createCode();
    await expect(joinWith({ pairingCode, deviceCode: 'm' })).rejects.toThrow('pairingDeviceCodeTaken');

    await expect(joinWith({ pairingCode, deviceCode: 'K' })).resolves.toBeUndefined();
  });

  it("cannot take the code that numbers another device's old invoices", async () => {
    const { host } = await createSyncedShop();
    await editRecord(host, { kind: 'device', id: host.deviceId }, { code: 'N' });

    await expect(joinWith({ pairingCode: await host.createCode(), deviceCode: 'M' })).rejects.toMatchObject({
      code: 'pairingDeviceCodeTaken',
    });
  });

  it('gets a new code after a reinstallation that kept its device ID', async () => {
    const { host, client } = await createSyncedShop();
    const platform = createTestCorePlatform();
    await platform.secureStorage.setItem('deviceId', client.deviceId);

    expect((await getSessionState(await joinTestDevice(host, platform))).device.code).toBe('B');
  });

  it('cannot continue its initial sync with another business', async () => {
    const device = await pairNewDevice(await createHost());
    const pairingCode = await (await createHost()).createCode();

    await expect(joinShop(device, loopbackNetwork, { pairingCode })).rejects.toMatchObject({
      code: 'pairingOtherBusiness',
    });
  });
});

describe('a device that has a shop', () => {
  it('is refused by the host of another business', async () => {
    await expect(pairAndSync(await createTestSession(), await createHost())).rejects.toMatchObject({
      code: 'pairingOtherBusiness',
    });
  });

  it('is paired by the owner only', async () => {
    const { host, client } = await createSyncedShop();

    await expect(pairAndSync(await addUser(client, 'manager'), host)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('delivers its unsent sales when it is paired again after a revocation', async () => {
    const { host, client, sellItem } = await createSyncedShop();
    await sellItem(client);
    await revokeDevice(host, { deviceId: client.deviceId });

    await pairAndSync(client, host);

    expect(await listDocumentNumbers(host)).toEqual(['A-S-1', 'M-O-1']);
  });

  it('syncs with a host that it had once revoked', async () => {
    const { host, client, sellItem } = await createSyncedShop();
    await sellItem(client);
    await revokeDevice(host, { deviceId: client.deviceId });
    await host.server.stop();

    await pairAndSync(host, await startTestHost(client));

    expect(await listDocumentNumbers(host)).toEqual(['A-S-1', 'M-O-1']);
  });

  it('keeps its unsent sales when the host moves to a device that has no record of it', async () => {
    const { host, client, sellItem } = await createSyncedShop();
    const lateDevice = await joinTestDevice(host);
    await sellItem(lateDevice);
    await sellItem(client);

    await pairAndSync(lateDevice, await startTestHost(client));

    expect(await listDocumentNumbers(client)).toEqual(['A-S-1', 'B-S-1', 'M-O-1']);
    expect(await listDocumentNumbers(lateDevice)).toEqual(['A-S-1', 'B-S-1', 'M-O-1']);
  });

  /** The new host has no record of `lateDevice`, and has assigned its code B to another device. */
  async function createCodeCollision() {
    const { host, client, sellItem } = await createSyncedShop();
    const lateDevice = await joinTestDevice(host);
    const newHost = await startTestHost(client);
    await joinWith({ pairingCode: await newHost.createCode(), deviceCode: 'B' });
    return { lateDevice, newHost, sellItem };
  }

  it('is refused when the new host has assigned its code to another device', async () => {
    const { lateDevice, newHost } = await createCodeCollision();

    await expect(pairAndSync(lateDevice, newHost)).rejects.toMatchObject({ code: 'pairingDeviceCodeTaken' });
  });

  it('numbers its sales with the new code that it pairs with', async () => {
    const { lateDevice, newHost, sellItem } = await createCodeCollision();

    await pairAndSync(lateDevice, newHost, 'K');

    expect(await sellItem(lateDevice)).toMatchObject({ number: 'K-S-1' });
  });
});

describe('an empty host', () => {
  async function createEmptyHost() {
    return startTestHost(await openTestShop(createTestCorePlatform()));
  }

  it('serves the business of its first device to new devices', async () => {
    const host = await createEmptyHost();
    const owner = await createTestSession();

    await pairAndSync(owner, host);

    const { settings } = await getSessionState(await joinTestDevice({ ...host, userId: owner.userId }));
    expect(settings.businessName).toBe('Al Noor');
  });

  it('refuses a second business even before the first has sent its data', async () => {
    const host = await createEmptyHost();
    await pairWithHost(await createTestSession(), loopbackNetwork, { pairingCode: await host.createCode() });

    await expect(pairAndSync(await createTestSession(), host)).rejects.toMatchObject({ code: 'pairingOtherBusiness' });
  });

  it('refuses a new device', async () => {
    const pairingCode = await (await createEmptyHost()).createCode();

    await expect(joinWith({ pairingCode })).rejects.toMatchObject({ code: 'hostHasNoShop' });
  });
});
