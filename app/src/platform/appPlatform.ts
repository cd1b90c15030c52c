import type { CorePlatform, ExternalDirectories, HttpClient, LocalNetwork } from '@retail/core/platform';
import type { PrintingAdapters } from '@retail/core/services/printing';
import type { ComponentType } from 'react';
import type { BackgroundTasks } from './backgroundTasks';
import type { Camera } from './camera';
import type { DatePickerComponent } from './datePicker';
import type { FilePicker } from './filePicker';
import type { NetworkStore } from './network';
import type { Notifications } from './notifications';
import type { Sharing } from './sharing';
import type { WebViewProps } from './webView';

/** Everything that touches the device. Each entry point constructs it and passes it to `App`. */
export interface AppPlatform extends CorePlatform {
  /** The activation and AI server, without a trailing slash. Null in a build that has none. */
  serverUrl: string | null;
  httpClient: HttpClient;
  camera: Camera;
  sharing: Sharing;
  filePicker: FilePicker;
  externalDirectories: ExternalDirectories;
  printing: PrintingAdapters;
  network: NetworkStore;
  localNetwork: LocalNetwork;
  notifications: Notifications;
  backgroundTasks: BackgroundTasks;
  DatePicker: DatePickerComponent;
  /** Fills its parent. Throws if `url` has none of `allowedOrigins`. */
  WebView: ComponentType<WebViewProps>;
  /** A URI of a JPEG in `files` that `Image` can load. */
  getImageUri(path: string): Promise<string>;
  /** Restarts the app if its layout direction differs, since React Native fixes the direction at launch. */
  applyLayoutDirection(direction: 'rtl' | 'ltr'): void;
}
