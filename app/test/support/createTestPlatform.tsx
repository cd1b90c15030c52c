import { createNodeLocalNetwork, nodeExternalDirectories } from '@retail/core/node';
import { createTestCorePlatform } from '@retail/core/test/testShop';
import { TextInput, View } from 'react-native';
import type { BarcodeScannerProps } from '../../src/platform/camera';
import type { DatePickerProps } from '../../src/platform/datePicker';
import { createNetworkStore } from '../../src/platform/network';
import { requireAllowedOrigin, type WebViewProps } from '../../src/platform/webView';
import { createFakeFilePicker } from './fakeFilePicker';
import { createFakeSharing } from './fakeSharing';
import { createTestPrinting } from './testPrinting';

function FakeWebView(props: WebViewProps) {
  requireAllowedOrigin(props.url, props.allowedOrigins);
  return <View testID="web-view" {...props} />;
}

/** Real SQLite in a temporary directory, a fake clock, and fakes for the hardware. */
export function createTestPlatform() {
  const corePlatform = createTestCorePlatform();
  return {
    ...corePlatform,
    serverUrl: null as string | null,
    httpClient: { sendRequest: jest.fn() },
    camera: {
      requestPermission: jest.fn(() => Promise.resolve(true)),
      BarcodeScanner: (props: BarcodeScannerProps) => props.isActive && <View testID="camera" {...props} />,
    },
    sharing: createFakeSharing(corePlatform.files),
    filePicker: createFakeFilePicker(corePlatform),
    externalDirectories: nodeExternalDirectories,
    printing: createTestPrinting(corePlatform.files),
    network: createNetworkStore(),
    localNetwork: createNodeLocalNetwork(),
    notifications: {
      requestPermission: jest.fn(() => Promise.resolve(true)),
      showNotification: jest.fn(() => Promise.resolve()),
    },
    backgroundTasks: { registerPeriodicTask: jest.fn() },
    DatePicker: ({ onSelect }: DatePickerProps) => <TextInput aria-label="Date picker" onChangeText={onSelect} />,
    WebView: FakeWebView,
    getImageUri: async (path: string) => `file://${path}`,
    applyLayoutDirection: jest.fn(),
  };
}
