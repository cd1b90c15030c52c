import { act, render } from '@testing-library/react-native';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { nativeCamera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  VisionCamera: { requestCameraPermission: async () => true },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({ useBarcodeScannerOutput: jest.fn() }));

async function renderScanner(device) {
  const callbacks = { onScan: jest.fn(), onError: jest.fn() };
  useCameraDevice.mockReturnValue(device);
  await render(<nativeCamera.BarcodeScanner isActive isTorchOn {...callbacks} />);
  return callbacks;
}

afterEach(() => jest.useRealTimers());

it.each([
  ['not-determined', true],
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
])('resolves the permission status %s to %s for a user who accepts a prompt', async (status, isGranted) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await nativeCamera.requestPermission()).toBe(isGranted);
});

it('reports only the barcodes that have text', async () => {
  const { onScan } = await renderScanner({ hasTorch: true });

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([{ rawValue: undefined }, { rawValue: '6281234567895' }]);

  expect(onScan.mock.calls).toEqual([['6281234567895']]);
});

it.each([
  [true, 'on'],
  [false, undefined],
])('sets the torch of a camera with hasTorch=%s to %s', async (hasTorch, torchMode) => {
  await renderScanner({ hasTorch });

  await act(() => Camera.mock.lastCall[0].onStarted());

  expect(Camera.mock.lastCall[0].torchMode).toBe(torchMode);
});

it('sets no torch mode before the camera runs', async () => {
  await renderScanner({ hasTorch: true });

  expect(Camera.mock.lastCall[0].torchMode).toBeUndefined();
});

it.each([
  { message: 'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.', callCount: 0 },
  { message: 'java.lang.Error: Camera is disabled', callCount: 1 },
])('reports "$message" $callCount times', async ({ message, callCount }) => {
  const { onError } = await renderScanner({ hasTorch: true });

  Camera.mock.lastCall[0].onError(new Error(message));

  expect(onError).toHaveBeenCalledTimes(callCount);
});

it('reports an error when no camera is found', async () => {
  jest.useFakeTimers();
  const { onError } = await renderScanner(undefined);

  jest.advanceTimersByTime(3000);

  expect(onError).toHaveBeenCalledTimes(1);
});
