import type { ComponentType } from 'react';

export interface BarcodeScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a barcode, so the same text repeats while it stays in view. */
  onScan: (text: string) => void;
  /** Called when the device has no camera or the camera fails. */
  onError: () => void;
}

export interface Camera {
  /** Prompts if the system still allows it. Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** A live preview that fills its parent. */
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}
