import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { pressButton } from '../../test/support/interactions';
import { PreferencesProvider } from '../features/startup';
import { PlatformContext } from '../hooks/usePlatform';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_EVENING = new Date(2027, 5, 30, 23, 30);

function createPicker(onSelect) {
  return <NativeDatePicker title="Expiry" initialDate="2027-04-15" onSelect={onSelect} onDismiss={jest.fn()} />;
}

async function renderPicker(operatingSystem, onSelect) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const platform = createTestPlatform();
  await platform.secureStorage.setItem('preferences', JSON.stringify({ language: 'en' }));
  const wrapper = ({ children }) => (
    <PlatformContext value={platform}>
      <PreferencesProvider>{children}</PreferencesProvider>
    </PlatformContext>
  );
  await render(createPicker(onSelect), { wrapper });
}

it('keeps the Android dialog across a render and reports to the latest callback', async () => {
  const onSelect = jest.fn();
  await renderPicker('android', jest.fn());
  await waitFor(() => expect(DateTimePickerAndroid.open).toHaveBeenCalled());

  await screen.rerender(createPicker(onSelect));
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_EVENING);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onSelect).toHaveBeenCalledWith('2027-06-30');
});

it('reports the date on iOS when the user confirms it', async () => {
  const onSelect = jest.fn();
  await renderPicker('ios', onSelect);
  await screen.findByText('Expiry');

  await act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, LATE_EVENING));
  await pressButton('Done');

  expect(onSelect.mock.calls).toEqual([['2027-06-30']]);
});
