import { systemClock } from '@retail/core/platform';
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
    crypto: QuickCrypto,
    clock: systemClock,
    camera: nativeCamera,
    DatePicker: NativeDatePicker,
    applyLayoutDirection,
  };
}
