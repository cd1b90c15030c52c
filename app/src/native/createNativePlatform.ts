import { systemClock, type WebCrypto } from '@retail/core/platform';
import QuickCrypto from 'react-native-quick-crypto';
import type { AppPlatform } from '../platform/appPlatform';
import { nativeCamera } from './camera';
import { applyLayoutDirection } from './layoutDirection';
import { NativeDatePicker } from './NativeDatePicker';
import { keychainStorage } from './secureStorage';
import { nativeSqlDriver } from './sqlDriver';

export function createNativePlatform(): AppPlatform {
  return {
    sql: nativeSqlDriver,
    secureStorage: keychainStorage,
    // quick-crypto implements Web Crypto but declares its own key and algorithm types.
    crypto: QuickCrypto as unknown as WebCrypto,
    clock: systemClock,
    camera: nativeCamera,
    DatePicker: NativeDatePicker,
    applyLayoutDirection,
  };
}
