import { BusinessRuleError, type ErrorCode } from '@retail/core/domain';
import type { DiscoveredDevice, PrinterTransport } from '@retail/core/services/printing';
import { Mutex } from 'async-mutex';
import { clamp, delay, noop } from 'es-toolkit';
import {
  BleErrorCode,
  ConnectionPriority,
  fullUUID,
  type BleManager,
  type Characteristic,
  type Device,
} from 'react-native-ble-plx';
import { fromByteArray } from 'react-native-quick-base64';
import { requireBluetooth } from './bluetoothAccess';

const SCAN_DURATION_MS = 12_000;
const CONNECT_TIMEOUT_MS = 10_000;
// A printer with a full buffer delays its response.
const WRITE_TIMEOUT_MS = 15_000;
const DISCONNECT_TIMEOUT_MS = 3000;
const UNACKNOWLEDGED_WRITE_INTERVAL_MS = 20;
// Disconnecting discards what the system has queued and not yet sent.
const FLUSH_DELAY_MS = 300;
const REQUESTED_MTU = 185;
const ATT_HEADER_BYTES = 3;
const MIN_CHUNK_BYTES = 20;
const MAX_CHUNK_BYTES = 100;

/** In order of preference. */
const PRINTER_PROFILES = [
  { service: '18f0', characteristic: '2af1' },
  { service: 'ff00', characteristic: 'ff02' },
  { service: 'ffe0', characteristic: 'ffe1' },
  { service: '49535343-fe7d-4ae5-8fa9-9fafd205e455', characteristic: '49535343-8841-43f4-a8d4-ecbe34729bb3' },
  { service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2', characteristic: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f' },
];

/** Rejects with the refusal `code` if `operation` fails or takes longer than `timeoutMs`. */
function awaitOperation<Result>(operation: Promise<Result>, timeoutMs: number, code: ErrorCode): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectWithCause = (cause: unknown): void => reject(Object.assign(new BusinessRuleError(code), { cause }));
    const timer = setTimeout(() => rejectWithCause(`Timeout: timeoutMs=${timeoutMs}`), timeoutMs);
    void operation.then(resolve, rejectWithCause).finally(() => clearTimeout(timer));
  });
}

async function scanDevices(onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void> {
  const manager = await requireBluetooth();

  function reportDevice({ id, name, localName, serviceUUIDs }: Device): void {
    const displayName = localName ?? name;
    const isKnownPrinter = PRINTER_PROFILES.some(({ service }) => serviceUUIDs?.includes(fullUUID(service)));
    if (displayName) onDevice({ id, name: displayName, isKnownPrinter });
  }

  try {
    await new Promise<unknown>((resolve, reject) => {
      function rejectScan({ errorCode }: { errorCode?: BleErrorCode }): void {
        const isLocationOff = errorCode === BleErrorCode.LocationServicesDisabled;
        reject(new BusinessRuleError(isLocationOff ? 'locationOff' : 'printerScanFailed'));
      }
      // An abort rejects the delay, and ends the scan as its timeout does.
      delay(SCAN_DURATION_MS, { signal }).then(resolve, resolve);
      manager
        .startDeviceScan(null, null, (error, device) => {
          if (error) rejectScan(error);
          if (device) reportDevice(device);
        })
        .catch(rejectScan);
    });
  } finally {
    await manager.stopDeviceScan();
  }
}

async function findPrinterCharacteristic(device: Device): Promise<Characteristic | null> {
  const services = await device.services();
  for (const profile of PRINTER_PROFILES) {
    const characteristics = await services.find(({ uuid }) => uuid === fullUUID(profile.service))?.characteristics();
    const characteristic = characteristics?.find(({ uuid }) => uuid === fullUUID(profile.characteristic));
    if (characteristic?.isWritableWithResponse || characteristic?.isWritableWithoutResponse) return characteristic;
  }
  return null;
}

async function connectPrinter(
  manager: BleManager,
  printerId: string,
): Promise<{ characteristic: Characteristic | null; mtu: number }> {
  await manager.connectToDevice(printerId, { requestMTU: REQUESTED_MTU });
  // Each write waits for a connection interval, which this shortens on Android. Printing also works without it.
  await manager.requestConnectionPriorityForDevice(printerId, ConnectionPriority.High).catch(noop);
  // iOS negotiates the MTU itself after connecting, so it is read from the later result.
  const device = await manager.discoverAllServicesAndCharacteristicsForDevice(printerId);
  return { characteristic: await findPrinterCharacteristic(device), mtu: device.mtu };
}

async function writeChunk(characteristic: Characteristic, chunk: Uint8Array): Promise<void> {
  if (characteristic.isWritableWithResponse) {
    await characteristic.writeWithResponse(fromByteArray(chunk));
  } else {
    await characteristic.writeWithoutResponse(fromByteArray(chunk));
    await delay(UNACKNOWLEDGED_WRITE_INTERVAL_MS);
  }
}

/** A printer accepts one connection, so each job releases it for the shop's other phones. */
async function sendJob(printerId: string, parts: Iterable<Uint8Array>): Promise<void> {
  const manager = await requireBluetooth();
  try {
    const connection = connectPrinter(manager, printerId);
    const { characteristic, mtu } = await awaitOperation(connection, CONNECT_TIMEOUT_MS, 'printerUnreachable');
    if (!characteristic) throw new BusinessRuleError('printerUnsupported');
    const chunkBytes = clamp(mtu - ATT_HEADER_BYTES, MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);
    for (const part of parts) {
      for (let offset = 0; offset < part.length; offset += chunkBytes) {
        const chunk = part.slice(offset, offset + chunkBytes);
        await awaitOperation(writeChunk(characteristic, chunk), WRITE_TIMEOUT_MS, 'printInterrupted');
      }
    }
    await delay(FLUSH_DELAY_MS);
  } finally {
    // This also cancels a pending connection. It rejects if there is none, which must not replace the job's outcome.
    const disconnection = manager.cancelDeviceConnection(printerId);
    await awaitOperation(disconnection, DISCONNECT_TIMEOUT_MS, 'printerUnreachable').catch(noop);
  }
}

export function createBleTransport(): PrinterTransport {
  const jobMutex = new Mutex();
  // `BleManager` runs one scan at a time, so the cleanup of an aborted scan would stop the next one.
  const scanMutex = new Mutex();
  return {
    scanDevices: (onDevice, signal) => scanMutex.runExclusive(() => scanDevices(onDevice, signal)),
    sendJob: (printerId, parts) => jobMutex.runExclusive(() => sendJob(printerId, parts)),
  };
}
