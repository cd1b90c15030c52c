import NetInfo from '@react-native-community/netinfo';
import { NativeModules, Platform } from 'react-native';
import { createNativeLocalNetwork } from './localNetwork';
import { listenOnAddress } from './sockets';

const mockZeroconf = {
  publishService: jest.fn(),
  unpublishService: jest.fn(),
  resolveService: jest.fn(),
  checkLocalNetworkAccess: jest.fn(),
};
jest.mock(
  'react-native-zeroconf',
  () =>
    function Zeroconf() {
      return mockZeroconf;
    },
);
jest.mock('./sockets', () => ({ listenOnAddress: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn(), NetInfoStateType: { wifi: 'wifi' } }));

const SERVICE = { type: 'retail-sync', protocol: 'tcp' };
const { discovery, getAddress, checkPermission } = createNativeLocalNetwork();

beforeEach(() => {
  NativeModules.LocalNetwork = { getWifiGateway: async () => null, getAddressByInterface: async () => ({}) };
  NetInfo.fetch.mockResolvedValue({ type: 'wifi', details: {} });
  listenOnAddress.mockRejectedValue(new Error('Unknown interface'));
});

afterEach(() => void jest.restoreAllMocks());

it('publishes the host under its ID', () => {
  mockZeroconf.publishService.mockResolvedValue({ name: 'host-id' });

  discovery.publishHost('host-id', 41000);

  expect(mockZeroconf.publishService).toHaveBeenCalledWith({ ...SERVICE, name: 'host-id', port: 41000 });
});

it('unpublishes the name that the system assigned', async () => {
  mockZeroconf.publishService.mockResolvedValue({ name: 'host-id (2)' });
  const unpublishHost = discovery.publishHost('host-id', 41000);

  await unpublishHost();

  expect(mockZeroconf.unpublishService).toHaveBeenCalledWith('host-id (2)');
});

it('hosts without discovery when publishing fails', async () => {
  mockZeroconf.publishService.mockRejectedValue(new Error('Registration failed'));

  await expect(discovery.publishHost('host-id', 41000)()).resolves.toBeUndefined();
});

it("resolves a host's IPv4 address by its ID", async () => {
  mockZeroconf.resolveService.mockResolvedValue({ ipv4: ['192.0.2.7'], port: 41000 });

  expect(await discovery.findHost('host-id')).toEqual({ host: '192.0.2.7', port: 41000 });
  expect(mockZeroconf.resolveService).toHaveBeenCalledWith({ ...SERVICE, name: 'host-id', timeout: 4 });
});

it('finds no host after a timeout', async () => {
  mockZeroconf.resolveService.mockRejectedValue({ code: 'TIMEOUT' });

  expect(await discovery.findHost('host-id')).toBeNull();
});

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['0.0.0.0', null],
  [undefined, null],
])('maps the Wi-Fi address %s to %s', async (ipAddress, expectedAddress) => {
  NetInfo.fetch.mockResolvedValue({ type: 'wifi', details: { ipAddress } });

  expect(await getAddress()).toBe(expectedAddress);
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it.each(['ap0', 'ap_br_wlan2', 'softap0', 'swlan0', 'wlan1'])('has the address of the hotspot %s', async (name) => {
    NativeModules.LocalNetwork.getAddressByInterface = async () => ({ lo: '127.0.0.1', [name]: '192.0.2.1' });

    expect(await getAddress()).toBe('192.0.2.1');
  });

  it('ignores mobile data and VPN addresses', async () => {
    NativeModules.LocalNetwork.getAddressByInterface = async () => ({ rmnet_data0: '192.0.2.8', tun0: '192.0.2.9' });

    expect(await getAddress()).toBeNull();
  });

  it('proposes the gateway when no host answers', async () => {
    mockZeroconf.resolveService.mockRejectedValue({ code: 'TIMEOUT' });
    NativeModules.LocalNetwork.getWifiGateway = async () => '192.0.2.1';

    expect(await discovery.findHost('host-id', 41000)).toEqual({ host: '192.0.2.1', port: 41000 });
  });
});

it("has the address of an iPhone's hotspot while it can listen on it", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const listener = { close: jest.fn() };
  listenOnAddress.mockResolvedValue(listener);

  expect(await getAddress()).toBe('172.20.10.1');
  expect(listener.close).toHaveBeenCalled();
});

it.each([
  ['granted', true],
  ['unknown', true],
  ['denied', false],
])('maps the permission status %s to %s', async (status, isAllowed) => {
  mockZeroconf.checkLocalNetworkAccess.mockResolvedValue(status);

  expect(await checkPermission({ mayPrompt: false })).toBe(isAllowed);
  expect(mockZeroconf.checkLocalNetworkAccess).toHaveBeenLastCalledWith({ ...SERVICE, request: false });
});
