import { systemClock, type CorePlatform, type WebCrypto } from '@retail/core/platform';
import QuickCrypto from 'react-native-quick-crypto';
import type { AppPlatform } from '../platform/appPlatform';
import { parseServerUrl } from '../platform/serverUrl';
import { nativeBackgroundTasks } from './backgroundTasks';
import { BUILD_DATE } from './buildDate';
import { nativeCamera } from './camera';
import { nativeExternalDirectories } from './externalDirectories';
import { createNativeFilePicker } from './filePicker';
import { nativeFiles } from './files';
import { toFileUri } from './fileUri';
import { nativeHttpClient } from './httpClient';
import { applyLayoutDirection } from './layoutDirection';
import { createNativeLocalNetwork } from './localNetwork';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeWebView } from './NativeWebView';
import { createNativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { createNativePrinting } from './printing';
import { keychainStorage } from './secureStorage';
import { createNativeSharing } from './sharing';
import { createNativeSqlDriver } from './sqlDriver';

export function createNativePlatform({ serverUrl }: { serverUrl: string | null }): AppPlatform {
  const corePlatform: CorePlatform = {
    sql: createNativeSqlDriver(`${nativeFiles.persistentDirectory}/databases`),
    files: nativeFiles,
    secureStorage: keychainStorage,
    // quick-crypto implements Web Crypto but declares its own key and algorithm types.
    crypto: QuickCrypto as unknown as WebCrypto,
    clock: systemClock,
    buildDate: BUILD_DATE,
  };
  return {
    ...corePlatform,
    serverUrl: parseServerUrl(serverUrl, { isHttpAllowed: __DEV__ }),
    httpClient: nativeHttpClient,
    camera: nativeCamera,
    sharing: createNativeSharing(corePlatform),
    filePicker: createNativeFilePicker(corePlatform),
    externalDirectories: nativeExternalDirectories,
    printing: createNativePrinting(nativeFiles),
    network: createNativeNetwork(),
    localNetwork: createNativeLocalNetwork(),
    notifications: createNativeNotifications(),
    backgroundTasks: nativeBackgroundTasks,
    DatePicker: NativeDatePicker,
    WebView: NativeWebView,
    getImageUri: async (path) => toFileUri(path),
    applyLayoutDirection,
  };
}
