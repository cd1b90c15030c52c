import NetInfo from '@react-native-community/netinfo';
import { createNativeLocalNetwork } from './localNetwork';

const mockZeroconf = {
  publishService: jest.fn(),
  unpublishService: jest.fn(),
  resolveService: jest.fn(),
  checkLocalNetworkAccess: jest.fn(),
};
jest.mock('react-native-zeroconf', () => jest.fn(() => mockZeroconf));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn(), NetInfoStateType: { wifi: 'wifi' } }));

const SERVICE = { type: 'retail-sync', protocol: 'tcp' };
const { discovery, getAddress, checkPermission } = createNativeLocalNetwork();

it('publishes the host under its ID, and withdraws the name that the system assigned', async () => {
  mockZeroconf.publishService.mockResolvedValue({ name: 'host-id (2)' });

  await discovery.publishHost('host-id', 41000)();

  expect(mockZeroconf.publishService).toHaveBeenCalledWith({ ...SERVICE, name: 'host-id', port: 41000 });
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

it.each([
  ['granted', true],
  ['unknown', true],
  ['denied', false],
])('maps the permission status %s to %s', async (status, isAllowed) => {
  mockZeroconf.checkLocalNetworkAccess.mockResolvedValue(status);

  expect(await checkPermission({ mayPrompt: false })).toBe(isAllowed);
  expect(mockZeroconf.checkLocalNetworkAccess).toHaveBeenLastCalledWith({ ...SERVICE, request: false });
});
