import { systemClock, type WebCrypto } from '@retail/core/platform';
import type { AppPlatform } from '../src/platform/appPlatform';
import { previewCamera } from './standIns/camera';
import { applyLayoutDirection } from './standIns/layoutDirection';
import { PreviewDatePicker } from './standIns/PreviewDatePicker';
import { remoteSecureStorage, remoteSqlDriver } from './standIns/storage';

export function createPreviewPlatform(): AppPlatform {
  return {
    sql: remoteSqlDriver,
    secureStorage: remoteSecureStorage,
    crypto: window.crypto as WebCrypto,
    clock: systemClock,
    camera: previewCamera,
    DatePicker: PreviewDatePicker,
    applyLayoutDirection,
  };
}
