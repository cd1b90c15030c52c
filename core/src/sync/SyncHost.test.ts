import { readdirSync } from 'node:fs';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createSyncedShop } from '../../test/syncedShop';
import {
  getRequestPath,
  interceptTraffic,
  joinTestDevice,
  listDocumentNumbers,
  loopbackNetwork,
  recordTraffic,
  syncDevices,
} from '../../test/syncFixtures';
import { createTestCorePlatform, openTestShop } from '../../test/testShop';
import { revokeDevice } from '../services/sync';
import { connectToHost } from './connectToHost';
import { joinShop } from './pairing/pairWithHost';
import { syncOnce } from './syncClient';

let host, client, sellItem;

beforeEach(async () => {
  ({ host, client, sellItem } = await createSyncedShop());
});

/** `statuses` resolves, when the host closes the socket, to the status of each response that it sent. */
async function openRawSocket() {
  const socket = await loopbackNetwork.sockets.connect({ host: '127.0.0.1', port: host.server.port });
  let received = '';
  const statuses = new Promise((resolve) =>
    socket.subscribe({
      onData: (bytes) => (received += Buffer.from(bytes).toString('latin1')),
      onClose: () => resolve([...received.matchAll(/HTTP\/1\.1 (\d+)/g)].map((match) => Number(match[1]))),
    }),
  );
  return { socket, statuses };
}

async function sendRawBytes(content: string | Uint8Array) {
  const { socket, statuses } = await openRawSocket();
  socket.write(Buffer.from(content));
  return statuses;
}

/** Syncs a new sale, with `alterRequest` applied to the request that carries it. */
async function syncAlteredSale(alterRequest: (request: Buffer) => Buffer) {
  await sellItem(client);
  const onRequest = (bytes, forward) =>
    forward(getRequestPath(bytes) === '/v1/masterWrite' ? alterRequest(Buffer.from(bytes)) : bytes);
  return syncOnce(client, interceptTraffic({ onRequest }));
}

it('sends neither business data nor the pairing code in plaintext', async () => {
  await sellItem(host, '1', { note: 'فاتورة سرية' });
  const { network, requests, responses } = recordTraffic();
  const device = { ...(await openTestShop(createTestCorePlatform())), userId: host.userId };
  const pairingCode = await host.createCode();

  await joinShop(device, network, { pairingCode });
  await syncOnce(device, network);
  await sellItem(device);
  await syncOnce(device, network);

  const traffic = Buffer.concat([...requests, ...responses]);
  const texts = ['/v1/masterWrite', 'Al Noor', 'Water', 'فاتورة سرية', 'M-S-1', 'B-S-1', 'businessId', pairingCode];
  expect(texts.filter((text) => traffic.includes(text))).toEqual(['/v1/masterWrite']);
});

it('deletes the key of a device that was revoked on another client', async () => {
  const otherDevice = await joinTestDevice(host);
  await revokeDevice(otherDevice, { deviceId: client.deviceId });

  await syncDevices(otherDevice);

  const entryNames = readdirSync(`${host.platform.dataDirectory}/secure-storage`);
  const keyNames = entryNames.filter((name) => name.startsWith('syncKey'));
  expect(keyNames).toEqual([expect.stringContaining(otherDevice.deviceId)]);
});

describe("refuses, while another device's connection keeps working,", () => {
  let otherDevice, otherConnection;

  beforeEach(async () => {
    otherDevice = await joinTestDevice(host);
    otherConnection = await connectToHost(otherDevice, loopbackNetwork);
  });

  afterEach(async () => {
    vi.useRealTimers();
    await expect(otherConnection.call('status', null)).resolves.toMatchObject({ epoch: otherConnection.epoch });
    expect(host.errors).toEqual([]);
  });

  it('an unpaired device', async () => {
    expect(await sendRawBytes(`POST /v1/session/${host.deviceId}/unknown HTTP/1.1\r\n\r\n`)).toEqual([401]);
  });

  it("a paired device's ID without its key", async () => {
    expect(await sendRawBytes(`POST /v1/session/${host.deviceId}/${client.deviceId} HTTP/1.1\r\n\r\n`)).toEqual([401]);
  });

  it('a request without a handshake', async () => {
    expect(await sendRawBytes('POST /v1/masterChangesSince HTTP/1.1\r\n\r\n')).toEqual([404]);
  });

  it('bytes that are not HTTP', async () => {
    expect(await sendRawBytes('hello\r\n')).toEqual([400]);
  });

  it('the open connection of a revoked device', async () => {
    const connection = await connectToHost(client, loopbackNetwork);

    await revokeDevice(host, { deviceId: client.deviceId });

    await expect(connection.call('status', null)).rejects.toMatchObject({ code: 'deviceRevoked' });
  });

  it('a device that was revoked on another client', async () => {
    await revokeDevice(otherDevice, { deviceId: client.deviceId });
    await syncDevices(otherDevice);

    await expect(syncDevices(client)).rejects.toMatchObject({ code: 'deviceRevoked' });
  });

  it('a request that is replayed on its connection', async () => {
    await expect(syncAlteredSale((request) => Buffer.concat([request, request]))).rejects.toThrow('hostRefused');

    expect(await listDocumentNumbers(host)).toEqual(['A-S-1', 'M-O-1']);
  });

  it('a replayed connection after its handshake', async () => {
    const { network, requests } = recordTraffic();
    await syncOnce(client, network);

    expect(await sendRawBytes(Buffer.concat(requests))).toEqual([200, 401]);
  });

  it.each([
    ['body', (request) => request.fill(request.at(-20) ^ 1, request.length - 20, request.length - 19)],
    ['path', (request) => Buffer.from(request.toString('latin1').replace('masterWrite', 'complete'), 'latin1')],
  ])('an altered %s', async (_, alterRequest) => {
    await expect(syncAlteredSale(alterRequest)).rejects.toThrow('hostRefused');

    expect(await listDocumentNumbers(host)).toEqual(['M-O-1']);
  });

  it.each([
    ['body', 'POST /v1/pair HTTP/1.1\r\nContent-Length: 4097\r\n\r\n'],
    ['header', `POST /v1/pair HTTP/1.1\r\nX: ${'a'.repeat(4096)}`],
  ])('a %s of over 4 KB before authentication', async (_, request) => {
    expect(await sendRawBytes(request)).toEqual([413]);
  });

  it('a body of over 8 MB after authentication', async () => {
    const oversizeRequest = Buffer.from('POST /v1/complete HTTP/1.1\r\nContent-Length: 8388609\r\n\r\n');
    const onRequest = (bytes, forward) => forward(getRequestPath(bytes) === '/v1/complete' ? oversizeRequest : bytes);
    const connection = await connectToHost(client, interceptTraffic({ onRequest }));

    await expect(connection.call('complete', null)).rejects.toMatchObject({ status: 413 });
  });

  it('a request that stalls for five seconds', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const { socket, statuses } = await openRawSocket();
    socket.write(Buffer.from('POST /v1/pair HTTP/1.1\r\n'));
    await otherConnection.call('status', null);

    vi.advanceTimersByTime(5000);

    expect(await statuses).toEqual([408]);
  });

  it('a 65th authenticated connection', async () => {
    await Promise.all(range(63).map(() => connectToHost(client, loopbackNetwork)));

    await expect(connectToHost(client, loopbackNetwork)).rejects.toMatchObject({ status: 503 });
  });

  it('the oldest of 64 idle connections, in favor of a paired device', async () => {
    const oldest = await openRawSocket();
    await Promise.all(range(62).map(openRawSocket));

    await syncDevices(client);

    expect(await oldest.statuses).toEqual([503]);
  });
});
