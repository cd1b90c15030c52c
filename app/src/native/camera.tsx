import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera as CameraView, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScannerProps, Camera } from '../platform/camera';

const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'itf',
  'data-matrix',
  'qr-code',
];
const DEVICE_DISCOVERY_TIMEOUT_MS = 3000;

function BarcodeScanner({ isActive, isTorchOn, onScan, onError }: BarcodeScannerProps): ReactElement | null {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);

  function reportError({ message }: Error): void {
    // CameraX cancels a torch request that a newer one replaces. The error has no code, only its Java class name.
    if (isActive && !message.includes('OperationCanceledException')) onError();
  }

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onScan(rawValue);
    },
    onError: reportError,
  });

  // `useCameraDevice` returns undefined both while it lists the cameras and when there is none.
  const reportMissingCamera = useEffectEvent(onError);
  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => reportMissingCamera(), DEVICE_DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  if (!device) return null;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      // Android's default surface supports neither rounded corners nor the fade of a sheet.
      implementationMode="compatible"
      isActive={isActive}
      // Until the camera runs, Android rejects any torch mode, `off` included.
      torchMode={device.hasTorch && isRunning ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={reportError}
    />
  );
}

export const nativeCamera: Camera = {
  async requestPermission() {
    if (VisionCamera.cameraPermissionStatus === 'not-determined') return VisionCamera.requestCameraPermission();
    return VisionCamera.cameraPermissionStatus === 'authorized';
  },
  BarcodeScanner,
};
