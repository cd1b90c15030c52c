import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function emitStatus(isConnected) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
}

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected=%s to isOnline=%s', (isConnected, isOnline) => {
  const network = createNativeNetwork();

  emitStatus(isConnected);

  expect(network.getState().isOnline).toBe(isOnline);
});

it('notifies a listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeNetwork().subscribe(listener);

  emitStatus(false);
  unsubscribe();
  emitStatus(true);

  expect(listener).toHaveBeenCalledTimes(1);
});
