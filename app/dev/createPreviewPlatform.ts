import { systemClock, type CorePlatform, type WebCrypto } from '@retail/core/platform';
import type { AppPlatform } from '../src/platform/appPlatform';
import { parseServerUrl } from '../src/platform/serverUrl';
import { callDevServer } from './rpc/callDevServer';
import { previewBackgroundTasks } from './standIns/backgroundTasks';
import { previewCamera } from './standIns/camera';
import { createPreviewExternalDirectories } from './standIns/externalDirectories';
import { createPreviewFilePicker } from './standIns/filePicker';
import { createRemoteFiles } from './standIns/files';
import { createPreviewHttpClient } from './standIns/httpClient';
import { applyLayoutDirection } from './standIns/layoutDirection';
import { createPreviewLocalNetwork } from './standIns/localNetwork';
import { createPreviewNetwork } from './standIns/network';
import { previewNotifications } from './standIns/notifications';
import { PreviewDatePicker } from './standIns/PreviewDatePicker';
import { PreviewWebView } from './standIns/PreviewWebView';
import { createPreviewPrinting } from './standIns/printing';
import { createPreviewSharing } from './standIns/sharing';
import { createRemoteSqlDriver, remoteSecureStorage } from './standIns/storage';

export async function createPreviewPlatform(): Promise<AppPlatform> {
  const directories = await callDevServer('getDirectories');
  const corePlatform: CorePlatform = {
    sql: createRemoteSqlDriver(directories.databaseDirectory),
    files: createRemoteFiles(directories),
    secureStorage: remoteSecureStorage,
    crypto: window.crypto as WebCrypto,
    clock: systemClock,
  };
  const network = createPreviewNetwork();
  return {
    ...corePlatform,
    serverUrl: parseServerUrl(import.meta.env.VITE_SERVER_URL as string | undefined, { isHttpAllowed: true }),
    httpClient: createPreviewHttpClient(corePlatform.files),
    camera: previewCamera,
    sharing: createPreviewSharing(corePlatform.files),
    filePicker: createPreviewFilePicker(corePlatform),
    externalDirectories: createPreviewExternalDirectories(corePlatform.files),
    printing: createPreviewPrinting((html, path) => callDevServer('convertHtmlToPdf', html, path)),
    network,
    localNetwork: createPreviewLocalNetwork(network),
    notifications: previewNotifications,
    backgroundTasks: previewBackgroundTasks,
    DatePicker: PreviewDatePicker,
    WebView: PreviewWebView,
    getImageUri: async (path) => `data:image/jpeg;base64,${await callDevServer('readBase64', path)}`,
    applyLayoutDirection,
  };
}
