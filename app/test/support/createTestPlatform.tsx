import { createTestCorePlatform } from '@retail/core/test/testShop';
import { TextInput, View } from 'react-native';
import type { BarcodeScannerProps } from '../../src/platform/camera';
import type { DatePickerProps } from '../../src/platform/datePicker';

/** Real SQLite in a temporary directory, a fake clock, and fakes for the hardware. */
export function createTestPlatform() {
  return {
    ...createTestCorePlatform(),
    camera: {
      requestPermission: jest.fn(() => Promise.resolve(true)),
      BarcodeScanner: (props: BarcodeScannerProps) => props.isActive && <View testID="camera" {...props} />,
    },
    DatePicker: ({ onSelect }: DatePickerProps) => <TextInput aria-label="Date picker" onChangeText={onSelect} />,
    applyLayoutDirection: jest.fn(),
  };
}
