import { PermissionsAndroid, Platform } from 'react-native';
import { createBleTransport } from './printerTransport';

let mockManager;

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));
jest.mock('react-native-quick-base64', () => ({ fromByteArray: (bytes) => Buffer.from(bytes).toString('base64') }));

const SERVICE_UUID = '000018f0-0000-1000-8000-00805f9b34fb';
const LOCATION_SERVICES_DISABLED = 601;
const neverSettled = new Promise(() => {});
let transport;
let device;
let characteristic;

function setSystem(os: string, version: number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function emitStates(...states: string[]) {
  mockManager.onStateChange = (listener) => {
    for (const state of states) setTimeout(() => listener(state));
    return { remove: jest.fn() };
  };
}

/** Resolves to the code of the refusal, or to null. */
async function getOutcome(operation: Promise<unknown>) {
  const outcome = operation.then(
    () => null,
    (error) => error.code ?? error,
  );
  await jest.runAllTimersAsync();
  return outcome;
}

function sendBytes(byteCount = 1) {
  return getOutcome(transport.sendJob('printer', [new Uint8Array(byteCount)]));
}

function listWrittenChunks(write = characteristic.writeWithResponse) {
  return write.mock.calls.map(([base64]) => [...Buffer.from(base64, 'base64')]);
}

beforeEach(() => {
  jest.useFakeTimers();
  characteristic = {
    uuid: '00002af1-0000-1000-8000-00805f9b34fb',
    isWritableWithResponse: true,
    isWritableWithoutResponse: true,
    writeWithResponse: jest.fn(),
    writeWithoutResponse: jest.fn(),
  };
  device = { mtu: 185, services: async () => [{ uuid: SERVICE_UUID, characteristics: async () => [characteristic] }] };
  mockManager = {
    connectToDevice: jest.fn(),
    requestConnectionPriorityForDevice: jest.fn(async () => device),
    discoverAllServicesAndCharacteristicsForDevice: async () => device,
    cancelDeviceConnection: jest.fn(async () => device),
    stopDeviceScan: jest.fn(),
  };
  emitStates('Unknown', 'PoweredOn');
  setSystem('android', 34);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({ permission: 'granted' });
  transport = createBleTransport();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('access', () => {
  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('requests the permissions of Android API level %i', async (apiLevel, expectedPermissions) => {
    setSystem('android', apiLevel);

    await sendBytes();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
  });

  it('refuses when one Android permission is denied', async () => {
    PermissionsAndroid.requestMultiple.mockResolvedValue({ scan: 'granted', connect: 'never_ask_again' });

    expect(await sendBytes()).toBe('bluetoothDenied');
  });

  it.each([
    ['Unauthorized', 'bluetoothDenied'],
    ['PoweredOff', 'bluetoothOff'],
    ['Unsupported', 'bluetoothUnsupported'],
    ['Resetting', 'bluetoothOff'],
  ])('refuses in the state %s', async (state, expectedCode) => {
    setSystem('ios', 18);
    emitStates(state);

    expect(await sendBytes()).toBe(expectedCode);
  });
});

describe('a job', () => {
  it.each([
    { mtu: 23, byteCount: 45, expectedSizes: [20, 20, 5] },
    { mtu: 185, byteCount: 250, expectedSizes: [100, 100, 50] },
  ])('is split into chunks for an MTU of $mtu', async ({ mtu, byteCount, expectedSizes }) => {
    device.mtu = mtu;

    await sendBytes(byteCount);

    expect(listWrittenChunks().map((chunk) => chunk.length)).toEqual(expectedSizes);
  });

  it('is written without response if the printer gives none', async () => {
    characteristic.isWritableWithResponse = false;

    await sendBytes(2);

    expect(listWrittenChunks(characteristic.writeWithoutResponse)).toEqual([[0, 0]]);
  });

  it('is not interleaved with another', async () => {
    const jobs = [1, 2].map((byte) => transport.sendJob('printer', [Uint8Array.of(byte), Uint8Array.of(byte)]));

    await getOutcome(Promise.all(jobs));

    expect(listWrittenChunks()).toEqual([[1], [1], [2], [2]]);
  });

  it('cancels a connection that times out', async () => {
    mockManager.connectToDevice.mockReturnValue(neverSettled);

    expect(await sendBytes()).toBe('printerUnreachable');
    expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('printer');
  });

  it('stops at a write that times out', async () => {
    characteristic.writeWithResponse.mockReturnValue(neverSettled);

    expect(await sendBytes(250)).toBe('printInterrupted');
    expect(listWrittenChunks()).toHaveLength(1);
  });

  it('is refused by a device without a known printer characteristic', async () => {
    characteristic.uuid = '00002a19-0000-1000-8000-00805f9b34fb';

    expect(await sendBytes()).toBe('printerUnsupported');
  });

  it('succeeds although disconnecting fails', async () => {
    mockManager.cancelDeviceConnection.mockRejectedValue(new Error('Device is not connected'));

    expect(await sendBytes()).toBeNull();
  });
});

describe('a scan', () => {
  it('reports named devices until it times out', async () => {
    mockManager.startDeviceScan = async (_uuids, _options, listener) => {
      listener(null, { id: '1', name: 'MTP-2', localName: null, serviceUUIDs: [SERVICE_UUID] });
      listener(null, { id: '2', name: null, localName: null, serviceUUIDs: null });
      listener(null, { id: '3', name: null, localName: 'Watch', serviceUUIDs: null });
    };
    const onDevice = jest.fn();

    await getOutcome(transport.scanDevices(onDevice, new AbortController().signal));

    expect(onDevice.mock.calls.flat()).toEqual([
      { id: '1', name: 'MTP-2', isKnownPrinter: true },
      { id: '3', name: 'Watch', isKnownPrinter: false },
    ]);
  });

  it('stops when it is aborted', async () => {
    const controller = new AbortController();
    mockManager.startDeviceScan = async () => controller.abort();

    void transport.scanDevices(jest.fn(), controller.signal);
    await jest.advanceTimersByTimeAsync(10);

    expect(mockManager.stopDeviceScan).toHaveBeenCalled();
  });

  it('reports that location is off', async () => {
    mockManager.startDeviceScan = async (_uuids, _options, listener) =>
      listener({ errorCode: LOCATION_SERVICES_DISABLED }, null);

    expect(await getOutcome(transport.scanDevices(jest.fn(), new AbortController().signal))).toBe('locationOff');
  });
});

it('prints although the high connection priority is refused', async () => {
  mockManager.requestConnectionPriorityForDevice.mockRejectedValue(new Error('Operation was rejected'));

  expect(await sendBytes()).toBeNull();
  expect(mockManager.requestConnectionPriorityForDevice).toHaveBeenCalledWith('printer', 1);
});
