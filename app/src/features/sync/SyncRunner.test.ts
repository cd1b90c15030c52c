import { registerCleanup } from '@retail/core/test/cleanup';
import { loopbackNetwork, syncDevices } from '@retail/core/test/syncFixtures';
import { createSyncedShop } from '@retail/core/test/syncedShop';
import { createTestSession } from '@retail/core/test/testShop';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SyncRunner } from './SyncRunner';

async function startRunner(shop, network, expectedState) {
  const runner = new SyncRunner(shop, network);
  runner.setActive(true);
  registerCleanup(() => runner.setActive(false));
  await waitFor(() => expect(runner.state.getState()).toMatchObject(expectedState));
  return runner;
}

afterEach(() => jest.restoreAllMocks());

it('does not use the network adapter while sync is off', async () => {
  const readAdapter = jest.fn();

  await startRunner(await createTestSession(), new Proxy({}, { get: readAdapter }), { role: { type: 'off' } });

  expect(readAdapter).not.toHaveBeenCalled();
});

it('listens on the same port again after iOS closed the listener', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { host, client } = await createSyncedShop();
  await host.server.stop();
  const listen = jest.spyOn(loopbackNetwork.sockets, 'listen');
  const runner = await startRunner(host, loopbackNetwork, { status: { phase: 'hosting' } });
  (await listen.mock.results[0].value).close();

  runner.resume();

  await waitFor(() => expect(syncDevices(client)).resolves.toBeUndefined());
});
