import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useScannerInput } from './useScannerInput';

afterEach(() => jest.restoreAllMocks());

it("opens Android's keyboard on the first touch of the focused input", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { result } = await renderHook(() => useScannerInput(true));
  result.current.inputProps.ref.current = { isFocused: () => true, focus: jest.fn(), blur: jest.fn() };

  await act(() => result.current.inputProps.onPressIn());

  await waitFor(() => expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current'));
});
